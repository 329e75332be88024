import type { Row, Table } from '../reader';

export type HeaderTest = (cells: string[]) => boolean;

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

/**
 * Finds the header below any title rows: the first row that the caller knows, else the first that looks like column
 * names. `doubt` is 0 for the former, and grows as the looks get poorer.
 */
export function findHeader(
  opening: Row[],
  isHeader?: HeaderTest,
): { header: Row; doubt: number } | undefined {
  const candidates = [
    opening.find(({ cells }) => isHeader?.(cells)),
    opening.find((row) => labelCount(row) > 2),
    opening.find((row) => labelCount(row) > 1),
    opening[0],
  ];
  const doubt = candidates.findIndex(Boolean);
  const header = candidates[doubt];
  return header && { header, doubt };
}

/** The table below a header. `batches` starts from the top each time, so the rows can be gone through again. */
export function tableBelow(header: Row, batches: () => AsyncIterable<Row[]> | Iterable<Row[]>): Table {
  return {
    kind: 'table',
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
