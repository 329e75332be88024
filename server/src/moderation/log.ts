import type { Member } from '@machiakari/core/api/auth';
import type { Page, PageQuery } from '@machiakari/core/api/common';
import type { Decision } from '@machiakari/core/api/moderation';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { readCursor, toPage } from '../db/paging';
import type { StoredPost } from '../posts/rows';
import type { ModerationTables } from './tables';

/** Who decides, when and why. */
export interface Ruling {
  moderator: Member;
  at: Date;
  reason: string | null;
}

export async function logDecision(
  tx: Db,
  action: Decision['action'],
  post: Pick<StoredPost, 'type' | 'user_id'> & { id: string | null },
  { moderator, at, reason }: Ruling,
): Promise<void> {
  await tx
    .insertInto('decisions')
    .values({
      action,
      reason,
      in_force: action === 'suspend',
      post_id: post.id,
      post_type: post.type,
      author_id: post.user_id,
      moderator_id: moderator.id,
      created_at: at,
    })
    .execute();
}

export function selectDecisions(db: Db) {
  return db.selectFrom('decisions').selectAll().orderBy('position', 'desc');
}

export function selectSuspensions(db: Db) {
  return selectDecisions(db).where('in_force', '=', true);
}

export function presentDecision(row: Selectable<ModerationTables['decisions']>): Decision {
  return {
    id: row.id,
    action: row.action,
    reason: row.reason,
    postId: row.post_id,
    postType: row.post_type,
    moderatorId: row.moderator_id,
    createdAt: row.created_at.toISOString(),
  };
}

export async function pageOfDecisions(
  decisions: ReturnType<typeof selectDecisions>,
  { cursor, limit }: PageQuery,
): Promise<Page<Decision>> {
  const last = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await decisions
    .where('position', '<', last)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.position, presentDecision);
}
