import type { JSONColumnType } from 'kysely';
import type { QuakeReport } from './quakes/report';
import type { Hazard, WarningReport } from './warnings/report';

/** What every telegram said, so that they give the same incidents in whatever order they come. */
export interface JmaTables {
  jma_warning_reports: {
    prefecture_code: string;
    hazard: Hazard;
    reported_at: Date;
    id: string;
    municipality_codes: string[];
    /** None of its municipalities is under a warning of this hazard. */
    all_clear: boolean;
    report: JSONColumnType<WarningReport>;
  };
  jma_quake_reports: { event_id: string; id: string; report: JSONColumnType<QuakeReport> };
}
