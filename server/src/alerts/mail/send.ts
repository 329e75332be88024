import { ALERT_LIMITS } from '@machiakari/core/api/notifications';
import type { Language } from '@machiakari/core/language';
import { DAY_MS } from '@machiakari/core/time';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { presentIncident, selectIncidents } from '../../incidents/rows';
import type { Services } from '../../services';
import { findAddress } from './address';
import { writeAlertMail } from './write';

const AT_ONCE = 8;

interface Recipient {
  userId: string;
  language: Language;
}

/**
 * Takes some members whose mail is due, by setting the time of their next try before this one is made: a minute away
 * at first, and doubling to about an hour. That keeps other workers off, and needs nobody alive to arrange a retry.
 */
async function claimRecipients(db: Db, now: Date): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    update alert_addresses
    set tries = tries + 1, next_try_at = ${now}::timestamptz + interval '1 minute' * 2 ^ least(tries, 6)
    where user_id = any(array(
      select user_id from notifications join alert_addresses as free using (user_id)
      where mail_due <= ${now} and (free.next_try_at is null or free.next_try_at <= ${now})
      order by mail_due desc limit ${AT_ONCE} for update of free skip locked))
    returning user_id as "userId", (select language from users where users.id = user_id)`.execute(db);
  return rows;
}

function dueMatches(db: Db, userId: string, now: Date) {
  const stillMailing = sql<string | null>`(
    select name from watches where watches.id = any(mailing_watches) and email_mode <> 'off' and notify_mode <> 'off'
    order by created_at limit 1)`;
  return selectIncidents(db)
    .innerJoin('notifications', 'notifications.incident_id', 'incidents.id')
    .select(stillMailing.as('watch_name'))
    .where('user_id', '=', userId)
    .where('mail_due', '<=', now)
    .orderBy('incidents.id', 'desc')
    .execute();
}

async function mailMember(services: Services, { userId, language }: Recipient, now: Date): Promise<void> {
  const { db, keys, mailer, settings } = services;
  const due = await dueMatches(db, userId, now);
  const incidentIds = due.map(({ id }) => id);
  const [first, ...others] = due.flatMap((row) =>
    row.watch_name === null || row.status === 'withdrawn'
      ? []
      : [{ incident: presentIncident(row), watchName: row.watch_name }],
  );
  const recipient = await findAddress(services, userId);

  if (first && recipient) {
    const publicUrl = settings.PUBLIC_URL;
    const unsubscribeUrl = `${publicUrl}/unsubscribe/${recipient.unsubscribeKey}?lang=${language}`;
    await mailer.send({
      to: recipient.address,
      // A worker killed between the mail server's "accepted" and the next line sends again, under the same id.
      messageId: `<${keys.hash('alert-mail', `${userId} ${incidentIds}`)}@${new URL(publicUrl).hostname}>`,
      ...writeAlertMail([first, ...others], language, { publicUrl, unsubscribeUrl }),
    });
  }
  await sql`
    with sent as (update notifications set mail_due = null where user_id = ${userId} and incident_id = any(${incidentIds}))
    update alert_addresses set tries = 0, next_try_at = null where user_id = ${userId}`.execute(db);
}

/** Mails a few members everything that is due to them. Returns false once there was nobody to try. */
export async function sendDueMail(services: Services): Promise<boolean> {
  const { db, clock, log } = services;
  const now = clock();
  const tooOld = new Date(now.getTime() - ALERT_LIMITS.mailRetryDays * DAY_MS);
  await db.updateTable('notifications').set({ mail_due: null }).where('mail_due', '<', tooOld).execute();

  const recipients = await claimRecipients(db, now);
  await Promise.all(
    recipients.map((recipient) =>
      mailMember(services, recipient, now).catch((err: unknown) =>
        log.warn({ err }, 'alert mail will be retried'),
      ),
    ),
  );
  return recipients.length > 0;
}
