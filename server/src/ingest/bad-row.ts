import { isRemark } from './files/table';
import type { IncidentRecord, Reading } from './reader';

/** Rejects one row and lets the rest of the file go on. The message is the reason shown beside its line. */
export class BadRow extends Error {}

const SHOWN_LENGTH = 60;

/** A value as a reason quotes it: on one line, and short. */
export function quote(value: string): string {
  return JSON.stringify(value.length > SHOWN_LENGTH ? `${value.slice(0, SHOWN_LENGTH)}…` : value);
}

/** What becomes of a row whose reading threw. Any error but a BadRow ends the import. */
export function failedReading({ line, cells }: { line: number; cells?: string[] }, error: unknown): Reading {
  if (!(error instanceof BadRow)) throw error;
  return cells && isRemark(cells)
    ? { outcome: 'skipped', line, reason: 'a total or a footnote' }
    : { outcome: 'rejected', line, reason: error.message };
}

/** Gives each row its outcome. `read` returns the record or the reason to skip the row, or throws a BadRow. */
export async function* readEach<Row extends { line: number; cells?: string[] }>(
  rows: AsyncIterable<Row>,
  read: (row: Row) => IncidentRecord | { skip: string },
): AsyncGenerator<Reading> {
  for await (const row of rows) {
    const { line } = row;
    try {
      const record = read(row);
      yield 'skip' in record
        ? { outcome: 'skipped', line, reason: record.skip }
        : { outcome: 'record', line, record };
    } catch (error) {
      yield failedReading(row, error);
    }
  }
}
