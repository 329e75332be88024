import Papa from 'papaparse';
import { OperatorError } from '../../operator-error';
import type { Row, Table } from '../reader';
import { cutOff, FILE_LIMITS, tooLong } from './limits';
import { findHeader, OPENING_ROWS, tableBelow, trimCells, type HeaderTest } from './table';
import type { TextFile } from './text';

interface ParsedRow extends Row {
  /** The row's offset in the text that was parsed. */
  start: number;
  fault?: Papa.ParseError['code'];
}

const FOOTNOTE = /^[(（]?([※*＊#`]|注|出典|資料|備考|以上|合?計|note|source|total)/i;

/** A table with commas, tabs or semicolons. Undefined if no cell has content. */
export function openCsv(text: TextFile, isHeader?: HeaderTest): Table | undefined {
  // A quote opens a cell only right after the separator, so a space before it must count as part of the separator.
  const delimiters = [...(text.head.includes(', "') ? [', '] : []), ',', '\t', ';'];
  const [best] = delimiters
    .flatMap((delimiter) => {
      const opening = parseRows(text.head, delimiter, 1).filter(({ cells }) => trimCells(cells));
      const found = findHeader(opening.slice(0, OPENING_ROWS), isHeader);
      return found ? [{ ...found, delimiter }] : [];
    })
    .sort((a, b) => b.fit - a.fit);
  return best && tableBelow(best.header, () => readBatches(text, best.delimiter, best.header));
}

function parseRows(text: string, delimiter: string, firstLine: number): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let line = firstLine;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      rows.push({ line, cells: data, start, fault: errors[0]?.code });
      for (let at = text.indexOf('\n', start); at !== -1 && at < meta.cursor; at = text.indexOf('\n', at + 1))
        line++;
      start = meta.cursor;
    },
  });
  return rows;
}

async function* readBatches(
  { name, chunks }: TextFile,
  delimiter: string,
  header: Row,
): AsyncGenerator<Row[]> {
  // The last row of a chunk may go on in the next, so it is parsed again with that.
  let last: ParsedRow | undefined;
  let rest = '';
  let ragged = false;
  const isShort = (row: Row) => row.line > header.line && row.cells.length < header.cells.length;

  for await (const chunk of chunks()) {
    const text = rest + chunk;
    const rows = parseRows(text, delimiter, last?.line ?? 1);
    last = rows.pop() ?? last;
    rest = text.slice(last?.start);
    if (rest.length > FILE_LIMITS.rowLength) throw tooLong(name, `the row at line ${last?.line}`);
    const filled = soundRows(rows, name);
    ragged ||= filled.some(isShort);
    yield filled;
  }

  if (!last || rest.trim() === '') return;
  if (last.fault === 'MissingQuotes')
    throw cutOff(name, `it ends inside the quoted cell at line ${last.line}`);
  const [final] = soundRows([last], name);
  if (!final) return;
  if (isShort(final) && !ragged && !FOOTNOTE.test(final.cells[0] ?? ''))
    throw cutOff(
      name,
      `line ${final.line} stops after ${final.cells.length} of ${header.cells.length} columns`,
    );
  yield [final];
}

/** After a stray quote there is no telling where the next row starts, so the whole file is refused. */
function soundRows(rows: ParsedRow[], name: string): Row[] {
  const sound: Row[] = [];
  for (const { line, cells, fault } of rows) {
    if (fault)
      throw new OperatorError(
        `${name} has a stray quote in the row at line ${line}: double it or remove it.`,
      );
    if (trimCells(cells)) sound.push({ line, cells });
  }
  return sound;
}
