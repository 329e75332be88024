import { redact } from '@machiakari/server/ingest/redact';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const HOUSE_NUMBERS = [
  ['江戸川区北葛西４丁目6番の路上で', '江戸川区北葛西４丁目の路上で'],
  ['杉並区堀ノ内3丁目48番27号先交差点', '杉並区堀ノ内3丁目先交差点'],
  ['西新宿二丁目八番一号付近', '西新宿二丁目付近'],
  ['西新宿2丁目8-1で目撃', '西新宿2丁目で目撃'],
  ['西新宿２－８－１付近', '西新宿付近'],
  ['向陵西町3丁2-1の公園', '向陵西町3丁の公園'],
  ['阿東徳佐中1234番地の5の民家', '阿東徳佐中の民家'],
  ['大字熊川９００番地１２で1頭', '大字熊川で1頭'],
  ['北杜市高根町清里3545付近の畑', '北杜市高根町清里付近の畑'],
  ['あきる野市戸倉2225川原橋周辺', 'あきる野市戸倉川原橋周辺'],
  ['南区藤野3条4丁目12', '南区藤野3条4丁目'],
  ['若葉町12番の駐車場', '若葉町の駐車場'],
  ['青葉荘203号室に侵入', '青葉荘に侵入'],
];

const NAMES = [
  ['山田太郎さん(82歳)が行方不明', '○○さん(82歳)が行方不明'],
  ['佐藤　花子（さとう　はなこ）さんを捜しています', '○○さんを捜しています'],
  ['市内の鈴木はなちゃん', '市内の○○ちゃん'],
  ['田中さん宅の裏山', '○○さん宅の裏山'],
  ['氏名:高橋 一郎 年齢:80歳', '氏名:○○ 年齢:80歳'],
  ['無職の伊藤健容疑者(34)を逮捕', '無職の○○容疑者(34)を逮捕'],
  ['不明者は、渡辺正雄(79歳)です', '不明者は、○○(79歳)です'],
  ['「捜査二課のタナカです」', '「捜査二課の○○です」'],
  ['「県警の山本です」', '「県警の○○です」'],
  ['「保険課のササキと申します」', '「保険課の○○と申します」'],
];

const UNTOUCHED = [
  '2024年6月6日(木)、午後6時00分ころ',
  '発生日2024-06-06、令和6年6月6日10-11時',
  '身長160-170cm、年齢30-40歳くらい、体長1-1.5m',
  '親子2-3頭を目撃、成獣1頭で',
  '国道357号で、県道45号線の、市道12号付近',
  '大坂上1丁目、2丁目と1-2丁目の間',
  '本町3丁目 10時頃、本町3丁目100メートル先',
  '港区麻布十番地区と千代田区三番町、麻布十番1丁目',
  '札幌市中央区北5条西4丁目',
  '至急110番に通報、すぐ119番へ。電話の1番を押す。駅3番線ホーム',
  '松本市内1200世帯で停電',
  '電話03-3687-0110',
  'お父さん、お母さん、おじいさん、息子さん、お子さん、皆さん、お嬢ちゃん',
  '柿がたくさんなっている。どこ行くんですか',
  '女性(25歳)と小学生(9歳)、会社員男性(40歳)',
  'あなたは事件の容疑者になっている',
  '区役所の保険課です。病院の夜間窓口です。点検業者と名乗る男',
];

test.each(HOUSE_NUMBERS)('%s loses its house number', (text, clean) => expect(redact(text)).toBe(clean));

test.each(NAMES)('%s loses the name', (text, clean) => expect(redact(text)).toBe(clean));

test.each(UNTOUCHED)('%s is left as it is', (text) => expect(redact(text)).toBe(text));

test('a longer text is redacted sentence by sentence, and a second pass changes nothing', () => {
  const pairs = [...HOUSE_NUMBERS, ...NAMES, ...UNTOUCHED.map((text) => [text, text])];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pairs)), (lines) => {
      const clean = lines.map((pair) => pair[1]).join('\n');
      expect(redact(lines.map(([text]) => text).join('\n'))).toBe(clean);
      expect(redact(clean)).toBe(clean);
    }),
  );
});

test.each(['1', '一', '1-', '山田', 'ア', '丁目 ', 'あ'])('a very long run of %j is got through', (piece) => {
  const run = piece.repeat(200_000);
  expect(redact(`${run}。田中さん`) === `${run}。○○さん`).toBe(true);
});
