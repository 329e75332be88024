import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemberParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { postQueue } from '@/storage/post-queue';
import type { QueuedPost } from '@/types/posts';
import { useMemberKey } from './use-member-key';

type Queue = ReturnType<typeof postQueue>;

/** The signed-in member's unsent posts. A guest has none. */
export function usePostQueue() {
  const queue = postQueue(useMemberParts(), useSession().member?.id ?? '');
  const queries = useQueryClient();
  const queryKey = useMemberKey('post-queue');
  const queued: QueuedPost[] = useQuery({ queryKey, queryFn: queue.all }).data ?? [];
  return {
    queued,
    /** Resolves once `queued` shows the change. */
    async changeQueue(change: (queue: Queue) => Promise<unknown>) {
      await change(queue);
      await queries.invalidateQueries({ queryKey });
    },
  };
}
