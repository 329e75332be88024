import { ALERT_LIMITS, DEFAULT_TIME_ZONE } from '@machiakari/core/api/notifications';
import type { CategoryCode } from '@machiakari/core/categories';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Services } from '../services';
import { matchesOf } from '../watches/matching';
import { recordNews } from '../watches/news';
import { endOfQuietHours } from './quiet-hours';
import { asRound } from './rounds';

const PASSES_QUIET_HOURS: CategoryCode = 'weather_disaster';
const DIGEST_TIME = `${ALERT_LIMITS.digestHour}:00`;

/**
 * Writes one notification for each member and incident, under the watch that is loudest about it. Only an incident
 * that has changed since it was added can have been told before, and its row in `news` is locked by now.
 */
async function notifyMembers(tx: Db, incidentIds: number[], roundId: number, now: Date): Promise<void> {
  await sql`set local work_mem = '96MB'`.execute(tx);
  await sql`
    with matches as (
      select watches.user_id, incidents.id as incident_id, watches.id as watch_id,
        incidents.category = ${PASSES_QUIET_HOURS} as urgent,
        loud and notify_mode = 'push' as alerts,
        loud and email_mode <> 'off' as mails,
        loud and email_mode = 'instant' as mails_at_once
      from ${matchesOf(incidentIds)}, lateral (select incidents.category <> all(quiet_categories) as loud) as volume
      where notify_mode <> 'off' and incidents.added_seq > watches.created_seq
        and (incidents.added_seq = incidents.changed_seq or (
          select count(*) = 0 from notifications where user_id = watches.user_id and incident_id = incidents.id))
      order by watches.user_id, incidents.id, alerts desc, mails desc, watches.created_at
    ), members as (
      select user_id, incident_id, (array_agg(watch_id))[1] as watch_id, bool_or(urgent) as urgent,
        array_agg(watch_id) filter (where alerts) as alerting,
        array_agg(watch_id) filter (where mails) as mailing,
        bool_or(mails_at_once) as mails_at_once
      from matches group by user_id, incident_id
    )
    insert into notifications
      (user_id, incident_id, watch_id, round_id, sent_at, alerting_watches, mailing_watches, held_until, mail_due)
    select user_id, incident_id, watch_id, ${roundId}, ${now}, alerting, mailing,
      case when alerting is not null or mails_at_once then quiet.ends end,
      case
        when mails_at_once then coalesce(quiet.ends, ${now})
        when mailing is not null then next_time_of_day(${DIGEST_TIME}, coalesce(time_zone, ${DEFAULT_TIME_ZONE}), ${now})
      end
    from members left join alert_settings using (user_id),
      lateral (select case when not urgent then ${endOfQuietHours(now)} end as ends) as quiet`.execute(tx);
}

/**
 * Turns an import into counts and notifications, unless that is done or under way. It is one transaction with the
 * mark that it is done, so it happens exactly once, whoever is killed and however many try.
 */
export async function matchImport(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  importId: number,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    const claimed = await tx
      .selectFrom('imports')
      .select('id')
      .where('id', '=', importId)
      .where('matched', '=', false)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!claimed) return;
    await tx.updateTable('imports').set({ matched: true }).where('id', '=', importId).execute();

    const incidentIds = await recordNews(tx, importId);
    if (incidentIds.length === 0) return;
    const now = clock();
    await asRound(tx, now, (roundId) => notifyMembers(tx, incidentIds, roundId, now));
  });
}

/** Oldest first. */
export async function unmatchedImports(db: Db): Promise<number[]> {
  const rows = await db
    .selectFrom('imports')
    .select('id')
    .where(sql<boolean>`not matched and seq is not null`)
    .orderBy('seq')
    .execute();
  return rows.map(({ id }) => id);
}
