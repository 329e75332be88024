import { OperatorError } from '../operator-error';
import { quote } from './bad-row';
import { BULLETIN_READERS } from './bulletins/readers';
import type { NamedDocument } from './files/open-documents';
import { tableBelow } from './files/table';
import { JMA_READERS } from './jma/readers';
import { ownFormatReader } from './own-format/reader';
import type { Document, Reader, ReadOptions } from './reader';
import { sightingsReader } from './sightings/reader';
import { theftReader } from './theft/reader';
import { trafficReader } from './traffic/reader';

export function readerFor(document: Document, options: ReadOptions): Reader | undefined {
  // From the particular to the general: bulletins may be any feed, and sightings any table with a date and a place.
  const readers = [
    theftReader,
    trafficReader,
    ...JMA_READERS,
    ...BULLETIN_READERS,
    ownFormatReader,
    sightingsReader(options),
  ];
  return readers.find((reader) => reader.recognises(document));
}

export function isKnownHeader(cells: string[], options: ReadOptions): boolean {
  return (
    readerFor(
      tableBelow({ line: 1, cells }, () => []),
      options,
    ) !== undefined
  );
}

export function unknownFormat(document: NamedDocument): OperatorError {
  const opening = `${document.name} is in no known format`;
  switch (document.kind) {
    case 'table':
      return new OperatorError(
        `${opening}: it has no row that names both a date and a place column, and begins ` +
          `${quote(document.header.join(', '))}. Name them with --column date=<header> --column address=<header>.`,
      );
    case 'json':
      return new OperatorError(`${opening}: each JSON record needs id, sourceName, publishedAt and summary.`);
    case 'xml':
      return new OperatorError(`${opening}: <${document.root}> is not RSS, Atom or a JMA telegram.`);
  }
}
