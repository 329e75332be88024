import { DAY_MS, HOUR_MS } from '@machiakari/core/time';
import { alertJobs } from '@machiakari/server/alerts/jobs';
import { releaseHeldAlerts } from '@machiakari/server/alerts/quiet-hours';
import { beforeEach, describe, expect, test } from 'vitest';
import { kmFromHome, saveWatch, startPolling, unseenCounts } from '../../support/watches';
import { alertingScene, holding, someoneIsBlocked } from './support';

// 23:00 in New York, on the night in which its clocks go forward.
const NIGHT = Date.parse('2025-03-09T04:00:00Z');
let now = NIGHT;
beforeEach(() => void (now = NIGHT));
const scene = alertingScene({ clock: () => new Date(now) });
const FIVE = [{}, {}, {}, {}, {}];

test('five that arrive together make exactly one alert, in the language of the sign-in', async () => {
  const { server, member, poll, deliver } = scene;
  const japanese = await server.signIn(undefined, { 'accept-language': 'ja' });
  const pollJapanese = await startPolling(japanese);
  const watch = await saveWatch(member);
  await saveWatch(japanese, { name: '自宅' });
  await deliver(...FIVE);
  const { alerts } = await poll();
  expect(alerts).toMatchObject([{ title: '5 new in Home area', watchId: watch.id }]);
  expect(alerts[0].incidentId).toBeUndefined();
  expect((await pollJapanese()).titles).toEqual(['「自宅」周辺で新着5件']);
});

test('a bundle also stands for the matches that a smaller watch shares with it', async () => {
  await saveWatch(scene.member, { name: 'Street', radiusKm: 0.5 });
  await saveWatch(scene.member);
  await scene.deliver({}, {}, kmFromHome(1), kmFromHome(1), kmFromHome(1));
  expect((await scene.poll()).titles).toEqual(['5 new in Home area']);
});

test('a corrected place tells those who were not told, and nobody twice', async () => {
  const { server, member, poll, deliver } = scene;
  const [east, latecomer] = [await server.signIn(), await server.signIn()];
  const [pollEast, pollLatecomer] = [await startPolling(east), await startPolling(latecomer)];
  const there = { centerLat: kmFromHome(8).lat, centerLng: kmFromHome(8).lng };
  await saveWatch(member);
  await saveWatch(east, there);
  const ids = await deliver({ id: 'moving' });
  await saveWatch(latecomer, there);
  expect((await poll()).ids).toEqual(ids);

  await deliver({ id: 'moving', ...kmFromHome(8) });
  expect(await pollEast()).toMatchObject({ ids, titles: ['Snatch theft'], badge: 1 });
  expect(await pollLatecomer()).toMatchObject({ ids: [], badge: 0 });
  expect(await unseenCounts(member)).toEqual([0]);
  for (const change of [{}, {}, { withdrawn: true }, {}]) await deliver({ id: 'moving', ...change });
  expect(await poll()).toMatchObject({ ids: [], alerts: [], badge: 1 });
});

test('a closure tells nobody, and an alert that is fetched after it says so', async () => {
  const { member, poll, deliver } = scene;
  const { id } = await saveWatch(member);
  const records = [{ id: 'near' }, { id: 'far', ...kmFromHome(4) }];
  await deliver(...records);
  await member.put(`/watches/${id}`, { radiusKm: 5 });
  await deliver(...records.map((record) => ({ ...record, status: 'resolved' })));
  expect((await poll()).titles).toEqual(['[Resolved] Snatch theft']);
});

test('once an incident is history, its correction and its withdrawal change counts but alert nobody', async () => {
  const { member, poll, deliver } = scene;
  await saveWatch(member);
  const old = {
    id: 'old',
    publishedAt: new Date(now).toISOString(),
    occurredAt: new Date(now).toISOString(),
  };
  await deliver({ ...old, ...kmFromHome(8) });
  now += 40 * DAY_MS;
  await deliver(old);
  expect(await poll()).toMatchObject({ ids: [], badge: 1 });
  await deliver({ ...old, withdrawn: true });
  expect((await poll()).badge).toBe(0);
});

