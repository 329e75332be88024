import type { Language } from '@machiakari/core/language';
import { stringify } from 'csv-stringify/sync';
import { areaTitle, datesText, extentText, narrowingsOf } from './conditions';
import type { Findings } from './figures';
import { listingsOf, type Line, type Listings } from './listings';
import { FIGURE_WORDS } from './words';

/** Every figure as one long table. Japanese Excel reads it as UTF-8 only because of the byte-order mark. */
export function spreadsheetOf(findings: Findings, language: Language): string {
  const { headings, sections, ...words } = FIGURE_WORDS[language];
  const { total, fraudCalls } = findings.figures;
  const area = [areaTitle(findings, language), extentText(findings, language)].filter(
    (part) => part !== undefined,
  );
  const parts: Record<string, Partial<Line>[]> = {
    conditions: [
      { item: headings.area, detail: words.listed(area) },
      { item: headings.period, detail: datesText(findings.filter, language) },
      ...narrowingsOf(findings, language).map(({ text }) => ({ item: headings.narrowing, detail: text })),
    ],
    total: [
      { item: words.allReports, count: total },
      { item: words.ofWhichFraudCalls, count: fraudCalls.total, change: fraudCalls.change },
    ],
    ...listingsOf(findings.figures, language),
  };
  const rows = Object.entries(parts).flatMap(([section, lines]) =>
    lines.map(({ change, ...line }) => ({
      section: sections[section as keyof Listings],
      ...line,
      ...change,
    })),
  );
  const columns = (['section', 'item', 'detail', 'count', 'before', 'percent'] as const).map((key) => ({
    key,
    header: headings[key],
  }));
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
}
