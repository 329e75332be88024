import { DAY_MS, JST_OFFSET_MS } from '@machiakari/core/time';
import { walkInTurns } from './turns';

const MEASURES = ['id', 'datedMs', 'lat', 'lng'] as const;
const CODES = ['spread', 'municipality', 'sort', 'place', 'outfit', 'text'] as const;
const COLUMNS = [...MEASURES, ...CODES];

/** The unit of `spread`, which is how far from its spot an incident's listed towns may lie. */
export const SPREAD_DEGREES = 0.001;

/** The incidents dated on one day in Japan, column by column and in no order. */
export type Day = { startMs: number } & Record<(typeof MEASURES)[number], Float64Array> &
  Record<(typeof CODES)[number], Int32Array>;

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
  return {
    startMs,
    id: new Float64Array(length),
    datedMs: new Float64Array(length),
    lat: new Float64Array(length),
    lng: new Float64Array(length),
    spread: new Int32Array(length),
    municipality: new Int32Array(length),
    sort: new Int32Array(length),
    place: new Int32Array(length),
    outfit: new Int32Array(length),
    text: new Int32Array(length),
  };
}

function rewrite(day: Day, outdated: Set<number>, arrivals: number[] = []): Day {
  const kept = [...day.id.keys()].filter((row) => !outdated.has(day.id[row]!));
  const next = blankDay(day.startMs, kept.length + arrivals.length / COLUMNS.length);
  COLUMNS.forEach((name, offset) => {
    const [from, to] = [day[name], next[name]];
    let row = 0;
    for (const former of kept) to[row++] = from[former]!;
    for (let at = offset; at < arrivals.length; at += COLUMNS.length) to[row++] = arrivals[at]!;
  });
  return next;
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
