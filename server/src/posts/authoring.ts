import { randomUUID } from 'node:crypto';
import { postRefusals } from '@machiakari/core/api/post-refusals';
import type { NewPost, PostChange } from '@machiakari/core/api/posts';
import type { LatLng } from '@machiakari/core/geo';
import type { Localised } from '@machiakari/core/language';
import { refusals } from '@machiakari/core/refusal';
import { afterEdit, needsPhoto } from '@machiakari/core/rules/posts';
import type { Viewer } from '../auth/sessions';
import type { Db } from '../db/connect';
import { takeTurn } from '../db/locks';
import type { Gazetteer } from '../places/gazetteer';
import type { Services } from '../services';
import { spendDaily } from './daily-limits';
import { saveWithPhoto } from './photos';
import { lockPost } from './rows';

type Author = Pick<Viewer, 'id' | 'suspendedAt'>;
type WithUpload<Fields> = Fields & { photo?: Buffer };

function placeNear(gazetteer: Gazetteer, spot: LatLng): Localised | null {
  const place = gazetteer.nearest(spot);
  return place && { ja: place.name.replace(place.prefecture, ''), en: place.nameEn };
}

/** Whether this author's post has arrived before. Throws if its id cannot be used any more. */
async function hasArrived(db: Db, id: string, author: Author): Promise<boolean> {
  const [holder] = await db
    .selectFrom('posts')
    .select((row) => ['user_id', row.lit<boolean>(false).as('deleted')])
    .where('id', '=', id)
    .unionAll(
      db
        .selectFrom('deleted_posts')
        .select((row) => ['user_id', row.lit<boolean>(true).as('deleted')])
        .where('id', '=', id),
    )
    .execute();
  if (!holder) return false;
  if (holder.user_id !== author.id) throw postRefusals.idTaken();
  if (holder.deleted) throw postRefusals.deleted();
  return true;
}

/** Makes the post, unless it was made before under the same id. */
export async function createPost(
  services: Services,
  author: Author,
  { id = randomUUID(), type, note, lat, lng, photo: upload }: WithUpload<Omit<NewPost, 'confirmed'>>,
): Promise<{ id: string; created: boolean }> {
  if (await hasArrived(services.db, id, author)) return { id, created: false };
  if (author.suspendedAt) throw postRefusals.suspended();
  if (needsPhoto(type) && !upload) throw postRefusals.photoNeeded();
  const near = placeNear(await services.gazetteer(), { lat, lng });

  return saveWithPhoto(services, author.id, upload, async (tx, photo) => {
    await takeTurn(tx, `post:${id.toLowerCase()}`);
    if (await hasArrived(tx, id, author)) return { id, created: false };
    await spendDaily(tx, services, 'posts', author.id);
    const now = services.clock();
    await tx
      .insertInto('posts')
      .values({ id, user_id: author.id, type, note, photo, lat, lng, near, created_at: now, updated_at: now })
      .execute();
    return { id, created: true };
  });
}

export async function editPost(
  services: Services,
  author: Author,
  id: string,
  change: WithUpload<PostChange>,
): Promise<void> {
  if (author.suspendedAt) throw postRefusals.suspended();
  const gazetteer = await services.gazetteer();

  await saveWithPhoto(services, author.id, change.photo, async (tx, photo) => {
    const post = await lockPost(tx, id);
    if (post.user_id !== author.id) throw refusals.notFound();
    const edited = afterEdit(post, change, photo);
    if (!edited) return;
    await tx
      .updateTable('posts')
      .set({ ...edited, near: placeNear(gazetteer, edited), updated_at: services.clock() })
      .where('id', '=', id)
      .execute();
    await tx.updateTable('flags').set({ edited_since: true }).where('post_id', '=', id).execute();
  });
}

export async function deletePost(db: Db, author: Author, id: string): Promise<void> {
  await db
    .with('removed', (query) =>
      query
        .deleteFrom('posts')
        .where('id', '=', id)
        .where('user_id', '=', author.id)
        .returning(['id', 'user_id']),
    )
    .insertInto('deleted_posts')
    .columns(['id', 'user_id'])
    .expression((query) => query.selectFrom('removed').selectAll())
    .returning('id')
    .executeTakeFirstOrThrow(refusals.notFound);
}
