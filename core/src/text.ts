import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Length in characters as people see them: an emoji or a kanji with a variation selector is one. */
export function visibleLength(text: string): number {
  return countGraphemes(text);
}

/** Evens out what a keyboard varies without the writer meaning it: width, case and outer spaces. */
export function foldTyping(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}
