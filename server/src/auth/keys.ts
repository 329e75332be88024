import { createHmac } from 'node:crypto';
import type { Db } from '../db/connect';
import { OperatorError } from '../operator-error';

/** Everything that comes from APP_SECRET. Each purpose has a key of its own, so no value is of use for another. */
export interface Keys {
  /** 32 bytes. */
  keyFor(purpose: string): Buffer;
  hash(purpose: string, value: string): string;
}

/**
 * Refuses another secret than the database was first used with: under it every member would silently get a new,
 * empty account.
 */
export async function unlockKeys(db: Db, secret: string): Promise<Keys> {
  const keyFor = (purpose: string) => createHmac('sha256', secret).update(purpose).digest();
  const hash = (purpose: string, value: string) =>
    createHmac('sha256', keyFor(purpose)).update(value).digest('base64url');

  const check = hash('installation', '');
  await db
    .insertInto('installation')
    .values({ secret_check: check })
    .onConflict((row) => row.doNothing())
    .execute();
  const stored = await db.selectFrom('installation').select('secret_check').executeTakeFirstOrThrow();
  if (stored.secret_check !== check) {
    throw new OperatorError(
      'APP_SECRET is not the one that this database was made with: set the original again, since no member can sign in under another.',
    );
  }
  return { keyFor, hash };
}
