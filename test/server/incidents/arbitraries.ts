import { pointAway } from '@machiakari/core/geo';
import { DAY_MS, HOUR_MS, jstDay, jstInstant, jstParts } from '@machiakari/core/time';
import fc from 'fast-check';
import { SHINJUKU } from '../../support/incidents';

export const NOW = jstInstant(2025, 1, 3, 12);

/** Each code with the areas that it lies in. */
export const AREAS = {
  '01101': ['01', '01100', '01101'],
  '13104': ['13', '13104'],
  '14100': ['14', '14100'],
  '14118': ['14', '14100', '14118'],
  '14131': ['14', '14130', '14131'],
};

const CATEGORIES = ['theft', 'fraud', 'added_later'];
const ATTRIBUTES = ['evening', 'night', 'child victim', 'fraud call', 'own\t"word"'];
const PHRASES = ['自転車', '男', 'ＡＴＭ', 'ﾊﾞｲｸ', '100%', '𠮷', ' ', '。'];
const WORDS = ['自転車', '転', '車男', 'atm', 'バイク', '%', '𠮷', '区西新', '男　ATM', '熊'];

const spot = fc
  .tuple(fc.nat(60), fc.nat(359))
  .map(([hectometres, bearing]) => pointAway(SHINJUKU, hectometres / 10, bearing));

/** Crowded around midnights and the turn of a year. */
const daysBack = fc.constantFrom(0, 1, 2, 3, 4, 367, 368, 369);
const instant = fc
  .tuple(daysBack, fc.constantFrom(0, 1, 3 * HOUR_MS, 12 * HOUR_MS, 12 * HOUR_MS + 1))
  .map(([days, ms]) => new Date(NOW - days * DAY_MS - ms));

const timing = fc
  .tuple(instant, fc.constantFrom('minute', 'hour', 'day', 'year', 'unknown'))
  .map(([date, time_precision]) => ({
    time_precision,
    dated_at: time_precision === 'year' ? jstInstant(jstParts(date).year, 1, 1) : date,
  }));

const wording = fc.record({
  status: fc.constantFrom('active', 'active', 'resolved', 'withdrawn'),
  category: fc.constantFrom(...CATEGORIES),
  attributes: fc.subarray(ATTRIBUTES),
  summary: fc.string({ unit: fc.constantFrom(...PHRASES) }),
});

const placing = fc.record({
  municipality_code: fc.constantFrom(...Object.keys(AREAS)),
  town: fc.constantFrom(null, '西新宿', '大久保'),
  towns: fc.option(
    fc.array(
      spot.map((at) => ({ name: '町', nameEn: 'Town', ...at })),
      { maxLength: 3 },
    ),
    { freq: 2 },
  ),
  avatar_spec: fc.option(
    fc
      .subarray(['cap', 'hoodie:black'])
      .map((ids) => ({ seed: '', items: ids.map((itemId) => ({ slot: 'top', itemId })) })),
  ),
});

const merged = (...parts) => fc.tuple(...parts).map((drawn) => Object.assign({}, ...drawn));
const seldom = (part) => fc.oneof(fc.constant({}), fc.constant({}), part);

export const correction = merged(timing, wording);
export const row = merged(correction, spot, placing);

const day = daysBack.map((days) => jstDay(NOW - days * DAY_MS));
export const filter = merged(
  fc.oneof(
    fc.record({ days: fc.constantFrom(1, 3, 400) }),
    fc.record({ from: day, to: day }, { requiredKeys: [] }).filter(({ from, to }) => !(from > to)),
    fc.constant({}),
  ),
  seldom(merged(spot, fc.record({ radiusKm: fc.constantFrom(0.55, 2.05, 5.05) }))),
  seldom(spot.map(({ lat, lng }) => ({ bbox: [lng, lat, lng + 0.05, lat + 0.05] }))),
  seldom(fc.record({ area: fc.constantFrom(...Object.values(AREAS).flat()) })),
  seldom(fc.record({ categories: fc.subarray(CATEGORIES) })),
  seldom(fc.record({ attributes: fc.subarray(ATTRIBUTES, { maxLength: 3 }) })),
  seldom(fc.record({ q: fc.constantFrom(...WORDS) })),
);
