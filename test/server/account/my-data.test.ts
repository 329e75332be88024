import { HOUR_MS } from '@machiakari/core/time';
import { HOLDINGS } from '@machiakari/server/account/pages/holdings';
import { authJobs } from '@machiakari/server/auth/jobs';
import { startWorker } from '@machiakari/server/worker';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { SHINJUKU } from '../../support/incidents';
import { addPost, flagAs, storedPhotoPaths } from '../../support/posts';
import { publish } from '../../support/publish';
import { startTestServer } from '../../support/server';

const PATIENT = { timeout: 30_000 };
let server, member, neighbour, post, neighboursPost;

async function withWorker(work) {
  const worker = await startWorker(server.services);
  try {
    await work();
  } finally {
    await worker.stop();
  }
}

/** Every table whose rows hang on a member, directly or through another table. */
async function memberTables() {
  const { rows } = await server.services.pool.query(`
    with recursive hanging (id) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join hanging on confrelid = hanging.id
    ) select id::regclass::text as name from hanging`);
  return rows.map(({ name }) => name);
}

/** Walks the whole schema for rows that hold any of these texts. */
async function tablesMentioning(texts) {
  const { pool } = server.services;
  const { rows } = await pool.query(
    `select oid::regclass::text as name from pg_class
     where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'graphile_worker')`,
  );
  const found = [];
  for (const { name } of rows) {
    const { rowCount } = await pool.query(`select from ${name} row where row::text ~ any($1)`, [texts]);
    if (rowCount > 0) found.push(name);
  }
  return found;
}

/** A member who has used everything, beside a neighbour who moderates. No worker runs unless a test starts one. */
beforeEach(async () => {
  server = await startTestServer({ duties: ['api'] });
  member = await server.signIn('parent@example.jp');
  neighbour = await server.signInModerator();

  const { email } = member;
  await member.post('/alert-address/code', { email });
  const confirmed = await member.post('/alert-address/verify', { email, code: server.mail.codeFor(email) });
  const watch = { name: '自宅', centerLat: SHINJUKU.lat, centerLng: SHINJUKU.lng, radiusKm: 2 };
  await member.post('/watches', { ...watch, emailMode: 'digest', addressProof: confirmed.body.addressProof });
  await neighbour.post('/watches', { ...watch, name: 'となりの見守り' });
  await member.post('/devices', { deviceId: 'my-phone' });
  await member.patch('/alert-settings', { timeZone: 'Europe/Paris' });

  const [incidentId] = await publish(server, [{}]);
  await member.put(`/clips/${incidentId}`);
  post = await addPost(member, { note: 'ガードレールに落書きがあります' });
  await member.delete(`/posts/${(await addPost(member)).id}`);
  await flagAs(neighbour, post);
  await neighbour.post(`/moderation/${post.id}/hide`, { reason: '表札が写っています' });
  neighboursPost = await addPost(neighbour);
  await flagAs(member, neighboursPost);
  await member.post(`/posts/${neighboursPost.id}/block`);
  await server.guest.post('/auth/code', { email });

  await withWorker(() =>
    expect.poll(async () => (await member.get('/notifications')).body.items, PATIENT).toHaveLength(1),
  );
});
afterEach(() => server.stop());

test('the export holds all of my data, and nothing of anyone else or of my token', async () => {
  const { body } = await member.get('/me/export');
  expect(body).toMatchObject({
    account: { id: member.id, pushDeviceIds: ['my-phone'] },
    sessions: [{ createdAt: expect.any(String) }],
    watches: [{ name: '自宅', centerLat: SHINJUKU.lat }],
    notifications: [{ readAt: null }],
    alertAddress: member.email,
    alertSettings: { timeZone: 'Europe/Paris' },
    clips: [{ incident: { title: 'ひったくり' } }],
    posts: [{ note: post.note, photoUrl: post.photoUrl, status: 'hidden' }],
    flags: [{ postId: neighboursPost.id }],
    blocks: [expect.anything()],
    decisions: [{ reason: '表札が写っています' }],
  });
  for (const secret of [neighbour.id, 'となりの見守り', member.token])
    expect(JSON.stringify(body)).not.toContain(secret);
});

const WAYS = {
  'in the app': () => member.delete('/me'),
  async 'on the web page'() {
    const send = (fields) =>
      server.guest.post('/account/delete', new URLSearchParams({ email: member.email, ...fields }));
    await send({});
    await send({ code: server.mail.codeFor(member.email) });
  },
};

test.each(Object.keys(WAYS))(
  'deletion %s leaves no row, and a later process removes the photo files',
  async (way) => {
    const [watch] = (await member.get('/watches')).body.items;
    await member.post(`/watches/${watch.id}/seen`);
    const traces = [
      member.id,
      watch.id,
      (await member.get('/me')).body.emailHash,
      'my-phone',
      post.id,
      post.note,
    ];
    expect(await tablesMentioning(traces)).toEqual(expect.arrayContaining(await memberTables()));

    await WAYS[way]();
    expect(await tablesMentioning(traces)).toEqual([]);
    expect((await neighbour.get(post.photoUrl)).status).toBe(404);
    expect((await neighbour.get('/me/export')).body).toMatchObject({
      watches: [{ name: 'となりの見守り' }],
      posts: [{ id: neighboursPost.id, flagCount: 0 }],
    });

    // This is where a server that died after its one statement would have left things.
    expect(await storedPhotoPaths(server)).toContain(post.photoPath);
    await withWorker(() =>
      expect.poll(() => storedPhotoPaths(server), PATIENT).toEqual([neighboursPost.photoPath]),
    );

    server.advance(24 * HOUR_MS);
    await authJobs(server.services).tasks['forget-sign-in-attempts'](null, null);
    expect(await server.db.selectFrom('allowance_uses').selectAll().execute()).toEqual([]);
  },
);

test('a deletion that is cut off halfway removes nothing, and can be asked for again', async () => {
  const { pool } = server.services;
  const { exportedAt, ...before } = (await member.get('/me/export')).body;
  await server.db.transaction().execute(async (tx) => {
    await tx.selectFrom('posts').select('id').forUpdate().execute();
    const deletion = member.delete('/me');
    const cut = `select pg_cancel_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await pool.query(cut)).rowCount, PATIENT).toBe(1);
    expect((await deletion).status).toBeGreaterThanOrEqual(500);
  });
  expect((await member.get('/me/export')).body).toMatchObject(before);
  expect((await member.delete('/me')).status).toBe(204);
});

test('the privacy page describes every table that hangs on a member', async () => {
  expect(HOLDINGS.flatMap(({ tables }) => tables)).toEqual(expect.arrayContaining(await memberTables()));
});
