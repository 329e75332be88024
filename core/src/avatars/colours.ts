import type { Tile } from '../art/drawing';
import { oval, slab } from '../art/paths';
import type { Localised } from '../language';

/** The same in both themes: a figure stands in lamplight, so that black and white clothes both show. */
export const FIGURE_INKS = {
  lamplight: '#F8E6BE',
  ground: '#EBD3A0',
  outline: '#29241E',
  /** The figure's own pale material, for what is worn in a colour that the report leaves out. */
  unsaid: '#E6E1F0',
  faint: '#7C76A3',
  /** Nobody's real skin, and the same for everyone. */
  skin: '#CBC8EE',
  glass: '#CFE8EE',
  metal: '#C3C8CE',
  onHue: '#FFFFFF',
};

export interface Paint {
  fill: string | Tile;
  shade: string;
  seam: string;
}

interface Colour extends Localised, Paint {
  /** Its name where hair has a word of its own. */
  ofHair?: Localised;
}

function tile(name: string, size: number, ground: string, ...motifs: [fill: string, d: string][]): Tile {
  return {
    name,
    size,
    marks: [{ d: slab(0, 0, size, size), fill: ground }, ...motifs.map(([fill, d]) => ({ d, fill }))],
  };
}

/** Pencil hatching, for an item whose colour the report leaves out. */
export const UNSTATED: Paint = {
  fill: tile('unstated', 6, FIGURE_INKS.unsaid, ['#A9A2D0', 'M0 4.6L4.6 0H6L0 6ZM4.6 6L6 4.6V6Z']),
  shade: FIGURE_INKS.unsaid,
  seam: FIGURE_INKS.faint,
};

// Patterns are in greys, since a pattern's name says nothing of its colours.
const CHECKED = tile(
  'checked',
  8,
  '#F1F1EF',
  ['#A9ABAF', slab(4, 0, 4, 4) + slab(0, 4, 4, 4)],
  ['#5F6268', slab(0, 0, 4, 4)],
);
const STRIPED = tile('striped', 7, '#F1F1EF', ['#5F6268', slab(0, 0, 7, 3)]);
const PATTERNED = tile('patterned', 10, '#E4E4E2', [
  '#5F6268',
  oval(2.5, 2.5, 1.8) + 'M7.5 5L10 7.5L7.5 10L5 7.5Z',
]);
const CAMOUFLAGE = tile(
  'camouflage',
  16,
  '#8D9462',
  ['#46552F', 'M1 3Q4 0 7 2Q10 5 6 6Q5 9 2 7Q0 6 1 3ZM9 11Q12 8 15 11Q16 15 12 14Q8 16 9 11Z'],
  ['#C4B488', 'M10 2Q14 0 15 4Q15 8 12 7Q11 5 10 2ZM1 11Q4 9 7 11Q7 15 4 14Q1 15 1 11Z'],
);

const COLOURS = {
  black: { ja: '黒', en: 'black', fill: '#323238', shade: '#1D1D21', seam: '#7B7B85' },
  white: { ja: '白', en: 'white', fill: '#FFFFFF', shade: '#E3E5EA', seam: '#8D9099' },
  grey: {
    ja: 'グレー',
    en: 'grey',
    fill: '#95989E',
    shade: '#797C83',
    seam: '#4E5056',
    ofHair: { ja: '白髪交じり', en: 'greying' },
  },
  navy: { ja: '紺', en: 'navy', fill: '#283C78', shade: '#1B2955', seam: '#7D90C9' },
  blue: { ja: '青', en: 'blue', fill: '#2F72D6', shade: '#2258AC', seam: '#A9C9F7' },
  light_blue: { ja: '水色', en: 'light blue', fill: '#93D0F2', shade: '#6DB4DE', seam: '#3C7CA3' },
  green: { ja: '緑', en: 'green', fill: '#34904F', shade: '#256E3B', seam: '#A3DBB2' },
  khaki: { ja: 'カーキ', en: 'khaki', fill: '#83824A', shade: '#666537', seam: '#403F20' },
  beige: { ja: 'ベージュ', en: 'beige', fill: '#D5B88F', shade: '#BC9C6F', seam: '#7F6540' },
  brown: { ja: '茶色', en: 'brown', fill: '#85532F', shade: '#653D20', seam: '#CDA180' },
  red: { ja: '赤', en: 'red', fill: '#D7362F', shade: '#AC2520', seam: '#F7ABA6' },
  pink: { ja: 'ピンク', en: 'pink', fill: '#F59BBD', shade: '#E077A1', seam: '#A8456D' },
  orange: { ja: 'オレンジ', en: 'orange', fill: '#F5831F', shade: '#D2680E', seam: '#8C4305' },
  yellow: { ja: '黄色', en: 'yellow', fill: '#FBDA2C', shade: '#E2BA12', seam: '#927606' },
  purple: { ja: '紫', en: 'purple', fill: '#7E47B3', shade: '#61338E', seam: '#CBACE8' },
  gold: {
    ja: '金色',
    en: 'gold',
    fill: '#E2B23F',
    shade: '#C29226',
    seam: '#856112',
    ofHair: { ja: '金色', en: 'blond' },
  },
  silver: { ja: 'シルバー', en: 'silver', fill: '#CBD1D8', shade: '#A9B1BB', seam: '#6C747F' },
  dark: { ja: '暗い色', en: 'dark', fill: '#54555C', shade: '#3F4046', seam: '#9A9BA3' },
  light: { ja: '明るい色', en: 'light-coloured', fill: '#EEEDE9', shade: '#D6D5D0', seam: '#8B8A84' },
  checked: { ja: 'チェック柄', en: 'checked', fill: CHECKED, shade: '#A9ABAF', seam: '#29241E' },
  striped: { ja: 'しま模様', en: 'striped', fill: STRIPED, shade: '#A9ABAF', seam: '#29241E' },
  camouflage: { ja: '迷彩柄', en: 'camouflage', fill: CAMOUFLAGE, shade: '#667143', seam: '#29241E' },
  patterned: { ja: '柄物', en: 'patterned', fill: PATTERNED, shade: '#A9ABAF', seam: '#29241E' },
} satisfies Record<string, Colour>;

export type ColourName = keyof typeof COLOURS;

export const ITEM_COLOURS: ReadonlyMap<string, Colour> = new Map(Object.entries(COLOURS));
