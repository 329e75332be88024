import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { LatLng } from '@machiakari/core/geo';
import type { Position } from 'geojson';
import { lazyPer } from './lazy';

export interface BundledArea extends LatLng {
  /** Two JIS digits for a prefecture, five for a municipality or ward. */
  code: string;
  /** Its own name alone: 中区, not 横浜市中区. */
  name: string;
  kana: string;
  county?: string;
  /** For a ward, the code of its designated city. */
  city?: string;
  population: number;
}

export interface BundledStation extends LatLng {
  name: string;
  /** In kana, the likeliest first. */
  readings: string[];
  municipalityCode: string;
  lines: number;
}

/** The files in server/data, which `npm run build:gazetteer -w server` writes. */
export interface Bundles {
  areas: BundledArea[];
  stations: BundledStation[];
  /** A tower's postcodes, one for each floor, are listed as the five digits that they share. */
  postcodes: [postcode: string, municipalityCode: string, town: string][];
  /** Kana for the parts that place names are made of. */
  readings: [name: string, kana: string][];
  outlines: { land: Position[][][]; borders: Position[][]; railways: Position[][] };
}

export function bundlePath(name: keyof Bundles): URL {
  return new URL(`../../data/${name}.json.gz`, import.meta.url);
}

const read = lazyPer((name: keyof Bundles): unknown =>
  JSON.parse(gunzipSync(readFileSync(bundlePath(name))).toString()),
);

export function bundled<Name extends keyof Bundles>(name: Name): Bundles[Name] {
  return read(name) as Bundles[Name];
}
