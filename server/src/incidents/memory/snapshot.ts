import type { TimePrecision } from '@machiakari/core/api/incidents';
import type { Day } from './days';
import type { Dictionary } from './dictionary';
import type { Lists } from './lists';
import type { Texts } from './texts';

export interface Kind {
  category: string;
  sourceId: number;
  timePrecision: TimePrecision;
}

/**
 * Every incident that is not withdrawn, as of one import. Its days never change, so a search may pause over them.
 * The rest says what their codes mean. It only grows, and one snapshot hands it on to the next.
 */
export interface Snapshot {
  seq: number;
  /** Newest first. */
  days: readonly Day[];
  kinds: Dictionary<Kind>;
  attributeSets: Dictionary<string[]>;
  places: Dictionary<{ municipalityCode: string; town: string | null }>;
  /** Under the codes of `places`. */
  addresses: Texts;
  /** Title and summary. */
  texts: Texts;
  /** The latitude and longitude of one listed town after another. */
  listings: Lists;
  /** Codes of `items`. */
  outfits: Lists;
  items: Dictionary<string>;
}
