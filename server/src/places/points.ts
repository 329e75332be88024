import { EARTH_RADIUS_KM, type LatLng } from '@machiakari/core/geo';

const RADIANS = Math.PI / 180;

/** The closest of some points. Over the width of a prefecture the Earth is flat enough to tell. */
export function closest<Point extends LatLng>(
  points: readonly Point[],
  { lat, lng }: LatLng,
): { point: Point | undefined; km: number } {
  const narrowing = Math.cos(lat * RADIANS);
  let point: Point | undefined;
  let least = Infinity;
  for (const other of points) {
    const north = other.lat - lat;
    const east = (other.lng - lng) * narrowing;
    const squared = north * north + east * east;
    if (squared < least) {
      least = squared;
      point = other;
    }
  }
  return { point, km: Math.sqrt(least) * RADIANS * EARTH_RADIUS_KM };
}

export function meanOf(points: readonly LatLng[]): LatLng {
  let lat = 0;
  let lng = 0;
  for (const point of points) {
    lat += point.lat;
    lng += point.lng;
  }
  return {
    lat: Math.round((lat / points.length) * 1e6) / 1e6,
    lng: Math.round((lng / points.length) * 1e6) / 1e6,
  };
}

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1] ?? NaN;
}

/** The one in the thick of the others. Unlike their mean, it is never at sea or drawn away by an outlier. */
export function midmost<Point extends LatLng>(points: readonly Point[]): Point | undefined {
  const middle = { lat: median(points.map(({ lat }) => lat)), lng: median(points.map(({ lng }) => lng)) };
  return closest(points, middle).point;
}
