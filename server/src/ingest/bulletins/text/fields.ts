import { mentionsTime } from './time';

const LABELS = {
  kind: '(?:事案|事件|災害|犯罪|情報)?(?:種別|種類|区分)|罪種|手口|件名|事案名|態様|獣種',
  time: '(?:発生|目撃|出没|認知|覚知|出動|不明)?(?:年月日時?|日時|時間帯?|時刻)|(?:発生|目撃|出没)日|いつ',
  place:
    '(?:主な)?(?:発生|目撃|出没|災害|出動|入電|対象)?(?:場所|地区|地域|地点|区域)|発生地|(?:発生)?住所|どこで',
  victim: '被害者等?|被害対象|対象者?',
  story:
    '(?:(?:事案|事件|事故|発生|被害|目撃|出没|不審|訪問|行為)の?)?(?:状況|概要|内容|詳細)等?|(?:声かけ|声掛け)等?の?内容',
  speech: '(?:不審)?(?:電話|メール|はがき)の?内容(?:や特徴)?',
  looks:
    '(?:(?:不審者|犯人|行為者|被疑者|相手|男|女|身体)[らの等的]{0,2})?(?:特徴|人相着衣|人相|服装|着衣)等?|(?:不審者|犯人|行為者)(?:等|の情報)?|年齢|身長|体格|髪型',
  vehicle: '(?:使用|不審者の|逃走)?車両(?:の特徴)?',
} as const;

export type FieldName = keyof typeof LABELS;

const NAMES = Object.keys(LABELS) as FieldName[];
const ANY_LABEL = NAMES.map((name) => `(${LABELS[name]})`).join('|');
const LABELLED = new RegExp(
  `^(?:[■□◆◇●○〇▼▽◎・*]|\\(?\\d{1,2}[.)]?)? ?[【[<〈《(]?(?:${ANY_LABEL})(?:[】\\]>〉》)] ?:?| ?:| |は?、?$|(?=\\()) ?`,
);
/** Forms pad a short label to the width of the others: 日 時, 場 所. */
const PADDED_LABEL = /^(.{0,4}?[日場種状内概特]) (?=[時所別況容要徴])/;
const LABEL_WITHIN_LINE = new RegExp(
  `(?<=[^\\n■□◆◇●○〇▼▽◎・*])(?=【(?:${Object.values(LABELS).join('|')})】)|(?<=[^\\n]{4})(?:[ /、]|(?<=。))(?=(?:${LABELS.kind}|${LABELS.time}|${LABELS.place}|${LABELS.story}|特徴):)`,
  'g',
);

/** The field that a line opens, with what stands after its label. */
export function fieldOf(line: string): { name: FieldName; value: string } | null {
  const closed = line.replace(PADDED_LABEL, '$1');
  const match = LABELLED.exec(closed);
  const name = match && NAMES.find((_, index) => match[index + 1] !== undefined);
  return name ? { name, value: closed.slice(match[0].length) } : null;
}

/** Feeds often flatten a form into one line. */
export function fieldsOnOwnLines(text: string): string {
  return /[【:]/.test(text) ? text.replace(LABEL_WITHIN_LINE, '\n') : text;
}

const NEW_SECTION = /^[■□◆●★☆【]/;
const ONE_LINE_FIELDS = new Set<FieldName | null>(['kind', 'time', 'victim']);

/** Each line with the field that it stands in. A field runs from its label to a blank line or the next section. */
export function inFields(lines: string[]): { line: string; field: FieldName | null; opens: boolean }[] {
  let field: FieldName | null = null;
  let filled = false;
  return lines.map((line) => {
    const opened = fieldOf(line);
    const isProse = line.endsWith('。') && (field === 'place' || (field === 'looks' && mentionsTime(line)));
    const isOver = line === '' || ONE_LINE_FIELDS.has(field) || isProse;
    if (opened) [field, filled] = [opened.name, false];
    else if (NEW_SECTION.test(line) || (filled && isOver)) field = null;
    filled ||= (opened?.value ?? line) !== '';
    return { line, field, opens: opened !== null };
  });
}
