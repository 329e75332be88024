interface Named {
  municipality_code: string;
  name: string;
  /** Counts, from 0, the places that share one name in one municipality. */
  namesake: number;
}

export interface PlaceTables {
  /** `hamlet` is the 小字, and empty in the town's own row. The newest towns have no point yet. */
  towns: Named & { hamlet: string; romaji: string | null; lat: number | null; lng: number | null };
  schools: Named & { lat: number; lng: number };
}
