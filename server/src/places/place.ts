import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import type { Area } from './areas';
import { spotLabel } from './english';
import type { Spot } from './towns';

export function areaPlace(area: Area, { lat, lng }: LatLng): Place {
  return {
    name: area.prefectureName + (area.municipalityName ?? ''),
    nameEn: area.nameEn,
    kind: area.parent ? 'municipality' : 'prefecture',
    prefecture: area.prefectureName,
    prefectureCode: area.code.slice(0, 2),
    municipality: area.municipalityName,
    municipalityCode: area.parent ? area.code : null,
    town: null,
    lat,
    lng,
  };
}

export function spotPlace(spot: Spot): Place {
  if (spot.place) return spot.place;
  const { town, part, isHamlet } = spot;
  const place = areaPlace(town.area, spot);
  place.kind = 'town';
  place.town = isHamlet ? town.name : town.name + part;
  place.name += town.name + part;
  place.nameEn = `${spotLabel(spot)}, ${place.nameEn}`;
  return (spot.place = place);
}
