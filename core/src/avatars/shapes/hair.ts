import { both, oval, ovalPair } from '../../art/paths';
import type { Shape } from '../shape';

const CROWN = 'M-18 28Q-20.5 24 -20 19C-19 9 -10 6 0 6C10 6 19 9 20 19Q20.5 24 18 28';
const SWEPT_FRINGE = `${CROWN}Q11 25 7 17Q-3 25 -15 23Z`;
const DRAWN_BACK = `${CROWN}Q15 19 0 15.5Q-15 19 -18 28Z`;

/** Hair that frames the face and ends at `y`. */
const curtain = (y: number) =>
  both(`M0 5.5C13 5.5 22 12 22.5 27L23 ${y - 4}Q22.5 ${y + 1} 14.5 ${y}Q17 36 15 23Q6 23 0 16`);
const nape = (y: number) => both(`M0 20H20V${y - 3}Q12 ${y} 0 ${y}`);

/** From the vaguest to the most telling: of two words for one head, the later one here is drawn. */
export const HAIR = {
  hair: {
    ja: '髪',
    en: 'hair',
    parts: [
      ['main', `${CROWN}Q17 22 12 19.5Q6 22.5 0 19.5Q-6 22.5 -12 19.5Q-17 22 -18 28Z`],
      ['seam', `M0 19V13${both('M12 19Q11.6 15 9 12.6')}`],
    ],
  },
  medium_hair: {
    ja: 'ふつう〜長めの髪',
    en: 'medium-length hair',
    behind: [['shade', nape(41)]],
    parts: [
      ['main', 'M-17 35L-23 33Q-24 6 0 5.5Q24 6 23 33L17 35L14 22L9 25L6 20L0 25.5L-3 20L-9 25L-14 22Z'],
      ['seam', 'M-13 14Q-8 9.6 -1 9.6'],
    ],
  },
  short_hair: {
    ja: '短髪',
    en: 'short hair',
    parts: [
      ['main', `${CROWN}L15 19L10 21.5L8 18L2 21.5L0 18L-6 21.5L-8 18L-15 20.5Z`],
      ['seam', 'M-10 12Q-6 9.6 -1 9.6'],
    ],
  },
  messy_hair: {
    ja: 'ぼさぼさの髪',
    en: 'messy hair',
    tall: true,
    parts: [
      [
        'main',
        'M-18 30L-25 28L-21 23L-26 18L-20 15L-21 8L-13 8L-10 2L-4 6L2 1L6 6L14 3L15 9L23 9L21 16L26 20L21 23L24 29L18 30L14 21L10 25L6 19L1 25L-3 19L-9 25L-13 20Z',
      ],
      ['seam', 'M-11 12L-7 15M3 9L2 14M13 13L10 16'],
    ],
  },
  side_parting: {
    ja: '七三分け',
    en: 'side-parted hair',
    parts: [
      ['main', SWEPT_FRINGE],
      ['seam', 'M7 17L9.5 8M3 12Q-3 18 -13 18'],
    ],
  },
  centre_parting: {
    ja: 'センター分け',
    en: 'centre-parted hair',
    parts: [
      ['main', both('M0 7C12 2 24 12 21 30Q6 28 0 14')],
      ['seam', `M0 7V14${both('M7 12Q11 20 17 23')}`],
    ],
  },
  slicked_back_hair: {
    ja: 'オールバック',
    en: 'slicked-back hair',
    parts: [
      ['main', both('M0 4.5C13 4.5 22 11 18.5 28L15 22L13.5 14.5Q6 13.5 0 16')],
      ['seam', `M0 13V7.5${both('M6 11.6L5 7.6M12 12L10.4 9')}`],
    ],
  },
  undercut: {
    ja: '刈り上げ',
    en: 'undercut',
    parts: [
      ['shade', both('M14 16H17.5L18.3 27L15.5 25Z')],
      ['main', 'M-19.5 17Q-18 5 0 5Q19 5 20 17Q10 18 6 16Q-2 24 -19.5 17Z'],
      ['seam', 'M-10 14Q-2 15 3 10'],
    ],
  },
  curly_hair: {
    ja: 'パーマ・くせ毛',
    en: 'curly hair',
    parts: [
      [
        'main',
        both(
          'M0 5Q6 1 10 6Q17 4 18.5 11Q25 13 22.5 20Q25.5 26 18.5 29Q14.5 27 15 22Q10 25 7.5 20.5Q3 25 0 21',
        ),
      ],
      ['seam', both('M3 13Q4 9 8 11M13 16Q15 13 18 17')],
    ],
  },
  bowl_cut: {
    ja: 'マッシュ',
    en: 'bowl cut',
    parts: [
      ['main', both('M0 5C14 5 23 13 22.5 27Q19 29 16 26Q8 24.6 0 24.6')],
      ['seam', both('M4 18V24M12 18.5L13 25')],
    ],
  },
  crew_cut: {
    ja: 'スポーツ刈り',
    en: 'crew cut',
    tall: true,
    parts: [
      ['main', both('M0 6H13Q17.5 6 18 11L18.5 27L15.5 24L14.5 17.5H0')],
      ['seam', both('M3.5 9V12M10.5 9V12')],
    ],
  },
  shoulder_length_hair: {
    ja: '肩までの髪',
    en: 'shoulder-length hair',
    behind: [['shade', nape(49)]],
    parts: [
      ['main', curtain(49)],
      ['seam', both('M19.4 28V42')],
    ],
  },
  long_hair: {
    ja: '長髪',
    en: 'long hair',
    behind: [['shade', nape(56)]],
    parts: [
      ['main', curtain(60)],
      ['seam', both('M19.4 28V53')],
    ],
  },
  bob: {
    ja: 'ボブ',
    en: 'bob',
    behind: [['shade', nape(44)]],
    parts: [
      ['main', both('M0 5.5C15 5.5 24 14 24 32Q24 44 14 43Q17 34 15 23.5H0')],
      ['seam', both('M5 17V23')],
    ],
  },
  thinning_hair: {
    ja: '薄毛',
    en: 'thinning hair',
    parts: [
      ['main', both('M12.5 13.5Q21.5 16 20.5 25L17.5 29Q13.5 22 12.5 13.5Z')],
      ['wire', 'M-6 13Q-6 8 -3 6.6M0 13Q0 8 3 6.6M6 13.6Q6 10 8.4 8.4'],
    ],
  },
  buzz_cut: {
    ja: '坊主頭',
    en: 'buzz cut',
    parts: [
      ['main', both('M0 9C11 9 18.4 16 18.2 26L15.5 24L14 18.5Q8 16.6 0 16.6')],
      ['seam', both('M3 12.6V13M8 13.6V14M12.4 15.6V16')],
    ],
  },
  bald: {
    ja: 'スキンヘッド',
    en: 'bald head',
    parts: [['glass', 'M-12 19Q-10 14 -4 13L-3.5 15.5Q-8 16.5 -9.6 20Z']],
  },
  ponytail: {
    ja: '結んだ髪',
    en: 'ponytail',
    behind: [['main', 'M13 11Q22 2 28 12Q32 22 29 32Q28 39 31 43Q20 41 20 28Z']],
    parts: [
      ['main', SWEPT_FRINGE],
      ['seam', 'M25 15Q27 23 25 31'],
    ],
  },
  bun: {
    ja: 'お団子',
    en: 'hair bun',
    tall: true,
    behind: [['main', oval(0, 5, 8, 6)]],
    parts: [
      ['main', DRAWN_BACK],
      ['seam', both('M4 9.6Q10 12 13 16')],
    ],
  },
  braids: {
    ja: '三つ編み',
    en: 'braids',
    parts: [
      ['main', ovalPair(18, 54, 2.8, 4)],
      ['main', ovalPair(18.5, 48, 3.6, 4)],
      ['main', ovalPair(19, 42, 3.8, 4)],
      ['main', ovalPair(19.5, 36, 3.8, 4)],
      ['main', DRAWN_BACK],
      ['seam', 'M0 7V15'],
    ],
  },
  mohawk: {
    ja: 'モヒカン',
    en: 'mohawk',
    tall: true,
    parts: [
      ['main', both('M0 -1L2.6 4L6.5 1.5L6 13Q4.5 19 0 20')],
      ['seam', 'M0 8V15'],
    ],
  },
} satisfies Record<string, Shape>;
