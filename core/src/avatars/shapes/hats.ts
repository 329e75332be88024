import { both, oval, slab } from '../../art/paths';
import type { Shape } from '../shape';

const DOME = both('M0 3C13 3 21 9 21 21H0');

export const HATS = {
  hat: {
    ja: '帽子',
    en: 'hat',
    parts: [
      ['main', DOME],
      ['main', slab(-23.5, 18, 47, 5, 2.5)],
    ],
  },
  cap: {
    ja: 'キャップ',
    en: 'cap',
    parts: [
      ['shade', oval(0, 3, 2.6, 2)],
      ['main', DOME],
      ['seam', both('M1 3.6Q9 8 9.5 18')],
      ['shade', 'M14 21Q0 14 -16 17.5Q-27 20 -31 24.5Q-20 26.5 -9 23.5Q2 21 14 21Z'],
    ],
  },
  knit_cap: {
    ja: 'ニット帽',
    en: 'knit cap',
    parts: [
      ['main', both('M0 0C13 0 20 7 20.5 18H0')],
      ['main', slab(-21.5, 15, 43, 9, 3.5)],
      ['seam', `M0 17.5V21.5${both('M5.5 17.5V21.5M11 17.5V21.5M16.5 17.5V21.5')}`],
    ],
  },
  brimmed_hat: {
    ja: 'ハット',
    en: 'brimmed hat',
    parts: [
      ['main', both('M0 3.5Q8 0 14 1.5Q18 4 19.5 19H0')],
      ['shade', both('M0 13H18.8L19.5 19H0')],
      ['main', both('M0 18H20L30 16Q30 24 0 24')],
    ],
  },
  bucket_hat: {
    ja: 'バケットハット',
    en: 'bucket hat',
    parts: [
      ['main', both('M0 3H12Q17 3 18 8L20 17H0')],
      ['main', both('M0 15Q12 15 20 16L27 26Q14 23.5 0 23.5')],
      ['seam', both('M0 19.4Q12 19.4 20.5 21')],
    ],
  },
  flat_cap: {
    ja: 'ハンチング帽',
    en: 'flat cap',
    parts: [
      ['shade', 'M-25 19Q-26 24 -14 24Q2 23 12 19Z'],
      ['main', 'M21 22Q24 6 8 4.5Q-12 3 -25 16Q-27 20 -20 20Q2 18 21 22Z'],
      ['seam', 'M-15 15Q0 9 16 13'],
    ],
  },
  beret: {
    ja: 'ベレー帽',
    en: 'beret',
    parts: [
      ['strap', 'M2 4L3 0.6'],
      ['shade', slab(-19, 15, 38, 6, 3)],
      ['main', 'M-20 17Q-27 9 -10 4.5Q8 1 22 8Q31 16 23 20Q2 13 -20 17Z'],
    ],
  },
  straw_hat: {
    ja: '麦わら帽子',
    en: 'straw hat',
    parts: [
      ['main', oval(0, 18.5, 33, 6)],
      ['main', both('M0 1.5Q18 1.5 18.5 17Q10 19.5 0 19.5')],
      ['shade', both('M0 15Q10 15 17.8 12.5L18.5 17Q10 19.5 0 19.5')],
      ['seam', both('M23 17L28 17.6M21 20.4L24 21.4M2 6H6M7 10H12')],
    ],
  },
  visor: {
    ja: 'サンバイザー',
    en: 'sun visor',
    parts: [
      ['main', both('M0 13Q12 13 20 15L20.5 21H0')],
      ['main', both('M0 18Q16 18 25 25Q12 24 0 25.5')],
    ],
  },
  helmet: {
    ja: 'ヘルメット',
    en: 'helmet',
    parts: [
      ['ink', both('M18.6 24Q17 43 0 46V44.4Q15 41 16.8 24Z')],
      ['main', both('M0 1.5C15 1.5 23 10 23 27H17L15 21H0')],
      ['shade', slab(-17, 18, 34, 4.4, 2.2)],
      ['seam', 'M-15 12Q-11 6.6 -4 6'],
    ],
  },
  full_face_helmet: {
    ja: 'フルフェイスヘルメット',
    en: 'full-face helmet',
    parts: [
      ['main', both('M0 2.5C16 2.5 24 13 24 27Q24 47 0 48')],
      ['glass', slab(-18, 19, 36, 16, 7)],
      ['seam', `M-10 30L-5 24M-3 30L2 24M0 39.5V43.5${both('M4.5 39.5V43')}`],
    ],
  },
  hood: {
    ja: 'フード',
    en: 'hood',
    parts: [
      [
        'main',
        'M0 1C15 3 25 14 25 30Q24 48 0 50Q-24 48 -25 30C-25 14 -15 3 0 1Z' + oval(0, 29.5, 16.6, 14.6),
      ],
      ['seam', `M0 2V14${both('M4 48V56')}`],
    ],
  },
  head_towel: {
    ja: '頭に巻いた布',
    en: 'head wrap',
    parts: [
      ['shade', 'M19 18L29 14L28 21L22 21L28 27L22 29Z'],
      ['main', both('M0 4.5C13 4.5 21 10 21 23Q10 20.5 0 20.5')],
      ['seam', 'M-16 16Q2 12 18 18M-8 10Q6 9 16 14'],
    ],
  },
  balaclava: {
    ja: '目出し帽',
    en: 'balaclava',
    parts: [
      [
        'main',
        'M0 4.5C14 4.5 22.5 13 22.5 28Q22 41 11 45L12 50Q0 54 -12 50L-11 45Q-22 41 -22.5 28C-22.5 13 -14 4.5 0 4.5Z' +
          slab(-14, 25, 28, 10, 5),
      ],
      ['seam', 'M-3 40.5H3'],
    ],
  },
} satisfies Record<string, Shape>;
