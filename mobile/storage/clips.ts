import type { Clip } from '@machiakari/core/api/clips';
import type { SqlDatabase } from '@/types/app-parts';

// The view `clips` is the server's last list with this phone's changes laid over it. So a change shows at once, and
// is undone by deleting it.

export interface ClipChange {
  turn: number;
  incidentId: string;
  clipped: 0 | 1;
  createdAt: string;
}

/** Newest first. */
export async function readClips(db: SqlDatabase, memberId: string): Promise<Clip[]> {
  const rows = await db.getAllAsync<Omit<Clip, 'incident'> & { incident: string | null }>(
    `select member_id as userId, incident_id as incidentId, created_at as createdAt, incident from clips
     where member_id = ? order by created_at desc, cast(incident_id as integer) desc`,
    [memberId],
  );
  return rows.map((row) => ({ ...row, incident: JSON.parse(row.incident ?? 'null') as Clip['incident'] }));
}

export async function readClippedIds(db: SqlDatabase, memberId: string): Promise<string[]> {
  const rows = await db.getAllAsync<{ id: string }>(
    'select incident_id as id from clips where member_id = ?',
    [memberId],
  );
  return rows.map(({ id }) => id);
}

export async function noteChange(db: SqlDatabase, clip: Clip, clipped: boolean): Promise<void> {
  await db.runAsync(
    'insert into clip_changes (member_id, incident_id, clipped, created_at, incident) values (?, ?, ?, ?, ?)',
    [
      clip.userId,
      clip.incidentId,
      Number(clipped),
      clip.createdAt,
      clip.incident && JSON.stringify(clip.incident),
    ],
  );
}

/** Oldest first. */
export function readUnsentChanges(db: SqlDatabase, memberId: string): Promise<ClipChange[]> {
  return db.getAllAsync<ClipChange>(
    `select turn, incident_id as incidentId, clipped, created_at as createdAt from clip_changes
     where member_id = ? and not sent order by turn`,
    [memberId],
  );
}

export async function markSent(db: SqlDatabase, { turn }: ClipChange): Promise<void> {
  await db.runAsync('update clip_changes set sent = 1 where turn = ?', [turn]);
}

export async function undoChange(db: SqlDatabase, { turn }: ClipChange): Promise<void> {
  await db.runAsync('delete from clip_changes where turn = ?', [turn]);
}

export async function lastSentTurn(db: SqlDatabase, memberId: string): Promise<number> {
  const [last] = await db.getAllAsync<{ turn: number | null }>(
    'select max(turn) as turn from clip_changes where member_id = ? and sent',
    [memberId],
  );
  return last?.turn ?? 0;
}

/** Stores the server's list, which holds the changes up to `sentTurn`. Later ones may be missing from it, and stay. */
export async function keepServerClips(
  db: SqlDatabase,
  memberId: string,
  clips: Clip[],
  sentTurn: number,
): Promise<void> {
  await db.runAsync('delete from clip_changes where member_id = ? and turn <= ?', [memberId, sentTurn]);
  await db.runAsync('delete from server_clips where member_id = ?', [memberId]);
  await db.runAsync(
    `insert or replace into server_clips (member_id, incident_id, created_at, incident)
     select ?, value ->> 'incidentId', value ->> 'createdAt', value ->> 'incident' from json_each(?)`,
    [memberId, JSON.stringify(clips)],
  );
  await db.execAsync(
    `delete from viewed_incidents where id in (select incident_id from server_clips where incident is null)`,
  );
  await db.runAsync(
    `update viewed_incidents set incident = server_clips.incident from server_clips
     where member_id = ? and incident_id = id`,
    [memberId],
  );
}

/** Of those who have signed out, only what the server has yet to hear stays, for when they sign in again. */
export async function dropClipsOfOthers(db: SqlDatabase, memberId: string | null): Promise<void> {
  await db.runAsync('delete from server_clips where member_id is not ?', [memberId]);
  await db.runAsync('delete from clip_changes where member_id is not ? and sent', [memberId]);
}

export async function eraseClipsOf(db: SqlDatabase, memberId: string): Promise<void> {
  await db.runAsync('delete from server_clips where member_id = ?', [memberId]);
  await db.runAsync('delete from clip_changes where member_id = ?', [memberId]);
}
