import type { Member } from '@machiakari/core/api/auth';
import type { Page } from '@machiakari/core/api/common';
import type { FlaggedPost, QueueQuery, QueueSize } from '@machiakari/core/api/moderation';
import { POST_STATUSES } from '@machiakari/core/api/posts';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { readCursor, toPage } from '../db/paging';
import { OPEN_FLAGS, presentPost, selectPosts } from '../posts/rows';
import type { Services } from '../services';

// A visible post leaves the queue by itself when all who flagged it have deleted their accounts.
const IN_QUEUE = sql<boolean>`queue_order is not null and (status <> 'visible' or exists (select from ${OPEN_FLAGS}))`;
const PARTS = {
  waiting: sql<boolean>`${IN_QUEUE} and status in ('pending', 'visible')`,
  hidden: sql<boolean>`${IN_QUEUE} and status = 'hidden'`,
};

const cursorKey = z.tuple([z.enum(POST_STATUSES), z.int(), z.guid()]);

export async function listQueue(
  services: Services,
  moderator: Member,
  { part, cursor, limit }: QueueQuery,
): Promise<Page<FlaggedPost>> {
  const last = readCursor(cursor, cursorKey);
  const rows = await selectPosts(services.db)
    .select([
      sql<FlaggedPost['reasons'] | null>`(select jsonb_object_agg(reason, count)
        from (select reason, count(*) from ${OPEN_FLAGS} group by reason) as tally)`.as('reasons'),
      sql<boolean | null>`(select bool_or(edited_since) from ${OPEN_FLAGS})`.as('edited'),
      sql<boolean>`(select suspended_at is not null from users where users.id = posts.user_id)`.as(
        'suspended',
      ),
    ])
    .where(part ? PARTS[part] : IN_QUEUE)
    .where(last ? sql<boolean>`(status, queue_order, id) > (${sql.join(last)})` : sql.lit(true))
    .orderBy('status')
    .orderBy('queue_order')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.status, row.queue_order, row.id],
    (row) => ({
      ...presentPost(services, moderator, row),
      reasons: row.reasons ?? {},
      editedSinceFlagged: row.edited ?? false,
      authorSuspended: row.suspended,
    }),
  );
}

export function sizeOfQueue(db: Db): Promise<QueueSize> {
  return db
    .selectFrom('posts')
    .select(db.fn.countAll<number>().as('waiting'))
    .where(PARTS.waiting)
    .executeTakeFirstOrThrow();
}
