import { createHash } from 'node:crypto';
import type { LatLng } from '@machiakari/core/geo';
import type { Gazetteer } from '../../places/gazetteer';
import { readDescription } from '../descriptions/read-description';
import type { IncidentRecord } from '../reader';
import { readText, type ReportText } from './read-text';
import { tidy } from './text/sentences';

/** One mail or feed entry, whatever format it came in. */
export interface Bulletin extends ReportText {
  sourceName: string;
  /** The same in every download that holds this bulletin. */
  key: string;
  /** The police station or office, where the source has several. */
  sender: string;
  /** When the publisher last edited it, if that is later than its publication. */
  revisedAt?: Date;
  /** The publisher gives no time, and `publishedAt` is when it was fetched. */
  undated?: boolean;
  /** What the operator says that every bulletin of the file is. */
  category?: string;
  url?: string;
  point?: LatLng;
}

/** Stands for a subject line, which may hold a name, in keys and in the ledger. */
export function fingerprint(text: string): string {
  return createHash('sha256').update(tidy(text)).digest('hex').slice(0, 16);
}

/** An age or a bicycle in these reports is a victim's or a witness's. */
const WITHOUT_FIGURES = new Set(['traffic', 'animal_sighting', 'weather_disaster', 'illness_hygiene']);

/** The incident that a bulletin tells of, or null for a notice. */
export function recordOf(bulletin: Bulletin, gazetteer: Gazetteer): IncidentRecord | null {
  const { sourceName, key, publishedAt, url, point } = bulletin;
  const { place, ...reading } = readText(bulletin, gazetteer);
  const category = bulletin.category ?? reading.category;
  // A department of the headquarters writes to the whole prefecture, and what it does not place is no local incident.
  if (!category || (bulletin.served?.length === 0 && !place.address)) return null;
  return {
    ...reading,
    title: category === reading.category ? reading.title : '',
    sourceName,
    key,
    category,
    publishedAt: bulletin.undated ? null : publishedAt,
    place: point ? { ...place, point } : place,
    sourceUrl: url,
    avatarSpec: WITHOUT_FIGURES.has(category) ? null : readDescription(reading.summary, key),
  };
}
