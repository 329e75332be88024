import type { Place } from '@machiakari/core/api/places';
import { areaOf, liesIn, type Area } from '../areas';
import { fold } from '../fold';
import type { Holdings } from '../holdings';
import { matchAddress, matchTownIn, townWins, type AddressMatch } from './match-address';
import type { Reading } from './match-town';

const LONGEST_ADDRESS = 200;
const PREAMBLE = /^[\s・･「『(（"']*(?:日本国?[、,\s]+)?(?:〒?\s*[0-9０-９]{3}[-‐−ー－]?[0-9０-９]{4})?/;
/** In Hokkaido people write 北1西2 for 北1条西2丁目. */
const MISSING_JO = /(?<=[北南][0-9０-９]{1,2})(?=[東西][0-9０-９])/;

function areaNamedBy(match: AddressMatch | undefined): Area | undefined {
  return match?.place ? areaOf(match.place.municipalityCode ?? match.place.prefectureCode) : undefined;
}

/** Tables often repeat in one column what another has said: 山口県 + 山口市 + 山口市阿東. */
function matchRepeating(reading: Reading, start: number, scope: Area[]): AddressMatch | undefined {
  const match = matchAddress(reading, start, scope);
  const area = areaNamedBy(match);
  if (!match || !area || match.place?.town) return match;
  const next = reading.folded.offsets.findIndex((offset) => offset >= match.end);
  const again = matchRepeating(reading, next, [area]);
  const inner = areaNamedBy(again);
  return inner && liesIn(inner, area) ? again : match;
}

export function locate(holdings: Holdings, address: string, scope: Area[]): Place | null {
  const text = address.slice(0, LONGEST_ADDRESS).replace(PREAMBLE, '').replace(MISSING_JO, '条');
  const reading = { holdings, folded: fold(text) };
  const full = matchRepeating(reading, 0, scope);
  if (full?.place?.town) return full.place;
  const town = matchTownIn(reading, scope, 0);
  if (town && townWins(town, full, scope)) return town.place;

  const [hinted] = scope;
  const stated = areaNamedBy(full);
  // A far municipality's name alone, such as 大和町, is more likely a local town that the gazetteer lacks.
  const overrules =
    stated &&
    hinted &&
    !liesIn(hinted, stated) &&
    (stated.prefectureName === hinted.prefectureName || text.includes(stated.prefectureName));
  return hinted?.parent && !overrules ? holdings.placeOfArea(hinted) : (full?.place ?? null);
}
