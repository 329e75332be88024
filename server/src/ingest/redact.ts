// Every repetition here is bounded, so the time taken grows only with the length of the text.
const DIGIT = '[0-9０-９]';
const FIGURE = `(?<!${DIGIT})${DIGIT}{1,5}(?!${DIGIT})`;
const NUMBER = `(?:${FIGURE}|[一二三四五六七八九十百千〇]{1,7})`;
const DASH = '[-‐‑–—―−－ー]';
const LETTER = '[一-龥々ァ-ヶー]';

/** What follows a number that is a measure, a count, a time or a road. */
const UNIT =
  '[.．,，:：/／~～〜]?[0-9０-９]|[ \\u3000]?[歳才代時分秒日月年頭匹羽人名件回台階個本円万度割週ヶかカ条線丁%％a-zA-Zａ-ｚＡ-Ｚ㎝㎞㎏㍍]|センチ|メートル|キロ|号線';
/** What makes 番 part of a town's name, a platform, an exit or a telephone call. */
const NOT_A_LOT = '目|線|町|丁|街|館|通|ホーム|出口|乗り場|のりば|札所|ゲート|を押|地区|地域';
const NO_PLACE_BEFORE =
  '(?<!年齢|身長|体長|体高|体重|推定|標高|距離|電話|番号|内線|午前|午後|令和|平成|[国県都府道市町]道|[約計数日月年時頃])';

const FURTHER_PARTS = `(?:(?:${DASH}|の)${FIGURE}(?!${UNIT})){0,3}(?:号室?)?`;
const LOT = `(?!(?:110|119|１１０|１１９)番(?!地))${NUMBER}番(?!${NOT_A_LOT})地?(?:${FIGURE}(?!${UNIT})|${NUMBER}(?=号))?${FURTHER_PARTS}`;
const HYPHENATED = `(?![0０]|(?:20|２０)${DIGIT}{2}${DASH}${DIGIT}{1,2}${DASH})${FIGURE}${DASH}${FIGURE}(?!${UNIT})${FURTHER_PARTS}`;
/** In 戸倉2225川原橋付近, a lot of three digits or more runs straight into the name of what stands there. */
const LANDMARK = `(?<=${DIGIT}{3})(?!${UNIT}|[番号世戸棟便系形])${LETTER}{2}`;
const BARE = `${FIGURE}(?:の${FIGURE}){0,2}号?(?=付近|周辺|地先|地内|先|で|に(?:おい|ある)|の[^0-9０-９]|${LANDMARK})`;

const HOUSE_NUMBERS = new RegExp(
  [
    `(?<=丁目|${DIGIT}丁)[ \\u3000]?(?:${LOT}|${HYPHENATED}|${BARE}|${FIGURE}$)`,
    `(?=${NUMBER}番(?:地|${FIGURE}号))${LOT}`,
    `(?=${DIGIT})(?<=${LETTER}|[ぁ-ん](?<![のはをがにでともらて]))${NO_PLACE_BEFORE}(?:${LOT}|${HYPHENATED})`,
    `(?=${DIGIT})(?<=[市区町村字]${LETTER}{0,8})${NO_PLACE_BEFORE}(?!${FIGURE}号)${BARE}`,
    `${FIGURE}号室`,
  ].join('|'),
  'gm',
);

/** Words that take さん or an age in brackets and name nobody: kin, trades, animals. */
const NOT_A_NAME =
  '(?<!皆|[父母娘息孫兄姉弟妹爺婆嬢客者員屋様僕坊赤]|息子|[おの]子|子供|旦那|親御|運転手|刑事|先生|大家|[医護教猟]師|[店社校会]長|(?<![一-龥])奥|[ぁ-ん][熊猿]|クマ|サル|ワン|ネコ|ピーポ)';
const NAME = `${LETTER}{1,8}(?:[ \\u3000・]${LETTER}{1,8})?${NOT_A_NAME}`;
const KANA_GIVEN_NAME = '[一-龥々]{2,4}[ \\u3000]?(?![のがをにへでとお]|[はも]?(?:お|たく|みな))[ぁ-ん]{2,4}';
/** Where no honorific marks a name, kanji are taken for one only if they end as surnames do. */
const SURNAME =
  '(?:[ァ-ヶ]{2,6}|[一-龥々]{0,2}(?:[田藤本山川野村井木島原橋林谷沢澤崎松岡森辺邊水池宮尾瀬浦]|[田竹野山]中|[山川田野谷]口|[井村]上|[山松木]下|[阿安服渡]部))';
const READING = '(?:[(（][ぁ-んァ-ヶー \\u3000]{2,20}[)）])?';
const NOT_A_ROLE =
  '(?<![性生児者員手人年女供童徒士師婦親長職業官妻父母娘孫名代齢]|[のた、]男|[のた、]夫|[長次]男|息子)';

const NAMES = new RegExp(
  [
    `(?<=(?:氏[ \\u3000]?名|名前)[ \\u3000]{0,3}[:：】\\]][ \\u3000]{0,3})(?!不明|不詳|非公)[一-龥々ァ-ヶーぁ-ん]{1,10}(?:[ \\u3000](?!年齢|性別|住所)[一-龥々ァ-ヶーぁ-ん]{1,8})?${READING}`,
    `(?<!${LETTER})(?:${NAME}|${KANA_GIVEN_NAME})${READING}(?=[ \\u3000]?さん|ちゃん(?!と)|くん(?![でだじ])|君|(?:氏|被告|容疑者)(?!にな)[がはをにの、(（])`,
    `(?<!${LETTER})[一-龥々]{1,4}[ \\u3000]?[一-龥々]{2,3}${NOT_A_ROLE}(?=[(（]${DIGIT}{1,3}[歳才][)）、])`,
    `(?<![ァ-ヶー])${SURNAME}(?=と(?:申し|言います|いいます|名乗|いう(?:者|男|女|名)))`,
    `(?<=(?:[課係署警局]|警察|役所|役場|銀行|病院|担当|センター|弁護士)の)${SURNAME}(?=です)`,
  ].join('|'),
  'g',
);
const NAME_SIGNS =
  /さん|ちゃん|くん|[君氏]|被告|容疑者|名前|[歳才][)）、]|と(?:申し|[言い]います|名乗|いう)|の.{1,6}です/;

/** The text without house numbers and people's names. A name leaves ○○, so that its sentence still reads. */
export function redact(text: string): string {
  const unnumbered = text.replace(HOUSE_NUMBERS, '');
  return NAME_SIGNS.test(unnumbered) ? unnumbered.replace(NAMES, '○○') : unnumbered;
}
