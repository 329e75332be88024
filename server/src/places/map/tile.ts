import type { Bbox, LatLng } from '@machiakari/core/geo';

/** A tile's width in its own coordinates. */
export const EXTENT = 4096;
/** Closer views enlarge these tiles, which already hold everything. */
export const DEEPEST_ZOOM = 13;

/** The zoom from which tiles hold each kind of thing. */
export const FROM_ZOOM = {
  municipalities: 6,
  railways: 7,
  ground: 9,
  stations: 10,
  wards: 10,
  limits: 11,
  towns: 12,
} as const;

/** A station with this many lines is named sooner, and in bold. */
export const HUB_LINES = 3;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export type TilePoint = [x: number, y: number];

const EQUATOR_KM = 40_075;
const RADIANS = Math.PI / 180;

/** The tile's box, widened on each side by `margin`, in tile coordinates. */
export function tileBox({ z, x, y }: Tile, margin = 0): Bbox {
  const extra = margin / EXTENT;
  const [west = 0, east = 0] = [x - extra, x + 1 + extra].map((column) => (column / 2 ** z) * 360 - 180);
  const [south = 0, north = 0] = [y + 1 + extra, y - extra].map(
    (row) => Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS,
  );
  return [west, south, east, north];
}

export function project({ z, x, y }: Tile, { lat, lng }: LatLng): TilePoint {
  const column = ((lng + 180) / 360) * 2 ** z;
  const row = ((1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2) * 2 ** z;
  return [Math.round((column - x) * EXTENT), Math.round((row - y) * EXTENT)];
}

/** A distance in tile coordinates. It is taken at Tokyo's latitude for every tile, so that neighbours agree. */
export function tileUnits({ z }: Tile, km: number): number {
  return (km * EXTENT * 2 ** z) / (EQUATOR_KM * Math.cos(36 * RADIANS));
}
