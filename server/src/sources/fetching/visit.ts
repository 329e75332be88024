import { buffer } from 'node:stream/consumers';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@machiakari/core/time';
import pLimit from 'p-limit';
import { download, type DownloadOptions } from '../../ingest/files/download';
import { importFile } from '../../ingest/import-file';
import type { ImportParts } from '../../ingest/pipeline';
import type { ImportSummary } from '../../ingest/summary';
import { OperatorError } from '../../operator-error';
import type { Definition } from '../definitions';

const DOWNLOAD_LIMITS = { timeoutMs: 2 * MINUTE_MS, maxBytes: 128 * 2 ** 20 };
const LONGEST_BAR_MS = DAY_MS;

/** An import holds a database connection, and alerts and requests need the others. */
const importInTurn = pLimit(2);

/** The headers that ask for a file only if it has changed. */
export type Conditions = Record<string, string>;

export interface Fetched {
  name: string;
  body: [Buffer];
  headers: Headers;
  conditions: Conditions;
}

export class Refused extends OperatorError {
  constructor(
    url: string,
    readonly status: number,
    readonly retryAt: Date | null,
  ) {
    super(`${url} answered with HTTP status ${status}.`);
  }
}

/** The publisher answers and only some of its files failed, so it is asked again as soon as usual. */
export class PartlyRead extends OperatorError {}

/** Whether a fault is one file's own, so that the next file is worth asking for. */
export function isFileFault(error: unknown): error is OperatorError {
  return error instanceof Refused ? !error.retryAt && error.status !== 429 : error instanceof OperatorError;
}

function retryTime(header: string | null, now: number): Date | null {
  const time = /^\d+$/.test(header ?? '') ? now + Number(header) * SECOND_MS : Date.parse(header ?? '');
  return time > now ? new Date(Math.min(time, now + LONGEST_BAR_MS)) : null;
}

/** One fetch of one source. Its `position` and `heardAt` are stored afterwards, even if it fails halfway. */
export class Visit<Position = unknown> {
  readonly summaries: ImportSummary[] = [];
  heardAt: Date | undefined;

  constructor(
    private readonly parts: ImportParts,
    readonly source: Definition,
    public position: Position | null,
    private readonly signal: AbortSignal,
  ) {}

  get now(): Date {
    return this.parts.clock();
  }

  async get(url: string, options: DownloadOptions = {}): Promise<Fetched> {
    const { status, headers, body } = await download(url, {
      ...DOWNLOAD_LIMITS,
      ...options,
      signal: this.signal,
    });
    if (status >= 300)
      throw new Refused(url, status, retryTime(headers.get('retry-after'), this.now.getTime()));
    const [etag, modified] = [headers.get('etag'), headers.get('last-modified')];
    const conditions = {
      ...(etag && { 'if-none-match': etag }),
      ...(modified && { 'if-modified-since': modified }),
    };
    return { name: url, body: [await buffer(body)], headers, conditions };
  }

  /** Null if it is as it was. */
  getChanged(
    url: string,
    conditions: Conditions | undefined,
    options?: DownloadOptions,
  ): Promise<Fetched | null> {
    return this.get(url, { ...options, headers: conditions }).catch((error: unknown) => {
      if (error instanceof Refused && error.status === 304) return null;
      throw error;
    });
  }

  async import(file: Fetched): Promise<void> {
    const options = { ...this.source.options, signal: this.signal };
    this.summaries.push(await importInTurn(() => importFile(this.parts, file, options)));
  }
}
