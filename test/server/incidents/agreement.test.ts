import { cellSize } from '@machiakari/core/rules/cells';
import { incidentMatcher } from '@machiakari/core/rules/incident-filter';
import { jstDay, jstParts } from '@machiakari/core/time';
import { countCells } from '@machiakari/server/incidents/cells';
import { beginImport, sealImport } from '@machiakari/server/incidents/import-order';
import { followIncidents } from '@machiakari/server/incidents/memory/follow';
import { listIncidents } from '@machiakari/server/incidents/queries';
import { presentIncident, selectIncidents } from '@machiakari/server/incidents/rows';
import { tallyIncidents } from '@machiakari/server/incidents/tally';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { storeIncidents } from '../../support/incidents';
import { startTestServer } from '../../support/server';
import { AREAS, correction, filter, NOW, row } from './arbitraries';

let server;
beforeAll(async () => void (server = await startTestServer({ duties: [], clock: () => NOW })));
afterAll(() => server.stop());

async function correct(corrections) {
  const stored = await server.db.selectFrom('incidents').select('id').orderBy('id', 'desc').execute();
  await server.db.transaction().execute(async (tx) => {
    const changed_by = await beginImport(tx);
    for (const [nth, columns] of corrections) {
      const { id } = stored[nth % stored.length];
      await tx
        .updateTable('incidents')
        .set({ ...columns, changed_by })
        .where('id', '=', id)
        .execute();
    }
    await sealImport(tx, changed_by, NOW);
  });
}

function countBy(incidents, keysOf) {
  const counts = new Map();
  for (const key of incidents.flatMap(keysOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

function expectTally(tally, incidents, { radiusKm, area }) {
  const known = (...precisions) =>
    incidents.filter(({ timePrecision }) => precisions.includes(timePrecision));
  const hours = countBy(
    known('minute', 'hour'),
    ({ datedAt }) => jstParts(datedAt).weekday * 24 + jstParts(datedAt).hour,
  );
  const townOf = ({ municipalityCode, town }) => municipalityCode + town;
  expect({
    ...tally,
    byWeekdayHour: tally.byWeekdayHour.flat(),
    byTown: new Map(tally.byTown.map((town) => [townOf(town), town.count])),
  }).toEqual({
    total: incidents.length,
    byCategory: countBy(incidents, ({ category }) => category),
    bySource: countBy(incidents, ({ sourceId }) => sourceId),
    byMonth: countBy(known('minute', 'hour', 'day', 'unknown'), ({ datedAt }) => jstDay(datedAt).slice(0, 7)),
    yearOnly: countBy(known('year'), ({ datedAt }) => jstParts(datedAt).year),
    byWeekdayHour: Array.from({ length: 7 * 24 }, (_, hour) => hours.get(hour) ?? 0),
    unknownHour: known('day', 'year', 'unknown').length,
    byMunicipality: countBy(incidents, ({ municipalityCode }) => municipalityCode),
    byTown: countBy(radiusKm || area?.length === 5 ? incidents : [], townOf),
    byAttribute: countBy(incidents, ({ attributes }) => attributes),
    described: incidents.filter(({ avatarSpec }) => avatarSpec).length,
    byItem: countBy(incidents, ({ avatarSpec }) => avatarSpec?.items.map(({ itemId }) => itemId) ?? []),
  });
}

async function expectAnswers(services, search, stored) {
  const matches = stored
    .filter(incidentMatcher(search, NOW))
    .filter(({ municipalityCode }) => !search.area || AREAS[municipalityCode].includes(search.area));

  const listed = [];
  for (let cursor; cursor !== null;) {
    const page = await listIncidents(services, { ...search, limit: 2 + listed.length, cursor });
    listed.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(listed).toEqual(matches.map(({ id }) => id));

  const size = cellSize(12);
  const cellOf = ({ lat, lng }) => `${Math.floor(lat / size.lat)} ${Math.floor(lng / size.lng)}`;
  const cells = await countCells(services, search, 12);
  expect(cells.map(({ count }) => count).sort()).toEqual([...countBy(matches, cellOf).values()].sort());

  const { fraudCalls, others } = await tallyIncidents(services, search);
  const isCall = ({ attributes }) => attributes.includes('fraud call');
  expectTally(fraudCalls, matches.filter(isCall), search);
  expectTally(
    others,
    matches.filter((incident) => !isCall(incident)),
    search,
  );
}

test("lists, cells and tallies agree with the phone's matcher through imports, corrections and withdrawals", async () => {
  const rows = fc.array(row, { minLength: 1 });
  const corrections = fc.array(fc.tuple(fc.nat(), correction));
  const searches = fc.array(filter, { minLength: 8, maxLength: 8 });
  // The incidents pile up from run to run, so a failure cannot be shrunk.
  await fc.assert(
    fc.asyncProperty(
      rows,
      fc.constantFrom('警視庁', '新宿区'),
      corrections,
      searches,
      async (added, source, corrected, [first, ...rest]) => {
        await storeIncidents(server, added, source);
        await correct(corrected);
        const stored = (
          await selectIncidents(server.db)
            .select('source_id')
            .orderBy('incidents.dated_at', 'desc')
            .orderBy('id', 'desc')
            .execute()
        ).map((one) => ({ ...presentIncident(one), sourceId: one.source_id }));

        const justStarted = { ...server.services, incidents: followIncidents(server.services) };
        await expectAnswers(justStarted, first, stored);
        for (const search of rest) await expectAnswers(server.services, search, stored);
      },
    ),
    { numRuns: 40, endOnFailure: true },
  );
});
