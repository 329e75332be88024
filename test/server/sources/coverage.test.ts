import { DAY_MS, jstDayStart } from '@machiakari/core/time';
import { importFile } from '@machiakari/server/ingest/import-file';
import { disableSource } from '@machiakari/server/sources/changes';
import { sourcesCovering } from '@machiakari/server/sources/coverage/periods';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tableText } from '../../support/imports';
import { SHINJUKU } from '../../support/incidents';
import { publish } from '../../support/publish';
import { feedOf, RAIN, warning } from '../jma/telegrams';
import { bearsOn } from '../../support/publisher-site';
import { setUpSources } from './support';

const scene = setUpSources();
const load = (text) => importFile(scene.server.services, { name: 'file', body: [Buffer.from(text)] });

async function coverageOf(name) {
  const { guest } = scene.server;
  const [place] = name ? (await guest.get('/geocode', { q: name })).body.items : [];
  const { body } = await guest.get('/sources', place && { lat: place.lat, lng: place.lng });
  const some = body.categories.filter(({ cover }) => cover !== 'none');
  return { ...body, covers: Object.fromEntries(some.map(({ code, cover }) => [code, cover])) };
}

test('without sources, every category is said to have none', async () => {
  const { items, place, categories, covers } = await coverageOf('新宿駅');
  expect([items, place.name, categories.length, covers]).toEqual([[], '東京都新宿区', 27, {}]);
});

test('a yearly file imported by hand covers its whole prefecture, as past records', async () => {
  await load(tableText('theft.csv'));
  const { items, covers } = await coverageOf('八王子市');
  expect(items).toMatchObject([
    {
      name: { ja: '警視庁 犯罪オープンデータ', en: 'Tokyo police: theft data' },
      kind: 'yearly',
      state: 'past',
      years: [2019],
      newestAt: '2019-07-13T15:00:00.000Z',
    },
  ]);
  expect(covers).toEqual({ snatch_theft: 'past' });
  expect((await coverageOf('甲府市')).items).toEqual([]);
});

test("a city's own records cover all of its wards and no other city, and are current only while they are new", async () => {
  await publish(scene.server, [{ sourceName: '見本', address: '札幌市南区', category: 'animal_sighting' }]);
  expect(await coverageOf('札幌市中央区')).toMatchObject({
    items: [{ kind: 'imported', state: 'current', area: { ja: '札幌市', en: 'Sapporo' } }],
    covers: { animal_sighting: 'current' },
  });
  expect((await coverageOf('旭川市')).items).toEqual([]);
  expect((await coverageOf()).covers).toEqual({ animal_sighting: 'partial' });
  scene.advance(15 * DAY_MS);
  expect((await coverageOf('札幌市中央区')).covers).toEqual({ animal_sighting: 'past' });
});

test('JMA covers the country once it is fetched, but not through one telegram imported by hand', async () => {
  await load(warning(RAIN, 0, 'レベル３大雨警報 発表'));
  expect((await coverageOf('那覇市')).items).toEqual([]);
  Object.assign(scene.site.pages, { '/extra.xml': feedOf([]), '/extra_l.xml': feedOf([]) });
  await scene.site.enable(scene.server, 'jma-warnings', '/');
  await scene.run('jma-warnings');
  expect((await coverageOf('那覇市')).items).toMatchObject([
    { kind: 'feed', state: 'current', newestAt: null },
  ]);
  expect((await coverageOf()).covers).toEqual({ weather_disaster: 'current' });
});

test.each([
  ['stale', () => scene.advance(20 * DAY_MS)],
  ['failing', () => delete scene.site.pages['/bears.csv']],
  ['past', () => disableSource(scene.server.db, 'bears')],
])(
  'a source that is %s no longer counts as cover, and shows neither its address nor the error',
  async (state, spoil) => {
    await scene.site.addTable(scene.server, 'bears', bearsOn('2026-09-09'));
    await scene.run('bears');
    expect((await coverageOf('北杜市')).covers).toEqual({ animal_sighting: 'current' });
    await spoil();
    await scene.run('bears');
    const coverage = await coverageOf('北杜市');
    expect(coverage).toMatchObject({ items: [{ state }], covers: { animal_sighting: 'past' } });
    expect(JSON.stringify(coverage.items)).not.toMatch(/127\.0|HTTP/);
  },
);

test('a point at sea gets the whole country, and half a point is refused', async () => {
  const { guest } = scene.server;
  expect((await guest.get('/sources', { lat: 0, lng: 0 })).body.place).toBeNull();
  expect((await guest.get('/sources', { lat: SHINJUKU.lat })).status).toBe(400);
});

test('a period is whole only where files for all of it are loaded', async () => {
  await load(tableText('theft.csv'));
  const months = ['2019-01', '2019-02', '2019-05'].map((month) => `${month}-10T00:00:00Z`);
  await publish(
    scene.server,
    months.map((at) => ({ sourceName: '見本', category: 'fraud', publishedAt: at, occurredAt: at })),
  );
  const covering = (from, until, categories, area = '13104') =>
    sourcesCovering(
      scene.server.db,
      { area, categories },
      { start: jstDayStart(from), end: jstDayStart(until) },
    );

  expect(await covering('2019-01-01', '2020-01-01', ['snatch_theft'])).toMatchObject([
    { kind: 'yearly', whole: true, parts: ['ひったくり'] },
  ]);
  expect(await covering('2018-01-01', '2019-01-01')).toMatchObject([
    { kind: 'yearly', whole: false, parts: [] },
  ]);
  expect(await covering('2019-01-01', '2019-03-01', ['fraud'])).toMatchObject([{ whole: true }]);
  expect(await covering('2019-01-01', '2019-06-01', ['fraud'], '13')).toMatchObject([{ whole: false }]);
  expect(await covering('2020-01-01', '2021-01-01')).toEqual([]);
  expect(await covering('2019-01-01', '2020-01-01', [], '19')).toEqual([]);

  await load(tableText('theft.csv').replaceAll('ひったくり', '自転車盗').replaceAll('2019', '2021'));
  expect(await covering('2021-01-01', '2022-01-01', ['theft'])).toMatchObject([{ whole: true }]);
  expect(await covering('2021-01-01', '2022-01-01', ['snatch_theft'])).toMatchObject([{ whole: false }]);
});

test('the tallies equal a count of the incidents after any additions, changes and withdrawals', async () => {
  const { pool } = scene.server.services;
  const record = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    address: fc.constantFrom('新宿区', '渋谷区', '甲府市'),
    category: fc.constantFrom('theft', 'fire'),
    withdrawn: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(record, { minLength: 1 }), async (records) => {
      await publish(scene.server, records);
      const tallied = await pool.query(`
        select value, sum(records)::int as count from source_holdings where facet in ('category', 'municipality')
        group by 1 order by 1`);
      const counted = await pool.query(`
        select value, count(*) from incidents, unnest(array[municipality_code, category]) as value
        where status <> 'withdrawn' group by 1 order by 1`);
      expect(tallied.rows).toEqual(counted.rows);
    }),
    { numRuns: 25 },
  );
});
