import type { Jobs } from '../db/jobs';
import type { Services } from '../services';

export function sourceJobs(_services: Services): Jobs {
  return { tasks: {} };
}
