import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createPost } from '@machiakari/server/posts/authoring';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  addPost,
  formOf,
  listedIds,
  plainPicture,
  POST_SPOT,
  storedPhotoPaths,
  submitPost,
} from '../../support/posts';
import { startTestServer } from '../../support/server';

let server, author;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (author = await server.signIn()));
afterAll(() => server.stop());

const files = () => storedPhotoPaths(server);
const download = async (url) => sharp((await server.guest.get(url)).body);
const pixelAt = async (image, left, top) => [
  ...(await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

/** Stored on its side, as a phone held upright stores it: the black half belongs on top. */
function cameraPhoto() {
  return plainPicture(2000, 3000, 'white')
    .extend({ left: 2000, background: 'black' })
    .withExif({ IFD0: { Artist: 'Hanako' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 27/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test('a photo is turned upright, shrunk and stripped of its metadata, on create and on edit', async () => {
  const photo = await cameraPhoto();
  expect((await sharp(photo).metadata()).exif.includes('Hanako')).toBe(true);
  const created = await addPost(author, { photo });
  const edited = (await author.put(`/posts/${(await addPost(author)).id}`, formOf({ photo }))).body;

  for (const { photoUrl } of [created, edited]) {
    const image = await download(photoUrl);
    const { format, width, height, exif, xmp, iptc, icc, orientation } = await image.metadata();
    expect({ format, width, height, exif, xmp, iptc, icc, orientation }).toEqual({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
    expect([await pixelAt(image, 1100, 100), await pixelAt(image, 100, 1500)]).toEqual([
      [0, 0, 0],
      [255, 255, 255],
    ]);
  }
});

test.each(['png', 'webp'])(
  'a small, transparent %s becomes a JPEG of the same size on white',
  async (format) => {
    const photo = await plainPicture(300, 200, 'transparent').toFormat(format).toBuffer();
    const image = await download((await addPost(author, { photo })).photoUrl);
    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
    expect(await pixelAt(image, 0, 0)).toEqual([255, 255, 255]);
  },
);

test.each([
  ['text', 400, () => Buffer.from('not a picture')],
  ['an empty file', 400, () => Buffer.alloc(0)],
  ['a field that is no file', 400, () => 'photo.jpg'],
  [
    'a drawing in SVG',
    400,
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['half of a JPEG', 400, async () => (await cameraPhoto()).subarray(0, 30_000)],
  ['a file just over 15 MB', 413, () => Buffer.alloc(15 * 1024 ** 2 + 1)],
  ['a file far over 15 MB', 413, () => Buffer.alloc(20 * 1024 ** 2)],
  [
    'a picture of 64 megapixels',
    413,
    () => plainPicture(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('%s is refused as a photo', async (_name, status, make) => {
  expect((await submitPost(author, { photo: await make() })).status).toBe(status);
  expect(await listedIds(author, '/me/posts')).toEqual([]);
});

test('uploads are rationed by the day, refused ones included', async () => {
  const photo = Buffer.from('not a picture');
  const codes = [];
  for (let sent = 0; sent < 201; sent++) codes.push((await submitPost(author, { photo })).body.code);
  expect(codes).toEqual([...Array(200).fill('not_a_photo'), 'daily_limit']);
});

test('an edit with an unreadable photo changes nothing', async () => {
  const post = await addPost(author);
  const reply = await author.put(`/posts/${post.id}`, formOf({ type: 'sign', photo: Buffer.from('?') }));
  expect(reply.body.code).toBe('not_a_photo');
  expect((await author.get(`/posts/${post.id}`)).body).toEqual(post);
});

test('neither a photo nor its thumbnail may be cached, and both go with Hide', async () => {
  const { id, photoUrl } = await addPost(author);
  const addresses = [photoUrl, `${photoUrl}?size=thumbnail`];
  expect(await (await download(addresses[1])).metadata()).toMatchObject({
    format: 'jpeg',
    width: 192,
    height: 192,
  });
  for (const address of addresses)
    expect((await server.guest.get(address)).headers.get('cache-control')).toBe('no-store');
  await (await server.signInModerator()).post(`/moderation/${id}/hide`);
  for (const address of addresses) expect((await server.guest.get(address)).status).toBe(404);
});

test('the file goes when its photo is replaced, its post deleted or its author deleted', async () => {
  const [replaced, deleted] = [await addPost(author), await addPost(author)];
  const successor = (
    await author.put(`/posts/${replaced.id}`, formOf({ photo: await plainPicture().png().toBuffer() }))
  ).body;
  await author.delete(`/posts/${deleted.id}`);
  for (const { photoUrl, photoPath } of [replaced, deleted]) {
    expect((await author.get(photoUrl)).status).toBe(404);
    await expect.poll(files).not.toContain(photoPath);
  }
  expect(await files()).toContain(successor.photoPath);

  await server.db.deleteFrom('users').where('id', '=', author.id).execute();
  await expect.poll(files).not.toContain(successor.photoPath);
});

test('the photo of a refused edit leaves no file', async () => {
  const post = await addPost(await server.signIn());
  const before = await files();
  expect(
    (await author.put(`/posts/${post.id}`, formOf({ photo: await plainPicture().png().toBuffer() }))).status,
  ).toBe(404);
  await expect.poll(files).toEqual(before);
});

test('a file whose server stopped between writing it and saving its post is removed later', async () => {
  const before = await files();
  const photo = await plainPicture().jpeg().toBuffer();
  const { photos } = server.services;
  const stopping = {
    ...photos,
    put: (name, bytes) => photos.put(name, bytes).then(() => new Promise(() => {})),
  };
  void createPost({ ...server.services, photos: stopping }, author, {
    type: 'sign',
    note: 'No ball games here',
    ...POST_SPOT,
    photo,
  });
  await expect.poll(files).toHaveLength(before.length + 1);

  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );
  await expect.poll(files).toEqual(before);
});

test('a photo folder that cannot be written gives 503, and the post goes through once it can', async () => {
  const { PHOTO_DIR } = server.env;
  await rm(PHOTO_DIR, { recursive: true });
  await writeFile(PHOTO_DIR, 'a file in the way');
  expect(await submitPost(author)).toMatchObject({ status: 503, body: { code: 'photos_unavailable' } });
  await rm(PHOTO_DIR);
  await mkdir(PHOTO_DIR);
  const post = await addPost(author);
  expect(await listedIds(author, '/me/posts')).toEqual([post.id]);
});
