import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { HOUR_MS, jstParts } from '@machiakari/core/time';
import type { Services } from '../services';
import { CodeCounts } from './memory/code-counts';
import type { Day } from './memory/days';
import { scan } from './memory/scan';
import type { Snapshot } from './memory/snapshot';

/** Counts of incidents. The maps are in no order and hold no zeros. */
export interface Tally {
  total: number;
  byCategory: Map<string, number>;
  /** By `sources.id`. */
  bySource: Map<number, number>;
  /** By `YYYY-MM` in Japan, without the records of which only the year is known. */
  byMonth: Map<string, number>;
  /** Those records, by year. */
  yearOnly: Map<number, number>;
  /** `[weekday][hour]` in Japan, from Sunday as 0. */
  byWeekdayHour: number[][];
  unknownHour: number;
  /** By the five digits stored, so a designated city's wards are apart. */
  byMunicipality: Map<string, number>;
  /** Filled only for a circle or one municipality. A null town stands for the records that name none. */
  byTown: { municipalityCode: string; town: string | null; count: number }[];
  byAttribute: Map<string, number>;
  /** How many describe a person. */
  described: number;
  /** By avatar item id: `shape` or `shape:colour`. */
  byItem: Map<string, number>;
}

const FRAUD_CALL = 'fraud call';
const MUNICIPALITY_CODES = 100_000;

function add<Key>(counts: Map<Key, number>, key: Key, count: number): void {
  if (count > 0) counts.set(key, (counts.get(key) ?? 0) + count);
}

function startTally({ kinds, attributeSets, places, outfits, items }: Snapshot, withTowns: boolean) {
  const tally: Tally = {
    total: 0,
    byCategory: new Map(),
    bySource: new Map(),
    byMonth: new Map(),
    yearOnly: new Map(),
    byWeekdayHour: Array.from({ length: 7 }, () => Array<number>(24).fill(0)),
    unknownHour: 0,
    byMunicipality: new Map(),
    byTown: [],
    byAttribute: new Map(),
    described: 0,
    byItem: new Map(),
  };
  const byKind = new CodeCounts(kinds.size);
  const byAttributeSet = new CodeCounts(attributeSets.size);
  const byItem = new CodeCounts(items.size);
  const byPlace = new CodeCounts(withTowns ? places.size : 0);
  const byMunicipality = new CodeCounts(MUNICIPALITY_CODES);
  const hasHour = kinds.verdicts(
    ({ timePrecision }) => timePrecision === 'minute' || timePrecision === 'hour',
  );
  const isYearOnly = kinds.verdicts(({ timePrecision }) => timePrecision === 'year');

  function take(day: Day, rows: Int32Array): void {
    if (rows.length === 0) return;
    const { startMs, datedMs, kind, outfit } = day;
    const { year, month, weekday } = jstParts(startMs);
    const hours = tally.byWeekdayHour[weekday]!;
    let yearOnly = 0;
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at]!;
      if (hasHour[kind[row]!]) hours[Math.floor((datedMs[row]! - startMs) / HOUR_MS)]!++;
      else {
        tally.unknownHour++;
        if (isYearOnly[kind[row]!]) yearOnly++;
      }
      if (!outfit[row]) continue;
      tally.described++;
      for (const item of outfits.at(outfit[row])) byItem.add(item);
    }
    tally.total += rows.length;
    add(tally.yearOnly, year, yearOnly);
    add(tally.byMonth, `${year}-${String(month).padStart(2, '0')}`, rows.length - yearOnly);
    byKind.take(kind, rows);
    byAttributeSet.take(day.attributeSet, rows);
    byMunicipality.take(day.municipality, rows);
    if (withTowns) byPlace.take(day.place, rows);
  }

  function finish(): Tally {
    byKind.each((code, count) => {
      add(tally.byCategory, kinds.values[code]!.category, count);
      add(tally.bySource, kinds.values[code]!.sourceId, count);
    });
    byAttributeSet.each((code, count) => {
      for (const attribute of attributeSets.values[code]!) add(tally.byAttribute, attribute, count);
    });
    byItem.each((code, count) => add(tally.byItem, items.values[code]!, count));
    byMunicipality.each((code, count) => add(tally.byMunicipality, String(code).padStart(5, '0'), count));
    const towns = new Map<string, Tally['byTown'][number]>();
    byPlace.each((code, count) => {
      const { municipalityCode, town } = places.values[code]!;
      const key = municipalityCode + (town ?? '');
      towns.set(key, { municipalityCode, town, count: count + (towns.get(key)?.count ?? 0) });
    });
    return { ...tally, byTown: [...towns.values()] };
  }

  return { take, finish };
}

/** Counts what `GET /incidents` lists for the same filter. Warnings of fraud calls are counted apart. */
export async function tallyIncidents(
  { incidents, clock }: Pick<Services, 'incidents' | 'clock'>,
  filter: IncidentFilter,
): Promise<{ fraudCalls: Tally; others: Tally }> {
  const snapshot = await incidents();
  const withTowns = filter.radiusKm !== undefined || filter.area?.length === 5;
  const [fraudCalls, others] = [startTally(snapshot, withTowns), startTally(snapshot, withTowns)];
  const isFraudCall = snapshot.attributeSets.verdicts((attributes) => attributes.includes(FRAUD_CALL));

  await scan(snapshot, filter, clock, (day, rows) => {
    let calls = 0;
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at]!;
      if (!isFraudCall[day.attributeSet[row]!]) continue;
      rows[at] = rows[calls]!;
      rows[calls++] = row;
    }
    fraudCalls.take(day, rows.subarray(0, calls));
    others.take(day, rows.subarray(calls));
  });
  return { fraudCalls: fraudCalls.finish(), others: others.finish() };
}

/** Only the counts by source, fraud calls included, for a tenth of the work. */
export async function countBySource(
  { incidents, clock }: Services,
  filter: IncidentFilter,
): Promise<Tally['bySource']> {
  const snapshot = await incidents();
  const byKind = new CodeCounts(snapshot.kinds.size);
  await scan(snapshot, filter, clock, ({ kind }, rows) => byKind.take(kind, rows));
  const bySource = new Map<number, number>();
  byKind.each((code, count) => add(bySource, snapshot.kinds.values[code]!.sourceId, count));
  return bySource;
}
