import { number2kanji } from '@geolonia/japanese-numeral';

/** In each group, people write any of the characters for the first. */
const VARIANT_GROUPS = `
  ケヶがガヵゖ ノの之乃 ツッっ ヤャゃ ユュゅ ヨョょ アァぁ イィぃヰゐ ウゥぅ エェぇヱゑ オォぉ ズヅづ ジヂぢ 二ニ
  -‐‑‒–—―−─━ 沢澤 浜濱濵 崎﨑嵜碕 島嶋嶌 高髙 竜龍 国國 条條 桜櫻 広廣 恵惠 滝瀧 渕淵 涛濤 桧檜 曽曾 舘館
  薮藪籔 鴬鶯 鯵鰺 篭籠 壷壺 槙槇 竃竈釜 蛎蠣 潅灌 祢禰 芦蘆 砺礪 諌諫 頚頸 梼檮 侭儘 尭堯 靭靱 桝枡 峰峯 富冨
  辺邊邉 斉斎齊齋 徳德 柳栁 桑桒 吉𠮷 宝寶寳 万萬 栄榮 寿壽 豊豐 蔵藏 関關 円圓 会會 学學 真眞 当當
  塩鹽 県縣 与與 来來 弥彌 穂穗 瀬瀨 黒黑 横橫 緑綠 青靑 清淸 亀龜 鴎鷗 麹麴 蝉蟬 莱萊 蝋蠟 繋繫 巌巖 荘莊
  磯礒 渓溪 渋澁 浅淺 将將 駅驛 鉄鐵 稲稻 楽樂 観觀 総總 伝傳 仏佛 礼禮 萌萠 治冶 己巳 坂阪 鍛鍜 祇祗
  餅餠 団團 縄繩 麩麸 祓秡 薬藥 弁辨 蓑簑 櫟檪 実實 応應 船舩 岳嶽 挟挾 刈苅 梁簗 一壱`;

const VARIANTS = new Map(
  VARIANT_GROUPS.trim()
    .split(/\s+/)
    .flatMap(([usual = '', ...others]) => others.map((other) => [other, usual] as const)),
);
const HIRAGANA = { first: 0x3041, last: 0x3096, toKatakana: 0x60 };
for (let code = HIRAGANA.first; code <= HIRAGANA.last; code++) {
  const [hiragana, katakana] = [String.fromCharCode(code), String.fromCharCode(code + HIRAGANA.toKatakana)];
  if (!VARIANTS.has(hiragana)) VARIANTS.set(hiragana, VARIANTS.get(katakana) ?? katakana);
}

const KANJI_NUMBERS = Array.from({ length: 100 }, (_, number) => number2kanji(number));
const NUMBERS_BY_KANJI = new Map(KANJI_NUMBERS.map((kanji, number) => [kanji, number]));
const PIECE = /[0-9０-９]+|大字|.[\u3099\u309aﾞﾟ]?/suy;
const SILENT = /^(?:大?字|[\s\p{Variation_Selector}])/u;
const SMALL_NUMBER = /^\d\d?$/;

/** A text with its spelling evened out, so that names compare equal however they were written. */
export interface Folded {
  text: string;
  key: string;
  /** Where each character of the key stands in the text, and then the text's length. */
  offsets: number[];
}

/** Reads a number under 100, in digits or kanji. NaN for anything else. */
export function smallNumber(text: string): number {
  return SMALL_NUMBER.test(text) ? Number(text) : (NUMBERS_BY_KANJI.get(text) ?? NaN);
}

function isPlainKanji(character: string): boolean {
  return character >= '一' && character <= '鿿' && character !== '大' && character !== '字';
}

function foldPiece(piece: string): string {
  if (SILENT.test(piece)) return '';
  const plain = piece.normalize('NFKC').toLowerCase();
  return (SMALL_NUMBER.test(plain) ? KANJI_NUMBERS[Number(plain)] : VARIANTS.get(plain)) ?? plain;
}

/**
 * Evens out width, kana, variant kanji and numerals (北５条 becomes 北五条), and drops spaces, the り of
 * 通り, 大字 and 字 (though not from 十字 or 大文字).
 */
export function fold(text: string): Folded {
  let key = '';
  const offsets: number[] = [];
  for (let at = 0; at < text.length;) {
    let piece = text.charAt(at);
    if (isPlainKanji(piece)) key += VARIANTS.get(piece) ?? piece;
    else if (piece === '字' && /[十文]$/.test(key)) key += piece;
    else {
      PIECE.lastIndex = at;
      piece = PIECE.exec(text)?.[0] ?? piece;
      if (piece !== 'り' || !key.endsWith('通')) key += foldPiece(piece);
    }
    while (offsets.length < key.length) offsets.push(at);
    at += piece.length;
  }
  offsets.push(text.length);
  return { text, key, offsets };
}

export function foldName(name: string): string {
  return fold(name).key;
}

/** The text as it was written, between two positions of the key. */
export function written({ text, offsets }: Folded, start: number, end: number): string {
  return text.slice(offsets[start], offsets[end]);
}
