import { readAlertSettings } from '../alerts/settings';
import type { Db } from '../db/connect';
import type { Services } from '../services';
import { listWatches } from './queries';

export async function pushDeviceIdsOf(db: Db, userId: string): Promise<string[]> {
  const devices = await db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.session_id')
    .select('device_id')
    .where('sessions.user_id', '=', userId)
    .orderBy('sessions.created_at')
    .execute();
  return devices.map((device) => device.device_id);
}

/** All that watches and alerts hold about a member. */
export async function exportWatchData(services: Services, userId: string) {
  const { address, ...alertSettings } = await readAlertSettings(services, userId);
  const notifications = await services.db
    .selectFrom('notifications')
    .select(['id', 'watch_id as watchId', 'sent_at as sentAt', 'read_at as readAt'])
    .select((row) => row.cast<string>('incident_id', 'text').as('incidentId'))
    .where('user_id', '=', userId)
    .orderBy('sent_at', 'desc')
    .execute();
  return {
    watches: await listWatches(services, userId),
    notifications,
    pushDeviceIds: await pushDeviceIdsOf(services.db, userId),
    alertAddress: address,
    alertSettings,
  };
}
