import type { ANIMAL_TERMS } from '../attributes/scene';
import type { Glyph } from './glyph';
import { oval, slab } from './paths';

export const DRAWN_ANIMALS = [
  'bear',
  'boar',
  'monkey',
  'deer',
] as const satisfies (keyof typeof ANIMAL_TERMS)[];

export const ANIMAL_GLYPHS: Record<(typeof DRAWN_ANIMALS)[number], Glyph> = {
  bear: {
    solids: [
      oval(5.2, 5.8, 3.3),
      oval(18.8, 5.8, 3.3),
      oval(12, 13.2, 9.6, 8.6) +
        oval(8, 11.2, 1.15) +
        oval(16, 11.2, 1.15) +
        oval(12, 16.2, 3.8, 3.2) +
        oval(12, 15.3, 1.8, 1.25),
    ],
  },
  // Seen from the side, so that its outline differs from the round faces.
  boar: {
    solids: [
      'M0.8 12.2L6 8.2L6.2 4.6L9 6.2L10.4 3.8L12 5.2L13.8 3.8L15 5.4Q22.8 5.8 22.8 12.2Q22.8 15 21 16.4V20.4H18.2L17.2 17.6H12L11.2 20.4H8.4V17.2Q5 17 1.4 15.6Z' +
        oval(7.6, 10.6, 1) +
        'M3.6 11.8Q3.2 15.4 7 15.6L7.2 14.2Q4.8 14 3.6 11.8Z',
    ],
  },
  monkey: {
    solids: [
      oval(3, 12, 2.6) + oval(2.7, 12, 1),
      oval(21, 12, 2.6) + oval(21.3, 12, 1),
      oval(12, 12, 8.2, 9.6) +
        'M12 8.4Q10.6 6.6 8.6 7Q6 7.8 6.2 10.6Q6.4 12.4 7.8 13.4Q6.4 19.6 12 19.8Q17.6 19.6 16.2 13.4Q17.6 12.4 17.8 10.6Q18 7.8 15.4 7Q13.4 6.6 12 8.4Z',
      oval(9.4, 10.8, 1.15),
      oval(14.6, 10.8, 1.15),
      slab(9.8, 15.8, 4.4, 1.3, 0.65),
    ],
  },
  deer: {
    solids: [
      'M9 10H15Q18 9 21.4 10.6Q19.6 13.8 16.4 13.4L14.4 20.6Q12 24 9.6 20.6L7.6 13.4Q4.4 13.8 2.6 10.6Q6 9 9 10Z' +
        oval(10.2, 14.4, 0.95) +
        oval(13.8, 14.4, 0.95),
    ],
    lines:
      'M10.2 10Q9.6 7 6.6 5.8Q4.6 4.8 4.4 2.4M8.6 6.6L9.4 2.6M13.8 10Q14.4 7 17.4 5.8Q19.4 4.8 19.6 2.4M15.4 6.6L14.6 2.6',
  },
};
