import { both, ovalPair, slab } from '../../art/paths';
import type { Accessory } from '../shape';
import { FEET } from './body';

const TEMPLES = both('M13.6 29L18 27.6M0 29Q1.2 29 2.2 29.6');

export const WORN = {
  glasses: {
    ja: '眼鏡',
    en: 'glasses',
    spot: 'eyes',
    parts: [['wire', slab(2.2, 25.2, 11.6, 9.6, 3.8) + slab(-13.8, 25.2, 11.6, 9.6, 3.8) + TEMPLES]],
  },
  sunglasses: {
    ja: 'サングラス',
    en: 'sunglasses',
    spot: 'eyes',
    parts: [
      ['ink', both('M2 26H14.4Q15 35 8 35Q2 35 2 26Z')],
      ['wire', both('M2 26H14.4Q15 35 8 35Q2 35 2 26Z') + TEMPLES],
    ],
  },
  mask: {
    ja: 'マスク',
    en: 'face mask',
    spot: 'mouth',
    parts: [
      ['seam', both('M11 35L17.6 30M11 41L15 37.6')],
      ['main', both('M0 32.6Q6 34 11.6 34.4V40.6Q7 45.6 0 45.6')],
      ['seam', 'M-6 37.6H6M-5 41H5'],
    ],
  },
  beard: {
    ja: 'ひげ',
    en: 'beard',
    spot: 'chin',
    parts: [['main', both('M0 40.6L3 41.4L7 39.6L11 39L10 44L7.4 44L6.4 47.6L3.4 46.6L0 50')]],
  },
  stubble: {
    ja: '無精ひげ',
    en: 'stubble',
    spot: 'chin',
    parts: [
      [
        'seam',
        both('M1.6 41V42.4M4.8 40.6L5 42M8 39.4L8.4 40.8M11 37.4L11.6 38.8M2 34.8V35.6M5.2 35.4L5.6 36.4'),
      ],
    ],
  },
  moustache: {
    ja: '口ひげ',
    en: 'moustache',
    spot: 'lip',
    parts: [['main', both('M0 34Q5.6 32.6 8.4 38Q3 38.4 0 36.4')]],
  },
  earrings: { ja: 'ピアス', en: 'earrings', spot: 'ears', parts: [['wire', ovalPair(19.4, 35.6, 2.6)]] },
  earphones: {
    ja: 'イヤホン',
    en: 'earphones',
    spot: 'ears',
    parts: [
      ['strap', both('M19.4 31V36.6')],
      ['main', ovalPair(19, 30, 2.7)],
    ],
  },
  headphones: {
    ja: 'ヘッドホン',
    en: 'headphones',
    spot: 'ears',
    parts: [
      ['strap', 'M-21.5 26C-23 -3 23 -3 21.5 26'],
      ['main', slab(17, 22, 8, 15, 3.8) + slab(-25, 22, 8, 15, 3.8)],
    ],
  },
  necktie: {
    ja: 'ネクタイ',
    en: 'tie',
    spot: 'collar',
    parts: [
      ['main', both('M0 53H1.4L3.6 67L0 71.5')],
      ['main', both('M0 50H2.8L1.6 54.4H0')],
    ],
  },
  scarf: {
    ja: 'マフラー',
    en: 'scarf',
    spot: 'neck',
    parts: [
      ['main', 'M4 50H12L13.5 69H5.5Z'],
      ['main', slab(-14, 42, 28, 11, 5.5)],
      ['seam', 'M7.6 65.4V68.4M11 65.4V68.4M-9 48Q0 51 9 48'],
    ],
  },
  neck_warmer: {
    ja: 'ネックウォーマー',
    en: 'neck warmer',
    spot: 'neck',
    parts: [
      ['main', slab(-13.5, 39, 27, 14.5, 5)],
      ['seam', 'M-9 47.6Q0 51.6 9 47.6'],
    ],
  },
  towel: {
    ja: 'タオル',
    en: 'towel',
    spot: 'neck',
    parts: [
      ['main', both('M5 43H11Q14 52 13 67H5Q6.4 54 5 43Z')],
      ['seam', both('M5.6 63H12.6')],
    ],
  },
  gloves: {
    ja: '手袋',
    en: 'gloves',
    spot: 'hands',
    parts: [
      ['main', ovalPair(21, 81, 2.2, 2.8)],
      ['main', ovalPair(26, 81, 5, 5.6)],
      ['shade', both('M29.4 73.4L30.6 77L20.8 80L19.8 76.4Z')],
    ],
  },
  belt: {
    ja: 'ベルト',
    en: 'belt',
    spot: 'waist',
    parts: [
      ['main', slab(-16.6, 78, 33.2, 4.6, 1)],
      ['metal', slab(-3.4, 77.2, 6.8, 6.2, 1.4)],
    ],
  },
  shoes: { ja: '靴', en: 'shoes', spot: 'feet', parts: [['main', FEET]] },
  sneakers: {
    ja: 'スニーカー',
    en: 'sneakers',
    spot: 'feet',
    parts: [
      ['main', FEET],
      ['shade', slab(1.6, 114, 17.8, 3, 1.5) + slab(-19.4, 114, 17.8, 3, 1.5)],
      ['seam', both('M8 111.6L10 109.4M11.6 112.4L13.6 110.2')],
    ],
  },
  leather_shoes: {
    ja: '革靴',
    en: 'leather shoes',
    spot: 'feet',
    parts: [
      ['main', both('M2.4 108H13L20.4 113Q22 116 18 116H9L7.6 114.6V116.4H2.4Z')],
      ['seam', both('M12 110.6L16 113')],
    ],
  },
  sandals: {
    ja: 'サンダル',
    en: 'sandals',
    spot: 'feet',
    parts: [
      ['skin', FEET],
      ['main', both('M8 114L11.6 108L15.8 109.6L13.6 114Z')],
      ['main', slab(1.6, 114, 18, 3, 1.5) + slab(-19.6, 114, 18, 3, 1.5)],
    ],
  },
  boots: {
    ja: 'ブーツ',
    en: 'boots',
    spot: 'feet',
    parts: [
      ['main', both('M1.8 100H15.4L14.6 109Q19.6 110.6 19.4 116.4H2Z')],
      ['seam', both('M2.6 103.4H14.4M2.6 114H18.4')],
    ],
  },
} satisfies Record<string, Accessory>;
