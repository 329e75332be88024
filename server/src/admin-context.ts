import type { Command } from 'commander';
import { openDatabase } from './db/open';
import { loadEnvironment, pickSettings } from './settings';

/** Adds one subject's commands to `npm run admin`. */
export type Commands = (program: Command) => void;

/** Runs a command's work on the migrated database of DATABASE_URL. */
export async function withDatabase<Result>(
  work: (database: Awaited<ReturnType<typeof openDatabase>>) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = pickSettings(loadEnvironment(), ['DATABASE_URL']);
  const database = await openDatabase(DATABASE_URL);
  try {
    return await work(database);
  } finally {
    await database.pool.end();
  }
}
