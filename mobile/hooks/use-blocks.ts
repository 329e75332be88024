import { useSession } from '@/context/SessionContext';
import { fetchBlocks } from '@/services/posts';
import { usePages } from './use-pages';
import { usePostsKey } from './use-posts-key';

export function useBlocks() {
  const { http } = useSession();
  return usePages({
    queryKey: usePostsKey('blocks'),
    load: (cursor, signal) => fetchBlocks(http, cursor, signal),
  });
}
