import type { Bbox } from '@machiakari/core/geo';
import { CELL_POINTS, cellSize } from '@machiakari/core/rules/cells';
import { ZOOM } from '@/constants/map';
import type { MapFrame, Viewpoint } from '@/types/map';
import { bboxSeen } from './viewpoint';

/** With the margin that `surveyOf` adds, this stays within the cells that one reply may hold. */
const CELLS_IN_VIEW = 380;

/** Beyond each of these more of a view is sea, so cells half as wide again are still few. */
const MOSTLY_SEA_ZOOMS = [6.5, 5];

/** What to ask the server for, in order to draw one view. */
export interface Survey {
  /** The view widened to whole pairs of cells, so that none is counted in part and a nudge needs no request. */
  bbox: Bbox;
  cellZoom: number;
  /** Here even a part of the incidents is worth loading: it tells which counts are towns, and which whole cities. */
  closeUp: boolean;
}

export function surveyOf(viewpoint: Viewpoint, frame: MapFrame): Survey {
  const { zoom } = viewpoint;
  const leastCellPoints = Math.sqrt((frame.width * frame.height) / CELLS_IN_VIEW);
  const finer =
    Math.min(1, Math.log2(CELL_POINTS / leastCellPoints)) +
    MOSTLY_SEA_ZOOMS.filter((far) => zoom < far).length;
  const cellZoom = Math.floor(zoom + finer);

  const [west, south, east, north] = bboxSeen(viewpoint, frame);
  const { lat, lng } = cellSize(cellZoom - 1);
  const bbox: Bbox = [
    Math.floor(west / lng) * lng,
    Math.floor(south / lat) * lat,
    Math.ceil(east / lng) * lng,
    Math.ceil(north / lat) * lat,
  ];
  return { bbox, cellZoom, closeUp: zoom >= ZOOM.district };
}
