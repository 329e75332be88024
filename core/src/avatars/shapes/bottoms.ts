import { both } from '../../art/paths';
import type { Part, Shape } from '../shape';

/** Two legs that end at `hem`, between `inner` and `outer` from the middle. */
const legs = (hem = 109, outer = 15, inner = 2): Part => [
  'main',
  both(`M0 76H15.8L16 88L${outer} ${hem}H${inner}L0 89`),
];

const FLY: Part = ['seam', 'M0 81V88'];
const POCKETS: Part = ['seam', both('M9 82Q10 87 15 87.5')];
const ANKLE_CUFFS: Part = ['shade', both('M3.4 105H13.8V109.5H3.4Z')];

/** In the same order as the tops: of two, the later one shows. */
export const BOTTOMS = {
  no_bottoms: { ja: '下衣なし', en: 'no bottoms', parts: [] },
  bottoms: { ja: '下衣', en: 'bottoms', parts: [legs()] },
  underwear: {
    ja: '下着',
    en: 'underwear',
    parts: [
      ['main', both('M0 77H15.6V88L2 91L0 89')],
      ['seam', 'M-15 81H15'],
    ],
  },
  leggings: {
    ja: 'スパッツ',
    en: 'leggings',
    parts: [
      ['main', both('M0 76H15.5Q16 90 13.4 108H3.4L1.4 91L0 88')],
      ['seam', both('M6.5 97Q8.5 98.4 10.5 97')],
    ],
  },
  trousers: { ja: 'ズボン', en: 'trousers', parts: [legs(), FLY, ['seam', both('M11 82L15 88')]] },
  slacks: { ja: 'スラックス', en: 'slacks', parts: [legs(), FLY, ['seam', both('M8.5 86V107')]] },
  chinos: {
    ja: 'チノパン',
    en: 'chinos',
    parts: [legs(108, 14.2, 2.8), FLY, ['seam', both('M10 82L15 90M3 104.6H14')]],
  },
  jeans: {
    ja: 'ジーンズ',
    en: 'jeans',
    parts: [
      legs(),
      POCKETS,
      ['seam', `M0 81V88Q3.4 87 3.4 82${both('M13 91V93M12.8 96V98M12.6 101V102')}`],
      ['shade', both('M1.4 104.5H15.6V109H1.6Z')],
    ],
  },
  cargo_trousers: {
    ja: 'カーゴパンツ',
    en: 'cargo trousers',
    parts: [legs(109, 16), FLY, ['shade', both('M9.5 91H18V100.5H9.5Z')], ['seam', both('M10 94H17.5')]],
  },
  work_trousers: {
    ja: '作業ズボン',
    en: 'work trousers',
    parts: [
      ['main', both('M0 76H15.8Q21 100 15 109H2.4Q0.4 100 0 89')],
      FLY,
      ['seam', both('M5.5 94H13.5V102H5.5Z')],
    ],
  },
  track_trousers: {
    ja: 'ジャージのズボン',
    en: 'track trousers',
    parts: [legs(106), ANKLE_CUFFS, ['seam', both('M13.4 82L12.8 104M11 82L10.4 104')]],
  },
  sweatpants: {
    ja: 'スウェットパンツ',
    en: 'sweatpants',
    parts: [
      ANKLE_CUFFS,
      ['main', both('M0 76H15.8Q18.4 100 14.5 105.5H2.8Q0.6 101 0 90')],
      ['seam', both('M0 82Q3 84 3 88')],
    ],
  },
  cropped_trousers: {
    ja: '七分丈ズボン',
    en: 'cropped trousers',
    parts: [legs(102, 15.5, 1.8), FLY, ['seam', both('M2.4 99H15')]],
  },
  shorts: { ja: '半ズボン', en: 'shorts', parts: [legs(96, 17, 1.5), FLY, POCKETS] },
  skirt: {
    ja: 'スカート',
    en: 'skirt',
    parts: [
      ['main', both('M0 76H15.5L21 95Q10 98 0 98')],
      ['seam', both('M4 84L5 97M11 84L14 96')],
    ],
  },
  long_skirt: {
    ja: 'ロングスカート',
    en: 'long skirt',
    parts: [
      ['main', both('M0 76H15.5L21.5 105Q10 108 0 108')],
      ['seam', both('M4 86L5 104M11 86L14 103')],
    ],
  },
} satisfies Record<string, Shape>;
