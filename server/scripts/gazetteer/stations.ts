import { bboxAround } from '@machiakari/core/geo';
import type { BundledStation } from '../../src/places/bundle';
import { PointIndex } from '../../src/places/point-index';
import { closest } from '../../src/places/points';
import { readName } from '../../src/places/readings';
import { areas } from './areas';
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

function readingsOfStop({ name }: Stop): string[] {
  const whole = readingsOf(name);
  const inParts = whole.length === 0 && readName(name.replaceAll('・', ''), (part) => readingsOf(part)[0]);
  return inParts ? [inParts] : whole;
}

export const stations = stops.map((stop): BundledStation => ({
  ...stop,
  readings: readingsOfStop(stop),
  municipalityCode: municipalityCodeOf(stop),
}));
