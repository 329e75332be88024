export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language that the product speaks. */
export type Localised = Record<Language, string>;

/** Japanese for those who read it, English for everyone else. */
export function languageOfTag(tag: string | null | undefined): Language {
  return tag?.toLowerCase().startsWith('ja') ? 'ja' : 'en';
}
