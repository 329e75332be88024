import { emailSchema, type Role } from '@machiakari/core/api/auth';
import { sql } from 'kysely';
import type { Keys } from '../auth/keys';
import type { Db } from '../db/connect';
import { OperatorError } from '../operator-error';

/** Takes effect at once, and may come before the person's first sign-in. Returns whether it changed anything. */
export async function setRole(db: Db, keys: Keys, email: string, role: Role): Promise<boolean> {
  const address = emailSchema.safeParse(email).data;
  if (!address) throw new OperatorError(`"${email}" is not an e-mail address.`);
  const email_hash = keys.hash('email', address);

  if (role === 'moderator') {
    await db
      .insertInto('users')
      .values({ email_hash, language: 'ja', created_at: sql`now()` })
      .onConflict((user) => user.doNothing())
      .execute();
  }
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role })
    .where('email_hash', '=', email_hash)
    .where('role', '<>', role)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
