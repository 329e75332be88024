import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import { areaOf, type Area } from './areas';
import { bundled, type BundledStation } from './bundle';
import { romajiByDictionary, romajiOfTown } from './english';
import { foldName } from './fold';
import type { Holdings, School } from './holdings';
import { lazy } from './lazy';
import { areaPlace, spotPlace } from './place';
import { closest } from './points';
import { capitalise, romanise, soundOf } from './romaji';

/** A station or a school. */
export interface Landmark extends LatLng {
  kind: 'station' | 'school';
  area: Area;
  name: string;
  /** The name without its closing 駅, 小学校 and the like, and how that is read, in romaji. */
  stem: string;
  readings: string[];
  suffix: Suffix;
  /** How many railway lines call there. */
  lines: number;
}

interface Suffix {
  ja: string;
  romaji: string;
  en: string;
}

const STATION: Suffix = { ja: '駅', romaji: 'eki', en: 'Station' };
const NO_SUFFIX: Suffix = { ja: '', romaji: '', en: '' };
const SCHOOLS: Suffix[] = [
  { ja: '小学校', romaji: 'shogakko', en: 'Elementary School' },
  { ja: '中学校', romaji: 'chugakko', en: 'Junior High School' },
  { ja: '高等学校', romaji: 'kotogakko', en: 'High School' },
  { ja: '幼稚園', romaji: 'yochien', en: 'Kindergarten' },
  { ja: '大学', romaji: 'daigaku', en: 'University' },
];
export const SUFFIXES = [STATION, ...SCHOOLS];

/** Who runs a school, which people leave out: 新宿区立, 県立. */
const FOUNDER = /^.{0,8}?[都道府県市区町村国私]立(?=.{3})/;
const SAME_TOWN_KM = 1;

export function gatherLandmarks(holdings: Holdings) {
  /** How the people of a municipality read a name, if one of their towns bears it. */
  function localReading(area: Area, name: string): string | undefined {
    const [town] = holdings.townNamesIn(area).get(foldName(name));
    return town && romajiOfTown(town);
  }

  function station({
    name: stem,
    readings: kana,
    municipalityCode,
    lines,
    lat,
    lng,
  }: BundledStation): Landmark[] {
    const area =
      holdings.spotIndex().nearest({ lat, lng }, SAME_TOWN_KM)?.town.area ?? areaOf(municipalityCode);
    if (!area) return [];
    const local = soundOf(kana.length > 1 ? (localReading(area, stem) ?? '') : '');
    const known = kana
      .map(romanise)
      .sort((a, b) => Number(soundOf(b) === local) - Number(soundOf(a) === local));
    const readings = known.length > 0 ? known : [localReading(area, stem) ?? ''].filter(Boolean);
    return [
      { lat, lng, kind: 'station', area, name: stem + STATION.ja, stem, readings, suffix: STATION, lines },
    ];
  }

  function school({ area, name, lat, lng }: School): Landmark {
    const suffix = SCHOOLS.find(({ ja }) => name.endsWith(ja)) ?? NO_SUFFIX;
    const short = name.replace(FOUNDER, '');
    const stem = short.slice(0, short.length - suffix.ja.length);
    const reading = suffix.ja && (localReading(area, stem) || romajiByDictionary(stem));
    return {
      lat,
      lng,
      kind: 'school',
      area,
      name,
      stem,
      readings: reading ? [reading] : [],
      suffix,
      lines: 0,
    };
  }

  return {
    stations: lazy(() => bundled('stations').flatMap(station)),
    school,
    placeOf(landmark: Landmark): Place {
      const { area, kind, name } = landmark;
      const { point: spot, km } = closest(holdings.townsIn(area).spots, landmark);
      const town = spot && km <= SAME_TOWN_KM ? spotPlace(spot).town : null;
      return {
        ...areaPlace(area, landmark),
        kind,
        name,
        nameEn: `${landmarkLabel(landmark)}, ${area.nameEn}`,
        town,
      };
    },
  };
}

export type Landmarks = ReturnType<typeof gatherLandmarks>;

/** "Shinjuku Station". A name whose reading is unknown stays in Japanese. */
export function landmarkLabel({ readings: [reading], stem, suffix }: Landmark): string {
  return `${reading ? capitalise(reading) : stem} ${suffix.en}`.trim();
}
