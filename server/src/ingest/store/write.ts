import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/connect';
import { PLACE_COLUMNS, REPORT_COLUMNS } from './content';

export interface Stamp {
  importId: number;
  now: Date;
}

const STATED_DATE = sql`staged.occurred_at, staged.year_start, staged.published_at`;
const COPIED_COLUMNS = sql.raw(
  ['source_key', 'is_news', 'content_hash', ...PLACE_COLUMNS, ...REPORT_COLUMNS].join(),
);

function insertFrom(table: string, { importId, now }: Stamp) {
  return sql`
    insert into incidents (source_id, added_by, changed_by, ingested_at, dated_at, ${COPIED_COLUMNS})
    select sources.id, ${importId}, ${importId}, ${now}, coalesce(${STATED_DATE}, ${now}), ${COPIED_COLUMNS}
    from ${sql.table(table)} as staged join sources on sources.name = staged.source_name`;
}

export async function insertNew(tx: Db, stamp: Stamp): Promise<void> {
  await sql`
    ${insertFrom('staged', stamp)}
    where lat is not null and not exists (select from matched where matched.ordinal = staged.ordinal)
    order by ordinal`.execute(tx);
}

/** Inserts the bulk rows of a batch whose keys are new, and stages the rest. */
export async function insertEarly(tx: Db, batch: Expression<unknown>, stamp: Stamp): Promise<void> {
  await sql`
    with batch as (${batch}), inserted as (
      ${insertFrom('batch', stamp)} where bulk order by ordinal
      on conflict (source_id, source_key) do nothing returning source_key
    )
    insert into staged select * from batch
    where ordinal not in (
      select min(ordinal) from batch group by source_key having source_key in (select source_key from inserted))`.execute(
    tx,
  );
}

/**
 * A change makes the row be matched against watches again, so it stays news only while the record itself is. It
 * becomes news only where the original arrives after a later word on it, never by being published again.
 */
export async function updateChanged(tx: Db, { importId }: Stamp): Promise<void> {
  const report = REPORT_COLUMNS.map(sql.ref).map((column) => sql`${column} = staged.${column}`);
  const place = PLACE_COLUMNS.map(sql.ref).map(
    (column) =>
      sql`${column} = case when staged.lat is null then incidents.${column} else staged.${column} end`,
  );
  await sql`
    update incidents set ${sql.join([...report, ...place])},
      content_hash = staged.content_hash,
      changed_by = ${importId},
      dated_at = coalesce(${STATED_DATE}, incidents.ingested_at),
      is_news = staged.is_news and (incidents.is_news or (staged.published_at < incidents.published_at) is true)
    from matched join staged using (ordinal)
    where matched.outcome in ('updated', 'repeated') and incidents.id = matched.id`.execute(tx);
}

export async function withdraw(tx: Db, ids: number[], { importId, now }: Stamp): Promise<void> {
  await tx
    .updateTable('incidents')
    .set({ status: 'withdrawn', status_note: null, status_at: now, changed_by: importId })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}
