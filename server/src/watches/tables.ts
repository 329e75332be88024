import type { EmailMode, NotifyMode } from '@machiakari/core/api/watches';
import type { Generated } from 'kysely';

export interface WatchTables {
  watches: {
    id: Generated<string>;
    user_id: string;
    name: string;
    center_lat: number;
    center_lng: number;
    radius_km: number;
    /** The `box` around the circle, by which an incident finds its watches. */
    reach: string;
    categories: string[];
    notify_mode: NotifyMode;
    email_mode: Generated<EmailMode>;
    quiet_categories: Generated<string[]>;
    /** The centre's municipality, and for a ward its city too. Null where city-wide notices are not wanted. */
    city_codes: string[] | null;
    /** They were worked out from town halls alone, before the gazetteer had towns. */
    city_guessed: Generated<boolean>;
    /** The newest import when the watch was made. */
    created_seq: number;
    created_at: Date;
    updated_at: Date;
  };
  /**
   * The same for when a watch was last opened. Kept apart, because matching reads `watches` from an index alone, which
   * works only while its rows are seldom written.
   */
  watch_visits: { watch_id: string; seen_seq: number; seen_at: Date };
  /** What watches are matched and counted against: a narrow copy of each incident that was not history. */
  news: {
    id: number;
    /** The imports that brought it and that last changed it. */
    added_seq: number;
    changed_seq: number;
    /** Once true it stays so, however old the incident is when it is next changed. */
    was_news: boolean;
    /** Whether its last change could bring it to watches that it had not reached. */
    worth_telling: boolean;
    ingested_at: Date;
    lat: number;
    lng: number;
    extent: string;
    towns: unknown;
    withdrawn: boolean;
    category: string;
    /** The municipality of a city-level incident. */
    city_code: string | null;
  };
}
