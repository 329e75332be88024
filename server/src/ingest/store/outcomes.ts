import type { LocationPrecision } from '@machiakari/core/api/incidents';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { noteSkipped, type ImportSummary } from '../summary';

const SKIP_REASONS = {
  repeated: 'the same incident as another row',
  outdated: 'an older version of a stored record',
  // Stored out of sight, so that the original changes nothing if it arrives later.
  forestalled: 'withdraws a record that was never stored',
  unplaced: 'withdraws a record that was never stored',
};

export type Outcome = 'added' | 'updated' | 'unchanged' | keyof typeof SKIP_REASONS;

interface OutcomeCount {
  outcome: Outcome;
  precision: LocationPrecision;
  counted: number;
  withdrawn: number;
}

/** Pairs the staged rows with their stored ones, in the temporary table `matched`. */
export async function matchStored(tx: Db, importId?: number): Promise<OutcomeCount[]> {
  await sql`
    create temporary table matched on commit drop as
    select staged.ordinal, incidents.id, incidents.location_precision, incidents.status,
      case
        when incidents.added_by = ${importId ?? null} then 'repeated'
        when staged.versioned and staged.published_at < incidents.published_at
          -- The row may be a follow-up's stand-in, which is later than its original without being a newer version.
          and (staged.former_keys[1] is null or incidents.status = 'withdrawn') then 'outdated'
        when (staged.content_hash, staged.status) = (incidents.content_hash, incidents.status) then 'unchanged'
        else 'updated'
      end as outcome
    from staged
    join sources on sources.name = staged.source_name
    join incidents on incidents.source_id = sources.id and incidents.source_key = staged.source_key`.execute(
    tx,
  );
  await sql`analyze matched`.execute(tx);

  const { rows } = await sql<OutcomeCount>`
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

/** Counts the incidents that this import has inserted so far. */
export async function tallyAdded(tx: Db, importId: number): Promise<OutcomeCount[]> {
  const { rows } = await sql<OutcomeCount>`
    select 'added' as outcome, location_precision as precision, count(*) as counted, 0 as withdrawn
    from incidents where changed_by = ${importId} and added_by = changed_by group by 2`.execute(tx);
  return rows;
}

/** `rows` were staged, and those that have no outcome gave way to a later one with the same key. */
export function summarise(
  summary: ImportSummary,
  tallies: OutcomeCount[],
  { rows, leaving }: { rows: number; leaving: number },
): void {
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
  noteSkipped(
    summary,
    SKIP_REASONS.repeated,
    tallies.reduce((left, { counted }) => left - counted, rows),
  );
}
