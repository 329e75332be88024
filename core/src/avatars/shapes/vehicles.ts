import { oval, slab } from '../../art/paths';
import type { Part, Shape } from '../shape';

const axles = (r: number, rear: number, front: number, size = r) =>
  oval(rear, 48 - r, size) + oval(front, 48 - r, size);
const thinWheels = (r: number): Part => ['tyre', axles(r + 1, 13, 51, r)];
const solidWheels = (r: number, rear = 15, front = 49): Part[] => [
  ['ink', axles(r, rear, front)],
  ['metal', axles(r, rear, front, r / 2)],
];
const saddle = (y: number): Part => ['ink', slab(16, y, 12, 3.8, 1.9)];
const DIAMOND_FRAME: Part = ['strap', 'M13 36L24 19H45L30 36ZM30 36L22.6 15M51 36L44 14'];

/** Seen from the side, each on its own grid, 64 wide with the road at y = 48. */
export const VEHICLES = {
  bicycle: {
    ja: '自転車',
    en: 'bicycle',
    parts: [thinWheels(11), DIAMOND_FRAME, saddle(11.6), ['tyre', 'M44 14L43 9H37']],
  },
  city_bicycle: {
    ja: 'シティサイクル',
    en: 'city bicycle',
    parts: [
      thinWheels(11),
      ['tyre', 'M6 21H22'],
      ['strap', 'M13 36H30L22.6 15M13 36L24.6 22M30 36Q40 33 45 19M51 36L44 14'],
      saddle(11.6),
      ['tyre', 'M44 14Q45 5 36 7'],
      ['metal', 'M48 10H62L60 21H50ZM52.8 10L53.4 21M57.2 10L56.6 21M49 15.4H61'],
    ],
  },
  sports_bicycle: {
    ja: 'スポーツ自転車',
    en: 'sports bicycle',
    parts: [
      thinWheels(11),
      ['tyre', 'M22.6 15L21 10'],
      DIAMOND_FRAME,
      saddle(7),
      ['tyre', 'M44 13H52Q57 14 55.6 18.4Q54.6 21 50.6 20.6'],
    ],
  },
  mountain_bike: {
    ja: 'マウンテンバイク',
    en: 'mountain bike',
    parts: [
      ['ink', axles(12.6, 13, 51) + axles(12.6, 13, 51, 8)],
      ['strap', 'M13 36L26 26L44 17L30 36ZM30 36L22.6 15M51 36L43 13'],
      saddle(11),
      ['tyre', 'M38 10L48 12'],
    ],
  },
  folding_bicycle: {
    ja: '折りたたみ自転車',
    en: 'folding bicycle',
    parts: [
      thinWheels(7),
      ['strap', 'M13 40H29L22.6 16M13 40L27 31L48 29M51 40L45 11'],
      ['metal', slab(35, 27, 4, 6, 1)],
      saddle(12.6),
      ['tyre', 'M40 10H48'],
    ],
  },
  motorcycle: {
    ja: 'オートバイ',
    en: 'motorcycle',
    parts: [
      ...solidWheels(10, 11, 53),
      ['tyre', 'M53 38L44 9H37'],
      ['metal', slab(24, 28, 16, 11, 3)],
      ['metal', slab(5, 37, 24, 4, 2)],
      ['main', 'M2 18L26 22Q30 13 42 15L48 21L42 30H20Z'],
      ['ink', 'M7 15.6L27 18.6L26 24L9 21Z'],
      ['main', 'M44 27Q53 21 62 28L60 30Q53 26 46 30Z'],
      ['glass', oval(50.6, 16, 3.6)],
    ],
  },
  scooter: {
    ja: 'スクーター',
    en: 'scooter',
    parts: [
      ...solidWheels(7.5, 14, 52),
      ['tyre', 'M47 12L45 7H38'],
      ['main', 'M3 37Q3 23 15 23H29Q27 34 33 35H38Q44 32 43 12H49L53 29Q61 30 62 37H47L43 41H24L22 37Z'],
      ['ink', slab(7, 18, 23, 5.6, 2.8)],
      ['glass', oval(50, 12, 3.2)],
      ['seam', 'M9 31H20'],
    ],
  },
  kick_scooter: {
    ja: 'キックボード',
    en: 'kick scooter',
    parts: [
      ...solidWheels(5.5, 14, 52),
      ['strap', 'M52 42L46 5M50 30L42 40'],
      ['main', slab(17, 38, 27, 4.4, 2)],
      ['tyre', 'M40 4.6H51'],
    ],
  },
  skateboard: {
    ja: 'スケートボード',
    en: 'skateboard',
    parts: [...solidWheels(4, 21, 49), ['main', 'M9 32L16 35.6H54L61 32L62.4 35.4L55 40H15L7.6 35.4Z']],
  },
  car: {
    ja: '自動車',
    en: 'car',
    parts: [
      [
        'main',
        'M1 38V31Q1 27 6 27L11 26L17 17Q18.6 15 22 15H37Q40 15 42 17L49 26L59 28Q63 29 63 33V38Q63 41 60 41H4Q1 41 1 38Z',
      ],
      ['glass', 'M15.6 26L20.6 18.4H28V26ZM31.4 18.4H38.6L44.4 26H31.4Z'],
      ['seam', 'M29.6 29V38M58 32H61'],
      ...solidWheels(7),
    ],
  },
  kei_car: {
    ja: '軽自動車',
    en: 'kei car',
    parts: [
      ['main', 'M9 39V17Q9 12 14 12H41Q44 12 45.6 15L51 26Q58 27 58 33V39Q58 42 55 42H12Q9 42 9 39Z'],
      ['glass', 'M13 16H27V26H13ZM30.6 16H41.6L46.4 26H30.6Z'],
      ['seam', 'M28.8 29V39M53 32H56'],
      ...solidWheels(6, 18, 48),
    ],
  },
  suv: {
    ja: 'SUV',
    en: 'SUV',
    parts: [
      ['tyre', 'M12 7.6H35'],
      ['ink', slab(0, 19, 7, 15, 2.6)],
      ['main', 'M5 36V14Q5 10 9 10H40L47 22L60 23Q63 23.6 63 27V36Q63 38 60 38H8Q5 38 5 36Z'],
      ['glass', 'M9 13.6H23V22H9ZM26.4 13.6H38L42.6 22H26.4Z'],
      ['seam', 'M58 27H61'],
      ...solidWheels(8.5, 17, 50),
    ],
  },
  van: {
    ja: 'ワゴン車',
    en: 'van',
    parts: [
      ['main', 'M1 38V13Q1 8 6 8H47Q51 8 53 12L59 24Q63 26 63 31V38Q63 41 60 41H4Q1 41 1 38Z'],
      ['glass', 'M5 12.6H19V23H5ZM22.4 12.6H36V23H22.4ZM39.4 12.6H49L54 23H39.4Z'],
      ['seam', 'M37.6 26V38M6 27.6H32M58 30H61'],
      ...solidWheels(6.5),
    ],
  },
  truck: {
    ja: 'トラック',
    en: 'truck',
    parts: [
      ['main', slab(1, 25, 39, 15, 1.6)],
      ['main', 'M40 40V12Q40 9 43 9H53Q56 9 57.4 12L63 26V37Q63 40 60 40Z'],
      ['glass', 'M44 13H53.6L58 24H44Z'],
      ['seam', 'M4 30H37M14 26V30M27 26V30'],
      ...solidWheels(6.5, 14, 51),
    ],
  },
} satisfies Record<string, Shape>;
