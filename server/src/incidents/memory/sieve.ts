import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { bboxAround, haversineKm, type Bbox, type LatLng } from '@machiakari/core/geo';
import { attributeMatcher, isWithin, keywordsOf, spanOf } from '@machiakari/core/rules/incident-filter';
import { DAY_MS } from '@machiakari/core/time';
import { bisectLeft, bisectRight } from 'd3-array';
import { codeRangeOf } from '../area-codes';
import { SPREAD_DEGREES, type Day } from './days';
import { Verdicts } from './dictionary';
import type { Snapshot } from './snapshot';
import type { Texts } from './texts';

/** Moves those of the first `count` rows that pass to the front, and returns how many they are. */
type Stage = (day: Day, rows: Int32Array, count: number) => number;

// Each stage has a loop of its own, because one loop that called any of the tests could inline none of them.

function boxStage([west, south, east, north]: Bbox, degreesPerSpread: number): Stage {
  return ({ lat, lng, spread }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      const slack = spread[row]! * degreesPerSpread;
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

function codeStage(column: 'kind' | 'attributeSet', taken: Verdicts): Stage {
  return (day, rows, count) => {
    const codes = day[column];
    let kept = 0;
    for (let at = 0; at < count; at++) {
      // Arithmetic in place of a branch, which the processor would guess wrong half of the time.
      const row = (rows[kept] = rows[at]!);
      kept += +taken.passes(codes[row]!);
    }
    return kept;
  };
}

function periodStage({ kinds }: Snapshot, span: ReturnType<typeof spanOf>): Stage {
  const yearOnly = kinds.verdicts(({ timePrecision }) => timePrecision === 'year');
  return ({ startMs, datedMs, kind }, rows, count) => {
    if (isWithin(span, startMs, true) && isWithin(span, startMs + DAY_MS - 1, true)) return count;
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      if (isWithin(span, datedMs[row]!, yearOnly.passes(kind[row]!))) rows[kept++] = row;
    }
    return kept;
  };
}

function holding(texts: Texts, word: string): Verdicts {
  const characters = Uint16Array.from({ length: word.length }, (_, at) => word.charCodeAt(at));
  return new Verdicts(texts.size, (code) => texts.includes(code, characters));
}

function keywordStage({ texts, addresses }: Snapshot, word: string): Stage {
  const inText = holding(texts, word);
  const inAddress = holding(addresses, word);
  return ({ text, place }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      if (inText.passes(text[row]!) || inAddress.passes(place[row]!)) rows[kept++] = row;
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
