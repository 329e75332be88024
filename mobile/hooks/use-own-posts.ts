import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { fetchStanding } from '@/services/moderators';
import { fetchOwnPosts } from '@/services/posts';
import type { OwnPost } from '@/types/posts';
import { usePages, type Rows } from './use-pages';
import { usePostQueue } from './use-post-queue';
import { usePostsKey } from './use-posts-key';

/** The member's unsent posts, then those on the server, each newest first. */
export function useOwnPosts(): Rows<OwnPost> {
  const { http } = useSession();
  const { queued } = usePostQueue();
  const stored = usePages({
    queryKey: usePostsKey('own'),
    load: (cursor, signal) => fetchOwnPosts(http, cursor, signal),
  });

  // After a lost reply a post is in both. The queue's is the truer one only if it has been changed since.
  const ahead = queued.filter(
    ({ id, revision }) => revision > 0 || !stored.items?.some((post) => post.id === id),
  );
  const unsent = ahead.filter(({ state }) => state !== 'withdrawn').reverse();
  const sent = stored.items?.filter((post) => !ahead.some(({ id }) => id === post.id));
  return { ...stored, items: unsent.length > 0 ? [...unsent, ...(sent ?? [])] : sent };
}

export function useResending() {
  const { changeQueue } = usePostQueue();
  return useMutation({ mutationFn: (id: string) => changeQueue((queue) => queue.retry(id)) }).mutate;
}

export function useStanding() {
  const { http } = useSession();
  return useQuery({ queryKey: usePostsKey('standing'), queryFn: ({ signal }) => fetchStanding(http, signal) })
    .data;
}
