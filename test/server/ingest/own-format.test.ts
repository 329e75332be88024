import { DAY_MS } from '@machiakari/core/time';
import { importRecords } from '@machiakari/server/ingest/import-file';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feedRecord } from '../../support/feed-record';
import { setUpImports, tableText } from '../../support/imports';

const imports = setUpImports();
const { load, stored, query } = imports;

const NOW = new Date();
const daysAgo = (days) => new Date(NOW - days * DAY_MS);
const send = (...changes) =>
  importRecords(
    imports.server.services,
    changes.map((change) => feedRecord(change, NOW)),
  );

test('what a record leaves out is read from its text, as JSON Lines and as a table alike', async () => {
  expect(await load(tableText('records.jsonl'))).toMatchObject({ added: 3, point: 1, town: 2 });
  expect(await load(tableText('records.csv'))).toMatchObject({ unchanged: 3 });
  expect(await stored()).toMatchObject([
    {
      title: '建物火災',
      municipality: '新宿区',
      attributes: ['shop', 'evening'],
      sourceUrl: 'https://example.jp/a-1',
    },
    { title: '生活', town: '紀尾井町', occurredAt: null, datedAt: '2025-06-18T01:30:00.000Z' },
    {
      category: 'child_approach',
      town: '西新宿二丁目',
      occurredAt: '2025-06-20T07:10:00.000Z',
      attributes: expect.arrayContaining(['child victim', 'evening']),
      avatarSpec: { items: expect.arrayContaining([{ slot: 'top', itemId: 'hoodie:black' }]) },
    },
  ]);
  expect(await query(`select address from incidents where source_key = 'a-2'`)).toEqual([
    { address: '東京都千代田区紀尾井町' },
  ]);
});

test.each([
  [{ id: ' ' }, 'id is missing'],
  [{ summary: null }, 'summary is missing'],
  [{ summary: 'あ'.repeat(10_001) }, 'summary is longer than 10000'],
  [{ publishedAt: 'soon' }, 'publishedAt: "soon" is not a date'],
  [{ occurredAt: '2999-01-01' }, 'in the future'],
  [{ category: 'gossip' }, '"gossip" is not a category'],
  [{ lng: null }, 'lng is missing'],
  [{ lat: 'north' }, 'lat "north" is not a number'],
  [{ lat: 139.7, lng: 35.69 }, 'is not in Japan'],
  [{ lat: 37.56, lng: 126.97 }, 'is not in Japan'],
  [{ lat: null, lng: null }, 'names no place'],
  [{ address: '府中市' }, 'add the prefecture'],
  [{ locationPrecision: 'street' }, 'one of point, town, city'],
  [{ sourceUrl: 'javascript:alert(1)' }, 'not an http(s) address'],
  [{ attributes: [1] }, 'not a list of words'],
  [{ title: {} }, 'title must be a single value'],
  [{ withdrawn: 'maybe' }, 'true or false'],
])('a wrong field rejects its record alone, and is named (%#)', async (change, reason) => {
  expect(await send(change, {})).toMatchObject({
    read: 2,
    added: 1,
    rejections: [{ line: 1, reason: expect.stringContaining(reason) }],
  });
});

test('a line that is not JSON is rejected alone, even the first', async () => {
  expect(await load(`{"id": oops\n\n${tableText('records.jsonl')}7\n`)).toMatchObject({
    added: 3,
    rejections: [
      { line: 1, reason: 'it is not valid JSON' },
      { line: 6, reason: 'it is not a JSON object' },
    ],
  });
});

test('a category is any that the database has, by code or by label', async () => {
  await query(
    `insert into categories (code, label_ja, label_en, icon) values ('drone', 'ドローン', 'Drone', 'drone')`,
  );
  await send({ category: 'drone', title: null }, { category: '火災' }, { category: 'Snatch Theft' });
  expect(await stored()).toMatchObject([
    { category: 'drone', title: 'ドローン' },
    { category: 'fire' },
    { category: 'snatch_theft' },
  ]);
});

test('a stated precision can make a place coarser, and never finer', async () => {
  const address = '新宿区西新宿2-8-1';
  await send(
    { locationPrecision: 'town' },
    { address, locationPrecision: 'point' },
    { address, locationPrecision: 'city' },
    { address: '新宿区見本町1丁目' },
  );
  expect((await stored()).map(({ locationPrecision, town }) => [locationPrecision, town])).toEqual([
    ['town', null],
    ['town', '西新宿二丁目'],
    ['city', null],
    ['city', null],
  ]);
});

