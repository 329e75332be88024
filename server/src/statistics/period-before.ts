import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { DAY_MS, jstDay, jstDayStart, jstInstant, jstParts } from '@machiakari/core/time';

/** From `start`, up to but not including `end`. */
export interface Span {
  start: Date;
  end: Date;
}

/**
 * The period of the same length that ends where the filter's begins. Whole months go by the calendar, and days that
 * are still to come do not count. Null for a period that has no beginning, or has not begun.
 */
export function periodBefore({ days, from, to }: IncidentFilter, now: Date): Span | null {
  if (days !== undefined) {
    const end = now.getTime() - days * DAY_MS;
    return { start: new Date(end - days * DAY_MS), end: new Date(end) };
  }
  const today = jstDay(now);
  // A first day in the distant past stands for "from the beginning".
  if (!from || from > today || from < '1900') return null;

  const end = jstDayStart(from);
  const after = jstDayStart(to && to < today ? to : today).getTime() + DAY_MS;
  const [first, next] = [jstParts(end), jstParts(after)];
  if (first.day !== 1 || next.day !== 1) return { start: new Date(2 * end.getTime() - after), end };
  const months = (next.year - first.year) * 12 + next.month - first.month;
  return { start: jstInstant(first.year, first.month - months, 1), end };
}

export const daysOf = ({ start, end }: Span) => ({ from: jstDay(start), to: jstDay(end.getTime() - 1) });
