import type { Member } from '@machiakari/core/api/auth';
import { instantSchema, type Page, type PageQuery } from '@machiakari/core/api/common';
import type { Post, PostListQuery } from '@machiakari/core/api/posts';
import { refusals } from '@machiakari/core/refusal';
import { periodOf } from '@machiakari/core/rules/incident-dates';
import { isInsider } from '@machiakari/core/rules/posts';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../db/paging';
import type { Services } from '../services';
import { presentPost, selectPosts } from './rows';

const cursorKey = z.tuple([instantSchema, z.guid()]);

/** The rows that follow a cursor, in a list that runs from the newest `created_at` and `id` down. */
export function olderThan(cursor: string | undefined): RawBuilder<boolean> {
  const last = readCursor(cursor, cursorKey);
  return last ? sql`(created_at, id) < (${last[0]}, ${last[1]})` : sql`true`;
}

function onMapOf(viewer: Member | null): RawBuilder<boolean> {
  if (!viewer) return sql`posts.status = 'visible'`;
  return sql`posts.status = 'visible'
    and not exists (select from blocks where blocks.user_id = ${viewer.id} and blocks.author_id = posts.user_id)`;
}

async function pageOfPosts(
  services: Services,
  viewer: Member | null,
  conditions: RawBuilder<boolean>[],
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const rows = await selectPosts(services.db)
    .where((row) => row.and([...conditions, olderThan(cursor)]))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.created_at, row.id],
    (row) => presentPost(services, viewer, row),
  );
}

export function listMapPosts(
  services: Services,
  viewer: Member | null,
  query: PostListQuery,
): Promise<Page<Post>> {
  const { start } = periodOf(query, services.clock());
  const conditions = [onMapOf(viewer)];
  if (query.bbox) {
    const [west, south, east, north] = query.bbox;
    conditions.push(sql`lat between ${south} and ${north} and lng between ${west} and ${east}`);
  }
  if (start) conditions.push(sql`created_at >= ${start}`);
  return pageOfPosts(services, viewer, conditions, query);
}

export function listOwnPosts(services: Services, member: Member, query: PageQuery): Promise<Page<Post>> {
  return pageOfPosts(services, member, [sql`user_id = ${member.id}`], query);
}

/** A post that the viewer may not see is not-found, just like one that does not exist. */
export async function readPost(services: Services, viewer: Member | null, id: string): Promise<Post> {
  const row = await selectPosts(services.db)
    .select(onMapOf(viewer).as('on_map'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(refusals.notFound);
  if (!row.on_map && !isInsider(viewer, row.user_id)) throw refusals.notFound();
  return presentPost(services, viewer, row);
}
