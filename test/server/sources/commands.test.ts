import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { takeLease } from '@machiakari/server/sources/lease';
import { expect, test } from 'vitest';
import { admin, ROOT, spawnProgram } from '../../support/processes';
import { bearsOn } from '../../support/publisher-site';
import { setUpSources } from './support';

const scene = setUpSources();
const sources = (...args) => admin(scene.server, ['sources', ...args]);

test('the built-in sources are listed with their terms, all disabled', async () => {
  const listed = JSON.parse((await sources('list', '--json')).stdout);
  expect(listed.map(({ id }) => id)).toEqual([
    'tokyo',
    'jma-warnings',
    'jma-earthquakes',
    'akita',
    'yamanashi',
    'yamaguchi',
  ]);
  for (const source of listed)
    expect(source).toMatchObject({ state: 'disabled', termsUrl: expect.stringMatching(/^https:/) });
});

test("an operator adds a city's feed, runs it beside failing sources, and sees it go stale", async () => {
  const { site, server } = scene;
  site.pages['/city.rss'] = readFileSync(join(ROOT, 'test/fixtures/bulletins/city.rss'), 'utf8');
  const flags = [
    '--name',
    '川越市 防犯情報',
    '--name-en',
    'Kawagoe safety mail',
    '--prefecture',
    'saitama',
    '--every',
    '２Ｈ',
  ];
  await sources('add', 'Kawagoe', `${site.url}/city.rss`, ...flags);
  expect(await sources('run', 'kawagoe')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('disabled'),
  });
  expect(site.requests).toEqual([]);

  await sources('enable', 'kawagoe');
  const { stdout: enabled } = await sources('enable', 'jma', '--address', `${site.url}/feed`);
  expect(enabled).toContain(`${site.url}/feed/extra.xml`);
  expect(enabled).toContain(`${site.url}/feed/eqvol.xml`);
  expect(await sources('run')).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/kawagoe: \d+ read: [1-9] added/),
    stderr: expect.stringMatching(/jma-warnings: .*HTTP status 404/),
  });
  expect((await sources('list')).stdout).toMatch(
    /jma-warnings: failing[^]*404[^]*kawagoe: stale[^]*every 120 min/,
  );
  expect((await server.guest.get('/sources')).body.items).toContainEqual(
    expect.objectContaining({
      name: { ja: '川越市 防犯情報', en: 'Kawagoe safety mail' },
      area: { ja: '川越市', en: 'Kawagoe' },
    }),
  );

  await sources('disable', 'jma');
  await sources('remove', 'kawagoe');
  expect(await scene.health()).toEqual([]);
  expect(await scene.incidents()).not.toEqual([]);
}, 180_000);

test('a run by hand waits for another process to let go of the source', async () => {
  const { site, server } = scene;
  await site.addTable(server, 'bears', bearsOn('2025-05-03'));
  const lease = await takeLease({ ...server.services, clock: () => new Date() }, 'bears', false);
  const command = spawnProgram('server/src/admin.ts', ['sources', 'run', '--json'], server.env);
  expect(String(await once(command.stderr, 'data'))).toContain('waiting for another process');
  await lease.release({});
  expect(await json(command.stdout)).toMatchObject([{ id: 'bears', added: 1, failure: null }]);
});

test.each([
  ['mine', ['--every', 'often'], /30m, 6h or 1d/],
  ['mine', ['--category', 'bears'], /not a category/],
  ['mine', ['--municipality', '府中市'], /one of several/],
  ['tokyo', [], /already a source/],
])('adding %s with %j is refused with the cause', async (id, flags, cause) => {
  const result = await sources('add', id, `${scene.site.url}/feed`, '--name', '見本', ...flags);
  expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(cause) });
});
