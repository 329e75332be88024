import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { bboxAround, haversineKm, type Bbox, type LatLng } from '@machiakari/core/geo';
import { attributeMatcher, isWithin, keywordsOf, spanOf } from '@machiakari/core/rules/incident-filter';
import { DAY_MS } from '@machiakari/core/time';
import { bisectLeft, bisectRight } from 'd3-array';
import { codeRangeOf } from '../area-codes';
import { SPREAD_DEGREES, type Day } from './days';
import type { Snapshot } from './snapshot';
import { WordFinder } from './texts';

/** Moves those of the first `count` rows that pass to the front, and returns how many they are. */
type Stage = (day: Day, rows: Int32Array, count: number) => number;

// Each stage has a loop of its own, because one loop that called any of the tests could inline none of them.

function boxStage(box: Bbox, degreesPerSpread: number): Stage {
  const bounds = Float64Array.of(...box, degreesPerSpread);
  return ({ lat, lng, spread }, rows, count) => {
    // As locals out of a typed array they stay in registers. Captured numbers are unboxed again for each row.
    const { 0: west = 0, 1: south = 0, 2: east = 0, 3: north = 0, 4: perSpread = 0 } = bounds;
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      const slack = spread[row]! * perSpread;
      if (lat[row]! + slack < south || lat[row]! - slack > north) continue;
      if (lng[row]! + slack >= west && lng[row]! - slack <= east) rows[kept++] = row;
    }
    return kept;
  };
}

function circleStage({ listings }: Snapshot, centre: LatLng, radiusKm: number): Stage {
  const holds = (lat: number, lng: number) => haversineKm(centre, { lat, lng }) <= radiusKm;
  const holdsPair = (lat: number, at: number, pairs: number[]) => at % 2 === 0 && holds(lat, pairs[at + 1]!);
  return ({ lat, lng, listing }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      if (holds(lat[row]!, lng[row]!) || (listing[row] && listings.at(listing[row]).some(holdsPair)))
        rows[kept++] = row;
    }
    return kept;
  };
}

function areaStage(area: string): Stage {
  const [first = 0, last = 0] = codeRangeOf(area).map(Number);
  return ({ municipality }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = (rows[kept] = rows[at]!);
      kept += +(municipality[row]! >= first) & +(municipality[row]! <= last);
    }
    return kept;
  };
}

function codeStage(column: 'kind' | 'attributeSet', taken: Uint8Array): Stage {
  return (day, rows, count) => {
    const codes = day[column];
    let kept = 0;
    for (let at = 0; at < count; at++) {
      // Arithmetic in place of a branch, which the processor would guess wrong half of the time.
      const row = (rows[kept] = rows[at]!);
      kept += taken[codes[row]!]!;
    }
    return kept;
  };
}

function periodStage({ kinds }: Snapshot, span: ReturnType<typeof spanOf>): Stage {
  const finerThanYear = kinds.verdicts(({ timePrecision }) => timePrecision !== 'year');
  const dropYearOnly = codeStage('kind', finerThanYear);
  const holdsAll = ({ startMs }: Day, yearOnly: boolean) =>
    isWithin(span, startMs, yearOnly) && isWithin(span, startMs + DAY_MS - 1, yearOnly);
  return (day, rows, count) => {
    if (holdsAll(day, false)) return holdsAll(day, true) ? count : dropYearOnly(day, rows, count);
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      if (isWithin(span, day.datedMs[row]!, !finerThanYear[day.kind[row]!])) rows[kept++] = row;
    }
    return kept;
  };
}

function keywordStage({ texts, addresses }: Snapshot, word: string): Stage {
  const inText = new WordFinder(texts, word);
  const inAddress = new WordFinder(addresses, word);
  return ({ text, place }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      if (inText.isIn(text[row]!) || inAddress.isIn(place[row]!)) rows[kept++] = row;
    }
    return kept;
  };
}

/** Returns what picks a day's matching rows. Its answer is overwritten by its next one. */
export function sieveFor(snapshot: Snapshot, filter: IncidentFilter, now: Date): (day: Day) => Int32Array {
  const { bbox, lat, lng, radiusKm, area, categories, attributes } = filter;
  const circle =
    lat !== undefined && lng !== undefined && radiusKm ? ([{ lat, lng }, radiusKm] as const) : null;
  const around = circle && bboxAround(...circle);
  const [west, , east] = around ?? bbox ?? [-Infinity, 0, Infinity];
  // The cheapest first.
  const stages = [
    around && boxStage(around, SPREAD_DEGREES),
    bbox && boxStage(bbox, 0),
    area && areaStage(area),
    categories?.length &&
      codeStage(
        'kind',
        snapshot.kinds.verdicts(({ category }) => categories.includes(category)),
      ),
    attributes?.length &&
      codeStage('attributeSet', snapshot.attributeSets.verdicts(attributeMatcher(attributes))),
    periodStage(snapshot, spanOf(filter, now)),
    circle && circleStage(snapshot, ...circle),
    ...keywordsOf(filter.q).map((word) => keywordStage(snapshot, word)),
  ].filter((stage) => typeof stage === 'function');

  let everyRow = new Int32Array();
  let rows = new Int32Array();
  return (day) => {
    if (rows.length < day.id.length) {
      rows = new Int32Array(2 * day.id.length);
      everyRow = rows.map((_, row) => row);
    }
    const slack = around ? day.widestSpread * SPREAD_DEGREES : 0;
    const strip = everyRow.subarray(bisectLeft(day.lng, west - slack), bisectRight(day.lng, east + slack));
    rows.set(strip);
    let count = strip.length;
    for (const stage of stages) count &&= stage(day, rows, count);
    return rows.subarray(0, count);
  };
}
