import type { Language } from '@machiakari/core/language';
import { mapWords } from '@/constants/i18n/map';
import { searchWords } from '@/constants/i18n/search';
import { writtenDay } from './typed-day';
import type { Period } from './view-address';

export const wholeYear = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const samePeriod = (a: Period, b: Period) => a.days === b.days && a.from === b.from && a.to === b.to;

export function periodInWords(period: Period, language: Language): string {
  const words = searchWords[language];
  const { days, from, to } = period;
  if (days) return words.lastDays(days);
  if (!from) return to ? words.until(writtenDay(to)) : mapWords[language].allDates;
  if (!to) return words.since(writtenDay(from));
  const year = parseInt(from);
  return samePeriod(period, wholeYear(year))
    ? words.year(year)
    : words.between(writtenDay(from), writtenDay(to));
}

/** "12 reports, 1 post". Members' posts are never counted as authorities' reports. */
export function tallyInWords(reports: number, posts: number, language: Language): string {
  const { reportCount, postCount } = mapWords[language];
  if (posts === 0) return reportCount(reports);
  return reports === 0
    ? postCount(posts)
    : [reportCount(reports), postCount(posts)].join(language === 'ja' ? '、' : ', ');
}
