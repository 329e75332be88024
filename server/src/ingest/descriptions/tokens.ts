import type { Person, Span } from '@machiakari/core/avatars/spec';
import { type Meaning, VOCABULARY } from './vocabulary';

export type Token = Meaning & {
  word: string;
  /** The unknown text between the token before and this one. */
  gap: string;
  /** The next few characters. */
  after: string;
};

const ROUGHLY = '(?:前半|後半|半ば)?(?:くらい|ぐらい|位|前後)?';
const UP_TO = '\\t?(?:から|[~〜ー―−-]|か|又は|または)\\t?(?:身長)?約?';
const YEARS = '\\t?(?:[歳才][代台]?|代)';
const CENTIMETRES = '\\t?(?:cm|センチ(?:メートル)?)';
const AGE = `(?<!\\d)(?:\\d{1,2}(?:${YEARS})?${ROUGHLY}${UP_TO}|\\d0[、,・])?\\d{1,2}${YEARS}`;
const TALL = '(?:1\\d|20)\\d(?!\\d)';
const HEIGHTS = `(?:${TALL}(?:${CENTIMETRES})?${ROUGHLY}${UP_TO})?${TALL}`;
const HEIGHT = `(?<!\\d)${HEIGHTS}${CENTIMETRES}|(?<=身長\\D{0,3})${HEIGHTS}`;
const WORDS = [...VOCABULARY.keys()]
  .sort((a, b) => b.length - a.length)
  .map((word) => word.replace(/[()]/g, '\\$&'));

/** Every branch has a bounded length, so a scan takes time in proportion to the text. */
const TOKEN = new RegExp(`(?=\\d)(?:(${AGE})|(${HEIGHT}))|${WORDS.join('|')}`, 'g');

/** Brings the ways of writing one label or measure to the one in the vocabulary. Spaces become tabs. */
function respell(passage: string): string {
  return passage
    .toLowerCase()
    .replace(/[ \t]+/g, '\t')
    .replace(/(?<![^\s、,・(:はがで肌顔])色[白黒](?!色)/g, '肌')
    .replace(/(?:体[格型形系]|体つき)[は:、\t]{0,3}/g, '体格')
    .replace(/(?<![^\s、,・(:】はが])([上下])(?:半身)?(?=[はが:\t(黒白紺灰青赤茶緑])(?!は裸)/g, '$1衣')
    .replace(/(?<!\d)1\.(\d\d?)(?:m|メートル)/g, (_, digits: string) => `1${digits.padEnd(2, '0')}cm`)
    .replace(/(?<!\d)1(?:m|メートル)(?=\d\d)/g, '1');
}

function spanOf(word: string): Span {
  const numbers = word.match(/\d+/g)?.map(Number) ?? [];
  return { from: Math.min(...numbers), to: Math.max(...numbers) };
}

function ageOf(word: string): Person {
  const { from, to } = spanOf(word);
  return { age: { from, to: /0\D*[代台]$/.test(word) ? to + 9 : to } };
}

/** 赤 is a colour in 赤色 and 赤帽子, but not in 赤羽. */
function isPartOfName(token: Token, next: Token | undefined): boolean {
  if (token.kind !== 'colour' || token.word.length > 1 || next?.gap === '') return false;
  return /^(?![色系地縁様又若或革一基])\p{Script=Han}/u.test(token.after);
}

export function tokenise(passage: string): Token[] {
  const text = respell(passage);
  const tokens: Token[] = [];
  let end = 0;
  for (const { 0: word, 1: age, index } of text.matchAll(TOKEN)) {
    const meaning = VOCABULARY.get(word) ?? {
      kind: 'fact',
      fact: age ? ageOf(word) : { height: spanOf(word) },
    };
    if (meaning.kind === 'noise') continue;
    const gap = text.slice(end, index);
    end = index + word.length;
    tokens.push({ word, gap, after: text.slice(end, end + 12), ...meaning });
  }
  return tokens.filter((token, index) => !isPartOfName(token, tokens[index + 1]));
}
