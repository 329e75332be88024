import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { addKnownCategories } from '../incidents/categories';
import { OperatorError } from '../operator-error';
import type { Database } from './connect';
import { jobLogger } from './jobs';
import { takeTurn } from './locks';
import { MIGRATIONS } from './migrations/list';

/** Brings the database up to this release and returns the names of the steps it took. Safe to run twice at once. */
export async function migrate({ db, pool }: Database): Promise<string[]> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [
      name,
      { up: async (target: typeof db) => void (await sql.raw(statements).execute(target)) },
    ]),
  );

  return db.transaction().execute(async (lock) => {
    // Both migrators create their own bookkeeping tables before they lock anything, which two starts would race on.
    await takeTurn(lock, 'migrate');
    const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(lock);
    if (rows[0]?.server_encoding !== 'UTF8') {
      throw new OperatorError(
        'The database must be UTF-8: create it with `createdb -E UTF8 -T template0 <name>`.',
      );
    }
    await runMigrations({ pgPool: pool, logger: jobLogger() });
    const { error, results = [] } = await new Migrator({
      db,
      provider: { getMigrations: async () => migrations },
    }).migrateToLatest();
    if (error) throw error;
    await addKnownCategories(db);
    return results.map((result) => result.migrationName);
  });
}
