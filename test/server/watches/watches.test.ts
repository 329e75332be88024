import { HOUR_MS } from '@machiakari/core/time';
import { mendGuessedCities } from '@machiakari/server/watches/city';
import { exportWatchData, pushDeviceIdsOf } from '@machiakari/server/watches/export';
import { expect, test } from 'vitest';
import { storeIncidents } from '../../support/incidents';
import { addTestTowns } from '../../support/towns';
import { HOME, kmFromHome, saveWatch, unseenCounts } from '../../support/watches';
import { alertingScene, allMatched } from '../alerts/support';

const scene = alertingScene();

test.each([
  [{ name: ' 　' }, 'Give the watch a name'],
  [{ name: 'あ'.repeat(31) }, 'at most 30 characters'],
  [{ name: 'a\0' }, 'cannot be stored'],
  [{ radiusKm: 0.49 }, 'radiusKm'],
  [{ radiusKm: 10.01 }, 'radiusKm'],
  [{ centerLat: undefined }, 'centerLat'],
  [{ notifyMode: 'loud' }, 'notifyMode'],
  [{ categories: ['snatch'] }, 'no category "snatch"'],
  [{ emailMode: 'instant' }, 'Confirm an address'],
])('a watch with %j is refused with its cause', async (change, cause) => {
  const reply = await scene.member.post('/watches', { ...HOME, ...change });
  expect(reply).toMatchObject({ status: 400, body: { message: expect.stringContaining(cause) } });
  expect(await unseenCounts(scene.member)).toEqual([]);
});

test('a name is as long as it looks, and a category that the operator added can be watched', async () => {
  await scene.server.db
    .insertInto('categories')
    .values({ code: 'drone', label_ja: 'ドローン', label_en: 'Drone', icon: '' })
    .execute();
  const watch = { name: '👨‍👩‍👧'.repeat(30), categories: ['drone'] };
  expect(await saveWatch(scene.member, watch)).toMatchObject(watch);
});

test('malformed ids, cursors and marks are refused or not found, never failures', async () => {
  const { member } = scene;
  const { id } = await saveWatch(member);
  expect((await member.get('/watches/7')).status).toBe(404);
  expect((await member.get(`/watches/${id}/incidents?cursor=x`)).status).toBe(400);
  expect((await member.get('/notifications?since=yesterday')).status).toBe(400);
  expect((await member.get('/notifications?since=999999999999999')).body).toMatchObject({
    items: [],
    since: (await scene.poll()).since,
  });
  expect((await member.post('/notifications/read', { incidentId: 'x' })).status).toBe(204);
});

test('the count follows an edit at once, and the edit raises no alert', async () => {
  const { member, poll, deliver } = scene;
  const { id } = await saveWatch(member);
  await deliver(kmFromHome(0.2), kmFromHome(1.5), kmFromHome(4), { category: 'fire' });
  await poll();
  const countWith = async (change) => (await member.put(`/watches/${id}`, change)).body.unseenCount;
  expect(await countWith({ radiusKm: 1 })).toBe(1);
  expect(await countWith({ radiusKm: 5 })).toBe(3);
  expect(await countWith({ categories: [] })).toBe(4);
  expect(await poll()).toMatchObject({ alerts: [], badge: 4 });
});

test('a warning that lists towns reaches a watch through any of them, once', async () => {
  const { server, member, poll } = scene;
  await saveWatch(member);
  const town = (km, bearing) => ({ name: '町', nameEn: 'Town', ...kmFromHome(km, bearing) });
  const [inside] = await storeIncidents(server, [
    { ...kmFromHome(6), towns: [town(6), town(1), town(1.9, 0)] },
    { ...kmFromHome(3), towns: [town(3), town(3, 270)] },
  ]);
  await allMatched(server);
  expect(await poll()).toMatchObject({ ids: [inside], alerts: [{ incidentId: inside }], badge: 1 });
});

test('city-wide notices of its ward and city reach a watch that asks for them, and page among its results', async () => {
  const { member, poll, deliver } = scene;
  const aoba = { centerLat: 35.5627, centerLng: 139.5301, radiusKm: 0.5, categories: [] };
  const { id } = await saveWatch(member, { ...aoba, cityWide: true });
  await saveWatch(member, aoba);
  const records = [
    { address: '神奈川県横浜市' },
    { lat: aoba.centerLat, lng: aoba.centerLng },
    { address: '神奈川県横浜市青葉区' },
    { address: '神奈川県横浜市中区' },
    { address: '神奈川県川崎市' },
  ];
  const ids = await deliver(
    ...records.map((record, hours) => ({
      ...record,
      occurredAt: new Date(Date.now() - hours * HOUR_MS).toISOString(),
    })),
  );
  expect(await unseenCounts(member)).toEqual([3, 1]);
  expect((await poll()).alerts).toHaveLength(3);

  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await member.get(`/watches/${id}/incidents`, { limit: 1, cursor });
    listed.push(...body.items.map((incident) => incident.id));
    cursor = body.nextCursor;
  }
  expect(listed).toEqual(ids.slice(0, 3));
});

test('a watch that was placed by the nearest town hall moves to its own municipality once there are towns', async () => {
  const { server, member, deliver } = scene;
  await saveWatch(member, { centerLat: 35.6865, centerLng: 139.6975, radiusKm: 0.5, cityWide: true });
  await deliver({ address: '東京都渋谷区' });
  expect(await unseenCounts(member)).toEqual([0]);
  await addTestTowns(server);
  await mendGuessedCities(server.services);
  expect(await unseenCounts(member)).toEqual([1]);
});

test('a device belongs to the session that registered it last, and goes with that session', async () => {
  const { server, member } = scene;
  const next = await server.signIn();
  for (const holder of [member, member, next]) await holder.post('/devices', { deviceId: 'family-phone' });
  expect(await pushDeviceIdsOf(server.db, member.id)).toEqual([]);
  expect(await pushDeviceIdsOf(server.db, next.id)).toEqual(['family-phone']);
  await next.post('/auth/sign-out');
  expect(await pushDeviceIdsOf(server.db, next.id)).toEqual([]);
});

test('the Inbox outlives a watch, and nothing outlives the account', async () => {
  const { server, member, poll, deliver } = scene;
  const { id } = await saveWatch(member);
  const [incidentId] = await deliver({});
  await member.delete(`/watches/${id}`);
  expect(await poll()).toMatchObject({ items: [{ incidentId, watchName: null }], alerts: [], badge: 0 });

  await saveWatch(member);
  await member.patch('/alert-settings', { timeZone: 'Europe/Paris' });
  const held = () => exportWatchData(server.services, member.id);
  expect(await held()).toMatchObject({
    watches: [HOME],
    notifications: [{ incidentId }],
    alertSettings: { timeZone: 'Europe/Paris' },
  });
  await server.db.deleteFrom('users').where('id', '=', member.id).execute();
  expect(await held()).toMatchObject({
    watches: [],
    notifications: [],
    alertSettings: { timeZone: 'Asia/Tokyo' },
  });
});
