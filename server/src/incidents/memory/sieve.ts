import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { bboxAround, haversineKm, type Bbox, type LatLng } from '@machiakari/core/geo';
import { isWithin, keywordsOf, kmFrom, sortMatcher, spanOf } from '@machiakari/core/rules/incident-filter';
import { DAY_MS } from '@machiakari/core/time';
import { codeRangeOf } from '../area-codes';
import { SPREAD_DEGREES, type Day } from './days';
import { Verdicts } from './dictionary';
import type { Snapshot } from './snapshot';

/** Moves those of the first `count` rows that pass to the front, and returns how many they are. */
type Stage = (day: Day, rows: Int32Array, count: number) => number;

// Each stage has a loop of its own, because one loop that called any of the tests could inline none of them.

function boxStage([west, south, east, north]: Bbox, degreesPerSpread: number): Stage {
  return ({ lat, lng, spread }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      const slack = spread[row]! * degreesPerSpread;
      // Arithmetic in place of branches, which the processor would guess wrong half of the time.
      rows[kept] = row;
      kept +=
        +(lng[row]! + slack >= west) &
        +(lng[row]! - slack <= east) &
        +(lat[row]! + slack >= south) &
        +(lat[row]! - slack <= north);
    }
    return kept;
  };
}

function circleStage({ places }: Snapshot, centre: LatLng, radiusKm: number): Stage {
  return ({ lat, lng, spread, place }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      const km = spread[row]
        ? kmFrom(centre, { lat: lat[row]!, lng: lng[row]!, towns: places.values[place[row]!]!.towns })
        : haversineKm(centre, { lat: lat[row]!, lng: lng[row]! });
      if (km <= radiusKm) rows[kept++] = row;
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

function sortStage({ sorts }: Snapshot, filter: IncidentFilter): Stage {
  const taken = new Verdicts(sorts, sortMatcher(filter));
  return ({ sort }, rows, count) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = (rows[kept] = rows[at]!);
      kept += +taken.passes(sort[row]!);
    }
    return kept;
  };
}

function periodStage({ sorts }: Snapshot, span: ReturnType<typeof spanOf>): Stage {
  const yearOnly = new Verdicts(sorts, ({ timePrecision }) => timePrecision === 'year');
  return ({ startMs, datedMs, sort }, rows, count) => {
    if (isWithin(span, startMs, true) && isWithin(span, startMs + DAY_MS - 1, true)) return count;
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at]!;
      if (isWithin(span, datedMs[row]!, yearOnly.passes(sort[row]!))) rows[kept++] = row;
    }
    return kept;
  };
}

function keywordStage({ texts, places }: Snapshot, word: string): Stage {
  const inText = new Verdicts(texts, (text) => text.includes(word));
  const inAddress = new Verdicts(places, ({ address }) => address.includes(word));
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
  const stages: Stage[] = [];
  const exact: Stage[] = [];
  if (lat !== undefined && lng !== undefined && radiusKm !== undefined) {
    stages.push(boxStage(bboxAround({ lat, lng }, radiusKm), SPREAD_DEGREES));
    exact.push(circleStage(snapshot, { lat, lng }, radiusKm));
  }
  if (bbox) stages.push(boxStage(bbox, 0));
  if (area) stages.push(areaStage(area));
  if (categories?.length || attributes?.length) stages.push(sortStage(snapshot, filter));
  stages.push(periodStage(snapshot, spanOf(filter, now)), ...exact);
  for (const word of keywordsOf(filter.q)) stages.push(keywordStage(snapshot, word));

  let everyRow = new Int32Array();
  let rows = new Int32Array();
  return (day) => {
    let count = day.id.length;
    if (rows.length < count) {
      rows = new Int32Array(2 * count);
      everyRow = rows.map((_, row) => row);
    }
    rows.set(everyRow.subarray(0, count));
    for (const stage of stages) count &&= stage(day, rows, count);
    return rows.subarray(0, count);
  };
}
