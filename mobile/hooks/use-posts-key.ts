import { useQueryClient } from '@tanstack/react-query';
import { useMemberKey } from './use-member-key';

/** The query key for anything that the server says about posts. Even the map's differ by member, through blocks. */
export function usePostsKey(...name: unknown[]): unknown[] {
  return useMemberKey('posts', ...name);
}

/** Reloads the map's posts, My Posts, the moderation queue and whatever else a change may have reached. */
export function useRefreshPosts(): () => Promise<void> {
  const queries = useQueryClient();
  const queryKey = usePostsKey();
  return async () => {
    // A first load that is under way may have been answered before the change, and would not be started again.
    await queries.cancelQueries({ queryKey });
    await queries.invalidateQueries({ queryKey });
  };
}
