import { categoryGlyph } from '../art/category-glyphs';
import { type Box, type Drawing, type Mark, placed } from '../art/drawing';
import { drawGlyph, GLYPH_SIZE } from '../art/glyph';
import { oval, slab } from '../art/paths';
import { categoryOf } from '../categories';
import { FAMILY_HUES } from '../colours';
import { knownItems } from './catalogue';
import { FIGURE_INKS } from './colours';
import { figureMarks } from './figure';
import { paintParts } from './paint';
import type { AvatarSpec } from './spec';

const { ground, lamplight, onHue } = FIGURE_INKS;
const FRAME: Box = [-70, -70, 140, 140];

const hueOf = (category: string) => FAMILY_HUES.light[categoryOf(category).family];

function categoryMarks(category: string, x: number, y: number, radius: number): Mark[] {
  const side = radius * 1.3;
  const { marks } = drawGlyph(categoryGlyph(category), onHue);
  return [
    { d: oval(x, y, radius), fill: hueOf(category), stroke: onHue, strokeWidth: radius / 8 },
    ...placed(marks, x - side / 2, y - side / 2, side / GLYPH_SIZE),
  ];
}

function castOf(spec: AvatarSpec): { figure: Mark[]; vehicle: Mark[] } {
  const items = knownItems(spec);
  const vehicle = items.find(({ shape }) => shape.slot === 'vehicle');
  return { figure: figureMarks(items), vehicle: paintParts(vehicle?.shape.parts, vehicle?.colour) };
}

/** For pins and rows: the whole figure in a ring of its category's hue. */
export function drawBadge(spec: AvatarSpec, category: string): Drawing {
  const { figure, vehicle } = castOf(spec);
  return {
    box: FRAME,
    marks: [
      { d: oval(0, 0, 66), fill: lamplight },
      ...placed(vehicle, -4, -3, 0.9),
      ...placed(figure, vehicle.length > 0 ? -19 : -2, -61, 1.04),
      { d: oval(0, 0, 66.4), stroke: hueOf(category), strokeWidth: 7 },
      ...categoryMarks(category, 46, -46, 22),
    ],
  };
}

/** For Detail: the figure on a rounded panel. */
export function drawPortrait(spec: AvatarSpec, category: string): Drawing {
  const { figure, vehicle } = castOf(spec);
  const rides = vehicle.length > 0;
  return {
    box: FRAME,
    marks: [
      { d: slab(...FRAME, 14), fill: lamplight },
      { d: oval(0, 58, rides ? 64 : 40, 5.5), fill: ground },
      ...placed(vehicle, -4, 6.6, 1.07),
      ...placed(figure, rides ? -25 : 0, -60, 1.02),
      ...categoryMarks(category, 52, -52, 12),
    ],
  };
}
