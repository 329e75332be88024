import { kanji2number } from '@geolonia/japanese-numeral';
import type { TimePrecision } from '@machiakari/core/api/incidents';
import { DAY_MS, HOUR_MS, jstInstant, jstParts } from '@machiakari/core/time';
import { readClockTime, type ClockTime } from '../../tables/clock-times';
import { readYear } from '../../tables/dates';

/** A day and a time of day, either of which a text may leave out. */
interface StatedTime {
  /** The day's first instant. */
  day: number | null;
  clock: ClockTime | null;
}

interface Moment {
  occurredAt: Date | null;
  timePrecision: TimePrecision;
}

const DAYS_AGO: Record<string, number> = {
  一昨日: 2,
  おととい: 2,
  昨日: 1,
  きのう: 1,
  昨夜: 1,
  昨晩: 1,
  昨夕: 1,
  本日: 0,
  今日: 0,
  今朝: 0,
};
/** A year-less date this far ahead is a plan. Further ahead, it is last year's. */
const PLANNING_HORIZON_MS = 45 * DAY_MS;
/** Senders reuse an old mail and leave its date beside 本日. Past this gap, 本日 is the one to believe. */
const STALE_DATE_MS = 3 * DAY_MS;

const YEAR = '((?:令和|平成|R|H) ?(?:\\d{1,2}|元)|\\d{4})';
const DATES = [
  new RegExp(`(?<!\\d)(?:${YEAR} ?年(?:\\([^()]{1,8}\\))? ?)?(\\d{1,2}) ?月 ?(\\d{1,2}) ?(?=[日~午])`),
  new RegExp(`(?<!\\d)${YEAR}[/.-](\\d{1,2})[/.-](\\d{1,2})(?!\\d)`),
  /(?<![\d/])()(\d{1,2})\/(\d{1,2})(?![\d/])/,
  /(?<![\d月])()()(\d{1,2})日(?=[ 、の]?(?:\([月火水木金土日]|午[前後]|\d{1,2}[時:]|未明|早朝|[朝昼夕夜]))/,
];
const RELATIVE_DAY = new RegExp(Object.keys(DAYS_AGO).join('|'));
/** An hour on some unnamed day, as in 4月上旬の午後5時, is no moment. */
const VAGUE_DAY = /月の?(?:[上中下初]旬|末|初め|ころ|頃|ごろ)|先[日週月]|数日前/;
const CLOCK =
  /(?:(?:午前|午後|[AP]M|夕方?|[夜晩])[ の]?)?(?<!\d)\d{1,2} ?(?:時(?!間|点)(?: ?(?:半|\d{1,2}(?!\d|丁目)))?|:\d\d)|正午/;
const KANJI_TIME =
  /(?:令和[一-十]{1,3}年)?[一二三四五六七八九十]{1,2}月[一二三四五六七八九十]{1,3}日|午[前後][一二三四五六七八九十]{1,2}時(?:[一二三四五六七八九十]{1,3}分)?/g;
const ANY_TIME = new RegExp(
  `\\d ?月 ?\\d|\\d[/.]\\d\\d?[/. (]|${RELATIVE_DAY.source}|先日|先ほど|${CLOCK.source}`,
);

export function mentionsTime(text: string): boolean {
  return ANY_TIME.test(text);
}

export function startOfDay(instant: Date | number): number {
  const { year, month, day } = jstParts(instant);
  return jstInstant(year, month, day).getTime();
}

function realDay(year: number, month: number, day: number): number | null {
  const start = jstInstant(year, month, day);
  return month <= 12 && jstParts(start).day === day ? start.getTime() : null;
}

function calendarDay(text: string, publishedAt: Date): number | null {
  const [match] = DATES.map((pattern) => pattern.exec(text))
    .filter((found) => found !== null)
    .sort((a, b) => a.index - b.index);
  if (!match) return null;
  const [, year, month, day] = match;
  if (year) return realDay(readYear(year), Number(month), Number(day));

  const now = jstParts(publishedAt);
  const candidates = month
    ? [1, 0, -1].map((shift) => realDay(now.year + shift, Number(month), Number(day)))
    : [0, -1].map((shift) => realDay(now.year, now.month + shift, Number(day)));
  const latest = publishedAt.getTime() + (month ? PLANNING_HORIZON_MS : 2 * DAY_MS);
  return candidates.find((start) => start !== null && start <= latest) ?? null;
}

/** The first day and time of day in a tidied text. */
export function readTime(text: string, publishedAt: Date): StatedTime {
  const figures = text.replace(KANJI_TIME, (phrase) =>
    phrase.replace(/[一二三四五六七八九十]+/g, (number) => String(kanji2number(number))),
  );
  const written = calendarDay(figures, publishedAt);
  const daysAgo = DAYS_AGO[RELATIVE_DAY.exec(figures)?.[0] ?? ''];
  const relative = daysAgo === undefined ? null : startOfDay(publishedAt) - daysAgo * DAY_MS;
  const stale =
    written !== null &&
    relative !== null &&
    /^\D*[本昨]日/.test(figures) &&
    (written > publishedAt.getTime() || relative - written > STALE_DATE_MS);
  const day = stale ? relative : (written ?? relative);
  const isVague = day === null && VAGUE_DAY.test(figures);
  return { day, clock: isVague ? null : readClockTime(CLOCK.exec(figures)?.[0] ?? '') };
}

/** A time without a day is its latest occurrence. A day after publication is a plan or a slip, and is left out. */
export function momentOf({ day, clock }: StatedTime, publishedAt: Date): Moment {
  const published = publishedAt.getTime();
  if (day === null && clock) {
    const today = startOfDay(publishedAt) + clock.sinceMidnightMs;
    // "About three" may be sent a little before three.
    const occurred = today > published + HOUR_MS / 2 ? today - DAY_MS : today;
    return { occurredAt: new Date(occurred), timePrecision: clock.precision };
  }
  if (day === null || day > published) return { occurredAt: null, timePrecision: 'unknown' };
  return {
    occurredAt: new Date(day + (clock?.sinceMidnightMs ?? 0)),
    timePrecision: clock?.precision ?? 'day',
  };
}
