import { DAY_MS } from '@machiakari/core/time';
import { matchImport, unmatchedImports } from '@machiakari/server/alerts/match-import';
import { forgetCalmReports } from '@machiakari/server/ingest/jma/warnings/ledger';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { saveWatch, startPolling } from '../../support/watches';
import { ADVISORIES, feedOf, minute, quake, RAIN, VPWW53, VPWW54, warning, WIND } from '../jma/telegrams';
import { cutOff, startPublisher } from '../../support/publisher-site';
import { setUpSources } from './support';

const scene = setUpSources();
const { advance, incidents, health, asked } = scene;
const [SHORT, LONG] = ['/feed/extra.xml', '/feed/extra_l.xml'];
const NONE = '発表警報・注意報はなし';
const run = () => scene.run('jma-warnings');

/** Puts a telegram on the site, and returns its entry for a feed. */
function issue(type, minutes, page) {
  const path = `/data/${minute(minutes).toISOString().replace(/\D/g, '').slice(0, 14)}_0_${type}_130000.xml`;
  scene.site.pages[path] = page;
  return [path, minutes];
}
const rain = (minutes, kind) => issue('VPWW55', minutes, warning(RAIN, minutes, kind));
const list = (feed, ...entries) => void (scene.site.pages[feed] = feedOf(entries));

/** Each call of the result fetches, and gives the alerts that a member in Shinjuku has had since the last. */
async function watchShinjuku() {
  const { server } = scene;
  const member = await server.signIn();
  await saveWatch(member, { categories: ['weather_disaster'], radiusKm: 5 });
  const poll = await startPolling(member);
  return async () => {
    await run();
    for (const id of await unmatchedImports(server.db)) await matchImport(server.services, id);
    return (await poll()).titles;
  };
}

beforeEach(async () => {
  list(LONG);
  await scene.site.enable(scene.server, 'jma-warnings', '/feed/');
});

test('only the telegrams that are read are fetched, each once', async () => {
  const entries = [
    rain(10, 'レベル３大雨警報 発表'),
    issue('VPWW53', 10.3, warning(VPWW53, 10.3, '大雨警報 発表 浸水害')),
    issue('VPWW54', 10.3, warning(VPWW54, 10.3, '大雨警報 発表 浸水害')),
    issue('VPWW61', 11, warning(ADVISORIES, 11, '雷注意報 発表')),
  ];
  list(SHORT, ...entries);
  list(LONG, ...entries);
  await run();
  expect(asked()).toEqual([SHORT, LONG, entries[0][0], entries[1][0]]);
  await run();
  expect(scene.site.requests.splice(0)).toMatchObject([{ path: SHORT, status: 304 }]);

  const lifting = rain(170, NONE);
  list(SHORT, lifting, ...entries);
  await run();
  expect(asked()).toEqual([SHORT, lifting[0]]);
  expect(await incidents()).toMatchObject([{ title: 'レベル3大雨警報', status: 'lifted' }]);
});

test('a member hears of a warning once, of a higher level again, and of no downgrade', async () => {
  const alerts = await watchShinjuku();
  list(SHORT, issue('VPWW53', 11, warning(VPWW53, 11, '大雨警報 発表 浸水害')));
  expect(await alerts()).toEqual([expect.stringContaining('Heavy rain warning')]);
  list(SHORT, rain(10, 'レベル３大雨警報 発表'), rain(20, 'レベル３大雨警報 継続'));
  expect(await alerts()).toEqual([]);
  list(SHORT, rain(30, 'レベル５大雨特別警報 発表'));
  expect(await alerts()).toEqual([expect.stringContaining('Heavy rain emergency warning')]);
  list(SHORT, rain(40, 'レベル４大雨危険警報 特別警報から危険警報'));
  expect(await alerts()).toEqual([]);
});

test('the long feed fills a gap, also when it lags, and what is over by then alerts nobody', async () => {
  const alerts = await watchShinjuku();
  const past = [rain(-3000, 'レベル３大雨警報 発表'), rain(-2900, NONE)];
  const storm = issue('VPWW58', 150, warning(WIND, 150, '暴風警報 発表'));
  const latest = rain(175, NONE);
  list(SHORT, latest);
  list(LONG, ...past);
  expect(await alerts()).toEqual([]);
  list(LONG, latest, storm, ...past);
  expect(await alerts()).toEqual([expect.stringContaining('Storm warning')]);
  expect((await incidents()).map(({ status }) => status)).toEqual(['active', 'lifted']);
  asked();
  await run();
  expect(asked()).toEqual([SHORT]);
});

test('a broken telegram holds up no other, and is fetched again though the feed is unchanged', async () => {
  const broken = issue('VPWW55', 20, cutOff('<?xml'));
  list(SHORT, broken, issue('VPWW58', 10, warning(WIND, 10, '暴風警報 発表')));
  expect((await run()).error.message).toMatch(/VPWW55.*cut off/);
  expect(await incidents()).toHaveLength(1);
  rain(20, 'レベル３大雨警報 発表');
  expect(await run()).toMatchObject({ summaries: [{ added: 1 }], error: undefined });
});

test('neither a link nor a redirect leads off the site', async () => {
  const other = await startPublisher();
  onTestFinished(other.close);
  const away = [`${other.url}/data/20260910000000_0_VPWW55_130000.xml`, 0];
  list(SHORT, away);
  expect((await run()).error.message).toMatch(/another site/);
  list(
    SHORT,
    away,
    issue('VPWW56', 5, (response) => response.writeHead(302, { location: away[0] }).end()),
  );
  expect((await run()).error.message).toMatch(/HTTP status 302/);
  expect(other.requests).toEqual([]);
});

test('calm weather is not staleness, but a feed that stands still is', async () => {
  list(SHORT, rain(170, NONE));
  await run();
  expect(await health()).toMatchObject([{ state: 'current', newestAt: null }]);
  advance(2 * DAY_MS);
  await run();
  expect(await health()).toMatchObject([{ state: 'stale' }]);
});

test('earthquakes come through a feed of their own', async () => {
  await scene.site.enable(scene.server, 'jma-earthquakes', '/feed/');
  list('/feed/eqvol.xml', issue('VXSE53', 3, quake(3, { 新宿区: '4' })), issue('VFVO53', 4));
  list('/feed/eqvol_l.xml');
  expect(await scene.run('jma-earthquakes')).toMatchObject({ summaries: [{ added: 1 }], error: undefined });
});

test('the ledger lets go of calm days, but not of a lifting', async () => {
  list(SHORT, rain(0, 'レベル３大雨警報 発表'), ...[10, 20, 30, 40].map((minutes) => rain(minutes, NONE)));
  await run();
  const { db } = scene.server;
  await forgetCalmReports(db, minute(100));
  const kept = await db
    .selectFrom('jma_warning_reports')
    .select('reported_at')
    .orderBy('reported_at')
    .execute();
  expect(kept.map((row) => row.reported_at)).toEqual([0, 10, 40].map(minute));
});
