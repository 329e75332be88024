import type { Place } from '@machiakari/core/api/places';
import { haversineKm, type LatLng } from '@machiakari/core/geo';
import type { Area } from './areas';
import { smallNumber } from './fold';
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

type Degrees = number | null;
export type TownRow = [name: string, hamlet: string, romaji: string | null, lat: Degrees, lng: Degrees];

export const KYOTO_CITY = '26100';

/** Sakai writes 丁 for 丁目, and some of Sapporo's 丁目 have a north and a south half. */
const BLOCK = /^(.*?)(([二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])丁(?:目[北南]?)?)$/;
const NAMESAKES_APART_KM = 0.6;

/** Gathers one municipality's rows into towns. `spots` are those with a point of their own. */
export function gatherTowns(area: Area, rows: TownRow[]): { towns: Town[]; spots: Spot[] } {
  const towns = new Map<string, Town>();
  const spots: Spot[] = [];
  const unsurveyed: Spot[] = [];
  for (const [fullName, hamlet, romaji, lat, lng] of rows) {
    const [, stem = '', ending = '', number] = BLOCK.exec(hamlet || fullName) ?? [];
    // A hamlet called 二丁目 is its town's second. A town called 大字二丁目 is nobody's.
    const block = number && (hamlet ? !stem : !/^(?:大?字)?$/.test(stem)) ? smallNumber(number) : 0;
    const name = block && stem ? stem : fullName;
    let town = towns.get(name);
    if (!town) towns.set(name, (town = { area, name, romaji: '', own: [], parts: [] }));
    town.romaji ||= romaji ?? '';
    const part = hamlet || (block ? ending : '');
    const spot: Spot = {
      lat: lat ?? NaN,
      lng: lng ?? NaN,
      town,
      part,
      block,
      isHamlet: hamlet !== '',
      place: undefined,
    };
    (lat === null ? unsurveyed : spots).push(spot);
  }
  spots.forEach(joinTown);
  // 大字的場 comes without a reading, but 的場一丁目 has one.
  for (const town of towns.values()) town.romaji ||= towns.get(everydayName(town))?.romaji ?? '';
  const surveyed = [...towns.values()].filter(hasSpots);
  unsurveyed.flatMap((spot) => withParentsPoint(spot, surveyed)).forEach(joinTown);
  return { towns: [...towns.values()].filter(hasSpots), spots };
}

function joinTown(spot: Spot): void {
  (spot.part ? spot.town.parts : spot.town.own).push(spot);
}

function hasSpots({ own, parts }: Town): boolean {
  return own.length + parts.length > 0;
}

/** A town too new to have a point mostly bears the name of the one it was carved from: 美女木北 from 美女木. */
function withParentsPoint(spot: Spot, towns: Town[]): Spot[] {
  const [parent] = towns
    .map((town) => ({ town, stem: town === spot.town ? town.name : everydayName(town).replace(/町$/, '') }))
    .filter(({ town, stem }) => town === spot.town || (stem.length > 1 && spot.town.name.startsWith(stem)))
    .sort((a, b) => b.stem.length - a.stem.length || b.town.own.length - a.town.own.length);
  if (!parent) return [];
  const { lat, lng } = wholeOf(parent.town);
  return [{ ...spot, lat, lng }];
}

/** The spot that stands for the whole town. */
export function wholeOf(town: Town): Spot {
  if (town.own[0]) return town.own[0];
  const { lat, lng } = meanOf(town.parts);
  return { lat, lng, town, part: '', block: 0, isHamlet: false, place: undefined };
}

/** Whether the name is that of several towns in one of Kyoto's wards, too far apart for one to stand for the rest. */
export function isRepeated({ own, area }: Town): boolean {
  if (own.length < 2 || area.city !== KYOTO_CITY) return false;
  return own.some((a) => own.some((b) => haversineKm(a, b) > NAMESAKES_APART_KM));
}

/** The name without the 大字 or 字 that only registers use. */
export function everydayName({ name }: Town): string {
  return name.replace(/^字|大字/, '');
}
