import { DAY_MS } from '@machiakari/core/time';
import type { Jobs } from '../db/jobs';
import type { Services } from '../services';

export function authJobs({ db, clock }: Services): Jobs {
  return {
    tasks: {
      async 'forget-sign-in-attempts'() {
        await db.deleteFrom('allowance_uses').where('frees_at', '<=', clock()).execute();
        await db
          .deleteFrom('mailed_codes')
          .where('sent_at', '<', new Date(clock().getTime() - DAY_MS))
          .execute();
      },
    },
    schedule: [{ task: 'forget-sign-in-attempts', match: '17 * * * *' }],
  };
}
