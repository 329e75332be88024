import { foldTyping } from '@machiakari/core/text';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@machiakari/core/time';

export interface ClockTime {
  sinceMidnightMs: number;
  precision: 'minute' | 'hour';
}

const WRITTEN =
  /^(?<before>\D{0,4}?)\s*(?<hour>\d{1,2})\s*(?:[:時;]\s*(?:(?<minute>\d{1,2}|半)(?:[:分](?<second>\d{1,2}(?:\.\d+)?))?)?|(?=[ap]\.?m))\s*(?<after>[ap](?=\.?m))?/;
const DIGITS_ONLY = /^(?<hour>\d{1,2}?)(?:(?<minute>\d{2})(?<second>\d{2})?)?(?:\.0+)?$/;
/** A spreadsheet's time is a fraction of a day. */
const DAY_FRACTION = /^0?\.\d*[1-9]\d*$|^\d\.\d+e-\d+$/;

export function dayFraction(fraction: number): ClockTime {
  return { sinceMidnightMs: Math.round((fraction * DAY_MS) / SECOND_MS) * SECOND_MS, precision: 'minute' };
}

/** 9:30, 午後6時半頃, 18, 1830 or 0.75; of a span, its start. Null for anything else, such as 不明 or 未明. */
export function readClockTime(cell: string): ClockTime | null {
  const text = foldTyping(cell);
  if (DAY_FRACTION.test(text)) return dayFraction(Number(text));
  const parts = (WRITTEN.exec(text) ?? DIGITS_ONLY.exec(text))?.groups;
  if (!parts) return text.startsWith('正午') ? { sinceMidnightMs: 12 * HOUR_MS, precision: 'hour' } : null;

  const hour = onFullClock(Number(parts.hour), parts.after ?? parts.before ?? '');
  const minute = parts.minute === '半' ? 30 : Number(parts.minute ?? 0);
  const second = Number(parts.second ?? 0);
  if (hour > 24 || minute > 59 || second >= 60) return null;
  return {
    sinceMidnightMs: hour * HOUR_MS + minute * MINUTE_MS + Math.round(second * SECOND_MS),
    precision: parts.minute === undefined ? 'hour' : 'minute',
  };
}

function onFullClock(hour: number, half: string): number {
  if (hour > 12) return hour;
  if (/午前|^a/.test(half)) return hour % 12;
  if (/午後|^p|夕/.test(half)) return (hour % 12) + 12;
  return /夜|晩/.test(half) && hour > 5 ? hour + 12 : hour;
}
