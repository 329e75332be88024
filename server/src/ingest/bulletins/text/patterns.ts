/** One pattern that matches wherever any of these does, so that a long rule can be written a thought to a line. */
export function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}
