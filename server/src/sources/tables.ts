import type { ColumnType, Generated, JSONColumnType } from 'kysely';
import type { Definition } from './definitions';

export interface SourceTables {
  /** A built-in source has a row once it has been enabled. */
  source_schedules: {
    id: string;
    /** Only for a source that the operator added. */
    definition: JSONColumnType<Definition | null, string | null, string | null>;
    /** A mirror, in place of the definition's address. */
    address: string | null;
    /** Null while it is disabled. */
    enabled_at: Date | null;
    due_at: Date | null;
    /** From the publisher's Retry-After, which even a run by hand waits for. */
    barred_until: Date | null;
    lease: string | null;
    leased_until: Date | null;
    succeeded_at: Date | null;
    /** When the publisher last put out anything, for one that mostly puts out what makes no incident. */
    heard_at: Date | null;
    /** In a row. */
    failures: Generated<number>;
    failure: string | null;
    /** How far it has been read, in whatever shape its method keeps. */
    position: ColumnType<unknown, string | null | undefined, string | null>;
  };
  /** Tallies of the incidents that are not withdrawn, kept by triggers. One may be spread over several rows. */
  source_holdings: {
    source_id: number;
    facet: 'municipality' | 'category' | 'edition' | 'month';
    prefecture_code: string;
    value: string;
    records: number;
    newest_at: Date | null;
  };
}
