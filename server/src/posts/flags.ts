import { postRefusals } from '@machiakari/core/api/post-refusals';
import type { Objection } from '@machiakari/core/api/posts';
import { requireOthersPublicPost, statusWithFlags } from '@machiakari/core/rules/posts';
import type { Viewer } from '../auth/sessions';
import type { Services } from '../services';
import { spendDaily } from './daily-limits';
import { lockPost, selectPosts } from './rows';

export async function flagPost(
  services: Services,
  member: Viewer,
  id: string,
  reason: Objection,
): Promise<void> {
  if (member.suspendedAt) throw postRefusals.suspended();
  await services.db.transaction().execute(async (tx) => {
    const post = await lockPost(tx, id);
    requireOthersPublicPost(member, post.user_id, post.status);

    const flag = { reason, dismissed: false, edited_since: false, created_at: services.clock() };
    await tx
      .insertInto('flags')
      .values({ post_id: id, user_id: member.id, ...flag })
      .onConflict((earlier) =>
        earlier
          .columns(['post_id', 'user_id'])
          .doUpdateSet(flag)
          .where('flags.dismissed', '=', true)
          .where('flags.edited_since', '=', true),
      )
      .returning('post_id')
      .executeTakeFirstOrThrow(postRefusals.alreadyFlagged);
    await spendDaily(tx, services, 'flags', member.id);

    const { flag_count } = await selectPosts(tx).where('id', '=', id).executeTakeFirstOrThrow();
    await tx
      .updateTable('posts')
      .set({
        status: statusWithFlags(flag_count),
        queue_order: post.queue_order ?? flag.created_at.getTime(),
      })
      .where('id', '=', id)
      .execute();
  });
}
