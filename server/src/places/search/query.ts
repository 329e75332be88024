import { toRomaji } from 'wanakana';
import { allAreas, areasOf, liesIn, type Area } from '../areas';
import { foldName } from '../fold';
import { FORMER_AREAS } from '../former-areas';
import { SUFFIXES } from '../landmarks';
import { lazy } from '../lazy';
import { NameIndex } from '../name-index';
import { soundOf } from '../romaji';
import { areaKeys } from './catalogue';

/** One way to understand what was typed: the start of a name, and the areas named around it. */
interface Sense {
  key: string;
  /** The place lies in one of these. Undefined if no area was named. */
  scope: readonly Area[] | undefined;
}

const MOST_AREAS_NAMED = 3;
const FILLER_WORDS = /\b(?:city|ward|town|village|prefecture|pref|metropolis|japan|\w+[- ]gun)\b/g;
const SHORT_FORMS: [RegExp, string][] = [
  [/高校/, '高等学校'],
  [/(?<=\S) ?(?:koko|koukou)$|こうこう$/, ' kotogakko'],
  [/\bstn\b/, 'station'],
  [/\bprimary school/, 'elementary school'],
  [/\bmiddle school/, 'junior high school'],
  [/(?<=.[都道府県市区町村])立(?=.+[小中高幼大])|^[都道府県市区町村私]立/, ''],
  [/^(?:near|around) | ?の?(?:周辺|付近|近[く辺]|あたり|エリア)$/, ''],
  [/(?<=駅) ?(?:.{1,4}口|前|構内)$|(?<=station) \w+ exit$/, ''],
  [/^jr ?(?=.+(?:駅|station))/, ''],
];

const areaNames = lazy(() => {
  const names = new NameIndex<Area>();
  for (const area of allAreas()) {
    for (const key of areaKeys(area).flat()) if (key.length > 1) names.add(key, area);
    if (area.county) names.add(foldName(area.county), area);
  }
  for (const { code, name } of FORMER_AREAS)
    for (const area of areasOf(code)) names.add(foldName(name), area);
  return names;
});

/** "station" and "elementary school" become the Japanese words, also while they are still being typed. */
function translateSuffix(text: string): string {
  for (const { index } of text.matchAll(/(?<= )[a-z]{2}/g)) {
    const rest = text.slice(index);
    for (const { en, romaji } of SUFFIXES) {
      const english = en.toLowerCase();
      const isBeingTyped = english.startsWith(rest) && (rest.length > 3 || rest.startsWith('st'));
      if (isBeingTyped || rest.startsWith(english))
        return text.slice(0, index) + romaji + rest.slice(english.length);
    }
  }
  return text;
}

function keysOf(typed: string): string[] {
  const spelt = SHORT_FORMS.reduce((text, [short, long]) => text.replace(short, long), typed);
  return [...new Set([typed, spelt])].flatMap((text) => {
    const asWritten = foldName(text.replace(/[,、。]/g, ''));
    if (/\p{sc=Han}/u.test(text)) return [asWritten];
    return [asWritten, soundOf(toRomaji(translateSuffix(text).replace(FILLER_WORDS, ' ')))];
  });
}

function narrow(scope: Sense['scope'], named: readonly Area[]): readonly Area[] {
  if (!scope) return named;
  return [
    ...named.filter((area) => scope.some((outer) => liesIn(area, outer))),
    ...scope.filter((area) => named.some((outer) => liesIn(area, outer))),
  ];
}

/** Takes one area's name off the front, as Japanese addresses have it, or off the end, as English ones do. */
function peel({ key, scope }: Sense): Sense[] {
  const senses: Sense[] = [];
  for (let cut = 1; cut < key.length; cut++) {
    const [front, back] = [key.slice(0, cut), key.slice(cut)];
    for (const [name, rest] of [
      [front, back],
      [back, front],
    ] as const) {
      const inside = narrow(scope, areaNames().get(name));
      if (inside.length > 0) senses.push({ key: rest, scope: inside });
    }
  }
  return senses;
}

/** Every way to understand some typing, which is already in lower case and of one width. */
export function sensesOf(typed: string): Sense[] {
  let senses: Sense[] = [...new Set(keysOf(typed))].filter(Boolean).map((key) => ({ key, scope: undefined }));
  const all = [...senses];
  for (let named = 0; named < MOST_AREAS_NAMED; named++) all.push(...(senses = senses.flatMap(peel)));
  return all;
}

const HOUSE_NUMBER =
  /(?:\d+(?!\d|[- ]?(?:条|線|番[町丁]|jo|sen|じょう))|[一二三四五六七八九十]+(?=丁))(?:[- ]?(?:chou?me|chom?|ch?|ちょうめ)(?![a-z])|[-‐−ー―の\d丁目番地号])*/;

/** Parts "西新宿2-8-1 都庁" or "2-8-1 Nishishinjuku, Tokyo" into the names and the numbers, as Japanese has them. */
export function splitHouseNumber(typed: string): { names: string; numbers: string } | undefined {
  const found = HOUSE_NUMBER.exec(typed);
  if (!found) return undefined;
  const after = typed.slice(found.index + found[0].length);
  // After the numbers, Japanese goes on to the building, and English to the city.
  const isEnglish = !/[^ -~\u00c0-\u017f]/.test(typed);
  return {
    names: typed.slice(0, found.index) + (isEnglish ? after.replace(/\d[-\d]*(?![-\d]| ?jo)/g, '') : ''),
    numbers: found[0].replace(/[- ]?(?:c[a-z]*|ちょうめ)/, '丁目'),
  };
}
