import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { importFile } from '@machiakari/server/ingest/import-file';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { addRealTowns } from '../support/towns';

const filesIn = (folder) =>
  readdirSync(join(process.env.PUBLIC_DATA_DIR, folder)).map((name) => join(folder, name));
const FILES = ['theft', 'wildlife', 'traffic'].flatMap(filesIn);
const pathOf = (file) => join(process.env.PUBLIC_DATA_DIR, file);

let server;
const first = {};
const second = {};
const query = async (text) => (await server.services.pool.query(text)).rows;

beforeAll(async () => {
  server = await startTestServer({ duties: ['api'] });
  await addRealTowns(server);
  for (const summaries of [first, second]) {
    for (const file of FILES) summaries[file] = await importFile(server.services, pathOf(file));
  }
});
afterAll(() => server.stop());

/** Counted apart from the importer. No byte of a Japanese character is a comma or a quote, in either encoding. */
function countRows(file) {
  const bytes = readFileSync(pathOf(file));
  let rows = -1;
  Papa.parse((file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('latin1'), {
    skipEmptyLines: 'greedy',
    step: () => rows++,
  });
  return rows;
}

test.each(FILES)('every row of %s is accounted for, and none is added the second time', (file) => {
  const rows = countRows(file);
  for (const { read, added, updated, unchanged, skipped, rejected, point, town, city } of [
    first[file],
    second[file],
  ]) {
    expect([read, added + updated + unchanged + skipped + rejected]).toEqual([rows, rows]);
    expect(point + town + city).toBe(added + updated + unchanged);
  }
  expect(first[file].rejections.filter(({ reason }) => reason !== 'it names no municipality')).toEqual([]);
  expect(first[file].withdrawn).toBe(0);
  expect(second[file]).toMatchObject({ added: 0, withdrawn: 0 });
  // Two dates of one file differ in the rows that were edited between them.
  if (!file.includes('_asof')) expect(second[file].updated).toBe(0);
});

test('99.9% of the thefts that name a town are placed in a town of their municipality', async () => {
  const thefts = await query(
    'select address, prefecture, municipality, town from incidents where edition is not null',
  );
  const naming = thefts.filter(({ address, municipality }) => !address.endsWith(municipality));
  const even = (name) => name.replaceAll('ケ', 'ヶ');
  const placed = naming.filter(
    ({ address, municipality, town }) => town && even(address).includes(even(municipality)),
  );
  console.log(`Thefts placed in a town: ${placed.length} of ${naming.length}`);
  expect(placed.length / naming.length).toBeGreaterThanOrEqual(0.999);
});

test("99.9% of the accidents keep their own point, and none takes another's place", () => {
  for (const file of filesIn('traffic')) {
    expect(first[file].added).toBe(first[file].read);
    expect(first[file].point / first[file].read).toBeGreaterThanOrEqual(0.999);
  }
});

test("Yamanashi's files of two dates come to the sightings of the later pair", async () => {
  const [{ count }] = await query(
    `select count(*) from incidents where category = 'animal_sighting' and prefecture = '山梨県'`,
  );
  const later = FILES.filter((file) => file.includes('_asof2026-12'));
  expect(count).toBe(later.reduce((sum, file) => sum + first[file].read, 0));
});

test('every sighting names its animal, and none keeps a house number', async () => {
  const sightings = await query(
    `select title, summary, address from incidents where category = 'animal_sighting'`,
  );
  expect(sightings.length).toBeGreaterThan(1000);
  expect(sightings.filter(({ title }) => title.startsWith('動物'))).toEqual([]);
  expect(
    sightings.filter(({ summary, address }) => /[\d０-９]番地/.test(summary) || /\d(-\d|$)/.test(address)),
  ).toEqual([]);
});

test('a search for the snatch thefts of 2019 within 2 km of Shinjuku Station finds real records', async () => {
  const [{ lat, lng }] = (await server.guest.get('/geocode', { q: '新宿駅' })).body.items;
  const { body } = await server.guest.get('/incidents', {
    lat,
    lng,
    radiusKm: 2,
    categories: 'snatch_theft',
    from: '2019-01-01',
    to: '2019-12-31',
  });
  expect(body.items.length).toBeGreaterThan(5);
  for (const incident of body.items)
    expect(incident).toMatchObject({
      sourceName: '警視庁 犯罪オープンデータ',
      locationPrecision: 'town',
      publishedKnown: false,
    });
  expect(await query(`select id from incidents where is_news and category <> 'animal_sighting'`)).toEqual([]);
});
