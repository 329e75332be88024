import { knownItems } from '@machiakari/core/avatars/catalogue';
import { avatarSpecSchema } from '@machiakari/core/avatars/spec';
import { readDescription } from '@machiakari/server/ingest/descriptions/read-description';
import { VOCABULARY } from '@machiakari/server/ingest/descriptions/vocabulary';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const drawn = (report) =>
  readDescription(report, 'seed')
    ?.items.map(({ itemId }) => itemId)
    .join(' ');

it.each([
  [
    'a heading and a vehicle section',
    '■犯人の特徴\n・白色ヘルメット\n■使用車両（オートバイ）\n・赤色っぽいスクーター',
    'helmet:white scooter:red',
  ],
  ['the heading 不審者等', '■不審者等\n男1名、30歳位、黒色コート', 'coat:black'],
  [
    'an age that opens the first of two people',
    '特徴：20歳位、赤色パーカー、同伴者：30歳位、黒色コート',
    'hoodie:red',
  ],
  ["a car's body and paint", '特徴：40歳位、白色ハッチバック(ドアの塗装が剥げている)', 'car:white'],
  [
    'a vehicle section alone',
    '■不審者の特徴\n・不明\n■使用車両（自転車）\n・青色っぽいスポーツタイプ',
    'sports_bicycle:blue',
  ],
  [
    'labelled fields',
    '種別：声かけ\n日時：5月1日\n特徴：30歳位、紺色様のジャンパー\n状況：赤い傘をさした児童に声をかけたもの',
    'zip_jacket:navy',
  ],
  [
    'bracketed fields',
    '【状況】下校中に腕をつかまれた\n【特徴】\n男、灰色ニット帽\n【車両】白色の軽四\n【対策】明るい服装で歩く',
    'knit_cap:grey kei_car:white',
  ],
  [
    'numbered fields',
    '1 日時 5月1日\n2 不審者 男1名、50歳位、茶色ジャケット\n3 状況 自転車の前に立ちふさがった',
    'jacket:brown',
  ],
  [
    'a field for each feature',
    '性別：男\n年齢：40代\n上衣：緑色\n下衣：不明\n逃走手段：自転車',
    'top:green bicycle',
  ],
  [
    'a heading in brackets',
    '路上で声かけがありました。（実行者の特徴：中年男性、黒色帽子、自転車）\n■実行者の言動\n・かばんを見せて',
    'hat:black bicycle',
  ],
  [
    'a sentence of its own',
    '女児が声をかけられました。男は60歳位、白髪、灰色のベストを着ており、白い軽トラックで立ち去りました。',
    'hair:white vest:grey truck:white',
  ],
  [
    'words before the suspect',
    '北区赤羽の路上で、児童が、黄色いＴシャツを着た男に追いかけられました。',
    't_shirt:yellow',
  ],
  ['words before a polite 男性', '児童が、サングラスをかけた男性から写真を撮られました。', 'sunglasses'],
  [
    'brackets after the suspect',
    '女（30歳位、茶髪、赤色ワンピース）が児童の手を引きました。',
    'hair:brown dress:red',
  ],
  ['a later heading', '【不審者】情報\n【特徴】黒色様上衣、眼鏡使用', 'top:black glasses'],
  [
    'a second sentence',
    '児童が白い車に乗った男性から声をかけられた。男性はメガネをかけていた。',
    'glasses car:white',
  ],
  ['a rider', '歩行中の女性が、後方から来た黒色バイクの男にバッグをひったくられました。', 'motorcycle:black'],
  [
    'a missing person',
    '82歳の女性が行方不明です。紫色のカーディガンに灰色のズボンをはき、杖をついています。見かけた方はご連絡ください。',
    'cardigan:purple trousers:grey cane',
  ],
  ['a missing child', '8歳の男の子を捜しています。青色のＴシャツを着ています。', 't_shirt:blue'],
  [
    'a sentence that ends in advice',
    '犯人の特徴は、黒色ジャンパー、白マスクの男で、見かけた場合は110番通報してください。',
    'zip_jacket:black mask:white',
  ],
])('finds a description in %s', (_, report, items) => expect(drawn(report)).toBe(items));

