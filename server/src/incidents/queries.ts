import { instantSchema, type Page, type PageQuery } from '@machiakari/core/api/common';
import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Incident } from '@machiakari/core/api/incidents';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { readCursor, toPage } from '../db/paging';
import type { Services } from '../services';
import { filterSql } from './filter';
import { incidentRowId, presentIncident, selectIncidents } from './rows';

const cursorKey = z.tuple([instantSchema, z.number().int()]);

export async function listIncidents(
  { db, clock }: Services,
  query: IncidentFilter & PageQuery,
): Promise<Page<Incident>> {
  const after = readCursor(query.cursor, cursorKey);
  const rows = await selectIncidents(db)
    .where(filterSql(query, clock()))
    .where(
      after ? sql<boolean>`(incidents.dated_at, incidents.id) < (${after[0]}, ${after[1]})` : sql.lit(true),
    )
    .orderBy('incidents.dated_at', 'desc')
    .orderBy('incidents.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, (row) => [row.dated_at, row.id], presentIncident);
}

/** Null for an incident that never existed or has been withdrawn. */
export async function findIncident(db: Db, id: string): Promise<Incident | null> {
  const rowId = incidentRowId(id);
  if (rowId === null) return null;
  const row = await selectIncidents(db)
    .where('id', '=', rowId)
    .where('status', '<>', 'withdrawn')
    .executeTakeFirst();
  return row ? presentIncident(row) : null;
}
