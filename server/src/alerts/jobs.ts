import { ALERT_LIMITS } from '@machiakari/core/api/notifications';
import { DAY_MS } from '@machiakari/core/time';
import { z } from 'zod';
import { enqueue, type Jobs } from '../db/jobs';
import { MATCH_TASK } from '../incidents/import-order';
import type { Services } from '../services';
import { mendGuessedCities } from '../watches/city';
import { sendDueMail } from './mail/send';
import { matchImport, unmatchedImports } from './match-import';
import { releaseHeldAlerts } from './quiet-hours';

const SWEEP_TASK = 'sweep-alerts';
const MAIL_TASK = 'send-alert-mail';
const FORGET_TASK = 'forget-old-notifications';

const matchPayload = z.object({ importId: z.number() });

export function alertJobs(services: Services): Jobs {
  const { db, clock } = services;
  const queueMail = () => enqueue(db, MAIL_TASK, {}, { key: MAIL_TASK });
  let mailing = false;

  return {
    tasks: {
      async [MATCH_TASK](payload) {
        await matchImport(services, matchPayload.parse(payload).importId);
        await queueMail();
      },

      // The queue keeps a killed worker's job locked for hours, so what is left to do is read from our own tables.
      async [SWEEP_TASK]() {
        for (const importId of await unmatchedImports(db)) {
          await enqueue(db, MATCH_TASK, { importId }, { key: `${MATCH_TASK}:${importId}` });
        }
        await releaseHeldAlerts(services);
        await queueMail();
        await mendGuessedCities(services);
      },

      // One at a time, so that a hanging mail server cannot take up every slot of the worker and hold up matching.
      async [MAIL_TASK]() {
        if (mailing) return;
        mailing = true;
        const more = await sendDueMail(services).finally(() => (mailing = false));
        if (more) await queueMail();
      },

      async [FORGET_TASK]() {
        const before = new Date(clock().getTime() - ALERT_LIMITS.keptDays * DAY_MS);
        await db.deleteFrom('notifications').where('sent_at', '<', before).execute();
        await db.deleteFrom('news').where('ingested_at', '<', before).execute();
      },
    },
    repeat: [{ task: SWEEP_TASK, seconds: 5 }],
    schedule: [{ task: FORGET_TASK, match: '40 18 * * *' }],
  };
}
