import { anyOf } from './patterns';

/** From this line on, a mail is its sender's signature. */
export const SIGNATURE = anyOf(
  /^[【[<■●○〇◆◇※(]? ?(?:(?:本件|この(?:メール|情報|件))に(?:関する|ついての))?お?問い?合わ?せ/,
  /^[【[<■●○〇◆◇※(]? ?(?:連絡先|[配発送]信[元者]|担当[:】]|情報提供先|情報[配発]信元?(?:[:】]|$))/,
  /^◎.{0,20}アプリ/,
  /配信(?:の|を)?(?:停止|解除)|登録(?:内容|情報)?の?(?:変更|解除)|[送配]信専用/,
);

export const AREA_BANNER = /^【([^】]{1,20})で発生した情報です】$/m;

/** Lines that say nothing of the incident, wherever they stand. */
export const FILLER = anyOf(
  /^[【「]?このメールは/,
  AREA_BANNER,
  /^【地図】/,
  /^[◎]?[-=_*~━─]{4,}$/,
  /^(?:TEL|Tel|tel|FAX|電話(?:番号)?) ?[:.]? ?[\d(]/,
);

export const GREETING = anyOf(
  /^(?:こちらは、?)?[^、。]{1,25}(?:から|より)の?(?:お知らせ|ご連絡|お願い)(?:です|します|いたします)/,
  /^こちらは、?(?:防災|広報)?[^、。]{1,20}です/,
  /^(?:おはようございます|こんにちは|こんばんは|いつも|平素|日頃から)/,
  /ありがとうござい|お詫び申し上げ|申し訳(?:あり|ござい)ません/,
);

export const LINKS_AND_NUMBERS =
  /https?:\/\/[\w!#$%&*+,./:;=?@~-]*|\(?(?<!\d)0\d{1,4}-\d{1,4}-\d{4}(?!\d)\)?/g;

/** Tips, which some senders mark with a star. */
export const TIP_BULLET = /^[★☆]/;

export const ADVICE_HEADING =
  /^[^。]{0,30}(?:対策|対処法|対応法|お願い|ポイント|注意点|注意事項|アドバイス|ために[はも]?|為に[はも]?|(?:皆|みな)(?:さん|様|さま)へ?|方へ)[、:】>\]~!は○〇●■]{0,2}$/;

/** Advice even among a caller's quoted lines, which may well end in ください themselves. */
export const PLAIN_ADVICE =
  /(?:通報|110番|指導|助けを求|注意|施錠|留守番電話|相談)[^「」]{0,40}(?:ください|下さい|ましょう|願い)/;

export const ADVICE = anyOf(
  /ください|下さい|ましょう|お願い(?:し|いた|致|申)|願います/,
  /(?:効果的|有効|大切|重要|鉄則|危険|禁物|安心)です/,
  /こと(?:は|も)(?:絶対に?|一切|決して)?(?:あり(?:え|得)?|ござい)ません/,
  /(?:いけ|なり)ません[。!]|かもしれません|(?:ない|する)こと[。!]?$/,
  /(?:際|場合|とき)(?:に?は)、?$|^[・■]? ?悪[質徳]な?業者は|^~.{1,30}~$/,
  // How such calls go on, which senders paste under every one of them.
  /^[■●◆]? ?(?:(?:犯人は)?(?:この|その)(?:後|あと)|そして|または|偽の警察手帳|メールに記載)(?!.{0,200}(?:[ただ]|もの|てい(?:ます|る)|去り)。?$)/,
);

/** Items that turn out to be advice only in the line that follows them. */
export const ADVICE_LIST = /(?:^[●○〇].{1,60}\n){1,8}(?=(?:等|など).{0,40}(?:ください|お願い|ましょう))/gm;

export const RESUMES_ACCOUNT = /特徴は|^(?:犯人|不審者|男|女)は、?(?:年齢|身長|\d)|地区は/;

/** Advice that hangs on the end of the account's own sentence. */
export const TRAILING_ADVICE = /(?<=ました|います|あります)(?:ので|から|ため)、?[^「」]{0,200}$/;
