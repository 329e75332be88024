import type { Box, Drawing } from '../art/drawing';
import { both, slab } from '../art/paths';
import type { CatalogueItem, Place } from './catalogue';
import { FIGURE_INKS } from './colours';
import { paintParts } from './paint';
import type { CloseUp, Part } from './shape';
import { BODY } from './shapes/body';
import { UNKNOWN_TOP } from './shapes/tailoring';

/** A square around a place, and as much of the body as an item there needs to be recognised. */
type View = readonly [CloseUp, body?: readonly Part[]];

const BUST: Part[] = [['skin', both('M0 42H5V46L14 48Q20 50 21 58H0')], ...BODY.head];
const DRESSED: Part[] = [...BODY.trunk, UNKNOWN_TOP, ...BODY.hands];
const FACE: View = [[0, 27, 58], BODY.head];
const CHEST: View = [[0, 63, 72], DRESSED];

const VIEWS: Record<Place, View> = {
  hair: [[0, 30, 72], BUST],
  hat: [[0, 26, 72], BODY.head],
  eyes: FACE,
  ears: FACE,
  mouth: FACE,
  lip: FACE,
  chin: FACE,
  top: [
    [0, 69, 74],
    [...BODY.trunk, ...BODY.hands],
  ],
  neck: CHEST,
  collar: CHEST,
  chest: CHEST,
  shoulder: CHEST,
  waist: CHEST,
  hands: CHEST,
  back: [[-4, 62, 80], DRESSED],
  bottom: [[0, 93, 52], BODY.legs],
  feet: [[0, 110, 48]],
  carried: [[-28, 96, 46]],
  held: [[30, 94, 58]],
  vehicle: [[32, 27, 74]],
};

/** One item alone, on a small panel. */
export function drawSwatch({ shape, colour }: CatalogueItem): Drawing {
  const [closeUp, body] = VIEWS[shape.place];
  const [x, y, side] = shape.closeUp ?? closeUp;
  const box: Box = [x - side / 2, y - side / 2, side, side];
  return {
    box,
    marks: [
      { d: slab(...box, side / 4), fill: FIGURE_INKS.lamplight },
      ...paintParts(shape.behind, colour),
      ...paintParts(body),
      ...paintParts(shape.parts, colour),
    ],
  };
}
