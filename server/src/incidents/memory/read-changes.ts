import type { ListedTown, TimePrecision } from '@machiakari/core/api/incidents';
import { refusals } from '@machiakari/core/refusal';
import { foldTyping } from '@machiakari/core/text';
import { sql } from 'kysely';
import type { Database, Db } from '../../db/connect';
import { latestSeq } from '../import-order';
import { Changes, SPREAD_DEGREES } from './days';
import { Dictionary } from './dictionary';
import type { Dictionaries, Snapshot, Sort, Whereabouts } from './snapshot';

const BATCH_ROWS = 2000;
const NO_TOWNS: ListedTown[] = [];

interface Row {
  id: number;
  added_by: number;
  withdrawn: boolean;
  dated_ms: number;
  lat: number;
  lng: number;
  spread: number;
  sort: string;
  place: string;
  outfit: string;
  text: string;
}

const ROWS = sql`
  select id, added_by, status = 'withdrawn' as withdrawn, lat, lng,
    round(date_part('epoch', dated_at) * 1000) as dated_ms,
    ceil(greatest(width(extent), height(extent)) / ${sql.lit(SPREAD_DEGREES)}) as spread,
    concat_ws(e'\\t', source_id, time_precision, to_json(attributes), category) as sort,
    concat_ws(e'\\t', municipality_code, prefecture || municipality, coalesce(town, ''), towns) as place,
    coalesce(jsonb_path_query_array(avatar_spec, '$.items[*].itemId')::text, 'null') as outfit,
    title || ' ' || summary as text
  from incidents`;

function readSort(key: string): Sort {
  const [sourceId, timePrecision, attributes = '', category = ''] = key.split('\t');
  return {
    category,
    attributes: [...new Set(JSON.parse(attributes) as string[])],
    sourceId: Number(sourceId),
    timePrecision: timePrecision as TimePrecision,
  };
}

function readPlace(key: string): Whereabouts {
  const [municipalityCode = '', area = '', town = '', towns] = key.split('\t');
  return {
    municipalityCode,
    town: town || null,
    towns: towns ? (JSON.parse(towns) as ListedTown[]) : NO_TOWNS,
    address: foldTyping(area + town),
  };
}

export function emptySnapshot(): Snapshot {
  return {
    seq: 0,
    days: [],
    sorts: new Dictionary(readSort),
    places: new Dictionary(readPlace),
    outfits: new Dictionary((key) => JSON.parse(key) as string[] | null),
    texts: new Dictionary((text) => text),
  };
}

function addArrival(changes: Changes, row: Row, { sorts, places, outfits, texts }: Dictionaries): void {
  changes
    .arrivalsAt(row.dated_ms)
    .push(
      row.id,
      row.dated_ms,
      row.lat,
      row.lng,
      row.spread,
      parseInt(row.place),
      sorts.codeOf(row.sort),
      places.codeOf(row.place),
      outfits.codeOf(row.outfit),
      texts.codeOf(foldTyping(row.text)),
    );
}

async function importsAfter(tx: Db, seq: number): Promise<Set<number>> {
  const rows = await tx.selectFrom('imports').select('id').where('seq', '>', seq).execute();
  return new Set(rows.map(({ id }) => id));
}

/** Reads what has been committed since the snapshot, adding to its dictionaries. */
export function readChanges({ db, pool }: Database, snapshot: Snapshot) {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const seq = await latestSeq(tx);
      const imports = snapshot.seq > 0 ? await importsAfter(tx, snapshot.seq) : null;
      const wanted = imports ? sql`changed_by = any(${[...imports]})` : sql`status <> 'withdrawn'`;
      await sql`declare changed no scroll cursor for ${ROWS} where ${wanted}`.execute(tx);

      const changes = new Changes();
      for (;;) {
        // A server that is told to stop must not wait for a whole table.
        if (pool.ending) throw refusals.unavailable();
        const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from changed`.execute(tx);
        for (const row of rows) {
          if (imports && !imports.has(row.added_by)) changes.outdated.add(row.id);
          if (!row.withdrawn) addArrival(changes, row, snapshot);
        }
        if (rows.length < BATCH_ROWS) return { seq, changes };
      }
    });
}
