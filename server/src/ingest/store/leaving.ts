import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { OperatorError } from '../../operator-error';

/** An edition that lacks more than this is more likely a partial download than a revision. */
const TOLERATED_LOSS_PERCENT = 10;

/**
 * Gives each staged key the row that was stored under a former one. Returns the ids of those left over, which are
 * duplicates of it. A key that the file still uses is nobody's former key.
 */
export async function inheritFormerKeys(tx: Db): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    with former as (
      select distinct on (incidents.id) incidents.id, incidents.source_id, incidents.status, staged.source_key
      from staged
      join sources on sources.name = staged.source_name
      cross join unnest(staged.former_keys) as former_key
      join incidents on incidents.source_id = sources.id and incidents.source_key = former_key
      where not exists (
        select from staged as other where other.source_name = staged.source_name and other.source_key = former_key)
      order by incidents.id, staged.ordinal
    ), judged as (
      select *, row_number() over (partition by source_id, source_key order by status = 'withdrawn', id) = 1
        and not exists (
          select from incidents where source_id = former.source_id and source_key = former.source_key) as inherits
      from former
    ), renamed as (
      update incidents set source_key = judged.source_key from judged where judged.id = incidents.id and inherits
    )
    select id from judged where not inherits and status <> 'withdrawn'`.execute(tx);
  return rows.map(({ id }) => id);
}

/** The ids of the stored rows that the staged editions lack. Refuses a heavy loss, unless told to replace. */
export async function missingFromEditions(tx: Db, replace: boolean): Promise<number[]> {
  const { rows } = await sql<{ name: string; edition: string; stored: number; missing: number[] | null }>`
    select sources.name, editions.edition, count(*) as stored,
      json_agg(incidents.id) filter (where staged.ordinal is null) as missing
    from (select distinct source_name, edition from staged where edition is not null) as editions
    join sources on sources.name = editions.source_name
    join incidents on incidents.source_id = sources.id and incidents.edition = editions.edition
    left join staged on staged.source_name = editions.source_name and staged.source_key = incidents.source_key
    where incidents.status <> 'withdrawn'
    group by 1, 2`.execute(tx);

  return rows.flatMap(({ name, edition, stored, missing }) => {
    if (missing && !replace && missing.length * 100 > stored * TOLERATED_LOSS_PERCENT) {
      throw new OperatorError(
        `This edition lacks ${missing.length} of the ${stored} stored rows of ${name}, ${edition}, which is over ` +
          `${TOLERATED_LOSS_PERCENT}%. If the file is whole, import it with --replace to withdraw them.`,
      );
    }
    return missing ?? [];
  });
}
