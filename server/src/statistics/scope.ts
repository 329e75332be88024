import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Place } from '@machiakari/core/api/places';
import { haversineKm, type Bbox } from '@machiakari/core/geo';
import type { Localised } from '@machiakari/core/language';
import { refusals } from '@machiakari/core/refusal';
import { areaOf, type Area } from '../places/areas';
import type { Gazetteer } from '../places/gazetteer';

/** A map's view is named after the municipality or the prefecture at its middle while it is no wider than this. */
const WIDEST_KM = { municipality: 25, prefecture: 250 };

/** Where a filter looks. */
export interface Scope {
  shape: 'whole' | 'circle' | 'view';
  /** The area itself, or the one that holds the middle of a circle or a view. None for the nation. */
  area: Area | undefined;
  /** The town at a circle's centre. */
  centre?: Place | null;
}

const municipalityAt = (place: Place | null) => areaOf(place?.municipalityCode ?? '');

function areaOfView([west, south, east, north]: Bbox, gazetteer: Gazetteer): Area | undefined {
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const widthKm = 2 * haversineKm(middle, { ...middle, lng: west });
  if (widthKm > WIDEST_KM.prefecture) return undefined;
  const place = gazetteer.nearest(middle);
  return widthKm > WIDEST_KM.municipality ? areaOf(place?.prefectureCode ?? '') : municipalityAt(place);
}

export function scopeOfFilter({ area, lat, lng, bbox }: IncidentFilter, gazetteer: Gazetteer): Scope {
  const named = areaOf(area ?? '');
  if (area && !named) {
    throw refusals.invalid({
      ja: `area: コード ${area} の都道府県・市区町村はありません。`,
      en: `area: No prefecture or municipality has the code ${area}.`,
    });
  }
  if (lat !== undefined && lng !== undefined) {
    const centre = gazetteer.nearest({ lat, lng });
    return { shape: 'circle', area: municipalityAt(centre), centre };
  }
  return bbox
    ? { shape: 'view', area: named ?? areaOfView(bbox, gazetteer) }
    : { shape: 'whole', area: named };
}

/** From the prefecture down to the area. */
export const trailTo = (area: Area | undefined): Area[] => (area ? [...trailTo(area.parent), area] : []);

/** Without the prefecture, and for a ward with its city: 横浜市中区, or "Naka Ward, Yokohama". */
export function nameOfArea({ name, municipalityName, nameEn, parent }: Area): Localised {
  return { ja: municipalityName ?? name, en: parent ? nameEn.slice(0, nameEn.lastIndexOf(', ')) : nameEn };
}
