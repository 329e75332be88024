import { both, oval, ovalPair, slab } from '../../art/paths';
import type { Part } from '../shape';

export const FEET = both('M2.6 108H13Q18.6 109.6 18.8 114Q18.8 116 16.6 116H4Q2 116 2 114Z');

/** One body for everyone: sex, age, height and build are told in words, and the face has no expression. */
export const BODY = {
  legs: [['skin', both('M0 76H15L13 109H4L1.8 90L0 88')]],
  trunk: [['skin', both('M0 42H5V46L14 47.8Q19.6 49 21.4 54.6L28.6 77L22 79L15 60V79H0')]],
  hands: [['skin', ovalPair(25.8, 80, 4.3)]],
  head: [
    ['skin', ovalPair(18, 30, 3.4)],
    ['skin', oval(0, 27, 18, 17.5)],
    ['ink', ovalPair(7.6, 30, 1.8, 2.2) + slab(-2.6, 37.6, 5.2, 1.3, 0.65)],
  ],
} satisfies Record<string, Part[]>;
