import {
  LOCATION_PRECISIONS,
  RECORD_STATES,
  type LocationPrecision,
  type RecordState,
} from '@machiakari/core/api/incidents';
import { attributeGroupOf } from '@machiakari/core/attributes/groups';
import type { LatLng } from '@machiakari/core/geo';
import { foldTyping } from '@machiakari/core/text';
import { BadRow, quote } from '../bad-row';
import { readDegrees } from '../tables/coordinates';
import { readMoment, refuseFuture, type Moment } from '../tables/dates';
import { isWebAddress } from '../web-address';

/** One record of our own format. What it leaves out is read from its title and summary. */
export interface OwnRecord {
  id: string | number;
  sourceName: string;
  publishedAt: string | Date;
  summary: string;
  category?: string | null;
  title?: string | null;
  occurredAt?: string | Date | null;
  lat?: number | null;
  lng?: number | null;
  address?: string | null;
  locationPrecision?: LocationPrecision | null;
  sourceUrl?: string | null;
  attributes?: readonly string[] | null;
  withdrawn?: boolean | null;
  status?: RecordState | null;
  statusNote?: string | null;
}

export type OwnField = keyof OwnRecord;

/** A record's fields as text, whether they came from JSON or from a table. */
export type OwnCells = (field: OwnField) => string;

const LENGTHS = {
  id: 200,
  sourceName: 100,
  title: 200,
  summary: 10_000,
  address: 300,
  sourceUrl: 2000,
  statusNote: 2000,
  attributes: 2000,
};
const UNSTORABLE = /[\0\p{Cs}]/gu;
const YES = ['true', '1', 'yes', 'y', 'はい', '○'];
const NO = ['false', '0', 'no', 'n', 'いいえ', '×'];

/** Checks every field, and throws a BadRow that names the first that is wrong. */
export function readFields(cell: OwnCells, now: Date) {
  const withdrawn = YES.includes(choice(cell, 'withdrawn', [...YES, ...NO], 'true or false') ?? '');
  const state = withdrawn ? 'withdrawn' : choice(cell, 'status', RECORD_STATES);
  const sourceUrl = text(cell, 'sourceUrl');
  if (sourceUrl && !isWebAddress(sourceUrl))
    throw new BadRow(`sourceUrl ${quote(sourceUrl)} is not an http(s) address`);

  return {
    id: text(cell, 'id') || missing('id'),
    sourceName: text(cell, 'sourceName') || missing('sourceName'),
    publishedAt: moment(cell, 'publishedAt', now)?.at ?? missing('publishedAt'),
    summary: text(cell, 'summary') || (state === 'withdrawn' ? '' : missing('summary')),
    category: cell('category'),
    title: text(cell, 'title').replace(/[\t\n]+/g, ' '),
    occurred: moment(cell, 'occurredAt', now),
    point: point(cell),
    address: text(cell, 'address'),
    precision: choice(cell, 'locationPrecision', LOCATION_PRECISIONS),
    attributes: attributes(text(cell, 'attributes')),
    statusNote: text(cell, 'statusNote'),
    sourceUrl,
    state,
  };
}

function missing(field: OwnField): never {
  throw new BadRow(`${field} is missing`);
}

function text(cell: OwnCells, field: keyof typeof LENGTHS): string {
  const value = cell(field).replace(UNSTORABLE, '').normalize('NFC');
  if (value.length > LENGTHS[field]) throw new BadRow(`${field} is longer than ${LENGTHS[field]} characters`);
  return value;
}

function choice<Value extends string>(
  cell: OwnCells,
  field: OwnField,
  values: readonly Value[],
  expected = `one of ${values.join(', ')}`,
): Value | undefined {
  const given = foldTyping(cell(field));
  const value = values.find((candidate) => candidate === given);
  if (given && !value) throw new BadRow(`${field} ${quote(cell(field))} is not ${expected}`);
  return value;
}

function moment(cell: OwnCells, field: OwnField, now: Date): Moment | null {
  const value = cell(field);
  try {
    return refuseFuture(readMoment(value), now);
  } catch (error) {
    throw error instanceof BadRow ? new BadRow(`${field}: ${error.message}`) : error;
  }
}

function point(cell: OwnCells): LatLng | undefined {
  return cell('lat') || cell('lng') ? { lat: degrees(cell, 'lat'), lng: degrees(cell, 'lng') } : undefined;
}

function degrees(cell: OwnCells, field: OwnField): number {
  const value = readDegrees(cell(field) || missing(field));
  if (Number.isNaN(value)) throw new BadRow(`${field} ${quote(cell(field))} is not a number`);
  return value;
}

/** A JSON array, or words between commas, semicolons or bars. Undefined where the field is left out. */
function attributes(list: string): string[] | undefined {
  if (!list) return undefined;
  return splitList(list)
    .map((word) => (attributeGroupOf(foldTyping(word)) ? foldTyping(word) : word.trim()))
    .filter(Boolean);
}

function splitList(list: string): string[] {
  if (!list.startsWith('[')) return list.split(/[,;|、，；\n]/);
  try {
    const words = JSON.parse(list) as unknown[];
    if (words.every((word) => typeof word === 'string')) return words;
  } catch {
    // Refused below, like an array of anything but words.
  }
  throw new BadRow(`attributes ${quote(list)} is not a list of words`);
}
