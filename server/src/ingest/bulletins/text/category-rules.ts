import type { CategoryCode } from '@machiakari/core/categories';
import { ACTS, ANIMALS } from './acts';
import { anyOf } from './patterns';

export interface CategoryRule {
  category: CategoryCode;
  wording: RegExp;
  /** What a row calls it. Without one, the words that matched are the title. */
  title?: string;
  /** The title says to whom it was done. */
  personal?: boolean;
  /** The category when it was done to a child. */
  toChild?: CategoryCode;
}

type Manner = Pick<CategoryRule, 'personal' | 'toChild'>;

const PERSONAL: Manner = { personal: true };
const APPROACH: Manner = { personal: true, toChild: 'child_approach' };
const VIOLENCE: Manner = { personal: true, toChild: 'child_harm' };

function rule(category: CategoryCode, title: string | null, wording: RegExp, manner?: Manner): CategoryRule {
  return { category, title: title ?? undefined, wording, ...manner };
}

/** The first rule that matches decides, so the graver or more particular reading stands higher. */
export const CATEGORY_RULES: CategoryRule[] = [
  rule('robbery', '強盗未遂', /強盗未遂/),
  rule('robbery', '強盗', /強盗|強取|強奪|(?:刃物|包丁|ナイフ|銃)[^。\n]{0,40}を奪/),
  rule(
    'snatch_theft',
    'ひったくり',
    /[ひ引]ったく|引っ手繰|(?:追い[抜越][きし]|すれ違い)ざまに[^。\n]{0,30}奪/,
  ),

  rule('fraud', '詐欺の電話', ACTS['fraud call']),
  rule('fraud', '詐欺のはがき', /(?:ウソ|嘘|詐欺|架空請求|不審)[のな]?(?:はがき|ハガキ|封書)/),
  rule('fraud', '詐欺のメール', ACTS['fraud message']),
  rule('fraud', null, /(?:オレオレ|還付金|架空(?:料金)?請求|サポート|預貯金|投資|ロマンス|特殊)詐欺/),
  rule(
    'fraud',
    '詐欺',
    /詐欺|(?<![ァ-ヶ])サギ|(?:だま|騙)し[取と]|架空請求|還付金|悪質商法|点検商法|押し買い|なりすまし/,
  ),

  rule('animal_sighting', 'クマの出没', ANIMALS.bear),
  rule('animal_sighting', 'イノシシの出没', ANIMALS.boar),
  rule('animal_sighting', 'サルの出没', ANIMALS.monkey),
  rule('animal_sighting', 'シカの出没', ANIMALS.deer),
  rule(
    'animal_sighting',
    '動物の出没',
    /野生の?動物|カモシカ|アライグマ|ハクビシン|キョン|キツネ|タヌキ|マムシ|ヘビ(?!ー)|カミツキガメ|スズメバチ|野犬|[大中]型犬(?!を連れ|の散歩)|(?:犬|動物)[^。\n]{0,10}(?:逃げ|逃走|徘徊)/,
  ),
  rule(
    'missing_person',
    '行方不明',
    /(?:行方|所在)(?<!(?:犯人|不審者)[^。\n]{0,30})(?:不明|が(?:わ|分|判)か?ら)|迷い人|迷子|尋ね人|たまま、?(?:帰宅|戻|帰)|[捜探]しています/,
  ),

  rule('traffic', 'ひき逃げ', /[ひ轢]き逃げ/),
  rule(
    'traffic',
    '交通死亡事故',
    /交通死亡|死亡交通|(?:交通事故|衝突|はねられ|[車ク]の[^。\n]{0,4}事故)[^\n]{0,80}(?:死亡|亡くな)|[車ク][^。\n]{0,30}死亡事故/,
  ),
  rule(
    'traffic',
    '交通事故',
    /(?:交通|人身|物損|単独|重傷|接触|多重)事故|衝突|追突|横転|[はひ]ねられ|[ひ轢]かれ|当て逃げ|[車ク][^。\n]{0,20}(?:事故|[とに]接触(?!しそう)|が転倒)/,
  ),
  rule('fire', '不審火', /放火|不審火/),
  rule('fire', null, /(?:建物|住宅|車両|林野|山林|枯草)?火災(?!警報|報知|予防|気象)|山?火事/),
  rule('fire', '火災', /出火|(?<!花)火が出|[全半延]焼|焼損|ぼや|ボヤ|鎮火|燃えて|炎上/),
  rule('death', '殺人事件', /殺人(?!未遂|予告)|殺害され/),
  rule('death', '死亡事案', /遺体|死体|変死|死亡|亡くな|[溺水焼凍]死/),

  rule(
    'robbery',
    '脅迫・恐喝',
    /恐喝|脅迫|脅[さしす]|おどされ|(?:爆破|殺害|殺人|犯行|襲撃)予告|爆弾を仕掛|(?:現金|金品|金銭)(?:等|など)?を(?:奪|要求)/,
  ),
  rule('property_damage', '器物損壊', /(?:タイヤ|サドル)[^。\n]{0,20}(?:切られ|切り裂|刺され|パンクさせ)/),
  rule('weapons', '発砲事件', /発砲|銃声/),
  rule('weapons', '刃物による事件', /切り[つ付]け|(?:刃物|包丁|ナイフ)[^。\n]{0,20}刺[さし]/),
  rule('weapons', '凶器を持った人物', ACTS.armed),
  rule('drugs', '薬物事案', /覚[醒せ]い?剤|大麻|麻薬|薬物|ドラッグ(?!ストア)|コカイン|MDMA/),
  rule('adult_entertainment', '客引き', /客引き|客待ち|スカウト行為|ぼったくり/),
  rule('adult_entertainment', '風俗・売春事案', /[売買]春|風俗|風営|風適/),

  rule('suspicious_person', '公然わいせつ(露出)', ACTS.exposure),
  rule('groping', '痴漢', ACTS.touching, PERSONAL),
  rule('suspicious_person', '不審な訪問', ACTS['suspicious visit']),
  rule(
    'suspicious_person',
    '家を撮影する不審者',
    /(?:家|宅|建物|表札)(?:等|など|の外観)?(?:を|の写真)[^。\n]{0,12}撮|軒[^。\n]{0,6}撮/,
  ),
  rule('covert_filming', '盗撮・無断撮影', ACTS.filming, PERSONAL),
  rule('peeping', 'のぞき', /(?<!顔を)(?:のぞ|覗)(?:[きくいこ]|かれ)|(?:浴室|風呂場)の?窓を開け/),
  rule(
    'child_harm',
    '児童虐待',
    /(?:児童|子供|子ども|[乳幼男女]児)[^。\n]{0,12}(?:虐待|置き去り)|ネグレクト|児童ポルノ/,
  ),
  rule('assault', '連れ去り', /誘拐|略取|監禁|連れ(?:去|[込こ]ま)/, VIOLENCE),
  rule('property_damage', '落書き', /落書き/),
  rule(
    'assault',
    '暴行',
    anyOf(ACTS.hitting, ACTS.grabbing, /暴行|傷害|暴力(?!団)|通り魔|殺人未遂|けんか|喧嘩|虐待/),
    VIOLENCE,
  ),

  rule('snatch_theft', 'ひったくり', /(?:バッグ|かばん|カバン|鞄|財布)(?:等|など)?を奪/),
  rule('trespass', '空き巣・侵入盗', /空き?巣|忍び?込み|居空き|侵入(?:窃)?盗/),
  rule(
    'theft',
    null,
    /(?:車上|部品|自動?販売?機|さい銭)(?:ねらい|狙い|荒らし)|万引き|置き?引き|(?:出店|事務所)荒ら?し/,
  ),
  rule('theft', '自転車の盗難', /自転車[^。\n]{0,6}盗/),
  rule(
    'theft',
    '窃盗',
    /窃盗|盗難|盗[まみんむ]|[車イ物]盗|泥棒|持ち去|抜き取られ|(?<![ァ-ヶ])スリ(?![ァ-ヶー])|すり被害/,
  ),
  rule(
    'trespass',
    '住居侵入',
    /侵入|(?:敷地|住宅|庭|室|マンション|ベランダ)内?に[^。\n]{0,10}(?:立ち入|入り込|上がり込|入られ|無断で入)|押し入/,
  ),
  rule(
    'property_damage',
    '器物損壊',
    /器物(?:損壊|破損)|壊され|割られ|傷を?[つ付]けられ|パンクさせ|破壊され|折られ|を[汚破]損/,
  ),

  rule('suspicious_person', '声かけ', ACTS.talking, APPROACH),
  rule('suspicious_person', 'つきまとい', ACTS.following, APPROACH),
  rule('suspicious_person', '誘いかけ', ACTS.luring, APPROACH),

  rule(
    'illness_hygiene',
    null,
    /食中毒|熱中症|鳥?インフルエンザ|ノロウイルス|新型コロナ|感染性胃腸炎|[麻風](?:しん|疹)|はしか|手足口病|百日咳|O-?157|光化学スモッグ|PM2\.5/,
  ),
  rule('illness_hygiene', '感染症・衛生の情報', /感染症|集団感染|学級閉鎖|水質|害虫/),
  rule(
    'weather_disaster',
    null,
    /(?:大雨|洪水|暴風雪?|大雪|波浪|高潮|津波|強風|雷)(?:特別警報|警報|注意報)|土砂災害警戒情報|避難指示|高齢者等避難|緊急安全確保/,
  ),
  rule(
    'weather_disaster',
    null,
    /地震|津波|台風|大雨|豪雨|洪水|氾濫|[浸冠]水|土砂(?:崩れ|災害)|[崖が]け?崩れ|土石流|地[す滑]べ?り|大雪|雪崩|暴風|竜巻|突風|落雷|噴火|高潮|風水害|震度\d/,
  ),
  rule(
    'injury',
    'けが人が出た事故',
    /(?:けが|ケガ|怪我|負傷)(?![人者]?等?[はも](?:あり|[いな無]))|[重軽]傷|重体|骨折|やけど/,
  ),
  rule(
    'emergency_dispatch',
    '消防・救急の出動',
    /出動|出場し|救助|救急搬送|ガス漏れ|油漏れ|火災(?:警報|報知)/,
  ),
  rule('emergency_dispatch', null, /不審物|不発弾|立てこもり|水難事故|爆発/),
  rule('traffic', null, /通行止め?|あおり運転|飲酒運転|無免許運転|逆走/),
  rule(
    'nuisance',
    null,
    /騒音|不法投棄|暴走行為|暴走族|悪臭|迷惑行為|迷惑駐車|無言電話|いたずら|嫌がらせ|ポイ捨て|立ち小便/,
  ),
  rule('nuisance', '暴言', /怒鳴|どなら|暴言|罵声/, APPROACH),
  rule('nuisance', '迷惑行為', /大声[をで]|奇声|騒[いぐぎ]|たむろ|放尿|泥酔|酔っ|迷惑(?:防止|を|な)/),
  rule(
    'daily_life',
    null,
    /断水|停電|濁り水|漏水|通信障害|運休|運転見合わせ|休校|休館|休園|(?:水道|道路)工事|(?:ごみ|ゴミ)の?収集|落とし物|給水/,
  ),
];

/** Words that say only that something was amiss. They decide when nothing in the bulletin says more. */
export const VAGUE_RULES: CategoryRule[] = [
  rule('groping', 'わいせつ事案', /わいせつ/),
  rule('suspicious_person', 'うろつく不審者', ACTS.loitering),
  rule(
    'suspicious_person',
    '不審者',
    /不[審信](?:者|車|な|人物|火)|見知らぬ|にら[まみ]|睨|凝視|じっと見|見つめ|立ちふさが|(?:男|女|者)(?:に|から)[^。\n]{0,40}[らさかまわ]れ|(?:[男女]|何者か)が/,
  ),
  rule(
    'daily_life',
    '地域の出来事',
    /(?:事案|事件|事故|被害)(?:が発生|があり|については)|犯人を|ものが(?:発見され|見つかり)/,
  ),
];
