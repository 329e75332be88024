/** Counts by code, and remembers which codes came, so that a small area does not pay for a large dictionary. */
export class CodeCounts {
  private readonly counts: Int32Array;
  private readonly seen: number[] = [];

  constructor(size: number) {
    this.counts = new Int32Array(size);
  }

  add(code: number): void {
    if (this.counts[code]!++ === 0) this.seen.push(code);
  }

  take(column: Int32Array, rows: Int32Array): void {
    for (let at = 0; at < rows.length; at++) this.add(column[rows[at]!]!);
  }

  each(visit: (code: number, count: number) => void): void {
    for (const code of this.seen) visit(code, this.counts[code]!);
  }
}
