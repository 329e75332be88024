import { cityOfWard, wardsOfCity } from '@machiakari/server/places/areas';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/server';
import { addTestTowns } from '../../support/towns';

let server, gazetteer;

beforeAll(async () => {
  server = await startTestServer({ duties: [] });
  await addTestTowns(server);
  gazetteer = await server.services.gazetteer();
});
afterAll(() => server.stop());

const nameOf = (address, within = undefined) => gazetteer.locate(address, within)?.name ?? null;

describe('placing an address', () => {
  it('gives the town with its municipality, point and English name', () => {
    expect(gazetteer.locate('東京都新宿区西新宿２丁目８−１')).toEqual({
      name: '東京都新宿区西新宿二丁目',
      nameEn: 'Nishishinjuku 2-chome, Shinjuku, Tokyo',
      kind: 'town',
      prefecture: '東京都',
      prefectureCode: '13',
      municipality: '新宿区',
      municipalityCode: '13104',
      town: '西新宿二丁目',
      lat: 35.689,
      lng: 139.692,
    });
  });

  it.each([
    ['京都市北区紫野上門前町', '京都府京都市北区紫野上門前町'],
    ['鹿児島市城山町', '鹿児島県鹿児島市城山町'],
    ['堺市堺区向陵西町3丁2-1', '大阪府堺市堺区向陵西町三丁'],
    ['下関市一の宮町2-1', '山口県下関市一の宮町二丁目'],
    ['下関市一ノ宮町二丁目', '山口県下関市一の宮町二丁目'],
    ['渋谷区松涛1-2', '東京都渋谷区松濤一丁目'],
    ['千代田区霞ヶ関2の1の1', '東京都千代田区霞が関二丁目'],
    ['鎌ヶ谷市新鎌ｹ谷１', '千葉県鎌ケ谷市新鎌ケ谷一丁目'],
    ['千代田区3番町5', '東京都千代田区三番町'],
    ['札幌市中央区北５条西４丁目', '北海道札幌市中央区北五条西四丁目'],
    ['札幌市白石区本通1丁目南2-3', '北海道札幌市白石区本通一丁目南'],
    ['札幌市中央区北5西4', '北海道札幌市中央区北五条西四丁目'],
    ['宮城県刈田郡蔵王町大字円田', '宮城県蔵王町大字円田'],
    ['蔵王町円田字新町12', '宮城県蔵王町大字円田新町'],
    ['蔵王町円田字架空', '宮城県蔵王町大字円田'],
    ['蔵王町円田釜沢3', '宮城県蔵王町大字円田'],
    ['京都市中京区寺町通御池上る上本能寺前町488', '京都府京都市中京区上本能寺前町'],
    ['横浜市山下町', '神奈川県横浜市中区山下町'],
    ['中区山下町', '神奈川県横浜市中区山下町'],
    ['〒160-0023 東京 新宿区　西新宿 6-1-1 架空ビル', '東京都新宿区西新宿六丁目'],
    ['東京都新宿区新宿区内藤町', '東京都新宿区内藤町'],
    ['府中市府川町', '広島県府中市府川町'],
    ['兵庫県篠山市', '兵庫県丹波篠山市'],
  ])('reads %s as %s', (address, name) => expect(nameOf(address)).toBe(name));

  it.each([
    ['新宿区西新宿900番地', '西新宿'],
    ['新宿区西新宿2番地', '西新宿'],
    ['新宿区西新宿9丁目', '西新宿'],
    ['新宿区西新宿21-1', '西新宿'],
    ['千代田区紀尾井町1丁目5番地', '紀尾井町'],
    ['札幌市白石区本通1丁目', '本通'],
    ['川越市的場2-1', '的場'],
    ['川越市的場1200', '大字的場'],
  ])('invents no 丁目 for %s', (address, town) => expect(gazetteer.locate(address).town).toBe(town));

  it.each([
    '新宿区架空町1丁目',
    '新宿区西新',
    '新宿区西新宿北2丁目',
    '新宿区新宿本町',
    '新宿区内藤町東',
    '新宿区戸山の丘1丁目',
    '新宿区戸山が丘',
    '新宿区四谷3条1丁目',
  ])('gives the municipality, not a look-alike, for %s', (address) =>
    expect(nameOf(address)).toBe('東京都新宿区'),
  );

  it("treats Hamamatsu's old and new wards as one place", () => {
    expect(gazetteer.locate('浜松市中区元城町')).toEqual(gazetteer.locate('浜松市中央区元城町'));
    expect(nameOf('浜松市北区初生町')).toBe('静岡県浜松市中央区初生町');
    expect(nameOf('浜松市北区都田町')).toBe('静岡県浜松市浜名区都田町');
    expect(gazetteer.municipality('22131').municipalityCode).toBe('22138');
  });

  it('does not choose between namesakes', () => {
    expect(nameOf('府中市')).toBeNull();
    expect(nameOf('府中市府中町')).toBeNull();
    expect(nameOf('京都市中京区亀屋町')).toBe('京都府京都市中京区');
  });

  it('puts a town that has no point yet where the town that it came from is', () => {
    const { lat, lng } = gazetteer.locate('戸田市美女木');
    expect(gazetteer.locate('戸田市美女木北1丁目')).toMatchObject({ town: '美女木北一丁目', lat, lng });
  });

  it.each([
    ['府中市', { prefecture: '広島県' }, '広島県府中市'],
    ['西新宿2丁目', { prefecture: '東京都' }, '東京都新宿区西新宿二丁目'],
    ['栄町', { municipalityCode: '12100' }, '千葉県千葉市中央区栄町'],
    ['大和町', { municipalityCode: '13104' }, '東京都新宿区'],
    ['渋谷区宇田川町', { municipalityCode: '13104' }, '東京都渋谷区宇田川町'],
    ['宮城県大和町', { municipalityCode: '13104' }, '宮城県大和町'],
    ['不明', { prefecture: '東京都' }, null],
  ])('reads %s within %o as %s', (address, within, name) => expect(nameOf(address, within)).toBe(name));

  it('gives one answer however the numbers are written', () => {
    const wide = (text) => text.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
    const block = fc.integer({ min: 1, max: 8 });
    const separator = fc.constantFrom('-', '−', 'ー', '‐', '－', 'の', '丁目', '丁目 ');
    fc.assert(
      fc.property(
        block,
        separator,
        fc.integer({ min: 1, max: 999 }),
        fc.boolean(),
        (number, between, house, isWide) => {
          const address = `新宿区西新宿${number}${between}${house}`;
          expect(gazetteer.locate(isWide ? wide(address) : address).town).toBe(
            `西新宿${'一二三四五六七八'[number - 1]}丁目`,
          );
        },
      ),
    );
  });

  it('stays in the named municipality whatever follows it', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.constantFrom(...'西新宿字大十〇1２丁目-の 市区'),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        expect(gazetteer.locate(`東京都新宿区 ${pieces.join('')}`).municipalityCode).toBe('13104');
      }),
    );
  });
});

