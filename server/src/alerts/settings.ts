import {
  DEFAULT_TIME_ZONE,
  type AlertSettings,
  type AlertSettingsChange,
} from '@machiakari/core/api/notifications';
import { refusals } from '@machiakari/core/refusal';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Services } from '../services';
import { findAddress } from './mail/address';
import { rescheduleHeldAlerts } from './quiet-hours';

export async function readAlertSettings(services: Services, userId: string): Promise<AlertSettings> {
  const row = await services.db
    .selectFrom('alert_settings')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return {
    timeZone: row?.time_zone ?? DEFAULT_TIME_ZONE,
    quietHours:
      row?.quiet_from && row.quiet_until
        ? { from: row.quiet_from.slice(0, 5), until: row.quiet_until.slice(0, 5) }
        : null,
    address: (await findAddress(services, userId))?.address ?? null,
  };
}

/** The database does the arithmetic, so it is the one that has to know the zone. */
async function checkTimeZone(db: Db, name: string): Promise<void> {
  const { rows } = await sql`select from pg_timezone_names where name = ${name}`.execute(db);
  if (rows.length > 0) return;
  throw refusals.invalid({
    ja: `タイムゾーン「${name}」は使えません。${DEFAULT_TIME_ZONE} のような名前を指定してください。`,
    en: `The time zone "${name}" is not known. Give a name such as ${DEFAULT_TIME_ZONE}.`,
  });
}

export async function changeAlertSettings(
  { db, clock }: Services,
  userId: string,
  { timeZone, quietHours }: AlertSettingsChange,
): Promise<void> {
  if (timeZone !== undefined) await checkTimeZone(db, timeZone);
  const columns = {
    user_id: userId,
    ...(timeZone && { time_zone: timeZone }),
    ...(quietHours !== undefined && {
      quiet_from: quietHours?.from ?? null,
      quiet_until: quietHours?.until ?? null,
    }),
  };
  await db.transaction().execute(async (tx) => {
    await tx
      .insertInto('alert_settings')
      .values({ time_zone: DEFAULT_TIME_ZONE, ...columns })
      .onConflict((row) => row.column('user_id').doUpdateSet(columns))
      .execute();
    await rescheduleHeldAlerts(tx, userId, clock());
  });
}