test('any text is stored as it was written, but for control characters', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'"\\,(){}\'<>$a熊😀\n\t \0\x1e\x1f', 'null') })
    .map((inner) => `[${inner}]`);
  const texts = fc.sample(text, 200);
  await send(
    ...texts.map((summary, index) => ({
      id: summary + index,
      summary,
      attributes: [summary, 'null', 'night'],
    })),
  );
  const expected = texts.map((summary) => summary.replace(/[\0\x1e\x1f]/g, ''));
  expect(await stored()).toMatchObject(
    expected.map((summary) => ({ summary, attributes: [summary, 'null', 'night'] })),
  );
});

test('a record is news for 30 days from its publication, and history never becomes news', async () => {
  const isNews = async () =>
    (await query('select is_news from incidents order by id')).map((row) => row.is_news);
  await send(
    { id: 'late', publishedAt: daysAgo(29), occurredAt: daysAgo(90) },
    { id: 'old', publishedAt: daysAgo(31), occurredAt: daysAgo(32) },
  );
  expect(await isNews()).toEqual([true, false]);
  expect(await send({ id: 'late' }, { id: 'old' })).toMatchObject({ updated: 2 });
  expect(await isNews()).toEqual([true, false]);
});

test('a withdrawal needs only to name the record, which can return under its id', async () => {
  const withdrawal = [{ id: 'w', sourceName: '警視庁', publishedAt: NOW, summary: '', withdrawn: true }];
  const withdraw = () => importRecords(imports.server.services, withdrawal);
  expect(await withdraw()).toMatchObject({ read: 1, skipped: 1, withdrawn: 0 });
  await send({ id: 'w' });
  const before = await stored();
  expect(await withdraw()).toMatchObject({ read: 1, updated: 1, withdrawn: 1 });
  expect((await imports.server.guest.get(`/incidents/${before[0].id}`)).status).toBe(404);
  expect(await withdraw()).toMatchObject({ unchanged: 1, withdrawn: 0 });
  await send({ id: 'w' });
  expect(await stored()).toEqual(before);
});

test('versions of a record give the same result in any order and any split into files', async () => {
  const versions = [
    { id: 'a', publishedAt: daysAgo(3) },
    { id: 'a', publishedAt: daysAgo(2), title: '訂正' },
    { id: 'a', publishedAt: daysAgo(1), title: '続報', status: 'resolved', statusNote: '検挙しました。' },
    { id: 'b', publishedAt: daysAgo(3) },
    { id: 'b', publishedAt: daysAgo(2), withdrawn: true },
  ];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(versions, { minLength: 5 }), fc.nat(5), async (shuffled, split) => {
      await imports.clear();
      for (const file of [shuffled.slice(0, split), shuffled.slice(split)]) {
        const { read, added, updated, unchanged, skipped } = await send(...file);
        expect([read, added + updated + unchanged + skipped]).toEqual([file.length, file.length]);
      }
      expect(await query('select title, status, status_note from incidents order by source_key')).toEqual([
        { title: '続報', status: 'resolved', status_note: '検挙しました。' },
        { title: 'ひったくり', status: 'withdrawn', status_note: null },
      ]);
    }),
    { numRuns: 15 },
  );
});

const bulletin = (id, days, summary, more = {}) =>
  JSON.stringify({ id, sourceName: '見本市', publishedAt: daysAgo(days), summary, ...more });
const REPORT = bulletin(1, 3, '本日、新宿区西新宿2丁目で、女性がバッグをひったくられました。');
const ARREST = bulletin(2, 1, '新宿区西新宿2丁目で発生したひったくり事件については、犯人を検挙しました。');

test.each([
  ['after its original', [REPORT, ARREST]],
  ['before its original', [ARREST, REPORT]],
  ['above its original', [`${ARREST}\n${REPORT}`]],
])('a closure of text alone, imported %s, resolves it', async (_order, files) => {
  for (const file of files) await load(file);
  expect(await stored()).toMatchObject([{ status: 'resolved', summary: expect.stringContaining('女性') }]);
  expect(await load(REPORT)).toMatchObject({ unchanged: 1 });
});

test('a closure of text alone does not alert, nor bring back what was withdrawn', async () => {
  await load(ARREST);
  expect(await query('select is_news from incidents')).toEqual([{ is_news: false }]);
  await load(REPORT);
  await load(JSON.stringify({ ...JSON.parse(REPORT), withdrawn: true }));
  await load(ARREST);
  expect(await query('select status from incidents')).toEqual([{ status: 'withdrawn' }]);
});
