import { LIMITS } from '@machiakari/core/limits';
import { BUNDLE_WINDOW_MS, type AlertCause } from '@machiakari/core/rules/alerts';
import { DAY_MS } from '@machiakari/core/time';
import { sql } from 'kysely';
import type { Services } from '../services';
import type { RoundSpan } from './rounds';

/** What a member's alerts for these rounds are composed from. Nothing that has become history is among it. */
export async function alertCauses(
  { db, clock }: Services,
  userId: string,
  span: RoundSpan,
): Promise<AlertCause[]> {
  const oldest = new Date(
    Math.max(span.firstSentAt.getTime() - BUNDLE_WINDOW_MS, clock().getTime() - LIMITS.historyDays * DAY_MS),
  );
  const { rows } = await sql<AlertCause>`
    select notifications.id, alert_rounds.seq as round, alert_rounds.sent_at as "sentAt",
      alerting_watches as "watchIds", summary_round_id is not null as held,
      json_build_object('id', incidents.id::text, 'title', title, 'category', category, 'attributes', attributes,
        'status', status, 'municipality', municipality, 'town', town, 'placeEn', place_en) as incident
    from notifications
    join alert_rounds on alert_rounds.id = coalesce(summary_round_id, round_id)
    join incidents on incidents.id = incident_id
    where user_id = ${userId} and (notifications.sent_at >= ${oldest} or summary_round_id >= ${span.firstId})
      and alert_rounds.sent_at >= ${oldest} and alert_rounds.seq <= ${span.upTo}
      and alerting_watches is not null and held_until is null and status <> 'withdrawn'
    order by alert_rounds.seq, incident_id`.execute(db);
  return rows;
}
