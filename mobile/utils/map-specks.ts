import type { Cell, Incident } from '@machiakari/core/api/incidents';
import type { Post } from '@machiakari/core/api/posts';
import type { Bbox, LatLng } from '@machiakari/core/geo';
import { cellSize } from '@machiakari/core/rules/cells';

/** The least that the map can draw: one incident, one post, or a cell of which only the count is known. */
export interface Speck extends LatLng {
  key: string;
  count: number;
  /** Holds everything that is counted. */
  extent: Bbox;
  /** Those that have been loaded, which in a cell are fewer than `count`. */
  incidents: Incident[];
  post?: Post;
}

/** The server rounds a cell's position to five decimals. */
const SAME_SPOT_DEGREES = 1e-5;

export const sameSpot = (a: LatLng, b: LatLng) =>
  Math.abs(a.lat - b.lat) < SAME_SPOT_DEGREES && Math.abs(a.lng - b.lng) < SAME_SPOT_DEGREES;

export const totalOf = (counted: { count: number }[]) => counted.reduce((sum, { count }) => sum + count, 0);

export function extentOf(specks: Speck[]): Bbox {
  const edge = (pick: typeof Math.min, side: 0 | 1 | 2 | 3) =>
    pick(...specks.map(({ extent }) => extent[side]));
  return [edge(Math.min, 0), edge(Math.min, 1), edge(Math.max, 2), edge(Math.max, 3)];
}

function speckAt(key: string, { lat, lng }: LatLng): Speck {
  return { key, lat, lng, count: 1, extent: [lng, lat, lng, lat], incidents: [] };
}

export const postSpeck = (post: Post): Speck => ({ ...speckAt(`post ${post.id}`, post), post });

export const incidentSpeck = (incident: Incident): Speck => ({
  ...speckAt(`incident ${incident.id}`, incident),
  incidents: [incident],
});

/** Every counted incident once: by itself where all of its cell is among `loaded`, else within its cell. */
export function cellSpecks(cells: Cell[], zoom: number, loaded: Incident[]): Speck[] {
  const size = cellSize(zoom);
  const squareOf = ({ lat, lng }: LatLng) =>
    [Math.floor(lng / size.lng), Math.floor(lat / size.lat)] as const;
  const bySquare: Partial<Record<string, Incident[]>> = {};
  for (const incident of loaded) (bySquare[String(squareOf(incident))] ??= []).push(incident);

  return cells.flatMap((cell): Speck | Speck[] => {
    const [x, y] = squareOf(cell);
    const incidents = bySquare[String([x, y])] ?? [];
    if (incidents.length === cell.count) return incidents.map(incidentSpeck);
    const extent: Bbox = [x * size.lng, y * size.lat, (x + 1) * size.lng, (y + 1) * size.lat];
    return { ...cell, key: `cell ${cell.lat},${cell.lng}`, extent, incidents };
  });
}
