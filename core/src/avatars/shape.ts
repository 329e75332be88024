import type { Localised } from '../language';

/** How a path is painted. The first five follow the item's colour; the rest are the same on every figure. */
export type Role =
  | 'main'
  | 'shade'
  | 'seam'
  | 'strap'
  | 'wire'
  | 'skin'
  | 'ink'
  | 'tyre'
  | 'glass'
  | 'metal'
  | 'blank'
  | 'unknown';

/** The middle and the side of the square that shows an item alone. */
export type CloseUp = readonly [x: number, y: number, side: number];

export type Part = readonly [role: Role, d: string];

/**
 * One item's artwork. The figure stands on x = 0, from y = 0 (the top of a hat) to 116 (the soles): eyes at
 * 30, shoulders at 47, hem and hands at 80.
 */
export interface Shape extends Localised {
  parts: readonly Part[];
  /** Drawn before the body. */
  behind?: readonly Part[];
  /** Hair that would poke through a hat. */
  tall?: boolean;
  /** For an item too small for its place's usual close-up. */
  closeUp?: CloseUp;
}

/** Where an accessory goes. A figure has room for one in each place. */
export type Spot =
  | 'feet'
  | 'waist'
  | 'collar'
  | 'back'
  | 'shoulder'
  | 'chest'
  | 'carried'
  | 'held'
  | 'hands'
  | 'neck'
  | 'chin'
  | 'lip'
  | 'mouth'
  | 'eyes'
  | 'ears';

export interface Accessory extends Shape {
  spot: Spot;
}
