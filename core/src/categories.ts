import type { Localised } from './language';

export const CATEGORY_FAMILIES = [
  'people',
  'sexual',
  'violence',
  'property',
  'emergency',
  'nature',
  'daily',
] as const;
export type CategoryFamily = (typeof CATEGORY_FAMILIES)[number];

interface CategoryFacts extends Localised {
  family: CategoryFamily;
}

const CATEGORIES = {
  suspicious_person: { family: 'people', ja: '不審者', en: 'Suspicious person' },
  child_approach: { family: 'people', ja: '子どもへの声かけ', en: 'Approach to a child' },
  groping: { family: 'sexual', ja: '痴漢', en: 'Groping' },
  peeping: { family: 'sexual', ja: 'のぞき', en: 'Peeping' },
  covert_filming: { family: 'sexual', ja: '盗撮', en: 'Covert filming' },
  adult_entertainment: { family: 'sexual', ja: '風俗・売春', en: 'Adult entertainment' },
  assault: { family: 'violence', ja: '暴行・暴力', en: 'Assault' },
  weapons: { family: 'violence', ja: '凶器・武器', en: 'Weapons' },
  robbery: { family: 'violence', ja: '強盗・脅迫', en: 'Robbery or threats' },
  drugs: { family: 'violence', ja: '薬物', en: 'Drugs' },
  snatch_theft: { family: 'property', ja: 'ひったくり', en: 'Snatch theft' },
  theft: { family: 'property', ja: '窃盗', en: 'Theft' },
  trespass: { family: 'property', ja: '住居侵入', en: 'Trespass' },
  property_damage: { family: 'property', ja: '器物損壊', en: 'Property damage' },
  traffic: { family: 'emergency', ja: '交通', en: 'Traffic' },
  fire: { family: 'emergency', ja: '火災', en: 'Fire' },
  weather_disaster: { family: 'nature', ja: '気象・災害', en: 'Weather or disaster' },
  emergency_dispatch: { family: 'emergency', ja: '緊急出動', en: 'Emergency dispatch' },
  animal_sighting: { family: 'nature', ja: '動物の出没', en: 'Animal sighting' },
  missing_person: { family: 'people', ja: '行方不明', en: 'Missing person' },
  fraud: { family: 'property', ja: '詐欺・なりすまし', en: 'Fraud' },
  nuisance: { family: 'daily', ja: '迷惑行為', en: 'Nuisance' },
  child_harm: { family: 'people', ja: '子どもの被害', en: 'Harm to a child' },
  injury: { family: 'emergency', ja: '負傷', en: 'Injury' },
  death: { family: 'emergency', ja: '死亡', en: 'Death' },
  illness_hygiene: { family: 'daily', ja: '病気・衛生', en: 'Illness or hygiene' },
  daily_life: { family: 'daily', ja: '生活', en: 'Daily life' },
} as const satisfies Record<string, CategoryFacts>;

const OTHER: CategoryFacts = { family: 'daily', ja: 'その他', en: 'Other' };

export type CategoryCode = keyof typeof CATEGORIES;

/** The codes that this release knows, in the order in which they are listed to people. */
export const CATEGORY_CODES = Object.keys(CATEGORIES) as CategoryCode[];

export function isCategoryCode(code: string): code is CategoryCode {
  return Object.hasOwn(CATEGORIES, code);
}

/** A server may be newer than the app, so a code that is unknown here reads as "Other". */
export function categoryOf(code: string): CategoryFacts {
  return isCategoryCode(code) ? CATEGORIES[code] : OTHER;
}
