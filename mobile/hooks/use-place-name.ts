import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { fetchNearestPlace } from '@/services/places';
import { roundedPoint } from '@/utils/viewpoint';
import { useLanguage } from './use-words';

/** Undefined while it loads, out at sea, and offline. */
export function useNearestPlace(
  point: LatLng | null | undefined,
  { keepPrevious = false } = {},
): Place | undefined {
  const { http } = useSession();
  const at = point && roundedPoint(point);
  return useQuery({
    queryKey: ['nearest-place', at],
    queryFn: at ? ({ signal }) => fetchNearestPlace(http, at, signal) : skipToken,
    staleTime: Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/** The address of the town nearest to a point, in the app's language. */
export function usePlaceName(point: LatLng | null | undefined): string | undefined {
  const place = useNearestPlace(point);
  return useLanguage() === 'ja' ? place?.name : place?.nameEn;
}
