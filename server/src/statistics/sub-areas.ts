import type { SubArea } from '@machiakari/core/api/statistics';
import type { Tally } from '../incidents/tally';
import { areaOf } from '../places/areas';
import type { Gazetteer } from '../places/gazetteer';
import { nameOfArea, trailTo, type Scope } from './scope';
import { sumByKey } from './sums';

/** A circle that takes in more towns than this is divided by municipality. */
const MOST_TOWNS = 60;
const CHOME = /(?<=.)[一二三四五六七八九十]+丁目?$/;

function byArea({ byMunicipality }: Tally, depth: number): SubArea[] {
  const sums = sumByKey(byMunicipality, (code) => trailTo(areaOf(code))[depth]?.code ?? code);
  return [...sums].map(([code, count]) => {
    const area = areaOf(code);
    const name = area ? nameOfArea(area) : { ja: code, en: code };
    return { code, name, kind: code.length === 2 ? 'prefecture' : 'municipality', point: null, count };
  });
}

function restOf(code: string, count: number): SubArea {
  const area = areaOf(code);
  const { ja, en } = area ? nameOfArea(area) : { ja: code, en: code };
  const name = { ja: `${ja}（広域・詳細なし）`, en: `${en}: wide or unstated` };
  return { code, name, kind: 'rest', point: null, count };
}

function townOf(key: string, count: number, gazetteer: Gazetteer): SubArea {
  const [code, town] = [key.slice(0, 5), key.slice(5)];
  if (!town) return restOf(code, count);
  const place = gazetteer.locate(town, { municipalityCode: code });
  if (place?.town !== town) return { code, name: { ja: town, en: town }, kind: 'town', point: null, count };
  const name = { ja: town, en: place.nameEn.split(', ')[0]! };
  return { code, name, kind: 'town', point: { lat: place.lat, lng: place.lng }, count };
}

function divide(tally: Tally, { shape, area }: Scope, gazetteer: Gazetteer): SubArea[] {
  if (shape === 'view' || !area) return byArea(tally, area ? 2 : 0);
  if (shape === 'whole' && area.children.length > 0) {
    return byArea(tally, trailTo(area).length).map((part) =>
      part.code === area.code ? restOf(part.code, part.count) : part,
    );
  }
  const towns = sumByKey(
    tally.byTown.map((row) => [row, row.count] as const),
    ({ municipalityCode, town }) => municipalityCode + (town?.replace(CHOME, '') ?? ''),
  );
  if (towns.size > MOST_TOWNS && tally.byMunicipality.size > 1) return byArea(tally, 2);
  return [...towns].map(([key, count]) => townOf(key, count, gazetteer));
}

/** The next level down: prefectures, municipalities, wards or towns. Never in order of count. */
export function subAreasOf(tally: Tally, scope: Scope, gazetteer: Gazetteer): SubArea[] {
  const orderOf = ({ kind, code, name }: SubArea) => `${Number(kind === 'rest')}${code}${name.en}`;
  return divide(tally, scope, gazetteer).sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}
