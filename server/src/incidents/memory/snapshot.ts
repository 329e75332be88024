import type { TimePrecision, ListedTown } from '@machiakari/core/api/incidents';
import type { Day } from './days';
import type { Dictionary } from './dictionary';

export interface Sort {
  category: string;
  attributes: string[];
  sourceId: number;
  timePrecision: TimePrecision;
}

export interface Whereabouts {
  municipalityCode: string;
  town: string | null;
  towns: ListedTown[];
  /** Folded, for keywords. */
  address: string;
}

/** They only grow, so one snapshot hands them on to the next. */
export interface Dictionaries {
  sorts: Dictionary<Sort>;
  places: Dictionary<Whereabouts>;
  /** Avatar item ids; null where nobody is described. */
  outfits: Dictionary<string[] | null>;
  /** Title and summary, folded. */
  texts: Dictionary<string>;
}

/** Every incident that is not withdrawn, as of one import. It never changes, so a search may pause over it. */
export interface Snapshot extends Dictionaries {
  seq: number;
  /** Newest first. */
  days: readonly Day[];
}
