import type { Language } from '@machiakari/core/language';

const THOUSANDS = new Intl.NumberFormat('en');

/** One area's words. Japanese is the reference and types the English, so a missing string fails to compile. */
export function defineWords<Words>(ja: Words, en: NoInfer<Words>): Record<Language, Words> {
  return { ja, en };
}

/** 1,200, in both languages. `toLocaleString` would build a formatter for each of a map's many numbers. */
export const withCommas = (count: number) => THOUSANDS.format(count);

/** "1 report", "1,200 reports". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${withCommas(count)} ${count === 1 ? one : many}`;
}
