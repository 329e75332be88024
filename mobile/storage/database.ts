import type { MemberParts, SqlDatabase } from '@/types/app-parts';
import { CLIP_TABLES } from './migrations/001-clips';
import { POST_TABLES } from './migrations/002-posts';

/** In order; SQLite's `user_version` counts those applied. A released one is never edited. */
const MIGRATIONS = [CLIP_TABLES, POST_TABLES];

/** Runs `work` in a transaction of its own, after all work that was asked for earlier. */
export type Transact = <Result>(work: (db: SqlDatabase) => Promise<Result>) => Promise<Result>;

async function atomically<Result>(
  db: SqlDatabase,
  work: (db: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  await db.execAsync('begin');
  try {
    const result = await work(db);
    await db.execAsync('commit');
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has already rolled back.
    await db.execAsync('rollback').catch(() => {});
    throw error;
  }
}

async function migrated(db: SqlDatabase): Promise<SqlDatabase> {
  const [stored] = await db.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (let applied = stored?.user_version ?? 0; applied < MIGRATIONS.length; applied++) {
    await atomically(db, () => db.execAsync(`${MIGRATIONS[applied]}; pragma user_version = ${applied + 1}`));
  }
  return db;
}

function inTurns(open: MemberParts['openDatabase']): Transact {
  let db: SqlDatabase | undefined;
  let earlier: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = earlier.then(async () => atomically((db ??= await migrated(await open())), work));
    earlier = result.catch(() => {});
    return result;
  };
}

const databases = new WeakMap<MemberParts, Transact>();

/** The phone's one database. It is opened and migrated when it is first used. */
export function databaseOf(parts: MemberParts): Transact {
  const transact = databases.get(parts) ?? inTurns(parts.openDatabase);
  databases.set(parts, transact);
  return transact;
}
