import { incidentTitle } from '@machiakari/core/incident-in-words';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentOf, setUpTelegrams } from './support';
import { ADVISORIES, feedOf, LANDSLIDE, minute, RAIN, VPWW53, VPWW54, warning, WIND } from './telegrams';

const { send, load, reset } = setUpTelegrams();
const NONE = '発表警報・注意報はなし';
const ISSUED = warning(RAIN, 0, 'レベル３大雨警報 発表');
const states = (incidents) => incidents.map(({ title, status }) => `${title} ${status}`);

test('a warning becomes a city-wide incident, and an advisory none', async () => {
  const telegram = warning(RAIN, 0, { 新宿区: 'レベル３大雨警報 発表', 渋谷区: 'レベル２大雨注意報 発表' });
  expect(await load(telegram)).toMatchObject({ read: 2, added: 1, skipped: 1, city: 1 });
  const [incident] = await send();
  expect(incident).toMatchObject({
    category: 'weather_disaster',
    municipality: '新宿区',
    title: 'レベル3大雨警報',
    summary: '新宿区にレベル3大雨警報が発表されました。\n【見本】警戒してください。',
    occurredAt: minute(0).toISOString(),
  });
  expect(incidentTitle(incident, 'en')).toBe('Heavy rain warning');
});

test('one warning in three types of telegram, and restated, is one incident', async () => {
  const [first] = await send(warning(VPWW53, 1, '大雨警報 発表 浸水害'));
  const all = await send(
    ISSUED,
    warning(VPWW54, 1, '大雨警報 発表 浸水害'),
    warning(RAIN, 400, 'レベル３大雨警報 継続'),
  );
  expect(all).toMatchObject([{ id: first.id, title: 'レベル3大雨警報', status: 'active' }]);
  expect(await load(warning(VPWW53, 401, '大雨警報 継続 浸水害'))).toMatchObject({ read: 1, unchanged: 1 });
});

test("a combined telegram's 大雨警報(土砂災害) is the landslide warning, whatever its level", async () => {
  const all = await send(
    warning(LANDSLIDE, 0, 'レベル４土砂災害危険警報 発表'),
    warning(VPWW53, 0.3, '大雨警報 発表 土砂災害'),
  );
  expect(states(all)).toEqual(['レベル4土砂災害危険警報 active']);
});

test('a continuation without its start makes an incident, which the start then dates', async () => {
  const [continued] = await send(warning(RAIN, 60, 'レベル３大雨警報 継続'));
  expect(continued).toMatchObject({ occurredAt: null, publishedAt: minute(60).toISOString() });
  expect(await send(ISSUED)).toMatchObject([{ id: continued.id, occurredAt: minute(0).toISOString() }]);
});

test.each([
  [RAIN, 'レベル３大雨警報 解除', '解除'],
  [RAIN, 'レベル２大雨注意報 警報から注意報', '警報から注意報'],
  [RAIN, NONE, NONE],
  [VPWW53, '大雨注意報 警報から注意報', '警報から注意報'],
])('%s saying %s lifts it', async (type, kind, words) => {
  expect(await send(ISSUED, warning(type, 90, kind))).toMatchObject([
    { status: 'lifted', statusAt: minute(90).toISOString(), statusNote: expect.stringContaining(words) },
  ]);
});

test('a telegram about other hazards, or other municipalities, lifts nothing', async () => {
  const all = await send(
    ISSUED,
    warning(WIND, 5, NONE),
    warning(ADVISORIES, 6, NONE),
    warning(RAIN, 7, { 渋谷区: NONE }),
  );
  expect(states(all)).toEqual(['レベル3大雨警報 active']);
});

test.each([
  ['after its lifting', [warning(RAIN, 10, NONE), warning(RAIN, 20, 'レベル３大雨警報 発表')]],
  ['hours after a lifting that never arrived', [warning(RAIN, 600, 'レベル３大雨警報 発表')]],
  ['and continued weeks later', [warning(RAIN, 14 * 24 * 60, 'レベル３大雨警報 継続')]],
])('a warning issued again %s is a new incident', async (_, later) => {
  expect(states(await send(ISSUED, ...later))).toEqual(['レベル3大雨警報 lifted', 'レベル3大雨警報 active']);
});

