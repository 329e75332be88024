import { sql } from 'kysely';
import type { Db } from '../../../db/connect';
import { fingerprint } from '../../fingerprint';
import type { Hazard, WarningReport } from './report';

/**
 * Stores a report, and returns it among those that it has to be read with. No warning reaches across a report that
 * clears all of these municipalities, so the nearest such report on either side is as far as they go.
 */
export async function enterReport(tx: Db, hazard: Hazard, report: WarningReport): Promise<WarningReport[]> {
  const codes = Object.keys(report.said);
  const text = JSON.stringify(report);
  const row = {
    prefecture_code: codes[0]?.slice(0, 2) ?? '',
    hazard,
    reported_at: new Date(report.reportedAt),
    id: fingerprint([text]),
    municipality_codes: codes,
    all_clear: !report.cancels && Object.values(report.said).every((said) => typeof said === 'string'),
    report: text,
  };
  await tx
    .insertInto('jma_warning_reports')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const series = tx
    .selectFrom('jma_warning_reports')
    .where('prefecture_code', '=', row.prefecture_code)
    .where('hazard', '=', hazard);
  const clearings = series
    .select('reported_at')
    .where(sql<boolean>`all_clear and municipality_codes @> ${codes}`)
    .limit(1);
  const previous = clearings.where('reported_at', '<', row.reported_at).orderBy('reported_at', 'desc');
  const next = clearings.where('reported_at', '>', row.reported_at).orderBy('reported_at');
  const rows = await series
    .select(['id', 'report'])
    .where(
      sql<boolean>`municipality_codes && ${codes}
        and reported_at between coalesce(${previous}, '-infinity') and coalesce(${next}, 'infinity')`,
    )
    .orderBy('id')
    .execute();
  return rows.map((stored) => (stored.id === row.id ? report : stored.report));
}

/** Nearly all reports are of calm weather. Of a long-past run of them, only the first and the last tell anything. */
export async function forgetCalmReports(db: Db, before: Date): Promise<void> {
  await sql`
    delete from jma_warning_reports where ctid = any(array(
      select ctid from (
        select ctid, all_clear and lag(all_clear) over series and lead(all_clear) over series as amid_calm
        from jma_warning_reports where reported_at < ${before}
        window series as (partition by hazard, municipality_codes order by reported_at, id)
      ) as reports where amid_calm))`.execute(db);
}
