export interface LatLng {
  lat: number;
  lng: number;
}

export type Bbox = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_KM = 6371;

/** Holds every island, from Yonaguni to Minamitorishima and from Okinotorishima to Etorofu. */
export const JAPAN_BBOX: Bbox = [122, 20, 154.5, 46];

const RADIANS = Math.PI / 180;

export function haversineKm(a: LatLng, b: LatLng): number {
  const chord =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The smallest box that holds the circle, with a hair to spare for rounding. */
export function bboxAround({ lat, lng }: LatLng, radiusKm: number): Bbox {
  const angle = (radiusKm * 1.0001) / EARTH_RADIUS_KM;
  const halfHeight = angle / RADIANS;
  const halfWidth = Math.asin(Math.min(1, Math.sin(angle) / Math.cos(lat * RADIANS))) / RADIANS;
  return [lng - halfWidth, lat - halfHeight, lng + halfWidth, lat + halfHeight];
}

export function bboxHolds([west, south, east, north]: Bbox, { lat, lng }: LatLng): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The point that lies `km` from `from`, along a bearing in degrees clockwise from north. */
export function pointAway(from: LatLng, km: number, bearing: number): LatLng {
  const angle = km / EARTH_RADIUS_KM;
  const start = from.lat * RADIANS;
  const heading = bearing * RADIANS;
  const lat = Math.asin(
    Math.sin(start) * Math.cos(angle) + Math.cos(start) * Math.sin(angle) * Math.cos(heading),
  );
  const turn = Math.atan2(
    Math.sin(heading) * Math.sin(angle) * Math.cos(start),
    Math.cos(angle) - Math.sin(start) * Math.sin(lat),
  );
  return { lat: lat / RADIANS, lng: from.lng + turn / RADIANS };
}
