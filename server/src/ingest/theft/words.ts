import type { Attribute } from '@machiakari/core/attributes/groups';
import type { IncidentRecord } from '../reader';
import type { Theft } from './layout';

const OFFENCES = new Map<string, { deed: string; attribute?: Attribute }>([
  ['ひったくり', { deed: 'ひったくりがありました' }],
  ['自転車盗', { deed: '自転車が盗まれました', attribute: 'bicycle theft' }],
  ['オートバイ盗', { deed: 'オートバイが盗まれました', attribute: 'motorcycle theft' }],
  ['自動車盗', { deed: '自動車が盗まれました', attribute: 'car theft' }],
  ['車上ねらい', { deed: '車などに置いた物をねらう盗みがありました', attribute: 'theft from a car' }],
  ['部品ねらい', { deed: '車などの部品をねらう盗みがありました', attribute: 'parts theft' }],
  ['自動販売機ねらい', { deed: '自動販売機をねらう盗みがありました', attribute: 'vending machine theft' }],
]);

const SETTINGS: [sign: RegExp, words: string, attribute: Attribute][] = [
  [/^道路/, '路上', 'street'],
  [/^駐[車輪]/, '駐車場・駐輪場', 'parking'],
  [/^一戸建/, '一戸建て住宅', 'home'],
  [/^4階建/, '4階建て以上の共同住宅', 'home'],
  [/3階建/, '3階建て以下の共同住宅など', 'home'],
  [/住宅/, '住宅', 'home'],
];

/** The age band 10歳代 runs to 19, so by itself it does not make a child. */
const VICTIMS: [sign: RegExp, attribute: Attribute][] = [
  [/小学生|中学生|高校生|未就学|10歳未満/, 'child victim'],
  [/未就学/, 'preschooler'],
  [/小学生/, 'primary pupil'],
  [/中学生/, 'junior high student'],
  [/高校生/, 'high school student'],
  [/65\D69歳|(65|[7-9]\d)歳(以上|代)/, 'elderly victim'],
  [/女性/, 'female victim'],
  [/男性/, 'male victim'],
];

const LOCKS = new Map([
  ['施錠した', '鍵はかかっていました。'],
  ['施錠せず', '鍵はかかっていませんでした。'],
  ['キーあり', 'キーは車両に残されていました。'],
  ['キーなし', 'キーは車両に残されていませんでした。'],
]);

const SAYS_NOTHING = /^(その他|不明|なし|-?)$|法人|被害者なし/;
const tellsSomething = (cell: string) => !SAYS_NOTHING.test(cell);

/** Puts a row's coded values into plain sentences, saying no more than they do. */
export function describeTheft(
  theft: Theft,
): Pick<IncidentRecord, 'category' | 'title' | 'summary' | 'attributes'> {
  const { deed, attribute } = OFFENCES.get(theft.offence) ?? { deed: `${theft.offence}の被害がありました` };
  const settings = [theft.setting, theft.settingDetail].filter(tellsSomething).map((cell) => {
    const [, words = cell, setting] = SETTINGS.find(([sign]) => sign.test(cell)) ?? [];
    return { words, setting };
  });
  const where = [...new Set(settings.map(({ words }) => words))].join('の');
  const victim = [theft.age.replace('-', '〜'), theft.occupation, theft.sex]
    .filter(tellsSomething)
    .join('の');

  const sentences = [
    `${where && `${where}で、`}${deed}。`,
    victim && `被害者は${victim}です。`,
    LOCKS.get(theft.lock),
    theft.alarm === 'あり' && '盗難防止装置がついていました。',
    theft.cash === 'あり' && '現金の被害がありました。',
    tellsSomething(theft.goods) && `主な被害品は${theft.goods}です。`,
  ];
  return {
    category: theft.offence === 'ひったくり' ? 'snatch_theft' : 'theft',
    title: theft.offence,
    summary: sentences.filter(Boolean).join(''),
    attributes: [
      attribute,
      ...settings.map(({ setting }) => setting),
      ...VICTIMS.filter(([sign]) => sign.test(victim)).map(([, group]) => group),
    ].filter((term) => term !== undefined),
  };
}
