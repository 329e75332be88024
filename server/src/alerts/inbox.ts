import type { InboxItem, ReadRequest } from '@machiakari/core/api/notifications';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { incidentRowId, presentIncident, selectIncidents } from '../incidents/rows';
import type { Services } from '../services';

const NEWEST_FIRST = sql`sent_at desc, incident_id desc`;

function inRounds(since: number, upTo: number) {
  return sql<boolean>`(select seq > ${since} and seq <= ${upTo} from alert_rounds where alert_rounds.id = round_id)`;
}

interface Stretch {
  since?: number;
  upTo: number;
  firstSentAt?: Date;
  /** The time and incident of the last item that the client has. */
  after: [string, number] | undefined;
  limit: number;
}

/** A member's notifications, newest first, without those whose incident has been withdrawn. */
export async function listInbox(db: Db, userId: string, stretch: Stretch): Promise<InboxItem[]> {
  const { since = 0, upTo, firstSentAt = new Date(0), after = ['infinity', 0], limit } = stretch;
  // Sorted before the join, which the offset keeps so. Else every incident of a long Inbox is read for each page.
  const newestFirst = db
    .selectFrom('notifications')
    .select(['id', 'watch_id', 'incident_id', 'round_id', 'sent_at', 'read_at'])
    .where('user_id', '=', userId)
    .where('sent_at', '>=', firstSentAt)
    .where(sql<boolean>`(sent_at, incident_id) < (${after[0]}, ${after[1]})`)
    .orderBy(NEWEST_FIRST)
    .offset(sql.lit(0));
  const rows = await selectIncidents(db)
    .innerJoin(newestFirst.as('notifications'), 'notifications.incident_id', 'incidents.id')
    .select(['notifications.id as notification_id', 'watch_id', 'sent_at', 'read_at'])
    .select(sql<string | null>`(select name from watches where watches.id = watch_id)`.as('watch_name'))
    .where(inRounds(since, upTo))
    .where('status', '<>', 'withdrawn')
    .orderBy(NEWEST_FIRST)
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: row.notification_id,
    userId,
    watchId: row.watch_id,
    watchName: row.watch_name,
    incidentId: String(row.id),
    incident: presentIncident(row),
    sentAt: row.sent_at.toISOString(),
    readAt: row.read_at?.toISOString() ?? null,
  }));
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const { unread } = await db
    .selectFrom('notifications')
    .select((row) => row.fn.countAll<number>().as('unread'))
    .where('user_id', '=', userId)
    .where('read_at', 'is', null)
    .where(sql<boolean>`(select withdrawn from news where news.id = incident_id) is not true`)
    .executeTakeFirstOrThrow();
  return unread;
}

export async function noteRead({ db, clock }: Services, userId: string, request: ReadRequest): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read_at: clock() })
    .where('user_id', '=', userId)
    .where('read_at', 'is', null)
    .where(
      'incidentId' in request
        ? sql<boolean>`incident_id = ${incidentRowId(request.incidentId)}`
        : inRounds(0, Number(request.upTo)),
    )
    .execute();
}
