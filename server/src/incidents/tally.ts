import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { HOUR_MS, jstParts } from '@machiakari/core/time';
import type { Services } from '../services';
import type { Day } from './memory/days';
import { Verdicts } from './memory/dictionary';
import { scan } from './memory/scan';
import type { Snapshot } from './memory/snapshot';
import { walkInTurns } from './memory/turns';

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
const CODES_PER_STEP = 1000;

function add<Key>(counts: Map<Key, number>, key: Key, count: number): void {
  if (count > 0) counts.set(key, (counts.get(key) ?? 0) + count);
}

/** Counts by code, and remembers which codes came, so that a small area does not pay for a large dictionary. */
class CodeCounts {
  private readonly counts: Int32Array;
  private readonly seen: number[] = [];

  constructor(size: number) {
    this.counts = new Int32Array(size);
  }

  take(column: Int32Array, rows: Int32Array): void {
    for (let at = 0; at < rows.length; at++) {
      const code = column[rows[at]!]!;
      if (this.counts[code]!++ === 0) this.seen.push(code);
    }
  }

  each(visit: (code: number, count: number) => void): Promise<void> {
    const steps = Array.from({ length: Math.ceil(this.seen.length / CODES_PER_STEP) }, (_, step) =>
      this.seen.slice(step * CODES_PER_STEP, (step + 1) * CODES_PER_STEP),
    );
    return walkInTurns(steps, (codes) => codes.forEach((code) => visit(code, this.counts[code]!)));
  }
}

function startTally({ sorts, places, outfits }: Snapshot, withTowns: boolean) {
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
  const bySort = new CodeCounts(sorts.values.length);
  const byOutfit = new CodeCounts(outfits.values.length);
  const byPlace = new CodeCounts(withTowns ? places.values.length : 0);
  const byMunicipality = new CodeCounts(MUNICIPALITY_CODES);
  const hasHour = new Verdicts(sorts, ({ timePrecision }) => ['minute', 'hour'].includes(timePrecision));
  const isYearOnly = new Verdicts(sorts, ({ timePrecision }) => timePrecision === 'year');

  function take(day: Day, rows: Int32Array): void {
    if (rows.length === 0) return;
    const { year, month, weekday } = jstParts(day.startMs);
    const hours = tally.byWeekdayHour[weekday]!;
    let yearOnly = 0;
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at]!;
      if (hasHour.passes(day.sort[row]!)) hours[Math.floor((day.datedMs[row]! - day.startMs) / HOUR_MS)]!++;
      else {
        tally.unknownHour++;
        if (isYearOnly.passes(day.sort[row]!)) yearOnly++;
      }
    }
    tally.total += rows.length;
    add(tally.yearOnly, year, yearOnly);
    add(tally.byMonth, `${year}-${String(month).padStart(2, '0')}`, rows.length - yearOnly);
    bySort.take(day.sort, rows);
    byOutfit.take(day.outfit, rows);
    byMunicipality.take(day.municipality, rows);
    if (withTowns) byPlace.take(day.place, rows);
  }

  async function finish(): Promise<Tally> {
    await bySort.each((code, count) => {
      const { category, sourceId, attributes } = sorts.values[code]!;
      add(tally.byCategory, category, count);
      add(tally.bySource, sourceId, count);
      for (const attribute of attributes) add(tally.byAttribute, attribute, count);
    });
    await byOutfit.each((code, count) => {
      const items = outfits.values[code];
      if (items) tally.described += count;
      for (const item of items ?? []) add(tally.byItem, item, count);
    });
    await byMunicipality.each((code, count) =>
      add(tally.byMunicipality, String(code).padStart(5, '0'), count),
    );
    const towns = new Map<string, Tally['byTown'][number]>();
    await byPlace.each((code, count) => {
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
  const isFraudCall = new Verdicts(snapshot.sorts, ({ attributes }) => attributes.includes(FRAUD_CALL));

  await scan(snapshot, filter, clock, (day, rows) => {
    let calls = 0;
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at]!;
      if (!isFraudCall.passes(day.sort[row]!)) continue;
      rows[at] = rows[calls]!;
      rows[calls++] = row;
    }
    fraudCalls.take(day, rows.subarray(0, calls));
    others.take(day, rows.subarray(calls));
  });
  return { fraudCalls: await fraudCalls.finish(), others: await others.finish() };
}
