export const CLIP_TABLES = `
create table viewed_incidents (
  id text primary key,
  seen_turn integer not null,
  opened_turn integer,
  incident text not null
);

create table server_clips (
  member_id text not null,
  incident_id text not null,
  created_at text not null,
  incident text,
  primary key (member_id, incident_id)
);

create table clip_changes (
  turn integer primary key autoincrement,
  member_id text not null,
  incident_id text not null,
  clipped integer not null,
  sent integer not null default 0,
  created_at text not null,
  incident text
);

create view clips as
  select member_id, incident_id, created_at, incident from server_clips
  where (member_id, incident_id) not in (select member_id, incident_id from clip_changes)
  union all
  select member_id, incident_id, created_at, incident from clip_changes
  where clipped and turn in (select max(turn) from clip_changes group by member_id, incident_id)`;
