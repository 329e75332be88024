import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { connectDatabase } from '@machiakari/server/db/connect';
import { errorCode, OperatorError } from '@machiakari/server/operator-error';
import pg from 'pg';

const SOCKET_FOLDER = '/var/run/postgresql';

/** The address of a database on the server of DATABASE_URL, else of the PG* variables, else on the local one. */
export function databaseUrl(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env;
  if (DATABASE_URL) return withName(DATABASE_URL, name);
  const local = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.${PGPORT || 5432}`) ? SOCKET_FOLDER : 'localhost';
  return `postgres:///${name}?${new URLSearchParams({ host: PGHOST || local, user: PGUSER || userInfo().username })}`;
}

function withName(url: string, name: string): string {
  return url.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function administer(url: string, statement: (name: string) => string): Promise<void> {
  const { database = '', user } = new pg.Client({ connectionString: url });
  const { pool } = await connectDatabase(withName(url, 'postgres'), 1);
  try {
    await pool.query(statement(pg.escapeIdentifier(database)));
  } catch (error) {
    if (errorCode(error) !== '42501') throw error;
    throw new OperatorError(
      `The role "${user}" may not create databases: allow it with \`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\`.`,
    );
  } finally {
    await pool.end();
  }
}

export function createDatabase(url: string): Promise<void> {
  return administer(url, (name) => `create database ${name} encoding 'UTF8' template template0`);
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (name) => `drop database if exists ${name} with (force)`);
}

/** Creates the database only if it is missing, so a role that has been given one needs no further right. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await (await connectDatabase(url, 1)).pool.end();
  } catch (error) {
    if (errorCode((error as Error).cause) !== '3D000') throw error;
    await createDatabase(url);
  }
}
