import { HOUR_MS, MINUTE_MS } from '@machiakari/core/time';
import type { ImportParts } from '../ingest/pipeline';
import type { ImportSummary } from '../ingest/summary';
import type { Definition } from './definitions';
import { fetchCkan } from './fetching/ckan';
import { fetchFiles } from './fetching/files';
import { fetchJma } from './fetching/jma';
import { fetchTokyo } from './fetching/tokyo';
import { PartlyRead, Refused, Visit } from './fetching/visit';
import { takeLease } from './lease';
import { definitionOf } from './schedules';

const METHODS = { file: fetchFiles, ckan: fetchCkan, jma: fetchJma, tokyo: fetchTokyo };
const LONGEST_BACK_OFF = { intervals: 5, ms: 6 * HOUR_MS };

export interface Outcome {
  /** Of the files that were imported, which stay so even if a later one failed. */
  summaries: ImportSummary[];
  error?: Error;
}

function waitAfter({ everyMinutes }: Definition, error: Error | undefined, failures: number): number {
  const interval = everyMinutes * MINUTE_MS;
  if (!error || error instanceof PartlyRead) return interval;
  return Math.min(
    MINUTE_MS * 2 ** (failures - 1),
    interval * LONGEST_BACK_OFF.intervals,
    LONGEST_BACK_OFF.ms,
  );
}

/** Fetches one source and notes how it went. Null if it is disabled, barred, in other hands, or was stopped. */
export async function runSource(
  parts: ImportParts,
  id: string,
  { onlyIfDue = false, signal }: { onlyIfDue?: boolean; signal?: AbortSignal } = {},
): Promise<Outcome | null> {
  const lease = await takeLease(parts, id, onlyIfDue);
  const source = lease && definitionOf(lease.row);
  if (!source) {
    await lease?.release({});
    return null;
  }

  const stopped = AbortSignal.any(signal ? [signal, lease.lost] : [lease.lost]);
  const startedAt = parts.clock().getTime();
  // A position is only ever read by the method that wrote it.
  const visit = new Visit(parts, source, lease.row.position as never, stopped);
  const error = await METHODS[source.method](visit).then(
    () => undefined,
    (thrown: Error) => thrown,
  );

  const progress = { position: JSON.stringify(visit.position), heard_at: visit.heardAt };
  if (stopped.aborted) {
    await lease.release(progress);
    return null;
  }
  const failures = error ? lease.row.failures + 1 : 0;
  const barredUntil = error instanceof Refused ? error.retryAt : null;
  const now = parts.clock();
  const dueAt = (error ? now.getTime() : startedAt) + waitAfter(source, error, failures);
  await lease.release({
    ...progress,
    failures,
    failure: error?.message ?? null,
    succeeded_at: error ? undefined : now,
    barred_until: barredUntil,
    due_at: new Date(Math.max(dueAt, Number(barredUntil))),
  });
  return { summaries: visit.summaries, error };
}
