import { incidentTitle } from '@machiakari/core/incident-in-words';
import { expect, test } from 'vitest';
import { contentOf, setUpTelegrams } from './support';
import { minute, quake } from './telegrams';

const { send, load, reset } = setUpTelegrams();
const FIRST = quake(3, { 新宿区: '4', 渋谷区: '4' });
const REVISED = quake(9, { 新宿区: '5-', 渋谷区: '3', 浜松中区: '4' }, { magnitude: '6.1' });
const CANCELLED = quake(15, {}, { infoType: '取消' });

test('each municipality with intensity 4 or more gets an incident', async () => {
  const summary = await load(quake(3, { 新宿区: '5+', 渋谷区: '3', 見本村: '4' }));
  expect(summary).toMatchObject({ read: 3, added: 1, skipped: 1, rejected: 1, city: 1 });
  const [incident] = await send();
  expect(incident).toMatchObject({
    title: '地震 震度5強',
    summary: expect.stringMatching(/新宿区.*震度5強.*東京湾.*M5.9.*\n.*津波の心配はありません/),
    occurredAt: minute(0).toISOString(),
    publishedAt: minute(3).toISOString(),
  });
  expect(incidentTitle(incident, 'en')).toBe('Earthquake intensity 5 upper');
});

test('a revision corrects, adds and withdraws in place, whichever arrives first', async () => {
  const [before] = await send(FIRST);
  const revised = await send(REVISED);
  expect(revised).toMatchObject([
    {
      id: before.id,
      title: '地震 震度5弱',
      status: 'corrected',
      statusNote: '震度4から震度5弱に更新されました。',
    },
    { municipality: '浜松市中央区', status: 'active' },
  ]);
  await reset();
  expect(contentOf(await send(REVISED, FIRST))).toEqual(contentOf(revised));
});

test('a cancellation withdraws that earthquake alone, even if it arrives first', async () => {
  const another = quake(4, { 新宿区: '6-' }, { eventId: '20260910090100' });
  expect(await send(FIRST, another, CANCELLED)).toMatchObject([{ title: '地震 震度6弱' }]);
  await reset();
  expect(await send(CANCELLED, FIRST, REVISED)).toEqual([]);
});

test('former wards of one ward give it their strongest intensity', async () => {
  expect(await send(quake(3, { 浜松中区: '5-', 浜松西区: '4' }))).toMatchObject([{ title: '地震 震度5弱' }]);
});

test('an unknown magnitude is left out, and silent stations are told as an estimate', async () => {
  const [incident] = await send(quake(3, { 新宿区: '震度５弱以上未入電' }, { magnitude: 'NaN' }));
  expect(incident.title).toBe('地震 震度5弱以上と推定');
  expect(incident.summary).not.toMatch(/NaN|規模/);
});

test('a drill is never stored', async () => {
  expect(await load(quake(3, { 新宿区: '7' }, { status: '訓練' }))).toMatchObject({ read: 1, skipped: 1 });
  expect(await send(quake(2, { 渋谷区: '4' }))).toMatchObject([{ municipality: '渋谷区' }]);
});
