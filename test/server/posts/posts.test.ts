import { randomUUID } from 'node:crypto';
import { noteSchema } from '@machiakari/core/api/posts';
import { exportPostData } from '@machiakari/server/posts/export';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addPost, flagAs, gatherFlags, idsByPages, listedIds, submitPost } from '../../support/posts';
import { startTestServer } from '../../support/server';

let server, author, reader;
beforeAll(async () => void (server = await startTestServer({ duties: ['api'] })));
beforeEach(async () => void ([author, reader] = await times(2, () => server.signIn())));
afterAll(() => server.stop());

const times = (count, act) => Promise.all(Array.from({ length: count }, act));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const removeAccount = (member) => server.db.deleteFrom('users').where('id', '=', member.id).execute();

test('a note is accepted, unchanged, exactly when it has 10 to 300 characters as people see them', () => {
  const character = fc.constantFrom('a', 'あ', 'か\u3099', '𠮷', '葛\u{E0100}', '👍🏽', '👨‍👩‍👧‍👦', '🇯🇵');
  const characters = fc
    .oneof(fc.constantFrom(9, 10, 300, 301), fc.nat(400))
    .chain((length) => fc.array(character, { minLength: length, maxLength: length }));
  fc.assert(
    fc.property(characters, (seen) => {
      const fits = seen.length >= 10 && seen.length <= 300;
      expect(noteSchema.safeParse(seen.join('')).data).toBe(fits ? seen.join('') : undefined);
    }),
  );
});

test('of fifteen posts sent at once, ten are made', async () => {
  const replies = await times(15, () => submitPost(author));
  expect(statusesOf(replies)).toEqual([...Array(10).fill(201), ...Array(5).fill(429)]);
  const all = await listedIds(author, '/me/posts');
  expect(all).toHaveLength(10);
  expect(await idsByPages(author, '/me/posts', 3)).toEqual(all);
});

test('one post sent twelve times at once is made and counted once', async () => {
  const id = randomUUID();
  expect(statusesOf(await times(12, () => submitPost(author, { id })))).toEqual([
    ...Array(11).fill(200),
    201,
  ]);
  expect(await listedIds(author, '/me/posts')).toEqual([id]);
  expect((await submitPost(author)).status).toBe(201);
});

test('flags sent at once count once for each member, and hold the post', async () => {
  const post = await addPost(author);
  const members = await times(3, () => server.signIn());
  await Promise.all([...members, ...members].map((member) => flagAs(member, post)));
  expect((await author.get(`/posts/${post.id}`)).body).toMatchObject({ status: 'pending', flagCount: 3 });
});

test('a post is named after the nearest place, also after it is moved', async () => {
  const post = await addPost(author);
  expect(post.near).toEqual({ ja: '新宿区', en: expect.stringContaining('Shinjuku') });
  expect((await author.put(`/posts/${post.id}`, { lat: 26.2124, lng: 127.6792 })).body.near.ja).toBe(
    '那覇市',
  );
});

test('an id that is no UUID is not found', async () => {
  const replies = [server.guest.get('/posts/1'), author.delete('/posts/1'), server.guest.get('/photos/1')];
  expect(statusesOf(await Promise.all(replies))).toEqual([404, 404, 404]);
});

test("a block hides an author's posts, old and new, from that member alone, until it is ended", async () => {
  const [first, unrelated] = [await addPost(author), await addPost(await server.signIn())];
  const block = (await reader.post(`/posts/${first.id}/block`)).body;
  const later = await addPost(author);
  expect(block).toEqual({
    id: expect.not.stringContaining(author.id),
    postType: 'graffiti',
    createdAt: expect.any(String),
  });
  expect((await reader.get('/me/blocks')).body.items).toEqual([block]);
  expect(
    (await listedIds(reader, '/posts')).filter((id) => [first.id, unrelated.id, later.id].includes(id)),
  ).toEqual([unrelated.id]);
  expect((await reader.get(`/posts/${later.id}`)).status).toBe(404);
  expect(await listedIds(server.guest, '/posts')).toContain(later.id);

  expect((await author.post(`/posts/${first.id}/block`)).body.code).toBe('own_post');
  expect((await author.delete(`/me/blocks/${block.id}`)).status).toBe(404);
  expect((await reader.delete(`/me/blocks/${block.id}`)).status).toBe(204);
  expect(await listedIds(reader, '/posts')).toContain(later.id);
});

test('blocking and unblocking cannot be repeated to sort the map by author', async () => {
  const post = await addPost(author);
  const block = () => reader.post(`/posts/${post.id}/block`);
  for (let round = 0; round < 20; round++) await reader.delete(`/me/blocks/${(await block()).body.id}`);
  expect(await block()).toMatchObject({ status: 429, body: { code: 'daily_limit' } });
});

test("a deleted account's flags stop counting, but a held post still waits for a moderator", async () => {
  const moderator = await server.signInModerator();
  const [held, flagged] = [await addPost(author), await addPost(author)];
  const [leaver] = await gatherFlags(server, held);
  await flagAs(leaver, flagged);
  await removeAccount(leaver);
  const { items } = (await moderator.get('/moderation/queue')).body;
  expect(items.filter(({ id }) => id === held.id || id === flagged.id)).toMatchObject([
    { id: held.id, status: 'pending', flagCount: 2 },
  ]);
});

test('the export holds all that a member did, names nobody else, and none of it outlives the account', async () => {
  const moderator = await server.signInModerator();
  const [own, others] = [await addPost(author), await addPost(reader)];
  await author.delete(`/posts/${(await addPost(author)).id}`);
  await flagAs(author, others, 'false');
  await author.post(`/posts/${others.id}/block`);
  await reader.post(`/posts/${own.id}/block`);
  await moderator.post(`/moderation/${own.id}/hide`, { reason: 'A private house' });

  const exported = await exportPostData(server.services, author.id);
  expect(exported).toMatchObject({
    posts: [{ id: own.id, note: own.note, status: 'hidden' }],
    flags: [{ postId: others.id, reason: 'false' }],
    blocks: [{ postType: 'graffiti' }],
    decisions: [{ action: 'hide', reason: 'A private house' }],
  });
  expect(JSON.stringify(exported)).not.toMatch(new RegExp(`${reader.id}|${moderator.id}`));

  await removeAccount(author);
  for (const table of ['posts', 'deleted_posts', 'flags', 'blocks', 'decisions', 'allowance_uses'])
    expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toContain(author.id);
});

test('the OpenAPI document describes the upload as a form with a file', async () => {
  const { content } = (await server.guest.get('/openapi.json')).body.paths['/posts'].post.requestBody;
  expect(content['multipart/form-data'].schema.properties.photo).toMatchObject({ format: 'binary' });
});
