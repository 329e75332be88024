import { healthSchema } from '@machiakari/core/api/sources';
import { listSchedules, stateOfSchedule } from '../sources/schedules';
import type { Routes } from './api';

export const healthRoutes: Routes = (api, { db, clock, incidents }) => {
  let ready = false;
  const schema = {
    summary: 'Whether the server works, and how its sources are',
    response: { 200: healthSchema },
  };

  // A publisher's trouble is no reason to take this server out of service, so it does not change the status.
  api.get('/health', { schema }, async () => {
    // A balancer should send no searches to a process that is still reading the incidents in.
    ready ||= Boolean(await incidents());
    const sources = (await listSchedules(db)).flatMap((schedule) => {
      const { definition, newestAt, checkedAt } = schedule;
      const state = stateOfSchedule(schedule, clock());
      if (state === 'disabled') return [];
      return {
        id: definition.id,
        name: definition.options.sourceName,
        state,
        newestAt: newestAt?.toISOString() ?? null,
        checkedAt: checkedAt?.toISOString() ?? null,
      };
    });
    return { status: 'ok' as const, sources };
  });
};
