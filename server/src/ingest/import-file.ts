import { OperatorError } from '../operator-error';
import { openDocuments, type NamedDocument } from './files/open-documents';
import type { FileSource } from './files/open-file';
import type { OwnRecord } from './own-format/fields';
import { importDocuments, type ImportOptions, type ImportParts } from './pipeline';
import { isKnownHeader } from './readers';
import type { ImportSummary } from './summary';

/**
 * Imports a file of any known format, all or nothing. A row that cannot be used is counted as rejected. A file that
 * cannot be used throws an OperatorError that names it, and then nothing is stored.
 */
export async function importFile(
  parts: ImportParts,
  source: FileSource,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const name = typeof source === 'string' ? source : source.name;
  const documents = openDocuments(source, {
    signal: options.signal,
    isHeader: (cells) => isKnownHeader(cells, options),
  });
  try {
    return await importDocuments(parts, documents, options);
  } catch (error) {
    if (error instanceof OperatorError && !error.message.includes(name))
      error.message = `${name}: ${error.message}`;
    throw error;
  }
}

/** Imports records in our own format, exactly as a file of them would be. */
export function importRecords(
  parts: ImportParts,
  records: readonly OwnRecord[],
  options: ImportOptions = {},
): Promise<ImportSummary> {
  async function* items() {
    for (const [index, value] of records.entries()) yield { line: index + 1, value };
  }
  async function* documents(): AsyncGenerator<NamedDocument> {
    yield { name: 'records', kind: 'json', first: records[0], items: { [Symbol.asyncIterator]: items } };
  }
  return importDocuments(parts, documents(), options);
}
