import { type Place, type ShapeName, shapeNamed } from '@machiakari/core/avatars/catalogue';
import { AVATAR_SLOTS, type AvatarItem } from '@machiakari/core/avatars/spec';
import { fuse, isVague, type Mention, outer, placeOf } from './mentions';
import { MATCHING_BOTTOMS } from './shape-words';

/** Everyone has these, so without a colour they say nothing. */
const MERE_LABELS: readonly ShapeName[] = ['hair', 'top', 'bottoms'];
const COLOURLESS: readonly ShapeName[] = ['bald', 'no_top', 'no_bottoms'];

const saysSomething = ({ shape, colour }: Mention) => colour !== undefined || !MERE_LABELS.includes(shape);

function lowerHalf({ shape, colour, covers }: Mention): Mention[] {
  return covers || shape === 'suit' ? [{ shape: MATCHING_BOTTOMS[shape] ?? 'bottoms', colour, covers }] : [];
}

/** What is drawn where a description names two things for one place. */
function settle(first: Mention, second: Mention): Mention {
  const place = placeOf(first);
  const sameThing =
    place === 'hair' || (place !== 'top' && place !== 'bottom' && (isVague(first) || isVague(second)));
  if (sameThing || first.shape === second.shape) return fuse(first, second) ?? first;
  if (place === 'vehicle') return first;
  const [shown, hidden] =
    outer(first.shape, second.shape) === first.shape ? [first, second] : [second, first];
  // "All in black" colours whichever garments go on to be named.
  return hidden.covers && isVague(hidden) ? { ...shown, colour: shown.colour ?? hidden.colour } : shown;
}

/** At most one item for each place on the figure, from head to vehicle. */
export function outfitOf(mentions: Mention[]): AvatarItem[] {
  const named = mentions.filter(saysSomething);
  const hasBottom = named.some((mention) => placeOf(mention) === 'bottom');
  const implied = named
    .flatMap(lowerHalf)
    .filter((half) => saysSomething(half) && (!hasBottom || isVague(half)));

  const worn = new Map<Place, Mention>();
  for (const mention of [...named, ...implied]) {
    const rival = worn.get(placeOf(mention));
    worn.set(placeOf(mention), rival ? settle(rival, mention) : mention);
  }
  return [...worn.values()]
    .map(({ shape, colour }) => ({
      slot: shapeNamed(shape).slot,
      itemId: colour && !COLOURLESS.includes(shape) ? `${shape}:${colour}` : shape,
    }))
    .sort((a, b) => AVATAR_SLOTS.indexOf(a.slot) - AVATAR_SLOTS.indexOf(b.slot));
}
