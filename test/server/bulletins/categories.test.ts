import { CATEGORY_CODES } from '@machiakari/core/categories';
import { expect, test } from 'vitest';
import { textReader } from './reading';

const read = textReader({ towns: false });

const WORDINGS = {
  suspicious_person: [
    '帰宅中の女性が男に声をかけられました',
    '男が女子中学生に下半身を露出しました',
    '不審な男がうろついていました',
    '女性が高校生風の男に後をつけられました',
    '屋根の点検業者を名乗る男が訪問してきました',
  ],
  child_approach: [
    '下校中の女子児童が男に「車に乗らないか」と声をかけられました',
    '帰宅中の女子高校生に対し、男が車で後をつける事案が発生しました',
    '男児が見知らぬ男から名前を聞かれました',
    '小学生が男に「写真を撮らせて」と言われました',
  ],
  groping: [
    '女性が男に体を触られました',
    '女子高生が後ろから抱きつかれました',
    '電車内で痴漢被害がありました',
    '女性が男に下半身を押し付けられました',
  ],
  peeping: ['入浴中の女性が窓からのぞかれました', '男が浴室を覗き見る事案がありました'],
  covert_filming: [
    '下校中の児童らに対し、男がスマートフォンを向ける事案が発生しました',
    '女性がスカート内を盗撮されました',
  ],
  adult_entertainment: [
    '違法な風俗店が摘発されました',
    '悪質な客引きがありました',
    '売春のあっせんをした男が見つかりました',
  ],
  assault: [
    '男性が男に顔を殴られました',
    '通行人に対する傷害事件が発生しました',
    '女性が突き飛ばされ、けがをしました',
  ],
  weapons: ['包丁を持った男が目撃されました', '拳銃の発砲事件が発生しました'],
  robbery: [
    'コンビニで刃物を使った強盗事件が発生しました',
    '男が店員を刃物で脅し、現金を奪って逃げました',
    '学校に爆破予告がありました',
  ],
  drugs: ['大麻を所持していた男が見つかりました', '覚醒剤の密売事件がありました'],
  snatch_theft: ['女性がバッグをひったくられました', 'バイクの男に追い抜きざまにかばんを奪われました'],
  theft: ['自転車が盗まれました', '車上ねらいが発生しました', '万引きがありました', '財布を抜き取られました'],
  trespass: ['住宅に男が侵入しました', '空き巣被害が発生しました', '住宅に男が上がり込みました'],
  property_damage: [
    '駐車中の車の窓ガラスが割られました',
    '塀に落書きされる被害がありました',
    '器物損壊事件が発生しました',
  ],
  traffic: [
    '乗用車と自転車が衝突する事故がありました',
    '歩行者がトラックにはねられ死亡しました',
    'ひき逃げ事件が発生しました',
  ],
  fire: ['建物火災のため消防車が出動しました', '住宅から出火し、1人がけがをしました', '物置から火が出ました'],
  weather_disaster: ['大雨により道路が冠水しています', '土砂崩れが発生しました', '避難指示が発令されました'],
  emergency_dispatch: [
    'ガス漏れ警戒のため消防車が出動しました',
    '救助のため消防隊が出動しています',
    '救急車が緊急出動しました',
  ],
  animal_sighting: [
    'クマ1頭が目撃されました',
    '猪が出没しています',
    'さるが目撃されました',
    '男性がツキノワグマに襲われ、けがをしました',
  ],
  missing_person: ['80歳の男性が行方不明になっています', '高齢の女性の行方がわからなくなっています'],
  fraud: ['市役所職員をかたる還付金の電話がありました', '高齢者がキャッシュカードをだまし取られました'],
  nuisance: [
    '深夜に騒音の苦情がありました',
    'ごみの不法投棄がありました',
    '酔った男が大声で騒ぐ迷惑行為がありました',
  ],
  child_harm: [
    '小学生が男に頭を叩かれました',
    '児童虐待の事案がありました',
    '女児が車で連れ去られそうになりました',
  ],
  injury: ['男性が階段から転落し、重傷を負いました', '作業員がけがをしました'],
  death: ['男性の遺体が発見されました', '川で男性が溺れて死亡しました'],
  illness_hygiene: [
    '飲食店で食中毒が発生しました',
    'インフルエンザが流行しています',
    '3人が熱中症で救急搬送されました',
  ],
  daily_life: ['水道管の破損により断水しています', '停電が発生しています', 'ごみの収集日が変更になります'],
};

