import type { Jobs } from '../db/jobs';
import type { Services } from '../services';

export function postJobs(_services: Services): Jobs {
  return { tasks: {} };
}
