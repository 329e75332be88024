import type { Category } from '@machiakari/core/api/incidents';
import { attributeGroupOf } from '@machiakari/core/attributes/groups';
import { timeOfDay } from '@machiakari/core/attributes/time-of-day';
import { jstInstant, jstParts } from '@machiakari/core/time';
import { withoutHouseNumbers } from '../house-numbers';
import type { Placement } from '../place';
import type { IncidentRecord } from '../reader';
import { redact } from '../redact';
import { fieldLiteral, type ColumnValue } from './row-literal';

export const PLACE_COLUMNS = [
  'lat',
  'lng',
  'extent',
  'location_precision',
  'address',
  'prefecture',
  'municipality',
  'municipality_code',
  'town',
  'place_en',
  'towns',
] as const;

export const REPORT_COLUMNS = [
  'edition',
  'status',
  'status_note',
  'status_at',
  'category',
  'title',
  'summary',
  'attributes',
  'avatar_spec',
  'source_url',
  'occurred_at',
  'time_precision',
  'published_at',
] as const;

/** All that a source says of an incident, by column. A stored row is updated when any of it changes. */
export type Content = Record<
  (typeof PLACE_COLUMNS | typeof REPORT_COLUMNS)[number] | 'year_start',
  ColumnValue
>;

const asIs = (text: string) => text;

/** Only a withdrawal may come without a placement. */
export function contentOf(record: IncidentRecord, category: Category, placement: Placement | null): Content {
  const { status, year, place } = record;
  const clean = record.coded ? asIs : redact;
  const title = clean(record.title) || category.labelJa;
  const area = placement?.area;
  return {
    lat: placement?.spot.lat,
    lng: placement?.spot.lng,
    extent: placement && extentOf(placement),
    location_precision: placement?.precision,
    address: place.address ? clean(withoutHouseNumbers(place.address)) : undefined,
    prefecture: area?.prefecture,
    municipality: area?.municipality,
    municipality_code: area?.municipalityCode,
    town: area?.town,
    place_en: area?.nameEn,
    towns: placement?.towns && JSON.stringify(placement.towns),
    edition: record.edition,
    status: status?.state ?? 'active',
    status_note: status?.note && clean(status.note),
    status_at: status?.at?.toISOString(),
    category: category.code,
    title,
    summary: clean(record.summary) || title,
    attributes: attributesOf(record),
    avatar_spec: record.avatarSpec && JSON.stringify(record.avatarSpec),
    source_url: record.sourceUrl,
    occurred_at: record.occurredAt?.toISOString(),
    time_precision: record.timePrecision,
    published_at: record.publishedAt?.toISOString(),
    year_start: record.timePrecision === 'year' && year ? jstInstant(year, 1, 1).toISOString() : undefined,
  };
}

function extentOf({ spot, towns }: Placement): string {
  if (!towns) {
    const corner = `${fieldLiteral(spot.lng)},${fieldLiteral(spot.lat)}`;
    return `${corner},${corner}`;
  }
  const lngs = towns.map(({ lng }) => lng);
  const lats = towns.map(({ lat }) => lat);
  return `${Math.min(...lngs)},${Math.min(...lats)},${Math.max(...lngs)},${Math.max(...lats)}`;
}

function attributesOf({ attributes, occurredAt, timePrecision }: IncidentRecord): string[] {
  const all = new Set(attributes);
  const hasHour = occurredAt && (timePrecision === 'minute' || timePrecision === 'hour');
  if (hasHour && !attributes.some((attribute) => attributeGroupOf(attribute) === 'time'))
    all.add(timeOfDay(jstParts(occurredAt).hour));
  return [...all];
}
