import type { Row, Table } from '../reader';

export type HeaderTest = (cells: string[]) => boolean;

interface Header extends Row {
  caption?: string;
}

/** How many filled rows are looked at to find the header. */
export const OPENING_ROWS = 30;

/** Trims the cells in place, and says whether any is left with content. */
export function trimCells(cells: string[]): boolean {
  let filled = false;
  for (let index = 0; index < cells.length; index++) {
    if ((cells[index] = cells[index]!.trim())) filled = true;
  }
  return filled;
}

const REMARK = /^[(（]?([※*＊#`]|注|出典|資料|備考|単位|以上|[合総小]?計|note|source|total)|行はありません/i;

/** Whether a row reads like the total or the footnote that people put below a table. */
export function isRemark(cells: string[]): boolean {
  return REMARK.test(cells.find(Boolean) ?? '');
}

/** The number of different names in a row, or 0 if a cell begins like a number or a date. */
function labelCount({ cells }: Row): number {
  return cells.some((cell) => /^\d[^\p{L}]*$/u.test(cell)) ? 0 : new Set(cells.filter(Boolean)).size;
}

/** A name that spans several columns has their own names in the row below: 発見日時 over 月, 日 and 時刻. */
function withSubheader(header: Row, next: Row | undefined): Row {
  const spans = next && labelCount(next) > 1 && next.cells.some((cell, at) => cell && !header.cells[at]);
  if (!spans || next.cells.some((cell) => /[\d０-９]/.test(cell))) return header;
  const widest = next.cells.length > header.cells.length ? next : header;
  return { line: next.line, cells: widest.cells.map((_, at) => next.cells[at] || header.cells[at] || '') };
}

/**
 * Finds the header below any title rows: the first row that the caller knows, else the first that looks like column
 * names. `doubt` is 0 for the former, and grows as the looks get poorer.
 */
export function findHeader(
  opening: Row[],
  isHeader?: HeaderTest,
): { header: Header; doubt: number } | undefined {
  const candidates = [
    opening.find(({ cells }) => isHeader?.(cells)),
    opening.find((row) => labelCount(row) > 2),
    opening.find((row) => labelCount(row) > 1),
    opening[0],
  ];
  const doubt = candidates.findIndex(Boolean);
  const row = candidates[doubt];
  if (!row) return undefined;
  const at = opening.indexOf(row);
  const joined = withSubheader(row, opening[at + 1]);
  const caption = opening
    .slice(0, at)
    .flatMap(({ cells }) => cells)
    .join(' ');
  return { header: { ...(joined !== row && isHeader?.(joined.cells) ? joined : row), caption }, doubt };
}

/** The table below a header. `batches` starts from the top each time, so the rows can be gone through again. */
export function tableBelow(header: Header, batches: () => AsyncIterable<Row[]> | Iterable<Row[]>): Table {
  return {
    kind: 'table',
    caption: header.caption ?? '',
    header: header.cells,
    rows: {
      async *[Symbol.asyncIterator]() {
        for await (const batch of batches()) {
          for (const row of batch) if (row.line > header.line) yield row;
        }
      },
    },
  };
}
