import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { explainDatabaseFailure } from './failures';
import type { Tables } from './schema';

/** A connection pool or a transaction: functions that take one work in either. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  pool: pg.Pool;
}

// Ids and counts stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Opens a pool and proves that it works. End it with `pool.end()`. */
export async function connectDatabase(url: string, size = 10): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Compiling a query costs more than running any of ours.
    options: '-c jit=off',
    types,
  });
  // A broken connection fails the query that was using it and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw explainDatabaseFailure(error, url);
  }
  return { pool, db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}
