import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { bboxAround, type Bbox } from '@machiakari/core/geo';
import { periodOf, wholeYearsEnd } from '@machiakari/core/rules/incident-dates';
import { attributeChoices, keywordsOf } from '@machiakari/core/rules/incident-filter';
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

const SEARCHED_TEXT = sql`lower(normalize(incidents.title || ' ' || incidents.summary || ' ' || incidents.prefecture
  || incidents.municipality || coalesce(incidents.town, ''), NFKC))`;

/** The one condition on `incidents` behind lists, cells, counts and statistics. */
export function filterSql(filter: IncidentFilter, now: Date): RawBuilder<boolean> {
  const { bbox, lat, lng, radiusKm, area, categories } = filter;
  const { start, end } = periodOf(filter, now);
  const yearsEnd = wholeYearsEnd(filter);
  const all = [sql`incidents.status <> 'withdrawn'`];

  if (start) all.push(sql`incidents.dated_at >= ${start}`);
  if (end) all.push(sql`incidents.dated_at < ${end}`);
  if (yearsEnd) all.push(sql`(incidents.time_precision <> 'year' or incidents.dated_at < ${yearsEnd})`);
  if (categories?.length) all.push(sql`incidents.category = any(${categories})`);
  if (area)
    all.push(sql`incidents.municipality_code between ${area.padEnd(5, '0')} and ${area.padEnd(5, '9')}`);
  if (bbox) {
    all.push(sql`incidents.extent && ${boxOf(bbox)}
      and incidents.lng between ${bbox[0]} and ${bbox[2]} and incidents.lat between ${bbox[1]} and ${bbox[3]}`);
  }
  if (lat !== undefined && lng !== undefined && radiusKm !== undefined) {
    all.push(
      sql`incidents.extent && ${boxOf(bboxAround({ lat, lng }, radiusKm))}`,
      withinKm(lat, lng, radiusKm),
    );
  }
  for (const choice of attributeChoices(filter.attributes)) all.push(sql`incidents.attributes && ${choice}`);
  for (const word of keywordsOf(filter.q)) all.push(sql`strpos(${SEARCHED_TEXT}, ${word}) > 0`);

  return sql`(${sql.join(all, sql` and `)})`;
}
