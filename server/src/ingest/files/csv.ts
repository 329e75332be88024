import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { OperatorError } from '../../operator-error';
import type { Row, Table } from '../reader';
import { cutOff, FILE_LIMITS, tooLong } from './limits';
import { findHeader, isRemark, OPENING_ROWS, tableBelow, trimCells, type HeaderTest } from './table';
import type { TextFile } from './text';

/** A table with commas, tabs or semicolons. Undefined if no cell has content. */
export function openCsv(text: TextFile, isHeader?: HeaderTest): Table | undefined {
  // A quote opens a cell only right after the separator, so a space before it must count as part of the separator.
  const delimiters = [...(text.head.includes(', "') ? [', '] : []), ',', '\t', ';'];
  const [best] = delimiters
    .flatMap((delimiter) => {
      const { data } = Papa.parse<string[]>(text.head, { delimiter, newline: '\n' });
      const opening = data.map(lineCounter(() => true)).filter(({ cells }) => trimCells(cells));
      const found = findHeader(opening.slice(0, OPENING_ROWS), isHeader);
      return found ? [{ ...found, delimiter }] : [];
    })
    .sort(
      (a, b) =>
        a.doubt - b.doubt || a.header.line - b.header.line || b.header.cells.length - a.header.cells.length,
    );
  return best && tableBelow(best.header, () => readBatches(text, best.delimiter, best.header));
}

/** Gives each row in turn the line on which it starts. Only a quoted cell can hold line breaks. */
function lineCounter(hasQuotes: () => boolean): (cells: string[]) => Row {
  let next = 1;
  return (cells) => {
    const line = next++;
    if (hasQuotes()) for (const cell of cells) if (cell.includes('\n')) next += cell.split('\n').length - 1;
    return { line, cells };
  };
}

async function* readBatches(
  { name, chunks }: TextFile,
  delimiter: string,
  header: Row,
): AsyncGenerator<Row[]> {
  const input = Readable.from(chunks(), { highWaterMark: 1 });
  const results: Papa.ParseResult<string[]>[] = [];
  // The parser hears each chunk as the loop below reads it, so it never runs ahead of the reader.
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    chunk: (result) => results.push(result),
    complete() {},
  });

  let [length, hasQuotes, ragged, lastLine] = [0, false, false, 0];
  const numbered = lineCounter(() => hasQuotes);
  const isShort = (row: Row) => row.line > header.line && row.cells.length < header.cells.length;

  for await (const chunk of input as AsyncIterable<string>) {
    length += chunk.length;
    hasQuotes ||= chunk.includes('"');
    const { data, errors, meta } = results.shift()!;
    const rows = data.map(numbered);
    refuseStrayQuote(name, rows, errors);
    lastLine = rows.at(-1)?.line ?? lastLine;
    if (length - meta.cursor > FILE_LIMITS.rowLength) throw tooLong(name, `the row after line ${lastLine}`);
    const filled = rows.filter(({ cells }) => trimCells(cells));
    ragged ||= filled.some(isShort);
    yield filled;
  }

  // What is left is a last line that has no line end.
  const { data = [], errors = [] } = results.shift() ?? {};
  const [last] = data.map(numbered).filter(({ cells }) => trimCells(cells));
  if (!last) return;
  if (errors[0]?.code === 'MissingQuotes')
    throw cutOff(name, `it ends inside a quote opened at line ${last.line}`);
  refuseStrayQuote(name, [last], errors);
  if (isShort(last) && !ragged && !isRemark(last.cells))
    throw cutOff(
      name,
      `line ${last.line} stops after ${last.cells.length} of ${header.cells.length} columns`,
    );
  yield [last];
}

/** After a stray quote there is no telling where the next row starts, so the whole file is refused. */
function refuseStrayQuote(name: string, rows: Row[], [error]: Papa.ParseError[]): void {
  // An error past the last row is in one that the chunk's end split, and that is parsed again with the next chunk.
  const row = rows[error?.row ?? rows.length];
  if (row)
    throw new OperatorError(
      `${name} has a stray quote in the row at line ${row.line}: double it or remove it.`,
    );
}
