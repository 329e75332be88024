import { bboxHolds, JAPAN_BBOX, type LatLng } from '@machiakari/core/geo';
import { z } from 'zod';
import type { Document } from '../../ingest/reader';
import { areaOf } from '../areas';
import { foldName } from '../fold';
import { presentCodeOfTown } from '../former-areas';
import type { PlaceTables } from '../tables';

export interface PlaceRow extends Partial<LatLng> {
  code: string;
  name: string;
  hamlet: string;
  romaji: string | null;
}

/** A file's rows. One that lacks a name or a known municipality, or lies outside Japan, is undefined. */
export interface PlaceFile {
  table: keyof PlaceTables;
  rows: AsyncIterable<PlaceRow | undefined>;
}

const NEEDED_COLUMNS = ['市区町村コード', '大字町丁目名', '緯度', '経度'];
const TOWN_COLUMNS = [...NEEDED_COLUMNS, '小字・通称名', '大字町丁目名ローマ字'];
const NO_TOWN = /^[（(]大字なし[）)]$/;

export function isTownHeader(cells: string[]): boolean {
  return NEEDED_COLUMNS.every((column) => cells.includes(column));
}

function checked(row: PlaceRow): PlaceRow | undefined {
  const { lat, lng = NaN } = row;
  if (lat !== undefined && !bboxHolds(JAPAN_BBOX, { lat, lng })) return undefined;
  // A spreadsheet drops the leading zero.
  row.code = presentCodeOfTown(row.code.padStart(5, '0'), row.name);
  return row.name && areaOf(row.code) ? row : undefined;
}

/** "KITA5-JONISHI 4" becomes "kita 5-jo nishi": the town's name without its 丁目. */
function tidyRomaji(romaji: string): string | null {
  const words = romaji
    .toLowerCase()
    .replace(/(?:^| )\d+$|\(.*/, '')
    .replace(/\d+-(?:jo|sen|bancho|chome)/g, ' $& ');
  return words.replace(/\s+/g, ' ').trim() || null;
}

async function* readTowns({ header, rows }: Document & { kind: 'table' }) {
  const columns = TOWN_COLUMNS.map((column) => header.indexOf(column));
  for await (const { cells } of rows) {
    const [code = '', town = '', lat, lng, hamlet = '', romaji = ''] = columns.map((column) => cells[column]);
    const hasTown = !NO_TOWN.test(town);
    yield checked({
      code,
      name: hasTown ? town.replace(/[0-9０-９]+(?=丁)/, foldName) : hamlet,
      hamlet: hasTown ? hamlet : '',
      romaji: tidyRomaji(romaji),
      lat: lat ? Number(lat) : undefined,
      lng: lat ? Number(lng) : undefined,
    });
  }
}

const schoolSchema = z.object({
  properties: z.object({ P29_001: z.coerce.string(), P29_004: z.string() }),
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()], z.number()) }).nullable(),
});

async function* readSchools({ items }: Document & { kind: 'json' }) {
  for await (const { value } of items) {
    const school = schoolSchema.safeParse(value).data;
    const [lng = NaN, lat = NaN] = school?.geometry?.coordinates ?? [];
    const { P29_001: code = '', P29_004: name = '' } = school?.properties ?? {};
    yield checked({ code, name: name.normalize('NFKC').trim(), hamlet: '', romaji: null, lat, lng });
  }
}

/** Undefined if the document holds neither towns nor schools. */
export function readPlaces(document: Document): PlaceFile | undefined {
  if (document.kind === 'table' && isTownHeader(document.header))
    return { table: 'towns', rows: readTowns(document) };
  if (document.kind === 'json' && schoolSchema.safeParse(document.first).success)
    return { table: 'schools', rows: readSchools(document) };
  return undefined;
}
