export const POST_TABLES = `
create table draft_fields (
  member_id text not null,
  slot text not null,
  field text not null,
  json text not null,
  primary key (member_id, slot, field)
);

create table queued_posts (
  id text primary key,
  member_id text not null,
  type text not null,
  note text not null,
  lat real not null,
  lng real not null,
  state text not null default 'waiting',
  attempts integer not null default 0,
  due_at real not null default 0,
  failure text,
  revision integer not null default 0,
  queued_at real not null,
  jpeg text
)`;
