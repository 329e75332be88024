import { bboxHolds, type LatLng } from '@machiakari/core/geo';
import type { Feature } from '@maplibre/vt-pbf';
import { allAreas, type Area } from '../areas';
import { spotLabel } from '../english';
import type { Holdings } from '../holdings';
import { landmarkLabel, type Landmark, type Landmarks } from '../landmarks';
import { midmost } from '../points';
import { everydayName, wholeOf, type Spot } from '../towns';
import { DEEPEST_ZOOM, EXTENT, FROM_ZOOM, HUB_LINES, project, tileBox, type Tile } from './tile';

export type LabelKind = 'prefecture' | 'municipality' | 'station' | 'town' | 'block' | 'school';

interface Label {
  kind: LabelKind;
  at: LatLng;
  ja: string;
  en: string;
  /** The zoom from which it shows. */
  from: number;
  /** Where labels of one kind collide, the one of lower rank stays. */
  rank: number;
}

/** The least population of a municipality that is named at the first zoom that names any, and at each one after it. */
const POPULATION_BY_ZOOM = [450_000, 150_000, 50_000, 0];

function areaLabel(area: Area): Label {
  const { name: ja, label: en, population, city, parent } = area;
  if (!parent)
    return { kind: 'prefecture', at: midmost(area.children) ?? area, ja, en, from: 3, rank: -population };
  const from = city
    ? FROM_ZOOM.wards
    : FROM_ZOOM.municipalities + POPULATION_BY_ZOOM.findIndex((least) => population >= least);
  return { kind: 'municipality', at: area, ja, en, from, rank: -population };
}

function stationLabel(station: Landmark): Label {
  const { name, lines } = station;
  const from = FROM_ZOOM.stations + (lines >= HUB_LINES ? 0 : 1);
  const en = landmarkLabel(station).replace(/Station$/, 'Sta.');
  return { kind: 'station', at: station, ja: name, en, from, rank: -lines };
}

function townLabel(spot: Spot): Label {
  const { town, block, part } = spot;
  const ja = everydayName(town) + part.replace(/^.+(?=丁)/, String(block));
  const [kind, from] = block ? (['block', DEEPEST_ZOOM] as const) : (['town', FROM_ZOOM.towns] as const);
  // A town with 丁目 has a rank below zero, by which the style lets it give way to them.
  return {
    kind,
    at: spot,
    ja,
    en: spotLabel(spot),
    from,
    rank: town.own.length > 0 ? 0 : -town.parts.length,
  };
}

function schoolLabel(school: Landmark): Label {
  const ja = school.stem + school.suffix.ja;
  return { kind: 'school', at: school, ja, en: landmarkLabel(school), from: DEEPEST_ZOOM, rank: ja.length };
}

function localLabels(holdings: Holdings, landmarks: Landmarks, tile: Tile): Label[] {
  // A town's middle may lie in a tile that none of its 丁目 do.
  const spots = holdings.spotIndex().inside(tileBox(tile, EXTENT / 8));
  const towns = [...new Set(spots.map(({ town }) => town))];
  const schools =
    tile.z < DEEPEST_ZOOM ? [] : holdings.schoolIndex().inside(tileBox(tile)).map(landmarks.school);
  return [
    ...[...towns.map(wholeOf), ...spots.filter(({ block }) => block)].map(townLabel),
    ...schools.filter(({ suffix }) => suffix.ja).map(schoolLabel),
  ];
}

export function labelsIn(holdings: Holdings, landmarks: Landmarks, tile: Tile): Feature[] {
  const box = tileBox(tile);
  const stations = tile.z < FROM_ZOOM.stations ? [] : landmarks.stations();
  return [
    ...allAreas().map(areaLabel),
    ...stations.filter((station) => bboxHolds(box, station)).map(stationLabel),
    ...(tile.z < FROM_ZOOM.towns ? [] : localLabels(holdings, landmarks, tile)),
  ]
    .filter(({ at, from }) => from <= tile.z && bboxHolds(box, at))
    .map(({ at, from, ...tags }) => ({ type: 1, tags, geometry: [project(tile, at)] }));
}
