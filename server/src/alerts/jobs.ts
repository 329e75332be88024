import type { Jobs } from '../db/jobs';
import type { Services } from '../services';

export function alertJobs(_services: Services): Jobs {
  return { tasks: {} };
}
