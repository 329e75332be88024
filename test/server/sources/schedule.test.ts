import { DAY_MS, HOUR_MS, MINUTE_MS } from '@machiakari/core/time';
import { disableSource } from '@machiakari/server/sources/changes';
import { dueSources } from '@machiakari/server/sources/lease';
import { expect, test } from 'vitest';
import { bearsOn, cutOff } from '../../support/publisher-site';
import { setUpSources } from './support';

const scene = setUpSources();
const { run, advance, incidents, health, asked } = scene;
const BEARS = bearsOn('2026-09-08');
const add = (page) => scene.site.addTable(scene.server, 'bears', page);
const serve = (page) => void (scene.site.pages['/bears.csv'] = page);
const due = () => dueSources(scene.server.services);

async function expectDueAfter(ms) {
  advance(ms - 1);
  expect(await due()).toEqual([]);
  advance(1);
  expect(await due()).toEqual(['bears']);
}

test('nothing is due on a new server, and a disabled source is not fetched even by hand', async () => {
  expect([await due(), await health()]).toEqual([[], []]);
  await add(BEARS);
  await disableSource(scene.server.db, 'bears');
  expect([await due(), await run('bears'), asked()]).toEqual([[], null, []]);
});

test('a source is fetched at its interval, and imported only if it has changed', async () => {
  await add(BEARS);
  expect(await health()).toMatchObject([{ id: 'bears', state: 'waiting' }]);
  expect((await run('bears')).summaries).toMatchObject([{ added: 1 }]);
  await expectDueAfter(HOUR_MS);
  expect(await run('bears')).toEqual({ summaries: [] });
  serve(bearsOn('2026-09-08', '2026-09-09'));
  expect((await run('bears')).summaries).toMatchObject([{ added: 1, unchanged: 1 }]);
  expect(scene.site.requests.map(({ status }) => status)).toEqual([200, 304, 200]);
});

test('a site without ETags is asked by date', async () => {
  const modified = 'Wed, 09 Sep 2026 01:00:00 GMT';
  await add((response) => response.writeHead(200, { 'last-modified': modified }).end(BEARS));
  await run('bears');
  await run('bears');
  expect(scene.site.requests.map(({ headers }) => headers['if-modified-since'])).toEqual([
    undefined,
    modified,
  ]);
});

test.each([
  ['a cut-off download', cutOff(`${BEARS}\n`), /cut off/],
  ['an HTML page', '<!DOCTYPE html><html><body>メンテナンス中</body></html>', /is an HTML page/],
  ['a missing file', undefined, /HTTP status 404/],
  [
    'too large a file',
    (response) => response.writeHead(200, { 'content-length': 2 ** 30 }).write(BEARS),
    /limit of 128 MB/,
  ],
])('%s changes nothing, names the cause, and is asked for in full again', async (_, page, cause) => {
  await add(page);
  expect((await run('bears')).error.message).toMatch(cause);
  expect((await run('bears')).error.message).toMatch(cause);
  expect(await incidents()).toEqual([]);
  expect(await health()).toEqual([
    { id: 'bears', name: 'bears', state: 'failing', newestAt: null, checkedAt: null },
  ]);
});

test('failures double the wait, and a success ends that', async () => {
  await add((response) => response.writeHead(500).end());
  for (const minutes of [1, 2, 4, 8]) {
    await run('bears');
    await expectDueAfter(minutes * MINUTE_MS);
  }
  serve(BEARS);
  await run('bears');
  expect(await health()).toMatchObject([{ state: 'current' }]);
  await expectDueAfter(HOUR_MS);
});

test.each([
  ['7200', 2 * HOUR_MS],
  ['Thu, 10 Sep 2026 06:00:00 GMT', 3 * HOUR_MS],
  ['99999999999999999999', DAY_MS],
])('Retry-After: %s holds back even a run by hand', async (header, wait) => {
  await add((response) => response.writeHead(429, { 'retry-after': header }).end());
  await run('bears');
  expect([await run('bears'), asked()]).toEqual([null, ['/bears.csv']]);
  await expectDueAfter(wait);
});

test('a source that answers with nothing new for too long is stale, and the server stays healthy', async () => {
  await add(BEARS);
  await run('bears');
  advance(13 * DAY_MS);
  await run('bears');
  expect(await scene.server.guest.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok', sources: [{ state: 'stale', newestAt: '2026-09-07T15:00:00.000Z' }] },
  });
  serve(bearsOn('2026-09-22'));
  await run('bears');
  expect(await health()).toMatchObject([{ state: 'current' }]);
});

test('a source that no worker fetches shows as failing', async () => {
  await add(BEARS);
  await run('bears');
  advance(2 * HOUR_MS);
  expect(await health()).toMatchObject([{ state: 'failing' }]);
});

test('of several runs at once, one fetches', async () => {
  await add(BEARS);
  const outcomes = await Promise.all([1, 2, 3].map(() => run('bears', { onlyIfDue: true })));
  expect([outcomes.filter(Boolean).length, asked()]).toEqual([1, ['/bears.csv']]);
});
