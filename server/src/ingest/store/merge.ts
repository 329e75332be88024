import type { LocationPrecision } from '@machiakari/core/api/incidents';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { beginImport, sealImport } from '../../incidents/import-order';
import { noteSkipped, type ImportSummary } from '../summary';
import { inheritFormerKeys, missingFromEditions } from './leaving';
import { dropSuperseded, numberRepeats } from './repeats';
import type { Staging } from './staging';
import { insertNew, updateChanged, withdraw } from './write';

const SKIP_REASONS = {
  outdated: 'an older version of a stored record',
  // Kept out of sight, so that the original changes nothing if it arrives later.
  forestalled: 'withdraws a record that was never stored',
  unplaced: 'withdraws a record that was never stored',
};

interface Tally {
  outcome: 'added' | 'updated' | 'unchanged' | keyof typeof SKIP_REASONS;
  precision: LocationPrecision;
  counted: number;
  withdrawn: number;
}

/** Brings the stored incidents in line with the staged rows, and completes the summary. */
export async function mergeStaged(
  tx: Db,
  staging: Staging,
  summary: ImportSummary,
  { clock, replace = false }: { clock: () => Date; replace?: boolean },
): Promise<void> {
  await sql`set local work_mem = '64MB'`.execute(tx);
  if (staging.hasEditions) await numberRepeats(tx);
  await lockSources(tx);
  const duplicates = staging.hasFormerKeys ? await inheritFormerKeys(tx) : [];
  noteSkipped(summary, 'the same incident as another row', await dropSuperseded(tx));
  const leaving = duplicates.concat(staging.hasEditions ? await missingFromEditions(tx, replace) : []);

  const tallies = await matchStored(tx);
  count(summary, tallies, leaving.length);
  const hasNew = tallies.some(({ outcome }) => outcome === 'added' || outcome === 'forestalled');
  const hasChanged = tallies.some(({ outcome }) => outcome === 'updated');
  // Feeds are polled every minute, and most polls must wake nobody.
  if (!hasNew && !hasChanged && leaving.length === 0) return;

  const stamp = { importId: await beginImport(tx), now: clock() };
  if (leaving.length > 0) await withdraw(tx, leaving, stamp);
  if (hasChanged) await updateChanged(tx, stamp);
  if (hasNew) await insertNew(tx, stamp);
  await sealImport(tx, stamp.importId, clock());
}

/** Imports of one source take turns from here on. All go through the names in one order, so none can deadlock. */
async function lockSources(tx: Db): Promise<void> {
  const { rows } = await sql<{ name: string }>`select distinct source_name as name from staged`.execute(tx);
  const names = rows.map(({ name }) => name);
  await sql`
    insert into sources (name) select unnest(${names}::text[]) except select name from sources order by 1
    on conflict do nothing`.execute(tx);
  await sql`select from sources where name = any(${names}) order by name for no key update`.execute(tx);
}

/** Pairs the staged rows with their stored ones, in the temporary table `matched`. */
async function matchStored(tx: Db): Promise<Tally[]> {
  await sql`
    create temporary table matched on commit drop as
    select staged.ordinal, incidents.id, incidents.location_precision, incidents.status,
      case
        when staged.versioned and staged.published_at < incidents.published_at then 'outdated'
        when (staged.content_hash, staged.status) = (incidents.content_hash, incidents.status) then 'unchanged'
        else 'updated'
      end as outcome
    from staged
    join sources on sources.name = staged.source_name
    join incidents on incidents.source_id = sources.id and incidents.source_key = staged.source_key`.execute(
    tx,
  );
  await sql`analyze matched`.execute(tx);

  const { rows } = await sql<Tally>`
    select
      coalesce(outcome, case
        when staged.lat is null then 'unplaced' when staged.status = 'withdrawn' then 'forestalled' else 'added'
      end) as outcome,
      coalesce(staged.location_precision, matched.location_precision) as precision,
      count(*) filter (where counted) as counted,
      count(*) filter (where outcome = 'updated' and staged.status = 'withdrawn' and matched.status <> 'withdrawn')
        as withdrawn
    from staged left join matched using (ordinal)
    group by 1, 2`.execute(tx);
  return rows;
}

function count(summary: ImportSummary, tallies: Tally[], leaving: number): void {
  summary.withdrawn = leaving;
  for (const { outcome, precision, counted, withdrawn } of tallies) {
    summary.withdrawn += withdrawn;
    if (outcome === 'added' || outcome === 'updated' || outcome === 'unchanged') {
      summary[outcome] += counted;
      summary[precision] += counted;
    } else {
      noteSkipped(summary, SKIP_REASONS[outcome], counted);
    }
  }
}
