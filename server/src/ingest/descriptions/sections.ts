import { VOCABULARY } from './vocabulary';

const BULLET = '[ \\t■□◆◇●○〇◎▼▽★☆・*【《〈<\\[(\\d.)]';
const WHO =
  '(?:不審者|不審人物|犯人|被疑者|容疑者|行為者|実行者|加害者|不明者|相手|[男女]性?|人組|の者|の方|さん)[等ら]?の?';
const LOOKS = '(?:身体的?特徴|特徴|人着|人相着衣|人相|風体|服装|着衣)';
const FIELD =
  '(?:性別|年齢|年代|身長|体格|体型|頭髪|髪型|髪|上衣|下衣|履物|靴|帽子|所持品|持ち物|人数|その他|特記事項|備考|移動手段|逃走手段)';
const VEHICLE = '(?:(?:使用|逃走|利用|不審)車両?(?:の特徴)?|車両?の特徴|車両|乗り物)';
const LABEL_END = '[等]?(?:[ \\t:】》〉>\\])(]|$)';

const NAMED_HEADING = new RegExp(
  `(?<!被害)${WHO}${LOOKS}|犯人像|^${BULLET}{0,6}(?:不審者|犯人|行為者)等?(?:[ :】]|の情報|$)`,
  'gm',
);
const BARE_HEADING = new RegExp(
  `^${BULLET}{0,6}(?:${LOOKS}|身長|体格|頭髪|髪型|上衣|性別|年齢)(?:${LABEL_END}|は)`,
  'gm',
);
const VEHICLE_HEADING = new RegExp(`^${BULLET}{0,6}${VEHICLE}(?=${LABEL_END}|は)`, 'm');
const OWN_LABEL = new RegExp(
  `^${BULLET}{0,6}(?:(?:${WHO})?${LOOKS}|${FIELD}|[\\d一二三][人名]目|[男女甲乙]|犯人)`,
);
const OTHER_LABEL = new RegExp(
  `^\\s{0,4}[■□◆◎【《<※=]|^${BULLET}{0,6}(?:[^\\s、:]{1,8}:|(?:発生)?(?:状況|日時|場所|概要|内容))`,
);
const VICTIM =
  /被害(?:者|児童|生徒|女性|男性|に遭った|にあった)|(?:女性|児童|生徒|学生|高校生|女児|男児|子ども|子供)(?:が|に対し)/;
const VICTIM_HEADING = new RegExp(`^${BULLET}{0,6}被害[^\\s:]{1,6}$`, 'm');
const VICTIM_CLAUSE = new RegExp(
  `(?:女性の(?!${LOOKS})|(?:児童|生徒|[男女]児|子ども|子供)[のはを])[^、。\\n]*`,
  'g',
);

/** Speaks to the reader, or of what may happen, rather than of what was seen. */
export const ADVICE =
  /くださ|下さ|ましょう|お願い|110番|場合|[たる](?:とき|時|際)に?は|たら、|お子|ことが[あ多]|てきます|https?:/;

/** The clauses of a sentence that come before it turns to advice. */
export function beforeAdvice(sentence: string): string {
  return sentence.slice(0, sentence.lastIndexOf('、', sentence.search(ADVICE)) + 1);
}

const LONGEST_SECTION = 1200;
const MOST_HEADINGS = 4;

/** The text from a heading up to the next subject: another heading, the victim, or the closing advice. */
function sectionAt(text: string, start: number): string {
  const [heading = '', ...sentences] = text.slice(start, start + LONGEST_SECTION).split(/(?<=[\n。])/);
  if (ADVICE.test(heading)) return beforeAdvice(heading);
  let section = heading;
  for (const sentence of sentences) {
    const own = OWN_LABEL.test(sentence) || VOCABULARY.has(/(\p{L}{1,8})[:】]/u.exec(sentence)?.[1] ?? '');
    const afterGap = section.endsWith('\n\n') && section.trim() !== heading.trim() && sentence.trim() !== '';
    if (ADVICE.test(sentence) || VICTIM.test(sentence) || VEHICLE_HEADING.test(sentence)) break;
    if (!own && (afterGap || OTHER_LABEL.test(sentence))) break;
    section += sentence;
  }
  return section;
}

interface Section {
  start: number;
  text: string;
  /** False under a heading such as 特徴 alone, which may as well be about a scam. */
  surelyOfPerson: boolean;
}

/** Lists of a person's features, under a heading or in labelled fields, the likeliest first. */
export function* personSections(text: string): Generator<Section> {
  for (const heading of [NAMED_HEADING, BARE_HEADING]) {
    const surelyOfPerson = heading === NAMED_HEADING;
    for (const { index: start } of [...text.matchAll(heading)].slice(0, MOST_HEADINGS)) {
      if (!surelyOfPerson && VICTIM_HEADING.test(text.slice(0, start))) return;
      yield { start, text: sectionAt(text, start).replace(VICTIM_CLAUSE, ''), surelyOfPerson };
    }
  }
}

/** A bare 車両 heads a suspect's vehicle only beside a description: road-safety notices use it too. */
export function vehicleSection(text: string, besideDescription: boolean): string {
  const heading = VEHICLE_HEADING.exec(text);
  return heading && (besideDescription || /使用|逃走|不審|特徴/.test(heading[0]))
    ? sectionAt(text, heading.index + heading[0].length)
    : '';
}
