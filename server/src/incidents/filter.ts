import type { Bbox } from '@machiakari/core/geo';
import { sql, type Expression, type RawBuilder } from 'kysely';

type Operand = number | Expression<number>;

export function boxOf([west, south, east, north]: Bbox): RawBuilder<string> {
  return sql`box(point(${west}, ${south}), point(${east}, ${north}))`;
}

/** The exact test of a circle against `incidents`: its own spot, or any town that it lists. */
export function withinKm(lat: Operand, lng: Operand, radiusKm: Operand): RawBuilder<boolean> {
  return sql`(haversine_km(${lat}, ${lng}, incidents.lat, incidents.lng) <= ${radiusKm}
    or incidents.towns is not null and exists (
      select from jsonb_to_recordset(incidents.towns) as listed (lat float8, lng float8)
      where haversine_km(${lat}, ${lng}, listed.lat, listed.lng) <= ${radiusKm}))`;
}
