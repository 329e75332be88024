import { kanji2number } from '@geolonia/japanese-numeral';
import type { Place } from '@machiakari/core/api/places';
import { haversineKm, type LatLng } from '@machiakari/core/geo';
import type { Area } from './areas';
import { meanOf } from './points';

/** A named point: a whole town, one of its 丁目, or one of its hamlets (小字). */
export interface Spot extends LatLng {
  town: Town;
  /** What follows the town's name: 二丁目, or the hamlet's name. Empty for the town itself. */
  part: string;
  /** The number of a 丁目, else 0. */
  block: number;
  isHamlet: boolean;
  place: Place | undefined;
}

/** A town with all its parts: 西新宿. */
export interface Town {
  area: Area;
  name: string;
  romaji: string;
  /** The town's own rows. One that is split into 丁目 has none, and Kyoto has several under one name. */
  own: Spot[];
  parts: Spot[];
}

export type TownRow = [name: string, hamlet: string, romaji: string | null, lat: number, lng: number];

/** Sakai writes 丁 for 丁目, and some of Sapporo's 丁目 have a north and a south half. */
const BLOCK = /^(.*?)(([二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])丁(?:目[北南]?)?)$/;
const NAMESAKES_APART_KM = 0.6;

/** Gathers one municipality's rows into towns. */
export function gatherTowns(area: Area, rows: TownRow[]): { towns: Town[]; spots: Spot[] } {
  const towns = new Map<string, Town>();
  const spots = rows.map(([fullName, hamlet, romaji, lat, lng]) => {
    const [, stem, ending = '', number] = BLOCK.exec(hamlet || fullName) ?? [];
    // Where a 丁目 is filed as a hamlet, it is the whole of the hamlet's name.
    const block = number && (hamlet ? !stem : stem) ? kanji2number(number) : 0;
    const name = block && stem ? stem : fullName;
    let town = towns.get(name);
    if (!town) towns.set(name, (town = { area, name, romaji: '', own: [], parts: [] }));
    town.romaji ||= romaji ?? '';
    const part = hamlet || (block ? ending : '');
    const spot: Spot = { lat, lng, town, part, block, isHamlet: hamlet !== '', place: undefined };
    (part ? town.parts : town.own).push(spot);
    return spot;
  });
  return { towns: [...towns.values()], spots };
}

/** The spot that stands for the whole town. */
export function wholeOf(town: Town): Spot {
  if (town.own[0]) return town.own[0];
  const { lat, lng } = meanOf(town.parts);
  return { lat, lng, town, part: '', block: 0, isHamlet: false, place: undefined };
}

/** Whether the name belongs to several towns of one municipality, too far apart for one to stand for the rest. */
export function isRepeated({ own }: Town): boolean {
  return own.length > 1 && own.some((a) => own.some((b) => haversineKm(a, b) > NAMESAKES_APART_KM));
}

/** The name without the 大字 or 字 that only registers use. */
export function everydayName({ name }: Town): string {
  return name.replace(/^字|大字/, '');
}
