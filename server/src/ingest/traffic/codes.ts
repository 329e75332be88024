import type { Attribute } from '@machiakari/core/attributes/groups';

/** The National Police Agency's code tables. Codes are numbers here, since spreadsheets eat their leading zeros. */
function codeTable<Meaning>(entries: [codes: number[], meaning: Meaning][]): Map<number, Meaning> {
  return new Map(entries.flatMap(([codes, meaning]) => codes.map((code) => [code, meaning] as const)));
}

/** The police number the prefectures in runs, by regional bureau. Hokkaido has five areas. */
const PREFECTURE_RUNS = {
  10: '01 01 01 01 01',
  20: '02 03 04 05 06 07',
  30: '13',
  40: '08 09 10 11 12 14 15 19 20 22',
  50: '16 17 18 21 23 24',
  60: '25 26 27 28 29 30',
  70: '31 32 33 34 35',
  80: '36 37 38 39',
  90: '40 41 42 43 44 45 46 47',
};

export const JIS_PREFECTURES = new Map(
  Object.entries(PREFECTURE_RUNS).flatMap(([first, run]) =>
    run.split(' ').map((jis, step) => [Number(first) + step, jis] as const),
  ),
);

export const PARTIES = codeTable<{ name: string; attribute?: Attribute }>([
  [[1, 2, 3, 7], { name: '乗用車', attribute: 'car' }],
  [[4], { name: '軽乗用車', attribute: 'car' }],
  [[5], { name: 'ミニカー', attribute: 'car' }],
  [[11], { name: '大型貨物車', attribute: 'car' }],
  [[12, 13, 17], { name: '貨物車', attribute: 'car' }],
  [[14], { name: '軽貨物車', attribute: 'car' }],
  [[21, 23], { name: '農耕作業車' }],
  [[22, 24], { name: '特殊車両' }],
  [[31, 32, 33, 34, 35], { name: 'バイク', attribute: 'motorcycle' }],
  [[36], { name: '原付', attribute: 'motorcycle' }],
  [[41], { name: '路面電車' }],
  [[42], { name: '列車' }],
  [[43], { name: '特定小型原付' }],
  [[51], { name: '自転車', attribute: 'bicycle' }],
  [[52], { name: '電動アシスト自転車', attribute: 'bicycle' }],
  [[59], { name: '軽車両' }],
  [[61], { name: '歩行者', attribute: 'pedestrian accident' }],
]);

export const ROAD_SHAPES = codeTable([
  [[1], '交差点'],
  [[7], '交差点付近'],
  [[31], '環状交差点'],
  [[37], '環状交差点付近'],
  [[11], 'トンネル'],
  [[12], '橋の上'],
  [[13], 'カーブ'],
  [[14], '路上'],
  [[21, 22, 23], '踏切'],
]);

export const SINGLE_VEHICLE = 41;

export const ACCIDENT_KINDS = new Map([
  [1, '歩行者と車両の'],
  [21, '車両どうしの'],
  [SINGLE_VEHICLE, '車両単独の'],
  [61, '列車との'],
]);

export const WEATHER = new Map([
  [1, '晴れ'],
  [2, '曇り'],
  [3, '雨'],
  [4, '霧'],
  [5, '雪'],
]);

export const SLIPPERY_SURFACES = new Map([
  [3, '路面は凍結していました。'],
  [4, '路面には雪が積もっていました。'],
]);

export const FATAL = 1;
