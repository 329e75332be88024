import { LIMITS } from '@machiakari/core/limits';
import { sql } from 'kysely';
import type { Db } from '../db/connect';

/** The columns that decide which watches an incident matches. */
const MATCHED_BY = ['lat', 'lng', 'towns', 'category', 'withdrawn', 'city_code'];
const matchedBy = (prefix = '') => sql.join(MATCHED_BY.map((column) => sql.ref(prefix + column)));

/**
 * Brings `news` up to an import. Returns the incidents that members may have to be told of: those that are new, and
 * recent ones whose place or category it corrected.
 *
 * Imports may be taken in any order, and at the same time. So a change to what is not news is recorded too while an
 * earlier import is unmatched: that one may be about to record the incident as it was.
 */
export async function recordNews(tx: Db, importId: number): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    with this as (select * from imports where id = ${importId}), recorded as (
      insert into news (id, added_seq, changed_seq, worth_telling, ingested_at, extent, was_news, ${matchedBy()})
      select incidents.id, (select seq from imports where id = added_by), this.seq, is_news,
        ingested_at, extent, is_news, lat, lng, towns, category, status = 'withdrawn',
        case when location_precision = 'city' then municipality_code end
      from incidents, this
      where changed_by = ${importId} and (is_news or added_by <> changed_by and (
        (select true from news where news.id = incidents.id)
        or exists (select from imports where not matched and seq < (select seq from this))))
      order by incidents.id
      on conflict (id) do update set
        (${matchedBy()}) = (${matchedBy('excluded.')}), extent = excluded.extent,
        changed_seq = excluded.changed_seq, was_news = news.was_news or excluded.was_news,
        worth_telling = excluded.worth_telling
          and (not news.was_news or (${matchedBy('news.')}) is distinct from (${matchedBy('excluded.')}))
      where news.changed_seq < excluded.changed_seq
      returning *
    )
    select recorded.id from recorded, this
    where worth_telling and not withdrawn
      and ingested_at >= this.finished_at - make_interval(days => ${LIMITS.historyDays})`.execute(tx);
  return rows.map(({ id }) => id);
}
