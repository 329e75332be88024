import type { Attribute } from '@machiakari/core/attributes/groups';
import { categoryOf } from '@machiakari/core/categories';
import { ACTS, ANIMALS } from './acts';

type Wordings = Partial<Record<Attribute, RegExp>>;

const SETTINGS: Wordings = {
  street: /路上|歩道|道路|交差点|通学路|[国都道府県市]道/,
  park: /公園(?!駅|\d丁目)|広場|緑地|緑道|児童遊園/,
  home: /マンション|アパート|団地|住宅(?![街地])|自宅(?!付近|近く)|[者性人]宅|民家|住居|居宅|ベランダ|浴室|風呂場/,
  school: /(?:学校|幼稚園|保育園)(?:内|の?敷地|で|におい)|校庭|校内|校舎/,
  'school route': /[登下]校|通学/,
  station: /駅(?:構内|の?ホーム|の?改札|の?階段|の?エスカレーター|で|におい)|[電列]車内|バス(?:の?車内|停)/,
  shop: /店舗|店内|施設内|商業施設|コンビニ(?:エンスストア)?(?:で|内|に[おて]|強盗)|スーパー(?:で|内)|店(?:で|におい)/,
  parking: /駐車場|駐輪場/,
  riverside: /河川敷|河原|土手|堤防/,
  farmland: /[のや](?:畑|水田|田んぼ)|農地|果樹園/,
  woodland: /山林|山中|林道|登山道/,
};

const VEHICLES: Wordings = {
  bicycle: /自転車|シティサイクル|軽快車|ママチャリ|(?:マウンテン|ロード|クロス)バイク/,
  motorcycle: /オートバイ|(?<!マウンテン|ロード|クロス)バイク|原付|スクーター|二輪車/,
  car: /自動車|乗用車|貨物車|トラック|タクシー|ワゴン|ワンボックス|ミニバン|セダン|軽四|(?<![一-龥])車(?:両?に乗|で|から|の中から)/,
};
/** The vehicle that a suspect used, as running text puts it: 自転車に乗った男, 男が車で, バイクで逃走. */
const RIDDEN =
  /[^、。\n がを]{1,10}(?:(?:に乗った|に乗車した|に二人乗りした|乗りの|を運転する)[^、。\n]{0,12}[男女者人組](?![性子児の])|利用|使用|で逃走|で立ち去)|[男女][がは]、?[^、。\n]{1,10}(?:で|から)/g;

const THEFTS: Wordings = {
  'bicycle theft': /自転車[^。\n]{0,6}盗/,
  'motorcycle theft': /(?:オートバイ|バイク|原付)[^。\n]{0,4}盗/,
  'car theft': /(?:自動車|乗用車)[がをの]?盗/,
  'theft from a car': /車上(?:ねらい|狙い|荒らし)/,
  'parts theft': /部品(?:ねらい|狙い)|ナンバープレート/,
  'vending machine theft': /自動?販売?機(?:ねらい|狙い|荒らし)/,
};

const PARTS_OF_DAY: Wordings = {
  morning: /早朝|今朝|朝方|[日)]の?朝(?![一-龥])/,
  daytime: /昼(?:間|頃|ごろ|ころ|過ぎ)/,
  evening: /夕方|夕刻|昨夕/,
  night: /深夜|未明|夜間|昨[夜晩]|[日)]の?夜/,
};

function found(wordings: Wordings, text: string): Attribute[] {
  return (Object.keys(wordings) as Attribute[]).filter((attribute) => wordings[attribute]?.test(text));
}

function isFraudAct(attribute: Attribute): boolean {
  return attribute.startsWith('fraud') || attribute.startsWith('fake');
}

interface Evidence {
  /** The sentences that say what happened, where and when. */
  event: string;
  /** Those, and the rest of the story. */
  story: string;
  title: string;
  /** What stands under a heading for the suspect's vehicle. */
  vehicle: string;
  /** The description of the suspect. */
  looks: string;
}

/** Setting, act, vehicle and animal. Each is looked for only where it can be what the category is about. */
export function readAttributes(
  category: string,
  { event, story, title, vehicle, looks }: Evidence,
): Attribute[] {
  if (category === 'fraud') return found(ACTS, event).filter(isFraudAct);

  const settings = found(SETTINGS, event);
  if (category === 'animal_sighting') return [...settings, ...found(ANIMALS, `${story}\n${title}`)];
  if (category === 'traffic') return [...settings, ...found(VEHICLES, event)];
  if (category === 'theft') return [...settings, ...found(THEFTS, event)];
  const { family } = categoryOf(category);
  if (category === 'missing_person' || family === 'emergency' || family === 'nature') return settings;

  const ridden = `${vehicle} ${looks} ${story.match(RIDDEN)?.join(' ') ?? ''}`;
  return [...settings, ...found(ACTS, story).filter((act) => !isFraudAct(act)), ...found(VEHICLES, ridden)];
}

/** For a report that gives no hour. */
export function readPartOfDay(event: string): Attribute[] {
  return found(PARTS_OF_DAY, event).slice(0, 1);
}
