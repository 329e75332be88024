import { useSession } from '@/context/SessionContext';
import { fetchDecisions, fetchQueuePart, type DecisionRecord, type QueuePart } from '@/services/moderators';
import { usePages } from './use-pages';
import { usePostsKey } from './use-posts-key';

export function useQueuePart(part: QueuePart) {
  const { http } = useSession();
  return usePages({
    queryKey: usePostsKey('queue', part),
    load: (cursor, signal) => fetchQueuePart(http, part, cursor, signal),
  });
}

export function useDecisions(record: DecisionRecord) {
  const { http } = useSession();
  return usePages({
    queryKey: usePostsKey('decisions', record),
    load: (cursor, signal) => fetchDecisions(http, record, cursor, signal),
  });
}
