import type {
  ListedTown,
  LocationPrecision,
  RecordState,
  TimePrecision,
} from '@machiakari/core/api/incidents';
import type { AvatarSpec } from '@machiakari/core/avatars/spec';
import type { Generated, JSONColumnType } from 'kysely';

interface IncidentsTable {
  id: Generated<number>;
  source_id: number;
  source_key: string;
  /** The yearly file that the row belongs to, where a new edition withdraws the rows that it lacks. */
  edition: string | null;
  content_hash: string;
  /** The imports that first stored and last changed the row. Their order is `imports.seq`, not these ids. */
  added_by: number;
  changed_by: number;
  /** False for history, and for whatever else must never notify or count as unseen. */
  is_news: boolean;
  status: Generated<RecordState>;
  status_note: string | null;
  status_at: Date | null;
  category: string;
  title: string;
  summary: string;
  attributes: Generated<string[]>;
  avatar_spec: JSONColumnType<AvatarSpec | null, string | null, string | null>;
  source_url: string | null;
  /** What lists sort and filter by: `occurred_at`, else the start of the known year, else the publication. */
  dated_at: Date;
  occurred_at: Date | null;
  time_precision: TimePrecision;
  published_at: Date | null;
  ingested_at: Date;
  lat: number;
  lng: number;
  /** A `box` of (lng, lat) corners around the spot and every listed town. */
  extent: string;
  location_precision: LocationPrecision;
  /** As the source gave it, without the house number. */
  address: string | null;
  prefecture: string;
  municipality: string;
  municipality_code: string;
  town: string | null;
  place_en: string;
  towns: JSONColumnType<ListedTown[] | null, string | null, string | null>;
}

export interface IncidentTables {
  incidents: IncidentsTable;
  sources: { id: Generated<number>; name: string };
  /** `seq` counts from 1 without gaps, in the order in which imports committed. */
  imports: { id: Generated<number>; seq: number | null; finished_at: Date | null };
  categories: {
    code: string;
    label_ja: string;
    label_en: string;
    icon: string;
    active: Generated<boolean>;
    position: Generated<number>;
  };
}
