import type { Clip } from '@machiakari/core/api/clips';
import type { Page } from '@machiakari/core/api/common';
import { LIMITS } from '@machiakari/core/limits';
import { keepServerClips, lastSentTurn, markSent, readUnsentChanges, undoChange } from '@/storage/clips';
import type { Transact } from '@/storage/database';
import { isRefused, type Http, type RequestFailure } from './http';

/** Replaces the phone's copy of the member's clips with the server's, and keeps the changes that it lacks. */
export async function downloadClips(http: Http, transact: Transact, memberId: string, signal: AbortSignal) {
  const sentTurn = await transact((db) => lastSentTurn(db, memberId));
  const clips: Clip[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { limit: LIMITS.pageSize.most, cursor };
    const { data } = await http.get<Page<Clip>>('/clips', { params, signal });
    clips.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  await transact((db) => keepServerClips(db, memberId, clips, sentTurn));
}

/**
 * Sends the member's changes in the order in which they were made. One that the server refuses is undone. Any other
 * failure is thrown, and leaves that change and all after it waiting.
 */
export async function sendClipChanges(
  http: Http,
  transact: Transact,
  memberId: string,
  onRefusal: (refusal: RequestFailure) => void,
): Promise<void> {
  for (const change of await transact((db) => readUnsentChanges(db, memberId))) {
    const path = `/clips/${change.incidentId}`;
    try {
      await (change.clipped ? http.put(path, { createdAt: change.createdAt }) : http.delete(path));
      await transact((db) => markSent(db, change));
    } catch (error) {
      // A lapsed session and a rate limit say nothing against the change itself.
      if (!isRefused(error) || error.status === 401 || error.status === 429) throw error;
      await transact((db) => undoChange(db, change));
      onRefusal(error);
    }
  }
}
