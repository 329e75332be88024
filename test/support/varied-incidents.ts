import { pointAway } from '@machiakari/core/geo';
import { jstDayStart, MINUTE_MS } from '@machiakari/core/time';
import fc from 'fast-check';
import { SHINJUKU } from './incidents';

const YOKOHAMA = { lat: 35.4437, lng: 139.638, prefecture: '神奈川県' };

const PLACES = [
  { town: '西新宿一丁目' },
  { town: '西新宿二丁目', ...pointAway(SHINJUKU, 0.6, 270) },
  { town: '歌舞伎町一丁目', ...pointAway(SHINJUKU, 0.5, 20) },
  { town: null, ...pointAway(SHINJUKU, 1.5, 45) },
  { town: null, municipality: '渋谷区', municipality_code: '13113', ...pointAway(SHINJUKU, 3, 180) },
  { ...YOKOHAMA, municipality: '横浜市中区', municipality_code: '14104' },
  { ...YOKOHAMA, municipality: '横浜市西区', municipality_code: '14103' },
  { ...YOKOHAMA, municipality: '横浜市', municipality_code: '14100' },
];

const wearing = (items) => ({
  seed: 'a',
  items: Object.entries(items).map(([slot, itemId]) => ({ slot, itemId })),
});

const KINDS = [
  {
    category: 'child_approach',
    attributes: ['child victim', 'primary pupil', 'school route', 'talking'],
    avatar_spec: wearing({ top: 'hoodie:black', bottom: 'trousers:black', vehicle: 'bicycle:red' }),
  },
  {
    category: 'suspicious_person',
    attributes: ['female victim', 'park', 'following'],
    avatar_spec: wearing({ top: 'hoodie:white', hat: 'cap' }),
  },
  { category: 'snatch_theft', attributes: ['female victim', 'elderly victim', 'street'] },
  { category: 'snatch_theft', attributes: ['street'] },
  { category: 'animal_sighting', attributes: ['bear'], title: 'クマの目撃' },
  { category: 'fraud', attributes: ['fraud call', 'fake police'] },
  { category: 'fraud', attributes: ['fraud call', 'fake relative', 'elderly victim'] },
  { category: 'fire', attributes: [], status: 'withdrawn' },
];

function dated(year, minute, precision) {
  const start = jstDayStart(`${year}-01-01`);
  const occurred_at = precision === 'year' ? null : new Date(start.getTime() + minute * MINUTE_MS);
  return { occurred_at, dated_at: occurred_at ?? start, published_at: null, time_precision: precision };
}

/** Rows for `storeIncidents`, always the same: 2023 and a busier 2024, in Tokyo and Yokohama, of many kinds. */
export function variedIncidents(count) {
  const parts = fc.tuple(
    fc.constantFrom(...PLACES),
    fc.constantFrom(...KINDS),
    fc.constantFrom(2023, 2024, 2024),
    fc.nat(365 * 24 * 60 - 1),
    fc.constantFrom('minute', 'minute', 'minute', 'hour', 'day', 'year'),
  );
  return fc
    .sample(fc.noBias(parts), { numRuns: count, seed: 7 })
    .map(([place, kind, ...time]) => ({ ...place, ...kind, ...dated(...time) }));
}
