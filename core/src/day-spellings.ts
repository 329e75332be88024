/** The year before each era's first. */
const ERA_OFFSETS: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988, 昭和: 1925, s: 1925 };
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const YEAR = String.raw`(?:(?<era>${Object.keys(ERA_OFFSETS).join('|')})\.?\s*(?<eraYear>\d{1,2}|元)|(?<year>\d{4}))`;
const MONTH_NAME = String.raw`(?<monthName>${MONTH_NAMES.join('|')})[a-z]*\.?`;
const DAY_SPELLINGS = [
  String.raw`${YEAR}\s*[-/.年−‐ー]\s*(?<month>\d{1,2})\s*[-/.月−‐ー]\s*(?<day>\d{1,2})(?!\d)\s*日?\.?`,
  String.raw`(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)(?:\.0+$)?(?!\d$)`,
  String.raw`(?:[a-z]+,\s*)?(?<day>\d{1,2})[\s-]${MONTH_NAME}[\s,-]+(?<year>\d{4})`,
  String.raw`(?:[a-z]+,\s*)?${MONTH_NAME}\s(?<day>\d{1,2}),?\s(?<year>\d{4})`,
].map((spelling) => new RegExp(String.raw`^${spelling}\s*(?:\(.{1,3}\)|.曜日?)?[\s,t]*(?<rest>.*)$`, 's'));
const YEAR_FIRST = new RegExp(`^${YEAR}(?<rest>.*)$`, 's');

function yearOf({ era = '', eraYear, year }: Partial<Record<string, string>>): number {
  return (ERA_OFFSETS[era] ?? 0) + (eraYear === '元' ? 1 : Number(eraYear ?? year));
}

/** The year that a text from `foldTyping` starts with (2026, 令和8, r8), and what follows it. */
export function leadingYear(folded: string): { year: number; rest: string } | null {
  const parts = YEAR_FIRST.exec(folded)?.groups;
  return parts ? { year: yearOf(parts), rest: parts.rest ?? '' } : null;
}

/** Likewise a whole date, which need not exist. 01/02/2024 is not read: it is January to some, February to others. */
export function leadingDay(
  folded: string,
): { year: number; month: number; day: number; rest: string } | null {
  for (const spelling of DAY_SPELLINGS) {
    const parts = spelling.exec(folded)?.groups;
    if (!parts) continue;
    const month = parts.monthName ? MONTH_NAMES.indexOf(parts.monthName) + 1 : Number(parts.month);
    return { year: yearOf(parts), month, day: Number(parts.day), rest: parts.rest ?? '' };
  }
  return null;
}
