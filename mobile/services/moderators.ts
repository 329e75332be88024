import type { Page } from '@machiakari/core/api/common';
import type { Decision, FlaggedPost, Grounds, QueueSize, Standing } from '@machiakari/core/api/moderation';
import type { Http } from './http';

export type QueuePart = 'waiting' | 'hidden';
export type DecisionRecord = 'suspensions' | 'log';

const POSTS_PER_PAGE = 20;

export async function fetchQueuePart(
  http: Http,
  part: QueuePart,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  const params = { part, cursor, limit: POSTS_PER_PAGE };
  return (await http.get<Page<FlaggedPost>>('/moderation/queue', { params, signal })).data;
}

export async function fetchQueueSize(http: Http, signal: AbortSignal) {
  return (await http.get<QueueSize>('/moderation/queue/size', { signal })).data.waiting;
}

export async function fetchDecisions(
  http: Http,
  record: DecisionRecord,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  return (await http.get<Page<Decision>>(`/moderation/${record}`, { params: { cursor }, signal })).data;
}

/** `id` is the post's, except that a suspension is lifted by its own. */
export async function sendDecision(
  http: Http,
  action: Decision['action'],
  id: string,
  grounds: Grounds,
): Promise<void> {
  await http.post(`/moderation/${id}/${action}`, grounds);
}

export async function fetchStanding(http: Http, signal: AbortSignal) {
  return (await http.get<Standing>('/me/standing', { signal })).data;
}
