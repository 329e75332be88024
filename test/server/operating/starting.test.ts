import { expect, test, vi } from 'vitest';
import { POST_SPOT, submitPost } from '../../support/posts';
import { HOME, saveWatch } from '../../support/watches';
import { deployment } from './deployment';

vi.setConfig({ testTimeout: 180_000 });

test('what stops a start is said in a sentence, with the fix', async () => {
  const site = await deployment();
  const { port } = new URL((await site.start()).url);
  const failures = [
    [
      { DATABASE_URL: ' ', APP_SECRET: 'short' },
      /^DATABASE_URL is not set: .*\nAPP_SECRET is not valid: .*$/,
    ],
    [{ APP_SECRET: 'another'.repeat(6) }, /^APP_SECRET is not the one that this database was made with: .*$/],
    [{ PORT: port }, /^Port \d+ is taken: .*$/],
    [
      { DATABASE_URL: site.env.DATABASE_URL.replace('_test_', '_absent_') },
      /^The database .* does not exist: create it with .*$/,
    ],
  ];
  for (const [changes, message] of failures) await expect(site.start(changes)).rejects.toThrow(message);
});

test("the log is JSON, without addresses, codes, tokens or members' coordinates", async () => {
  const site = await deployment();
  const server = await site.start();
  const member = await server.signIn('private@example.jp');
  await saveWatch(member);
  await submitPost(member);
  await member.get('/incidents', { ...POST_SPOT, radiusKm: 1, q: 'private' });
  await member.get('/no/such/route', POST_SPOT);
  site.mail.refusing = true;
  await server.guest.post('/auth/code', { email: member.email });
  await server.end('SIGTERM');

  const entries = server.log.map((line) => JSON.parse(line));
  expect(entries.map(({ req }) => req?.route)).toContain('/watches');
  expect(entries.map(({ msg }) => msg)).toContain('request failed');
  const written = JSON.stringify(entries.map(({ time, responseTime, pid, ...entry }) => entry));
  for (const secret of [
    'private',
    site.mail.codeFor(member.email),
    member.token,
    HOME.centerLat,
    POST_SPOT.lng,
  ]) {
    expect(written).not.toContain(String(secret));
  }
});
