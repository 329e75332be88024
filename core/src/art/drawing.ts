export type Box = readonly [x: number, y: number, width: number, height: number];

/** A repeating fill, such as a check. Equal patterns have equal names. */
export interface Tile {
  name: string;
  size: number;
  marks: readonly Mark[];
}

/** One path with its final colours. Ends and corners are round, and nested outlines cut holes. */
export interface Mark {
  d: string;
  fill?: string | Tile;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  transform?: string;
}

/** A finished picture, which the app draws with react-native-svg and the server writes as SVG text. */
export interface Drawing {
  box: Box;
  marks: readonly Mark[];
}

export function tilesOf({ marks }: Drawing): Tile[] {
  const tiles = marks.flatMap(({ fill }) => (typeof fill === 'object' ? [fill] : []));
  return [...new Map(tiles.map((tile) => [tile.name, tile])).values()];
}

/** The marks, scaled about the origin and then moved. */
export function placed(marks: readonly Mark[], x: number, y: number, scale = 1): Mark[] {
  const move = `translate(${x} ${y}) scale(${scale})`;
  return marks.map((mark) => ({ ...mark, transform: mark.transform ? `${move} ${mark.transform}` : move }));
}
