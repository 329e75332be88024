import { itemOf } from '@machiakari/core/avatars/catalogue';
import { readDescription } from '@machiakari/server/ingest/descriptions/read-description';
import { SHAPE_WORDS } from '@machiakari/server/ingest/descriptions/shape-words';
import { describe, expect, it } from 'vitest';

const read = (features) =>
  readDescription(`■不審者の特徴\r\n・${features}\r\n\r\n・すぐに通報してください。`, 'seed');
const drawn = (features) =>
  read(features)
    ?.items.map(({ itemId }) => itemId)
    .join(' ') ?? '';

describe('colours', () => {
  it.each([
    '黒色パーカー',
    '黒パーカー',
    '黒いパーカー',
    '黒っぽいパーカー',
    '黒系のパーカー',
    '黒色様のパーカー',
    'パーカー（黒色）',
    'パーカーは黒',
    'パーカー：黒色',
    '黒色　ﾊﾟｰｶｰ',
    '上衣黒色長袖パーカー',
    '黒色か紺色のパーカー',
    '黒、もしくは紺色のパーカー',
    '白いロゴの入った黒色パーカー',
  ])('reads %s as a black hoodie', (features) => expect(drawn(features)).toBe('hoodie:black'));

  it.each([
    ['色不明のズボン、白マスク', 'trousers mask:white'],
    ['青色Ｔシャツにジーパン', 't_shirt:blue jeans'],
    ['白色ワイシャツに色不明のスーツズボン', 'dress_shirt:white slacks'],
    ['上衣赤色ズボン紺色', 'top:red trousers:navy'],
    ['上は白、下は黒のジャージ', 'top:white track_trousers:black'],
    ['赤色ライン入りのスニーカー', 'sneakers'],
    ['白い靴下にサンダル', 'sandals'],
    ['白と緑のボーダーシャツ、迷彩柄の短パン', 'shirt:striped shorts:camouflage'],
    ['赤いチェックのシャツ', 'shirt:red'],
    ['暗めの色のコート、薄い茶色の靴', 'coat:dark shoes:brown'],
    ['短髪、色黒、ポロシャツ', 'short_hair polo_shirt'],
    ['短髪、赤ら顔、ポロシャツ', 'short_hair polo_shirt'],
    ['長髪、肌は白い', 'long_hair'],
    ['ジャンパー、赤い風船を所持', 'zip_jacket'],
  ])('gives each colour only to its own item in %s', (features, items) =>
    expect(drawn(features)).toBe(items),
  );
});

describe('clothes', () => {
  it.each([
    ['上下黒色', 'top:black bottoms:black'],
    ['全身白っぽい服装', 'top:white bottoms:white'],
    ['灰色スウェット上下', 'sweatshirt:grey sweatpants:grey'],
    ['上下とも紺色の作業服', 'work_jacket:navy work_trousers:navy'],
    ['紺色ジャージ（上下）', 'track_jacket:navy track_trousers:navy'],
    ['緑色ジャージ', 'track_jacket:green'],
    ['緑色ジャージのズボン', 'track_trousers:green'],
    ['服装：赤色キャップ', 'cap:red'],
  ])('dresses the halves of the body that %s covers', (features, items) =>
    expect(drawn(features)).toBe(items),
  );

  it.each([
    '白色シャツ、茶色コート',
    '茶色コート、白色シャツ',
    '白色シャツの上に茶色コート',
    '茶色コートの下に白色シャツ',
  ])('draws the outer of %s', (features) => expect(drawn(features)).toBe('coat:brown'));

  it('keeps several accessories, shoes among them', () => {
    expect(read('黒縁メガネ・白マスク・青い肩掛けカバン・赤色運動靴').items).toEqual(
      ['glasses:black', 'mask:white', 'shoulder_bag:blue', 'sneakers:red'].map((itemId) => ({
        slot: 'accessory',
        itemId,
      })),
    );
  });

  it('takes the first of two alternatives', () => expect(drawn('眼鏡かサングラス')).toBe('glasses'));

  it.each([
    ['短髪、眼鏡なし', 'short_hair'],
    ['短髪、帽子や眼鏡は着用していない', 'short_hair'],
    ['短髪・眼鏡・マスク無し', 'short_hair'],
    ['眼鏡あり　マスクなし', 'glasses'],
    ['眼鏡：なし\nマスク：あり（白）', 'mask:white'],
    ['上衣：不明\n下衣：青色ジーンズ\n靴：不明', 'jeans:blue'],
    ['帽子の有無不明、マスク', 'mask'],
    ['髪型・服装不明', ''],
    ['無地のＴシャツ、無精ひげ', 't_shirt stubble'],
    ['フード付きジャンパー', 'zip_jacket'],
    ['縁なし眼鏡', 'glasses'],
    ['黒髪で縁なし眼鏡', 'hair:black glasses'],
    ['白シャツで荷物なし', 'shirt:white'],
  ])('draws nothing that %s denies or leaves unknown', (features, items) =>
    expect(drawn(features)).toBe(items),
  );
});

it.each([
  ['黒髪短髪', 'short_hair:black'],
  ['髪は茶色で肩くらいまで', 'shoulder_length_hair:brown'],
  ['金髪、ロング', 'long_hair:gold'],
  ['長い黒髪', 'long_hair:black'],
  ['頭髪黒色白髪交じり', 'hair:grey'],
  ['黒髪、体格普通', 'hair:black'],
  ['黒髪、長めのコート', 'hair:black coat'],
  ['白髪、薄い緑色のシャツ', 'hair:white shirt:green'],
])('reads the hair in %s', (features, items) => expect(drawn(features)).toBe(items));

it.each([
  [
    '男、３０歳代、身長１７０センチメートルくらい、やせ型',
    { sex: 'male', age: { from: 30, to: 39 }, height: { from: 170, to: 170 }, build: 'slim' },
  ],
  ['20代後半から30代前半の女性', { sex: 'female', age: { from: 20, to: 39 } }],
  ['年齢40～50歳位、165～170cm位', { age: { from: 40, to: 50 }, height: { from: 165, to: 170 } }],
  ['身長1.8m、体型は普通', { height: { from: 180, to: 180 }, build: 'medium' }],
  ['身長約160、中年、太めのズボン', { height: { from: 160, to: 160 }, ageGroup: 'middle_aged' }],
])('reads the person in %s', (features, person) => expect(read(features).person).toEqual(person));

it('keeps nothing of nationality, race or complexion', () => {
  for (const origin of ['外国人風', '黒人', '白人', '東南アジア系', '色白', '肌が黒い', '浅黒い肌', '黒い肌'])
    expect(read(`短髪、${origin}、Ｔシャツ`)).toEqual(read('短髪、Ｔシャツ'));
});

it('reaches every shape by each of its spellings', () => {
  for (const [name, words] of Object.entries(SHAPE_WORDS))
    for (const word of words.split(' '))
      expect(
        read(`紫色の${word}`).items.map(({ itemId }) => itemOf(itemId).shape),
        word,
      ).toContain(itemOf(name).shape);
});
