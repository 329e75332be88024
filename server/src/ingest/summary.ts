/**
 * Each row read is added, updated, unchanged, skipped or rejected, and the first three are counted again by
 * precision. `withdrawn` counts incidents, not rows: those that the import took off the map, for whatever reason.
 */
const COUNT_NAMES = [
  'read',
  'added',
  'updated',
  'unchanged',
  'withdrawn',
  'skipped',
  'rejected',
  'point',
  'town',
  'city',
] as const;

export type ImportCounts = Record<(typeof COUNT_NAMES)[number], number>;

export interface Rejection {
  file: string;
  line: number;
  reason: string;
}

export interface ImportSummary extends ImportCounts {
  /** The first `KEPT_REJECTIONS`. The `onRejection` option hears of every one. */
  rejections: Rejection[];
  /** How many rows were skipped for each reason. */
  skips: Record<string, number>;
  /** Sheets and archive entries in no known format, beside those that were read. */
  passedOver: string[];
}

const KEPT_REJECTIONS = 100;

export function sumCounts(all: ImportCounts[]): ImportCounts {
  const sums = COUNT_NAMES.map((name) => [name, all.reduce((sum, counts) => sum + counts[name], 0)]);
  return Object.fromEntries(sums) as ImportCounts;
}

export function emptySummary(): ImportSummary {
  return { ...sumCounts([]), rejections: [], skips: {}, passedOver: [] };
}

export function noteSkipped(summary: ImportSummary, reason: string, rows = 1): void {
  if (rows === 0) return;
  summary.skipped += rows;
  summary.skips[reason] = (summary.skips[reason] ?? 0) + rows;
}

export function noteRejected(summary: ImportSummary, rejection: Rejection): void {
  if (summary.rejected++ < KEPT_REJECTIONS) summary.rejections.push(rejection);
}
