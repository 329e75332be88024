interface NamedPoints {
  municipality_code: string;
  name: string;
  /** Counts, from 0, the places that share one name in one municipality. */
  namesake: number;
  lat: number;
  lng: number;
}

export interface PlaceTables {
  /** `hamlet` is the 小字, and empty in the town's own row. */
  towns: NamedPoints & { hamlet: string; romaji: string | null };
  schools: NamedPoints;
}
