import type { Place } from '@machiakari/core/api/places';
import { liesIn, type Area } from '../areas';
import { spotPlace } from '../place';
import { municipalityNames, prefectureNames } from './area-names';
import { matchTown, type Reading } from './match-town';

export interface AddressMatch {
  /** Null if the words could mean any of several places. */
  place: Place | null;
  /** Where it ends in the text as written. */
  end: number;
}

function areaMatch({ holdings, folded }: Reading, area: Area | undefined, position: number): AddressMatch {
  return { place: area ? holdings.placeOfArea(area) : null, end: (folded.offsets[position - 1] ?? 0) + 1 };
}

/** A town of any of these areas, named without them. */
export function matchTownIn(reading: Reading, areas: Area[], start: number): AddressMatch | undefined {
  for (const area of areas) {
    const match = matchTown(reading, area, start);
    if (match?.spot) return { place: spotPlace(match.spot), end: match.end };
  }
  return undefined;
}

/** Whether a town of the scope reads better than a full address. Within 小平市, 小川町 is its town, not Saitama's. */
export function townWins(town: AddressMatch, full: AddressMatch | undefined, [area]: Area[]): boolean {
  if (full?.end !== town.end) return town.end > (full?.end ?? 0);
  return area?.parent !== undefined && full.place?.municipalityCode !== area.code;
}

/** Of municipalities that share a name: those in the scope, else those of its prefecture, else all. */
function likeliest(namesakes: readonly Area[][], scope: Area[]): readonly Area[][] {
  if (namesakes.length === 1) return namesakes;
  for (let outer = scope[0]; outer; outer = outer.parent) {
    const around = outer;
    const inside = namesakes.filter((areas) => areas.some((area) => liesIn(area, around)));
    if (inside.length > 0) return inside;
  }
  return namesakes;
}

function matchMunicipality(
  reading: Reading,
  start: number,
  scope: Area[],
  prefecture?: Area,
): AddressMatch | undefined {
  for (const { items, end } of municipalityNames().at(reading.folded.key, start)) {
    const possible = prefecture
      ? items.filter((areas) => areas.some((area) => liesIn(area, prefecture)))
      : items;
    if (possible.length === 0) continue;
    const candidates = likeliest(possible, scope);
    // The town tells 府中市 in Tokyo from 府中市 in Hiroshima.
    const [town, rival] = candidates
      .map((areas) => matchTownIn(reading, areas, end))
      .filter((match) => match !== undefined)
      .sort((a, b) => b.end - a.end);
    if (town) return rival?.end === town.end ? { place: null, end: town.end } : town;
    return areaMatch(reading, candidates.length === 1 ? candidates[0]?.[0] : undefined, end);
  }
  return undefined;
}

/** The address that opens with a prefecture or a municipality at `start` of the key. */
export function matchAddress(reading: Reading, start: number, scope: Area[]): AddressMatch | undefined {
  const [named] = prefectureNames().at(reading.folded.key, start);
  const prefecture = named?.items[0];
  if (!named || !prefecture) return matchMunicipality(reading, start, scope);
  // Without its 県, a prefecture's name more often starts that of a city: 鹿児島市.
  if (named.end - start < prefecture.name.length)
    return (
      matchMunicipality(reading, start, scope) ?? matchMunicipality(reading, named.end, scope, prefecture)
    );
  const match = matchMunicipality(reading, named.end, scope, prefecture);
  return match?.place ? match : areaMatch(reading, prefecture, named.end);
}
