import { MINUTE_MS } from '@machiakari/core/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addPost, flagAs, gatherFlags, idsByPages, listedIds, submitPost } from '../../support/posts';
import { admin } from '../../support/processes';
import { startTestServer } from '../../support/server';

let server, author, moderator;
beforeAll(async () => void (server = await startTestServer({ duties: ['api'] })));
beforeEach(async () => {
  await server.db.deleteFrom('users').execute();
  [author, moderator] = [await server.signIn(), await server.signInModerator()];
});
afterAll(() => server.stop());

const rule = ({ id }, action, grounds = undefined) => moderator.post(`/moderation/${id}/${action}`, grounds);
const listed = async (name) => (await moderator.get(`/moderation/${name}`)).body.items;

test('flagged posts wait in the order of their first flag, and the latest hidden comes first', async () => {
  const posts = [];
  for (let made = 0; made < 5; made++) posts.push(await addPost(author));
  const steps = [
    () => gatherFlags(server, posts[1], 1),
    () => gatherFlags(server, posts[0], 2),
    () => gatherFlags(server, posts[1], 1),
    () => rule(posts[3], 'hide'),
    () => rule(posts[2], 'hide'),
    () => gatherFlags(server, posts[4], 3),
  ];
  for (const step of steps) await step().then(() => server.advance(MINUTE_MS));
  expect(await idsByPages(moderator, '/moderation/queue', 2)).toEqual(
    [4, 1, 0, 2, 3].map((made) => posts[made].id),
  );
});

test('each decision is logged once, and the entry outlives its post and its moderator', async () => {
  const post = await addPost(author);
  await Promise.all([1, 2].map(() => rule(post, 'hide', { reason: ' A face is visible ' })));
  await rule(post, 'restore', { reason: '' });
  await rule(post, 'restore');
  expect(await listed('log')).toMatchObject([
    { action: 'restore', reason: null, postId: post.id, moderatorId: moderator.id },
    { action: 'hide', reason: 'A face is visible', postType: 'graffiti' },
  ]);
  expect(await idsByPages(moderator, '/moderation/log', 1)).toEqual(
    await listedIds(moderator, '/moderation/log'),
  );

  await author.delete(`/posts/${post.id}`);
  await server.db.deleteFrom('users').where('id', '=', moderator.id).execute();
  moderator = await server.signInModerator();
  expect(await listed('log')).toMatchObject(Array(2).fill({ postId: null, moderatorId: null }));
});

test('an edit that the moderator has not seen is not restored', async () => {
  const post = await addPost(author);
  await gatherFlags(server, post);
  const edited = (await author.put(`/posts/${post.id}`, { note: 'Something else altogether' })).body;
  expect((await rule(post, 'restore', { updatedAt: post.updatedAt })).body.code).toBe('post_edited');
  expect((await rule(post, 'restore', { updatedAt: edited.updatedAt })).status).toBe(204);
});

test('a suspended member cannot post, edit or flag, sees why, and can do it all again once that is lifted', async () => {
  const [own, others] = [await addPost(author), await addPost(moderator)];
  await gatherFlags(server, own, 1);
  await Promise.all([1, 2].map(() => rule(own, 'suspend', { reason: 'Advertising' })));
  expect(await listed('queue')).toMatchObject([{ id: own.id, status: 'visible', authorSuspended: true }]);
  expect((await author.get('/me/standing')).body).toEqual({ suspended: true, reason: 'Advertising' });
  for (const attempt of [
    submitPost(author),
    author.put(`/posts/${own.id}`, { type: 'sign' }),
    flagAs(author, others),
  ])
    expect(await attempt).toMatchObject({ status: 403, body: { code: 'suspended' } });
  expect((await author.get('/watches')).status).toBe(200);
  expect((await author.delete(`/posts/${own.id}`)).status).toBe(204);

  const [suspension] = await listed('suspensions');
  expect(JSON.stringify(suspension)).not.toContain(author.id);
  await rule(suspension, 'lift');
  expect(await listed('suspensions')).toEqual([]);
  expect((await listed('log')).map(({ action }) => action)).toEqual(['lift', 'suspend']);
  expect([(await submitPost(author)).status, (await flagAs(author, others)).status]).toEqual([201, 204]);
});

test("a suspension can take all of its author's posts off the map, but cannot fall on a moderator", async () => {
  const [spam, , staff] = [await addPost(author), await addPost(author), await addPost(moderator)];
  await rule(spam, 'suspend', { reason: 'Advertising', hidePosts: true });
  expect((await rule(staff, 'suspend', { hidePosts: true })).body.code).toBe('author_is_moderator');
  expect(await listedIds(server.guest, '/posts')).toEqual([staff.id]);
  expect((await author.get('/me/posts')).body.items).toMatchObject(
    Array(2).fill({ status: 'hidden', moderationReason: 'Advertising' }),
  );
});

test('an operator adds a moderator before their first sign-in, and removes them with effect at once', async () => {
  expect(await admin(server, ['moderator', 'add', 'Staff@Example.jp'])).toMatchObject({
    code: 0,
    stdout: 'Staff@Example.jp is now a moderator.\n',
  });
  const staff = await server.signIn('staff@example.jp');
  expect([staff.role, (await staff.get('/moderation/queue')).status]).toEqual(['moderator', 200]);
  expect((await admin(server, ['moderator', 'remove', staff.email])).code).toBe(0);
  expect((await staff.get('/moderation/queue')).status).toBe(403);
});

test.each([
  ['add', 'staff', 'is not an e-mail address'],
  ['remove', 'stafff@example.jp', 'is not a moderator'],
])('"moderator %s %s" fails and says why', async (verb, address, cause) => {
  expect(await admin(server, ['moderator', verb, address])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});
