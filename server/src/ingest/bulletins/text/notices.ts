import { anyOf } from './patterns';

/** A predicate that reports something as having happened, or as going on now. */
export const HAPPENED = anyOf(
  /(?<!ござい|始まり|迎え|なっ?てき|[にと]なり|改正され|施行され|作成し|公開し)ました(?:[。!、 が)]|ので|との|$)/,
  /(?:亡くなり|不明)[にと]なりました/,
  /(?:[らさかまがわ]れ|てき|(?<!で)し|っ)た(?:もの(?:です)?)?。?$/,
  /(?:発生|多発|出没|徘徊|入電|逃走|出動|流行|訪問|停電|断水)(?:して(?:い|おり)ます|中)|(?:発生|出没|出動|目撃)。?$/,
  /(?:入っ|[か掛架]かっ|[てが][き来]|届い|うろつい|相次い|寄せられ|出)[てで](?:い|おり)ます/,
  /(?:確認|目撃|発表|発令|送信)されて(?:い|おり)ます|[か掛架]かってきており/,
  /(?:不明|通行止め)[にと]なって(?:い|おり)ます|(?:わ|分)からなくなって|[捜探]しています|(?:状況|情報)があります/,
);

/** Counts over a period. */
const TALLY = anyOf(
  /手集計|件数|発生状況|統計|累計|前年|昨年|同期|被害総?額は/,
  /(?:今年|本年|今月|先月|今週|先週|週末|年中|月中|年度|上半期|下半期|週間|月末|月に入).{0,60}\d ?[件名人]/,
);

/** Talk of how things are in general. */
const TREND =
  /多発|増加|増え|急増|(?<!連)続発|頻発|傾向|多く(?:なって|発生|確認|寄せ)|後を絶|横行|昨今|近年|依然|毎日|(?:詐欺|被害)[がも](?:多数|複数)?発生して/;
/** What a trick is, and what may yet happen. */
const EXPLANATION = /手口です|とは、|(?:恐れ|おそれ|虞|場合|こと)[がも]あります|予想され/;
const ELSEWHERE = /全国|各地|首都圏|関東|近県|[都道府県]内(?:で|に|の)/;

const CAMPAIGN = anyOf(
  /キャンペーン|イベント(?!会場)|(?:安全|防犯|予防|防止)(?:運動|週間|月間|の?日)|強化(?:期間|月間|週間)/,
  /(?:安全|防犯|体験)教室|講習|講座|講演|研修|訓練|セミナー|フェア|フェス|つどい|コンクール|パレード/,
  /開催|募集|表彰|感謝状|委嘱|配布|取締|特別対策|推進|法改正|施行/,
  /(?:実施|強化)(?:し|され|いたし|致し)(?:ます|ています)/,
);

const HARM_DONE = /(?:負傷し|死亡し|けがをし|が発生し)ました。?$/;

/** How a sentence bears on whether its bulletin reports an incident. */
type Bearing = 'event' | 'trend' | 'explanation' | 'notice' | 'none';

export function isCampaign(text: string): boolean {
  return CAMPAIGN.test(text);
}

export function bearingOf(told: string): Bearing {
  const happened = HAPPENED.test(told);
  const atAnHour = /\d[分時]?半?(?:ころ|頃|ごろ)/.test(told);
  // An accident on the way to a festival, at a stated hour, is an event whatever other words it holds.
  if (happened && atAnHour) return 'event';
  if (TALLY.test(told) || (CAMPAIGN.test(told) && !HARM_DONE.test(told))) return 'notice';
  if (EXPLANATION.test(told)) return 'explanation';
  const isTrend = TREND.test(told);
  if (isTrend || ELSEWHERE.test(told)) {
    const dated = /^.?(?:[本昨]日|(?:\S{1,4}年)?\d{1,2}月\d{1,2}日)(?![はの]|から|現在)/.test(told);
    return happened && (dated || (!isTrend && /[区市町村]/.test(told))) ? 'event' : 'trend';
  }
  return happened || atAnHour ? 'event' : 'none';
}

export function isGeneralRemark(told: string): boolean {
  return !['event', 'none'].includes(bearingOf(told));
}
