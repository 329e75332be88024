import type { Counted } from '@machiakari/core/api/statistics';
import type { Localised } from '@machiakari/core/language';

export const sumOf = (counts: number[]) => counts.reduce((sum, count) => sum + count, 0);

/** Adds up the counts that have the same key, and leaves out those that have none. */
export function sumByKey<Thing>(
  counts: Iterable<readonly [Thing, number]>,
  keyOf: (thing: Thing) => string | false | undefined,
): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [thing, count] of counts) {
    const key = keyOf(thing);
    if (key) sums.set(key, (sums.get(key) ?? 0) + count);
  }
  return sums;
}

export function commonestFirst(counts: Map<string, number>, nameOf: (code: string) => Localised): Counted[] {
  return [...counts]
    .map(([code, count]) => ({ code, name: nameOf(code), count }))
    .sort((a, b) => b.count - a.count || (a.code < b.code ? -1 : 1));
}

/** The 24 hours of a `[weekday][hour]` table, over the whole week. */
export const hourTotals = (week: number[][]) =>
  Array.from({ length: 24 }, (_, hour) => sumOf(week.map((day) => day[hour]!)));
