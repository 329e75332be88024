import type { Place } from '@machiakari/core/api/places';
import { areasOf, type Area } from '../areas';
import { fold } from '../fold';
import type { Holdings } from '../holdings';
import { matchAddress, matchTownIn, townWins, type AddressMatch } from './match-address';
import type { Reading } from './match-town';

export interface Mention {
  place: Place;
  start: number;
  end: number;
}

const MID_WORD = /(?<![市区町村]内)(?<=[\p{sc=Han}\p{sc=Katakana}ー\d０-９])/uy;
const SHORTEST_SURE_NAME = 3;

function matchMention(reading: Reading, position: number, scope: Area[]): AddressMatch | undefined {
  const { text, offsets } = reading.folded;
  const start = offsets[position] ?? 0;
  const full = matchAddress(reading, position, scope);
  MID_WORD.lastIndex = start;
  // 観光市場 does not mention 光市.
  if (MID_WORD.test(text)) return full && full.end - start >= SHORTEST_SURE_NAME ? full : undefined;

  const bare = matchTownIn(reading, scope, position);
  if (!bare || !townWins(bare, full, scope)) return full;
  // Many towns are named with everyday words, and the wider the scope, the more of them there are.
  const words = text.slice(start, bare.end);
  return (scope[0]?.parent ? words.length > 1 : words.includes('丁目')) ? bare : full;
}

export function findInText(holdings: Holdings, text: string, hinted: Area[]): Mention[] {
  const reading = { holdings, folded: fold(text), isProse: true };
  const mentions: Mention[] = [];
  let scope = hinted;
  let readUpTo = 0;
  reading.folded.offsets.slice(0, -1).forEach((start, position) => {
    if (start < readUpTo) return;
    const match =
      matchMention(reading, position, scope) ??
      (scope === hinted ? undefined : matchMention(reading, position, hinted));
    readUpTo = match?.end ?? start + 1;
    if (!match?.place) return;
    mentions.push({ place: match.place, start, end: match.end });
    // In 新宿区西新宿、北新宿 the second town is in the municipality of the first.
    if (match.place.municipalityCode) scope = areasOf(match.place.municipalityCode);
  });
  return mentions;
}
