import type { Place } from '@machiakari/core/api/places';
import { bboxHolds, haversineKm, JAPAN_BBOX, type LatLng } from '@machiakari/core/geo';
import { allAreas, areasOf, smallestAreasIn, type Area } from './areas';
import type { Holdings } from './holdings';
import { lazy, lazyPer } from './lazy';
import { spotPlace } from './place';
import { PointIndex } from './point-index';
import { closest } from './points';
import { wholeOf, type Spot } from './towns';

/** No land in a municipality is farther than this from its nearest town, or from its own point. */
const TOWN_REACH_KM = 30;
const MUNICIPALITY_REACH_KM = 60;
/** Towns are known only by a point each, so a border may run this far from halfway between two. */
const BORDER_DOUBT = { times: 3, plusKm: 3 };
/** With fewer towns than this, most of a municipality's land has no town name at all. */
const FEW_TOWNS = 30;
const UNNAMED_LAND_KM = 15;
/** Ogasawara and Toshima are strings of islands, hundreds of kilometres long. */
const ISLAND_REACH_KM: Record<string, number> = { '13421': 1400, '46304': 150 };

const municipalityIndex = lazy(
  () => new PointIndex(allAreas().filter(({ children }) => children.length === 0)),
);

/** Answers what lies at a point. */
export function surveyNearby(holdings: Holdings) {
  const indexOf = lazyPer((area: Area) => {
    const spots = smallestAreasIn(area).flatMap((part) => holdings.townsIn(part).spots);
    return { size: spots.length, index: new PointIndex(spots) };
  });

  function nearestSpot(point: LatLng, scope: Area[]): Spot | undefined {
    if (scope.length === 0) return holdings.spotIndex().nearest(point, TOWN_REACH_KM);
    const spots = scope.map((area) => indexOf(area).index.nearest(point, TOWN_REACH_KM));
    return closest(
      spots.filter((spot) => spot !== undefined),
      point,
    ).point;
  }

  function nearestMunicipality(point: LatLng, scope: Area[], withinKm: number): Area | undefined {
    if (scope.length === 0) return municipalityIndex().nearest(point, withinKm);
    const found = closest(scope.flatMap(smallestAreasIn), point);
    return found.km <= withinKm ? found.point : undefined;
  }

  function nearest(point: LatLng, scope: Area[]): Place | null {
    if (!bboxHolds(JAPAN_BBOX, point)) return null;
    const spot = nearestSpot(point, scope);
    const km = spot ? haversineKm(spot, point) : MUNICIPALITY_REACH_KM;
    if (km > BORDER_DOUBT.plusKm) {
      // A municipality without towns must not be taken for its neighbour.
      const area = nearestMunicipality(point, scope, km);
      if (area && (!spot || indexOf(area).size === 0)) return holdings.placeOfArea(area);
    }
    return spot ? spotPlace(spot.isHamlet ? wholeOf(spot.town) : spot) : null;
  }

  function areaCouldHold(area: Area, point: LatLng): boolean {
    const { size, index } = indexOf(area);
    const islandReach = ISLAND_REACH_KM[area.code];
    if (size === 0 || islandReach) return haversineKm(area, point) <= (islandReach ?? MUNICIPALITY_REACH_KM);
    const own = index.nearest(point, MUNICIPALITY_REACH_KM);
    if (!own) return false;
    const doubtKm = size < FEW_TOWNS ? UNNAMED_LAND_KM : BORDER_DOUBT.plusKm;
    const rivalKm = (haversineKm(own, point) - doubtKm) / BORDER_DOUBT.times;
    if (rivalKm <= 0) return true;
    return haversineKm(own, point) <= TOWN_REACH_KM && !holdings.spotIndex().nearest(point, rivalKm);
  }

  function couldHold(municipalityCode: string, point: LatLng): boolean {
    if (!bboxHolds(JAPAN_BBOX, point)) return false;
    const areas = areasOf(municipalityCode);
    return areas.length === 0 || areas.some((area) => areaCouldHold(area, point));
  }

  return { nearest, couldHold };
}
