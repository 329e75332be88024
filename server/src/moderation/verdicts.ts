import { postRefusals } from '@machiakari/core/api/post-refusals';
import type { Db } from '../db/connect';
import { lockPost } from '../posts/rows';
import { logDecision, type Ruling } from './log';

export async function hidePost(tx: Db, id: string, ruling: Ruling): Promise<void> {
  const post = await lockPost(tx, id);
  if (post.status === 'hidden') return;
  // Negative, so that the latest hidden comes first, whereas flagged posts wait in line.
  const queue_order = -ruling.at.getTime();
  await tx
    .updateTable('posts')
    .set({ status: 'hidden', queue_order, moderation_reason: ruling.reason })
    .where('id', '=', id)
    .execute();
  await logDecision(tx, 'hide', post, ruling);
}

export async function restorePost(
  tx: Db,
  id: string,
  ruling: Ruling & { updatedAt?: string },
): Promise<void> {
  const post = await lockPost(tx, id);
  if (post.queue_order === null) return;
  if (ruling.updatedAt && Date.parse(ruling.updatedAt) !== post.updated_at.getTime())
    throw postRefusals.editedMeanwhile();
  await tx
    .updateTable('flags')
    .set({ dismissed: true, edited_since: false })
    .where((flag) => flag.and({ post_id: id, dismissed: false }))
    .execute();
  await tx
    .updateTable('posts')
    .set({ status: 'visible', queue_order: null, moderation_reason: ruling.reason })
    .where('id', '=', id)
    .execute();
  await logDecision(tx, 'restore', post, ruling);
}
