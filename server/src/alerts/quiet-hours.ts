import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connect';
import { takeTurn } from '../db/locks';
import type { Services } from '../services';
import { asRound } from './rounds';

/** Within a query on `alert_settings`: when the quiet hours that are on at `now` end. Null outside them. */
export function endOfQuietHours(now: Date): RawBuilder<Date | null> {
  return sql`end_of_quiet_hours(quiet_from, quiet_until, time_zone, ${now})`;
}

/** Makes what is being held follow the member's new hours. */
export async function rescheduleHeldAlerts(tx: Db, userId: string, now: Date): Promise<void> {
  await sql`
    update notifications
    set held_until = quiet.ends, mail_due = case when mail_due = held_until then quiet.ends else mail_due end
    from (select coalesce(${endOfQuietHours(now)}, ${now}) as ends from alert_settings where user_id = ${userId}) as quiet
    where user_id = ${userId} and held_until is not null`.execute(tx);
}

/** Gives the alerts whose quiet hours are over one round, which makes them one summary for each member. */
export async function releaseHeldAlerts({ db, clock }: Services): Promise<void> {
  const now = clock();
  const due = await db
    .selectFrom('notifications')
    .select('id')
    .where('held_until', '<=', now)
    .orderBy('held_until')
    .limit(1)
    .execute();
  if (due.length === 0) return;
  await db.transaction().execute(async (tx) => {
    await takeTurn(tx, 'quiet-hours');
    await asRound(tx, now, (roundId) =>
      tx
        .updateTable('notifications')
        .set({ held_until: null, summary_round_id: roundId })
        .where('held_until', '<=', now)
        .execute(),
    );
  });
}
