export const CELL_POINTS = 64;

/** Cells are square on screen in the middle of Honshu, where a degree of latitude is drawn this much longer. */
const MERCATOR_STRETCH = 1.25;

/** The size in degrees of the grid on which a wide view is counted. A point's cell is `floor(degrees / size)`. */
export function cellSize(zoom: number): { lat: number; lng: number } {
  const lng = (360 * CELL_POINTS) / (256 * 2 ** Math.floor(zoom));
  return { lat: lng / MERCATOR_STRETCH, lng };
}

/** A reply holds at most this many cells. A view that would fill more is counted on a coarser grid. */
export const MOST_CELLS = 600;
