import { inboxPageSchema } from '@machiakari/core/api/notifications';
import { watchResultsSchema, watchSchema } from '@machiakari/core/api/watches';
import { DAY_MS, MINUTE_MS } from '@machiakari/core/time';
import { beforeEach, expect, test } from 'vitest';
import { HOME, kmFromHome, saveWatch, startPolling, unseenCounts } from '../support/watches';
import { onBothBackends } from './backends';

onBothBackends((api) => {
  let member, poll;
  beforeEach(async () => {
    member = await api.signIn();
    poll = await startPolling(member);
  });
  const countsBecome = (...counts) => expect.poll(() => unseenCounts(member)).toEqual(counts);

  test('a watch starts with its additions off, keeps what a change leaves out, and is only its owner’s', async () => {
    const watch = watchSchema.parse(await saveWatch(member));
    expect(watch).toMatchObject({
      ...HOME,
      userId: member.id,
      unseenCount: 0,
      quietCategories: [],
      cityWide: false,
      emailMode: 'off',
    });

    const path = `/watches/${watch.id}`;
    const additions = { quietCategories: ['fraud'], cityWide: true };
    await member.put(path, additions);
    expect((await member.put(path, { ...HOME, name: 'Flat' })).body).toMatchObject({
      name: 'Flat',
      ...additions,
    });

    const other = await api.signIn();
    const tries = [
      other.get(path),
      other.put(path, HOME),
      other.delete(path),
      other.get(`${path}/incidents`),
      other.post(`${path}/seen`),
    ];
    for (const { status } of await Promise.all(tries)) expect(status).toBe(404);
    expect((await member.delete(path)).status).toBe(204);
    expect(await unseenCounts(member)).toEqual([]);
  });

  test('of 25 watches saved at once, 20 are kept', async () => {
    const replies = await Promise.all(Array.from({ length: 25 }, () => member.post('/watches', HOME)));
    expect(replies.filter(({ body }) => body.code === 'too_many_watches')).toHaveLength(5);
    expect(await unseenCounts(member)).toHaveLength(20);
  });

  test('only a new incident within the radius and categories counts and alerts', async () => {
    const [earlier] = await api.publish([{}]);
    const watch = await saveWatch(member);
    const longAgo = new Date(Date.now() - 31 * DAY_MS).toISOString();
    const [match, history] = await api.publish([
      kmFromHome(1.5),
      { publishedAt: longAgo, occurredAt: longAgo },
      kmFromHome(2.5),
      { ...kmFromHome(1.5), category: 'theft' },
    ]);
    await countsBecome(1);

    expect(inboxPageSchema.parse(await poll())).toMatchObject({
      items: [{ incidentId: match, watchId: watch.id, watchName: 'Home', readAt: null }],
      alerts: [{ title: 'Snatch theft', incidentId: match }],
      badge: 1,
    });
    expect(await poll()).toMatchObject({ items: [], alerts: [], badge: 1 });
    expect((await member.get('/notifications')).body).toMatchObject({
      items: [{ incidentId: match }],
      alerts: [{ incidentId: match }],
    });
    expect(watchResultsSchema.parse((await member.get(`/watches/${watch.id}/incidents`)).body)).toMatchObject(
      {
        items: [{ id: match }, { id: earlier }, { id: history }],
        unseen: [{ id: match }],
      },
    );
  });

  test('badge mode fills the Inbox and the badge without an alert, and off only counts', async () => {
    await saveWatch(member, { notifyMode: 'badge' });
    await saveWatch(member, { notifyMode: 'off', categories: ['theft'] });
    const [snatch] = await api.publish([{}, { category: 'theft' }]);
    await countsBecome(1, 1);
    expect(await poll()).toMatchObject({ ids: [snatch], alerts: [], badge: 1 });
  });

  test('an incident in two watches raises both counts, one row and one alert', async () => {
    await saveWatch(member, { notifyMode: 'badge' });
    await saveWatch(member, { name: 'School' });
    await api.publish([{}]);
    await countsBecome(1, 1);
    expect(await poll()).toMatchObject({
      items: [{ watchName: 'School' }],
      titles: ['Snatch theft'],
      badge: 2,
    });
  });

  test('from the fourth match in ten minutes one alert carries the total and replaces itself', async () => {
    await saveWatch(member);
    const alerts = [];
    for (const minutes of [0, 3, 3, 3, 0.5, 11]) {
      api.advance(minutes * MINUTE_MS);
      await api.publish([{}]);
      await countsBecome(alerts.length + 1);
      alerts.push(...(await poll()).alerts);
    }
    const one = 'Snatch theft';
    expect(alerts.map(({ title }) => title)).toEqual([
      one,
      one,
      one,
      '4 new in Home area',
      '5 new in Home area',
      one,
    ]);
    expect(alerts[4].collapseKey).toBe(alerts[3].collapseKey);
    expect(new Set(alerts.map(({ collapseKey }) => collapseKey)).size).toBe(5);
  });

  test('seeing a watch and reading the Inbox leave out what arrived after they were fetched', async () => {
    const path = `/watches/${(await saveWatch(member)).id}`;
    const [first] = await api.publish([{}, {}]);
    await countsBecome(2);
    const { asOf } = (await member.get(`${path}/incidents`)).body;
    const { since } = await poll();
    await api.publish([{}]);
    await countsBecome(3);

    expect((await member.post(`${path}/seen?asOf=${asOf}`)).body.unseenCount).toBe(1);
    expect((await member.post(`${path}/seen`)).body.unseenCount).toBe(0);
    await member.post('/notifications/read', { incidentId: first });
    expect((await poll()).unread).toBe(2);
    await member.post('/notifications/read', { upTo: since });
    expect((await poll()).unread).toBe(1);
  });

  test('a withdrawn incident leaves the count, the Inbox and the alerts', async () => {
    await saveWatch(member);
    await api.publish([{ id: 'mistake' }]);
    await countsBecome(1);
    await api.publish([{ id: 'mistake', withdrawn: true }]);
    await countsBecome(0);
    expect(await poll()).toMatchObject({ items: [], alerts: [], badge: 0, unread: 0 });
  });
});
