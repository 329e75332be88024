import { BadRow } from '../bad-row';
import type { Table } from '../reader';

/** Goes through a table to learn what only the whole can tell. A bad row is left for the reading to reject. */
export async function survey(table: Table, note: (cells: string[]) => void, limit = Infinity): Promise<void> {
  let seen = 0;
  for await (const { cells } of table.rows) {
    try {
      note(cells);
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
    }
    if (++seen >= limit) return;
  }
}

export class Tally<Value extends string | number> {
  private readonly counts = new Map<Value, number>();
  private total = 0;

  /** An empty value is not counted. */
  add(value: Value | null | undefined): void {
    if (!value) return;
    this.counts.set(value, (this.counts.get(value) ?? 0) + 1);
    this.total++;
  }

  /** The values with at least this share, commonest first. Ties go to the greater, so row order never decides. */
  ranked(leastShare = 0): Value[] {
    return [...this.counts]
      .filter(([, count]) => count >= this.total * leastShare)
      .sort(([a, countOfA], [b, countOfB]) => countOfB - countOfA || (a < b ? 1 : -1))
      .map(([value]) => value);
  }
}
