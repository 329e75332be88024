import { clipRefusals, type Clip } from '@machiakari/core/api/clips';
import { instantSchema, type Page, type PageQuery } from '@machiakari/core/api/common';
import { LIMITS } from '@machiakari/core/limits';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { takeTurn } from '../db/locks';
import { readCursor, toPage } from '../db/paging';
import { findIncident } from '../incidents/queries';
import { incidentRowId, presentIncident, selectIncidents } from '../incidents/rows';
import type { ClipTables } from './tables';

const cursorKey = z.tuple([instantSchema.transform((instant) => new Date(instant)), z.number().int()]);

function selectClips(db: Db, userId: string) {
  return db
    .selectFrom('clips')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .orderBy('incident_id', 'desc');
}

async function presentClips(db: Db, rows: ClipTables['clips'][]): Promise<Clip[]> {
  const available = await selectIncidents(db)
    .where(sql<boolean>`incidents.id = any(${rows.map((row) => row.incident_id)})`)
    .where('status', '<>', 'withdrawn')
    .execute();
  const incidents = new Map(available.map((row) => [row.id, presentIncident(row)]));
  return rows.map((row) => ({
    userId: row.user_id,
    incidentId: String(row.incident_id),
    createdAt: row.created_at.toISOString(),
    incident: incidents.get(row.incident_id) ?? null,
  }));
}

export async function listClips(db: Db, userId: string, { cursor, limit }: PageQuery): Promise<Page<Clip>> {
  const after = readCursor(cursor, cursorKey);
  const rows = await selectClips(db, userId)
    .where(after ? sql<boolean>`(created_at, incident_id) < (${after[0]}, ${after[1]})` : sql.lit(true))
    .limit(limit + 1)
    .execute();
  const keyOf = (clip: Clip) => [clip.createdAt, Number(clip.incidentId)];
  return toPage(await presentClips(db, rows), limit, keyOf, (clip) => clip);
}

export async function allClipsOf(db: Db, userId: string): Promise<Clip[]> {
  return presentClips(db, await selectClips(db, userId).execute());
}

/** Clipping what is already clipped changes nothing, so a request whose reply was lost can be sent again. */
export function addClip(db: Db, userId: string, incidentId: string, createdAt: Date): Promise<void> {
  return db.transaction().execute(async (tx) => {
    if (!(await findIncident(tx, incidentId))) throw clipRefusals.gone();
    await takeTurn(tx, `clips:${userId}`);
    await tx
      .insertInto('clips')
      .values({ user_id: userId, incident_id: Number(incidentId), created_at: createdAt })
      .onConflict((row) => row.doNothing())
      .execute();
    const { held } = await tx
      .selectFrom('clips')
      .select(tx.fn.countAll<number>().as('held'))
      .where('user_id', '=', userId)
      .executeTakeFirstOrThrow();
    if (held > LIMITS.clips) throw clipRefusals.limit();
  });
}

export async function removeClip(db: Db, userId: string, incidentId: string): Promise<void> {
  const rowId = incidentRowId(incidentId);
  if (rowId === null) return;
  await db.deleteFrom('clips').where('user_id', '=', userId).where('incident_id', '=', rowId).execute();
}
