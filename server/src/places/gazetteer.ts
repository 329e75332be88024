import { createHash } from 'node:crypto';
import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import { scopeOf, type Within } from './address/area-names';
import { findInText, type Mention } from './address/find-in-text';
import { locate } from './address/locate';
import { allAreas, areaOf } from './areas';
import { holdImported, type Imported } from './holdings';
import { gatherLandmarks } from './landmarks';
import { lazy } from './lazy';
import type { Tile } from './map/tile';
import { cacheTiles } from './map/tile-cache';
import { surveyNearby } from './nearby';
import { createSearch, type SearchOptions } from './search/search';

export type { Within };

/** Japan's place names, held in memory. The places that it returns are shared: do not change them. */
export interface Gazetteer {
  /** Whether `gazetteer import` has added towns. */
  readonly hasTowns: boolean;
  /**
   * The finest place that an address surely names: a town, else its municipality, else its prefecture. Null if it
   * names none, or could be one of several. Within a municipality, the address may start at the town.
   */
  locate(address: string, within?: Within): Place | null;
  /** Every address in running text, in order, with the offsets at which it stands. */
  findIn(text: string, within?: Within): Mention[];
  /** By its five JIS digits. A former code gives the municipality or ward that has taken its place. */
  municipality(code: string): Place | null;
  prefectures(): Place[];
  /** A prefecture's municipalities, with a designated city as one; or that city's wards. */
  municipalitiesOf(code: string): Place[];
  /** The nearest town (or municipality, while there are no towns). Null for a point far from all of them. */
  nearest(point: LatLng, within?: Within): Place | null;
  /** False only for a point that cannot lie in that municipality. */
  couldHold(municipalityCode: string, point: LatLng): boolean;
  /** Candidates for what someone is typing, best first. */
  search(typed: string, options: SearchOptions): Place[];
  /** Does the first search's indexing in short turns, so that a server keeps answering meanwhile. */
  prepareSearch(): Promise<void>;
  /** A vector tile of the browser's base map. */
  mapTile(tile: Tile): Promise<Buffer>;
  /** Changes with what has been imported, so that browsers let go of the tiles that they have kept. */
  edition(): string;
}

export function createGazetteer(imported: Imported): Gazetteer {
  const holdings = holdImported(imported);
  const landmarks = gatherLandmarks(holdings);
  const { nearest, couldHold } = surveyNearby(holdings);
  const { hasTowns, placeOfArea } = holdings;

  return {
    hasTowns,
    locate: (address, within) => locate(holdings, address, scopeOf(within)),
    findIn: (text, within) => findInText(holdings, text, scopeOf(within)),
    municipality(code) {
      const area = areaOf(code);
      return area?.parent ? placeOfArea(area) : null;
    },
    prefectures: () =>
      allAreas()
        .filter(({ parent }) => !parent)
        .map(placeOfArea),
    municipalitiesOf: (code) => areaOf(code)?.children.map(placeOfArea) ?? [],
    nearest: (point, within) => nearest(point, scopeOf(within)),
    couldHold,
    ...createSearch(holdings, landmarks),
    mapTile: cacheTiles(holdings, landmarks),
    edition: lazy(() => {
      const hash = createHash('sha1');
      for (const rows of [...imported.towns.values(), ...imported.schools.values()]) hash.update(rows);
      return hash.digest('hex').slice(0, 8);
    }),
  };
}
