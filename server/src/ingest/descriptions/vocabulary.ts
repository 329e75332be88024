import type { ShapeName } from '@machiakari/core/avatars/catalogue';
import type { ColourName } from '@machiakari/core/avatars/colours';
import type { Person } from '@machiakari/core/avatars/spec';
import { SHAPE_WORDS } from './shape-words';

export interface ItemWord {
  kind: 'item';
  shape: ShapeName;
  colour?: ColourName;
  /** A "set" covers both halves of the body. So does an "outfit", unless it only heads a list of clothes. */
  covers?: 'set' | 'outfit';
}

type Signal =
  'stop' | 'pause' | 'line' | 'denial' | 'unknown' | 'trim' | 'foreign' | 'sporty' | 'topic' | 'noise';

export type Meaning =
  | ItemWord
  | { kind: 'colour'; colour: ColourName }
  | { kind: 'pattern'; colour: ColourName }
  /** An everyday word that is a hairstyle only where hair is the subject. */
  | { kind: 'length'; shape: ShapeName<'hair'> }
  | { kind: 'fact'; fact: Person }
  | { kind: Signal };

const COLOUR_WORDS: Partial<Record<ColourName, string>> = {
  black: '黒 ブラック',
  white: '白 ホワイト',
  grey: '灰 グレー グレイ ねずみ色 鼠色 チャコール',
  navy: '紺 ネイビー 藍',
  blue: '青 ブルー',
  light_blue: '水色 空色 薄青 薄い青 ライトブルー スカイブルー ターコイズ',
  green: '緑 グリーン 黄緑 青緑',
  khaki: 'カーキ オリーブ',
  beige: 'ベージュ クリーム色 肌色 アイボリー 黄土色',
  brown: '茶 ブラウン キャメル',
  red: '赤 レッド 朱色 えんじ エンジ色 臙脂 あずき色 ワイン色',
  pink: 'ピンク 桃色',
  orange: 'オレンジ 橙 だいだい',
  yellow: '黄 イエロー からし色',
  purple: '紫 パープル 青紫 赤紫',
  gold: '金色 ゴールド',
  silver: '銀 シルバー',
  dark: '暗い 暗め 暗色 濃い色 濃色 ダーク',
  light: '明るい 明るめ 淡い色 淡色 薄い色',
};

const PATTERN_WORDS: Partial<Record<ColourName, string>> = {
  checked: 'チェック チエック 格子',
  striped: 'ボーダー ストライプ 縞 しましま シマシマ しま模様 横じま 縦じま',
  camouflage: '迷彩 カモフラ ミリタリー柄',
  patterned: '柄 模様 水玉 ドット',
};

const LENGTH_WORDS: Partial<Record<ShapeName<'hair'>, string>> = {
  short_hair: '短め 短目 短い 短く ショート',
  medium_hair: '長め 長目 普通 ふつう 中くらい 耳にかか 耳くらい 耳ぐらい 耳まで 耳が隠れ 耳下',
  shoulder_length_hair: '肩まで 肩くらい 肩ぐらい 肩位 肩程度 肩にかかる 肩下 あご下まで',
  long_hair: '長い ロング 胸まで 胸くらい 肩甲骨 背中まで 腰まで',
  thinning_hair: '薄め 薄目 薄い 薄く うすめ うすい',
  ponytail: '結んで 結んだ 束ね 縛っ',
};

const BUILD_WORDS: Record<NonNullable<Person['build']>, string> = {
  slim: 'やせ 痩せ ヤセ 痩型 痩身 細身 細見 細め 細型 スリム 体格細',
  medium: '中肉 体格普通 体格ふつう 普通体格 標準体格 体格標準',
  sturdy: 'がっちり がっしり ガッチリ ガッシリ 筋肉質',
  heavy: '小太 小肥 太め 太目 太り 太っ 肥満 ぽっちゃり ぽちゃ ふっくら ふくよか 体格太',
  small: '小柄',
  large: '大柄',
};

const AGE_WORDS: Record<NonNullable<Person['ageGroup']>, string> = {
  school_age: '中学生 高校生 中高生',
  young: '若い 若め 若者 若年 青年 大学生',
  middle_aged: '中年',
  elderly: '高齢 年配 老人 初老',
};

const SIGNAL_WORDS: Record<Signal, string> = {
  stop: '、 , 。 ; / )',
  pause: '・ \t (',
  line: '\n',
  denial: 'なし 無 ナシ ない なかった おらず いません かず せず 非着用 未着用 不着用',
  unknown: '不明 不詳 判明せず',
  trim: 'ライン 線 ロゴ 文字 紐 ひも マーク プリント メッシュ がかった カバー ナンバー かご カゴ 籠',
  // Things that have a colour, but no place on the figure.
  foreign: '靴下 ソックス ストッキング 腕時計 ネックレス 財布 エプロン 制服 犬',
  sporty: 'スポーツタイプ スポーツ型 スポーツ用',
  topic: '体格 身長 年齢 性別 顔 眉 目が 目は 肌 所持品 持ち物',
  // Longer words that hold one of ours. Complexion and origin are here so that they colour nothing.
  noise:
    '色不明 色は不明 色不詳 色等不明 浅黒 白人 黒人 無地 無職 フード付 フードつき フードの付 フードのつ 防犯カメラ ' +
    '乗車 降車 下車 電車 駐車 停車 車内 車道 車種 車椅子 車いす 手押し車 シルバーカー バックミラー 塗装が剥げ 塗装がはげ 男女 女子 男子 女の子 男の子 女装 女性用 男性用 女物 男物',
};

function spelt<Key extends string>(table: Partial<Record<Key, string>>, meaningOf: (key: Key) => Meaning) {
  return (Object.entries(table) as [Key, string][]).flatMap(([key, words]) =>
    synonyms(words, meaningOf(key)),
  );
}

function synonyms(words: string, meaning: Meaning): [string, Meaning][] {
  return words.split(' ').map((word) => [word, meaning]);
}

export const VOCABULARY: ReadonlyMap<string, Meaning> = new Map([
  ...spelt(SHAPE_WORDS, (shape) => ({ kind: 'item', shape })),
  ...spelt(COLOUR_WORDS, (colour) => ({ kind: 'colour', colour })),
  ...spelt(PATTERN_WORDS, (colour) => ({ kind: 'pattern', colour })),
  ...spelt(LENGTH_WORDS, (shape) => ({ kind: 'length', shape })),
  ...spelt(BUILD_WORDS, (build) => ({ kind: 'fact', fact: { build } })),
  ...spelt(AGE_WORDS, (ageGroup) => ({ kind: 'fact', fact: { ageGroup } })),
  ...spelt({ male: '男 男性 おじさん', female: '女 女性 おばさん' }, (sex) => ({
    kind: 'fact',
    fact: { sex },
  })),
  ...spelt(SIGNAL_WORDS, (kind) => ({ kind })),
  ...synonyms('金髪', { kind: 'item', shape: 'hair', colour: 'gold' }),
  ...synonyms('白髪交 白髪混 白髪まじ 白髪雑 ごま塩 ゴマ塩', { kind: 'item', shape: 'hair', colour: 'grey' }),
  ...synonyms('上下 全身 全体的 ずくめ づくめ', { kind: 'item', shape: 'top', covers: 'set' }),
  ...synonyms('服装 着衣 格好', { kind: 'item', shape: 'top', covers: 'outfit' }),
  ...synonyms('全裸', { kind: 'item', shape: 'no_top', covers: 'set' }),
  ...synonyms('つなぎ ツナギ', { kind: 'item', shape: 'work_jacket', covers: 'set' }),
]);
