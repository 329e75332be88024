import { type Place, type ShapeName, shapeNamed } from '@machiakari/core/avatars/catalogue';
import type { ColourName } from '@machiakari/core/avatars/colours';
import { MATCHING_BOTTOMS, VAGUE_SHAPES } from './shape-words';
import type { ItemWord } from './vocabulary';

/** One thing that a description names, in however many words. */
export type Mention = Omit<ItemWord, 'kind'>;

export const placeOf = ({ shape }: Mention): Place => shapeNamed(shape).place;
export const isVague = ({ shape }: Mention): boolean => VAGUE_SHAPES.has(shape);

const BAG_PLACES: readonly Place[] = ['back', 'shoulder', 'waist'];

/** Of two shapes for one place, the outer or more telling. */
export function outer(a: ShapeName, b: ShapeName): ShapeName {
  return shapeNamed(b).layer > shapeNamed(a).layer ? b : a;
}

function sleeved(shapes: ShapeName[]): ShapeName | undefined {
  if (shapes.includes('long_sleeved_top') && shapes.includes('t_shirt')) return 'long_sleeved_t_shirt';
  const buttoned = shapes.includes('shirt') || shapes.includes('dress_shirt');
  return buttoned && shapes.includes('short_sleeved_top') ? 'short_sleeved_shirt' : undefined;
}

function fusedShape(first: Mention, second: Mention): ShapeName | undefined {
  if (placeOf(first) === placeOf(second)) {
    const exact =
      isVague(first) === isVague(second)
        ? outer(first.shape, second.shape)
        : (isVague(first) ? second : first).shape;
    return sleeved([first.shape, second.shape]) ?? exact;
  }
  if (second.shape === 'bag' && BAG_PLACES.includes(placeOf(first))) return first.shape;
  if (placeOf(first) === 'bottom' && isVague(first)) return MATCHING_BOTTOMS[second.shape];
  // Here the first word only names the cloth: ジャージズボン, デニムシャツ.
  if (first.shape === 'jeans' && placeOf(second) === 'top') return second.shape;
  const matching = placeOf(second) === 'bottom' && !first.covers && MATCHING_BOTTOMS[first.shape];
  if (matching) return isVague(second) ? matching : second.shape;
  return undefined;
}

function fusedColour(first: Mention, second: Mention): ColourName | undefined {
  const greying = placeOf(second) === 'hair' && second.colour === 'grey';
  return greying ? 'grey' : (first.colour ?? second.colour);
}

/** What two words mean if they name one thing, as 半袖 and シャツ do; undefined if they cannot. */
export function fuse(first: Mention, second: Mention): Mention | undefined {
  const shape = fusedShape(first, second);
  if (!shape) return undefined;
  const isSet = first.covers === 'set' || second.covers === 'set';
  const covers = isSet ? 'set' : shape === 'top' ? second.covers : undefined;
  return { shape, colour: fusedColour(first, second), covers };
}
