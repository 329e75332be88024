import { Logger, type CronItem, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Log } from '../log';
import type { Db } from './connect';

/** A subject's background work: its tasks by name, and those that run on a schedule (cron, in UTC). */
export interface Jobs {
  tasks: TaskList;
  schedule?: CronItem[];
  /** Tasks that are queued when a worker starts, and then more often than cron can. */
  repeat?: { task: string; seconds: number }[];
  /** Ends the work that its tasks have left running outside the job slots. */
  stop?: () => Promise<unknown>;
}

interface JobOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  runAt?: Date;
}

/** Queues a job. Given a transaction, the job exists if and only if that transaction commits. */
export async function enqueue(
  db: Db,
  task: string,
  payload: object = {},
  { key, runAt }: JobOptions = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
    run_at => ${runAt ?? null}::timestamptz, job_key => ${key ?? null})`.execute(db);
}

/** Passes the job queue's warnings and errors to our log, and drops its line for every finished job. */
export function jobLogger(log?: Log): Logger {
  return new Logger((scope) => (level, message) => {
    if (level === 'error' || level === 'warning')
      log?.error({ task: scope.taskIdentifier, err: message }, 'job queue');
  });
}
