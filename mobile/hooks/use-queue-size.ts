import { MINUTE_MS } from '@machiakari/core/time';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { fetchQueueSize } from '@/services/moderators';
import { usePostsKey } from './use-posts-key';

/** How many posts wait for a decision. Undefined until that is known, and for all but moderators. */
export function useQueueSize(): number | undefined {
  const { http, member } = useSession();
  const moderates = member?.role === 'moderator';
  const { data } = useQuery({
    queryKey: usePostsKey('queue-size'),
    queryFn: ({ signal }) => fetchQueueSize(http, signal),
    enabled: moderates,
    refetchInterval: MINUTE_MS,
  });
  return moderates ? data : undefined;
}
