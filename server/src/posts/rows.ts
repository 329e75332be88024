import type { Member } from '@machiakari/core/api/auth';
import type { Post } from '@machiakari/core/api/posts';
import { refusals } from '@machiakari/core/refusal';
import { isInsider } from '@machiakari/core/rules/posts';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../db/connect';
import type { Services } from '../services';
import type { PostTables } from './tables';

export type StoredPost = Selectable<PostTables['posts']>;

/** The flags that count against the row of `posts` in hand. They are counted on reading, so no total can drift. */
export const OPEN_FLAGS = sql`flags where flags.post_id = posts.id and not flags.dismissed`;

export function selectPosts(db: Db) {
  return db
    .selectFrom('posts')
    .selectAll('posts')
    .select(sql<number>`(select count(*) from ${OPEN_FLAGS})`.as('flag_count'));
}

/** Edits, flags and decisions on one post take turns through this. */
export function lockPost(tx: Db, id: string): Promise<StoredPost> {
  return tx
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(refusals.notFound);
}

export function presentPost(
  { settings }: Services,
  viewer: Member | null,
  row: StoredPost & { flag_count: number },
): Post {
  const photoPath = row.photo && `/photos/${row.photo}`;
  return {
    id: row.id,
    type: row.type,
    note: row.note,
    photoPath,
    photoUrl: photoPath && settings.PUBLIC_URL + photoPath,
    lat: row.lat,
    lng: row.lng,
    near: row.near,
    status: row.status,
    flagCount: row.flag_count,
    mine: row.user_id === viewer?.id,
    moderationReason: isInsider(viewer, row.user_id) ? row.moderation_reason : null,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}
