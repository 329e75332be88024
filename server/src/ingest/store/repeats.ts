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

/**
 * Leaves the last staged record of each key. If any of them stood for a row of the file, the one that is left does.
 * Returns the number of rows that then stand for nothing.
 */
export async function dropSuperseded(tx: Db): Promise<number> {
  const { rows } = await sql<{ repeats: number; superseded: number }>`
    select count(*) as repeats, coalesce(sum(greatest(counted - 1, 0)), 0)::bigint as superseded
    from (
      select count(*) filter (where counted) as counted from staged group by source_key, source_name having count(*) > 1
    ) as repeated`.execute(tx);
  const { repeats, superseded } = rows[0]!;
  if (repeats === 0) return 0;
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
  return superseded;
}
