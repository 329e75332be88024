import type { SourceState } from '@machiakari/core/api/sources';
import { DAY_MS, MINUTE_MS } from '@machiakari/core/time';
import type { Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { BUILT_IN, type Definition } from './definitions';
import type { SourceTables } from './tables';

/** No fetch for this long after one was due means that no worker is running. */
const OVERDUE_MS = 15 * MINUTE_MS;

const COLUMNS = [
  'id',
  'definition',
  'address',
  'enabled_at',
  'due_at',
  'barred_until',
  'succeeded_at',
  'heard_at',
  'failure',
] as const;
type Row = Pick<Selectable<SourceTables['source_schedules']>, (typeof COLUMNS)[number]>;

/** A source that can be fetched, and how that is going. */
export interface Schedule {
  definition: Definition;
  enabledAt: Date | null;
  heardAt: Date | null;
  newestAt: Date | null;
  checkedAt: Date | null;
  dueAt: Date | null;
  barredUntil: Date | null;
  /** For the operator alone: it may hold addresses and internal errors. */
  failure: string | null;
}

/** Undefined for a built-in source that this release does not have. */
export function definitionOf(row: Pick<Row, 'id' | 'definition' | 'address'>): Definition | undefined {
  const definition = row.definition ?? BUILT_IN.find(({ id }) => id === row.id);
  return definition && { ...definition, address: row.address ?? definition.address };
}

export function stateOfSchedule(schedule: Schedule, now: Date): Exclude<SourceState, 'past'> | 'disabled' {
  const { definition, enabledAt, checkedAt, newestAt, heardAt, failure } = schedule;
  if (!enabledAt) return 'disabled';
  const since = (...times: (Date | null)[]) => now.getTime() - Math.max(...times.map(Number));
  if (failure || since(checkedAt, enabledAt) > definition.everyMinutes * MINUTE_MS + OVERDUE_MS)
    return 'failing';
  if (!checkedAt || checkedAt < enabledAt) return 'waiting';
  const quiet = newestAt || heardAt ? since(newestAt, heardAt) : since(enabledAt);
  return quiet > definition.quietDays * DAY_MS ? 'stale' : 'current';
}

async function newestRecords(db: Db, names: string[]): Promise<Map<string, Date | null>> {
  const rows = await db
    .selectFrom('source_holdings')
    .innerJoin('sources', 'sources.id', 'source_id')
    .select(({ fn }) => ['name', fn.max('newest_at').as('newest')])
    .where('name', 'in', names)
    .where('facet', '=', 'category')
    .groupBy('name')
    .execute();
  return new Map(rows.map(({ name, newest }) => [name, newest]));
}

/** The built-in sources, then the operator's own. */
export async function listSchedules(db: Db): Promise<Schedule[]> {
  const rows = await db.selectFrom('source_schedules').select(COLUMNS).orderBy('id').execute();
  const all = [...BUILT_IN, ...rows.flatMap((row) => definitionOf(row) ?? [])];
  const definitions = [...new Map(all.map((definition) => [definition.id, definition])).values()];
  const newest = await newestRecords(
    db,
    definitions.map(({ options }) => options.sourceName),
  );

  return definitions.map((definition) => {
    const row = rows.find(({ id }) => id === definition.id);
    return {
      definition,
      enabledAt: row?.enabled_at ?? null,
      heardAt: row?.heard_at ?? null,
      newestAt: newest.get(definition.options.sourceName) ?? null,
      checkedAt: row?.succeeded_at ?? null,
      dueAt: row?.enabled_at ? row.due_at : null,
      barredUntil: row?.barred_until ?? null,
      failure: row?.failure ?? null,
    };
  });
}
