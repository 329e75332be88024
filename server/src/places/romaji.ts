import { toHiragana, toRomaji } from 'wanakana';

/** Long vowels, which signs leave unmarked. In 丸の内, 勝浦 and 広尾 the second vowel starts a new word. */
const LONG_VOWEL = /(?<=[ou])u(?!ra\b|(?<=nou)e|(?<=(?:n|set)ou)chi)|(?<=o)o(?!\b|ka\b)/g;

/** Hepburn as on signs, in lower case: とうきょう is "tokyo". */
export function romanise(kana: string): string {
  return toRomaji(toHiragana(kana, { passRomaji: true }))
    .replace(LONG_VOWEL, '')
    .replaceAll("'", '');
}

export function capitalise(words: string): string {
  return words.replace(/(?<=^| )[a-z]/g, (initial) => initial.toUpperCase()).replace(/^Jr /, 'JR ');
}

const HEPBURN: Record<string, string> = {
  si: 'shi',
  sy: 'sh',
  ti: 'chi',
  ty: 'ch',
  cy: 'ch',
  tu: 'tsu',
  hu: 'fu',
  zi: 'ji',
  di: 'ji',
  zy: 'j',
  jy: 'j',
  du: 'zu',
  dz: 'z',
  cc: 'tc',
  m: 'n',
};
const OTHER_SYSTEMS = /s[iy]|t[iyu]|c[yc]|(?<![sc])hu|z[iy]|d[iuz]|jy|m(?=[bmp])/g;
const LENGTHENING = /(?<=o)(?:[ou]+|h(?![aiueoy]))|(?<=u)u+|(?<=i)i+|(?<=n)n+/g;

/** One spelling for all the ways to write a name in Latin letters: Tōkyō, Toukyou and Tohkyoh; Shimbashi and Sinbasi. */
export function soundOf(romaji: string): string {
  return romaji
    .normalize('NFD')
    .replace(OTHER_SYSTEMS, (letters) => HEPBURN[letters] ?? letters)
    .replace(LENGTHENING, '')
    .replace(/[^a-z0-9]/g, '');
}
