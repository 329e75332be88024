import { bundled } from './bundle';
import { lazy } from './lazy';
import { readName } from './readings';
import { capitalise, romanise } from './romaji';
import { everydayName, type Spot, type Town } from './towns';

const readings = lazy(() => new Map(bundled('readings')));
const lookUp = (part: string) => readings().get(part);
const HALVES: Record<string, string> = { 北: ' Kita', 南: ' Minami' };

/** Romaji for a name that came without a reading. Empty where the bundled dictionary does not know it. */
export function romajiByDictionary(name: string): string {
  const kana = readName(name, lookUp);
  return kana ? romanise(kana) : '';
}

export function romajiOfTown(town: Town): string {
  return (town.romaji ||= romajiByDictionary(everydayName(town)));
}

/** "Nishishinjuku 2-chome". A name whose reading is unknown stays in Japanese. */
export function spotLabel({ town, block, part }: Spot): string {
  const name = capitalise(romajiOfTown(town)) || everydayName(town);
  return block ? `${name} ${block}-chome${HALVES[part.slice(-1)] ?? ''}` : name;
}
