export const accounts = `
create table installation (
  only_row boolean primary key default true check (only_row),
  secret_check text not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email_hash text not null unique,
  role text not null default 'member' check (role in ('member', 'moderator')),
  language text not null check (language in ('ja', 'en')),
  created_at timestamptz not null,
  terms_accepted_at timestamptz,
  suspended_at timestamptz
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table mailed_codes (
  email_hash text not null,
  purpose text not null,
  code_hash text not null,
  sent_at timestamptz not null,
  wrong_attempts integer not null default 0,
  primary key (email_hash, purpose)
);

create table allowance_uses (
  id bigint generated always as identity primary key,
  allowance text not null,
  holder_hash text not null,
  frees_at timestamptz not null
);
create index on allowance_uses (holder_hash, allowance, frees_at);
`;
