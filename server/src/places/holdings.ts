import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import { allAreas, smallestAreasIn, type Area } from './areas';
import { foldName } from './fold';
import { lazy, lazyPer } from './lazy';
import { NameIndex } from './name-index';
import { areaPlace } from './place';
import { PointIndex } from './point-index';
import { closest, midmost } from './points';
import { gatherTowns, type Town, type TownRow } from './towns';

/** What the operator has imported: by municipality code, its rows as a JSON array. */
export interface Imported {
  towns: Map<string, string>;
  schools: Map<string, string>;
}

export interface School extends LatLng {
  area: Area;
  name: string;
}

type SchoolRow = [name: string, lat: number, lng: number];

/** A municipality's bundled point is kept if one of its towns is this close. */
const SETTLED_KM = 1.5;

/** The imported places. A municipality's rows are parsed and indexed only when something first asks for them. */
export function holdImported(imported: Imported) {
  const rowsOf = <Row>(table: keyof Imported, { code }: Area) =>
    JSON.parse(imported[table].get(code) ?? '[]') as Row[];
  const townsIn = lazyPer((area: Area) => gatherTowns(area, rowsOf<TownRow>('towns', area)));
  const schoolsIn = lazyPer((area: Area) =>
    rowsOf<SchoolRow>('schools', area).map(([name, lat, lng]): School => ({ lat, lng, area, name })),
  );

  function centreOf(area: Area): LatLng {
    if (!area.parent) return area;
    const spots = smallestAreasIn(area).flatMap((part) => townsIn(part).spots);
    // A handful of towns says too little about where the middle is.
    if (spots.length < 5 || closest(spots, area).km <= SETTLED_KM) return area;
    return midmost(spots) ?? area;
  }

  return {
    hasTowns: imported.towns.size > 0,
    townsIn,
    townNamesIn: lazyPer((area: Area) => {
      const names = new NameIndex<Town>();
      for (const part of smallestAreasIn(area))
        for (const town of townsIn(part).towns) names.add(foldName(town.name), town);
      return names;
    }),
    spotIndex: lazy(() => new PointIndex(allAreas().flatMap((area) => townsIn(area).spots))),
    schoolsIn,
    schoolIndex: lazy(() => new PointIndex(allAreas().flatMap(schoolsIn))),
    placeOfArea: lazyPer((area: Area): Place => areaPlace(area, centreOf(area))),
  };
}

export type Holdings = ReturnType<typeof holdImported>;
