import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Cell } from '@machiakari/core/api/incidents';
import { cellSize, MOST_CELLS } from '@machiakari/core/rules/cells';
import type { Services } from '../services';
import type { Day } from './memory/days';
import { scan } from './memory/scan';

interface Sums {
  north: number;
  east: number;
  lats: number;
  lngs: number;
  count: number;
}

/** A table with several times as many slots as there may be cells. A `Map` takes four times as long for each row. */
const SLOT_BITS = 12;
const SLOTS = 2 ** SLOT_BITS;

class Grid {
  cells: Sums[] = [];
  /** One more than the cell's place in `cells`; zero where free. */
  private readonly slots = new Uint16Array(SLOTS);
  private zoom: number;

  constructor(zoom: number) {
    this.zoom = zoom;
  }

  take({ lat, lng }: Day, rows: Int32Array): void {
    let size = cellSize(this.zoom);
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at]!;
      const cell = this.cellAt(Math.floor(lat[row]! / size.lat) | 0, Math.floor(lng[row]! / size.lng) | 0);
      cell.lats += lat[row]!;
      cell.lngs += lng[row]!;
      cell.count++;
      while (this.cells.length > MOST_CELLS) size = this.coarsen();
    }
  }

  private cellAt(north: number, east: number): Sums {
    let slot = (Math.imul(north, 0x9e3779b1) + Math.imul(east, 0x6a09e667)) >>> (32 - SLOT_BITS);
    for (; this.slots[slot]; slot = (slot + 1) % SLOTS) {
      const cell = this.cells[this.slots[slot]! - 1]!;
      if (cell.north === north && cell.east === east) return cell;
    }
    const cell = { north, east, lats: 0, lngs: 0, count: 0 };
    this.slots[slot] = this.cells.push(cell);
    return cell;
  }

  /** A cell of the next zoom out holds exactly four of these, so nothing has to be counted again. */
  private coarsen() {
    this.slots.fill(0);
    for (const { north, east, lats, lngs, count } of this.cells.splice(0)) {
      const cell = this.cellAt(north >> 1, east >> 1);
      cell.lats += lats;
      cell.lngs += lngs;
      cell.count += count;
    }
    return cellSize(--this.zoom);
  }
}

const toTheMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

/** Counts every match once, in the cell that holds its spot. A cell stands at the mean of its incidents. */
export async function countCells(services: Services, filter: IncidentFilter, zoom: number): Promise<Cell[]> {
  const grid = new Grid(zoom);
  await scan(await services.incidents(), filter, services.clock, (day, rows) => grid.take(day, rows));
  return grid.cells.map(({ lats, lngs, count }) => ({
    lat: toTheMetre(lats / count),
    lng: toTheMetre(lngs / count),
    count,
  }));
}
