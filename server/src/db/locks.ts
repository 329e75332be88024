import { sql } from 'kysely';
import type { Db } from './connect';

/** Makes transactions that name the same thing take turns, across all processes, until this one ends. */
export async function takeTurn(tx: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}
