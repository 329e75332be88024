import { both } from '../../art/paths';
import type { Shape } from '../shape';
import { JACKETS } from './jackets';
import {
  buttons,
  COLLAR,
  CREW_NECK,
  CUFFS,
  longSleeved,
  LOWERED_HOOD,
  OPEN_NECK,
  shortSleeved,
  SLEEVELESS,
  UNKNOWN_TOP,
  WAISTBAND,
} from './tailoring';

/** Listed from the skin outwards, vague words first: of two tops, the later one here is the one that shows. */
export const TOPS = {
  no_top: { ja: '上半身裸', en: 'no top', parts: [] },
  top: { ja: '上衣', en: 'top', parts: [longSleeved()] },
  short_sleeved_top: { ja: '半袖の服', en: 'short-sleeved top', parts: [shortSleeved()] },
  long_sleeved_top: { ja: '長袖の服', en: 'long-sleeved top', parts: [longSleeved(), CUFFS] },
  tank_top: { ja: 'タンクトップ', en: 'tank top', parts: [SLEEVELESS] },
  t_shirt: { ja: 'Tシャツ', en: 'T-shirt', parts: [shortSleeved(), CREW_NECK, ['seam', both('M16 51V64')]] },
  long_sleeved_t_shirt: {
    ja: '長袖Tシャツ',
    en: 'long-sleeved T-shirt',
    parts: [longSleeved(), CREW_NECK, ['seam', both('M16 51V63')]],
  },
  polo_shirt: {
    ja: 'ポロシャツ',
    en: 'polo shirt',
    parts: [
      shortSleeved(),
      ['shade', both('M25 60L26 62.5L16.5 66V63Z') + both('M0 50H2.4V63H0')],
      COLLAR,
      buttons(0, 56, 60),
    ],
  },
  short_sleeved_shirt: {
    ja: '半袖シャツ',
    en: 'short-sleeved shirt',
    parts: [shortSleeved(), ['seam', 'M-1.5 52V80'], COLLAR, buttons(1.6, 59, 66, 73)],
  },
  dress_shirt: {
    ja: 'ワイシャツ',
    en: 'dress shirt',
    parts: [
      longSleeved(79),
      CUFFS,
      ['seam', `${both('M2.2 53V78')}M6.5 59H13V65L9.8 66.5L6.5 65Z`],
      COLLAR,
      buttons(0, 58, 65, 72),
    ],
  },
  shirt: {
    ja: 'シャツ',
    en: 'shirt',
    parts: [longSleeved(), ['seam', 'M-1.5 52V80'], COLLAR, buttons(1.6, 59, 66, 73)],
  },
  dress: {
    ja: 'ワンピース',
    en: 'dress',
    parts: [
      ['main', both('M0 70H15.5L23 98Q12 102 0 102')],
      shortSleeved(72, 15.8),
      ['seam', both('M5 77L7 96M12 77L16 94')],
    ],
  },
  sweater: {
    ja: 'セーター',
    en: 'sweater',
    parts: [
      longSleeved(),
      CUFFS,
      WAISTBAND,
      CREW_NECK,
      ['seam', [58, 64, 70].map((y) => both(`M0 ${y + 3}L2.6 ${y}M6.4 ${y}L9 ${y + 3}L11.6 ${y}`)).join('')],
    ],
  },
  sweatshirt: {
    ja: 'トレーナー',
    en: 'sweatshirt',
    parts: [longSleeved(), CUFFS, WAISTBAND, CREW_NECK, ['seam', both('M9 50L16 62M3 54L0 58')]],
  },
  vest: {
    ja: 'ベスト',
    en: 'vest',
    parts: [
      UNKNOWN_TOP,
      ['main', both('M0 62L7 45.6L13.5 47Q13 57 16.5 61V80L5 83.5L0 80')],
      ['seam', `M0 62V80${both('M7 73H13')}`],
      buttons(2.4, 66, 71, 76),
    ],
  },
  cardigan: {
    ja: 'カーディガン',
    en: 'cardigan',
    parts: [
      longSleeved(83),
      CUFFS,
      OPEN_NECK,
      ['shade', both('M0 64L6.5 45.5L9.6 46.2L2.4 66V83H0')],
      ['seam', both('M7 72H13V78H7Z')],
      buttons(0, 69, 74, 79),
    ],
  },
  hoodie: {
    ja: 'パーカー',
    en: 'hoodie',
    parts: [longSleeved(), CUFFS, WAISTBAND, LOWERED_HOOD, ['seam', both('M4 54V62M0 67H8L11.5 75H0')]],
  },
  ...JACKETS,
} satisfies Record<string, Shape>;
