import type { Bbox, LatLng } from '@machiakari/core/geo';
import { contours } from 'd3-contour';
import sharp from 'sharp';
import { outlinesIn } from './outlines';
import { EXTENT, FROM_ZOOM, project, tileBox, tileUnits, type Tile, type TilePoint } from './tile';

const MARGIN = 512;
const SPAN = EXTENT + 2 * MARGIN;
const PIXELS = 480;
const PIXELS_PER_UNIT = PIXELS / SPAN;
/** The ground that is added around each known place, and the distance over which corners are rounded. */
const GROUND_KM = 0.32;
const ROUNDING_KM = 0.11;
const [DRY, WET] = [0, 255];

/** One byte a pixel, from DRY to WET. */
function paintLand(tile: Tile): Promise<Buffer> {
  const path = outlinesIn('land', tile, MARGIN).map((ring) => `M${ring.join(' ')}Z`);
  const viewBox = [-MARGIN, -MARGIN, SPAN, SPAN].join(' ');
  const picture = `<svg width="${PIXELS}" height="${PIXELS}" viewBox="${viewBox}"><path d="${path.join('')}"/></svg>`;
  return sharp(Buffer.from(picture)).flatten({ background: 'white' }).extractChannel(0).raw().toBuffer();
}

function paintGround(pixels: Buffer, tile: Tile, place: LatLng): void {
  const [x = 0, y = 0] = project(tile, place).map((units) => (units + MARGIN) * PIXELS_PER_UNIT);
  const radius = tileUnits(tile, GROUND_KM) * PIXELS_PER_UNIT;
  for (let row = Math.max(0, Math.round(y - radius)); row < Math.min(PIXELS, y + radius); row++) {
    const half = Math.sqrt(radius ** 2 - (row + 0.5 - y) ** 2);
    const [from, to] = [Math.max(0, Math.round(x - half)), Math.min(PIXELS, Math.round(x + half))];
    if (from < to) pixels.fill(DRY, row * PIXELS + from, row * PIXELS + to);
  }
}

/**
 * The sea's outline in a tile. The bundled coast cuts corners by up to a kilometre, which would leave waterfront
 * towns offshore. So land and the ground around every known place are painted together, blurred, and traced.
 */
export async function traceSea(tile: Tile, placesIn: (box: Bbox) => LatLng[]): Promise<TilePoint[][]> {
  const pixels = await paintLand(tile);
  if (!pixels.includes(WET)) return [];
  if (tile.z >= FROM_ZOOM.ground)
    for (const place of placesIn(tileBox(tile, MARGIN + tileUnits(tile, GROUND_KM))))
      paintGround(pixels, tile, place);

  const wetness = await sharp(pixels, { raw: { width: PIXELS, height: PIXELS, channels: 1 } })
    .blur({ sigma: Math.max(0.4, tileUnits(tile, ROUNDING_KM) * PIXELS_PER_UNIT), minAmplitude: 0.02 })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const { coordinates } = contours()
    .size([PIXELS, PIXELS])
    .contour(Array.from(wetness), WET / 2);
  // Tiles wind their outer rings the other way from d3.
  return coordinates.flat().map((ring) => straighten(ring.reverse().map(fromPixels)));
}

function fromPixels([x = 0, y = 0]: number[]): TilePoint {
  return [Math.round(x / PIXELS_PER_UNIT - MARGIN), Math.round(y / PIXELS_PER_UNIT - MARGIN)];
}

/** Drops the corners that are none, such as the hundreds along a tile's edge. */
function straighten(ring: TilePoint[]): TilePoint[] {
  return ring.filter(([x, y], index) => {
    const [before, after] = [ring[index - 1], ring[index + 1]];
    return !before || !after || !((before[0] === x && after[0] === x) || (before[1] === y && after[1] === y));
  });
}
