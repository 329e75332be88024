import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/**
 * Adds any of these sources that is new, and makes other imports of them wait until this one ends. All go through
 * the names in one order, so they cannot deadlock.
 */
export async function lockSources(tx: Db, names: string[]): Promise<void> {
  await sql`
    insert into sources (name) select unnest(${names}::text[]) except select name from sources order by 1
    on conflict do nothing`.execute(tx);
  await sql`select from sources where name = any(${names}) order by name for no key update`.execute(tx);
}
