import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { latestSeq } from '../../incidents/import-order';
import type { SourceTables } from '../tables';

type Facet = SourceTables['source_holdings']['facet'];

export interface Tally {
  value: string;
  records: number;
  /** In milliseconds. */
  newestAt: number;
}

/** What is stored of one source, counted by municipality code, category, yearly file and `YYYY-MM`. */
export type Holdings = Record<Facet, Tally[]> & {
  /** How many have any of its records, whichever area the tallies are of. */
  prefectures: number;
};

export const NO_HOLDINGS: Holdings = {
  municipality: [],
  category: [],
  edition: [],
  month: [],
  prefectures: 0,
};

type BySource = ReadonlyMap<string, Holdings>;

async function sumHoldings(db: Db, prefecture: string): Promise<BySource> {
  const { rows } = await sql<{ name: string; facet: Facet; tallies: Tally[]; prefectures: number }>`
    select name, facet, json_agg(json_build_object('value', value, 'records', records, 'newestAt', newest)) as tallies,
      (select count(distinct prefecture_code) from source_holdings as anywhere
        where anywhere.source_id = sources.id and anywhere.facet = 'category') as prefectures
    from (
      select source_id, facet, value, sum(records) as records, date_part('epoch', max(newest_at)) * 1000 as newest
      from source_holdings where ${prefecture ? sql`prefecture_code = ${prefecture}` : true}
      group by 1, 2, 3 having sum(records) > 0
    ) as tallies join sources on sources.id = source_id
    group by sources.id, facet order by name`.execute(db);
  const all = new Map<string, Holdings>();
  for (const { name, facet, tallies, prefectures } of rows)
    all.set(name, { ...NO_HOLDINGS, ...all.get(name), [facet]: tallies, prefectures });
  return all;
}

const summed = new WeakMap<Db, Map<string, { seq: number; holdings: BySource }>>();

/** By source name, within the prefecture of an area or else in the whole country. Kept until the next import. */
export async function loadHoldings(db: Db, area = ''): Promise<BySource> {
  const prefecture = area.slice(0, 2);
  const kept = summed.get(db) ?? summed.set(db, new Map()).get(db)!;
  const seq = await latestSeq(db);
  const known = kept.get(prefecture);
  if (known?.seq === seq) return known.holdings;
  const holdings = await sumHoldings(db, prefecture);
  kept.set(prefecture, { seq, holdings });
  return holdings;
}

/** Files hold a few rows from before their own time, which must not pass for having that time too. */
const STRAY_SHARE = 0.1;

/** The months, or with a length of 4 the years, for which a source's files have been loaded. */
export function timesHeld({ month }: Holdings, length = 7): string[] {
  const counts = new Map<string, number>();
  for (const { value, records } of month) {
    const time = value.slice(0, length);
    counts.set(time, (counts.get(time) ?? 0) + records);
  }
  // Weighted by records, so that many thin months do not lower it.
  const sumOf = (power: number) => [...counts.values()].reduce((sum, count) => sum + count ** power, 0);
  const usual = sumOf(2) / sumOf(1);
  return [...counts].flatMap(([time, count]) => (count >= usual * STRAY_SHARE ? time : [])).sort();
}

/** An edition is tallied by its category, offence and year: "snatch_theft ひったくり 2019". */
export function editionsHeld({ edition }: Holdings): { category: string; part: string; year: number }[] {
  return edition.map(({ value }) => {
    const [category = '', part = '', year] = value.split(' ');
    return { category, part, year: Number(year) };
  });
}

export function yearsHeld(holdings: Holdings): number[] {
  const editions = editionsHeld(holdings).map(({ year }) => year);
  return editions.length > 0 ? [...new Set(editions)].sort() : timesHeld(holdings, 4).map(Number);
}
