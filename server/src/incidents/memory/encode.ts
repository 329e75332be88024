import type { ListedTown, TimePrecision } from '@machiakari/core/api/incidents';
import { sql } from 'kysely';
import { SPREAD_DEGREES, type Changes } from './days';
import { Dictionary } from './dictionary';
import { Lists } from './lists';
import type { Kind, Snapshot } from './snapshot';
import { Texts } from './texts';

export interface ChangedRow {
  id: number;
  revised: true | null;
  withdrawn: true | null;
  dated_ms: number;
  lat: number;
  lng: number;
  kind: string;
  attributes: string;
  place: string;
  text: string;
  items: string[] | null;
  towns: ListedTown[] | null;
}

/** Reading costs by the field, and a null is free: hence the joined keys, and null for false. */
export const CHANGED_ROWS = sql`
  select id, lat, lng, towns,
    added_by <> changed_by or null as revised, status = 'withdrawn' or null as withdrawn,
    round(date_part('epoch', dated_at) * 1000) as dated_ms,
    concat_ws(e'\\t', source_id, time_precision, category) as kind,
    to_json(attributes)::text as attributes,
    concat_ws(e'\\t', municipality_code, prefecture || municipality, town) as place,
    title || ' ' || summary as text,
    jsonb_path_query_array(avatar_spec, '$.items[*].itemId') as items
  from incidents`;

function readKind(key: string): Kind {
  const [sourceId, timePrecision, category = ''] = key.split('\t');
  return { category, sourceId: Number(sourceId), timePrecision: timePrecision as TimePrecision };
}

export function emptySnapshot(): Snapshot {
  const addresses = new Texts();
  function readPlace(key: string) {
    const [municipalityCode = '', area = '', town = ''] = key.split('\t');
    addresses.add(area + town);
    return { municipalityCode, town: town || null };
  }
  return {
    seq: 0,
    days: [],
    kinds: new Dictionary(readKind),
    attributeSets: new Dictionary((key) => [...new Set(JSON.parse(key) as string[])]),
    places: new Dictionary(readPlace),
    addresses,
    texts: new Texts(),
    listings: new Lists(),
    outfits: new Lists(),
    items: new Dictionary((itemId) => itemId),
  };
}

function spreadOf({ lat, lng }: ChangedRow, towns: ListedTown[]): number {
  const gaps = towns.map((town) => Math.max(Math.abs(town.lat - lat), Math.abs(town.lng - lng)));
  return Math.ceil(Math.max(0, ...gaps) / SPREAD_DEGREES);
}

export function noteRow(changes: Changes, row: ChangedRow, snapshot: Snapshot): void {
  if (row.revised) changes.outdated.add(row.id);
  if (row.withdrawn) return;
  const { items, towns } = row;
  changes
    .arrivalsAt(row.dated_ms)
    .push(
      row.id,
      row.dated_ms,
      row.lat,
      row.lng,
      parseInt(row.place),
      snapshot.kinds.codeOf(row.kind),
      snapshot.attributeSets.codeOf(row.attributes),
      snapshot.places.codeOf(row.place),
      snapshot.texts.codeOf(row.text),
      items ? snapshot.outfits.add(items.map((itemId) => snapshot.items.codeOf(itemId))) : 0,
      towns ? snapshot.listings.add(towns.flatMap(({ lat, lng }) => [lat, lng])) : 0,
      towns ? spreadOf(row, towns) : 0,
    );
}
