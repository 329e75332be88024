import { FEWEST_TO_JUDGE, type Change } from '@machiakari/core/api/statistics';

/** Null where either count is too small for a percentage to mean anything. */
export function changeBetween(before: number, count: number): Change | null {
  if (Math.min(before, count) < FEWEST_TO_JUDGE) return null;
  const difference = count - before;
  // Two counts of chance events at one rate differ by less than this, nineteen times out of twenty.
  const level = Math.abs(difference) < 2 * Math.sqrt(count + before);
  return {
    before,
    percent: Math.round((100 * difference) / before) || 0,
    trend: level ? 'level' : difference > 0 ? 'up' : 'down',
  };
}
