import { cellSize, MOST_CELLS } from '@machiakari/core/rules/cells';
import fc from 'fast-check';
import { MOST_MARKS } from '@/constants/map';
import { groupSpecks } from '@/utils/map-groups';
import { cellSpecks, incidentSpeck, totalOf } from '@/utils/map-specks';
import { surveyOf } from '@/utils/map-survey';
import { readTypedDay } from '@/utils/typed-day';
import { bboxSeen } from '@/utils/viewpoint';
import { createFakeApi } from '../../fake/api';
import '../../support/seed';

const between = (min, max) => fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((n) => n / 1e5);
const points = (maxLength) =>
  fc.array(fc.record({ lat: between(35.5, 35.75), lng: between(139.5, 139.75) }), { maxLength, size: 'max' });
const speckOf = (point, id) => incidentSpeck({ ...point, id: String(id) });
const FEW = { numRuns: 25 };

test('each incident is in exactly one of a bounded number of marks, whatever order they arrive in', () => {
  fc.assert(
    fc.property(points(600), between(4, 19), (spots, zoom) => {
      const specks = spots.map(speckOf);
      const groups = groupSpecks(specks, zoom);
      expect(groups.length).toBeLessThanOrEqual(MOST_MARKS);
      expect(totalOf(groups)).toBe(spots.length);
      expect(new Set(groups.flatMap(({ incidents }) => incidents)).size).toBe(spots.length);
      expect(groupSpecks(specks.toReversed(), zoom).map(({ key }) => key)).toEqual(
        groups.map(({ key }) => key),
      );
    }),
    FEW,
  );
});

test('cells and any part of their incidents together count each incident once', async () => {
  await fc.assert(
    fc.asyncProperty(points(60), fc.integer({ min: 8, max: 16 }), fc.nat(60), async (spots, zoom, loaded) => {
      const api = createFakeApi();
      api.publish(spots);
      const cells = (await api.guest.get('/incidents/cells', { zoom })).body.items;
      const incidents = (await api.guest.get('/incidents')).body.items.slice(0, loaded);
      const specks = cellSpecks(cells, zoom, incidents);
      expect(totalOf(specks)).toBe(spots.length);
      expect(specks.flatMap((speck) => speck.incidents)).toHaveLength(incidents.length);
    }),
    FEW,
  );
});

test('on any screen, what is asked for covers the view in no more cells than a reply holds', () => {
  const viewpoints = fc.record({ lat: between(24, 45), lng: between(123, 146), zoom: between(8, 19) });
  fc.assert(
    fc.property(viewpoints, between(280, 2500), between(240, 1400), (viewpoint, width, height) => {
      const frame = { width, height, top: 100, bottom: 80 };
      const { bbox, cellZoom } = surveyOf(viewpoint, frame);
      const beyond = bboxSeen(viewpoint, frame).map((edge, side) =>
        side < 2 ? edge - bbox[side] : bbox[side] - edge,
      );
      expect(Math.min(...beyond)).toBeGreaterThanOrEqual(0);
      const { lat, lng } = cellSize(cellZoom);
      expect(((bbox[2] - bbox[0]) / lng) * ((bbox[3] - bbox[1]) / lat)).toBeLessThanOrEqual(MOST_CELLS);
    }),
    { numRuns: 2000 },
  );
});

test('every usual way of typing a day gives that day', () => {
  const fullWidth = (text) =>
    text.replace(/[!-~]/g, (one) => String.fromCharCode(one.charCodeAt(0) + 0xfee0));
  const days = fc.date({ min: new Date('2019-05-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(days, (date) => {
      const day = date.toISOString().slice(0, 10);
      const [y, m, d] = day.split('-').map(Number);
      const spellings = [
        day,
        day.replaceAll('-', ''),
        ` ${y}/${m}/${d} `,
        `${y}.${m}.${d}`,
        `${y}・${m}・${d}`,
      ];
      spellings.push(`${y}年${m}月${d}日`, `令和${y - 2018}年${m}月${d}日`, `R${y - 2018}.${m}.${d}`);
      for (const typed of [...spellings, ...spellings.map(fullWidth)])
        expect(readTypedDay(typed, 'last')).toEqual({ day });
    }),
  );
});

test.each([
  ['2019', '2019-01-01', '2019-12-31'],
  ['平成30年', '2018-01-01', '2018-12-31'],
  ['2020/2', '2020-02-01', '2020-02-29'],
  ['令和元年12月', '2019-12-01', '2019-12-31'],
  ['', undefined, undefined],
])('"%s" runs from %s to %s', (typed, first, last) => {
  expect([readTypedDay(typed, 'first'), readTypedDay(typed, 'last')]).toEqual([
    { day: first },
    { day: last },
  ]);
});

test.each([
  ['1/2/2019', 'unreadable'],
  ['19/1/1', 'unreadable'],
  ['201911', 'unreadable'],
  ['last week', 'unreadable'],
  ['2019/2/29', 'impossible'],
  ['2019/13', 'impossible'],
  ['0019/1/1', 'impossible'],
])('"%s" is not guessed at', (typed, problem) => {
  expect(readTypedDay(typed, 'first')).toEqual({ problem });
});
