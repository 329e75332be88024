import { pointAway } from '@machiakari/core/geo';
import { cellSize, MOST_CELLS } from '@machiakari/core/rules/cells';
import { SECOND_MS } from '@machiakari/core/time';
import { codeRangeOf } from '@machiakari/server/incidents/area-codes';
import { beginImport, sealImport } from '@machiakari/server/incidents/import-order';
import { scan } from '@machiakari/server/incidents/memory/scan';
import { allAreas, liesIn } from '@machiakari/server/places/areas';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { SHINJUKU, storeIncidents } from '../../support/incidents';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => void (server = await startTestServer({ duties: ['api'] })));
afterAll(() => server.stop());

const cellsOf = async (query) => (await server.guest.get('/incidents/cells', query)).body.items;
const totalOf = async (categories) => (await cellsOf({ categories, zoom: 0 }))[0]?.count ?? 0;

test('a view with too many cells is counted on the finest grid that fits, in under 30 KB', async () => {
  const spots = Array.from({ length: 1500 }, (_, n) => pointAway(SHINJUKU, Math.sqrt(n), n * 137.5));
  await storeIncidents(
    server,
    spots.map((spot) => ({ ...spot, category: 'theft' })),
  );
  const filled = ({ lat, lng }) =>
    new Set(spots.map((spot) => `${Math.floor(spot.lat / lat)} ${Math.floor(spot.lng / lng)}`)).size;
  let zoom = 22;
  while (filled(cellSize(zoom)) > MOST_CELLS) zoom--;

  const cells = await cellsOf({ categories: 'theft', zoom: 22 });
  expect(cells).toHaveLength(filled(cellSize(zoom)));
  expect(cells).toEqual(await cellsOf({ categories: 'theft', zoom }));
  expect(JSON.stringify(cells).length).toBeLessThan(30_000);
});

test('an import shows only once it commits, also when a later one has overtaken it', async () => {
  const [id] = await storeIncidents(server, [{ category: 'fire' }]);
  await server.db.transaction().execute(async (tx) => {
    const changed_by = await beginImport(tx);
    await tx.updateTable('incidents').set({ category: 'drugs', changed_by }).where('id', '=', id).execute();
    await storeIncidents(server, [{ category: 'fire' }]);
    expect([await totalOf('fire'), await totalOf('drugs')]).toEqual([2, 0]);
    await sealImport(tx, changed_by, new Date());
  });
  expect([await totalOf('fire'), await totalOf('drugs')]).toEqual([1, 1]);
});

test('among imports and searches at once, each search sees the import before it, and none twice', async () => {
  const publishers = ['a', 'b', 'c', 'd'].map(async (category) => {
    for (let count = 1; count <= 5; count++) {
      await storeIncidents(server, [{ category }]);
      expect(await totalOf(category)).toBe(count);
    }
  });
  await Promise.all(publishers);
});

test('a long search lets other work in, and is refused once its time is up', async () => {
  await storeIncidents(
    server,
    Array.from({ length: 20 }, (_, day) => ({ occurred_at: new Date(2020, 0, 1 + day) })),
  );
  const snapshot = await server.services.incidents();
  let [ms, visits, visitsBeforeOtherWork] = [0, 0, null];
  const now = vi.spyOn(performance, 'now').mockImplementation(() => ms);
  onTestFinished(() => now.mockRestore());

  setImmediate(() => (visitsBeforeOtherWork = visits));
  const search = scan(
    snapshot,
    {},
    () => new Date(ms),
    () => void (ms = ++visits * SECOND_MS),
  );
  await expect(search).rejects.toMatchObject({ status: 429, code: 'search_too_slow' });
  expect([visitsBeforeOtherWork, visits]).toEqual([1, 11]);
});

test('a database that has been put back to an earlier state is read afresh', async () => {
  await storeIncidents(server, [{ category: 'weapons' }]);
  const [id] = await storeIncidents(server, [{ category: 'weapons' }]);
  expect(await totalOf('weapons')).toBe(2);
  await server.services.pool.query(`
    delete from incidents where id = ${id};
    delete from imports where seq = (select max(seq) from imports)`);
  expect(await totalOf('weapons')).toBe(1);
});

test("every area's range of codes holds what lies in it and nothing else", () => {
  const municipalities = allAreas().filter(({ parent }) => parent);
  const wrong = allAreas().filter((area) => {
    const [first, last] = codeRangeOf(area.code);
    return municipalities.some((one) => (one.code >= first && one.code <= last) !== liesIn(one, area));
  });
  expect(wrong.map(({ name }) => name)).toEqual([]);
});
