import type { Place } from '@machiakari/core/api/places';
import { areasOf, liesIn, type Area } from '../areas';
import { fold } from '../fold';
import type { Holdings } from '../holdings';
import { matchAddress, matchTownIn, type AddressMatch, type Reading } from './match-address';

const LONGEST_ADDRESS = 200;
const PREAMBLE = /^[\s・･「『(（"']*(?:日本国?[、,\s]+)?(?:〒?\s*[0-9０-９]{3}[-‐−ー－]?[0-9０-９]{4})?/;

/** Tables often repeat in one column what another has said: 山口県 + 山口市 + 山口市阿東. */
function matchRepeating(reading: Reading, start: number, scope: Area[]): AddressMatch | undefined {
  const match = matchAddress(reading, start, scope);
  if (!match?.place || match.place.town) return match;
  const [area] = areasOf(match.place.municipalityCode ?? match.place.prefectureCode);
  const next = reading.folded.offsets.findIndex((offset) => offset >= match.end);
  const again = area && matchRepeating(reading, next, [area]);
  const inner = areasOf(again?.place?.municipalityCode ?? '')[0];
  return area && inner && liesIn(inner, area) ? again : match;
}

export function locate(holdings: Holdings, address: string, scope: Area[]): Place | null {
  const reading = { holdings, folded: fold(address.slice(0, LONGEST_ADDRESS).replace(PREAMBLE, '')) };
  const [hinted] = scope;
  const full = matchRepeating(reading, 0, scope);
  if (!hinted || (full && !hinted.parent)) return full?.place ?? null;

  // Within 千葉市, 栄町 is the town of that name and not the municipality.
  const bare = matchTownIn(reading, scope, 0);
  const namesScope = full?.place?.municipalityCode === hinted.code;
  if (bare && (!full || bare.end > full.end || (bare.end === full.end && !namesScope))) return bare.place;
  if (!hinted.parent) return null;
  const [stated] = areasOf(full?.place?.municipalityCode ?? full?.place?.prefectureCode ?? '');
  const addsNothing = !stated || (!full?.place?.town && liesIn(hinted, stated));
  return addsNothing ? holdings.placeOfArea(hinted) : (full?.place ?? null);
}
