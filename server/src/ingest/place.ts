import { LOCATION_PRECISIONS, type ListedTown, type LocationPrecision } from '@machiakari/core/api/incidents';
import type { Place } from '@machiakari/core/api/places';
import { bboxHolds, JAPAN_BBOX, type LatLng } from '@machiakari/core/geo';
import type { Gazetteer } from '../places/gazetteer';
import { quote } from './bad-row';
import type { StatedPlace } from './reader';

export interface Placement {
  spot: LatLng;
  precision: LocationPrecision;
  /** The municipality, or the town if the source names one. A town is never guessed from a coordinate. */
  area: Place;
  towns?: ListedTown[];
}

/** Puts what a source says on the map, no more precisely than it says it. Null without at least a municipality. */
export function place(stated: StatedPlace, gazetteer: Gazetteer): Placement | null {
  if (stated.listed?.length) {
    const placement = placeListed(
      stated.listed.flatMap((address) => gazetteer.locate(address, stated) ?? []),
    );
    if (placement) return placement;
  }
  const named = namedArea(stated, gazetteer);
  const placement =
    (stated.point && placePoint(stated.point, named, gazetteer)) ?? (named && placeArea(named));
  return placement && stated.precision ? capped(placement, stated.precision, gazetteer) : placement;
}

function namedArea(stated: StatedPlace, gazetteer: Gazetteer): Place | null {
  const { address, municipalityCode, prefecture } = stated;
  const located = address ? gazetteer.locate(address, stated) : null;
  if (located?.municipalityCode) return located;
  const coded = municipalityCode ? gazetteer.municipality(municipalityCode) : null;
  return coded ?? located ?? (prefecture ? gazetteer.locate(prefecture) : null);
}

function placeArea(area: Place): Placement | null {
  return area.municipalityCode ? { spot: area, precision: area.town ? 'town' : 'city', area } : null;
}

/** A mistyped digit moves a point by many kilometres, so one that contradicts the named area is not believed. */
function placePoint(spot: LatLng, named: Place | null, gazetteer: Gazetteer): Placement | null {
  if (!bboxHolds(JAPAN_BBOX, spot)) return null;
  if (named?.municipalityCode)
    return gazetteer.couldHold(named.municipalityCode, spot)
      ? { spot, precision: 'point', area: named }
      : null;
  const near = gazetteer.nearest(spot, { prefecture: named?.prefecture });
  return near && { spot, precision: 'point', area: municipalityOf(near, gazetteer) };
}

function municipalityOf(area: Place, gazetteer: Gazetteer): Place {
  return gazetteer.municipality(area.municipalityCode ?? '') ?? area;
}

function capped(placement: Placement, precision: LocationPrecision, gazetteer: Gazetteer): Placement {
  if (LOCATION_PRECISIONS.indexOf(precision) <= LOCATION_PRECISIONS.indexOf(placement.precision))
    return placement;
  const area = precision === 'city' ? municipalityOf(placement.area, gazetteer) : placement.area;
  return { spot: placement.precision === 'point' ? placement.spot : area, precision, area };
}

/** Drawn at the first of the towns, or of the municipalities where the list has nothing finer. */
function placeListed(found: Place[]): Placement | null {
  const hasTown = found.some(({ town }) => town);
  const finest = found.filter((area) => (hasTown ? area.town : area.municipalityCode));
  const areas = [...new Map(finest.map((area) => [`${area.municipalityCode}${area.town}`, area])).values()];
  const placement = areas[0] ? placeArea(areas[0]) : null;
  if (!placement || areas.length === 1) return placement;

  const towns = areas.map(({ municipality, town, nameEn, lat, lng }) =>
    town && municipality === placement.area.municipality
      ? { name: town, nameEn: nameEn.split(',')[0]!, lat, lng }
      : { name: `${municipality}${town ?? ''}`, nameEn, lat, lng },
  );
  return { ...placement, towns };
}

/** Whether the source says more of the place than its municipality, though nothing finer was found. */
export function namesTown(
  { address, listed = [], precision }: StatedPlace,
  placement: Placement,
  gazetteer: Gazetteer,
): boolean {
  if (placement.precision !== 'city' || precision === 'city') return false;
  return [...(address ? [address] : []), ...listed].some((text) => {
    const { municipality } =
      gazetteer.locate(text, { prefecture: placement.area.prefecture }) ?? placement.area;
    return !text.replace(/(内|全域|\s)+$/, '').endsWith(municipality?.slice(-2) ?? '');
  });
}

export function whyUnplaced({ address, listed, point }: StatedPlace): string {
  const text = address || listed?.[0];
  if (text)
    return `${quote(text)} names no municipality, or one of several: add the prefecture and municipality`;
  return point ? `latitude ${point.lat}, longitude ${point.lng} is not in Japan` : 'it names no place';
}
