import { bboxAround, haversineKm } from '@machiakari/core/geo';
import type { BundledStation } from '../../src/places/bundle';
import { PointIndex } from '../../src/places/point-index';
import { closest } from '../../src/places/points';
import { readName } from '../../src/places/readings';
import { areas } from './areas';
import { STATION_READINGS } from './corrections';
import { readingsOf } from './dictionary';
import { hasTown } from './postcodes';
import { stops, type Stop } from './train-data';

const cities = new Set(areas.map(({ city }) => city));
const municipalities = new PointIndex(areas.filter(({ code }) => code.length === 5 && !cities.has(code)));

/** The nearest municipality, unless one not much farther has a town of the station's name. */
function municipalityCodeOf(stop: Stop): string {
  const nearest = closest(municipalities.inside(bboxAround(stop, 60)), stop);
  const around = municipalities.inside(bboxAround(stop, 2 * nearest.km + 5));
  const withTown = around.filter(
    ({ code, name }) => hasTown(code, stop.name) || name.slice(0, -1) === stop.name,
  );
  const area = closest(withTown, stop).point ?? nearest.point;
  if (!area) throw new Error(`${stop.name} lies in no municipality`);
  return area.code;
}

const NEIGHBOUR_KM = 6;

function readInParts(name: string, ...parts: string[]): string[] {
  const reading = readName(name, (part) =>
    parts.length === 0 || parts.includes(part) ? known(part)[0] : undefined,
  );
  return reading ? [reading] : [];
}

function known(name: string): string[] {
  const stated = STATION_READINGS.get(name);
  return stated ? [stated] : readingsOf(name);
}

function readingsOfStop(stop: Stop): string[] {
  const name = stop.name.replaceAll('・', '');
  // 南新宿 is read like the 新宿 beside it, whatever a far town of that spelling is called.
  const base = stops.find((other) => other.name === name.slice(1) && haversineKm(other, stop) < NEIGHBOUR_KM);
  const readings = [...(base ? readInParts(name, base.name) : []), ...known(name)];
  return readings.length > 0 ? readings : readInParts(name);
}

export const stations = stops.map((stop): BundledStation => ({
  ...stop,
  readings: readingsOfStop(stop),
  municipalityCode: municipalityCodeOf(stop),
}));
