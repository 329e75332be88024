import { once } from 'node:events';
import { takeTurn } from '@machiakari/server/db/locks';
import { importRecords } from '@machiakari/server/ingest/import-file';
import { expect, test } from 'vitest';
import { feedRecord } from '../../support/feed-record';
import { setUpImports, tablePath, tableText } from '../../support/imports';
import { spawnProgram } from '../../support/processes';

const imports = setUpImports();
const { load, stored, query } = imports;

const NOW = new Date();
const records = (count, sourceName) =>
  Array.from({ length: count }, (_, id) => feedRecord({ id, sourceName }, NOW));
const send = (all, options) => importRecords(imports.server.services, all, options);
const waiting = () =>
  query(`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
const traces = () =>
  query(
    'select (select count(*) from imports) as imports, (select count(*) from graphile_worker.jobs) as jobs',
  );

test.each(['theft.csv', 'traffic.csv'])(
  '%s twice at once is one import, and again leaves no trace',
  async (name) => {
    const [before] = await traces();
    await Promise.all([load(tableText(name)), load(tableText(name))]);
    const after = await traces();
    expect(after[0].imports).toBe(before.imports + 1);
    await load(tableText(name));
    await send([]);
    expect(await traces()).toEqual(after);
  },
);

test('imports of the same records at once, their sources in any order, store each once', async () => {
  for (const count of [50, 100]) {
    const all = ['甲', '乙', '丙'].flatMap((name) => records(count, name));
    const summaries = await Promise.all(
      [all, all.toReversed(), all, all.toReversed()].map((file) => send(file)),
    );
    expect(summaries.map(({ added }) => added).sort()).toEqual([0, 0, 0, 150]);
  }
  expect(await stored()).toHaveLength(300);
});

test('an import does not wait for one of another source that is midway through storing', async () => {
  await send(records(1, '遅い'));
  let slow;
  await imports.server.db.transaction().execute(async (tx) => {
    await tx.selectFrom('incidents').select('id').forUpdate().execute();
    slow = send(records(5, '遅い').map((record) => ({ ...record, title: '続報' })));
    await expect.poll(waiting).toHaveLength(1);
    expect(await send(records(1, '速い'))).toMatchObject({ added: 1 });
  });
  expect(await slow).toMatchObject({ added: 4, updated: 1 });
});

test('an import that is stopped stores nothing', async () => {
  const stop = new AbortController();
  const progress = [];
  const onProgress = (step) => progress.push(step) === 2 && stop.abort(new Error('stopped'));
  await expect(send(records(5000, '甲'), { signal: stop.signal, onProgress })).rejects.toThrow('stopped');
  expect(progress).toEqual([
    { stage: 'reading', read: 1000 },
    { stage: 'reading', read: 2000 },
  ]);
  expect(await stored()).toEqual([]);
});

test('an importer killed with every row written leaves nothing, and the file then imports whole', async () => {
  const before = await traces();
  await imports.server.db.transaction().execute(async (tx) => {
    await takeTurn(tx, 'import-order');
    const child = spawnProgram('server/src/admin.ts', ['import', tablePath('theft.csv')], imports.server.env);
    await expect.poll(waiting).toHaveLength(1);
    child.kill('SIGKILL');
    await once(child, 'exit');
  });
  expect([await stored(), await traces()]).toEqual([[], before]);
  expect(await load(tableText('theft.csv'))).toMatchObject({ added: 5 });
});
