import type { LatLng } from '@machiakari/core/geo';
import { toRomaji } from 'wanakana';
import { allAreas, type Area } from '../areas';
import { romajiOfTown } from '../english';
import { foldName } from '../fold';
import type { Holdings } from '../holdings';
import type { Landmark, Landmarks } from '../landmarks';
import { soundOf } from '../romaji';
import { isRepeated, wholeOf, type Spot } from '../towns';

export type Findable = (Area | Spot | Landmark) & LatLng;

/** One way to type a place's name: as it is written (folded), or as it sounds (in Latin letters). */
export interface Entry {
  key: string;
  /** Typing this much of the key names the place in full: 新宿 for 新宿区 and 新宿駅. */
  stemLength: number;
  /** How likely people are to mean it, before anything is known of them. */
  weight: number;
  area: Area;
  target: Findable;
}

const JOINING_KANA = /(?<=\p{sc=Han})[ツケノ](?=\p{sc=Han})/gu;

/** A name and its stem, as written and as it sounds. */
export function areaKeys({ name, kana, stem }: Area): [key: string, stem: string][] {
  return [
    [foldName(name), foldName(stem.name)],
    [soundOf(toRomaji(kana)), soundOf(toRomaji(stem.kana))],
  ];
}

/** From 0 for a village of a thousand to about 3.5 for Yokohama. */
function size({ population }: Area): number {
  return Math.log10(Math.max(1, population / 1000));
}

function areaWeight(area: Area): number {
  if (!area.parent) return 57;
  return (area.city ? 34 : 40) + 6 * size(area);
}

/** Everything that can be searched for, by the first character of its key. */
export function compileCatalogue(holdings: Holdings, landmarks: Landmarks) {
  const byInitial = new Map<string, Entry[]>();

  function add(key: string, stem: string, weight: number, area: Area, target: Findable) {
    const entry = { key, stemLength: stem.length, weight, area, target };
    const entries = byInitial.get(key.charAt(0));
    if (entries) entries.push(entry);
    else if (key) byInitial.set(key.charAt(0), [entry]);
  }

  function addLandmark(landmark: Landmark) {
    const { kind, area, stem, suffix, readings, lines } = landmark;
    const weight = size(area) + (kind === 'station' ? 28 + 2 * Math.min(lines, 11) : 8);
    const folded = foldName(stem);
    // People write 四谷 for 四ツ谷, and お茶の水 for 御茶ノ水.
    for (const spelling of new Set([folded, folded.replace(JOINING_KANA, ''), folded.replace(/^御/, 'オ')]))
      add(spelling + suffix.ja, spelling, weight, area, landmark);
    for (const [rank, reading] of readings.entries()) {
      const sound = soundOf(reading.toLowerCase());
      add(sound + suffix.romaji, sound, rank === 0 ? weight : weight - 20, area, landmark);
    }
  }

  function* compile() {
    for (const area of allAreas()) {
      for (const [key, stem] of areaKeys(area)) add(key, stem, areaWeight(area), area, area);
      for (const town of holdings.townsIn(area).towns) {
        const weight = 16 + 2 * size(area) + (town.own.length === 0 ? Math.min(town.parts.length, 8) / 2 : 0);
        for (const spot of isRepeated(town) ? town.own : [wholeOf(town)])
          for (const key of [foldName(town.name), soundOf(romajiOfTown(town))])
            add(key, key, weight, area, spot);
      }
      // A university has a row for each of its sites.
      const schools = new Map(
        holdings
          .schoolsIn(area)
          .toReversed()
          .map((school) => [school.name, school]),
      );
      for (const school of schools.values()) addLandmark(landmarks.school(school));
      yield;
    }
    landmarks.stations().forEach(addLandmark);
  }

  const steps = compile();
  return {
    /** Adds one more municipality. False once all are in. */
    advance: () => !steps.next().done,
    startingWith: (key: string) =>
      (byInitial.get(key.charAt(0)) ?? []).filter((entry) => entry.key.startsWith(key)),
  };
}
