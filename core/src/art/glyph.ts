import type { Drawing } from './drawing';

/** A one-colour icon on a 24 grid: filled shapes, each of which may hold holes, and lines 2.2 wide. */
export interface Glyph {
  solids: readonly string[];
  lines?: string;
}

export const GLYPH_SIZE = 24;

export function drawGlyph({ solids, lines }: Glyph, colour: string): Drawing {
  const filled = solids.map((d) => ({ d, fill: colour }));
  return {
    box: [0, 0, GLYPH_SIZE, GLYPH_SIZE],
    marks: lines ? [...filled, { d: lines, stroke: colour, strokeWidth: 2.2 }] : filled,
  };
}
