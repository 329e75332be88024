import type { CatalogueItem } from '../avatars/catalogue';
import { drawSwatch } from '../avatars/swatch';
import { type Drawing, type Mark, tilesOf } from './drawing';

function pathText({ d, fill = 'none', stroke, strokeWidth, strokeDasharray, transform }: Mark): string {
  const attributes = {
    d,
    fill: typeof fill === 'string' ? fill : `url(#tile-${fill.name})`,
    stroke,
    'stroke-width': strokeWidth,
    'stroke-dasharray': strokeDasharray,
    transform,
  };
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<path ${given.map(([name, value]) => `${name}="${value}"`).join(' ')}/>`;
}

/**
 * A glyph or an avatar as an SVG element for a page, hidden from screen readers. A drawing holds only the
 * catalogue's own paths and colours, never a report's text, so nothing needs escaping.
 */
export function svgText(drawing: Drawing, size: number): string {
  const patterns = tilesOf(drawing).map(
    ({ name, size: side, marks }) =>
      `<pattern id="tile-${name}" width="${side}" height="${side}" patternUnits="userSpaceOnUse">` +
      `${marks.map(pathText).join('')}</pattern>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${drawing.box.join(' ')}" ` +
    'fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">' +
    `${patterns.join('')}${drawing.marks.map(pathText).join('')}</svg>`
  );
}

export function itemSvg(item: CatalogueItem, size: number): string {
  return svgText(drawSwatch(item), size);
}
