import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/server';
import { addPlaces, addTestTowns, TEST_SCHOOLS } from '../../support/towns';

let server;

beforeAll(async () => void (server = await startTestServer({ duties: ['api'] })));
afterAll(() => server.stop());

const search = async (q, more = {}) => (await server.guest.get('/geocode', { q, ...more })).body.items;
const names = async (q, more = {}) => (await search(q, more)).map(({ name }) => name);
const reverse = (lat, lng) => server.guest.get('/geocode/reverse', { lat, lng });

describe('before any import', () => {
  it.each([
    [
      '東京都新宿区',
      ['新宿', 'しんじゅ', 'しんじゅk', 'ｼﾝｼﾞｭｸ', 'Shinjuku', 'sinzyuku-ku', 'Shinjuku City, Tokyo'],
    ],
    ['新宿駅', ['新宿駅', 'しんじゅくえき', 'Shinjuku station', 'shinjuku st', 'JR新宿駅']],
    ['渋谷駅', ['渋谷駅ハチ公口', '渋谷駅の近く', 'near Shibuya station', 'Shibuya Station east exit']],
    ['東京都', ['東京', 'Tōkyō', 'toukyou', 'Tohkyoh']],
    ['新橋駅', ['shimbashi', 'sinbasi']],
    ['四ツ谷駅', ['四谷駅']],
    ['神奈川県横浜市中区', ['横浜市中区', '横浜　中区', 'Naka Ward, Yokohama']],
    ['〒160-0023 東京都新宿区西新宿', ['160-0023', '〒１６０００２３']],
    ['〒163-0801 東京都新宿区西新宿', ['1630801']],
  ])('finds %s first', async (name, spellings) => {
    for (const typed of spellings) expect((await names(typed))[0], typed).toBe(name);
  });

  it('offers a station once, however many lines call there', async () => {
    expect(await search('新宿駅')).toMatchObject([
      { kind: 'station', nameEn: 'Shinjuku Station, Shinjuku, Tokyo' },
    ]);
  });

  it('offers every namesake, the nearer first', async () => {
    expect(await names('府中市')).toEqual(['東京都府中市', '広島県府中市']);
    expect(await names('府中市', { lat: 34.5, lng: 133.3 })).toEqual(['広島県府中市', '東京都府中市']);
  });

  it('names a point by its municipality, and none on the open sea', async () => {
    expect((await reverse(35.66, 138.57)).body.name).toBe('山梨県甲府市');
    expect((await reverse(31, 136)).status).toBe(404);
  });
});

describe('with towns and schools', () => {
  beforeAll(async () => {
    await addTestTowns(server);
    await addPlaces(server, TEST_SCHOOLS);
  });

  it.each([
    '西新宿2',
    '西新宿二丁目',
    '〒163-8001 東京都新宿区西新宿２−８−１ 都庁',
    'にししんじゅく2ちょうめ',
    '2-8-1 Nishi-Shinjuku, Shinjuku-ku, Tokyo 163-8001',
    'Nishishinjuku 2-chome, Shinjuku, Tokyo',
  ])('finds the 丁目 in %s', async (typed) =>
    expect((await names(typed))[0]).toBe('東京都新宿区西新宿二丁目'),
  );

  it("completes a town's name, and then offers its 丁目", async () => {
    expect(
      (await search('渋谷区松涛')).filter(({ kind }) => kind === 'town').map(({ town }) => town),
    ).toEqual(['松濤', '松濤一丁目', '松濤二丁目']);
    expect(await names('渋谷区宇')).toEqual(['東京都渋谷区宇田川町']);
  });

  it.each(['戸山小', '新宿区立戸山小学校', 'とやましょう', 'Toyama Elementary'])(
    'finds a school by %s',
    async (typed) => {
      expect((await search(typed))[0]).toMatchObject({
        kind: 'school',
        nameEn: 'Toyama Elementary School, Shinjuku, Tokyo',
      });
    },
  );

  it('puts a postcode at its town', async () => {
    expect(await search('150-0042')).toMatchObject([{ kind: 'postcode', town: '宇田川町', lat: 35.662 }]);
  });

  it('names a point by the nearest town, but not by one of a far municipality', async () => {
    expect((await reverse(35.6891, 139.6921)).body.town).toBe('西新宿二丁目');
    expect((await reverse(35.66, 139.33)).body.name).toBe('東京都八王子市');
  });

  it('keeps to the limit, and offers nothing for nothing', async () => {
    expect(await search('s', { limit: 3 })).toHaveLength(3);
    for (const typed of ['', '　', '存在しない場所', '%', '000-0000'])
      expect(await search(typed), typed).toEqual([]);
  });

  it('refuses a text that is far longer than any address', async () => {
    expect((await server.guest.get('/geocode', { q: '新'.repeat(201) })).status).toBe(400);
  });

  it('answers whatever is typed with distinct places', async () => {
    const gazetteer = await server.services.gazetteer();
    const piece = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.constantFrom('新宿', '区', 'shi', ' ', '2', '丁目', 'ー', 'っ'),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
        const places = gazetteer.search(pieces.join(''), { limit: 10 }).map((place) => JSON.stringify(place));
        expect(new Set(places).size).toBe(places.length);
      }),
    );
  });
});
