import { setImmediate } from 'node:timers/promises';
import type { Place } from '@machiakari/core/api/places';
import { haversineKm, type LatLng } from '@machiakari/core/geo';
import { foldTyping } from '@machiakari/core/text';
import { locate } from '../address/locate';
import { matchBlock } from '../address/match-town';
import { liesIn } from '../areas';
import type { Holdings } from '../holdings';
import type { Landmarks } from '../landmarks';
import { spotPlace } from '../place';
import { compileCatalogue, type Entry, type Findable } from './catalogue';
import { searchPostcodes, withoutPostcode } from './postcodes';
import { sensesOf, splitHouseNumber } from './query';

export interface SearchOptions {
  limit: number;
  near?: LatLng;
}

interface Hit {
  target: Findable;
  score: number;
}

/** What is added to an entry's weight. */
const BONUS = {
  wholeName: 30,
  wholeSuffix: 10,
  statedBlock: 6,
  noSuchBlock: -15,
  nextDoor: 24,
  readInParts: -22,
};
/** At this distance a place gets half the bonus of one next door. */
const NEARBY_KM = 25;
/** The last of several words, or the katakana that ends a name such as 六本木ヒルズ. */
const LAST_WORD = /(?<=[ ,、])[^ ,、]*$|(?<=\p{sc=Han}{2})[ァ-ー]+$/u;

export function createSearch(holdings: Holdings, landmarks: Landmarks) {
  const catalogue = compileCatalogue(holdings, landmarks);

  function matches(typed: string): (Hit & { entry: Entry; isWhole: boolean })[] {
    return sensesOf(typed).flatMap(({ key, scope }) =>
      catalogue
        .startingWith(key)
        .filter(
          ({ area, target }) => !scope || scope.some((outer) => outer !== target && liesIn(area, outer)),
        )
        .map((entry) => {
          const isWhole = key.length >= entry.stemLength;
          const hasSuffix = key.length > entry.stemLength && key.length === entry.key.length;
          const bonus =
            (isWhole ? BONUS.wholeName : 0) +
            (hasSuffix ? BONUS.wholeSuffix : 0) +
            (scope ? BONUS.readInParts : 0);
          return {
            entry,
            isWhole,
            target: entry.target,
            score: entry.weight + bonus - entry.stemLength / 100,
          };
        }),
    );
  }

  function addressHits(typed: string): Hit[] {
    const split = splitHouseNumber(typed);
    return (split ? matches(split.names) : []).flatMap(({ target, score, isWhole }) => {
      if (!split || !isWhole || !('town' in target)) return [];
      const [block] = matchBlock([target.town], split.numbers).spots;
      return block
        ? { target: block, score: score + BONUS.statedBlock }
        : { target, score: score + BONUS.noSuchBlock };
    });
  }

  function placeOf(target: Findable): Place {
    if ('town' in target) return spotPlace(target);
    return 'kind' in target ? landmarks.placeOf(target) : holdings.placeOfArea(target);
  }

  function ranked(typed: string, { limit, near }: SearchOptions): Place[] {
    const hits = [...matches(typed), ...addressHits(typed)];
    if (near)
      for (const hit of hits) hit.score += BONUS.nextDoor / (1 + haversineKm(near, hit.target) / NEARBY_KM);
    const best = new Set<Findable>();
    for (const { target } of hits.sort((a, b) => b.score - a.score))
      if (best.add(target).size === limit) break;
    // Room that is left goes to the 丁目 of the best town.
    const town = [...best].find((target) => 'town' in target);
    const blocks =
      town && !town.part && !/\d/.test(typed) ? town.town.parts.filter(({ block }) => block) : [];
    return [...best, ...blocks.sort((a, b) => a.block - b.block)].slice(0, limit).map(placeOf);
  }

  function search(typing: string, options: SearchOptions): Place[] {
    const folded = foldTyping(typing).replace(/\s+/g, ' ');
    const byPostcode = searchPostcodes(holdings, folded, options.limit);
    if (byPostcode) return byPostcode;
    while (catalogue.advance());

    const typed = withoutPostcode(folded);
    const places = ranked(typed, options);
    if (places.length > 0) return places;
    // What is left is an address with more in it than names, or a last word that is not finished.
    const located = locate(holdings, typed, []);
    if (located?.town) return [located];
    const shorter = ranked(typed.replace(LAST_WORD, ''), options);
    return shorter.length > 0 || !located ? shorter : [located];
  }

  async function prepareSearch(): Promise<void> {
    while (catalogue.advance()) await setImmediate();
  }

  return { search, prepareSearch };
}
