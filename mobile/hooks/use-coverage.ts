import type { LatLng } from '@machiakari/core/geo';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { fetchCoverage } from '@/services/sources';
import { roundedPoint } from '@/utils/viewpoint';

/** The sources of the municipality at a point, or without one of the whole country. */
export function useCoverage(point: LatLng | undefined) {
  const { http } = useSession();
  const at = point && roundedPoint(point);
  const { data, error, refetch } = useQuery({
    queryKey: ['coverage', at],
    queryFn: ({ signal }) => fetchCoverage(http, at, signal),
  });
  return { coverage: data, error, refresh: () => refetch() };
}
