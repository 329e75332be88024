import type { LatLng } from '@machiakari/core/geo';
import { LIMITS } from '@machiakari/core/limits';
import { faded, type Theme } from '@/constants/theme';
import type { MapMark, MapRing } from '@/types/map';

/** The reach of a search or a watch. */
export function radiusRing({ lat, lng }: LatLng, radiusKm: number, theme: Theme): MapRing {
  const paint = { fill: faded(theme.brand, 0.12), stroke: theme.brandText };
  return { key: 'radius', lat, lng, radiusMetres: radiusKm * 1000, ...paint };
}

/** Says that the source named a town and no spot. Where many overlap they are fainter, or they would hide the map. */
export function fuzzRing({ lat, lng }: LatLng, colour: string, crowded: boolean): MapRing {
  const paint = { fill: faded(colour, crowded ? 0.03 : 0.09), stroke: faded(colour, crowded ? 0.3 : 0.5) };
  return { key: `${lat},${lng}`, lat, lng, radiusMetres: LIMITS.fuzzRadiusMetres, ...paint };
}

/** A dot at the point, if there is one. */
export function dotMarks(point: LatLng | undefined, label: string): MapMark[] {
  return point ? [{ key: 'dot', lat: point.lat, lng: point.lng, label, look: { kind: 'dot' } }] : [];
}
