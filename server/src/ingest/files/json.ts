import { JSONParser } from '@streamparser/json';
import { OperatorError } from '../../operator-error';
import type { Document } from '../reader';
import { cutOff, FILE_LIMITS, tooLong } from './limits';
import type { TextFile } from './text';

interface Item {
  line: number;
  value: unknown;
}

/** The elements of an array, the features of GeoJSON, the lines of JSON Lines, or one object by itself. */
export async function openJson(text: TextFile): Promise<Document> {
  const read = chooseReading(text);
  let first: unknown;
  for await (const { value } of read()) {
    first = value;
    if (first !== undefined) break;
  }
  return { kind: 'json', first, items: { [Symbol.asyncIterator]: read } };
}

function chooseReading(text: TextFile): () => AsyncGenerator<Item> {
  const { head } = text;
  if (head.trimStart().startsWith('[')) return () => readValues(text, '$.*');
  if (/"type"\s*:\s*"FeatureCollection"/.test(head)) return () => readValues(text, '$.features.*');
  const hasLines = head.split('\n').some((line) => line.startsWith('{') && parseLine(line) !== undefined);
  return hasLines ? () => readLines(text) : () => readValues(text, '$');
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** A line that is not JSON spoils no other: its value is undefined, for the reader to reject. */
async function* readLines({ name, chunks }: TextFile): AsyncGenerator<Item> {
  let line = 1;
  let rest = '';
  for await (const chunk of chunks()) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop() ?? '';
    for (const text of lines) {
      if (text.trim()) yield { line, value: parseLine(text) };
      line++;
    }
    if (rest.length > FILE_LIMITS.rowLength) throw tooLong(name, `line ${line}`);
  }
  if (!rest.trim()) return;
  const value = parseLine(rest);
  if (value === undefined && /^\s*\{"/.test(rest)) throw cutOff(name, `line ${line} stops midway`);
  yield { line, value };
}

async function* readValues({ name, chunks }: TextFile, path: string): AsyncGenerator<Item> {
  const parser = new JSONParser({ paths: [path], keepStack: false, separator: '' });
  const ready: Item[] = [];
  let count = 0;
  let unfinished = 0;
  parser.onValue = ({ value }) => ready.push({ line: ++count, value });

  for await (const chunk of chunks()) {
    try {
      parser.write(chunk);
    } catch (error) {
      throw new OperatorError(`${name} is not valid JSON at item ${count + 1}: ${(error as Error).message}`);
    }
    unfinished = ready.length > 0 ? 0 : unfinished + chunk.length;
    if (unfinished > FILE_LIMITS.rowLength) throw tooLong(name, `item ${count + 1}`);
    yield* ready.splice(0);
  }
  try {
    if (!parser.isEnded) parser.end();
  } catch {
    throw cutOff(name, `its JSON stops in item ${count + 1}`);
  }
}
