import { connectDatabase, type Database } from './connect';
import { explainDatabaseFailure } from './failures';
import { migrate } from './migrate';

/** Connects and migrates. End it with `pool.end()`. */
export async function openDatabase(
  url: string,
  poolSize?: number,
): Promise<Database & { applied: string[] }> {
  const database = await connectDatabase(url, poolSize);
  try {
    return { ...database, applied: await migrate(database) };
  } catch (error) {
    await database.pool.end();
    throw explainDatabaseFailure(error, url);
  }
}