it.each([
  '女性が自転車で帰宅途中、黒い帽子の男にスカートをめくられました。',
  '赤い自転車に乗った女性が、黒い帽子の男にかばんを奪われました。',
  '黒い帽子の男が、白いコートを着た女性に近づき、傘を奪いました。',
  '白いワンピースの女の子が黒い帽子の男に声をかけられました。',
  '駐車中の白い車からかばんを盗んだ黒い帽子の男が逃げています。',
  '■被害者の服装\n・白色セーター\n■不審者の特徴\n・黒い帽子',
  '■不審者の特徴\n・黒い帽子\n・被害者は赤いランドセルを背負っていた',
  '犯人の特徴は黒い帽子の男で、女性の赤いバッグを奪って逃げました。',
  '不審者の特徴は黒い帽子です。女子生徒は赤い自転車で逃げて無事でした。',
  '被害女性の服装は白色セーターでした。犯人の特徴は黒い帽子です。',
  '■不審者の特徴\n・黒い帽子\n■声かけの内容\n・「赤い靴かわいいね」',
  '■不審者の特徴\n・黒い帽子\n・「赤い靴かわいいね」と話す',
  '■不審者の特徴\n・黒い帽子\n・夜は明るい服装で、自転車ではヘルメットをかぶりましょう。',
])('draws only what is the suspect’s in %s', (report) => expect(drawn(report)).toBe('hat:black'));

it.each([
  '・20代、赤色パーカー\n・30代、青色ズボン、眼鏡',
  '1人目　赤色パーカー\n2人目　青色ズボン、眼鏡',
  '①赤色パーカー　②青色ズボン、眼鏡',
  '男Ａ：赤色パーカー\n男Ｂ：青色ズボン、眼鏡',
  '（甲）赤色パーカー（乙）青色ズボン、眼鏡',
  '1人は赤色パーカー、もう1人は青色ズボン、眼鏡',
  '2人組（赤色パーカーの男と、青色ズボンに眼鏡の男）',
  '赤色パーカーの男と青色ズボンの女',
  '・赤色パーカーの男\n・青色ズボンの男',
  '男2名\n・赤色パーカー\n・白色シャツ、青色ズボン',
])('draws only the first of the people in %s', (features) => {
  expect(readDescription(`■犯人の特徴\n${features}`, 'seed')).toMatchObject({
    items: [{ slot: 'top', itemId: 'hoodie:red' }],
    others: true,
  });
});

it('takes the sex and the bicycle from the opening sentence where the list lacks them', () => {
  expect(
    readDescription('女性（20代）が、自転車に乗った男に触られました。\n■不審者の特徴\n・眼鏡', 'a1'),
  ).toEqual({
    seed: 'a1',
    items: [
      { slot: 'accessory', itemId: 'glasses' },
      { slot: 'vehicle', itemId: 'bicycle' },
    ],
    person: { sex: 'male' },
  });
});

it.each([
  '',
  '目黒区内に、携帯電話会社を名乗る男から電話がありました。',
  '息子をかたる男から「黒いかばんをなくした」と電話がありました。',
  '■特徴\n・携帯電話に自動音声でかかってくる',
  '夜間は明るい色の服装を心がけましょう。',
  '自転車に乗った男性（70歳）と白い乗用車が衝突しました。',
  '体長1メートルの黒いクマが目撃されました。',
  '女性が男に声をかけられました。\n■不審者の特徴\n・不明',
])('finds nobody in %j', (report) => expect(readDescription(report, 'seed')).toBeNull());

const jumble = fc
  .array(
    fc.oneof(
      fc.constantFrom(...VOCABULARY.keys(), '30歳', '170cm', 'の', 'か', 'は'),
      fc.string({ maxLength: 3 }),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((words) => `犯人の特徴 ${words.join('')}`);

it('makes of any text a valid spec of known items, one for each place, whatever the seed', () => {
  fc.assert(
    fc.property(jumble, fc.string(), (report, seed) => {
      const spec = readDescription(report, 'seed');
      expect(readDescription(report, seed)).toEqual(spec && { ...spec, seed });
      if (!spec) return;
      expect(avatarSpecSchema.parse(spec)).toEqual(spec);
      expect(new Set(knownItems(spec).map(({ shape }) => shape.place)).size).toBe(spec.items.length);
    }),
    { numRuns: 500 },
  );
});

it('reads a list alike in any order and with any separator', () => {
  const features = [
    '茶色短髪',
    '赤色キャップ',
    '白色Ｔシャツ',
    'ジーパン',
    '眼鏡',
    '黒色リュック',
    '30歳代',
    '小太り',
  ];
  const lists = fc.shuffledSubarray(features, { minLength: features.length });
  fc.assert(
    fc.property(lists, fc.constantFrom('、', '，', '・', '　', '／', '\n・', '\r\n'), (list, separator) => {
      expect(
        drawn(`■不審者の特徴\n${list.join(separator)}`)
          .split(' ')
          .sort(),
      ).toEqual(['backpack:black', 'cap:red', 'glasses', 'jeans', 'short_hair:brown', 't_shirt:white']);
    }),
  );
});
