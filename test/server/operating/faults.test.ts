import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { feedRecord } from '../../support/feed-record';
import { listedIds, submitPost } from '../../support/posts';
import { admin } from '../../support/processes';
import { saveWatch, startPolling, unseenCounts } from '../../support/watches';
import { deployment, faultyLine } from './deployment';

vi.setConfig({ testTimeout: 180_000 });

async function importOne(site) {
  const file = join(site.env.PHOTO_DIR, 'one.jsonl');
  await writeFile(file, JSON.stringify(feedRecord({}, new Date())));
  expect((await admin(site, ['import', file])).code).toBe(0);
}

const nationalCounts = async ({ guest }) =>
  (await guest.get('/incidents/cells', { zoom: 5, days: 90 })).body.items?.map(({ count }) => count);

test('with the database cut off it answers 503, and once that is back it catches up without a restart', async () => {
  const site = await deployment();
  const { host, port, user, password, database } = new pg.Client({ connectionString: site.env.DATABASE_URL });
  const line = await faultyLine(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const login = new URLSearchParams({ user, password: password ?? '' });
  const server = await site.start({ DATABASE_URL: `postgres://127.0.0.1:${line.port}/${database}?${login}` });
  const member = await server.signIn();
  await saveWatch(member);
  const poll = await startPolling(member);
  expect(await nationalCounts(server)).toEqual([]);

  line.set('cut');
  for (const path of ['/health', '/watches', '/incidents']) {
    expect(await member.get(path)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  await importOne(site);

  line.set('open');
  await expect.poll(() => nationalCounts(server)).toEqual([1]);
  await expect.poll(async () => (await poll()).alerts, { timeout: 90_000 }).toHaveLength(1);
});

test.each(['cut', 'hanging'])(
  'a mail server that is %s gives 503, and sign-in works as soon as it is back',
  async (fault) => {
    const site = await deployment();
    const line = await faultyLine({ host: '127.0.0.1', port: new URL(site.mail.url).port });
    const server = await site.start({ SMTP_URL: `smtp://127.0.0.1:${line.port}` }, 'api');

    line.set(fault);
    const asking = server.guest.post('/auth/code', { email: 'patient@example.jp' });
    expect((await server.guest.get('/incidents')).status).toBe(200);
    expect(await asking).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });

    line.set('open');
    expect((await server.signIn('patient@example.jp')).role).toBe('member');
  },
);

test('while photos cannot be written no half post is kept, and the same post then goes through', async () => {
  const site = await deployment();
  const member = await (await site.start()).signIn();
  const id = randomUUID();

  // A file in the folder's place stops root too, which permissions would not.
  await rm(site.env.PHOTO_DIR, { recursive: true });
  await writeFile(site.env.PHOTO_DIR, '');
  expect(await submitPost(member, { id })).toMatchObject({
    status: 503,
    body: { message: expect.stringMatching(/photo/i) },
  });
  expect(await listedIds(member, '/me/posts')).toEqual([]);

  await rm(site.env.PHOTO_DIR);
  expect((await submitPost(member, { id })).status).toBe(201);
});

test.each([
  ['SIGTERM', 0],
  ['SIGKILL', null],
])(
  'after %s under load, every post that was acknowledged is there with its photo',
  async (signal, exitCode) => {
    const site = await deployment();
    const server = await site.start();
    const members = await Promise.all(Array.from({ length: 12 }, () => server.signIn()));
    const replies = [];
    let ending;

    await Promise.allSettled(
      members.map(async (member) => {
        for (let sent = 0; sent < 10; sent++) {
          replies.push(await submitPost(member));
          if (replies.length === 25) ending = server.end(signal);
        }
      }),
    );
    expect(await ending).toBe(exitCode);
    expect(replies.filter(({ status, body }) => status !== 201 && body.code !== 'unavailable')).toEqual([]);

    const { guest } = await site.start();
    for (const { body: post } of replies.filter(({ status }) => status === 201)) {
      expect((await guest.get(`/posts/${post.id}`)).status).toBe(200);
      expect((await guest.get(post.photoPath)).headers.get('content-type')).toBe('image/jpeg');
    }
  },
);

test('two APIs and two workers migrate at once, give the same answers and share the sign-in limits', async () => {
  const site = await deployment();
  const limited = { SIGN_IN_LIMIT_PER_HOUR: '2' };
  const [one, other] = await Promise.all(
    ['api', 'api', 'worker', 'worker'].map((duty) => site.start(limited, duty)),
  );

  const member = await one.signIn();
  await saveWatch(other.as(member));
  await submitPost(member);
  await Promise.all([one, other].map(nationalCounts));
  await importOne(site);
  await expect.poll(async () => (await member.get('/notifications')).body.items).toHaveLength(1);
  expect(await unseenCounts(member)).toEqual([1]);
  for (const server of [one, other]) await expect.poll(() => nationalCounts(server)).toEqual([1]);
  for (const path of ['/incidents', '/watches', '/notifications', '/me/posts', '/statistics.json']) {
    expect((await other.as(member).get(path)).body).toEqual((await member.get(path)).body);
  }

  await other.signIn();
  await expect(one.signIn()).rejects.toThrow('Too many requests');
});
