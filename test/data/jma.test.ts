import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importFile } from '@machiakari/server/ingest/import-file';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const pathOf = (file) => join(process.env.PUBLIC_DATA_DIR, 'jma', file);
const FILES = readdirSync(pathOf(''), { recursive: true, encoding: 'utf8' })
  .filter((name) => name.endsWith('.xml'))
  .sort();

let server;
const summaries = {};
const query = async (text) => (await server.services.pool.query(text)).rows;
const shown = () =>
  query(`select source_key, content_hash, prefecture, municipality, title, attributes
    from incidents where status <> 'withdrawn' order by 1`);

beforeAll(async () => {
  server = await startTestServer({ duties: [] });
  for (const file of FILES) summaries[file] = await importFile(server.services, pathOf(file));
});
afterAll(() => server.stop());

test('every entry of a feed is skipped', () => {
  for (const file of FILES.filter((name) => name.includes('feeds'))) {
    const entries = readFileSync(pathOf(file), 'utf8').match(/<entry>/g).length;
    expect(summaries[file]).toMatchObject({ read: entries, skipped: entries });
  }
});

test('the only earthquake left is the real one, with each municipality of its last revision once', async () => {
  const text = readFileSync(pathOf('issued/20261107161257_0_VXSE53_010000.xml'), 'utf8');
  const shaken = [...text.matchAll(/<City><Name>[^<]*<\/Name><Code>(\d{5})00<\/Code><MaxInt>[4-7]/g)];
  const quakes = (await shown()).filter(({ attributes }) => attributes.includes('earthquake'));
  expect(quakes.map((row) => row.source_key)).toEqual(
    shaken.map(([, code]) => `20261108010441 ${code}`).sort(),
  );
  expect(quakes).toHaveLength(83);
});

test('warnings stand once for each municipality and hazard, and advisories not at all', async () => {
  const warnings = (await shown()).filter(({ attributes }) => !attributes.includes('earthquake'));
  const hazardsIn = (name) =>
    warnings
      .filter(({ prefecture }) => prefecture === name)
      .map((row) => `${row.municipality} ${row.attributes[0]}`);
  expect(warnings.filter(({ title }) => !/警報/.test(title))).toEqual([]);
  expect(
    ['島根県', '新潟県', '富山県', '岐阜県', '宮崎県', '東京都'].map((name) => hazardsIn(name).length),
  ).toEqual([17, 7, 6, 1, 0, 0]);
  expect(new Set(hazardsIn('島根県')).size).toBe(17);
});

test("JMA's files in the opposite order give the same incidents", async () => {
  const expected = await shown();
  await query('delete from incidents; delete from jma_warning_reports; delete from jma_quake_reports');
  for (const file of FILES.toReversed()) await importFile(server.services, pathOf(file));
  expect(await shown()).toEqual(expected);
});
