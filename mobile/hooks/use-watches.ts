import type { Watch } from '@machiakari/core/api/watches';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '@/context/SessionContext';
import { fetchWatches } from '@/services/watches';
import { useMemberKey } from './use-member-key';
import type { Rows } from './use-pages';

/** For the queries that hold counts: they refresh on their own, and `useCountsRefresh` finds them. */
export const COUNTING = { refetchInterval: 15_000, meta: { counts: true } };

export function useCountsRefresh(): () => Promise<void> {
  const queries = useQueryClient();
  return useCallback(() => queries.invalidateQueries({ predicate: ({ meta }) => !!meta?.counts }), [queries]);
}

export function useWatches(): Rows<Watch> {
  const { http } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: useMemberKey('watches'),
    queryFn: ({ signal }) => fetchWatches(http, signal),
    ...COUNTING,
  });
  return { items: data, error, refresh: () => refetch() };
}
