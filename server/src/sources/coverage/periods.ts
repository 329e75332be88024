import type { Source } from '@machiakari/core/api/sources';
import { jstParts } from '@machiakari/core/time';
import type { Db } from '../../db/connect';
import { editionsHeld, timesHeld, yearsHeld } from './holdings';
import { profilesFor, type Profile } from './profiles';

export interface CoveringSource extends Pick<Source, 'name' | 'kind'> {
  /** Its records are loaded for every month of the period. */
  whole: boolean;
  /** The offences whose yearly files are loaded for the period. */
  parts: string[];
  /** Of all its records, whatever their date. */
  categories: string[];
}

/** From `start`, up to but not including `end`. Null is as far as the source's records go. */
interface Period {
  start: Date | null;
  end: Date | null;
}

/** Months are counted from the year 0, so that a span of them is a subtraction. */
function monthNumber(instant: Date | string | number): number {
  const { year, month } = jstParts(instant);
  return year * 12 + month - 1;
}

const between = (first: number, last: number) => (value: number) => value >= first && value <= last;
const fills = (values: number[], first: number, last: number) =>
  new Set(values.filter(between(first, last))).size === last - first + 1;

function covering(
  { name, kind, holdings }: Profile,
  { start, end }: Period,
  isWanted: (category: string) => boolean,
): CoveringSource[] {
  const stored = holdings.month.map(({ value }) => monthNumber(value));
  const first = start ? monthNumber(start) : Math.min(...stored);
  const last = end ? monthNumber(end.getTime() - 1) : Math.max(...stored);
  const categories = holdings.category.map(({ value }) => value).sort();
  if (!stored.some(between(first, last)) || !categories.some(isWanted)) return [];

  if (kind !== 'yearly') {
    // The newest month may be thin only because it has just begun.
    const held = [...timesHeld(holdings).map(monthNumber), Math.max(...stored)];
    return [{ name, kind, categories, parts: [], whole: fills(held, first, last) }];
  }
  const years = [Math.floor(first / 12), Math.floor(last / 12)] as const;
  const editions = editionsHeld(holdings).filter(
    ({ category, year }) => isWanted(category) && between(...years)(year),
  );
  const parts = [...new Set(editions.map(({ part }) => part))].sort();
  const whole =
    holdings.edition.length > 0
      ? editions.length / parts.length === years[1] - years[0] + 1
      : fills(yearsHeld(holdings), ...years);
  return [{ name, kind, categories, parts, whole }];
}

/** The sources that report on an area, given by its JIS code, and have records of these categories and this period. */
export async function sourcesCovering(
  db: Db,
  { area, categories }: { area?: string; categories?: string[] },
  period: Period,
): Promise<CoveringSource[]> {
  const isWanted = (category: string) => !categories?.length || categories.includes(category);
  return (await profilesFor(db, area))
    .flatMap((profile) => covering(profile, period, isWanted))
    .sort((a, b) => a.name.ja.localeCompare(b.name.ja));
}