test('the examples reach every category', () => expect(Object.keys(WORDINGS)).toEqual(CATEGORY_CODES));

test.each(Object.entries(WORDINGS).flatMap(([category, all]) => all.map((words) => [words, category])))(
  '%s is %s, with or without a date and place',
  (words, category) => {
    expect(read(`6月6日午後3時ごろ、鹿児島市で、${words}。`).category).toBe(category);
    expect(read(`${words}。`).category).toBe(category);
  },
);

test('the verb decides, whatever the subject line says', () => {
  const title = '新宿警察署(子供(声かけ等))';
  const told = (verb) =>
    read(`2024年6月6日(木)、午後6時00分ころ、新宿区の路上で、小学生(女の子)が下校途中、男に${verb}。`, {
      title,
    });
  expect(told('声をかけられました')).toMatchObject({ category: 'child_approach', title: '小学生への声かけ' });
  expect(told('体を触られました').category).toBe('groping');
  expect(told('写真を撮られました').category).toBe('covert_filming');
});

test.each([
  ['6月6日、福生市熊川の路上で、女性がブラックマスクの男につきまとわれました。', 'suspicious_person'],
  ['本日、港区内に、警察官をかたる者から「強盗の犯人を逮捕した」とウソの電話が入っています。', 'fraud'],
  ['6月6日、小学生が、大型犬を連れた男に声をかけられました。', 'child_approach'],
  ['6月6日、クマのぬいぐるみを持った男が、女児に声をかけました。', 'child_approach'],
  ['6月6日、女性が在宅中、男に玄関のドアを何度も叩かれました。', 'suspicious_person'],
  ['6月6日、児童遊園で、女性が男につきまとわれました。', 'suspicious_person'],
  ['6月6日、女性が、警察官を名乗る男に電話番号を聞かれました。', 'suspicious_person'],
  ['6月6日、男が店員にナイフを見せて売上金を奪い、逃走しました。', 'robbery'],
  ['6月6日、車のタイヤが刃物で切られました。', 'property_damage'],
  ['6月6日、不審者が包丁を持ったまま、行方が分からなくなっています。', 'weapons'],
  ['種別:のぞき・盗撮\n日時:6月6日\n状況:女性が窓から室内をのぞかれたもの。', 'peeping'],
  ['種別:暴行\n日時:6月6日\n状況:女性がイベント会場で手首をつかまれたもの。', 'assault'],
  ['6月6日、ドラッグストアで万引きがありました。', 'theft'],
])('single words do not mislead in %s', (body, category) => expect(read(body).category).toBe(category));

test.each([
  ['自転車の鍵、かけましたか', '今週(6月1日~6月7日)の自転車盗の件数は5件で、うち3件が無施錠でした。'],
  ['交通安全運動のお知らせ', '6月10日から交通安全運動を実施します。交通事故に気を付けましょう。'],
  ['防犯教室', '特殊詐欺の防犯教室を開催します。\n日時:6月7日午後2時\n場所:新宿区西新宿2丁目'],
  [
    '還付金詐欺に注意',
    '最近、還付金詐欺が増えています。\nATMでお金は戻りません。電話を切って警察に相談してください。',
  ],
  ['交通情報', '新宿区西新宿1丁目の交差点で信号無視違反が多発しています。安全運転をお願いします。'],
  ['自転車盗', '昨日、市内で自転車が盗まれる被害はありませんでした。鍵をかけましょう。'],
])('%s is a notice', (title, body) => expect(read(body, { title }).category).toBeNull());

test('while the gazetteer has no towns, the address keeps the town so that the import can ask for them', () => {
  expect(read('鹿児島市城山町でサルが目撃されました。').place.address).toBe('鹿児島県鹿児島市城山町');
  expect(read('鹿児島市内でサルが目撃されました。').place.address).toBe('鹿児島県鹿児島市');
});
