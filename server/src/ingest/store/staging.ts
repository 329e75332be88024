import { setTimeout } from 'node:timers/promises';
import { isHistory } from '@machiakari/core/rules/incident-dates';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { beginImport } from '../../incidents/import-order';
import type { IncidentRecord } from '../reader';
import { Batch } from './batch';
import { PLACE_COLUMNS, REPORT_COLUMNS, type Content } from './content';
import { fieldsWriter } from './row-literal';
import { lockSources } from './sources';
import { insertEarly, type Stamp } from './write';

const BATCH_BYTES = 2 * 2 ** 20;
/** Time for the socket to drain, so that the database works on one batch while we make the next. */
const DRAIN_MS = 4;
const CONTENT_COLUMNS = [...PLACE_COLUMNS, ...REPORT_COLUMNS];
/** Control characters, which no literal holds. The database puts the hash of all before `HASH_MARK` in its place. */
const HASH_MARK = '\x1f';
const ROW_BREAK = '\x1e';

/**
 * Collects a file's finished rows in the temporary table `staged`. That holds nothing in memory, however long the
 * file is. Unlike COPY, it leaves the transaction free for a reader's own queries.
 */
export class Staging {
  hasEditions = false;
  hasFormerKeys = false;
  size = 0;
  /** How many of the records stand for a row of the file. */
  rows = 0;
  /** What marks the bulk rows that are already among the incidents. */
  earlyStamp: Stamp | undefined;
  private bulkSource: string | undefined;
  private readonly writeContent = fieldsWriter();
  private readonly writeIdentity = fieldsWriter();
  private batch = new Batch();
  private sent = new Batch();
  private sending: Promise<unknown> | undefined;

  constructor(
    private readonly tx: Db,
    private readonly now: Date,
  ) {}

  get isFull(): boolean {
    return this.batch.length >= BATCH_BYTES;
  }

  private createTable(): Promise<unknown> {
    return sql`
      set local work_mem = '64MB';
      create temporary table staged on commit drop as
      select ${sql.join(CONTENT_COLUMNS.map(sql.ref))}, dated_at as year_start, content_hash,
        text '' as source_name, source_key, array[source_key] as former_keys, true as versioned, true as bulk,
        is_news, 0 as ordinal, 0 as document, true as counted
      from incidents with no data`.execute(this.tx);
  }

  /** `document` numbers the sheets or entries of one file. A record that is not `counted` stands for no row. */
  add(record: IncidentRecord, content: Content, document: number, counted: boolean): void {
    const { sourceName, key, formerKeys, versioned, bulk } = record;
    const isNews = !record.quiet && !isHistory(record, this.now);
    const values = CONTENT_COLUMNS.map((column) => content[column]);
    values.push(content.year_start);
    const identity = [sourceName, key, formerKeys, versioned, bulk, isNews, ++this.size, document, counted];
    const opening = this.batch.length > 0 ? ROW_BREAK : '';
    this.batch.append(
      `${opening}(${this.writeContent(values)},${HASH_MARK},${this.writeIdentity(identity)})`,
    );

    if (counted) this.rows++;
    if (bulk) this.bulkSource = sourceName;
    this.hasEditions ||= record.edition !== undefined;
    this.hasFormerKeys ||= Boolean(formerKeys?.length);
  }

  /** Sends the batch, waiting only for the one before. */
  async send(): Promise<void> {
    await this.dispatch();
    await setTimeout(DRAIN_MS);
  }

  private async dispatch(): Promise<void> {
    await (this.sending ?? this.createTable());
    if (this.bulkSource && !this.earlyStamp) {
      await lockSources(this.tx, [this.bulkSource]);
      this.earlyStamp = { importId: await beginImport(this.tx), now: this.now };
    }
    [this.batch, this.sent] = [this.sent, this.batch];
    const rows = sql`
      select * from unnest(array(
        select replace(literal, ${HASH_MARK}, hashtextextended(split_part(literal, ${HASH_MARK}, 1), 0)::text)::staged
        from string_to_table(${this.sent.take()}, ${ROW_BREAK}) as literal))`;
    this.sending = this.earlyStamp
      ? insertEarly(this.tx, rows, this.earlyStamp)
      : sql`insert into staged ${rows}`.execute(this.tx);
    // A failure surfaces where this is next awaited, and must not count as unhandled until then.
    this.sending.catch(() => {});
  }

  async finish(): Promise<void> {
    await this.dispatch();
    await this.sending;
    await sql`analyze staged (ordinal, source_name, source_key)`.execute(this.tx);
  }
}
