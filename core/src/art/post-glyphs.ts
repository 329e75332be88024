import type { PostType } from '../api/posts';
import type { Glyph } from './glyph';
import { oval, slab } from './paths';

export const POST_GLYPHS: Record<PostType, Glyph> = {
  // A no-entry sign on its pole.
  sign: { solids: [oval(12, 8.8, 7.4) + slab(7.4, 7.4, 9.2, 2.8, 0.8)], lines: 'M12 16V21.4M8.4 21.6H15.6' },
  // A spray can.
  graffiti: {
    solids: [
      'M3.6 12Q3.6 7.2 8.6 7.2Q13.6 7.2 13.6 12V20.4Q13.6 22.4 11.6 22.4H5.6Q3.6 22.4 3.6 20.4Z' +
        slab(6, 13, 5.2, 5.4, 1),
      slab(6.6, 2.6, 4, 3.6, 1),
      oval(13.6, 4.6, 1.15),
      oval(17, 3, 1.15),
      oval(17, 6.4, 1.15),
      oval(20.6, 2, 1.15),
      oval(20.6, 5.2, 1.15),
      oval(20.6, 8.4, 1.15),
    ],
  },
  // A road cone.
  damage: {
    solids: ['M10.8 2H13.2L14.8 7H9.2Z', 'M8.5 9.2H15.5L16.7 13H7.3Z', 'M6.6 15.2H17.4L19 20H5Z'],
    lines: 'M2.8 20.8H21.2',
  },
  // The moon, for a dark street, and an exclamation mark.
  unsafe_place: {
    solids: [
      'M9.6 2.6Q6.8 9 10.4 13.8Q14 18.2 20.4 16.8Q17.4 22 11.6 22Q2.4 21.2 1.8 12Q2 4.6 9.6 2.6Z',
      'M15.2 2H19L18.3 9H15.9Z',
      oval(17.1, 12, 1.65),
    ],
  },
};
