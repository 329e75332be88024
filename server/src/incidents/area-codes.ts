import { wardsOfCity } from '../places/areas';

/** The first and last municipality code in an area. A designated city's wards follow on from its own code. */
export function codeRangeOf(area: string): [first: string, last: string] {
  return area.length === 2 ? [`${area}000`, `${area}999`] : [area, wardsOfCity(area).at(-1) ?? area];
}
