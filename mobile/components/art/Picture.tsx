import { type Drawing, type Mark, tilesOf } from '@machiakari/core/art/drawing';
import { useId } from 'react';
import Svg, { Defs, G, Path, Pattern } from 'react-native-svg';

function pathsOf(marks: readonly Mark[], prefix: string) {
  return marks.map(({ fill = 'none', ...mark }, index) => (
    <Path key={index} {...mark} fill={typeof fill === 'string' ? fill : `url(#${prefix}${fill.name})`} />
  ));
}

/** A drawing in a square. Screen readers pass over it: whatever holds it carries the label. */
export function Picture({ drawing, size }: { drawing: Drawing; size: number }) {
  // In a browser ids are shared by the whole page, and a pattern on a hidden screen paints nothing.
  const prefix = useId().replace(/\W/g, '');
  const tiles = tilesOf(drawing);

  return (
    <Svg width={size} height={size} viewBox={drawing.box.join(' ')} aria-hidden>
      {tiles.length > 0 && (
        <Defs>
          {tiles.map(({ name, size: side, marks }) => (
            <Pattern key={name} id={prefix + name} width={side} height={side} patternUnits="userSpaceOnUse">
              {pathsOf(marks, prefix)}
            </Pattern>
          ))}
        </Defs>
      )}
      <G fillRule="evenodd" strokeLinecap="round" strokeLinejoin="round">
        {pathsOf(drawing.marks, prefix)}
      </G>
    </Svg>
  );
}
