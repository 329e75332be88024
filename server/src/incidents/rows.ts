import type { Incident } from '@machiakari/core/api/incidents';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../db/connect';

/** Starts a query for whole incidents, withdrawn ones included. Join and narrow it, then call `presentIncident`. */
export function selectIncidents(db: Db) {
  return db
    .selectFrom('incidents')
    .select([
      'incidents.id',
      'incidents.category',
      'incidents.title',
      'incidents.summary',
      'incidents.occurred_at',
      'incidents.time_precision',
      'incidents.published_at',
      'incidents.ingested_at',
      'incidents.dated_at',
      'incidents.lat',
      'incidents.lng',
      'incidents.location_precision',
      'incidents.prefecture',
      'incidents.municipality',
      'incidents.municipality_code',
      'incidents.town',
      'incidents.place_en',
      'incidents.towns',
      'incidents.source_url',
      'incidents.avatar_spec',
      'incidents.attributes',
      'incidents.status',
      'incidents.status_note',
      'incidents.status_at',
      sql<string>`(select name from sources where sources.id = incidents.source_id)`.as('source_name'),
    ]);
}

export type StoredIncident = InferResult<ReturnType<typeof selectIncidents>>[number];

export function presentIncident(row: StoredIncident): Incident {
  return {
    id: String(row.id),
    category: row.category,
    title: row.title,
    summary: row.summary,
    occurredAt: row.occurred_at?.toISOString() ?? null,
    timePrecision: row.time_precision,
    publishedAt: (row.published_at ?? row.ingested_at).toISOString(),
    publishedKnown: row.published_at !== null,
    ingestedAt: row.ingested_at.toISOString(),
    datedAt: row.dated_at.toISOString(),
    lat: row.lat,
    lng: row.lng,
    locationPrecision: row.location_precision,
    prefecture: row.prefecture,
    municipality: row.municipality,
    municipalityCode: row.municipality_code,
    town: row.town,
    placeEn: row.place_en,
    towns: row.towns ?? [],
    sourceName: row.source_name,
    sourceUrl: row.source_url,
    avatarSpec: row.avatar_spec,
    attributes: row.attributes,
    status: row.status,
    statusNote: row.status_note,
    statusAt: row.status_at?.toISOString() ?? null,
  };
}

/** The row id that a public id stands for, or null for text that cannot be one. */
export function incidentRowId(id: string): number | null {
  return /^[1-9]\d{0,14}$/.test(id) ? Number(id) : null;
}
