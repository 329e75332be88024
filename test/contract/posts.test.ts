import { randomUUID } from 'node:crypto';
import { flaggedPostSchema } from '@machiakari/core/api/moderation';
import { postSchema } from '@machiakari/core/api/posts';
import { DAY_MS, HOUR_MS } from '@machiakari/core/time';
import { beforeEach, expect, test } from 'vitest';
import { addPost, flagAs, gatherFlags, listedIds, submitPost } from '../support/posts';
import { onBothBackends } from './backends';

onBothBackends((api) => {
  let author, moderator;
  beforeEach(
    async () => void ([author, moderator] = await Promise.all([api.signIn(), api.signInModerator()])),
  );

  const edit = (post, change = { note: 'The wall was painted over today' }) =>
    author.put(`/posts/${post.id}`, change);
  const ownView = async (post) => (await author.get(`/posts/${post.id}`)).body;
  const decide = (post, action, grounds = undefined) =>
    moderator.post(`/moderation/${post.id}/${action}`, grounds);
  const statuses = (callers, address) =>
    Promise.all(callers.map(async (caller) => (await caller.get(address)).status));

  test('a new post is visible to all, by box and by age, and no reply names its author', async () => {
    const older = await addPost(author);
    api.advance(8 * DAY_MS);
    const inOsaka = await addPost(author, { type: 'unsafe_place', photo: undefined, lat: 34.7, lng: 135.5 });
    expect(postSchema.strict().parse(older)).toMatchObject({ status: 'visible', flagCount: 0, mine: true });
    expect(await listedIds(api.guest, '/posts')).toEqual([inOsaka.id, older.id]);
    expect(await listedIds(api.guest, '/posts', { bbox: '139,35,140,36' })).toEqual([older.id]);
    expect(await listedIds(api.guest, '/posts', { days: 7 })).toEqual([inOsaka.id]);
    const seen = await api.guest.get(`/posts/${older.id}`);
    expect(seen.body).toEqual({ ...older, mine: false });
    expect(JSON.stringify(seen.body)).not.toContain(author.id);
  });

  test('a post needs its photo, its tick, a spot in Japan and 10 to 300 characters as people see them', async () => {
    const refused = [
      [{ photo: undefined }, 'needs a photo'],
      [{ confirmed: false }, 'no people are identifiable'],
      [{ lat: 48.85, lng: 2.35 }, 'Choose a spot in Japan'],
      [{ note: ` ${'👨‍👩‍👧'.repeat(9)}\u3000` }, 'at least 10 characters'],
      [{ note: 'あ'.repeat(301) }, 'at most 300 characters'],
    ];
    for (const [change, words] of refused) {
      expect(await submitPost(author, change)).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(words) },
      });
    }
    for (const note of ['👨‍👩‍👧'.repeat(300), '葛\u{E0100}'.repeat(10), '<b>ｶﾞｰﾄﾞ下</b>\n①暗い\u3000道']) {
      expect((await addPost(author, { note })).note).toBe(note);
    }
  });

  test('sending a post again makes no second one, and does not bring a deleted one back', async () => {
    const id = randomUUID();
    const post = await addPost(author, { id });
    expect(await submitPost(author, { id })).toMatchObject({ status: 200, body: post });
    expect((await submitPost(moderator, { id })).status).toBe(409);
    expect((await author.delete(`/posts/${id}`)).status).toBe(204);
    expect((await submitPost(author, { id })).status).toBe(410);
    expect(await listedIds(author, '/me/posts')).toEqual([]);
    expect(await statuses([api.guest, author, moderator], post.photoUrl)).toEqual([404, 404, 404]);
  });

  test('the ten posts of any 24 hours include deleted ones', async () => {
    await author.delete(`/posts/${(await addPost(author)).id}`);
    api.advance(21.5 * HOUR_MS);
    for (let made = 1; made < 10; made++) await addPost(author);
    expect(await submitPost(author)).toMatchObject({
      status: 429,
      body: { code: 'post_limit', message: expect.stringContaining('about 3 h') },
    });
    api.advance(3 * HOUR_MS);
    expect([(await submitPost(author)).status, (await submitPost(author)).status]).toEqual([201, 429]);
  });

  test('only its author edits or deletes a post, which must keep a photo where its type needs one', async () => {
    const post = await addPost(author);
    expect((await moderator.put(`/posts/${post.id}`, { type: 'sign' })).status).toBe(404);
    expect((await moderator.delete(`/posts/${post.id}`)).status).toBe(404);
    expect((await edit(post, { type: 'sign' })).body).toMatchObject({
      type: 'sign',
      note: post.note,
      photoUrl: post.photoUrl,
    });
    expect((await edit(post, { removePhoto: true })).body.code).toBe('photo_needed');
    expect((await edit(post, { lat: 35 })).status).toBe(400);
    expect((await edit(post, { type: 'unsafe_place', removePhoto: true })).body.photoUrl).toBeNull();
    expect((await edit(post, { type: 'damage' })).body.code).toBe('photo_needed');
  });

  test('the third flag by another member holds a post back from all but its author and moderators', async () => {
    const post = await addPost(author);
    expect((await flagAs(author, post)).body.code).toBe('own_post');
    const [flagger] = await gatherFlags(api, post, 2);
    expect((await flagAs(flagger, post, 'false')).body.code).toBe('already_flagged');
    expect(await ownView(post)).toMatchObject({ status: 'visible', flagCount: 2 });

    await gatherFlags(api, post, 1);
    expect(await listedIds(api.guest, '/posts')).toEqual([]);
    for (const address of [`/posts/${post.id}`, post.photoUrl])
      expect(await statuses([api.guest, flagger, author, moderator], address)).toEqual([404, 404, 200, 200]);
    expect((await edit(post)).body).toMatchObject({ status: 'pending', flagCount: 3 });
  });

  test('a hidden post cannot be edited, and its reason is for the author alone', async () => {
    const post = await addPost(author);
    await decide(post, 'hide', { reason: 'A face is visible' });
    expect(await ownView(post)).toMatchObject({ status: 'hidden', moderationReason: 'A face is visible' });
    expect(await statuses([api.guest, author, moderator], post.photoUrl)).toEqual([404, 200, 200]);
    expect((await edit(post)).body.code).toBe('post_hidden');
    await decide(post, 'restore', { reason: 'It is a poster' });
    expect((await api.guest.get(`/posts/${post.id}`)).body).toMatchObject({
      status: 'visible',
      moderationReason: null,
    });
  });

  test('Restore clears the flags, and their members can flag again only after a later edit', async () => {
    const post = await addPost(author);
    const [flagger] = await gatherFlags(api, post);
    await edit(post);
    await decide(post, 'restore');
    expect(await ownView(post)).toMatchObject({ status: 'visible', flagCount: 0 });
    await edit(post);
    expect((await flagAs(flagger, post)).status).toBe(409);
    await edit(post, { note: 'The graffiti is back again' });
    expect([(await flagAs(flagger, post)).status, (await flagAs(flagger, post)).status]).toEqual([204, 409]);
    expect((await ownView(post)).flagCount).toBe(1);
  });

  test('the queue lists pending posts, then other flagged ones, then hidden ones', async () => {
    const [hidden, flagged, pending] = [
      await addPost(author),
      await addPost(author),
      await addPost(author),
      await addPost(author),
    ];
    await decide(hidden, 'hide');
    await edit(flagged);
    await gatherFlags(api, flagged, 1);
    await gatherFlags(api, pending, 2, 'person_visible');
    await gatherFlags(api, pending, 1, 'false');
    await edit(pending);

    const { items } = (await moderator.get('/moderation/queue')).body;
    expect(flaggedPostSchema.strict().array().parse(items)).toMatchObject([
      { id: pending.id, flagCount: 3, reasons: { person_visible: 2, false: 1 }, editedSinceFlagged: true },
      { id: flagged.id, flagCount: 1, photoUrl: flagged.photoUrl, editedSinceFlagged: false },
      { id: hidden.id, status: 'hidden' },
    ]);
    expect(await listedIds(moderator, '/moderation/queue', { part: 'waiting' })).toEqual([
      pending.id,
      flagged.id,
    ]);
    expect(await listedIds(moderator, '/moderation/queue', { part: 'hidden' })).toEqual([hidden.id]);
    expect((await moderator.get('/moderation/queue/size')).body).toEqual({ waiting: 2 });
    expect(await statuses([api.guest, author], '/moderation/queue')).toEqual([401, 403]);
  });
});