test('a device that was closed gets the last day’s alerts, one line for the month before, and nothing older', async () => {
  await saveWatch(scene.member);
  for (const hours of [40 * 24, 48, 48, 5]) {
    await scene.deliver({});
    now += hours * HOUR_MS;
  }
  expect(await scene.poll()).toMatchObject({
    titles: ['2 new while you were away', 'Snatch theft'],
    unread: 4,
  });
});

test('pages of one poll skip and repeat nothing while more arrives', async () => {
  const { member, deliver } = scene;
  await saveWatch(member);
  const { since } = await scene.poll();
  const ids = await deliver({}, {}, {});
  const first = (await member.get('/notifications', { since, limit: 2 })).body;
  ids.push(...(await deliver({})));
  const second = (await member.get('/notifications', { since, cursor: first.nextCursor })).body;
  const next = (await member.get('/notifications', { since: second.since })).body;
  expect([next, first, second].flatMap(({ items }) => items.map((item) => item.incidentId))).toEqual(
    ids.reverse(),
  );
  expect([first, second, next].map(({ alerts }) => alerts.length)).toEqual([3, 0, 1]);
});

test('notifications are forgotten after a year, and a new edition of their incident stays silent', async () => {
  const { server, member, deliver } = scene;
  await saveWatch(member);
  await deliver({ id: 'last-year' });
  now += 366 * DAY_MS;
  const recent = await deliver({});
  await alertJobs(server.services).tasks['forget-old-notifications']();
  await deliver({ id: 'last-year', ...kmFromHome(1) });
  expect((await scene.poll()).ids).toEqual(recent);
});

test('an account that is deleted in the middle of matching costs nobody else an alert', async () => {
  const { server, member, poll, deliver } = scene;
  const leaver = await server.signIn();
  await Promise.all([saveWatch(member), saveWatch(leaver)]);
  const release = await holding(server, `delete from users where id = '${leaver.id}'`);
  const delivering = deliver({});
  await someoneIsBlocked(server);
  await release('commit');
  const ids = await delivering;
  expect(await poll()).toMatchObject({ ids, titles: ['Snatch theft'] });
});

describe('quiet hours', () => {
  const quietHours = { from: '22:00', until: '07:00' };
  async function titlesAt(instant) {
    now = Date.parse(instant);
    await releaseHeldAlerts(scene.server.services);
    return (await scene.poll()).titles;
  }
  beforeEach(async () => {
    await saveWatch(scene.member, { categories: [], quietCategories: ['fraud'] });
    await scene.member.patch('/alert-settings', { timeZone: 'America/New_York', quietHours });
  });

  test('hold all but weather and earthquakes, and end by the member’s own clock in one summary', async () => {
    await scene.deliver(
      ...FIVE,
      { category: 'fraud' },
      { category: 'weather_disaster', attributes: ['earthquake'] },
    );
    await scene.deliver({});
    expect(await scene.poll()).toMatchObject({
      titles: [expect.stringMatching(/earthquake/i)],
      badge: 8,
      unread: 8,
    });
    expect(await titlesAt('2025-03-09T10:59:59Z')).toEqual([]);
    expect(await titlesAt('2025-03-09T11:00:00Z')).toEqual(['6 new during quiet hours']);
    await scene.deliver({});
    expect(await titlesAt('2025-03-09T11:01:00Z')).toEqual(['Snatch theft']);
  });

  test('give up what they hold when they are turned off', async () => {
    await scene.deliver({});
    const { body } = await scene.member.patch('/alert-settings', { quietHours: null });
    expect(body).toEqual({ timeZone: 'America/New_York', quietHours: null, address: null });
    expect(await titlesAt('2025-03-09T04:00:00Z')).toEqual(['1 new during quiet hours']);
  });

  test.each([
    { timeZone: 'UTC+9' },
    { quietHours: { from: '22:00', until: '22:00' } },
    { quietHours: { from: '25:00', until: '07:00' } },
  ])('stay as they are when given %j', async (change) => {
    expect((await scene.member.patch('/alert-settings', change)).status).toBe(400);
    expect((await scene.member.get('/alert-settings')).body).toMatchObject({
      timeZone: 'America/New_York',
      quietHours,
    });
  });
});
