import type { Incident } from '@machiakari/core/api/incidents';
import { LIMITS } from '@machiakari/core/limits';
import type { SqlDatabase } from '@/types/app-parts';

/**
 * Keeps the incidents last seen anywhere, and beside them those last opened in Detail: one pan of the map can show
 * hundreds, and must not push out what the person has read.
 */
export async function keepViewed(db: SqlDatabase, incidents: Incident[], opened: boolean): Promise<void> {
  await db.runAsync(
    `with next as materialized (select coalesce(max(seen_turn), 0) + 1 as turn from viewed_incidents)
     insert into viewed_incidents (id, seen_turn, opened_turn, incident)
     select value ->> 'id', turn, iif(?, turn, null), value from json_each(?), next where true
     on conflict (id) do update set
       seen_turn = excluded.seen_turn,
       opened_turn = coalesce(excluded.opened_turn, opened_turn),
       incident = excluded.incident`,
    [Number(opened), JSON.stringify(incidents.slice(0, LIMITS.cachedIncidents))],
  );
  await db.runAsync(
    `delete from viewed_incidents
     where id not in (select id from viewed_incidents order by seen_turn desc limit ?1)
       and id not in (select id from viewed_incidents where opened_turn order by opened_turn desc limit ?1)`,
    [LIMITS.cachedIncidents],
  );
}

/** The viewed incidents and this member's clipped ones; given an id, only that one. */
export async function readSaved(
  db: SqlDatabase,
  memberId: string | null,
  id: string | null = null,
): Promise<Incident[]> {
  const rows = await db.getAllAsync<{ incident: string }>(
    `select incident from viewed_incidents where id = coalesce(?2, id)
     union all
     select incident from clips
     where member_id = ?1 and incident_id = coalesce(?2, incident_id) and incident is not null
       and incident_id not in (select id from viewed_incidents)`,
    [memberId, id],
  );
  return rows.map((row) => JSON.parse(row.incident) as Incident);
}

/** Drops every copy of an incident that its source has withdrawn. A clip of it stays, with nothing behind it. */
export async function dropWithdrawn(db: SqlDatabase, id: string): Promise<void> {
  await db.runAsync('delete from viewed_incidents where id = ?', [id]);
  await db.runAsync('update server_clips set incident = null where incident_id = ?', [id]);
  await db.runAsync('update clip_changes set incident = null where incident_id = ?', [id]);
}

export function eraseViewed(db: SqlDatabase): Promise<void> {
  return db.execAsync('delete from viewed_incidents');
}
