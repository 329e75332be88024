export const watches = `
create table watches (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  center_lat double precision not null,
  center_lng double precision not null,
  radius_km double precision not null,
  reach box not null,
  created_seq bigint not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  city_guessed boolean not null default false,
  categories text[] not null,
  notify_mode text not null check (notify_mode in ('push', 'badge', 'off')),
  email_mode text not null default 'off' check (email_mode in ('off', 'instant', 'digest')),
  quiet_categories text[] not null default '{}',
  name text not null,
  city_codes text[]
) with (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.02);
create index on watches (user_id);
create index watches_by_reach on watches using gist (reach) include (
  id, user_id, center_lat, center_lng, radius_km, created_seq, created_at,
  categories, notify_mode, email_mode, quiet_categories
);
create index watches_by_city on watches using gin (city_codes) with (fastupdate = off) where city_codes is not null;
create index watches_with_guessed_city on watches (id) where city_guessed;

create table watch_visits (
  watch_id uuid primary key references watches on delete cascade,
  seen_seq bigint not null,
  seen_at timestamptz not null
);

alter table imports add column matched boolean not null default false;
create index imports_to_match on imports (seq) where not matched;
create index incidents_city_wide on incidents (municipality_code, dated_at, id) where location_precision = 'city';

create table news (
  id bigint primary key,
  added_seq bigint not null,
  changed_seq bigint not null,
  ingested_at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  extent box not null,
  was_news boolean not null,
  worth_telling boolean not null,
  withdrawn boolean not null,
  category text not null,
  city_code text,
  towns jsonb
);
create index news_by_place on news using gist (extent, int8range(added_seq, added_seq + 1));
create index news_by_city on news (city_code, added_seq) where city_code is not null;

create table alert_rounds (
  id bigint generated always as identity primary key,
  seq bigint unique,
  sent_at timestamptz(3) not null
);

create table notifications (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  watch_id uuid not null,
  incident_id bigint not null,
  round_id bigint not null,
  sent_at timestamptz(3) not null,
  read_at timestamptz,
  held_until timestamptz,
  summary_round_id bigint,
  mail_due timestamptz,
  alerting_watches uuid[],
  mailing_watches uuid[],
  primary key (user_id, incident_id)
);
create index notifications_by_time on notifications (user_id, sent_at, incident_id);
create index notifications_unread on notifications (user_id) where read_at is null;
create index notifications_held on notifications (held_until) where held_until is not null;
create index notifications_summed_up on notifications (user_id, summary_round_id) where summary_round_id is not null;
create index notifications_to_mail on notifications (mail_due) where mail_due is not null;

create table devices (
  session_id uuid primary key references sessions on delete cascade,
  device_id text not null unique
);

create table alert_settings (
  user_id uuid primary key references users on delete cascade,
  time_zone text not null,
  quiet_from time,
  quiet_until time
);

create table alert_addresses (
  user_id uuid primary key references users on delete cascade,
  sealed_address text not null,
  unsubscribe_key text not null unique,
  tries integer not null default 0,
  next_try_at timestamptz
);

create function next_time_of_day(wall time, tz text, moment timestamptz) returns timestamptz
language sql stable parallel safe
return timezone(tz, timezone(tz, moment)::date + (timezone(tz, moment)::time >= wall)::integer + wall);

create function end_of_quiet_hours(starts time, ends time, tz text, moment timestamptz) returns timestamptz
language sql stable parallel safe
return case when next_time_of_day(ends, tz, moment) < next_time_of_day(starts, tz, moment)
  then next_time_of_day(ends, tz, moment) end;
`;
