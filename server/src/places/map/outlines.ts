import type { Bbox } from '@machiakari/core/geo';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import type { Geometry, Position } from 'geojson';
import { bundled, type Bundles } from '../bundle';
import { lazy } from '../lazy';
import { EXTENT, tileBox, type Tile, type TilePoint } from './tile';

function boxed(geometry: Geometry, corners: Position[]): { geometry: Geometry; box: Bbox } {
  const [lngs, lats] = [corners.map(([lng = 0]) => lng), corners.map(([, lat = 0]) => lat)];
  return { geometry, box: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)] };
}

const boxedLine = (coordinates: Position[]) => boxed({ type: 'LineString', coordinates }, coordinates);

const shapes = lazy(() => {
  const { land, borders, railways } = bundled('outlines');
  return {
    land: land.map((coordinates) => boxed({ type: 'Polygon', coordinates }, coordinates[0] ?? [])),
    borders: borders.map(boxedLine),
    railways: railways.map(boxedLine),
  };
});

/** The rings or lines of one kind that cross a tile, cut off at `margin` around it. */
export function outlinesIn(kind: keyof Bundles['outlines'], tile: Tile, margin: number): TilePoint[][] {
  const [west, south, east, north] = tileBox(tile, margin);
  const geometries = shapes()
    [kind].filter(({ box }) => box[0] <= east && box[1] <= north && box[2] >= west && box[3] >= south)
    .map(({ geometry }) => geometry);
  const options = { clip: true, extent: EXTENT, buffer: margin, tolerance: 1 };
  const { features } = geoJSONToTile(
    { type: 'GeometryCollection', geometries },
    tile.z,
    tile.x,
    tile.y,
    options,
  );
  return features.flatMap(({ geometry }) => geometry as TilePoint[][]);
}
