import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { importFile } from '@machiakari/server/ingest/import-file';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { addPlaces, addRealTowns } from '../support/towns';

const pathOf = (file) => join(process.env.PUBLIC_DATA_DIR, file);
const ALL = readdirSync(process.env.PUBLIC_DATA_DIR, { recursive: true, encoding: 'utf8' })
  .filter((name) => /\.\w+$/.test(name))
  .sort();
const filesIn = (...folders) => ALL.filter((file) => folders.includes(file.split('/')[0]));
/** tables.test.ts imports every file of these twice. */
const TABLES = filesIn('theft', 'traffic', 'wildlife');
const NOT_DATA = ['README.md', ...filesIn('reference')];
const BROKEN = filesIn('broken');
const PLACES = filesIn('gazetteer');
/** All that are left, so that a new folder cannot go untested. */
const IMPORTED = ALL.filter((file) => ![TABLES, NOT_DATA, BROKEN, PLACES].flat().includes(file));

let server;
const first = {};
const second = {};
const query = async (text) => (await server.services.pool.query(text)).rows;

beforeAll(async () => {
  server = await startTestServer({ duties: [] });
  await addRealTowns(server);
  for (const summaries of [first, second])
    for (const file of IMPORTED) summaries[file] = await importFile(server.services, pathOf(file));
});
afterAll(() => server.stop());

test.each(IMPORTED)('all of %s is accounted for, and nothing changes the second time', (file) => {
  const { read, added, updated, unchanged, skipped, rejected } = first[file];
  expect(read).toBeGreaterThan(0);
  expect(added + updated + unchanged + skipped + rejected).toBe(read);
  expect(second[file]).toMatchObject({ added: 0, updated: 0, withdrawn: 0, rejected });
  // JMA's examples of 2008 name municipalities that have since been merged.
  if (file.startsWith('jma/') && !file.includes('format-samples')) expect(rejected).toBe(0);
});

test.each(PLACES)('%s changes nothing the second time', async (file) => {
  await addPlaces(server, pathOf(file));
  expect(await addPlaces(server, pathOf(file))).toMatchObject({ changed: 0 });
});

test.each(BROKEN)('%s is refused by name, and changes nothing', async (file) => {
  const before = await query('select count(*) from imports');
  await expect(importFile(server.services, pathOf(file))).rejects.toThrow(`${file} is cut off`);
  expect(await query('select count(*) from imports')).toEqual(before);
});
