import { SECOND_MS } from '@machiakari/core/time';
import readXlsxFile from 'read-excel-file/node';
import { OperatorError } from '../../operator-error';
import type { Table } from '../reader';
import { bytesAt, type OpenFile } from './open-file';
import { findHeader, OPENING_ROWS, tableBelow, trimCells, type HeaderTest } from './table';

/** Each sheet that has content, with its cells as the text that a CSV would hold. */
export async function openWorkbook(
  file: OpenFile,
  isHeader?: HeaderTest,
): Promise<(Table & { name: string })[]> {
  const sheets = await readXlsxFile(await bytesAt(file, 0, file.size)).catch((error: Error) => {
    throw new OperatorError(`${file.name} cannot be read as a workbook (${error.message}): save it as CSV.`);
  });
  return sheets.flatMap(({ sheet, data }) => {
    const rows = data
      .map((values, index) => ({ line: index + 1, cells: values.map(cellText) }))
      .filter(({ cells }) => trimCells(cells));
    const found = findHeader(rows.slice(0, OPENING_ROWS), isHeader);
    const name = sheets.length > 1 ? `${file.name} (${sheet})` : file.name;
    return found ? [{ name, ...tableBelow(found.header, () => [rows]) }] : [];
  });
}

function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '').replace(/(_x000D_|\r)\n?/g, '\n');
  if (Number.isNaN(value.getTime())) return '#VALUE!';
  // A workbook has no zones: the library gives the wall clock as UTC, often a millisecond short.
  const stamp = new Date(Math.round(value.getTime() / SECOND_MS) * SECOND_MS).toISOString();
  const [day, time] = [stamp.slice(0, 10), stamp.slice(11, 19)];
  // A time without a date falls on the calendar's first day, which is in 1899 or 1904.
  if (day < '1905') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}
