import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { enqueue } from '../db/jobs';
import { takeTurn } from '../db/locks';
import { announce } from '../db/signals';

/** The job that follows every import, with `{importId}`. */
export const MATCH_TASK = 'match-watches';

/** Returns the id with which this transaction marks the incidents that it adds and changes. */
export async function beginImport(tx: Db): Promise<number> {
  const { id } = await tx.insertInto('imports').defaultValues().returning('id').executeTakeFirstOrThrow();
  return id;
}

/**
 * The last step before commit. The lock is held until the commit, so whoever sees sequence number n also sees all
 * before it, however long any of those imports took.
 */
export async function sealImport(tx: Db, importId: number, now: Date): Promise<void> {
  await enqueue(tx, MATCH_TASK, { importId });
  await announce(tx, 'incidents');
  await takeTurn(tx, 'import-order');
  await tx
    .updateTable('imports')
    .set({ seq: sql`${LATEST_SEQ} + 1`, finished_at: now })
    .where('id', '=', importId)
    .execute();
}

/** The sequence number of the newest committed import, or 0. */
export const LATEST_SEQ = sql<number>`(select coalesce(max(seq), 0) from imports)`;

export async function latestSeq(db: Db): Promise<number> {
  return (await db.selectNoFrom(LATEST_SEQ.as('seq')).executeTakeFirstOrThrow()).seq;
}
