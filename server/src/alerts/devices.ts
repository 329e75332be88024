import type { Db } from '../db/connect';
import { takeTurn } from '../db/locks';

/** A device belongs to the session that registered it last, so a shared phone gets only its present member's alerts. */
export async function registerDevice(db: Db, sessionId: string, deviceId: string): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await takeTurn(tx, `device:${deviceId}`);
    await tx.deleteFrom('devices').where('device_id', '=', deviceId).execute();
    await tx
      .insertInto('devices')
      .values({ session_id: sessionId, device_id: deviceId })
      .onConflict((row) => row.column('session_id').doUpdateSet({ device_id: deviceId }))
      .execute();
  });
}
