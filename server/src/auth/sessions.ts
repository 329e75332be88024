import { createHash, randomBytes } from 'node:crypto';
import type { Role, SignedIn } from '@machiakari/core/api/auth';
import type { Language } from '@machiakari/core/language';
import { sql } from 'kysely';
import type { Db } from '../db/connect';

export interface Viewer {
  id: string;
  role: Role;
  language: Language;
  suspendedAt: Date | null;
  sessionId: string;
}

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Signs the address in, and makes its account if this is the first time. Signing in accepts the terms. */
export async function openSession(
  tx: Db,
  emailHash: string,
  language: Language,
  now: Date,
): Promise<SignedIn> {
  const user = await tx
    .insertInto('users')
    .values({ email_hash: emailHash, language, created_at: now, terms_accepted_at: now })
    .onConflict((row) =>
      row.column('email_hash').doUpdateSet({
        terms_accepted_at: now,
        language: sql`case when users.terms_accepted_at is null then excluded.language else users.language end`,
      }),
    )
    .returning(['id', 'role'])
    .executeTakeFirstOrThrow();
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: user.id, created_at: now })
    .execute();
  return { token, user };
}

export function findViewer(db: Db, token: string): Promise<Viewer | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select([
      'users.id',
      'users.role',
      'users.language',
      'users.suspended_at as suspendedAt',
      'sessions.id as sessionId',
    ])
    .where('sessions.token_hash', '=', hashToken(token))
    .executeTakeFirst();
}

/** Revokes the token, and with it the device that was registered under it. */
export async function closeSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
