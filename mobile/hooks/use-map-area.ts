import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { haversineKm, type Bbox, type LatLng } from '@machiakari/core/geo';
import { LIMITS } from '@machiakari/core/limits';
import { ZOOM } from '@/constants/map';
import type { Viewpoint } from '@/types/map';
import { clamp } from '@/utils/viewpoint';
import { useNearestPlace } from './use-place-name';

const { least, most } = LIMITS.radiusKm;

/**
 * What a person would call the area in view: a circle when close, else the prefecture in the middle, else the nation.
 * `near` is its middle, unless it is the nation.
 */
export function useMapArea(
  { lat, lng, zoom }: Viewpoint,
  seen: Bbox,
): { near?: LatLng; where: IncidentFilter } {
  const near = zoom >= ZOOM.prefecture ? { lat, lng } : undefined;
  const halfWidthKm = haversineKm({ lat, lng }, { lat, lng: seen[0] });
  const close = halfWidthKm <= 2 * most;
  const place = useNearestPlace(close ? undefined : near);
  const radiusKm = clamp(Math.round(halfWidthKm), least, most);
  return { near, where: close ? { lat, lng, radiusKm } : { area: place?.prefectureCode } };
}
