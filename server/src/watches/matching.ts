import { sql, type RawBuilder } from 'kysely';
import { withinKm } from '../incidents/filter';

/** No degree is longer than 111.2 km, so this settles most matches without trigonometry. */
const WELL_INSIDE = sql`point(watches.center_lng, watches.center_lat) <-> point(incidents.lng, incidents.lat)
  <= watches.radius_km / 111.2`;

// In this file `news` goes by the name `incidents`, so that the circle is tested exactly as a search tests it.
const IN_CIRCLE = sql`(watches.reach && incidents.extent and (${WELL_INSIDE}
  or ${withinKm(sql.ref('watches.center_lat'), sql.ref('watches.center_lng'), sql.ref('watches.radius_km'))}))`;

const WANTED = sql`(cardinality(watches.categories) = 0 or incidents.category = any(watches.categories))`;

const SEEN_SEQ = sql`coalesce((select seen_seq from watch_visits where watch_id = watches.id), watches.created_seq)`;

/**
 * For a `from` clause: each of these incidents beside every watch that it matches, as `incidents` and `watches`. It is
 * fastest when only columns that the index `watches_by_reach` includes are used.
 */
export function matchesOf(incidentIds: number[]): RawBuilder<unknown> {
  // Neighbouring incidents match the same watches, so taken in order of place they find them still in memory.
  return sql`(select * from news where id = any(${incidentIds}) order by round(lng * 5), lat) as incidents
    cross join lateral (
      select * from watches where ${WANTED} and ${IN_CIRCLE}
      union all
      select * from watches
      where incidents.city_code is not null and watches.city_codes @> array[incidents.city_code]
        and ${WANTED} and not ${IN_CIRCLE}
    ) as watches`;
}

/**
 * For a `from` clause within a query on `watches`: the matches that came after the watch was last opened. Nothing is
 * stored per match, so an edit, a correction or a withdrawal cannot leave a count wrong.
 */
export const UNSEEN_MATCHES = sql`news as incidents
  where incidents.was_news and not incidents.withdrawn and ${WANTED} and (
    int8range(incidents.added_seq, incidents.added_seq + 1) && int8range(${SEEN_SEQ} + 1, null) and ${IN_CIRCLE}
    or incidents.added_seq > ${SEEN_SEQ} and incidents.city_code = any(watches.city_codes))`;
