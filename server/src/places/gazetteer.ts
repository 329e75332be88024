import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';

/** What is already known of where an address lies. It settles names that several places share. */
export interface Within {
  /** A name such as 東京都. */
  prefecture?: string;
  /** The five JIS digits. */
  municipalityCode?: string;
}

/** Japan's place names, held in memory. */
export interface Gazetteer {
  /** Whether `gazetteer import` has added towns. */
  readonly hasTowns: boolean;
  /**
   * The finest place that an address surely names: a town, else its municipality, else its prefecture. Null if it
   * names none, or could be one of several.
   */
  locate(address: string, within?: Within): Place | null;
  /** Every address in running text, in order, with the offsets at which it stands. */
  findIn(text: string, within?: Within): { place: Place; start: number; end: number }[];
  municipality(code: string): Place | null;
  /** The nearest town (or municipality, while there are no towns). Null for a point far from all of them. */
  nearest(point: LatLng, within?: Within): Place | null;
  /** False only for a point that cannot lie in that municipality. */
  couldHold(municipalityCode: string, point: LatLng): boolean;
  /** Candidates for what someone is typing, best first. */
  search(typed: string, options: { limit: number; near?: LatLng }): Place[];
}
