import type { Standing } from '@machiakari/core/api/moderation';
import { postRefusals } from '@machiakari/core/api/post-refusals';
import { refusals } from '@machiakari/core/refusal';
import type { Viewer } from '../auth/sessions';
import type { Db } from '../db/connect';
import { logDecision, selectSuspensions, type Ruling } from './log';
import { hidePost } from './verdicts';

export async function suspendAuthorOf(
  tx: Db,
  postId: string,
  ruling: Ruling & { hidePosts?: boolean },
): Promise<void> {
  const post = await tx
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.user_id')
    .select(['posts.id', 'posts.type', 'posts.user_id', 'users.role', 'users.suspended_at'])
    .where('posts.id', '=', postId)
    .forNoKeyUpdate('users')
    .executeTakeFirstOrThrow(refusals.notFound);
  if (post.role === 'moderator') throw postRefusals.authorModerates();

  if (!post.suspended_at) {
    await tx.updateTable('users').set({ suspended_at: ruling.at }).where('id', '=', post.user_id).execute();
    await logDecision(tx, 'suspend', post, ruling);
  }
  if (!ruling.hidePosts) return;
  const theirs = await tx
    .selectFrom('posts')
    .select('id')
    .where('user_id', '=', post.user_id)
    .forNoKeyUpdate()
    .execute();
  for (const { id } of theirs) await hidePost(tx, id, ruling);
}

/** Goes by the suspension's entry in the log, since its author may have deleted every post meanwhile. */
export async function liftSuspension(tx: Db, decisionId: string, ruling: Ruling): Promise<void> {
  const post = await tx
    .updateTable('decisions')
    .set({ in_force: false })
    .where((decision) => decision.and({ id: decisionId, in_force: true }))
    .returning(['post_id as id', 'post_type as type', 'author_id as user_id'])
    .executeTakeFirstOrThrow(refusals.notFound);
  await tx.updateTable('users').set({ suspended_at: null }).where('id', '=', post.user_id).execute();
  await logDecision(tx, 'lift', post, ruling);
}

export async function standingOf(db: Db, member: Viewer): Promise<Standing> {
  if (!member.suspendedAt) return { suspended: false, reason: null };
  const suspension = await selectSuspensions(db).where('author_id', '=', member.id).executeTakeFirst();
  return { suspended: true, reason: suspension?.reason ?? null };
}
