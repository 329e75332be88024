import { anyOf } from './patterns';
import { mentionsTime } from './time';

/** A predicate that reports something as having happened, or as going on now. */
export const HAPPENED = anyOf(
  /(?<!あり?がとうござい|なりすまし|だまし|始まり|迎え|なっ?てき|[にと]なり|改正され|施行され|作成し|公開し)ました(?!ら)/,
  /(?:亡くなり|不明)[にと]なりました/,
  /(?:られ|され|かれ|まれ|がれ|われ|てき|し)た(?:もの(?:です)?)?。?$/,
  /(?:発生|出没|徘徊|入電|逃走|出動|流行|漏れ|停電|断水)(?:して(?:い|おり)ます|中|。?$)/,
  /(?:入っ|[か掛架]か?ってき?|届い|うろつい|寄せられ|出)て?(?:い|おり)ます/,
  /(?:確認|目撃|発表|発令)されて(?:い|おり)ます|訪問しています/,
  /(?:不明|通行止め)[にと]なって(?:い|おり)ます|(?:わ|分)からなくなって|[捜探]しています|状況があります|情報があります/,
);

/** Counts over a period. */
const TALLY = anyOf(
  /手集計|件数|発生状況|統計|累計|前年|昨年|同期|被害総?額は/,
  /(?:今年|本年|今月|先月|今週|先週|週末|年中|月中|年度|上半期|下半期|週間|月末|に入[りっ]).{0,60}\d ?[件名人]/,
);

/** Talk of how things are in general. */
const TREND =
  /多発|増加|増え|急増|続発|頻発|傾向|多く(?:なって|発生|確認|寄せ)|後を絶|横行|最近|昨今|近年|依然|毎日|手口です|とは、/;
const ELSEWHERE = /全国|各地|首都圏|関東|[都道府県]内(?:で|に|の)/;

const CAMPAIGN = anyOf(
  /キャンペーン|イベント|(?:安全|防犯|予防|防止)(?:運動|週間|月間|の?日)|強化(?:期間|月間|週間)/,
  /(?:安全|防犯|体験)教室|講習|講座|講演|研修|訓練|セミナー|フェア|フェス|つどい|コンクール|パレード/,
  /開催|募集|表彰|感謝状|委嘱|配布|取締り?を|特別対策|推進|法改正|施行/,
  /(?:実施|強化)(?:し|され|いたし|致し)(?:ます|ています)/,
);

/** How a sentence bears on whether its bulletin reports an incident. */
export type Bearing = 'event' | 'trend' | 'notice' | 'none';

export function isCampaign(text: string): boolean {
  return CAMPAIGN.test(text);
}

export function bearingOf(told: string): Bearing {
  const happened = HAPPENED.test(told);
  // An accident on the way to a festival, at a stated hour, is an event whatever other words it holds.
  if (happened && /\d(?:分|時)(?:ころ|頃|ごろ)/.test(told)) return 'event';
  if (TALLY.test(told) || CAMPAIGN.test(told)) return 'notice';
  if (TREND.test(told) || ELSEWHERE.test(told)) {
    if (/本日|昨日/.test(told) || (happened && !TREND.test(told) && mentionsTime(told))) return 'event';
    return ELSEWHERE.test(told) ? 'notice' : 'trend';
  }
  return happened ? 'event' : 'none';
}
