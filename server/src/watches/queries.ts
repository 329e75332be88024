import type { Watch, WatchSettings } from '@machiakari/core/api/watches';
import { refusals } from '@machiakari/core/refusal';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import type { Gazetteer } from '../places/gazetteer';
import type { Services } from '../services';
import { UNSEEN_MATCHES } from './matching';
import type { WatchTables } from './tables';

export type StoredWatch = Selectable<WatchTables['watches']>;

const idSchema = z.guid();

export function settingsOf(row: StoredWatch): WatchSettings {
  return {
    name: row.name,
    centerLat: row.center_lat,
    centerLng: row.center_lng,
    radiusKm: row.radius_km,
    categories: row.categories,
    notifyMode: row.notify_mode,
    quietCategories: row.quiet_categories,
    cityWide: row.city_codes !== null,
    emailMode: row.email_mode,
  };
}

function presentWatch(
  row: StoredWatch & { unseenCount: number; seenAt: Date | null },
  gazetteer: Gazetteer,
): Watch {
  const place = gazetteer.nearest({ lat: row.center_lat, lng: row.center_lng });
  return {
    id: row.id,
    userId: row.user_id,
    ...settingsOf(row),
    place: place && { ja: `${place.municipality}${place.town ?? ''}`, en: place.nameEn },
    unseenCount: row.unseenCount,
    lastSeenAt: (row.seenAt ?? row.created_at).toISOString(),
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

/** Starts a query for a member's watches with their unseen counts, oldest first. */
export function countedWatches(db: Db, userId: string) {
  return db
    .selectFrom('watches')
    .select(sql<number>`(select count(*) from ${UNSEEN_MATCHES})`.as('unseenCount'))
    .select(sql<Date | null>`(select seen_at from watch_visits where watch_id = watches.id)`.as('seenAt'))
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('id');
}

export async function listWatches(services: Services, userId: string): Promise<Watch[]> {
  const rows = await countedWatches(services.db, userId).selectAll().execute();
  const gazetteer = await services.gazetteer();
  return rows.map((row) => presentWatch(row, gazetteer));
}

/** Another member's watch is not found, like one that never existed. */
export async function ownWatch(db: Db, userId: string, id: string): Promise<StoredWatch> {
  if (!idSchema.safeParse(id).success) throw refusals.notFound();
  return db
    .selectFrom('watches')
    .selectAll()
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(refusals.notFound);
}

export async function describeWatch(services: Services, row: StoredWatch): Promise<Watch> {
  const counted = await countedWatches(services.db, row.user_id)
    .where('id', '=', row.id)
    .executeTakeFirstOrThrow(refusals.notFound);
  return presentWatch({ ...row, ...counted }, await services.gazetteer());
}
