import type { Mark } from '../art/drawing';
import { FIGURE_INKS, type Paint, UNSTATED } from './colours';
import type { Part } from './shape';

const { faint, lamplight, outline, unsaid } = FIGURE_INKS;
const EDGE = 1.3;

function marksOf([role, d]: Part, paint: Paint): Mark[] {
  const stated = paint !== UNSTATED;
  const edge = stated ? outline : faint;
  const plain = typeof paint.fill === 'string' ? paint.fill : paint.shade;

  switch (role) {
    case 'main':
      return [{ d, fill: paint.fill, stroke: edge, strokeWidth: EDGE }];
    case 'shade':
      return [{ d, fill: paint.shade, stroke: edge, strokeWidth: EDGE }];
    case 'blank':
      return [{ d, fill: unsaid, stroke: edge, strokeWidth: EDGE }];
    case 'seam':
      return [{ d, stroke: paint.seam, strokeWidth: 1.1 }];
    case 'strap':
      return [
        { d, stroke: edge, strokeWidth: 4.2 },
        { d, stroke: plain, strokeWidth: 2.2 },
      ];
    case 'wire':
      return stated
        ? [
            { d, stroke: edge, strokeWidth: 2.2 },
            { d, stroke: plain, strokeWidth: 1.2 },
          ]
        : [{ d, stroke: edge, strokeWidth: 1.8 }];
    case 'ink':
      return [{ d, fill: outline }];
    case 'tyre':
      return [{ d, stroke: outline, strokeWidth: 2.4 }];
    case 'unknown':
      // The first mark hides the outline of the body beneath.
      return [
        { d, fill: lamplight, stroke: lamplight, strokeWidth: EDGE },
        { d, stroke: faint, strokeWidth: 1.5, strokeDasharray: '2.4 3' },
      ];
    default:
      return [{ d, fill: FIGURE_INKS[role], stroke: outline, strokeWidth: role === 'skin' ? EDGE : 1 }];
  }
}

export function paintParts(parts: readonly Part[] = [], paint: Paint = UNSTATED): Mark[] {
  return parts.flatMap((part) => marksOf(part, paint));
}
