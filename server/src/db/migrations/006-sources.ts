export const sources = `
create table source_schedules (
  id text primary key,
  definition jsonb,
  address text,
  enabled_at timestamptz,
  due_at timestamptz,
  barred_until timestamptz,
  lease uuid,
  leased_until timestamptz,
  succeeded_at timestamptz,
  heard_at timestamptz,
  failures integer not null default 0,
  failure text,
  position jsonb
);

create table source_holdings (
  source_id integer not null,
  facet text collate "C" not null,
  prefecture_code text collate "C" not null,
  value text collate "C" not null,
  records bigint not null,
  newest_at timestamptz
);
create index source_holdings_by_source on source_holdings (source_id, facet, prefecture_code, value);
create index source_holdings_by_prefecture on source_holdings (prefecture_code);

-- A tally that another transaction is changing gets a second row instead of a wait, and a later change joins the two.
-- The statement is planned afresh each time, since it counts one row or half a million.
create function tally_holdings() returns trigger language plpgsql as $$
begin
  execute $tally$
    with counted as (
      select source_id, municipality_code, category, edition,
        date_trunc('month', coalesce(published_at, dated_at) at time zone interval '9 hours') as month,
        count(*) as records, max(coalesce(published_at, dated_at)) as newest_at
      from changed where status <> 'withdrawn' group by 1, 2, 3, 4, 5
    ), change as (
      select source_id, facet collate "C", left(municipality_code, 2) as prefecture_code, value collate "C",
        sum(records) * $1 as records, max(newest_at) filter (where $1 > 0) as newest_at
      from counted, lateral (values
        ('municipality', municipality_code), ('category', category), ('edition', category || ' ' || edition),
        ('month', to_char(month, 'YYYY-MM'))) as facets (facet, value)
      where value is not null group by 1, 2, 3, 4
    ), former as (
      delete from source_holdings where ctid = any(array(
        select held.ctid from source_holdings as held join change using (source_id, facet, prefecture_code, value)
        for update of held skip locked))
      returning *
    )
    insert into source_holdings
    select source_id, facet, prefecture_code, value, sum(records), max(newest_at)
    from (table change union all table former) as parts group by 1, 2, 3, 4 having sum(records) <> 0
  $tally$ using tg_argv[0]::integer;
  return null;
end $$;

create trigger holdings_gain after insert on incidents
  referencing new table as changed execute function tally_holdings('1');
create trigger holdings_lose after delete on incidents
  referencing old table as changed execute function tally_holdings('-1');
create trigger holdings_change_from after update on incidents
  referencing old table as changed execute function tally_holdings('-1');
create trigger holdings_change_to after update on incidents
  referencing new table as changed execute function tally_holdings('1');
`;
