import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { RequestFailure } from './http';

/** The first part of the key of every query that holds one member's data. */
export const MEMBER_QUERIES = 'member';

export function createQueryClient(reportError?: (error: unknown) => void): QueryClient {
  const onError = (error: unknown) => {
    if (!(error instanceof RequestFailure)) reportError?.(error);
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // A request that cannot be made fails at once and is not parked, so the screen can show saved data or Retry.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
      mutations: { networkMode: 'always' },
    },
  });
}
