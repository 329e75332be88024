import { hash } from 'node:crypto';
import { isHistory } from '@machiakari/core/rules/incident-dates';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { IncidentRecord } from '../reader';
import { PLACE_COLUMNS, REPORT_COLUMNS, type Content } from './content';

/** Small enough for a socket to take at once, so that the database works on one batch while we make the next. */
const BATCH_LENGTH = 128 * 1024;

/** 96 bits: no two of a nation's records collide, and an index on them stays small. */
export function fingerprint(text: string): string {
  return hash('sha256', text, 'base64url').slice(0, 16);
}

/**
 * Collects a file's finished rows in the temporary table `staged`. That takes no lock and holds nothing in memory,
 * however long the file is. The transaction stays free for other queries between calls.
 */
export class Staging {
  hasEditions = false;
  hasFormerKeys = false;
  size = 0;
  private batch: string[] = [];
  private batchLength = 0;
  private sending: Promise<unknown> | undefined;

  constructor(
    private readonly tx: Db,
    private readonly now: Date,
  ) {}

  get isFull(): boolean {
    return this.batchLength >= BATCH_LENGTH;
  }

  /** `document` numbers the sheets or entries of one file. A record that is not `counted` stands for no row. */
  add(record: IncidentRecord, content: Content, document: number, counted: boolean): void {
    const contentJson = storableJson(content);
    const identityJson = storableJson({
      ordinal: ++this.size,
      document,
      counted,
      source_name: record.sourceName,
      source_key: record.key,
      former_keys: record.formerKeys,
      versioned: record.versioned,
      is_news: !record.quiet && !isHistory(record, this.now),
      content_hash: fingerprint(contentJson),
    });
    // Spliced into one object, to serialise the content once for both its hash and the database.
    const row = `${identityJson.slice(0, -1)},${contentJson.slice(1)}`;
    this.batch.push(row);
    this.batchLength += row.length;
    this.hasEditions ||= record.edition !== undefined;
    this.hasFormerKeys ||= Boolean(record.formerKeys?.length);
  }

  /** Sends the batch, waiting only for the one before. */
  async send(): Promise<void> {
    await (this.sending ?? this.createTable());
    const rows = `[${this.batch.join()}]`;
    this.batch = [];
    this.batchLength = 0;
    this.sending =
      sql`insert into staged select * from json_populate_recordset(null::staged, ${rows})`.execute(this.tx);
    // A failure surfaces where this is next awaited, and must not count as unhandled until then.
    this.sending.catch(() => {});
  }

  async finish(): Promise<void> {
    await this.send();
    await this.sending;
    await sql`analyze staged (ordinal, source_name, source_key)`.execute(this.tx);
  }

  private createTable(): Promise<unknown> {
    const columns = ['source_key', 'is_news', 'content_hash', ...PLACE_COLUMNS, ...REPORT_COLUMNS];
    return sql`
      create temporary table staged on commit drop as
      select 0 as ordinal, 0 as document, true as counted, true as versioned, text '' as source_name,
        array[source_key] as former_keys, dated_at as year_start, ${sql.join(columns.map(sql.ref))}
      from incidents with no data`.execute(this.tx);
  }
}

/** PostgreSQL refuses NUL and half a surrogate pair. JSON writes only those and control characters as `\u`. */
function storableJson(value: object): string {
  const json = JSON.stringify(value);
  if (!json.includes('\\u')) return json;
  return JSON.stringify(value, (_key, part: unknown) =>
    typeof part === 'string' ? part.replace(/(?![\t\n])[\p{Cc}\p{Cs}]/gu, '') : part,
  );
}