describe('finding addresses in running text', () => {
  const found = (text, within = undefined) =>
    gazetteer.findIn(text, within).map(({ place, start, end }) => [text.slice(start, end), place.name]);

  it('marks each address, and reads a bare town in the municipality named before it', () => {
    expect(found('午後６時ころ、新宿区西新宿２丁目の路上と、大久保付近で発生')).toEqual([
      ['新宿区西新宿２丁目', '東京都新宿区西新宿二丁目'],
      ['大久保', '東京都新宿区大久保'],
    ]);
  });

  it('prefers a local town to a municipality of the same name', () => {
    expect(found('宮西町、府中町で', { municipalityCode: '13206' })).toEqual([
      ['宮西町', '東京都府中市宮西町'],
      ['府中町', '東京都府中市府中町'],
    ]);
  });

  it('passes over words that only contain a name', () => {
    expect(found('観光市場の件は新宿警察署へ', { municipalityCode: '13104' })).toEqual([]);
  });
});

describe('areas', () => {
  it('lists prefectures, their municipalities and the wards of a city', () => {
    expect(gazetteer.prefectures()).toHaveLength(47);
    const all = gazetteer
      .prefectures()
      .flatMap(({ prefectureCode }) => gazetteer.municipalitiesOf(prefectureCode));
    expect(all).toHaveLength(1741);
    expect(gazetteer.municipalitiesOf('22130').map(({ nameEn }) => nameEn)).toEqual(
      ['Chuo', 'Hamana', 'Tenryu'].map((ward) => `${ward} Ward, Hamamatsu, Shizuoka`),
    );
  });

  it('knows which city a ward belongs to', () => {
    expect(cityOfWard('14104')).toBe('14100');
    expect(cityOfWard('13104')).toBeNull();
    expect(wardsOfCity('14100')).toHaveLength(18);
    expect(wardsOfCity('13206')).toEqual([]);
  });

  it('doubts a point only when it is far from the municipality', () => {
    expect(gazetteer.couldHold('13104', { lat: 35.72, lng: 139.68 })).toBe(true);
    expect(gazetteer.couldHold('13104', { lat: 36.69, lng: 139.7 })).toBe(false);
    expect(gazetteer.couldHold('19201', { lat: 35.8, lng: 138.6 })).toBe(true);
    expect(gazetteer.couldHold('19201', { lat: 35.66, lng: 38.57 })).toBe(false);
  });
});
