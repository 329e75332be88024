import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Category } from '@machiakari/core/api/incidents';
import type { Statistics } from '@machiakari/core/api/statistics';
import type { Localised } from '@machiakari/core/language';
import { periodOf } from '@machiakari/core/rules/incident-dates';
import { listCategories } from '../incidents/categories';
import { tallyIncidents, type Tally } from '../incidents/tally';
import type { Services } from '../services';
import { changeBetween } from './change';
import { sameSources, surveySources, type Tallies } from './coverage';
import { daysOf, periodBefore } from './period-before';
import { scopeOfFilter, type Scope } from './scope';
import { subAreasOf } from './sub-areas';
import { commonestFirst, sumOf } from './sums';
import { attributesIn, descriptionsIn } from './traits';

/** The figures, and what they are about. */
export interface Findings {
  figures: Statistics;
  filter: IncidentFilter;
  scope: Scope;
  categories: Category[];
  now: Date;
}

export function nameOfCategory(categories: Category[], code: string): Localised {
  const category = categories.find((one) => one.code === code);
  return { ja: category?.labelJa ?? code, en: category?.labelEn ?? code };
}

const monthsOf = ({ byMonth, yearOnly }: Tally) => ({
  byMonth: [...byMonth].sort().map(([month, count]) => ({ month, count })),
  unknownMonth: sumOf([...yearOnly.values()]),
});

export async function gatherFindings(services: Services, filter: IncidentFilter): Promise<Findings> {
  const now = services.clock();
  const gazetteer = await services.gazetteer();
  const scope = scopeOfFilter(filter, gazetteer);
  const before = periodBefore(filter, now);
  // The last days begin in the middle of a day, so those before them are counted as twice as many, less these.
  const earlierDates = before && (filter.days ? { days: 2 * filter.days } : daysOf(before));
  const [tallies, earlier, categories] = await Promise.all([
    tallyIncidents(services, filter),
    earlierDates && tallyIncidents(services, { ...filter, ...earlierDates }),
    listCategories(services.db),
  ]);
  const { others, fraudCalls } = tallies;

  const subject = { area: scope.area?.code, categories: filter.categories };
  const survey = await surveySources(services, subject, earlier ? [tallies, earlier] : [tallies]);
  const sourceCounts = survey.countsOf(tallies);
  const { start, end } = periodOf(filter, now);
  const [sources, earlierSources] = await Promise.all([
    survey.during({ start, end: end && end < now ? end : start && now }, tallies),
    before && earlier ? survey.during(before, earlier) : [],
  ]);

  const comparable = (category?: string) => sameSources([sources, earlierSources], category);
  function changeIn(countOf: (counted: Tallies) => number, category?: string) {
    if (!earlier || !comparable(category)) return null;
    const count = countOf(tallies);
    return changeBetween(countOf(earlier) - (filter.days ? count : 0), count);
  }
  const change = changeIn((counted) => counted.others.total);
  const obstacle = !before ? 'no_period' : comparable() ? 'too_few' : 'sources_differ';

  const figures: Statistics = {
    total: others.total + fraudCalls.total,
    comparison: { period: before && daysOf(before), change, withheld: change ? null : obstacle },
    byCategory: commonestFirst(others.byCategory, (code) => nameOfCategory(categories, code)).map((row) => ({
      ...row,
      change: changeIn((counted) => counted.others.byCategory.get(row.code) ?? 0, row.code),
    })),
    ...monthsOf(others),
    byWeekdayHour: others.byWeekdayHour,
    unknownHour: others.unknownHour,
    bySubArea: subAreasOf(others, scope, gazetteer),
    byVictim: attributesIn(others, 'victim'),
    bySetting: attributesIn(others, 'setting'),
    byAct: attributesIn(others, 'act'),
    byAnimal: attributesIn(others, 'animal'),
    descriptions: descriptionsIn(others),
    fraudCalls: {
      total: fraudCalls.total,
      change: changeIn((counted) => counted.fraudCalls.total, 'fraud'),
      ...monthsOf(fraudCalls),
      byAct: attributesIn(fraudCalls, 'act').filter(({ code }) => code !== 'fraud call'),
    },
    sources: sources.map(({ name, kind, whole }) => ({
      name,
      kind,
      whole,
      count: sourceCounts.get(name.ja) ?? 0,
    })),
  };
  return { figures, filter, scope, categories, now };
}
