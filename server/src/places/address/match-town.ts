import type { Area } from '../areas';
import { foldName, written, type Folded } from '../fold';
import type { Holdings } from '../holdings';
import { NameIndex } from '../name-index';
import { closest } from '../points';
import { isRepeated, KYOTO_CITY, wholeOf, type Spot, type Town } from '../towns';
import { couldBeHamlet, endsName, statedBlock } from './endings';

/** One text being read against the gazetteer. */
export interface Reading {
  holdings: Holdings;
  folded: Folded;
  /** Running text, where the word after a name need not be part of an address. */
  isProse?: boolean;
}

interface TownMatch {
  /** Undefined if the name is that of several towns. */
  spot: Spot | undefined;
  /** Where it ends in the text as written. */
  end: number;
}

const LOOK_AHEAD = 16;
const RURAL_SPACING_KM = 0.6;
const LOT_NUMBER = /^(?:字|\s*\d{3})/;
/** In Kyoto the way from a crossing comes before the town: 寺町通御池上る上本能寺前町. */
const KYOTO_DIRECTIONS = /^[^、。]{2,24}(?:[上下]ケ?ル|[東西]入ル?)(?:[一二三四五六七八九十]+[丁筋]目)?/;
/** The same with 上る cut down to 上, or left out. */
const KYOTO_STREET = /^[^、。]{1,8}通[^、。]{1,8}?[上下角]/;

const hamletNames = new WeakMap<Town, NameIndex<Spot>>();

/** Where the character before `position` of the key ends in the text. What follows may be a space or 字. */
function textEnd({ text, offsets }: Folded, position: number): number {
  const start = offsets[position - 1] ?? 0;
  const next = offsets[position] ?? text.length;
  if (next - start === 1) return next;
  return start + text.slice(start, next).replace(/(?:\s|大?字)+$/, '').length;
}

function following({ text }: Folded, end: number): string {
  return text.slice(end, end + LOOK_AHEAD).normalize('NFKC');
}

/** A house number must not be taken for the end of a name: 本町1 is not 本町一. */
function endsCleanly(folded: Folded, position: number): boolean {
  const last = written(folded, position - 1, position);
  return last !== '' && !/^[0-9０-９]/.test(last) && endsName(following(folded, textEnd(folded, position)));
}

function matchHamlet(town: Town, folded: Folded, start: number): TownMatch | undefined {
  let names = hamletNames.get(town);
  if (!names) {
    hamletNames.set(town, (names = new NameIndex()));
    for (const spot of town.parts) if (spot.isHamlet) names.add(foldName(spot.part), spot);
  }
  const found = names.at(folded.key, start).find(({ end }) => endsCleanly(folded, end));
  return found && { spot: found.items[0], end: textEnd(folded, found.end) };
}

/** The 丁目 of these towns that the text after their name states, and how much of that text it takes. */
export function matchBlock(towns: readonly Town[], rest: string): { spots: Spot[]; length: number } {
  const stated = statedBlock(rest);
  if (!stated) return { spots: [], length: 0 };
  const half = /^[北南]/.exec(rest.slice(stated.length))?.[0];
  const spots: Spot[] = [];
  if (stated.sure || towns.every(({ own }) => own.length === 0)) {
    for (const { parts } of towns)
      for (const spot of parts) {
        if (spot.block !== stated.number) continue;
        if (half && spot.part.endsWith(half)) return { spots: [spot], length: stated.length + 1 };
        if (!/[北南]$/.test(spot.part)) spots.push(spot);
      }
  }
  return { spots, length: spots.length > 0 || rest.includes('丁') ? stated.length : 0 };
}

/** Where part of a town has been given 丁目, lot numbers live on in the rest of it. */
function wholeTowns(towns: readonly Town[], rest: string): Spot[] {
  const withLots = towns.length > 1 && LOT_NUMBER.test(rest) ? towns.filter(({ own }) => own.length > 0) : [];
  return (withLots.length > 0 ? withLots : towns).map(wholeOf);
}

/** Of towns whose names fold alike, such as 大字本郷 and 本郷, the one that was meant. */
function choose(spots: Spot[], before: string): Spot | undefined {
  if (spots.length === 1) return spots[0];
  const asWritten = spots.filter(({ town }) => before.endsWith(town.name));
  const likely = asWritten.length > 0 ? asWritten : spots;
  const [first] = likely.sort((a, b) => b.town.name.length - a.town.name.length);
  const rivals = likely.filter(({ town }) => asWritten.length === 0 || town.name === first?.town.name);
  return rivals.every(({ town }) => town.area === first?.town.area) ? first : undefined;
}

/** Whether the town is country: it has no 丁目, and no other town lies close by. */
function isRural({ holdings }: Reading, town: Town): boolean {
  if (town.name.length < 2 || town.parts.some(({ block }) => block)) return false;
  const others = holdings.townsIn(town.area).spots.filter((spot) => spot.town !== town && !spot.isHamlet);
  return closest(others, wholeOf(town)).km >= RURAL_SPACING_KM;
}

function matchAt(reading: Reading, area: Area, start: number): TownMatch | undefined {
  const { holdings, folded } = reading;
  for (const { items: towns, end: position } of holdings.townNamesIn(area).at(folded.key, start)) {
    for (const town of position < folded.key.length ? towns : []) {
      const hamlet = town.parts.some(({ isHamlet }) => isHamlet) && matchHamlet(town, folded, position);
      if (hamlet) return hamlet;
    }
    const end = textEnd(folded, position);
    const rest = following(folded, end);
    // The gazetteer lacks most hamlets, and people write them without their 字: 井川町黒坪新間.
    const isWholeName =
      endsCleanly(folded, position) ||
      (!reading.isProse && couldBeHamlet(rest) && towns.every((town) => isRural(reading, town)));
    if (!isWholeName) continue;
    const { spots, length } = matchBlock(towns, rest);
    const spot = choose(spots.length > 0 ? spots : wholeTowns(towns, rest), folded.text.slice(0, end));
    return { spot: spot && !spot.part && isRepeated(spot.town) ? undefined : spot, end: end + length };
  }
  return undefined;
}

/** The town of this area whose whole name stands at `start` of the key. */
export function matchTown(reading: Reading, area: Area, start: number): TownMatch | undefined {
  if ((area.city ?? area.code) === KYOTO_CITY) {
    for (const pattern of [KYOTO_DIRECTIONS, KYOTO_STREET]) {
      const street = pattern.exec(reading.folded.key.slice(start))?.[0];
      const match = street && matchAt(reading, area, start + street.length);
      if (match) return match;
    }
  }
  return matchAt(reading, area, start);
}
