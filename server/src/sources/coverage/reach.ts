import type { Localised } from '@machiakari/core/language';
import { areaOf, cityOfWard, liesIn, type Area } from '../../places/areas';
import type { Holdings } from './holdings';

/** The prefectures and municipalities that a source reports on. */
export type Reach = Area[] | 'nation';

const PREFECTURES = 47;
/** A city's feed mentions its neighbours now and then. Records in this many are a prefecture's. */
const WIDESPREAD = { least: 4, share: 0.25 };

/** For a source that does not say what it reports on: judged by where its records lie. */
export function reachOfRecords({ municipality, prefectures }: Holdings): Reach {
  if (prefectures >= PREFECTURES) return 'nation';
  const byPrefecture = new Map<Area, Set<Area>>();
  for (const { value } of municipality) {
    const city = areaOf(cityOfWard(value) ?? value);
    if (city?.parent)
      byPrefecture.set(city.parent, (byPrefecture.get(city.parent) ?? new Set<Area>()).add(city));
  }
  return [...byPrefecture]
    .flatMap(([prefecture, cities]) =>
      cities.size >= Math.max(WIDESPREAD.least, prefecture.children.length * WIDESPREAD.share)
        ? prefecture
        : [...cities],
    )
    .sort((a, b) => a.code.localeCompare(b.code));
}

/** From a definition's `area`. */
export function reachOfCode(code: string): Reach {
  const area = areaOf(code);
  return area ? [area] : 'nation';
}

/** Whether it takes in any of the area with this code, or of the country if there is none. */
export function touches(reach: Reach, code: string | undefined): boolean {
  const area = areaOf(code ?? '');
  return reach === 'nation' || reach.some((one) => !area || liesIn(area, one) || liesIn(one, area));
}

export function reachInWords(reach: Reach): Localised {
  const [first, ...others] = reach === 'nation' ? [] : reach;
  if (!first) return { ja: '全国', en: 'All of Japan' };
  const [ja, en] = [first.municipalityName ?? first.name, first.label];
  if (others.length === 0) return { ja, en };
  return { ja: `${ja}ほか${others.length}地域`, en: `${en} and ${others.length} more` };
}
