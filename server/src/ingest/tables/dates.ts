import { leadingDay, leadingYear } from '@machiakari/core/day-spellings';
import { foldTyping } from '@machiakari/core/text';
import {
  DAY_MS,
  HOUR_MS,
  JST_OFFSET_MS,
  jstDay,
  jstInstant,
  jstParts,
  MINUTE_MS,
  SECOND_MS,
} from '@machiakari/core/time';
import { BadRow, quote } from '../bad-row';
import { dayFraction, readClockTime, type ClockTime } from './clock-times';

export interface Moment {
  at: Date;
  precision: 'minute' | 'hour' | 'day';
}

const EARLIEST_YEAR = 1926;
const ZONE =
  /(?<=:\d\d(?:\.\d+)?)\s*(?:z|utc|gmt|(?:utc|gmt)?(?<sign>[+-])(?<hours>\d\d):?(?<minutes>\d\d)?)$/;
/** 9:00-10:00 after a date is a span. With a T or seconds, what follows the minus is a zone. */
const TIME_SPAN = /\s\d{1,2}:\d\d\s*-\d\d:\d\d$/;
const SPREADSHEET_SERIAL = /^[2-6]\d{4}(\.\d+)?$/;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;
const UNKNOWN = /^([-−ー―?]*|n\/?a|null|unknown)$|^[^日:\s]*(不明|不詳)/;

/**
 * A date, with its time if it has one, however a publisher spells it. Times without a zone are Japan's. Null where
 * the cell is blank or says that the date is unknown.
 */
export function readMoment(cell: string): Moment | null {
  const text = foldTyping(cell);
  if (SPREADSHEET_SERIAL.test(text)) {
    const serial = Number(text);
    return atTime(jstInstant(1899, 12, 30 + Math.floor(serial)), serial % 1 ? dayFraction(serial % 1) : null);
  }
  if (UNIX_TIME.test(text))
    return { at: new Date(Number(text) * (text.length > 10 ? 1 : SECOND_MS)), precision: 'minute' };

  const day = leadingDay(text);
  if (!day && UNKNOWN.test(text)) return null;
  if (!day) throw new BadRow(`${quote(cell)} is not a date: write the whole year first, as in 2026-04-01`);
  const moment = atTime(calendarDay(day.year, day.month, day.day), readClockTime(day.rest));
  if (moment.precision === 'day' && /^\d+:/.test(day.rest))
    throw new BadRow(`${quote(cell)} has no such time of day`);
  const zone = TIME_SPAN.test(text) ? undefined : ZONE.exec(day.rest)?.groups;
  return zone ? { ...moment, at: new Date(moment.at.getTime() + JST_OFFSET_MS - offsetMs(zone)) } : moment;
}

/** 2026, 令和8年 or R8. NaN for anything else. */
export function readYear(cell: string): number {
  return leadingYear(foldTyping(cell))?.year ?? NaN;
}

function offsetMs({ sign, hours = '0', minutes = '0' }: Partial<Record<string, string>>): number {
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** The start of a day in Japan. `Date` would roll 30 February over into March. */
export function calendarDay(year: number, month: number, day: number): Date {
  const start = jstInstant(year, month, day);
  const isInRange = year >= EARLIEST_YEAR && year < 10_000 && month >= 1 && month <= 12 && day >= 1;
  if (isInRange && (day <= 28 || jstParts(start).day === day)) return start;
  throw new BadRow(`there is no date with year ${year}, month ${month} and day ${day}`);
}

export function atTime(dayStart: Date, time: ClockTime | null): Moment {
  return {
    at: new Date(dayStart.getTime() + (time?.sinceMidnightMs ?? 0)),
    precision: time?.precision ?? 'day',
  };
}

/** For a table whose time may stand in a column of its own. Exports pad a bare date with 0:00, which tells no time. */
export function readDateAndTime(dateCell: string, timeCell: string): Moment | null {
  const moment = readMoment(dateCell);
  if (!moment) return null;
  const { year, month, day } = jstParts(moment.at);
  const dayStart = jstInstant(year, month, day);
  const time = readClockTime(timeCell);
  return time || moment.at.getTime() === dayStart.getTime() ? atTime(dayStart, time) : moment;
}

/** A mistyped year would otherwise head every list until it came. A day's grace allows for a wrong zone. */
export function refuseFuture<Read extends Moment | null>(moment: Read, now: Date): Read {
  if (moment && moment.at.getTime() > now.getTime() + DAY_MS)
    throw new BadRow(`${jstDay(moment.at)} is in the future`);
  return moment;
}
