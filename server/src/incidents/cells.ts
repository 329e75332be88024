import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Cell } from '@machiakari/core/api/incidents';
import { cellSize, MOST_CELLS } from '@machiakari/core/rules/cells';
import type { Services } from '../services';
import type { Day } from './memory/days';
import { scan } from './memory/scan';

const SLOT_BITS = 11;
const SLOTS = 1 << SLOT_BITS;

const toTheMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

/** A hash table of cells, with three times as many slots as a reply has room for. A `Map` is several times slower. */
class Grid {
  private readonly norths = new Int32Array(SLOTS);
  private readonly easts = new Int32Array(SLOTS);
  private readonly counts = new Int32Array(SLOTS);
  private readonly latSums = new Float64Array(SLOTS);
  private readonly lngSums = new Float64Array(SLOTS);
  private readonly filled: number[] = [];
  private readonly zoom: number;

  constructor(zoom: number) {
    this.zoom = zoom;
  }

  /** Returns the grid to go on with, which is a coarser one once this one overflows. */
  take(day: Day, rows: Int32Array): Grid {
    const { lat, lng } = day;
    const size = cellSize(this.zoom);
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at]!;
      const north = Math.floor(lat[row]! / size.lat) | 0;
      const east = Math.floor(lng[row]! / size.lng) | 0;
      if (this.add(north, east, lat[row]!, lng[row]!, 1) && this.filled.length > MOST_CELLS)
        return this.fitting().take(day, rows.subarray(at + 1));
    }
    return this;
  }

  cells(): Cell[] {
    return this.filled.map((slot) => {
      const count = this.counts[slot]!;
      return {
        lat: toTheMetre(this.latSums[slot]! / count),
        lng: toTheMetre(this.lngSums[slot]! / count),
        count,
      };
    });
  }

  /** Returns whether the cell is a new one. */
  private add(north: number, east: number, latSum: number, lngSum: number, count: number): boolean {
    const { norths, easts, counts } = this;
    let slot = (Math.imul(north, 0x1e3779b1) + Math.imul(east, 0x6a09e667)) >>> (32 - SLOT_BITS);
    while (counts[slot] !== 0 && (norths[slot] !== north || easts[slot] !== east))
      slot = (slot + 1) & (SLOTS - 1);
    this.latSums[slot]! += latSum;
    this.lngSums[slot]! += lngSum;
    if ((counts[slot]! += count) > count) return false;
    norths[slot] = north;
    easts[slot] = east;
    this.filled.push(slot);
    return true;
  }

  /** A cell of the next zoom out holds exactly four of these, so nothing has to be counted again. */
  private fitting(): Grid {
    if (this.filled.length <= MOST_CELLS) return this;
    const { norths, easts, latSums, lngSums, counts } = this;
    const coarser = new Grid(this.zoom - 1);
    for (const slot of this.filled)
      coarser.add(norths[slot]! >> 1, easts[slot]! >> 1, latSums[slot]!, lngSums[slot]!, counts[slot]!);
    return coarser.fitting();
  }
}

/** Counts every match once, in the cell that holds its spot. A cell stands at the mean of its incidents. */
export async function countCells(services: Services, filter: IncidentFilter, zoom: number): Promise<Cell[]> {
  let grid = new Grid(zoom);
  await scan(
    await services.incidents(),
    filter,
    services.clock,
    (day, rows) => void (grid = grid.take(day, rows)),
  );
  return grid.cells();
}
