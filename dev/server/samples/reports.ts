import type { LocationPrecision } from '@machiakari/core/api/incidents';
import type { CategoryCode } from '@machiakari/core/categories';

interface SampleKind {
  /** How many of these the country gets in a day. */
  daily: number;
  precisions?: LocationPrecision[];
  /** Whether a suspect's description follows. */
  described?: boolean;
  reports: [title: string, account: string][];
}

const CITY_WIDE: LocationPrecision[] = ['city'];

/** Made-up reports in the manner of real ones. */
export const SAMPLE_KINDS: Record<CategoryCode, SampleKind> = {
  suspicious_person: {
    daily: 12,
    described: true,
    reports: [
      ['帰宅中の女性へのつきまとい', '路上で、帰宅途中の女性が、男に後をつけられました。'],
      ['公園での不審な声かけ', '公園で、散歩中の女性が、見知らぬ男にしつこく声をかけられました。'],
    ],
  },
  child_approach: {
    daily: 12,
    described: true,
    reports: [
      [
        '下校中の小学生への声かけ',
        '路上で、下校途中の小学生が、男に「お菓子をあげる」と声をかけられました。',
      ],
      ['中学生へのつきまとい', '路上で、登校途中の中学生が、男に後をつけられました。'],
    ],
  },
  groping: {
    daily: 4,
    described: true,
    reports: [['路上での痴漢', '路上で、通行中の女性が、後ろから来た男に体を触られました。']],
  },
  peeping: { daily: 1, reports: [['住宅ののぞき', '住宅で、窓の外から室内をのぞかれました。']] },
  covert_filming: {
    daily: 2,
    described: true,
    reports: [['駅での盗撮', '駅の階段で、女性が男にスマートフォンで盗撮されました。']],
  },
  adult_entertainment: {
    daily: 1,
    reports: [['悪質な客引き', '繁華街の路上で、風俗店の悪質な客引きがありました。']],
  },
  assault: {
    daily: 2,
    described: true,
    reports: [['通行人への暴行', '路上で、通行中の男性が、すれ違った男に肩を殴られました。']],
  },
  weapons: {
    daily: 1,
    described: true,
    reports: [['刃物のような物を持った人物', '路上で、刃物のような物を持った男が目撃されました。']],
  },
  robbery: {
    daily: 1,
    described: true,
    reports: [['店舗での強盗', 'コンビニエンスストアで、男が店員を脅して現金を奪いました。']],
  },
  drugs: {
    daily: 1,
    reports: [['違法薬物の勧誘', '路上で、違法な薬物の購入を持ちかけられたとの相談がありました。']],
  },
  snatch_theft: {
    daily: 5,
    reports: [
      ['バイクによるひったくり', '路上で、歩いていた女性が、バイクの男にバッグをひったくられました。'],
      [
        '自転車の前かごからのひったくり',
        '路上で、高齢の女性が、自転車の前かごからかばんをひったくられました。',
      ],
    ],
  },
  theft: {
    daily: 12,
    reports: [
      ['自転車の盗難', '駐輪場で、鍵をかけていない自転車が盗まれました。'],
      ['車上ねらい', '駐車場で、車の窓ガラスが割られ、かばんが盗まれました。'],
    ],
  },
  trespass: { daily: 3, reports: [['留守宅への侵入', '留守中の住宅に、何者かが窓から侵入しました。']] },
  property_damage: {
    daily: 2,
    reports: [['駐車車両へのいたずら', '駐車場で、複数の車のタイヤがパンクさせられました。']],
  },
  traffic: {
    daily: 10,
    precisions: ['point'],
    reports: [
      ['自転車と乗用車の事故', '交差点で、自転車と乗用車が出会い頭に衝突しました。'],
      ['横断歩道での事故', '横断歩道で、歩行者が右折してきた車と接触しました。'],
    ],
  },
  fire: { daily: 3, reports: [['建物火災', '住宅で火災が発生し、消防隊が消し止めました。']] },
  weather_disaster: {
    daily: 2,
    precisions: CITY_WIDE,
    reports: [['大雨警報', '大雨警報が発表されました。低い土地が浸水するおそれがあります。']],
  },
  emergency_dispatch: {
    daily: 1,
    reports: [['消防隊の出動', 'ガスのにおいがするとの通報があり、消防隊が出動しました。']],
  },
  animal_sighting: {
    daily: 5,
    reports: [
      ['クマの目撃', '河川敷で、体長1メートルほどのクマ1頭が目撃されました。'],
      ['イノシシの目撃', '公園の近くで、イノシシ2頭が目撃されました。'],
      ['サルの目撃', '住宅の屋根の上で、サル1頭が目撃されました。'],
    ],
  },
  missing_person: {
    daily: 1,
    precisions: CITY_WIDE,
    reports: [['高齢者の行方不明', '80歳代の男性が、散歩に出たまま行方不明になっています。']],
  },
  fraud: {
    daily: 10,
    precisions: ['city', 'town'],
    reports: [
      [
        '還付金をかたる詐欺の電話',
        '高齢者宅に、役所の職員をかたり「医療費の還付金がある」というウソの電話がありました。',
      ],
      [
        '警察官をかたる詐欺の電話',
        '警察官をかたり「口座が犯罪に使われている」というウソの電話がありました。',
      ],
    ],
  },
  nuisance: { daily: 2, reports: [['公園での騒音', '公園で、数人が大声で騒いでいるとの通報がありました。']] },
  child_harm: {
    daily: 1,
    described: true,
    reports: [
      ['児童が腕をつかまれる被害', '公園で、遊んでいた小学生が、男に腕をつかまれて軽いけがをしました。'],
    ],
  },
  injury: {
    daily: 1,
    reports: [['落下物によるけが', '路上で、強風で落ちた看板が当たり、通行人がけがをしました。']],
  },
  death: { daily: 1, reports: [['水の事故', '川に転落した人の死亡が確認されました。']] },
  illness_hygiene: {
    daily: 1,
    precisions: CITY_WIDE,
    reports: [['感染性胃腸炎の流行', '感染性胃腸炎の報告が増えています。']],
  },
  daily_life: {
    daily: 2,
    reports: [['水道管の破損による断水', '水道管が破損し、周辺で断水が起きています。']],
  },
};

export const SAMPLE_DESCRIPTIONS = [
  '30歳代、170センチ位、中肉、黒色短髪、黒色パーカー、灰色ズボン、白色マスクの男',
  '50歳代、165センチ位、小太り、紺色キャップ、ベージュ色ジャンパー、黒色ズボン、眼鏡の男',
  '20歳代、175センチ位、やせ型、茶髪、白色Tシャツ、青色ジーパン、黒色リュックサックの男',
  '40歳代、灰色ニット帽、緑色ダウンジャケット、黒色ズボンの男\n■使用車両\n・赤色自転車',
  '60歳代、160センチ位、白髪、茶色コート、サングラスの男',
  '30歳代、紺色スーツ上下、黒色手提げかばんの男',
  '白色ヘルメット、黒色ジャンパー、紺色ズボンの男\n■使用車両\n・黒色スクーター',
  '20歳代、金髪、赤色ジャージ上下、白色スニーカーの男',
];
