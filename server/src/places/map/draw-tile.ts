import { bboxHolds, type Bbox } from '@machiakari/core/geo';
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import { allAreas } from '../areas';
import type { Holdings } from '../holdings';
import type { Landmarks } from '../landmarks';
import { labelsIn } from './labels';
import { outlinesIn } from './outlines';
import { traceSea } from './sea';
import { EXTENT, FROM_ZOOM, type Tile, type TilePoint } from './tile';
import { townCells } from './town-cells';

const LINE_MARGIN = 64;
const [LINES, POLYGONS] = [2, 3] as const;

function layerOf(type: 2 | 3, geometry: TilePoint[][]): { features: Feature[] } {
  return { features: geometry.length > 0 ? [{ type, geometry, tags: {} }] : [] };
}

/** One tile of the base map, as a Mapbox vector tile. */
export async function drawTile(holdings: Holdings, landmarks: Landmarks, tile: Tile): Promise<Buffer> {
  const placesIn = (box: Bbox) => [
    ...holdings.spotIndex().inside(box),
    ...holdings.schoolIndex().inside(box),
    ...[...landmarks.stations(), ...allAreas()].filter((place) => bboxHolds(box, place)),
  ];
  const { towns, limits } = townCells(holdings, tile);
  const layers = {
    sea: layerOf(POLYGONS, await traceSea(tile, placesIn)),
    towns: { features: towns },
    limits: layerOf(LINES, limits),
    borders: layerOf(LINES, outlinesIn('borders', tile, LINE_MARGIN)),
    railways: layerOf(LINES, tile.z < FROM_ZOOM.railways ? [] : outlinesIn('railways', tile, LINE_MARGIN)),
    labels: { features: labelsIn(holdings, landmarks, tile) },
  };
  return Buffer.from(fromGeojsonVt(layers, { version: 2, extent: EXTENT }));
}
