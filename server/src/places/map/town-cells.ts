import type { Feature } from '@maplibre/vt-pbf';
import { Delaunay } from 'd3-delaunay';
import type { Holdings } from '../holdings';
import type { Spot, Town } from '../towns';
import { EXTENT, FROM_ZOOM, project, tileBox, tileUnits, type Tile, type TilePoint } from './tile';

const MARGIN = 64;
/** Towns this far outside a tile may still be the nearest to some of it. */
const REACH_KM = { dense: 2, sparse: 15 };
const DENSE_FROM = 400;

/** Any number that is the same for a town in every tile, and seldom for its neighbour. */
function tintOf({ name }: Town): number {
  return [...name].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 997, 0);
}

function spotsAround(holdings: Holdings, tile: Tile): Spot[] {
  const within = (km: number) => holdings.spotIndex().inside(tileBox(tile, tileUnits(tile, km)));
  const near = within(REACH_KM.dense);
  return near.length >= DENSE_FROM ? near : within(REACH_KM.sparse);
}

/**
 * Towns are known only by their points, so each gets the ground that is nearer to it than to any other, and
 * municipal limits run where the ground of two municipalities meets.
 */
export function townCells(holdings: Holdings, tile: Tile): { towns: Feature[]; limits: TilePoint[][] } {
  const spots = tile.z < FROM_ZOOM.limits ? [] : spotsAround(holdings, tile);
  const towns: Feature[] = [];
  const limits: TilePoint[][] = [];
  if (spots.length === 0) return { towns, limits };

  const diagram = Delaunay.from(spots.map((spot) => project(tile, spot)));
  const sides = new Map<string, Town>();
  for (const cell of diagram.voronoi([-MARGIN, -MARGIN, EXTENT + MARGIN, EXTENT + MARGIN]).cellPolygons()) {
    const { town } = spots[cell.index] as Spot;
    const ring = cell.map(([x, y]): TilePoint => [Math.round(x), Math.round(y)]);
    if (tile.z >= FROM_ZOOM.towns) towns.push({ type: 3, tags: { tint: tintOf(town) }, geometry: [ring] });
    for (let corner = 1; corner < ring.length; corner++) {
      const side = ring.slice(corner - 1, corner + 1);
      const across = sides.get(side.toReversed().join());
      if (!across) sides.set(side.join(), town);
      else if (across.area !== town.area) limits.push(side);
    }
  }
  return { towns, limits };
}
