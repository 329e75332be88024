import {
  WATCH_DEFAULTS,
  watchRefusals,
  type NewWatch,
  type Watch,
  type WatchChange,
  type WatchSettings,
} from '@machiakari/core/api/watches';
import { bboxAround } from '@machiakari/core/geo';
import { LIMITS } from '@machiakari/core/limits';
import { sql } from 'kysely';
import { settleAddress } from '../alerts/mail/address';
import type { Db } from '../db/connect';
import { takeTurn } from '../db/locks';
import { listCategories } from '../incidents/categories';
import { boxOf } from '../incidents/filter';
import { LATEST_SEQ } from '../incidents/import-order';
import type { Gazetteer } from '../places/gazetteer';
import type { Services } from '../services';
import { cityColumns } from './city';
import { describeWatch, ownWatch, settingsOf } from './queries';

function columnsOf(settings: WatchSettings, gazetteer: Gazetteer, now: Date) {
  const centre = { lat: settings.centerLat, lng: settings.centerLng };
  return {
    name: settings.name,
    center_lat: centre.lat,
    center_lng: centre.lng,
    radius_km: settings.radiusKm,
    reach: boxOf(bboxAround(centre, settings.radiusKm)),
    categories: settings.categories,
    notify_mode: settings.notifyMode,
    quiet_categories: settings.quietCategories,
    email_mode: settings.emailMode,
    ...(settings.cityWide ? cityColumns(gazetteer, centre) : { city_codes: null, city_guessed: false }),
    updated_at: now,
  };
}

async function checkCategories(db: Db, { categories = [], quietCategories = [] }: WatchChange) {
  const known = new Set((await listCategories(db)).map(({ code }) => code));
  const unknown = [...categories, ...quietCategories].find((code) => !known.has(code));
  if (unknown !== undefined) throw watchRefusals.unknownCategory(unknown);
}

/** One member's changes take turns, and each leaves their address stored if and only if a watch uses it. */
function changeWatches<Result>(
  services: Services,
  { userId, addressProof }: { userId: string; addressProof?: string },
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction().execute(async (tx) => {
    await takeTurn(tx, `watches:${userId}`);
    const result = await change(tx);
    await settleAddress({ ...services, db: tx }, userId, addressProof);
    return result;
  });
}

export async function createWatch(services: Services, userId: string, input: NewWatch): Promise<Watch> {
  await checkCategories(services.db, input);
  const gazetteer = await services.gazetteer();
  const row = await changeWatches(services, { userId, addressProof: input.addressProof }, async (tx) => {
    const held = await tx.selectFrom('watches').select('id').where('user_id', '=', userId).execute();
    if (held.length >= LIMITS.watches) throw watchRefusals.tooMany();
    const now = services.clock();
    const columns = columnsOf({ ...WATCH_DEFAULTS, ...input }, gazetteer, now);
    // Without this turn, a later import could commit and be matched before the watch is visible.
    await takeTurn(tx, 'import-order');
    return tx
      .insertInto('watches')
      .values({ ...columns, user_id: userId, created_seq: LATEST_SEQ, created_at: now })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return describeWatch(services, row);
}

export async function editWatch(
  services: Services,
  userId: string,
  id: string,
  change: WatchChange,
): Promise<Watch> {
  await checkCategories(services.db, change);
  const gazetteer = await services.gazetteer();
  const row = await changeWatches(services, { userId, addressProof: change.addressProof }, async (tx) => {
    const settings = { ...settingsOf(await ownWatch(tx, userId, id)), ...change };
    return tx
      .updateTable('watches')
      .set(columnsOf(settings, gazetteer, services.clock()))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return describeWatch(services, row);
}

export async function removeWatch(services: Services, userId: string, id: string): Promise<void> {
  await changeWatches(services, { userId }, async (tx) => {
    await ownWatch(tx, userId, id);
    await tx.deleteFrom('watches').where('id', '=', id).execute();
  });
}

export async function stopAllMail(services: Services, userId: string): Promise<void> {
  await changeWatches(services, { userId }, (tx) =>
    tx
      .updateTable('watches')
      .set({ email_mode: 'off', updated_at: services.clock() })
      .where('user_id', '=', userId)
      .where('email_mode', '<>', 'off')
      .execute(),
  );
}

/** Marks as seen what has been imported by now, or by `asOf` if that is earlier. */
export async function markSeen({ db, clock }: Services, id: string, asOf: number | undefined): Promise<void> {
  await sql`
    insert into watch_visits (watch_id, seen_seq, seen_at)
    select id, greatest(created_seq, least(${LATEST_SEQ}, ${asOf ?? null})), ${clock()}
    from watches where id = ${id} for key share
    on conflict (watch_id) do update
    set seen_seq = greatest(watch_visits.seen_seq, excluded.seen_seq), seen_at = excluded.seen_at`.execute(
    db,
  );
}
