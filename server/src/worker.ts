import { parseCronItems, run, type Runner } from 'graphile-worker';
import { alertJobs } from './alerts/jobs';
import { authJobs } from './auth/jobs';
import { jobLogger, type Jobs } from './db/jobs';
import { postJobs } from './posts/jobs';
import type { Services } from './services';
import { sourceJobs } from './sources/jobs';

export function allJobs(services: Services): Required<Jobs> {
  const subjects = [alertJobs, authJobs, postJobs, sourceJobs].map((jobs) => jobs(services));
  return {
    tasks: Object.fromEntries(subjects.flatMap(({ tasks }) => Object.entries(tasks))),
    schedule: subjects.flatMap(({ schedule = [] }) => schedule),
  };
}

export function startWorker(services: Services): Promise<Runner> {
  const { tasks, schedule } = allJobs(services);
  return run({
    pgPool: services.pool,
    taskList: tasks,
    parsedCronItems: parseCronItems(schedule),
    concurrency: 4,
    noHandleSignals: true,
    logger: jobLogger(services.log),
  });
}
