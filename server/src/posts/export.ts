import { presentDecision, selectDecisions } from '../moderation/log';
import type { Services } from '../services';
import { presentBlock, selectBlocks } from './blocks';
import { presentPost, selectPosts } from './rows';

/** What posts and moderation hold about one member, without naming anyone else. */
export async function exportPostData(services: Services, userId: string) {
  const { db } = services;
  const posts = await selectPosts(db).where('user_id', '=', userId).orderBy('created_at', 'desc').execute();
  const flags = await db
    .selectFrom('flags')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .execute();
  const blocks = await selectBlocks(db, userId).execute();
  const decisions = await selectDecisions(db).where('author_id', '=', userId).execute();
  return {
    posts: posts.map((post) => presentPost(services, { id: userId, role: 'member' }, post)),
    flags: flags.map((flag) => ({
      postId: flag.post_id,
      reason: flag.reason,
      createdAt: flag.created_at.toISOString(),
    })),
    blocks: blocks.map(presentBlock),
    decisions: decisions.map(presentDecision).map(({ moderatorId, ...decision }) => decision),
  };
}
