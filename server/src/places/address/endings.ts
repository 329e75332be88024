import { smallNumber } from '../fold';

const KANJI_NUMBER = '[〇一二三四五六七八九十百千]+';
const DASH = '[-‐‑‒–—―−─━ーの]';
const NAME_CHARACTER = '[\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー]';

const AFTER_A_NAME = new RegExp(
  // A lot's letter may stay where its number has been left out: 平井町甲の路上.
  '^[甲乙丙]?(?:' +
    [
      // A number, unless it is part of a longer name: 永山3条, 西5線, 中3番町.
      '\\d+(?!\\d|条|線|番[町丁])',
      `(?!\\d|${NAME_CHARACTER})`,
      `${KANJI_NUMBER}(?:丁|番(?![町丁])|号|地割|(?!${NAME_CHARACTER})|[のノ]${KANJI_NUMBER})`,
      `第(?:\\d+|${KANJI_NUMBER})`,
      // Lots that are lettered: 甲12, イ3.
      '(?:[甲乙丙丁戊己庚辛壬癸]|\\p{sc=Katakana})(?:\\d|$)',
      '[大小]?字|地[内先区域]|[付附]近|周辺|界隈|一[帯円]|方面|路上|[市区町村都道府県国]道|無?番地|番外地|官有|在住|居住|全域|及び|又は',
      // Reports run the kind of spot into the town's name: 別府町店舗駐車場.
      '(?:一般|共同|集合)住宅|住宅(?:内|敷地)|民家|アパート|マンション|店[舗内]|敷地内|(?:屋[内外]|商業|公共|児童)?施設|駐[車輪]場|歩道|空き地|河川敷|公園内|山林内',
      '[内先他等](?!\\p{sc=Han})',
      // の joins the parts of many names, such as 中の島 and 緑の丘.
      'の(?!\\p{sc=Han}{1,5}町)(?!\\p{sc=Han}?[町丘台森里島宮内原沢杜郷浦谷口](?!\\p{sc=Han}))(?![ぁ-ん]{2,}[町丘台野\\d])',
      '[でにをへとやはも](?![ぁ-ん]*[町丘台野])|から|まで|および|など|あたり|ほか',
    ].join('|') +
    ')',
  'u',
);

/** Whether a name can end before this text. If not, it is only the start of some other name. */
export function endsName(following: string): boolean {
  return following === '' || AFTER_A_NAME.test(following);
}

const HAMLET = new RegExp(
  `^${NAME_CHARACTER}{2,}(?<![町丘台通条丁目]|団地|タウン|駅)(?!${NAME_CHARACTER}|\\d+[丁条線])`,
  'u',
);

/** Whether the text opens with a name that does not end as the names of towns do. */
export function couldBeHamlet(following: string): boolean {
  return HAMLET.test(following);
}

const BLOCK = new RegExp(
  `^\\s*字?(\\d+|${KANJI_NUMBER})(?:\\s*(丁目?)|(?=${DASH}(?:\\d+|${KANJI_NUMBER})(${DASH}\\d)?|${DASH}?\\s*$))`,
);

interface StatedBlock {
  number: number;
  length: number;
  /** False for "2-1", which in a town without 丁目 is a lot number. */
  sure: boolean;
}

/** The 丁目 that the text after a town's name may state: 2丁目, 三丁, 2-8-1. A 番地 is none. */
export function statedBlock(following: string): StatedBlock | undefined {
  const [all = '', digits = '', counter, thirdNumber] = BLOCK.exec(following) ?? [];
  const number = smallNumber(digits);
  return number ? { number, length: all.length, sure: Boolean(counter ?? thirdNumber) } : undefined;
}
