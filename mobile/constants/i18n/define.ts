import type { Language } from '@machiakari/core/language';

/** One area's words. Japanese is the reference and types the English, so a missing string fails to compile. */
export function defineWords<Words>(ja: Words, en: NoInfer<Words>): Record<Language, Words> {
  return { ja, en };
}

/** "1 report", "1,200 reports". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}
