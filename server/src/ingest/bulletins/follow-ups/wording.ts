import type { RecordState } from '@machiakari/core/api/incidents';
import { anyOf } from '../text/patterns';

export type FollowUpState = Exclude<RecordState, 'active'>;

interface StateWording {
  state: FollowUpState;
  /** Says it in a subject line. */
  subject: RegExp;
  /** Says it in the body, whether or not an earlier bulletin is mentioned. */
  body?: RegExp;
  /** Says it only of an earlier bulletin: a first report, too, may say that nothing points to a crime. */
  ofEarlier?: RegExp;
  /** Shows that the body's words are not the sender's own. */
  unless?: RegExp;
}

const DONE = '(?:と?な[りっ]|となり|になり|し|され|いたし|致し|させていただき)ま[しす](?!ように|ので)';

/** The words as a tag or as the subject's last words, not within 検挙活動を推進 or 免許取消処分. */
function tagged(words: string): RegExp {
  return new RegExp(`(?:${words})(?:情報|報|済み?|しました|されました)?(?:$|[)】\\]>:]|について|のお知らせ)`);
}

/** The first that matches decides. */
export const STATE_WORDINGS: StateWording[] = [
  {
    state: 'withdrawn',
    subject: tagged('取り?消し?|撤回|取り下げ|誤報'),
    body: /(?:誤報|虚偽の?(?:通報|申告|届出)?|非火災|誤認|見間違い)(?:でした|と判明|であ(?:る|った)こと)|火災ではありませんでした/,
    ofEarlier: anyOf(
      /(?:取り?消|撤回|削除|取り下げ)(?:し|しいたし|いたし|致し|させていただき)?ます/,
      /事件性[はがの](?:な[いくか]|無[いくか]|ありません|認められ)|(?:被害の|そのような)?事実[はが]?(?:な[いくか]|ありません)/,
      /不審者では(?:な[いくか]|ありません)|勘違い|誤(?:配信|送信)でした|誤って(?:配信|送信)し(?:ました|たもの)/,
    ),
  },
  {
    state: 'corrected',
    subject: tagged('訂正|修正|訂正とお詫び'),
    body: /訂正(?:し|いたし|致し|させて(?:いただ|頂)き)ます|の(?:記載)?誤りで(?:す|した)/,
    ofEarlier: /正しくは|正しい内容/,
  },
  {
    state: 'resolved',
    subject: tagged('解決|検挙|(?<!あなたを)逮捕|確保|捕獲|鎮火|(?<=^|[【(]|者の?|人の?|無事)発見'),
    body: anyOf(
      /(?:解決|検挙|逮捕|捕獲|駆除|鎮火|(?:男|女|者|犯人|身柄)を(?:確保|特定))(?:し|され|いたし|致し|に至り)ました/,
      /特定し、?(?:指導|警告|注意)|(?:無事|(?:行方|所在)不明[^。]{0,80})に?(?:発見|保護|見つか|帰宅)(?:し|され|り)ました/,
    ),
    ofEarlier: /(?:確保|保護|発見)(?:し|され)(?:ました|、|飼)|見つかりました/,
    unless: /逮捕状|あなた/,
  },
  {
    state: 'lifted',
    subject: tagged('解除|復旧'),
    body: new RegExp(`(?:解除|復旧)${DONE}`),
  },
  {
    state: 'corrected',
    subject: tagged('続報|第[2-9二三四五]報'),
  },
];

export const MENTIONS_EARLIER =
  /(?:配信|送信|お知らせ|掲載|お伝え|放送|手配)(?:し|いたし|致し|され|してい|しており)(?:まし)?た|(?:事案|事件|情報|件|方|\))に(?:ついて|つきまして)は|先ほどの|先程の/;

/** From here on, a closure quotes the bulletins that it closes. */
export const QUOTES_BEGIN =
  /(?:本件の|この)事案に関して配信|^◎?[=-]{6,}$|^<配信日時|^[-(【< ]{0,8}(?:以下、?)?(?:元の|前回の?|当初の)(?:メール|配信|内容)/m;
export const QUOTE_BORDER = /^◎?[=-]{6,}$/m;
export const QUOTE_HEADER = /^<?配信日時:([^\n>]{1,50})>?$/m;

/** 2024年6月6日(木) 19時00分頃に配信しました「subject」については、 */
export const CITATION =
  /^([^。「\n]{4,40}?)(?:に|付け?で)?(?:配信|送信|お知らせ|掲載)(?:し|いたし|致し)?(?:まし)?[たの]、?(?:「([^\n]{1,150}?)」(?=に|の|で|は|を))?(?:に(?:ついて|つきまして)は?、?)?/m;

export const NEVER_SENT = /※?[^。\n]{0,20}配信して(?:おり|い)ません。?/;

/** The words as a label: in brackets, or opening a phrase and set off from it. */
function labelled(words: string): string {
  return `[【(<[〈《](?:${words})[】)>\\]〉》]:?|(?:^|[ 、])[■□◆●○〇・※]?(?:${words})(?:[:) ]|$)`;
}

/** All before the last of these in a sentence is the mistake; what follows is the truth. */
export const END_OF_MISTAKE = anyOf(
  /(?:したところ|[あの]る?ところを?|[おい]?り?ま(?:す|した)が|正しくは|ではなく|→|⇒)、?/,
  /事[案件]については?、(?=(?:発生)?(?:場所|日時?|時[間刻])を)/,
  new RegExp(labelled('正|(?:[訂修]正|変更)後')),
  /(?<=(?:丁目|番地?|頃|ころ|ごろ|[分時日色町)]|路上|付近)」?)(?:を|から|は)(?=[^。]{1,60}(?:[にと]訂正|の誤り))/,
);
export const MISTAKE_LINE = new RegExp(`^(?:${labelled('誤り?|(?:[訂修]正|変更)前')})|無関係`);
export const ADDS_PLACES = /のほか|の他|新たに|に加え/;
