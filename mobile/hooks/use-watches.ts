import type { Watch } from '@machiakari/core/api/watches';
import { useQuery } from '@tanstack/react-query';
import { COUNTS_REFRESH_MS } from '@/constants/watches';
import { useSession } from '@/context/SessionContext';
import { fetchWatches } from '@/services/watches';
import { useMemberKey } from './use-member-key';
import type { Rows } from './use-pages';

/** Under this key lie the queries that a delivery, or opening a watch, puts out of date. */
export const useCountsKey = (...name: string[]) => useMemberKey('alert-counts', ...name);

export function useWatches(): Rows<Watch> {
  const { http } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: useCountsKey('watches'),
    queryFn: ({ signal }) => fetchWatches(http, signal),
    refetchInterval: COUNTS_REFRESH_MS,
  });
  return { items: data, error, refresh: () => refetch() };
}
