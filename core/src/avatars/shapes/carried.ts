import { both, oval, slab } from '../../art/paths';
import type { Accessory } from '../shape';

export const CARRIED = {
  backpack: {
    ja: 'リュック',
    en: 'backpack',
    spot: 'back',
    behind: [
      ['strap', 'M-27 45Q-25 38 -19 43'],
      ['shade', slab(-39, 56, 12, 15, 4)],
      ['main', slab(-34.5, 43.5, 36, 31, 9)],
      ['seam', 'M-30.5 62V54Q-30.5 48 -24 47.6'],
    ],
    parts: [
      ['main', both('M9.4 45.8L14.2 46.8Q14.6 60 16.6 68V72Q10.6 66 9.4 45.8Z')],
      ['seam', both('M12 50Q12.4 60 14.4 66')],
    ],
  },
  shoulder_bag: {
    ja: 'ショルダーバッグ',
    en: 'shoulder bag',
    spot: 'shoulder',
    parts: [
      ['strap', 'M12 47.5L-11 74'],
      ['main', slab(-21, 72, 19, 15, 3.6)],
      ['seam', 'M-20 77Q-11.5 83 -3 77M-11.5 80V82.4'],
    ],
  },
  waist_bag: {
    ja: 'ウエストポーチ',
    en: 'waist bag',
    spot: 'waist',
    parts: [
      ['strap', 'M-16 78H16'],
      ['main', both('M0 74H8Q11 74 11 78Q11 86 0 86')],
      ['seam', 'M-7 78.4H7V81'],
    ],
  },
  camera: {
    ja: 'カメラ',
    en: 'camera',
    spot: 'chest',
    parts: [
      ['wire', both('M8 46.6L8.6 62')],
      ['main', both('M0 58H3.6L5 60.6H9Q11 60.6 11 62.6V72Q11 74 9 74H0')],
      ['metal', oval(0, 67, 5)],
      ['ink', oval(0, 67, 2.7)],
    ],
  },
  bag: {
    ja: 'かばん',
    en: 'bag',
    spot: 'carried',
    parts: [
      ['strap', 'M-33 90Q-27 73 -21 90'],
      ['main', 'M-36 88H-18Q-15 96 -15 100Q-15 104 -19 104H-35Q-39 104 -39 100Q-39 96 -36 88Z'],
      ['seam', 'M-33 93.4H-21'],
    ],
  },
  tote_bag: {
    ja: 'トートバッグ',
    en: 'tote bag',
    spot: 'carried',
    parts: [
      ['main', 'M-38.5 90H-16.5L-18.5 111H-36.5Z'],
      ['strap', 'M-32.5 94C-33 76 -22 76 -22.5 94'],
      ['seam', 'M-36 106H-19'],
    ],
  },
  briefcase: {
    ja: 'ビジネスバッグ',
    en: 'briefcase',
    spot: 'carried',
    parts: [
      ['strap', 'M-32 89V83.5H-22V89'],
      ['main', slab(-41, 88, 28, 19, 2.4)],
      ['seam', 'M-40 96H-14'],
      ['metal', slab(-29.4, 94, 4.8, 4.6, 1)],
    ],
  },
  plastic_bag: {
    ja: 'ビニール袋',
    en: 'plastic bag',
    spot: 'carried',
    parts: [
      ['main', 'M-28 82L-35 90Q-42 107 -33 108H-21Q-12 107 -19 90L-25 82L-23.6 92Q-27 95 -30.4 92Z'],
      ['seam', 'M-33 97L-34 103M-22 98L-21 103'],
    ],
  },
  paper_bag: {
    ja: '紙袋',
    en: 'paper bag',
    spot: 'carried',
    parts: [
      ['wire', 'M-31 91Q-26 74 -21 91'],
      ['shade', 'M-35 90L-40 88V107L-35 110Z'],
      ['main', slab(-35, 90, 19, 20, 0.6)],
      ['seam', 'M-34 94H-17'],
    ],
  },
  suitcase: {
    ja: 'キャリーケース',
    en: 'suitcase',
    spot: 'carried',
    parts: [
      ['tyre', 'M-36 88V79.5H-27V88'],
      ['ink', oval(-38, 114.6, 2.2) + oval(-25, 114.6, 2.2)],
      ['main', slab(-42.5, 87, 22, 26, 4)],
      ['seam', 'M-37 92V108M-31.5 92V108M-26 92V108'],
    ],
  },
  umbrella: {
    ja: '傘',
    en: 'umbrella',
    spot: 'held',
    parts: [
      ['tyre', 'M28 116V75Q28 70.6 31.6 70.6Q35 70.6 35 74.6'],
      ['main', 'M21 87Q24.6 90 28 86Q31.4 90 35 87L29 112H27Z'],
      ['seam', 'M28 89V106'],
    ],
  },
  cane: {
    ja: '杖',
    en: 'walking stick',
    spot: 'held',
    parts: [['strap', 'M32 115.4L29 82Q28.6 76 33.4 76Q37.6 76 37.8 80.6']],
  },
  phone: {
    ja: 'スマートフォン',
    en: 'phone',
    spot: 'held',
    closeUp: [30.6, 72.5, 34],
    parts: [
      ['main', slab(24.6, 63, 12, 19, 2.6)],
      ['glass', slab(26.8, 65.6, 7.6, 12, 0.8)],
    ],
  },
  knife: {
    ja: '刃物',
    en: 'knife',
    spot: 'held',
    closeUp: [29, 90, 42],
    parts: [
      ['metal', 'M25.6 87L32 85.4Q36.6 96 32.4 105Z'],
      ['strap', 'M24.6 77L27.8 86.4'],
    ],
  },
} satisfies Record<string, Accessory>;
