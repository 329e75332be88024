import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { attributeLabel } from '@machiakari/core/attributes/groups';
import { distanceInWords } from '@machiakari/core/incident-in-words';
import type { Language } from '@machiakari/core/language';
import { nameOfCategory, type Findings } from './figures';
import { nameOfArea } from './scope';
import { FIGURE_WORDS } from './words';

export type Dates = Pick<IncidentFilter, 'days' | 'from' | 'to'>;

export const calendarYear = (year: number): Dates => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export function datesText({ days, from, to }: Dates, language: Language): string {
  const words = FIGURE_WORDS[language];
  const spelt = (day: string) => words.day(...(day.split('-').map(Number) as [number, number, number]));
  if (days) return words.lastDays(days);
  if (from && to) {
    const isYear = from.endsWith('-01-01') && to === from.replace('-01-01', '-12-31');
    return isYear ? words.year(parseInt(from)) : words.between(spelt(from), spelt(to));
  }
  if (from) return words.since(spelt(from));
  return to ? words.until(spelt(to)) : words.allDates;
}

/** The area no more exactly than by its municipality, since a browser shares a page's title with its link. */
export function areaTitle({ scope: { shape, area } }: Findings, language: Language): string {
  const words = FIGURE_WORDS[language];
  if (!area) return words.nation;
  const name = nameOfArea(area)[language];
  return shape === 'whole' ? name : words.around(name);
}

/** Which part of that area. Undefined for the whole of it. */
export function extentText({ scope: { shape, centre }, filter }: Findings, language: Language) {
  const words = FIGURE_WORDS[language];
  if (!filter.radiusKm) return shape === 'view' ? words.view : undefined;
  const town = centre?.town ? { ja: centre.town, en: centre.nameEn.split(', ')[0] } : undefined;
  return words.circle(distanceInWords(filter.radiusKm), town?.[language]);
}

/** The conditions other than place and period that are set, each with its parameter. */
export function narrowingsOf({ filter, categories }: Findings, language: Language) {
  const { listed, keyword } = FIGURE_WORDS[language];
  const texts = {
    categories: listed(filter.categories?.map((code) => nameOfCategory(categories, code)[language]) ?? []),
    attributes: listed(filter.attributes?.map((code) => attributeLabel(code, language)) ?? []),
    q: filter.q ? keyword(filter.q) : '',
  };
  return Object.entries(texts).flatMap(([parameter, text]) => (text ? { parameter, text } : []));
}
