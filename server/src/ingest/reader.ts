import type { LocationPrecision, RecordState, TimePrecision } from '@machiakari/core/api/incidents';
import type { AvatarSpec } from '@machiakari/core/avatars/spec';
import type { LatLng } from '@machiakari/core/geo';
import type { Db } from '../db/connect';
import type { Gazetteer, Within } from '../places/gazetteer';

/** A row that has content, with its cells trimmed. It may have fewer or more cells than the header. */
export interface Row {
  line: number;
  cells: string[];
}

/** Each loop over `rows` starts from the top, so a reader can survey a table before it reads it. */
export interface Table {
  kind: 'table';
  /** The words of the title rows above the header. */
  caption: string;
  header: string[];
  rows: AsyncIterable<Row>;
}

/** A file once it is unpacked and decoded. `line` is where a row starts, or an item's position in a JSON array. */
export type Document =
  | Table
  | { kind: 'json'; first: unknown; items: AsyncIterable<{ line: number; value: unknown }> }
  | { kind: 'xml'; root: string; text: string };

/** Where the source says that it happened. The pipeline turns this into a spot on the map. */
export interface StatedPlace extends Within {
  address?: string;
  point?: LatLng;
  /** Caps the precision, where the source says that its point is no finer than this. */
  precision?: LocationPrecision;
  /** The addresses of a warning that lists several towns. */
  listed?: string[];
}

/** One incident as a reader understood it. */
export interface IncidentRecord {
  sourceName: string;
  /** Identifies the record within its source, across files. Of several in one file with one key, the last holds. */
  key: string;
  /** Keys under which the same incident may have been stored. One such row takes the new key; others are withdrawn. */
  formerKeys?: string[];
  category: string;
  title: string;
  summary: string;
  occurredAt: Date | null;
  timePrecision: TimePrecision;
  /** With the precision "year", the year that the record belongs to. */
  year?: number;
  publishedAt: Date | null;
  place: StatedPlace;
  /** The pipeline adds the time of day where the hour is known. */
  attributes: string[];
  avatarSpec?: AvatarSpec | null;
  sourceUrl?: string | null;
  status?: { state: RecordState; note?: string; at?: Date };
  /** Stored, but never notifies, however recent it is. */
  quiet?: boolean;
  /**
   * Names the whole set of which the file is a new edition: stored records of that set that the file lacks are
   * withdrawn. Records that share a key within an edition are separate incidents, told apart by their repeat number.
   */
  edition?: string;
  /** Of two records with this key, the one published later holds, whichever is imported last. */
  versioned?: boolean;
  /** The texts are put together from code tables, so there is nothing in them to redact. */
  coded?: boolean;
  /**
   * One of hundreds of thousands from one source, with no edition, former key, version or status. If it is new, it is
   * written while the rest of the file is still being read.
   */
  bulk?: boolean;
}

/** What became of one row, mail or entry. Every one that is read has exactly one outcome. */
export type Reading =
  | {
      outcome: 'record';
      line: number;
      record: IncidentRecord;
      /** Further records that this row changes. They are stored like any other, but left out of the counts. */
      others?: IncidentRecord[];
    }
  | { outcome: 'skipped' | 'rejected'; line: number; reason: string };

/** What the operator, or a scheduled source's definition, says about a file. */
export interface ReadOptions extends Within {
  sourceName?: string;
  sourceUrl?: string;
  category?: string;
  /** For a table whose columns have unusual names: the header, or headers, of each field. */
  columns?: Record<string, string | string[]>;
}

export interface ReadContext {
  /** The import's transaction, for a reader that must remember earlier files. Free to use between readings. */
  tx: Db;
  gazetteer: Gazetteer;
  now: Date;
  options: ReadOptions;
}

/** One format. */
export interface Reader {
  name: string;
  /** Decides by the header, the first item or the root element. It must not consume rows or items. */
  recognises(document: Document): boolean;
  /** Throws an OperatorError if the file as a whole cannot be read, and then nothing is stored. */
  read(document: Document, context: ReadContext): AsyncIterable<Reading>;
}
