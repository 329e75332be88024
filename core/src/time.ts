export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Japan has one zone and no daylight saving, so a fixed offset is exact. */
export const JST_OFFSET_MS = 9 * HOUR_MS;

/** What a wall clock in Japan shows at that instant. Months count from 1, weekdays from Sunday as 0. */
export function jstParts(instant: Date | string | number) {
  const shifted = new Date(new Date(instant).getTime() + JST_OFFSET_MS);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** The instant at which a wall clock in Japan shows this time. */
export function jstInstant(year: number, month: number, day: number, hour = 0, minute = 0, second = 0): Date {
  return new Date(Date.UTC(year, month - 1, day, hour, minute, second) - JST_OFFSET_MS);
}

/** The calendar day in Japan, as `YYYY-MM-DD`. */
export function jstDay(instant: Date | string | number): string {
  return new Date(new Date(instant).getTime() + JST_OFFSET_MS).toISOString().slice(0, 10);
}

/** The first instant of a `YYYY-MM-DD` day in Japan. */
export function jstDayStart(day: string): Date {
  return new Date(`${day}T00:00:00+09:00`);
}
