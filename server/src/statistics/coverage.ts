import { DAY_MS, jstDay } from '@machiakari/core/time';
import { countBySource, type tallyIncidents } from '../incidents/tally';
import type { Services } from '../services';
import { sourcesCovering, type CoveringSource } from '../sources/coverage/periods';
import { sumByKey } from './sums';

export type Tallies = Awaited<ReturnType<typeof tallyIncidents>>;
type Subject = Parameters<typeof sourcesCovering>[1];
type Period = Parameters<typeof sourcesCovering>[2];

/** How near to each end of a period a source must have reported, somewhere, to count as running throughout. */
const EDGE = { share: 0.1, leastDays: 3, mostDays: 14 };

/** Which sources stand behind the tallies of a period and of the one before it. */
export async function surveySources(services: Services, subject: Subject, counted: Tallies[]) {
  const { db } = services;
  const names = new Map(
    (await db.selectFrom('sources').selectAll().execute()).map(({ id, name }) => [id, name]),
  );
  const byName = (counts: Iterable<[number, number]>) => sumByKey(counts, (id) => names.get(id));
  const countsOf = ({ others, fraudCalls }: Tallies) => byName([...others.bySource, ...fraudCalls.bySource]);
  const heard = counted.flatMap((tallies) => [...countsOf(tallies).keys()]);

  /** Adds those of the named sources that are missing, as they stand nationally in that period. */
  async function joinedBy(sources: CoveringSource[], wanted: string[], period: Period) {
    const missing = wanted.filter((name) => !sources.some((source) => source.name.ja === name));
    if (missing.length === 0) return sources;
    const national = await sourcesCovering(db, { ...subject, area: undefined }, period);
    return [...sources, ...national.filter(({ name }) => missing.includes(name.ja))];
  }

  async function behind(tallies: Tallies, period: Period): Promise<CoveringSource[]> {
    // A circle or a view may reach over its area's border.
    const nearby = await joinedBy(await sourcesCovering(db, subject, period), heard, period);
    // A source may have published its reports of the period only after it.
    return joinedBy(nearby, [...countsOf(tallies).keys()], { start: null, end: null });
  }

  /** Holdings are known by month. A source that began or stopped in the middle of one would pass for a trend. */
  async function during(period: Period, tallies: Tallies): Promise<CoveringSource[]> {
    const sources = await behind(tallies, period);
    const { start, end } = period;
    const inDoubt = ({ kind, whole }: CoveringSource) => whole && kind !== 'yearly';
    if (!start || !end || !sources.some(inDoubt)) return sources;
    const days = (end.getTime() - start.getTime()) / DAY_MS;
    const slack = DAY_MS * Math.min(EDGE.mostDays, Math.max(EDGE.leastDays, days * EDGE.share));
    const around = (edge: Date) => ({
      from: jstDay(edge.getTime() - slack),
      to: jstDay(edge.getTime() + slack),
    });
    const edges = await Promise.all(
      [start, end].map((edge) => countBySource(services, around(edge)).then(byName)),
    );
    return sources.map((source) =>
      inDoubt(source) ? { ...source, whole: edges.every((counts) => counts.has(source.name.ja)) } : source,
    );
  }

  return { countsOf, during };
}

/** Whether the same sources and files are loaded for the whole of both periods, for one category or for all. */
export function sameSources(periods: CoveringSource[][], category?: string): boolean {
  const concerned = periods.map((sources) =>
    sources.filter(({ categories }) => !category || categories.includes(category)),
  );
  const marks = concerned.map((sources) => String(sources.map(({ name, parts }) => [name.ja, parts]).sort()));
  return concerned.flat().every(({ whole }) => whole) && new Set(marks).size === 1;
}
