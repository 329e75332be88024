import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { Refusal } from '@machiakari/core/refusal';
import { spanOf } from '@machiakari/core/rules/incident-filter';
import { DAY_MS, SECOND_MS } from '@machiakari/core/time';
import type { Clock } from '../../services';
import type { Day } from './days';
import { sieveFor } from './sieve';
import type { Snapshot } from './snapshot';
import { walkInTurns } from './turns';

const LONGEST_SEARCH_SECONDS = 10;

function tooSlow(): Refusal {
  const text = {
    ja: '混み合っていて、検索を終えられませんでした。期間や場所を絞るか、少し待ってからお試しください。',
    en: 'The server is too busy to finish this search. Narrow the period or the area, or try again shortly.',
  };
  return new Refusal(429, 'search_too_slow', text, LONGEST_SEARCH_SECONDS);
}

/** Hands over the filter's matches a day at a time, newest day first, until `visit` returns true. */
export function scan(
  snapshot: Snapshot,
  filter: IncidentFilter,
  clock: Clock,
  visit: (day: Day, rows: Int32Array) => boolean | void,
): Promise<void> {
  const now = clock();
  const { start, end } = spanOf(filter, now);
  const matchesOn = sieveFor(snapshot, filter, now);
  return walkInTurns(
    snapshot.days.filter(({ startMs }) => startMs < end && startMs + DAY_MS > start),
    (day) => {
      const rows = matchesOn(day);
      return rows.length > 0 && visit(day, rows);
    },
    () => {
      if (clock().getTime() - now.getTime() > LONGEST_SEARCH_SECONDS * SECOND_MS) throw tooSlow();
    },
  );
}
