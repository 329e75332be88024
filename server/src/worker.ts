import { parseCronItems, run } from 'graphile-worker';
import { alertJobs } from './alerts/jobs';
import { authJobs } from './auth/jobs';
import { enqueue, jobLogger, type Jobs } from './db/jobs';
import { postJobs } from './posts/jobs';
import type { Services } from './services';
import { sourceJobs } from './sources/jobs';

function allJobs(services: Services): Required<Jobs> {
  const subjects = [alertJobs, authJobs, postJobs, sourceJobs].map((jobs) => jobs(services));
  return {
    tasks: Object.fromEntries(subjects.flatMap(({ tasks }) => Object.entries(tasks))),
    schedule: subjects.flatMap(({ schedule = [] }) => schedule),
    repeat: subjects.flatMap(({ repeat = [] }) => repeat),
    stop: () => Promise.all(subjects.map(({ stop }) => stop?.())),
  };
}

export async function startWorker(services: Services): Promise<{ stop(): Promise<void> }> {
  const { db, pool, log } = services;
  const { tasks, schedule, repeat, stop } = allJobs(services);
  const runner = await run({
    pgPool: pool,
    taskList: tasks,
    parsedCronItems: parseCronItems(schedule),
    concurrency: 4,
    noHandleSignals: true,
    logger: jobLogger(log),
  });

  const timers = repeat.map(({ task, seconds }) => {
    const queue = () =>
      enqueue(db, task, {}, { key: task }).catch((err: unknown) =>
        log.error({ task, err }, 'job not queued'),
      );
    void queue();
    return setInterval(queue, seconds * 1000);
  });
  return {
    stop() {
      timers.forEach(clearInterval);
      return runner.stop().finally(stop);
    },
  };
}
