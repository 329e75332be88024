import { type CategoryCode, isCategoryCode } from '../categories';
import { ANIMAL_GLYPHS, DRAWN_ANIMALS } from './animal-glyphs';
import type { Glyph } from './glyph';
import { oval, slab } from './paths';

const CATEGORY_GLYPHS: Record<CategoryCode, Glyph> = {
  // A hat, dark glasses and a turned-up collar.
  suspicious_person: {
    solids: [
      'M6.3 8.5L7.8 3.4Q8.2 2 9.6 2.3L12 2.9L14.4 2.3Q15.8 2 16.2 3.4L17.7 8.5Z',
      'M5.6 11.4H18.4V13Q18.4 15.6 15.6 15.6Q13.2 15.6 12.8 13.2H11.2Q10.8 15.6 8.4 15.6Q5.6 15.6 5.6 13Z',
      'M3 22Q3 18.2 7.5 17L12 20.2L16.5 17Q21 18.2 21 22Z',
    ],
    lines: 'M3.2 8.8H20.8',
  },
  // A child and a speech bubble.
  child_approach: {
    solids: [
      oval(6.5, 12.4, 3.2),
      'M1.6 22Q1.6 16.8 6.5 16.8Q11.4 16.8 11.4 22Z',
      'M13 2H19.6Q22.6 2 22.6 5V8Q22.6 11 19.6 11H16.6L12.8 14.4V11Q10 10.8 10 8V5Q10 2 13 2Z' +
        oval(13.2, 6.5, 1.1) +
        oval(16.3, 6.5, 1.1) +
        oval(19.4, 6.5, 1.1),
    ],
  },
  // An open hand.
  groping: {
    solids: [
      slab(7.2, 3.4, 2.7, 12, 1.35),
      slab(10.7, 1.6, 2.7, 13, 1.35),
      slab(14.2, 2.8, 2.7, 12, 1.35),
      slab(17.7, 5.6, 2.7, 10, 1.35),
      'M7.2 11.6H20.4V15.6Q20.4 22.4 13.6 22.4Q9.2 22.4 6.8 19L2.9 13.6Q2.2 12.4 3.2 11.7Q4.2 11.1 5.2 12L7.2 14.2Z',
    ],
  },
  peeping: {
    solids: [
      'M1 12Q5 4.6 12 4.6Q19 4.6 23 12Q19 19.4 12 19.4Q5 19.4 1 12Z' + oval(12, 12, 4.9) + oval(12, 12, 2.7),
    ],
  },
  covert_filming: {
    solids: [
      'M4.6 6H7.2L8.8 3.4H15.2L16.8 6H19.4Q22 6 22 8.6V17.8Q22 20.4 19.4 20.4H4.6Q2 20.4 2 17.8V8.6Q2 6 4.6 6Z' +
        oval(12, 13, 4.8) +
        oval(12, 13, 2.9),
    ],
  },
  // A cocktail glass.
  adult_entertainment: {
    solids: ['M7.4 7.6H16.6L12 13Z'],
    lines: 'M3.8 3.6H20.2L12 13ZM12 13V20.6M7.4 20.8H16.6',
  },
  // A fist.
  assault: {
    solids: [
      slab(3.6, 4.2, 3.6, 5.2, 1.7),
      slab(8, 2.6, 3.6, 6.8, 1.7),
      slab(12.4, 3, 3.6, 9, 1.7),
      slab(16.8, 4.6, 3.6, 7.4, 1.7),
      'M5 10.4H10Q11.6 10.4 11.6 12Q11.6 13.8 9.6 13.8H7.4V14.8H9.8Q12 14.8 12.5 13H20.4Q20.4 16.6 17 18.6V22H7.6V18.8Q3.4 16.6 3.4 12Q3.4 10.4 5 10.4Z',
    ],
  },
  weapons: {
    solids: ['M21.6 2Q23.4 9.6 13.4 18.4L9 14Z', 'M8 14.8L10.8 17.6L6.4 21.8Q5 23 3.7 21.7Q2.5 20.4 3.7 19Z'],
  },
  // A bandit's mask.
  robbery: {
    solids: [
      'M4.4 7.2Q6 1.8 12 1.8Q18 1.8 19.6 7.2Z',
      'M1.4 8.6H22.6Q22.4 15.4 16.4 15.4Q13.6 15.4 12 13.8Q10.4 15.4 7.6 15.4Q1.6 15.4 1.4 8.6Z' +
        oval(7.6, 11.8, 2.2, 1.5) +
        oval(16.4, 11.8, 2.2, 1.5),
      'M4.8 16.4Q9 17.6 12 15.6Q15 17.6 19.2 16.4Q17.6 22.2 12 22.2Q6.4 22.2 4.8 16.4Z' +
        slab(9.6, 18.4, 4.8, 1.4, 0.7),
    ],
  },
  // A syringe.
  drugs: {
    solids: [
      'M13.6 5.8L18.2 10.4L9.6 19H5V14.4L7 12.4L9 14.4L10 13.4L8 11.4L9.8 9.6L11.8 11.6L12.8 10.6L10.8 8.6Z',
    ],
    lines: 'M12.6 4.2L19.8 11.4M16.6 7.4L19.4 4.6M17.4 2.4L21.6 6.6M6 18L2.4 21.6',
  },
  // A handbag on the move.
  snatch_theft: {
    solids: [
      'M10.4 9H19.6Q21 9 21.2 10.4L22.6 19Q22.8 21 20.8 21H9.2Q7.2 21 7.4 19L8.8 10.4Q9 9 10.4 9Z' +
        oval(15, 13, 1.3),
    ],
    lines: 'M11.8 9V7Q11.8 3.6 15 3.6Q18.2 3.6 18.2 7V9M2 10.4H5.8M2.8 14.6H5M1.8 18.8H4.4',
  },
  // A sack of yen.
  theft: {
    solids: [
      'M8 1.8H16L14.2 5.4H9.8Z',
      'M9.4 6.6H14.6Q21 11.4 21 17Q21 22.2 15.6 22.2H8.4Q3 22.2 3 17Q3 11.4 9.4 6.6Z' +
        'M8.2 10.6L10.6 14.6H8.8V16.3H11.1V19.6H12.9V16.3H15.2V14.6H13.4L15.8 10.6H13.7L12 13.6L10.3 10.6Z',
    ],
  },
  // An arrow into a house.
  trespass: {
    solids: [
      'M13.4 2L23.2 10.6H21V20Q21 21.6 19.4 21.6H6V18.4H9.4V20.6H11L17.2 15L11 9.4H9.4V11.6H6V10.6H3.6Z',
      'M1 13.6H10.8V11.6L14.6 15L10.8 18.4V16.4H1Z',
    ],
  },
  // A pane broken in two.
  property_damage: {
    solids: [
      'M4.6 3H12.2L8.6 9L12.4 13L8.6 21H4.6Q2.4 21 2.4 18.8V5.2Q2.4 3 4.6 3Z',
      'M15.2 3H19.4Q21.6 3 21.6 5.2V7.6L14 11L11.8 8.6Z',
      'M21.6 10V18.8Q21.6 21 19.4 21H11.4L15.3 12.8Z',
    ],
  },
  traffic: {
    solids: [
      'M7.2 3.6H16.8Q18.2 3.6 18.7 5L20.4 10Q22 10.8 22 12.6V19.6Q22 20.8 20.8 20.8H19Q17.8 20.8 17.8 19.6V18.4H6.2V19.6Q6.2 20.8 5 20.8H3.2Q2 20.8 2 19.6V12.6Q2 10.8 3.6 10L5.3 5Q5.8 3.6 7.2 3.6Z' +
        'M7.3 5.8L6 10H18L16.7 5.8Z' +
        oval(6.2, 14.2, 1.6) +
        oval(17.8, 14.2, 1.6),
    ],
  },
  fire: {
    solids: [
      'M12.4 1.2Q13 5 16.4 8Q20 11.2 20 15Q19.6 22.4 12 22.4Q4.4 22.4 4 15Q4 11 7.2 7.6Q7.6 9.8 8.8 10.4Q8 4.6 12.4 1.2Z' +
        'M12 12.6Q8.8 15.6 8.8 17.6Q9 20.4 12 20.4Q15 20.4 15.2 17.6Q15.2 15.6 12 12.6Z',
    ],
  },
  weather_disaster: {
    solids: [
      'M6.4 15.4Q1.4 15.2 1.4 10.8Q1.6 6.8 5.8 6.2Q7.6 2 12 2Q17.2 2.2 18.4 7.2Q22.6 7.6 22.6 11.4Q22.4 15 18.6 15.4L19 14H15.6L17 9.6H10Z',
      'M11 11.2H14.8L13.4 15.6H16.4L10 23.2L11.2 17.8H7.6Z',
    ],
  },
  // A rotating beacon.
  emergency_dispatch: {
    solids: [
      'M6 17.4V13.4Q6 7.2 12 7.2Q18 7.2 18 13.4V17.4Z' + slab(8.6, 11.4, 1.7, 4, 0.85),
      slab(3.6, 18.6, 16.8, 3.4, 1.2),
    ],
    lines: 'M12 2V4.2M4.6 4.8L6.2 6.4M19.4 4.8L17.8 6.4M1.8 12H3.2M20.8 12H22.2',
  },
  // A paw print.
  animal_sighting: {
    solids: [
      oval(3.9, 10.6, 2.3, 2.8),
      oval(8.8, 5.4, 2.5, 3.1),
      oval(15.2, 5.4, 2.5, 3.1),
      oval(20.1, 10.6, 2.3, 2.8),
      'M12 10.6Q14.4 10.6 16 13.4Q19.4 16.6 19 19Q18.4 22 15 21.4Q12 20.6 9 21.4Q5.6 22 5 19Q4.6 16.6 8 13.4Q9.6 10.6 12 10.6Z',
    ],
  },
  missing_person: {
    solids: [oval(8, 8, 4), 'M1 21.4Q1 13.8 8 13.8Q15 13.8 15 21.4Z', oval(18.6, 15, 1.45)],
    lines: 'M15.4 6Q15.8 3.2 18.6 3.2Q21.8 3.4 21.8 6.2Q21.8 7.6 20 8.8Q18.6 9.8 18.6 11.2',
  },
  // A telephone and an exclamation mark.
  fraud: {
    solids: [
      'M3.4 4H6.6Q7.6 4 7.9 5L8.9 8.6Q9.1 9.5 8.4 10.1L6.8 11.6Q9 15.4 12.6 17.4L14.2 15.7Q14.8 15.1 15.7 15.3L19.2 16.3Q20.2 16.6 20.2 17.6V20.6Q20.2 22.2 18.4 22.2C9.4 21.6 2.4 14.8 1.8 5.8Q1.8 4 3.4 4Z',
      'M15.4 1.8H19L18.4 8.4H16Z',
      oval(17.2, 11.2, 1.6),
    ],
  },
  // A loudspeaker.
  nuisance: {
    solids: [
      'M3 8.4H6.4L11.4 4Q12.6 3.2 12.6 4.8V19.2Q12.6 20.8 11.4 20L6.4 15.6H3Q1.6 15.6 1.6 14.2V9.8Q1.6 8.4 3 8.4Z',
    ],
    lines: 'M16.2 7.8L20.2 4.8M16.8 12H21.8M16.2 16.2L20.2 19.2',
  },
  // A child inside a shield.
  child_harm: {
    solids: [
      'M12 1.4L21 4.6V11.4Q21 19.4 12 22.8Q3 19.4 3 11.4V4.6Z' +
        oval(12, 7.8, 2.3) +
        'M7 10.6L7.6 9.4L11 11H13L16.4 9.4L17 10.6L14.2 12.8V18H12.6V15.6H11.4V18H9.8V12.8Z',
    ],
  },
  // A sticking plaster.
  injury: {
    solids: [
      'M12 6.6L17.4 12L12 17.4L6.6 12Z' +
        oval(12, 10, 0.9) +
        oval(14, 12, 0.9) +
        oval(12, 14, 0.9) +
        oval(10, 12, 0.9),
      'M12.6 5.2L14.8 3Q17.8 0.6 20.6 3.4Q23.4 6.2 21 9.2L18.8 11.4Z',
      'M11.4 18.8L9.2 21Q6.2 23.4 3.4 20.6Q0.6 17.8 3 14.8L5.2 12.6Z',
    ],
  },
  // A mourning ribbon.
  death: {
    solids: [
      'M12 1.6Q17 1.6 17 6.4Q17 9.2 14.4 13L19.6 19.8L16.4 22.4L12 16.2L7.6 22.4L4.4 19.8L9.6 13Q7 9.2 7 6.4Q7 1.6 12 1.6Z' +
        'M12 4.8Q10 4.8 10.2 6.4Q10.4 7.8 12 10Q13.6 7.8 13.8 6.4Q14 4.8 12 4.8Z',
    ],
  },
  // A germ.
  illness_hygiene: {
    solids: [oval(12, 12, 6.8) + oval(9.8, 10.4, 1.6) + oval(14, 14, 1.3)],
    lines:
      'M12 2.4V5M12 19V21.6M2.4 12H5M19 12H21.6M5.2 5.2L7 7M17 17L18.8 18.8M18.8 5.2L17 7M7 17L5.2 18.8M11 2.2H13M11 21.8H13M2.2 11V13M21.8 11V13',
  },
  // A neighbourhood notice board.
  daily_life: {
    solids: [
      slab(2, 3, 20, 14, 2.2) +
        slab(5, 6.4, 5, 7.2, 0.8) +
        slab(12, 6.8, 7, 1.9, 0.9) +
        slab(12, 11.2, 7, 1.9, 0.9),
    ],
    lines: 'M6.4 17V21M17.6 17V21',
  },
};

const OTHER: Glyph = { solids: [oval(12, 12, 10) + oval(12, 7.4, 1.5) + slab(10.7, 10.4, 2.6, 7.4, 1.3)] };

/** An animal changes only a sighting's icon: a person hurt by a bear keeps the one for an injury. */
export function categoryGlyph(category: string, attributes: readonly string[] = []): Glyph {
  if (!isCategoryCode(category)) return OTHER;
  const animal = category === 'animal_sighting' && DRAWN_ANIMALS.find((name) => attributes.includes(name));
  return animal ? ANIMAL_GLYPHS[animal] : CATEGORY_GLYPHS[category];
}
