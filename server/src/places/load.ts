import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Signals } from '../db/signals';
import { createGazetteer, type Gazetteer } from './gazetteer';
import type { PlaceTables } from './tables';

/** One text for each municipality is far quicker to fetch, and smaller to hold, than a row for each town. */
async function fetchPacked(
  db: Db,
  table: keyof PlaceTables,
  columns: string[],
): Promise<Map<string, string>> {
  const row = sql`json_build_array(${sql.join(columns.map((column) => sql.ref(column)))})`;
  const { rows } = await sql<{ code: string; packed: string }>`
    select municipality_code as code, json_agg(${row})::text as packed
    from ${sql.table(table)} group by 1 order by 1`.execute(db);
  return new Map(rows.map(({ code, packed }) => [code, packed]));
}

export async function loadGazetteer(db: Db): Promise<Gazetteer> {
  return createGazetteer({
    towns: await fetchPacked(db, 'towns', ['name', 'hamlet', 'romaji', 'lat', 'lng']),
    schools: await fetchPacked(db, 'schools', ['name', 'lat', 'lng']),
  });
}

/** Loads the gazetteer when it is first asked for, and again after any process has imported into it. */
export function followGazetteer(db: Db, signals: Signals): () => Promise<Gazetteer> {
  let current: Promise<Gazetteer> | undefined;
  signals.on('gazetteer', () => (current = undefined));
  return () =>
    (current ??= loadGazetteer(db).catch((error: unknown) => {
      current = undefined;
      throw error;
    }));
}
