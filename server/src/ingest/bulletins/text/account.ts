import {
  ADVICE,
  ADVICE_HEADING,
  FILLER,
  GREETING,
  LINKS_AND_NUMBERS,
  PLAIN_ADVICE,
  SIGNATURE,
  TIP_BULLET,
  TRAILING_ADVICE,
} from './boilerplate';
import { fieldOf, fieldsOnOwnLines, type FieldName } from './fields';
import { bearingOf, HAPPENED } from './notices';
import { sentencesOf, withoutSpeech } from './sentences';
import { mentionsTime } from './time';

/** One sentence or list item of an account. */
export interface Statement {
  text: string;
  /** The text without what anybody is quoted as saying. */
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
const NEW_SECTION = /^[■□◆●【]/;

function linesBeforeSignature(text: string): string[] {
  const lines: string[] = [];
  for (const line of fieldsOnOwnLines(
    text.replace(QUOTATION, (words) => words.replaceAll('\n', '')).replace(WRAPPED, ''),
  ).split('\n')) {
    if (SIGNATURE.test(line)) {
      if (lines.some(Boolean)) break;
    } else if (!FILLER.test(line)) lines.push(line.replace(LINKS_AND_NUMBERS, '').trim());
  }
  return lines;
}

/** Takes tidied text. Once advice begins, only a labelled field or another dated event resumes the account. */
export function accountOf(text: string): Account {
  const lines: string[] = [];
  const statements: Statement[] = [];
  let field: FieldName | null = null;
  let filled = false;
  let reported = false;
  let advising = false;

  for (const line of linesBeforeSignature(text)) {
    const opened = fieldOf(line);
    if (opened) [field, filled, advising] = [opened.name, false, false];
    else if ((line === '' && filled) || NEW_SECTION.test(line)) field = null;
    else if (filled && (field === 'kind' || field === 'time' || field === 'victim')) field = null;
    else if (filled && field === 'place' && line.endsWith('。')) field = null;

    if (!opened && statements.length > 0 && (TIP_BULLET.test(line) || ADVICE_HEADING.test(line))) {
      if (field !== 'speech' || !line.startsWith('・')) [field, advising] = [null, true];
    }
    filled ||= (opened?.value ?? line) !== '';

    let kept = '';
    for (let sentence of sentencesOf(line)) {
      let told = withoutSpeech(sentence);
      const spoken: boolean = field === 'speech' && line.startsWith('・');
      const happened: boolean = !spoken && HAPPENED.test(told);
      if (!spoken && !happened && GREETING.test(told)) continue;
      if (happened && (!reported || mentionsTime(told)) && !TIP_BULLET.test(line)) advising = false;
      else if (/特徴は|^(?:犯人|不審者|男|女)は、?(?:年齢|身長|\d)|地区は/.test(told)) advising = false;
      else if (reported && field === null) advising ||= !['event', 'none'].includes(bearingOf(told));
      if (advising) continue;

      if ((spoken ? PLAIN_ADVICE : ADVICE).test(told)) {
        advising = reported || field !== null;
        if (reported || !happened) continue;
        sentence = sentence.replace(TRAILING_ADVICE, '。');
        told = withoutSpeech(sentence);
      }
      reported ||= happened;
      const value = opened && kept === '' ? (fieldOf(told)?.value ?? told) : told;
      statements.push({ text: sentence, told: value.trim(), field });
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
