import { instantSchema, type Page, type PageQuery } from '@machiakari/core/api/common';
import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Incident } from '@machiakari/core/api/incidents';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { readCursor, toPage } from '../db/paging';
import type { Services } from '../services';
import { scan } from './memory/scan';
import { incidentRowId, presentIncident, selectIncidents } from './rows';

const cursorKey = z.tuple([instantSchema, z.number().int()]);

interface Position {
  datedMs: number;
  id: number;
}

const newestFirst = (a: Position, b: Position) => b.datedMs - a.datedMs || b.id - a.id;

async function firstMatches(services: Services, filter: IncidentFilter, after: Position, wanted: number) {
  const snapshot = await services.incidents();
  const days = snapshot.days.filter(({ startMs }) => startMs <= after.datedMs);
  let found: Position[] = [];
  let oldestMs = -Infinity;
  await scan({ ...snapshot, days }, filter, services.clock, ({ datedMs, id }, rows) => {
    for (const row of rows) {
      if (datedMs[row]! < oldestMs) continue;
      const position = { datedMs: datedMs[row]!, id: id[row]! };
      if (newestFirst(after, position) >= 0 || found.push(position) < 2 * wanted) continue;
      found = found.sort(newestFirst).slice(0, wanted);
      oldestMs = found[wanted - 1]!.datedMs;
    }
    return found.length >= wanted;
  });
  return found.sort(newestFirst).slice(0, wanted);
}

/** Finds the page in memory, so the database is only ever asked for rows by their ids. */
export async function listIncidents(
  services: Services,
  query: IncidentFilter & PageQuery,
): Promise<Page<Incident>> {
  const [dated, id = 0] = readCursor(query.cursor, cursorKey) ?? [];
  const after = { datedMs: dated ? Date.parse(dated) : Infinity, id };
  const { items: ids, nextCursor } = toPage(
    await firstMatches(services, query, after, query.limit + 1),
    query.limit,
    (position) => [new Date(position.datedMs), position.id],
    (position) => position.id,
  );
  return { items: await fetchIncidents(services.db, ids), nextCursor };
}

/** In the order of the ids, without any that has been withdrawn. */
async function fetchIncidents(db: Db, ids: number[]): Promise<Incident[]> {
  if (ids.length === 0) return [];
  const rows = await selectIncidents(db)
    .where(sql<boolean>`id = any(${ids})`)
    .where('status', '<>', 'withdrawn')
    .execute();
  const byId = new Map(rows.map((row) => [row.id, presentIncident(row)]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** Null for an incident that never existed or has been withdrawn. */
export async function findIncident(db: Db, id: string): Promise<Incident | null> {
  const rowId = incidentRowId(id);
  return (await fetchIncidents(db, rowId === null ? [] : [rowId]))[0] ?? null;
}
