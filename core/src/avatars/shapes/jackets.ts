import { both } from '../../art/paths';
import type { Shape } from '../shape';
import {
  buttons,
  COLLAR,
  CUFFS,
  HIGH_COLLAR,
  LAPELS,
  longSleeved,
  LOWERED_HOOD,
  OPEN_NECK,
  WAISTBAND,
} from './tailoring';

/** The outer end of the list of tops. */
export const JACKETS = {
  track_jacket: {
    ja: 'ジャージ',
    en: 'track jacket',
    parts: [
      longSleeved(),
      CUFFS,
      WAISTBAND,
      HIGH_COLLAR,
      ['seam', `M0 50V81${both('M12.5 49.4Q18.5 50.4 20 55.6L25.4 71.6M0 64L15 58M0 67L15 61')}`],
    ],
  },
  fleece: {
    ja: 'フリース',
    en: 'fleece',
    parts: [
      longSleeved(),
      CUFFS,
      HIGH_COLLAR,
      [
        'seam',
        `M0 50V63${both('M0 63H16M3 69Q5 72 7 69M9 74Q11 77 13 74M8 56Q10 59 12 56M20 64Q22 67 24 64')}`,
      ],
    ],
  },
  work_jacket: {
    ja: '作業着',
    en: 'work jacket',
    parts: [
      longSleeved(),
      CUFFS,
      WAISTBAND,
      ['seam', `M0 51V81${both('M4.5 61V68H13V61')}`],
      ['shade', both('M4 58H13.5V62H4Z')],
      COLLAR,
    ],
  },
  school_uniform: {
    ja: '学生服',
    en: 'school uniform',
    parts: [
      longSleeved(84),
      ['shade', both('M0 47L8 43.5L9 49L0 52Z')],
      ['seam', `M-2.4 52V84M6 60H13${both('M7 75H13.5')}`],
      buttons(0.6, 56, 62, 68, 74, 80),
    ],
  },
  suit: {
    ja: 'スーツ',
    en: 'suit',
    parts: [
      longSleeved(85, 17),
      OPEN_NECK,
      ['blank', both('M0 50.5L6 45.5L4 54.5Z')],
      LAPELS,
      ['seam', `M0 67V79M10 61H14${both('M0 79L4 85M8 76H14M11 55.5L0 67')}`],
      buttons(2.4, 70, 75),
    ],
  },
  jacket: {
    ja: 'ジャケット',
    en: 'jacket',
    parts: [
      longSleeved(83, 17),
      ['blank', both('M0 49.5Q5 49.5 6.5 45.5L3 58V83H0')],
      ['shade', both('M6.5 45L13 50L9.5 53L11 56L3 63V56Z')],
      ['seam', both('M7.5 72H14V78H7.5Z')],
    ],
  },
  outerwear: {
    ja: '上着',
    en: 'outer layer',
    parts: [longSleeved(83, 17), ['seam', `M0 50V83${both('M9 70L12 77')}`]],
  },
  zip_jacket: {
    ja: 'ジャンパー',
    en: 'zip-up jacket',
    parts: [
      longSleeved(79, 18),
      CUFFS,
      WAISTBAND,
      HIGH_COLLAR,
      ['seam', `M0 50V81M1.6 56V59${both('M9 66L12.5 73')}`],
    ],
  },
  leather_jacket: {
    ja: '革ジャン',
    en: 'leather jacket',
    parts: [
      longSleeved(),
      WAISTBAND,
      ['shade', both('M6.5 44.5L15 51L10.5 53L13 58L0 62V51Z')],
      ['seam', 'M5 61L-3 77M-13 66L-7 64M8 69L13 71M-24 62L-26 69M24 62L26 69'],
      ['metal', both('M0 77.5H3V82H0')],
    ],
  },
  windbreaker: {
    ja: 'ウインドブレーカー',
    en: 'windbreaker',
    parts: [
      longSleeved(83, 18),
      ['shade', both('M0 61L21.8 52.6L23.8 58L0 67')],
      CUFFS,
      HIGH_COLLAR,
      ['seam', `M0 50V83${both('M0 79.6H17')}`],
    ],
  },
  down_jacket: {
    ja: 'ダウンジャケット',
    en: 'down jacket',
    parts: [
      ['main', both('M14 46.5Q24 47.5 25 57Q29 61 28.4 66Q32 71 30.5 75.5L20.5 78.5L13 58Z')],
      ['main', both('M0 48L7 45L14 46.5Q19 51 17.4 58Q20 62 18 66.5Q20 71 18 75Q20 84 14 84H0')],
      HIGH_COLLAR,
      [
        'seam',
        `M0 50V84${both('M0 59Q9 60.5 17 58M0 67.5Q9 69 17.5 66.5M0 76Q9 77.5 17.5 75M19.5 59L24.5 57M20.4 68.4L28 66')}`,
      ],
    ],
  },
  coat: {
    ja: 'コート',
    en: 'coat',
    parts: [
      longSleeved(92, 19),
      ['seam', `M-2 53V92${both('M10 75L13 83')}`],
      ['shade', both('M0 52L7 44L13 48L8 57Z')],
      buttons(1.6, 61, 69, 77),
    ],
  },
  long_coat: {
    ja: 'ロングコート',
    en: 'long coat',
    parts: [
      longSleeved(100, 20.5),
      OPEN_NECK,
      LAPELS,
      ['seam', `M0 67V100${both('M11 81L14 89')}`],
      ['shade', both('M0 72H17.3L17.8 76H0')],
      buttons(4, 81, 88),
      buttons(-4, 81, 88),
    ],
  },
  raincoat: {
    ja: 'レインコート',
    en: 'raincoat',
    parts: [
      longSleeved(96, 22),
      LOWERED_HOOD,
      ['seam', both('M2.4 55V96M12 80Q8.6 85 10 87Q12 89 14 87Q15.4 85 12 80Z')],
      buttons(0, 61, 70, 79, 88),
    ],
  },
} satisfies Record<string, Shape>;
