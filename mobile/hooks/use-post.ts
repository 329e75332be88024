import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { isGone } from '@/services/http';
import { fetchPost } from '@/services/posts';
import { usePostsKey } from './use-posts-key';

/** One post, asked for afresh at each opening. Once it is gone, what was loaded earlier is not shown either. */
export function usePost(id: string) {
  const { http } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: usePostsKey('one', id),
    queryFn: ({ signal }) => fetchPost(http, id, signal),
    staleTime: 0,
  });
  return { post: isGone(error) ? undefined : data, error, retry: () => void refetch() };
}
