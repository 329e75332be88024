import { DAY_MS, JST_OFFSET_MS } from '@machiakari/core/time';
import { walkInTurns } from './turns';

const MEASURES = ['id', 'datedMs', 'lat', 'lng'] as const;
const CODES = [
  'municipality',
  'kind',
  'attributeSet',
  'place',
  'text',
  'outfit',
  'listing',
  'spread',
] as const;
const COLUMNS = [...MEASURES, ...CODES];

/** The unit of `spread`, which is how far from its spot an incident's listed towns may lie. */
export const SPREAD_DEGREES = 0.001;

type Measures = Record<(typeof MEASURES)[number], Float64Array>;
type Codes = Record<(typeof CODES)[number], Int32Array>;

/** The incidents dated on one day in Japan, column by column, from west to east. */
export interface Day extends Measures, Codes {
  startMs: number;
  widestSpread: number;
}

/** What some imports have done to the incidents. */
export class Changes {
  /** By the start of their day: the values of one row after another, in the order of `COLUMNS`. */
  readonly arrivals = new Map<number, number[]>();
  /** The ids whose earlier rows no longer count. */
  readonly outdated = new Set<number>();

  arrivalsAt(datedMs: number): number[] {
    const startMs = Math.floor((datedMs + JST_OFFSET_MS) / DAY_MS) * DAY_MS - JST_OFFSET_MS;
    let values = this.arrivals.get(startMs);
    if (!values) this.arrivals.set(startMs, (values = []));
    return values;
  }
}

function blankDay(startMs: number, length: number): Day {
  const measures = new Float64Array(MEASURES.length * length);
  const codes = new Int32Array(CODES.length * length);
  return Object.fromEntries([
    ...Object.entries({ startMs, widestSpread: 0 }),
    ...MEASURES.map((name, n) => [name, measures.subarray(n * length, (n + 1) * length)]),
    ...CODES.map((name, n) => [name, codes.subarray(n * length, (n + 1) * length)]),
  ]) as Day;
}

/** A day of these rows, with room after them for `more`. */
function pick(day: Day, rows: number[], more = 0): Day {
  const next = blankDay(day.startMs, rows.length + more);
  for (const name of COLUMNS) {
    const [from, to] = [day[name], next[name]];
    for (let row = 0; row < rows.length; row++) to[row] = from[rows[row]!]!;
  }
  return next;
}

function rewrite(day: Day, outdated: Set<number>, arrivals: number[] = []): Day {
  const kept = [...day.id.keys()].filter((row) => !outdated.has(day.id[row]!));
  const all = pick(day, kept, arrivals.length / COLUMNS.length);
  COLUMNS.forEach((name, offset) => {
    const column = all[name];
    let row = kept.length;
    for (let at = offset; at < arrivals.length; at += COLUMNS.length) column[row++] = arrivals[at]!;
  });

  const { lng, spread } = all;
  const sorted = pick(
    all,
    [...lng.keys()].sort((a, b) => lng[a]! - lng[b]!),
  );
  sorted.widestSpread = spread.reduce((widest, one) => Math.max(widest, one), 0);
  return sorted;
}

function holdsAny({ id }: Day, ids: Set<number>, least: number): boolean {
  if (ids.size === 0) return false;
  for (let row = 0; row < id.length; row++) if (id[row]! >= least && ids.has(id[row]!)) return true;
  return false;
}

/** The days after the changes, newest first. Those that the changes do not touch are shared. */
export async function applyChanges(days: readonly Day[], { arrivals, outdated }: Changes): Promise<Day[]> {
  const former = new Map(days.map((day) => [day.startMs, day]));
  let least = Infinity;
  for (const id of outdated) least = Math.min(least, id);

  const next: Day[] = [];
  await walkInTurns(new Set([...former.keys(), ...arrivals.keys()]), (startMs) => {
    const day = former.get(startMs) ?? blankDay(startMs, 0);
    const touched = arrivals.has(startMs) || holdsAny(day, outdated, least);
    next.push(touched ? rewrite(day, outdated, arrivals.get(startMs)) : day);
  });
  return next.filter(({ id }) => id.length > 0).sort((a, b) => b.startMs - a.startMs);
}
