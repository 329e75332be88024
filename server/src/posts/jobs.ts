import { z } from 'zod';
import type { Jobs } from '../db/jobs';
import type { Services } from '../services';
import { REMOVAL_TASK, removeIfUnused } from './photos';

const payloadSchema = z.object({ name: z.string() });

export function postJobs(services: Services): Jobs {
  return {
    tasks: { [REMOVAL_TASK]: (payload) => removeIfUnused(services, payloadSchema.parse(payload).name) },
  };
}
