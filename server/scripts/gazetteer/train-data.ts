import { haversineKm, type LatLng } from '@machiakari/core/geo';
import { groupBy, load } from './packages';

interface Line {
  id: number;
  name: { ja: string };
  stations: { gid: number; name: { ja: string }; location: LatLng }[];
}

/** One station, however many companies' lines call there. */
export interface Stop extends LatLng {
  name: string;
  lines: number;
}

const SAME_STATION_KM = 1;
const byName = new Map<string, Stop[]>();

function stopFor({ name: { ja }, location: { lat, lng } }: Line['stations'][number]): Stop {
  const name = ja
    .normalize('NFKC')
    .replace(/[(〈].*/, '')
    .replace(/駅$/, '');
  const namesakes = byName.get(name) ?? [];
  let stop = namesakes.find((other) => haversineKm(other, { lat, lng }) < SAME_STATION_KM);
  if (!stop) byName.set(name, [...namesakes, (stop = { name, lat, lng, lines: 0 })]);
  stop.lines++;
  return stop;
}

/** Each line's stations, in the package's order. It lists a line once for every prefecture on its way. */
export const lines = [...groupBy(load<{ lines: Line[] }>('japan-train-data').lines, ({ id }) => id).values()]
  .flatMap((copies) => copies.slice(0, 1))
  .sort((a, b) => a.id - b.id)
  .map(({ name, stations }) => ({ name: name.ja, stops: stations.map(stopFor) }));

export const stops = [...byName.values()].flat();
