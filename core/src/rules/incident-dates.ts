import type { IncidentFilter } from '../api/incident-filter';
import type { Incident } from '../api/incidents';
import { LIMITS } from '../limits';
import { DAY_MS, jstDayStart } from '../time';

export function isReportedLate(
  incident: Pick<Incident, 'occurredAt' | 'publishedAt' | 'publishedKnown'>,
): boolean {
  if (!incident.publishedKnown || incident.occurredAt === null) return false;
  return (
    Date.parse(incident.publishedAt) - Date.parse(incident.occurredAt) > LIMITS.reportedLateDays * DAY_MS
  );
}

/**
 * History is searchable but never notifies or counts as unseen. Age goes by the source's own publication time,
 * else by when it happened; a record with neither cannot be shown to be new.
 */
export function isHistory(
  record: { publishedAt: Date | null; occurredAt: Date | null },
  importedAt: Date,
): boolean {
  const time = record.publishedAt ?? record.occurredAt;
  return time === null || importedAt.getTime() - time.getTime() > LIMITS.historyDays * DAY_MS;
}

/** The instants that a filter admits: from `start`, up to but not including `end`. Null is open-ended. */
export function periodOf({ days, from, to }: Pick<IncidentFilter, 'days' | 'from' | 'to'>, now: Date) {
  if (days !== undefined) return { start: new Date(now.getTime() - days * DAY_MS), end: null };
  return {
    start: from ? jstDayStart(from) : null,
    end: to ? new Date(jstDayStart(to).getTime() + DAY_MS) : null,
  };
}

/**
 * A record of which only the year is known is dated at that year's start. It belongs to a period only when the
 * period covers the whole year, so it never shows as recent. Returns the instant before which such records count;
 * null where they all do.
 */
export function wholeYearsEnd(filter: Pick<IncidentFilter, 'days' | 'to'>): Date | null {
  if (filter.days !== undefined) return new Date(0);
  if (!filter.to || filter.to.endsWith('-12-31')) return null;
  return jstDayStart(`${filter.to.slice(0, 4)}-01-01`);
}
