import { foldTyping } from '@machiakari/core/text';
import { readYear } from '../tables/dates';

/** The year in which a month falls. NaN where that is not known. */
export type YearOf = (month: number) => number;

const FISCAL_YEAR_START = 4;
const YEAR = '((?:令和|平成|r)(?:\\d{1,2}|元)|\\d{4})';
const FISCAL_YEAR = new RegExp(`${YEAR}年度`);
const CALENDAR_YEAR = new RegExp(`${YEAR}年(?!\\d{1,2}月)`);
const AS_OF = new RegExp(`${YEAR}[年/.](\\d{1,2})[月/.][^年]{0,12}(?:時点|現在|更新)`);

export function inFiscalYear(year: string): YearOf {
  return (month) => readYear(year) + (month < FISCAL_YEAR_START ? 1 : 0);
}

/** For rows without a year, under a title such as 令和8年度 or 2026年10月5日時点. A title with two years settles nothing. */
export function yearsOfCaption(caption: string): YearOf {
  const text = foldTyping(caption).replace(/\s/g, '');
  const [stamp = '', lastYear = '', lastMonth] = AS_OF.exec(text) ?? [];
  const named = text.replace(stamp, '').match(new RegExp(`${YEAR}年`, 'g')) ?? [];
  if (new Set(named.map(readYear)).size > 1) return () => NaN;

  const [fiscal, calendar] = [FISCAL_YEAR, CALENDAR_YEAR].map((pattern) => pattern.exec(text)?.[1]);
  if (fiscal) return inFiscalYear(fiscal);
  if (calendar) return () => readYear(calendar);
  return (month) => readYear(lastYear) - (month > Number(lastMonth) ? 1 : 0);
}
