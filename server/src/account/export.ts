import { allClipsOf } from '../clips/queries';
import { exportPostData } from '../posts/export';
import type { Services } from '../services';
import { exportWatchData } from '../watches/export';
import { readAccount } from './queries';

/** All that the server holds about one member, except what would let its reader sign in as them. */
export async function copyOfAccount(services: Services, userId: string) {
  const { db, clock } = services;
  return {
    exportedAt: clock(),
    account: await readAccount(db, userId),
    sessions: await db
      .selectFrom('sessions')
      .select('created_at as createdAt')
      .where('user_id', '=', userId)
      .orderBy('created_at', 'desc')
      .execute(),
    ...(await exportWatchData(services, userId)),
    ...(await exportPostData(services, userId)),
    clips: await allClipsOf(db, userId),
  };
}
