import type { Language, Localised } from '../language';
import { type CatalogueItem, knownItems } from './catalogue';
import type { AvatarSpec, Person, Span } from './spec';

type WordsFor<Fact extends 'sex' | 'ageGroup' | 'build'> = Record<NonNullable<Person[Fact]>, Localised>;

const SEXES: WordsFor<'sex'> = { male: { ja: '男性', en: 'male' }, female: { ja: '女性', en: 'female' } };

const AGE_GROUPS: WordsFor<'ageGroup'> = {
  school_age: { ja: '中高生くらい', en: 'of school age' },
  young: { ja: '若い', en: 'young' },
  middle_aged: { ja: '中年', en: 'middle-aged' },
  elderly: { ja: '高齢', en: 'elderly' },
};

const BUILDS: WordsFor<'build'> = {
  slim: { ja: 'やせ型', en: 'slim build' },
  medium: { ja: '中肉', en: 'medium build' },
  sturdy: { ja: 'がっちり', en: 'sturdy build' },
  heavy: { ja: '太め', en: 'heavy build' },
  small: { ja: '小柄', en: 'small build' },
  large: { ja: '大柄', en: 'large build' },
};

const NOT_DESCRIBED: Localised = { ja: '特徴の記載なし', en: 'No description given' };

function spanWords({ from, to }: Span): Localised {
  return from === to ? { ja: `${from}`, en: `about ${from}` } : { ja: `${from}〜${to}`, en: `${from}–${to}` };
}

function ageWords(age: Span): Localised {
  if (age.from % 10 === 0 && age.to % 10 === 9) {
    const decades = [...new Set([age.from, age.to - 9])];
    const inEnglish = decades.map((decade) => (decade === 10 ? 'teens' : `${decade}s`));
    return { ja: `${decades.join('〜')}代`, en: inEnglish.join(' to ') };
  }
  const { ja, en } = spanWords(age);
  return { ja: `${ja}歳くらい`, en: `${en} years old` };
}

function heightWords(height: Span): Localised {
  const { ja, en } = spanWords(height);
  return { ja: `身長${ja}cmくらい`, en: `${en} cm tall` };
}

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const listed = (words: string[], language: Language) =>
  capitalised(words.join(language === 'ja' ? '、' : ', '));

function personFacts({ sex, age, ageGroup, height, build }: Person = {}, language: Language): string[] {
  const facts = [
    sex && SEXES[sex],
    age ? ageWords(age) : ageGroup && AGE_GROUPS[ageGroup],
    height && heightWords(height),
    build && BUILDS[build],
  ];
  return facts.flatMap((fact) => fact?.[language] ?? []);
}

function itemWords({ shape, colour }: CatalogueItem, language: Language): string {
  if (!colour) return shape[language];
  const { ja, en } = (shape.slot === 'hair' && colour.ofHair) || colour;
  if (language === 'ja') return `${ja}の${shape.ja}`;
  // English says "short black hair", but "black short-sleeved shirt".
  return shape.en.endsWith(' hair') ? shape.en.replace(/hair$/, `${en} hair`) : `${en} ${shape.en}`;
}

/** "Black hoodie", or 黒のパーカー. */
export function itemName(item: CatalogueItem, language: Language): string {
  return capitalised(itemWords(item, language));
}

/** The stated sex, age, height and build; empty if the report gives none. */
export function describePerson(spec: AvatarSpec, language: Language): string {
  return listed(personFacts(spec.person, language), language);
}

/** All that an avatar stands for, as its screen-reader label. */
export function describeAvatar(spec: AvatarSpec, language: Language): string {
  const words = [
    ...personFacts(spec.person, language),
    ...knownItems(spec).map((item) => itemWords(item, language)),
  ];
  return listed(words, language) || NOT_DESCRIBED[language];
}
