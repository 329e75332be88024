import { OperatorError } from '../../operator-error';
import type { Document } from '../reader';
import { openCsv } from './csv';
import { openJson } from './json';
import { bytesAt, openFile, type FileSource, type OpenFile } from './open-file';
import type { HeaderTest } from './table';
import { decodeFile } from './text';
import { unpack } from './unpack';
import { openWorkbook } from './workbook';
import { openXml, refuseHtml } from './xml';

/** `name` is the file's, with the archive entry or sheet where there are several. */
export type NamedDocument = Document & { name: string };

interface OpenOptions {
  signal?: AbortSignal;
  /** Knows a table's header from the title rows above it. Without it, the header is found by its looks. */
  isHeader?: HeaderTest;
}

const UNREADABLE_BY_MAGIC: Record<string, string> = {
  d0cf11e0: 'is an old or password-protected Excel file: save it as .xlsx or CSV.',
  '25504446': 'is a PDF: look for the same data as CSV or .xlsx.',
};

/**
 * Unpacks and decodes a file, and yields each table, JSON or XML document in it. A document can be read until the
 * loop moves on. Whatever is wrong with the file is thrown as an OperatorError that names it.
 */
export async function* openDocuments(
  source: FileSource,
  options: OpenOptions = {},
): AsyncGenerator<NamedDocument> {
  const outer = await openFile(source, options.signal);
  try {
    let count = 0;
    for await (const { file, isWorkbook } of unpack(outer, options.signal)) {
      const documents = await (isWorkbook ? openWorkbook(file, options.isHeader) : openText(file, options));
      count += documents.length;
      yield* documents;
    }
    if (count === 0) throw new OperatorError(`${outer.name} is empty.`);
  } finally {
    await outer.handle.close();
  }
}

async function openText(file: OpenFile, { signal, isHeader }: OpenOptions): Promise<NamedDocument[]> {
  const { name } = file;
  const unreadable = UNREADABLE_BY_MAGIC[(await bytesAt(file, 0, 4)).toString('hex')];
  if (unreadable) throw new OperatorError(`${name} ${unreadable}`);
  const text = await decodeFile(file, signal);
  refuseHtml(text);

  // A table's title may begin with a bracket too, as in [速報] or <令和8年度>.
  if (/^\s*((#|\/\/|`).*\n\s*)*(\{|\[\s*([[\]{"]|$))/.test(text.head))
    return [{ name, ...(await openJson(text)) }];
  if (/^\s*<[a-z?!]/i.test(text.head)) return [{ name, ...(await openXml(text, file.size)) }];
  const table = openCsv(text, isHeader);
  return table ? [{ name, ...table }] : [];
}
