import {
  ADVICE,
  ADVICE_HEADING,
  ADVICE_LIST,
  FILLER,
  GREETING,
  LINKS_AND_NUMBERS,
  PLAIN_ADVICE,
  RESUMES_ACCOUNT,
  SIGNATURE,
  TIP_BULLET,
  TRAILING_ADVICE,
} from './boilerplate';
import { fieldOf, fieldsOnOwnLines, inFields, type FieldName } from './fields';
import { HAPPENED, isGeneralRemark } from './notices';
import { sentencesOf, withoutSpeech } from './sentences';
import { mentionsTime } from './time';

/** One sentence or list item of an account. */
interface Statement {
  /** Its text without its label, and without what anybody is quoted as saying. */
  told: string;
  /** The labelled field or section that it stands in. */
  field: FieldName | null;
}

/** A bulletin without its greeting, advice, signature and advertisement. */
export interface Account {
  text: string;
  statements: Statement[];
}

/** Writers break long lines by hand, after a particle or a comma. */
const WRAPPED = /(?<=[、をがにでとのやてし]|から|より)(?<!ために|こと|もの)\n(?=[^\n・■□◆◇●○〇★☆※【<[\d])/g;
const QUOTATION = /「[^「」■・]{0,300}」/g;

function linesBeforeSignature(text: string): string[] {
  const unwrapped = text
    .replace(QUOTATION, (words) => words.replaceAll('\n', ''))
    .replace(ADVICE_LIST, '')
    .replace(WRAPPED, '');
  const lines: string[] = [];
  let begun = false;
  for (const line of fieldsOnOwnLines(unwrapped).split('\n')) {
    const signs = SIGNATURE.test(line);
    if (signs && begun) break;
    if (signs || FILLER.test(line)) continue;
    lines.push(line.replace(LINKS_AND_NUMBERS, '').trim());
    begun ||= line !== '';
  }
  return lines;
}

/** Takes tidied text. Once advice begins, only a labelled field, a description or a dated event resumes the account. */
export function accountOf(text: string): Account {
  const lines: string[] = [];
  const statements: Statement[] = [];
  let reported = false;
  let advising = false;

  for (const { line, field, opens } of inFields(linesBeforeSignature(text))) {
    const spoken = field === 'speech' && line.startsWith('・');
    const isTip = TIP_BULLET.test(line) && statements.length > 0;
    if (opens) advising = false;
    else if (isTip || (!spoken && statements.length > 0 && ADVICE_HEADING.test(line))) advising = true;

    let kept = '';
    for (let sentence of sentencesOf(line)) {
      let told = withoutSpeech(sentence);
      const happened = !spoken && HAPPENED.test(told);
      if (!spoken && !happened && GREETING.test(told)) continue;
      if ((happened && !isTip && (!reported || mentionsTime(told))) || RESUMES_ACCOUNT.test(told))
        advising = false;
      else advising ||= reported && field === null && isGeneralRemark(told);
      if (advising) continue;

      if ((spoken ? PLAIN_ADVICE : ADVICE).test(told)) {
        advising = reported || field !== null;
        if (reported || !happened) continue;
        sentence = sentence.replace(TRAILING_ADVICE, '。');
        told = withoutSpeech(sentence);
      }
      reported ||= happened;
      statements.push({ told: (opens && !kept ? (fieldOf(told)?.value ?? told) : told).trim(), field });
      kept += sentence;
    }
    if (kept) lines.push(kept.trim());
  }
  return { text: lines.join('\n').replace(/^[■□◆●] ?(?=.{0,200}。)/, ''), statements };
}

/** All that stands in the named fields, a statement to a line. Null names the running text. */
export function toldIn({ statements }: Account, ...fields: (FieldName | null)[]): string {
  return statements
    .filter(({ field, told }) => told !== '' && fields.includes(field))
    .map(({ told }) => told)
    .join('\n');
}