test('a higher level is an incident of its own, and the lower never reads as lifted under it', async () => {
  const raised = await send(ISSUED, warning(RAIN, 30, 'レベル５大雨特別警報 発表'));
  expect(states(raised)).toEqual(['レベル3大雨警報 active', 'レベル5大雨特別警報 active']);
  const lowered = await send(warning(RAIN, 60, 'レベル３大雨警報 特別警報から警報'));
  expect(states(lowered)).toEqual(['レベル3大雨警報 active', 'レベル5大雨特別警報 lifted']);
  expect(lowered[1].statusNote).toBe('レベル5大雨特別警報はレベル3大雨警報に切り替えられました。');
});

test('a municipality in several areas has one incident, until the last of them is clear', async () => {
  const toyama = (minutes, 富山市平地, 富山市山間部東) =>
    warning(WIND, minutes, { 富山市平地, 富山市山間部東 });
  const all = await send(
    toyama(0, '暴風雪警報 発表', NONE),
    toyama(300, '暴風雪警報 解除', '暴風雪警報 発表'),
  );
  expect(all).toMatchObject([
    {
      municipality: '富山市',
      status: 'active',
      summary: expect.stringContaining('富山市平地、富山市山間部東'),
    },
  ]);
  expect(states(await send(toyama(400, NONE, '暴風雪警報 解除')))).toEqual(['暴風雪警報 lifted']);
});

test('a cancelled warning leaves the map', async () => {
  expect(await send(ISSUED, warning(RAIN, 0, 'レベル３大雨警報 発表', { infoType: '取消' }), ISSUED)).toEqual(
    [],
  );
});

test.each(['訓練', '試験'])('a telegram marked %s neither issues nor lifts', async (status) => {
  expect(await send(warning(RAIN, 0, 'レベル３大雨警報 発表', { status }))).toEqual([]);
  expect(states(await send(ISSUED, warning(RAIN, 9, NONE, { status })))).toEqual(['レベル3大雨警報 active']);
});

test("JMA's feed is counted entry by entry, and is not taken for bulletins", async () => {
  const feed = feedOf([['data/20260910000000_0_VPWW55_130000.xml', 0]]);
  expect(await load(feed)).toMatchObject({ read: 1, skipped: 1, added: 0 });
});

test.each([
  [ISSUED.slice(0, -200), /cut off/],
  [ISSUED.replace(/<ReportDateTime>.*/, ''), /Head\/ReportDateTime is missing/],
])('a broken telegram is refused with the cause (%#)', async (telegram, cause) => {
  await expect(load(telegram)).rejects.toThrow(cause);
});

test('any telegrams give the same incidents in any order, and again when repeated', async () => {
  const said = fc.constantFrom(
    ...['レベル３大雨警報', 'レベル４大雨危険警報', 'レベル５大雨特別警報'].flatMap((name) => [
      [RAIN, `${name} 発表`],
      [RAIN, `${name} 継続`],
    ]),
    [RAIN, NONE],
    [RAIN, 'レベル３大雨警報 解除'],
    [RAIN, 'レベル３大雨警報 発表', { infoType: '取消' }],
    [VPWW53, '大雨警報 継続 土砂災害、浸水害'],
    [VPWW53, NONE],
  );
  const telegram = fc
    .tuple(said, fc.constantFrom(0, 0.5, 1, 100, 200, 300, 600, 9000, 18_000))
    .map(([[type, kind, head], minutes]) => warning(type, minutes, kind, head));
  const orders = fc
    .array(telegram, { minLength: 2, maxLength: 6 })
    .chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));
  await fc.assert(
    fc.asyncProperty(orders, async ([one, other]) => {
      await reset();
      const expected = contentOf(await send(...one));
      await reset();
      expect(contentOf(await send(...other))).toEqual(expected);
      expect(await load(other[0])).toMatchObject({ added: 0, updated: 0, withdrawn: 0 });
    }),
    { numRuns: 30 },
  );
}, 180_000);
