import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { presentIncident, selectIncidents } from '@machiakari/server/incidents/rows';
import { importFile } from '@machiakari/server/ingest/import-file';
import Papa from 'papaparse';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { ROOT } from './processes';
import { startTestServer } from './server';
import { addTestTowns } from './towns';

export const tablePath = (name) => join(ROOT, 'test/fixtures/tables', name);
export const tableText = (name) => readFileSync(tablePath(name), 'utf8');
export const tableCells = (name) => Papa.parse(tableText(name), { skipEmptyLines: true }).data;

/** For a test file: a server without a worker, whose incidents are cleared before each test. */
export function setUpImports({ towns = true } = {}) {
  const imports = {
    server: undefined,
    /** Imports text or bytes as a file. */
    load: (content, options) =>
      importFile(imports.server.services, { name: 'sample.csv', body: [Buffer.from(content)] }, options),
    /** Every stored incident, withdrawn ones too, in the order in which they were added. */
    stored: async () =>
      (await selectIncidents(imports.server.db).orderBy('id').execute()).map(presentIncident),
    query: async (text) => (await imports.server.services.pool.query(text)).rows,
    clear: () => imports.query('with forgotten as (delete from bulletin_ledger) delete from incidents'),
  };
  beforeAll(async () => {
    imports.server = await startTestServer({ duties: ['api'] });
    if (towns) await addTestTowns(imports.server);
  });
  beforeEach(async () => void (await imports.clear()));
  afterAll(() => imports.server.stop());
  return imports;
}
