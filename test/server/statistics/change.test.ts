import { DAY_MS, jstDay, jstDayStart } from '@machiakari/core/time';
import { changeBetween } from '@machiakari/server/statistics/change';
import { daysOf, periodBefore } from '@machiakari/server/statistics/period-before';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { SHINJUKU, storeIncidents } from '../../support/incidents';
import { startTestServer } from '../../support/server';

const NOW = new Date('2024-07-10T12:00:00+09:00');
const JUNE = { from: '2024-06-01', to: '2024-06-30' };

test.each([
  [JUNE, '2024-05-01', '2024-05-31'],
  [{ from: '2023-01-01', to: '2023-12-31' }, '2022-01-01', '2022-12-31'],
  [{ from: '2024-03-05', to: '2024-03-14' }, '2024-02-24', '2024-03-04'],
  [{ from: '2024-07-01', to: '2024-07-31' }, '2024-06-21', '2024-06-30'],
  [{ from: '2024-07-09' }, '2024-07-07', '2024-07-08'],
])('%j is compared with %s to %s', (filter, from, to) => {
  expect(daysOf(periodBefore(filter, NOW))).toEqual({ from, to });
});

test('the period before ends where the period begins, and is as long give or take the calendar', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(800), (ago, length) => {
      const [from, to] = [ago + length, ago].map((days) => jstDay(NOW - days * DAY_MS));
      const { start, end } = periodBefore({ from, to }, NOW);
      expect(end).toEqual(jstDayStart(from));
      expect(Math.abs((end - start) / DAY_MS - (length + 1))).toBeLessThanOrEqual(3);
    }),
  );
});

test.each([
  [9, 90, null],
  [90, 9, null],
  [10, 15, { before: 10, percent: 50, trend: 'level' }],
  [100, 150, { before: 100, percent: 50, trend: 'up' }],
  [100, 60, { before: 100, percent: -40, trend: 'down' }],
])('from %i reports to %i is %j', (before, count, change) => {
  expect(changeBetween(before, count)).toEqual(change);
});

async function startScene() {
  const server = await startTestServer({ duties: ['api'], clock: () => NOW });
  onTestFinished(() => server.stop());
  return {
    /** Stores so many reports at even steps from the start of one day to the start of another. */
    report(source, count, [from, until], row = {}) {
      const step = (jstDayStart(until) - jstDayStart(from)) / count;
      const times = Array.from({ length: count }, (_, index) => new Date(+jstDayStart(from) + index * step));
      return storeIncidents(
        server,
        times.map((occurred_at) => ({ occurred_at, published_at: occurred_at, ...row })),
        source,
      );
    },
    figures: async (filter) => (await server.guest.get('/statistics.json', filter)).body,
    csv: async (filter) => (await server.guest.get('/statistics.csv', filter)).body,
  };
}

const IN_MAY = ['2024-05-01', '2024-06-01'];
const IN_JUNE = ['2024-06-01', '2024-07-01'];
const changes = ({ byCategory }) =>
  Object.fromEntries(byCategory.map(({ code, change }) => [code, change?.percent]));

test('a new source stops the comparison of the total and of its own types, and of no others', async () => {
  const { report, figures, csv } = await startScene();
  await report('警視庁', 60, IN_MAY);
  await report('警視庁', 30, IN_JUNE);
  await report('警視庁', 3, IN_JUNE, { category: 'fire' });
  expect((await figures(JUNE)).comparison).toMatchObject({
    change: { before: 60, percent: -45 },
    withheld: null,
  });
  expect((await figures({ ...JUNE, categories: 'fire' })).comparison.withheld).toBe('too_few');
  expect((await figures({})).comparison).toEqual({ period: null, change: null, withheld: 'no_period' });
  expect(await csv(JUNE)).toContain('Snatch theft,,30,60,-50\r\n');

  await report('新宿区', 30, IN_JUNE, { category: 'nuisance' });
  expect((await figures(JUNE)).comparison).toMatchObject({ change: null, withheld: 'sources_differ' });
  expect(changes(await figures(JUNE))).toEqual({ snatch_theft: -50 });

  await report('新宿区', 30, IN_JUNE);
  expect(changes(await figures(JUNE))).toEqual({});
});

test.each([
  ['began', ['2024-05-15', '2024-07-01']],
  ['stopped', ['2024-05-01', '2024-06-16']],
])('a source that %s in the middle of a month does not pass for a trend', async (_name, days) => {
  const { report, figures } = await startScene();
  await report('警視庁', 400, days);
  expect((await figures(JUNE)).comparison).toMatchObject({ change: null, withheld: 'sources_differ' });
});

test("a circle takes account of a neighbouring ward's source", async () => {
  const { report, figures } = await startScene();
  await report('警視庁', 122, ['2024-05-01', '2024-07-01']);
  await report('渋谷区', 60, IN_JUNE, { municipality_code: '13113', lat: 35.68 });
  const circle = await figures({ ...SHINJUKU, lat: 35.7, radiusKm: 5, ...JUNE });
  expect(circle.sources.map(({ name, count }) => [name.ja, count])).toEqual([
    ['警視庁', 60],
    ['渋谷区', 60],
  ]);
  expect(circle.comparison.withheld).toBe('sources_differ');
  expect((await figures({ area: '13104', ...JUNE })).comparison.change.trend).toBe('level');
});

test('a source that published its reports after the period is still named, and still counts as new', async () => {
  const { report, figures } = await startScene();
  await report('警視庁', 122, ['2024-05-01', '2024-07-01']);
  await report('新宿区', 60, IN_JUNE, { published_at: NOW });
  expect(await figures(JUNE)).toMatchObject({
    sources: [{ name: { ja: '警視庁' } }, { name: { ja: '新宿区' }, count: 60 }],
    comparison: { withheld: 'sources_differ' },
  });
});

test('the last days are compared with exactly as many before them', async () => {
  const { report, figures } = await startScene();
  await report('警視庁', 4 * 70, ['2024-05-01', '2024-07-10']);
  const { total, comparison } = await figures({ days: 30 });
  expect([total, comparison.change.before]).toEqual([4 * 30 - 2, 4 * 30]);
});
