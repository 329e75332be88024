import type { Place } from '@machiakari/core/api/places';
import type { Gazetteer, Within } from '../../../places/gazetteer';
import type { StatedPlace } from '../../reader';
import { municipalitiesServedBy } from '../tokyo-stations';

/** What the sender of a text tells of where it happened. */
export interface Whereabouts extends Within {
  /** The codes of the municipalities that the sender serves, where that is known. */
  served?: string[];
  /** Where somebody lives is the scene, as it is for a missing person. */
  atHome?: boolean;
}

/** A name that stands for an office or a direction, and not for the scene. */
const NOT_THE_SCENE = /^(?:役[所場]|長|職員|民|議|消防|警察|教育|方[面向]|から来)/;
const HOME = /^(?:在住|居住|に住|にお住)/;
/** Stands in for a town's name while the gazetteer has none, so that the import can ask for them. */
const TOWN_LIKE = /^(?![内全のでにはをとやがへ])(?:(?![のでに])[一-龥々ァ-ヶーぁ-ん\d]){1,20}/;

/** In 大和田町浅川河川敷 nothing but the landmark shows where the town's name ends. */
const TOWN_BEFORE_LANDMARK =
  /^[^、。内の]{1,8}?(?:町(?=[^、。]{0,8}(?:河川敷|橋|公園|交差点|通り|街道|駅|学校|団地))|(?=先))/;

const PRECINCT = /((?:[一-龥々ヶ]|(?<=[丸竹光])[のが]){1,6}?)(?:警察)?署の?管内/;

interface Mention {
  place: Place;
  following: string;
}

/** A bare town name that two of the served municipalities share could be either, and is left out. */
function mentionsIn(text: string, { served = [], ...within }: Whereabouts, gazetteer: Gazetteer): Mention[] {
  const scopes =
    served.length > 0 ? served.map((municipalityCode) => ({ ...within, municipalityCode })) : [within];
  // The gazetteer reads past white space, and would join the end of one line to the start of the next.
  const found = scopes.flatMap((scope) => gazetteer.findIn(text.replaceAll('\n', '、'), scope));
  const byStart = new Map<number, Mention | null>();
  for (const { place, start, end } of found.sort((a, b) => a.start - b.start)) {
    const agreed =
      !byStart.has(start) || byStart.get(start)?.place.municipalityCode === place.municipalityCode;
    const following = text.slice(end, end + 20);
    const town = place.town ? undefined : TOWN_BEFORE_LANDMARK.exec(following)?.[0];
    byStart.set(
      start,
      agreed ? { place: (town && gazetteer.locate(place.name + town)) || place, following } : null,
    );
  }
  return [...byStart.values()]
    .filter((mention) => mention !== null)
    .filter(({ place }) => place.municipalityCode);
}

function addressesOf(mentions: Mention[], gazetteer: Gazetteer): string[] {
  const names = mentions.map(({ place, following }) =>
    gazetteer.hasTowns ? place.name : place.name + (TOWN_LIKE.exec(following)?.[0] ?? ''),
  );
  return [...new Set(names)];
}

export function placeAt(addresses: string[]): StatedPlace {
  return addresses.length > 1 ? { address: addresses[0], listed: addresses } : { address: addresses[0] };
}

/** The towns named in the first passage that names any; failing that, its municipalities. */
export function namedAddresses(passages: string[], whereabouts: Whereabouts, gazetteer: Gazetteer): string[] {
  const { atHome } = whereabouts;
  let municipalities: Mention[] = [];
  for (const passage of passages.filter(Boolean)) {
    const mentions = mentionsIn(passage, whereabouts, gazetteer).filter(
      ({ following }) => !NOT_THE_SCENE.test(following) && (atHome || !HOME.test(following)),
    );
    const towns = mentions.filter(({ place }) => place.town);
    if (towns.length > 0) return addressesOf(towns, gazetteer);
    if (municipalities.length > 0 || mentions.length === 0) continue;
    municipalities = mentions;
    const served = new Set(mentions.map(({ place }) => place.municipalityCode ?? ''));
    whereabouts = { served: [...served].slice(0, 5) };
  }
  return addressesOf(municipalities, gazetteer);
}

/** What 川口警察署管内 can be known to hold: in Tokyo the station's area, elsewhere the city that it is named after. */
function precinctIn(text: string, prefecture: string, gazetteer: Gazetteer): string[] {
  const station = PRECINCT.exec(text)?.[1];
  if (!station) return [];
  if (prefecture === '東京都') return municipalitiesServedBy(`${station}警察署`);
  const code = gazetteer.locate(
    `${prefecture}${station.replace(/(?:[東西南北]|中央)$/, '')}市`,
  )?.municipalityCode;
  return code ? [code] : [];
}

/** A text that names no place is about all that its sender serves. */
export function readPlace(passages: string[], whereabouts: Whereabouts, gazetteer: Gazetteer): StatedPlace {
  const { prefecture, municipalityCode } = whereabouts;
  let { served = [] } = whereabouts;
  if (served.length === 0 && prefecture && !municipalityCode)
    served = precinctIn(passages.join('\n'), prefecture, gazetteer);
  const named = namedAddresses(passages, { ...whereabouts, served }, gazetteer);
  const addresses =
    named.length > 0 ? named : served.flatMap((code) => gazetteer.municipality(code)?.name ?? []);
  return addresses.length > 0 ? placeAt(addresses) : { prefecture, municipalityCode };
}
