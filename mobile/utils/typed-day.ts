import { leadingDay, leadingYear } from '@machiakari/core/day-spellings';
import { foldTyping } from '@machiakari/core/text';
import { jstDay, jstInstant, jstParts } from '@machiakari/core/time';

const MONTH_AT_MOST = /^\s*(?:[-/.年−‐ー]\s*(?:(\d{1,2})\s*月?)?)?$/;
const YEARS = { least: 1900, most: 2999 };

/** `day` is `YYYY-MM-DD`. An empty field has neither. */
interface TypedDay {
  day?: string;
  problem?: 'unreadable' | 'impossible';
}

function existing(year: number, month: number, instant: Date): TypedDay {
  const shown = jstParts(instant);
  const exists = shown.year === year && shown.month === month && year >= YEARS.least && year <= YEARS.most;
  return exists ? { day: jstDay(instant) } : { problem: 'impossible' };
}

/** One end of a period as a person types it. A year or a month alone stands for its first or last day. */
export function readTypedDay(typed: string, end: 'first' | 'last'): TypedDay {
  // A Japanese keyboard gives ・ for the slash and 。 for the full stop.
  const text = foldTyping(typed).replace(/[・。]/g, '/');
  if (!text) return {};

  const whole = leadingDay(text);
  if (whole?.rest === '')
    return existing(whole.year, whole.month, jstInstant(whole.year, whole.month, whole.day));

  const start = leadingYear(text);
  const rest = start && MONTH_AT_MOST.exec(start.rest);
  if (!start || !rest) return { problem: 'unreadable' };
  const { year } = start;
  const month = Number(rest[1] ?? (end === 'first' ? 1 : 12));
  return existing(year, month, end === 'first' ? jstInstant(year, month, 1) : jstInstant(year, month + 1, 0));
}

/** `YYYY-MM-DD` as 2019/1/31. */
export const writtenDay = (day: string) => day.split('-').map(Number).join('/');
