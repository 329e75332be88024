export const posts = `
-- In the order in which the moderation queue lists them.
create type post_status as enum ('pending', 'visible', 'hidden');

create table posts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type text not null,
  note text not null,
  photo text unique,
  lat double precision not null,
  lng double precision not null,
  near jsonb,
  status post_status not null default 'visible',
  queue_order bigint,
  moderation_reason text,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null
);
-- A B-tree, because the planner guesses the same count for every box of a GiST, and would use it for all of Japan.
create index posts_by_place on posts (lat, lng) where status = 'visible';
create index posts_by_date on posts (created_at, id) where status = 'visible';
create index posts_by_author on posts (user_id, created_at, id);
create index posts_in_queue on posts (status, queue_order, id) where queue_order is not null;

create table deleted_posts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade
);
create index on deleted_posts (user_id);

create table flags (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  reason text not null,
  dismissed boolean not null,
  edited_since boolean not null,
  created_at timestamptz(3) not null,
  primary key (post_id, user_id)
);
create index on flags (user_id);

create table blocks (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  author_id uuid not null references users on delete cascade,
  post_type text not null,
  created_at timestamptz(3) not null,
  unique (user_id, author_id)
);
create index on blocks (author_id);

create table decisions (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity unique,
  action text not null,
  reason text,
  in_force boolean not null default false,
  post_id uuid references posts on delete set null,
  post_type text not null,
  author_id uuid not null references users on delete cascade,
  moderator_id uuid references users on delete set null,
  created_at timestamptz(3) not null
);
create index on decisions (post_id);
create index on decisions (author_id);
create index on decisions (moderator_id);
create index suspensions_in_force on decisions (position) where in_force;

-- However a row loses its photo, the job that removes the file commits with that change.
create function release_photo() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('remove-unused-photo', json_build_object('name', old.photo));
  return null;
end $$;
create trigger photo_deleted after delete on posts
  for each row when (old.photo is not null) execute function release_photo();
create trigger photo_replaced after update of photo on posts
  for each row when (old.photo is not null and old.photo is distinct from new.photo)
  execute function release_photo();
`;
