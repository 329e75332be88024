import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { statisticsSchema } from '@machiakari/core/api/statistics';
import { SHINJUKU, storeIncidents } from '../../support/incidents';
import { startTestServer } from '../../support/server';
import { addTestTowns } from '../../support/towns';
import { variedIncidents } from '../../support/varied-incidents';

const FORMULA = '=HYPERLINK("x"),\n<b>市役所</b>';
const YEAR_2024 = { from: '2024-01-01', to: '2024-12-31' };

let server;
beforeAll(async () => {
  server = await startTestServer({ duties: ['api'], clock: () => new Date('2025-01-10T03:00:00Z') });
  await addTestTowns(server);
  await storeIncidents(server, variedIncidents(900));
  const sapporo = {
    lat: 43.06,
    lng: 141.35,
    municipality_code: '01101',
    occurred_at: new Date('2020-05-05'),
  };
  await storeIncidents(server, [sapporo], FORMULA);
});
afterAll(() => server.stop());

const figuresOf = async (filter) => (await server.guest.get('/statistics.json', filter)).body;
const sumOf = (rows) => rows.reduce((sum, row) => sum + (row.count ?? row), 0);

async function countListed(filter, cursor = '') {
  const { body } = await server.guest.get('/incidents', { ...filter, limit: 500, cursor });
  return body.items.length + (body.nextCursor ? await countListed(filter, body.nextCursor) : 0);
}

test('for any filter the total is what Search lists, and every breakdown adds up to it', async () => {
  const filters = fc.tuple(
    fc.constantFrom(
      {},
      { area: '14' },
      { area: '14100' },
      { area: '13104' },
      { area: '47' },
      { ...SHINJUKU, radiusKm: 1 },
      { bbox: '139.6,35.6,139.8,35.8' },
      { lat: 0, lng: 0, radiusKm: 10 },
    ),
    fc.constantFrom(
      {},
      { days: 90 },
      { days: 36_500 },
      YEAR_2024,
      { from: '2024-03-15' },
      { to: '2023-06-30' },
      { from: '0001-01-01', to: '9999-12-31' },
      { from: '2030-01-01' },
    ),
    fc.constantFrom(
      {},
      { categories: 'fraud' },
      { categories: 'snatch_theft,unheard_of' },
      { attributes: 'child victim' },
      { q: 'クマ' },
    ),
  );
  await fc.assert(
    fc.asyncProperty(filters, async (parts) => {
      const filter = Object.assign({}, ...parts);
      const figures = statisticsSchema.strict().parse(await figuresOf(filter));
      expect(figures.total).toBe(await countListed(filter));
      expect(sumOf(figures.sources)).toBe(figures.total);
      expect([
        sumOf(figures.byCategory),
        sumOf(figures.bySubArea),
        sumOf(figures.byMonth) + figures.unknownMonth,
        sumOf(figures.byWeekdayHour.flat()) + figures.unknownHour,
      ]).toEqual(Array(4).fill(figures.total - figures.fraudCalls.total));

      const page = await server.guest.get('/statistics', filter);
      expect(page.status).toBe(200);
      expect(page.body).not.toMatch(/NaN|undefined|Infinity/);
    }),
    { numRuns: 80 },
  );
});

test.each([
  [{}, ['北海道', '東京都', '神奈川県']],
  [{ area: '14' }, ['横浜市']],
  [{ area: '14100' }, ['横浜市西区', '横浜市中区', '横浜市（広域・詳細なし）']],
  [{ area: '13104' }, ['歌舞伎町', '西新宿', '新宿区（広域・詳細なし）']],
  [{ ...SHINJUKU, radiusKm: 1 }, ['歌舞伎町', '西新宿']],
  [{ bbox: '139.6,35.6,139.8,35.8' }, ['新宿区', '渋谷区']],
])('%j is divided into the next level down, in order of code and name', async (filter, names) => {
  expect((await figuresOf(filter)).bySubArea.map(({ name }) => name.ja)).toEqual(names);
});

test('the spreadsheet has a byte-order mark, Windows line ends, and no cell that Excel would run or take for a date', async () => {
  const reply = await fetch(`${server.url}/statistics.csv?lang=ja`);
  expect(reply.headers.get('content-disposition')).toBe(
    'attachment; filename="machiakari-japan-2025-01-10.csv"',
  );
  const text = Buffer.from(await reply.arrayBuffer()).toString();
  expect(text).toMatch(/^\uFEFF区分,項目,内訳,件数,前の期間,増減（%）\r\n/);

  const rows = Papa.parse(text, { skipEmptyLines: true }).data;
  const figures = await figuresOf({});
  expect(new Set(rows.map((row) => row.length))).toEqual(new Set([6]));
  expect(rows).toContainEqual(['合計', 'すべての情報', '', String(figures.total), '', '']);
  expect(rows).toContainEqual(['月別', '2020年', '5月', '1', '', '']);
  expect(rows).toContainEqual(['情報源', `'${FORMULA}`, '', '1', '', '']);
  expect(rows.flat().filter((cell) => /^([=+@-]|\d+[-/:年]\d+月?$)/.test(cell))).toEqual([]);
});

test('the spreadsheet names its conditions and carries the changes', async () => {
  const filter = { area: '13', ...YEAR_2024, categories: '@x,snatch_theft' };
  const [{ count, change }] = (await figuresOf(filter)).byCategory;
  const { body } = await server.guest.get('/statistics.csv', filter);
  expect(body).toContain('Conditions,Area,Tokyo,');
  expect(body).toContain(`Conditions,Narrowed to,"'@x, Snatch theft",`);
  expect(body).toContain(`By type,Snatch theft,,${count},${change.before},${change.percent}\r\n`);
});

test.each([
  ['days=soon', 'days'],
  ['area=99', 'area'],
  ['from=2024-02-30', 'from'],
  ['lat=35', 'radiusKm'],
  ['lat=35&lng=139&radiusKm=500', 'radiusKm'],
  ['from=2024-02-02&to=2024-02-01', 'first day'],
])(
  '%s is refused by name: as JSON to a program, and as a page that keeps the other conditions',
  async (query, name) => {
    expect(await server.guest.get(`/statistics.json?${query}`)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', message: expect.stringContaining(name) },
    });
    const page = await server.guest.get(`/statistics?${query}&categories=theft`);
    expect(page.status).toBe(400);
    expect(page.body).toMatch(new RegExp(`role="alert">[^<]*${name}`));
    expect(page.body).toContain('href="/statistics?categories=theft"');
  },
);
