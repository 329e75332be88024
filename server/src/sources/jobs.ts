import { LIMITS } from '@machiakari/core/limits';
import { DAY_MS } from '@machiakari/core/time';
import type { Jobs } from '../db/jobs';
import { forgetCalmReports } from '../ingest/jma/warnings/ledger';
import { sumCounts } from '../ingest/summary';
import type { Services } from '../services';
import { dueSources } from './lease';
import { runSource } from './run';

const START_TASK = 'start-due-sources';
const FORGET_TASK = 'forget-calm-weather';

export function sourceJobs(services: Services): Jobs {
  const { db, clock, log } = services;
  const running = new Map<string, { stopper: AbortController; done: Promise<unknown> }>();

  async function fetchSource(source: string, signal: AbortSignal) {
    const { summaries = [], error } = (await runSource(services, source, { onlyIfDue: true, signal })) ?? {};
    if (summaries.length > 0) log.info({ source, ...sumCounts(summaries) }, 'source fetched');
    if (error) throw error;
  }

  return {
    tasks: {
      // It only starts them. A fetch then takes up no job slot, however many hang, and its lease stands in for the job.
      async [START_TASK]() {
        for (const source of await dueSources(services)) {
          if (running.has(source)) continue;
          const stopper = new AbortController();
          const done = fetchSource(source, stopper.signal)
            .catch((err: unknown) => log.warn({ source, err }, 'source failed'))
            .finally(() => running.delete(source));
          running.set(source, { stopper, done });
        }
      },

      [FORGET_TASK]: () => forgetCalmReports(db, new Date(clock().getTime() - LIMITS.historyDays * DAY_MS)),
    },
    repeat: [{ task: START_TASK, seconds: 5 }],
    schedule: [{ task: FORGET_TASK, match: '25 18 * * *' }],
    stop() {
      for (const { stopper } of running.values()) stopper.abort();
      return Promise.all([...running.values()].map(({ done }) => done));
    },
  };
}
