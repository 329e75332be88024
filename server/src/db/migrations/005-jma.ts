export const jma = `
create table jma_warning_reports (
  prefecture_code text collate "C" not null,
  hazard text collate "C" not null,
  reported_at timestamptz not null,
  id text collate "C" not null,
  municipality_codes text[] collate "C" not null,
  all_clear boolean not null,
  report json not null,
  primary key (prefecture_code, hazard, reported_at, id)
);

create table jma_quake_reports (
  event_id text collate "C" not null,
  id text collate "C" not null,
  report json not null,
  primary key (event_id, id)
);
`;
