import type { Account } from '@machiakari/core/api/account';
import type { Language } from '@machiakari/core/language';
import { refusals } from '@machiakari/core/refusal';
import type { Db } from '../db/connect';
import { pushDeviceIdsOf } from '../watches/export';

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) throw refusals.signInNeeded();
  return {
    id: user.id,
    role: user.role,
    emailHash: user.email_hash,
    createdAt: user.created_at.toISOString(),
    pushDeviceIds: await pushDeviceIdsOf(db, userId),
    language: user.language,
    termsAcceptedAt: user.terms_accepted_at?.toISOString() ?? null,
    suspendedAt: user.suspended_at?.toISOString() ?? null,
  };
}

export async function storeLanguage(db: Db, userId: string, language: Language): Promise<void> {
  await db.updateTable('users').set({ language }).where('id', '=', userId).execute();
}

/**
 * One statement, so there is no halfway at which a server could die. The member's rows follow by cascade, and the
 * removal of each photo file is queued in the same transaction.
 */
export async function eraseAccount(db: Db, owner: { id: string } | { email_hash: string }): Promise<void> {
  await db
    .with('erased', (query) =>
      query
        .deleteFrom('users')
        .where((row) => row.and(owner))
        .returning('email_hash'),
    )
    .with('codes', (query) =>
      query
        .deleteFrom('mailed_codes')
        .where('email_hash', 'in', query.selectFrom('erased').select('email_hash')),
    )
    .deleteFrom('allowance_uses')
    .where('holder_hash', 'in', (query) => query.selectFrom('erased').select('email_hash'))
    .execute();
}
