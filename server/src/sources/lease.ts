import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@machiakari/core/time';
import { sql, type Updateable } from 'kysely';
import type { ImportParts } from '../ingest/pipeline';
import type { SourceTables } from './tables';

/** How long a killed process keeps a source from the others. */
const LEASE_MS = 45 * SECOND_MS;
const RENEWAL_MS = 10 * SECOND_MS;

function isFree(now: Date, onlyIfDue: boolean) {
  return sql<boolean>`enabled_at is not null
    and (greatest(leased_until, barred_until, case when ${onlyIfDue} then due_at end) > ${now}) is not true`;
}

export async function dueSources({ db, clock }: ImportParts): Promise<string[]> {
  const rows = await db.selectFrom('source_schedules').select('id').where(isFree(clock(), true)).execute();
  return rows.map(({ id }) => id);
}

/**
 * Makes an enabled source this process's alone to fetch, until `release`. Undefined if it cannot be had. `lost` fires
 * if the source is disabled meanwhile, or another process has taken it over.
 */
export async function takeLease({ db, clock }: ImportParts, id: string, onlyIfDue: boolean) {
  const lease = randomUUID();
  const renewal = () => ({ lease, leased_until: new Date(clock().getTime() + LEASE_MS) });
  const source = db.updateTable('source_schedules').where('id', '=', id);
  const row = await source.set(renewal()).where(isFree(clock(), onlyIfDue)).returningAll().executeTakeFirst();
  if (!row) return undefined;

  const held = source.where('lease', '=', lease);
  const lost = new AbortController();
  const timer = setInterval(() => {
    held
      .set(renewal())
      .executeTakeFirst()
      .then(
        ({ numUpdatedRows }) => numUpdatedRows || lost.abort(),
        // Without the database the fetch fails by itself, and the next renewal may be in time.
        () => {},
      );
  }, RENEWAL_MS);

  return {
    row,
    lost: lost.signal,
    async release(outcome: Updateable<SourceTables['source_schedules']>) {
      clearInterval(timer);
      await held.set({ ...outcome, lease: null, leased_until: null }).execute();
    },
  };
}
