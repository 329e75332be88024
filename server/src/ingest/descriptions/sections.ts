const BULLET = '[ \\t■□◆◇●○〇◎▼▽★☆・*【《〈<\\[(\\d.)]';
const WHO =
  '(?:不審者|不審人物|犯人|被疑者|容疑者|行為者|加害者|不明者|相手|[男女]性?|人組|の者|の方|さん)[等ら]?の?';
const LOOKS = '(?:身体的?特徴|特徴|人着|人相着衣|人相|風体|服装|着衣)';
const FIELD =
  '(?:性別|年齢|年代|身長|体格|体型|頭髪|髪型|髪|上衣|下衣|履物|靴|帽子|所持品|持ち物|人数|その他|移動手段|逃走手段)';
const VEHICLE = '(?:(?:使用|逃走|利用|不審)車両?(?:の特徴)?|車両?の特徴|車両|乗り物)';
const LABEL_END = '[等]?(?:[ \\t:】》〉>\\])(]|$)';

const NAMED_HEADING = new RegExp(
  `${WHO}${LOOKS}|犯人像|^${BULLET}{0,6}(?:不審者|犯人|行為者)(?: ?[:】]|の情報)`,
  'm',
);
const BARE_HEADING = new RegExp(
  `^${BULLET}{0,6}(?:${LOOKS}|身長|体格|頭髪|髪型|上衣|性別|年齢)(?:${LABEL_END}|は)`,
  'm',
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

/** Speaks to the reader, or of what may happen, rather than of what was seen. */
export const ADVICE =
  /くださ|下さ|ましょう|お願い|110番|場合|[たる](?:とき|時|際)に?は|たら、|お子|ことが[あ多]|てきます|https?:/;

const LONGEST_SECTION = 1200;

/** The text from a heading up to the next subject: another heading, the victim, or the closing advice. */
function sectionAt(text: string, start: number): string {
  const [heading = '', ...sentences] = text.slice(start, start + LONGEST_SECTION).split(/(?<=[\n。])/);
  if (ADVICE.test(heading)) return '';
  let section = heading;
  for (const sentence of sentences) {
    const own = OWN_LABEL.test(sentence);
    const afterGap = section.endsWith('\n\n') && section.trim() !== heading.trim() && sentence.trim() !== '';
    if (ADVICE.test(sentence) || VICTIM.test(sentence) || VEHICLE_HEADING.test(sentence)) break;
    if (!own && (afterGap || OTHER_LABEL.test(sentence))) break;
    section += sentence;
  }
  return section;
}

export interface Section {
  start: number;
  text: string;
  /** False under a heading such as 特徴 alone, which may as well be about a scam. */
  surelyOfPerson: boolean;
}

/** The list of a person's features under a heading or in labelled fields. */
export function personSection(text: string): Section | null {
  const named = text.search(NAMED_HEADING);
  const start = named >= 0 ? named : text.search(BARE_HEADING);
  if (start < 0) return null;
  const lineBefore = text.slice(text.lastIndexOf('\n', start - 2) + 1, start);
  if (named < 0 && VICTIM.test(lineBefore) && lineBefore.length < 10 && !/:./.test(lineBefore)) return null;
  return { start, text: sectionAt(text, start), surelyOfPerson: named >= 0 };
}

/** A bare 車両 heads a suspect's vehicle only beside a description: road-safety notices use it too. */
export function vehicleSection(text: string, besideDescription: boolean): string {
  const heading = VEHICLE_HEADING.exec(text);
  return heading && (besideDescription || /使用|逃走|不審|特徴/.test(heading[0]))
    ? sectionAt(text, heading.index + heading[0].length)
    : '';
}
