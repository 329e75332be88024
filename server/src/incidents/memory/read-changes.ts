import { setImmediate } from 'node:timers/promises';
import { refusals } from '@machiakari/core/refusal';
import { sql } from 'kysely';
import type { Database, Db } from '../../db/connect';
import { latestSeq } from '../import-order';
import { applyChanges, Changes } from './days';
import { CHANGED_ROWS, noteRow, type ChangedRow } from './encode';
import type { Snapshot } from './snapshot';

const BATCH_ROWS = 500;
/** Changes take several times the memory of the days that they become, so a long read applies them as it goes. */
const BATCHES_HELD = 400;

async function changedSince(tx: Db, seq: number) {
  if (seq === 0) return sql`true`;
  const imports = await tx.selectFrom('imports').select('id').where('seq', '>', seq).execute();
  return sql`changed_by = any(${imports.map(({ id }) => id)})`;
}

/** The snapshot after all that has been committed since. */
export function readChanges({ db, pool }: Database, snapshot: Snapshot): Promise<Snapshot> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const seq = await latestSeq(tx);
      await sql`declare changed no scroll cursor for ${CHANGED_ROWS} where ${await changedSince(tx, snapshot.seq)}`.execute(
        tx,
      );

      let { days } = snapshot;
      let changes = new Changes();
      const fetchBatch = async () =>
        (await sql<ChangedRow>`fetch ${sql.lit(BATCH_ROWS)} from changed`.execute(tx)).rows;
      const note = (rows: ChangedRow[]) => rows.forEach((row) => noteRow(changes, row, snapshot));

      let batch = await fetchBatch();
      for (let count = 1; batch.length === BATCH_ROWS; count++) {
        // A server that is told to stop must not wait for a whole table.
        if (pool.ending) throw refusals.unavailable();
        // PostgreSQL prepares the next batch while this one is noted.
        [batch] = await Promise.all([fetchBatch(), setImmediate(batch).then(note)]);
        if (count % BATCHES_HELD === 0) [days, changes] = [await applyChanges(days, changes), new Changes()];
      }
      note(batch);
      return { ...snapshot, seq, days: await applyChanges(days, changes) };
    });
}
