import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

export const POST_SPOT = { lat: 35.6909, lng: 139.7003 };

/** A picture of one colour, as a sharp pipeline that still needs its format. */
export const plainPicture = (width = 320, height = 240, background = '#7a8b99') =>
  sharp({ create: { width, height, channels: 4, background }, limitInputPixels: false });

/** A multipart form. A field that is undefined is left out, and a Buffer is a file. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) form.append(name, new Blob([value], { type: 'image/jpeg' }), 'photo.jpg');
    else if (value !== undefined) form.append(name, String(value));
  }
  return form;
}

/** Sends a whole graffiti post, with the given fields changed. */
export async function submitPost(member, changes = {}) {
  const photo = await plainPicture().jpeg().toBuffer();
  const note = 'Fresh graffiti on the underpass wall';
  return member.post(
    '/posts',
    formOf({ id: randomUUID(), type: 'graffiti', note, ...POST_SPOT, confirmed: true, photo, ...changes }),
  );
}

export async function addPost(member, changes = {}) {
  const { status, body } = await submitPost(member, changes);
  if (status !== 201) throw new Error(`The post was refused: ${body.message}`);
  return body;
}

export const flagAs = (member, post, reason = 'offensive') =>
  member.post(`/posts/${post.id}/flags`, { reason });

/** Has so many new members flag the post, and returns them. */
export async function gatherFlags(api, post, count = 3, reason = undefined) {
  const members = await Promise.all(Array.from({ length: count }, () => api.signIn()));
  for (const member of members) await flagAs(member, post, reason);
  return members;
}

export const listedIds = async (caller, path, query = undefined) =>
  (await caller.get(path, query)).body.items.map(({ id }) => id);

/** Follows `nextCursor` to the end. */
export async function idsByPages(caller, path, limit) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await caller.get(path, { limit, cursor });
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  return ids;
}

/** The files in the server's photo folder, spelt as a post's `photoPath`. */
export const storedPhotoPaths = async (server) =>
  (await readdir(server.env.PHOTO_DIR)).map((name) => `/photos/${name}`);
