export const bulletins = `
create table bulletin_ledger (
  source_name text collate "C" not null,
  id text collate "C" not null,
  revised_at timestamptz not null,
  offers text[] collate "C" not null,
  seeks text[] collate "C" not null,
  entry json not null,
  primary key (source_name, id)
);
-- An import looks up what it has just written, which a pending list would make it scan again for every mark.
create index bulletin_ledger_by_offer on bulletin_ledger using gin (offers) with (fastupdate = off);
create index bulletin_ledger_by_seek on bulletin_ledger using gin (seeks) with (fastupdate = off);
`;
