import { randomUUID } from 'node:crypto';
import type { Member } from '@machiakari/core/api/auth';
import { postRefusals } from '@machiakari/core/api/post-refusals';
import { refusals } from '@machiakari/core/refusal';
import { isInsider } from '@machiakari/core/rules/posts';
import { HOUR_MS } from '@machiakari/core/time';
import type { Db } from '../db/connect';
import { enqueue } from '../db/jobs';
import { errorCode } from '../operator-error';
import type { Services } from '../services';
import { spendDaily } from './daily-limits';
import { redraw } from './images';

/** The trigger `release_photo` queues it by this name too. */
export const REMOVAL_TASK = 'remove-unused-photo';

function postWithPhoto(db: Db, name: string) {
  return db.selectFrom('posts').select(['user_id', 'status']).where('photo', '=', name).executeTakeFirst();
}

/**
 * Stores the upload, if there is one, and then runs `save` in a transaction. The file's removal is queued before it
 * is written, so one that no post came to use goes again, even if the process dies in between.
 */
export async function saveWithPhoto<Saved>(
  services: Services,
  authorId: string,
  upload: Buffer | undefined,
  save: (tx: Db, photo: string | null) => Promise<Saved>,
): Promise<Saved> {
  const { db, photos } = services;
  if (!upload) return db.transaction().execute((tx) => save(tx, null));

  // Decoding is the costly part, so it counts even if the post is then refused.
  await db.transaction().execute((tx) => spendDaily(tx, services, 'uploads', authorId));
  const jpeg = await redraw(upload);
  const name = `${randomUUID()}.jpg`;
  // The job queue keeps real time, whichever clock the server was given.
  await enqueue(db, REMOVAL_TASK, { name }, { key: name, runAt: new Date(Date.now() + HOUR_MS) });
  try {
    await photos.put(name, jpeg).catch((cause: unknown) => {
      throw Object.assign(postRefusals.photosUnavailable(), { cause });
    });
    return await db.transaction().execute((tx) => save(tx, name));
  } finally {
    // This only brings the job forward, so its failure must not undo a post that was saved.
    await enqueue(db, REMOVAL_TASK, { name }, { key: name }).catch(() => {});
  }
}

export async function removeIfUnused({ db, photos }: Services, name: string): Promise<void> {
  if (!(await postWithPhoto(db, name))) await photos.remove(name);
}

/** The post decides, on every request, who may see its photo. */
export async function readPhoto(
  { db, photos }: Services,
  viewer: Member | null,
  name: string,
): Promise<Buffer> {
  const post = await postWithPhoto(db, name);
  if (!post || (post.status !== 'visible' && !isInsider(viewer, post.user_id))) throw refusals.notFound();
  return photos.get(name).catch((error: unknown) => {
    throw errorCode(error) === 'ENOENT' ? refusals.notFound() : error;
  });
}
