import type { Language } from './language';
import { DAY_MS, jstDay, jstParts } from './time';

type Instant = Date | string | number;

export const WEEKDAYS = {
  ja: ['日', '月', '火', '水', '木', '金', '土'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
export const ENGLISH_MONTHS = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

/** The day in Japan, wherever the reader is: 2024年6月6日(木), or Thu 6 Jun 2024. */
export function fullDay(instant: Instant, language: Language): string {
  const { year, month, day, weekday } = jstParts(instant);
  const name = WEEKDAYS[language][weekday];
  return language === 'ja'
    ? `${year}年${month}月${day}日(${name})`
    : `${name} ${day} ${ENGLISH_MONTHS[month - 1]} ${year}`;
}

/** Today, yesterday, or the date, with its year unless that is this one. */
export function briefDay(instant: Instant, language: Language, now: Instant = Date.now()): string {
  const japanese = language === 'ja';
  if (jstDay(instant) === jstDay(now)) return japanese ? '今日' : 'Today';
  if (jstDay(instant) === jstDay(new Date(now).getTime() - DAY_MS)) return japanese ? '昨日' : 'Yesterday';
  const { year, month, day } = jstParts(instant);
  const date = japanese ? `${month}月${day}日` : `${day} ${ENGLISH_MONTHS[month - 1]}`;
  if (year === jstParts(now).year) return date;
  return japanese ? `${year}年${date}` : `${date} ${year}`;
}

/** The time in Japan, as 18:05. */
export function clockTime(instant: Instant): string {
  const { hour, minute } = jstParts(instant);
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

/** Readers of English may be abroad, so they are told the zone. */
export function dayAndTime(instant: Instant, language: Language): string {
  const day = fullDay(instant, language);
  return language === 'ja' ? `${day} ${clockTime(instant)}` : `${day}, ${clockTime(instant)} JST`;
}
