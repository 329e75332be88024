import type { Member } from '@machiakari/core/api/auth';
import type { Page, PageQuery } from '@machiakari/core/api/common';
import type { Block } from '@machiakari/core/api/posts';
import { refusals } from '@machiakari/core/refusal';
import { requireOthersPublicPost } from '@machiakari/core/rules/posts';
import type { Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { toPage } from '../db/paging';
import type { Services } from '../services';
import { spendDaily } from './daily-limits';
import { olderThan } from './queries';
import { lockPost } from './rows';
import type { PostTables } from './tables';

export function selectBlocks(db: Db, memberId: string) {
  return db
    .selectFrom('blocks')
    .selectAll()
    .where('user_id', '=', memberId)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc');
}

export function presentBlock(row: Selectable<PostTables['blocks']>): Block {
  return { id: row.id, postType: row.post_type, createdAt: row.created_at.toISOString() };
}

/** Posts that vanish together share an author, so blocks are rationed: nobody can sort the whole map by author. */
export function blockAuthorOf(services: Services, member: Member, postId: string): Promise<Block> {
  return services.db.transaction().execute(async (tx) => {
    const post = await lockPost(tx, postId);
    requireOthersPublicPost(member, post.user_id, post.status);
    await spendDaily(tx, services, 'blocks', member.id);
    const block = await tx
      .insertInto('blocks')
      .values({
        user_id: member.id,
        author_id: post.user_id,
        post_type: post.type,
        created_at: services.clock(),
      })
      .onConflict((earlier) => earlier.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(refusals.notFound);
    return presentBlock(block);
  });
}

export async function listBlocks(db: Db, member: Member, { cursor, limit }: PageQuery): Promise<Page<Block>> {
  const rows = await selectBlocks(db, member.id)
    .where(olderThan(cursor))
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.created_at, row.id], presentBlock);
}

export async function removeBlock(db: Db, member: Member, id: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((row) => row.and({ id, user_id: member.id }))
    .returning('id')
    .executeTakeFirstOrThrow(refusals.notFound);
}
