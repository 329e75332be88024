import { LIMITS } from '@machiakari/core/limits';
import { SECOND_MS } from '@machiakari/core/time';
import type { QueuedPost, Setback } from '@/types/posts';
import { photoOf } from '@/utils/photo-of';
import { isRefused, RequestFailure, type Http } from './http';
import { sendNewPost, sendPostDeletion, sendPostEdit, type Uplink } from './posts';

/** 5, 15, 45 and 135 seconds. */
export function pauseAfter(attempts: number): number {
  return 5 * SECOND_MS * 3 ** (Math.min(attempts, LIMITS.postAttempts - 1) - 1);
}

const isSilence = (error: unknown) => error instanceof RequestFailure && error.status === undefined;

/** Whether no request at all could have succeeded, for want of a connection or of a session. */
async function hadNoChance(http: Http, error: unknown): Promise<boolean> {
  if (error instanceof RequestFailure && error.status === 401) return true;
  // A phone in a tunnel still claims to have a network, so only the server can show that it had one.
  return isSilence(error) && http.get('/health').then(() => false, isSilence);
}

async function setbackAfter(http: Http, post: QueuedPost, error: unknown, failure: string): Promise<Setback> {
  if (await hadNoChance(http, error)) return { ...post, dueAt: Date.now() + pauseAfter(1) };
  const attempts = post.attempts + 1;
  const hopeless =
    attempts >= LIMITS.postAttempts || (isRefused(error) && error.code !== 'too_many_requests');
  const state = hopeless && post.state === 'waiting' ? 'failed' : post.state;
  return { state, attempts, dueAt: Date.now() + pauseAfter(attempts), failure };
}

/** Tries once to make the server agree with a queued post. Any step may be repeated after a lost reply. */
export async function attemptDelivery(
  uplink: Uplink,
  post: QueuedPost,
  failureText: (error: unknown) => string,
): Promise<'sent' | 'deleted' | Setback> {
  try {
    if (post.state === 'withdrawn') {
      await sendPostDeletion(uplink.http, post.id);
      return 'deleted';
    }
    const submission = { ...post, photo: photoOf(post) };
    const created = await sendNewPost(uplink, submission);
    if (!created && post.revision > 0) await sendPostEdit(uplink, submission);
    return 'sent';
  } catch (error) {
    if (isRefused(error) && error.code === 'post_deleted') return 'deleted';
    return setbackAfter(uplink.http, post, error, failureText(error));
  }
}
