import type { Post } from '@machiakari/core/api/posts';
import type { Bbox } from '@machiakari/core/geo';
import { LIMITS } from '@machiakari/core/limits';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { fetchPosts } from '@/services/posts';
import { usePostsKey } from './use-posts-key';

const NONE: Post[] = [];

interface View {
  bbox: Bbox | undefined;
  days: number | undefined;
  enabled: boolean;
}

/** The newest visible posts in a box. Those of the last box stay while the next is loading. */
export function usePostsInView({ bbox, days, enabled }: View): Post[] {
  const { http } = useSession();
  const wanted = enabled && bbox !== undefined;
  const { data } = useQuery({
    queryKey: usePostsKey('in-view', bbox, days),
    queryFn: ({ signal }) => fetchPosts(http, { bbox, days, limit: LIMITS.pageSize.most }, signal),
    enabled: wanted,
    placeholderData: keepPreviousData,
  });
  return (wanted && data?.items) || NONE;
}
