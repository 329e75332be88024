import type { JSONColumnType } from 'kysely';
import type { Entry } from './follow-ups/entry';

export interface BulletinTables {
  /** Every bulletin that reported or followed up an incident, so that the two meet in whatever order they come. */
  bulletin_ledger: {
    source_name: string;
    id: string;
    revised_at: Date;
    offers: string[];
    seeks: string[];
    entry: JSONColumnType<Entry>;
  };
}
