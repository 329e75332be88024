import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import { announce } from '../../db/signals';
import { openDocuments } from '../../ingest/files/open-documents';
import type { FileSource } from '../../ingest/files/open-file';
import { OperatorError } from '../../operator-error';
import { isTownHeader, readPlaces, type PlaceFile, type PlaceRow } from './read-places';

interface GazetteerImport {
  towns: number;
  schools: number;
  /** Of those, how many were new or different. */
  changed: number;
  /** Rows without a name or a known municipality, or outside Japan. */
  skipped: number;
}

const BATCH_ROWS = 5000;

/** One publisher's file has readings that the other's lacks, and the other has newer points. */
const MERGED_TOWN = sql`
  (coalesce(excluded.romaji, old.romaji), coalesce(excluded.lat, old.lat), coalesce(excluded.lng, old.lng))`;

const UPSERTS = {
  towns: sql`
    insert into towns as old select code, name, hamlet, namesake, romaji, lat, lng from batch
    on conflict (municipality_code, name, hamlet, namesake) do update
      set (romaji, lat, lng) = ${MERGED_TOWN} where (old.romaji, old.lat, old.lng) is distinct from ${MERGED_TOWN}`,
  schools: sql`
    insert into schools as old select code, name, namesake, lat, lng from batch
    on conflict (municipality_code, name, namesake) do update set lat = excluded.lat, lng = excluded.lng
      where (old.lat, old.lng) <> (excluded.lat, excluded.lng)`,
};

async function* numberedBatches({ table, rows }: PlaceFile, counts: GazetteerImport) {
  const seen = new Map<string, number>();
  const batch: (PlaceRow & { namesake: number })[] = [];
  for await (const row of rows) {
    counts[row ? table : 'skipped']++;
    if (!row) continue;
    const key = `${row.code}${row.name}/${row.hamlet}`;
    const namesake = seen.get(key) ?? 0;
    seen.set(key, namesake + 1);
    if (batch.push({ ...row, namesake }) === BATCH_ROWS) yield batch.splice(0);
  }
  yield batch;
}

/** Adds one file's towns or schools, all or nothing, and tells running servers. What is there already is updated. */
export function importGazetteer(db: Db, source: FileSource): Promise<GazetteerImport> {
  return db.transaction().execute(async (tx) => {
    const counts = { towns: 0, schools: 0, changed: 0, skipped: 0 };
    // The ministry's archives hold notes and metadata beside the table.
    const passedOver: string[] = [];
    for await (const document of openDocuments(source, { isHeader: isTownHeader })) {
      const file = readPlaces(document);
      if (!file) {
        passedOver.push(document.name);
        continue;
      }
      await takeTurn(tx, 'gazetteer');
      for await (const batch of numberedBatches(file, counts)) {
        const { numAffectedRows } = await sql`
          with batch as (
            select * from json_to_recordset(${JSON.stringify(batch)}::json)
              as (code text, name text, hamlet text, namesake smallint, romaji text, lat float8, lng float8)
          ) ${UPSERTS[file.table]}`.execute(tx);
        counts.changed += Number(numAffectedRows);
      }
    }
    if (passedOver.length > 0 && counts.towns + counts.schools === 0) {
      throw new OperatorError(
        `${passedOver[0]} is neither a table of towns (with the columns 市区町村コード, 大字町丁目名, 緯度 and 経度) ` +
          'nor the GeoJSON of schools (国土数値情報 P29).',
      );
    }
    if (counts.changed > 0) await announce(tx, 'gazetteer');
    return counts;
  });
}
