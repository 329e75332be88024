import { takeTurn } from '../../db/locks';
import { BadRow, failedReading } from '../bad-row';
import { entryOf, type Entry } from '../bulletins/follow-ups/entry';
import { Intake } from '../bulletins/follow-ups/intake';
import { readFollowUp } from '../bulletins/follow-ups/read-follow-up';
import { readText } from '../bulletins/read-text';
import { readDescription } from '../descriptions/read-description';
import { fingerprint } from '../fingerprint';
import type { IncidentRecord, ReadContext, Reader, Reading } from '../reader';
import { redact } from '../redact';
import { Columns, foldHeader, type Layout } from '../tables/columns';
import { readFields, type OwnCells, type OwnField } from './fields';

type Given = ReturnType<typeof readFields>;

const LAYOUT: Layout<OwnField> = {
  id: ['id'],
  sourceName: ['sourceName'],
  publishedAt: ['publishedAt'],
  summary: ['summary'],
  category: ['category'],
  title: ['title'],
  occurredAt: ['occurredAt'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'longitude'],
  address: ['address'],
  locationPrecision: ['locationPrecision'],
  sourceUrl: ['sourceUrl'],
  attributes: ['attributes'],
  withdrawn: ['withdrawn'],
  status: ['status'],
  statusNote: ['statusNote'],
};
const REQUIRED: OwnField[] = ['id', 'sourceName', 'publishedAt', 'summary'];
const FIELD_BY_KEY = new Map(
  Object.entries(LAYOUT).flatMap(([field, names]) =>
    [...names, ...names.map(foldHeader)].map((key) => [key, field]),
  ),
);

export const ownFormatReader: Reader = {
  name: 'Machiakari records',

  // One required field may be absent, so that the refusal can name it.
  recognises(document) {
    if (document.kind === 'xml') return false;
    if (document.kind === 'json' && document.first === undefined) return true;
    const columns = new Columns(
      document.kind === 'table' ? document.header : Object.keys(document.first ?? {}),
      LAYOUT,
    );
    return REQUIRED.filter((field) => columns.has(field)).length >= (document.kind === 'table' ? 3 : 2);
  },

  async *read(document, context) {
    if (document.kind === 'json') yield* readRows(document.items, ({ value }) => cellsOf(value), context);
    if (document.kind !== 'table') return;
    const columns = new Columns(document.header, LAYOUT).require(...REQUIRED);
    yield* readRows(document.rows, ({ cells }) => columns.of(cells), context);
  },
};

function cellsOf(item: unknown): OwnCells {
  if (typeof item !== 'object' || item === null || Array.isArray(item))
    throw new BadRow(item === undefined ? 'it is not valid JSON' : 'it is not a JSON object');
  const values = new Map<string | undefined, unknown>(
    Object.entries(item).map(([key, value]) => [
      FIELD_BY_KEY.get(key) ?? FIELD_BY_KEY.get(foldHeader(key)),
      value,
    ]),
  );
  return (field) => {
    const value = values.get(field) ?? '';
    if (value instanceof Date) return value.toJSON() ?? String(value);
    if (typeof value !== 'object') return String(value).replace(/\r\n?/g, '\n').trim();
    if (field === 'attributes' && Array.isArray(value)) return JSON.stringify(value);
    throw new BadRow(`${field} must be a single value`);
  };
}

async function* readRows<Row extends { line: number }>(
  rows: AsyncIterable<Row>,
  cellsIn: (row: Row) => OwnCells,
  context: ReadContext,
): AsyncIterable<Reading> {
  const intakes = new Map<string, Intake>();
  for await (const row of rows) {
    const { line } = row;
    try {
      const given = readFields(cellsIn(row), context.now);
      const record = readRecord(given, context);
      const entry = ledgerEntry(given, record, context);
      if (entry) {
        // One lock for all sources, since two files may name the same ones in opposite orders.
        if (intakes.size === 0) await takeTurn(context.tx, 'bulletins');
        const intake = intakes.get(given.sourceName) ?? new Intake(given.sourceName, context);
        intakes.set(given.sourceName, intake);
        await intake.add(line, entry);
      } else if (record) yield { outcome: 'record', line, record };
      else yield { outcome: 'skipped', line, reason: 'has no category, and its text tells of no incident' };
    } catch (error) {
      yield failedReading(row, error);
    }
  }
  for (const intake of intakes.values()) yield* intake.readings();
}

/** A record of text alone is a bulletin: it may follow up another, or be followed up. */
function ledgerEntry(
  given: Given,
  record: IncidentRecord | null,
  { gazetteer, options }: ReadContext,
): Entry | null {
  if (given.category || given.point || given.address || given.statusNote) return null;
  const { id: key, sourceName, title, summary: body, publishedAt, state } = given;
  const url = given.sourceUrl || options.sourceUrl;
  const bulletin = { ...options, sourceName, key, sender: '', title, body, publishedAt, url };
  const followUp = state ? null : readFollowUp(bulletin, gazetteer);
  const told = followUp ?? (record && { ...record, title: redact(record.title) });
  return told && entryOf(bulletin, told, gazetteer);
}

function readRecord(given: Given, { gazetteer, options }: ReadContext): IncidentRecord | null {
  const { id, sourceName, title, summary, publishedAt, occurred, point, address, precision, state } = given;
  const within = { prefecture: options.prefecture, municipalityCode: options.municipalityCode };
  const hasPlace = Boolean(point ?? address);
  const certain = Boolean(given.category || options.category);
  const isComplete = given.category && title && occurred && hasPlace && given.attributes;
  const read = isComplete
    ? undefined
    : readText({ title, body: summary, publishedAt, certain, hasPlace, ...within }, gazetteer);

  // A withdrawn record is never shown, so any category will do for it.
  const category =
    given.category || options.category || read?.category || (state === 'withdrawn' && 'daily_life');
  if (!category) return null;
  const place = hasPlace ? { ...(address && { ...within, address }), point } : read?.place;
  return {
    sourceName,
    key: id,
    versioned: true,
    category,
    title: title || (read?.category === category ? read.title : ''),
    // Text alone is taken for a bulletin as it was sent, which closes with advice and advertisements.
    summary: (!given.category && read?.summary) || summary,
    occurredAt: occurred?.at ?? read?.occurredAt ?? null,
    timePrecision: occurred?.precision ?? read?.timePrecision ?? 'unknown',
    publishedAt,
    place: { ...place, ...(precision && { precision }) },
    attributes: given.attributes ?? read?.attributes ?? [],
    avatarSpec: readDescription(summary, fingerprint([sourceName, id])),
    sourceUrl: given.sourceUrl || options.sourceUrl,
    status:
      state && state !== 'active'
        ? { state, note: given.statusNote || undefined, at: publishedAt }
        : undefined,
  };
}
