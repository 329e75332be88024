import { bundled, type BundledArea } from './bundle';
import { presentCodes } from './former-areas';
import { lazy } from './lazy';
import { capitalise, romanise } from './romaji';

/** A prefecture, a municipality, or a ward of a designated city. */
export interface Area extends BundledArea {
  parent: Area | undefined;
  children: Area[];
  prefectureName: string;
  /** As in an address: 横浜市中区, 蔵王町. Null for a prefecture. */
  municipalityName: string | null;
  /** Without the closing 県, 市, 区 and the like. */
  stem: { name: string; kana: string };
  /** Its own name in English, and that followed by the names of what holds it. */
  label: string;
  nameEn: string;
}

const SUFFIX_KANA: Record<string, RegExp> = {
  都: /と$/,
  府: /ふ$/,
  県: /けん$/,
  市: /し$/,
  区: /く$/,
  町: /(ちょう|まち)$/,
  村: /(そん|むら)$/,
};

const RANKS: Record<string, string> = { 町: ' Town', 村: ' Village' };

/** Kana does not show where a long vowel ends and the next word begins. */
const IRREGULAR_LABELS: Record<string, string> = {
  真岡市: 'Moka',
  邑楽町: 'Ora',
  小海町: 'Koumi',
  甲良町: 'Kora',
  箕面市: 'Minoh',
  豊後大野市: 'Bungo-ono',
};

const byCode = lazy(() => {
  const areas = new Map<string, Area>();
  // The file is in order of code, which puts every area after the one that holds it.
  for (const row of bundled('areas')) {
    const { code, name, kana, city } = row;
    const parent = areas.get(city ?? code.slice(0, 2));
    const suffix = SUFFIX_KANA[name.slice(-1)];
    const stem = suffix ? { name: name.slice(0, -1), kana: kana.replace(suffix, '') } : { name, kana };
    const label = (IRREGULAR_LABELS[name] ?? capitalise(romanise(stem.kana))) + (city ? ' Ward' : '');
    const rank = RANKS[name.slice(-1)] ?? (label === parent?.label ? ' City' : '');
    const area: Area = {
      ...row,
      parent,
      children: [],
      prefectureName: parent?.prefectureName ?? name,
      municipalityName: parent ? (parent.municipalityName ?? '') + name : null,
      stem,
      label,
      nameEn: parent ? `${label}${rank}, ${parent.nameEn}` : label,
    };
    parent?.children.push(area);
    areas.set(code, area);
  }
  return areas;
});

export const allAreas = lazy(() => [...byCode().values()]);

/** The area with this code, or the one that has taken its place. */
export function areaOf(code: string): Area | undefined {
  return byCode().get(code) ?? areasOf(code)[0];
}

/** The same, with every successor of an area that was split. */
export function areasOf(code: string): Area[] {
  return presentCodes(code)
    .map((present) => byCode().get(present))
    .filter((area) => area !== undefined);
}

export function liesIn(area: Area, outer: Area): boolean {
  return area === outer || area.parent === outer || area.parent?.parent === outer;
}

/** The areas in this one that towns belong to: wards, and municipalities that have none. */
export function smallestAreasIn(area: Area): Area[] {
  return area.children.length > 0 ? area.children.flatMap(smallestAreasIn) : [area];
}

/** The code of the designated city that a ward is part of: 横浜市 for 横浜市中区. Tokyo's 23 wards have none. */
export function cityOfWard(code: string): string | null {
  return areaOf(code)?.city ?? null;
}

/** The codes of a designated city's wards. Empty for any other municipality. */
export function wardsOfCity(code: string): string[] {
  return areaOf(code)?.children.map((ward) => ward.code) ?? [];
}
