import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/** Within an edition, identical rows are separate incidents: the second becomes `key#2`, and so on. */
export async function numberRepeats(tx: Db): Promise<void> {
  await sql`
    update staged set source_key = source_key || '#' || repeat
    from (
      select ordinal, row_number() over (partition by source_key, source_name, document order by ordinal) as repeat
      from staged where edition is not null
    ) as numbered
    where numbered.ordinal = staged.ordinal and repeat > 1`.execute(tx);
}

/** Leaves the last staged record of each key. If any of them stood for a row of the file, the one that is left does. */
export async function dropSuperseded(tx: Db): Promise<void> {
  const { rows } =
    await sql`select from staged group by source_key, source_name having count(*) > 1 limit 1`.execute(tx);
  if (rows.length === 0) return;
  await sql`
    with ranked as (
      select ordinal, bool_or(counted) over same_key as any_counted,
        row_number() over (same_key order by case when versioned then published_at end desc, ordinal desc) as rank
      from staged window same_key as (partition by source_key, source_name)
    ), kept as (
      update staged set counted = true from ranked
      where ranked.ordinal = staged.ordinal and rank = 1 and any_counted and not counted
    )
    delete from staged using ranked where ranked.ordinal = staged.ordinal and rank > 1`.execute(tx);
}
