import type { Change, Statistics } from '@machiakari/core/api/statistics';
import { WEEKDAYS } from '@machiakari/core/dates-in-words';
import type { Language, Localised } from '@machiakari/core/language';
import { FIGURE_WORDS } from './words';

/** One figure in words: a row of the spreadsheet, and of the table behind a chart. */
export interface Line {
  item: string;
  detail?: string;
  count: number;
  change?: Change | null;
}

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export type Months = Pick<Statistics, 'byMonth' | 'unknownMonth'>;
export type Listings = ReturnType<typeof listingsOf>;

export function listingsOf(figures: Statistics, language: Language) {
  const words = FIGURE_WORDS[language];
  const named = (rows: { name: Localised; count: number; change?: Change | null }[]): Line[] =>
    rows.map(({ name, count, change }) => ({ item: name[language], count, change }));
  const unknown = (item: string, count: number): Line[] => (count > 0 ? [{ item, count }] : []);
  // Year and month stay apart, because a spreadsheet turns any spelling of the two together into a day.
  const monthly = ({ byMonth, unknownMonth }: Months): Line[] => [
    ...byMonth.map(({ month, count }) => ({
      item: words.year(parseInt(month)),
      detail: words.month(Number(month.slice(-2))),
      count,
    })),
    ...unknown(words.unknownMonth, unknownMonth),
  ];
  const hourly = WEEK_FROM_MONDAY.flatMap((day): Line[] =>
    figures.byWeekdayHour[day]!.map((count, hour) => ({
      item: WEEKDAYS[language][day]!,
      detail: words.hour(hour),
      count,
    })),
  );

  return {
    category: named(figures.byCategory),
    month: monthly(figures),
    hour: [...hourly, ...unknown(words.unknownHour, figures.unknownHour)],
    subArea: named(figures.bySubArea),
    victim: named(figures.byVictim),
    setting: named(figures.bySetting),
    act: named(figures.byAct),
    animal: named(figures.byAnimal),
    clothes: named(figures.descriptions.clothes),
    colours: named(figures.descriptions.colours),
    vehicles: named(figures.descriptions.vehicles),
    fraudMonth: monthly(figures.fraudCalls),
    fraudAct: named(figures.fraudCalls.byAct),
    sources: named(figures.sources),
  };
}
