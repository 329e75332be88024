import { LIMITS } from '@machiakari/core/limits';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { myPostWords } from '@/constants/i18n/my-posts';
import { useConnection } from '@/context/ConnectionContext';
import { useMemberParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { attemptDelivery, pauseAfter } from '@/services/post-delivery';
import type { QueuedPost } from '@/types/posts';
import { usePostQueue } from './use-post-queue';
import { useRefreshPosts } from './use-posts-key';
import { useFailureText, useWords } from './use-words';

const LONGEST_PAUSE_MS = pauseAfter(LIMITS.postAttempts);

/** Sends the member's queued posts, one at a time, whenever one is due and the server is within reach. */
export function usePostSending(): void {
  const { photos } = useMemberParts();
  const { http, member } = useSession();
  const { offline } = useConnection();
  const { queued, changeQueue } = usePostQueue();
  const refreshPosts = useRefreshPosts();
  const failureText = useFailureText();
  const showToast = useShowToast();
  const words = useWords(myPostWords);

  const { mutate, status } = useMutation({
    async mutationFn(post: QueuedPost) {
      const outcome = await attemptDelivery({ http, photos }, post, failureText);
      const setback = typeof outcome === 'string' ? undefined : outcome;
      // In this order, a post is never missing from My Posts on its way from the queue to the server's list.
      if (!setback) await refreshPosts();
      await changeQueue((queue) => queue.settle(post, setback));
      return {
        authorId: member?.id,
        sent: outcome === 'sent',
        failure: setback?.state === 'failed' && setback.failure,
      };
    },
    onSuccess({ authorId, sent, failure }) {
      // Someone else may have signed in during a long upload.
      if (authorId !== member?.id) return;
      if (sent) showToast({ text: words.sent });
      if (!failure) return;
      showToast({
        text: words.notSent(failure),
        action: { label: words.title, onPress: () => router.navigate('/my-posts') },
      });
    },
  });

  const [next] = queued.filter(({ state }) => state !== 'failed').sort((a, b) => a.dueAt - b.dueAt);
  useEffect(() => {
    if (!next || offline || status === 'pending') return;
    // After an error the outcome was not stored, as on a full disk, and the same post is due still.
    const pause = status === 'error' ? Infinity : Math.max(0, next.dueAt - Date.now());
    const timer = setTimeout(() => mutate(next), Math.min(pause, LONGEST_PAUSE_MS));
    return () => clearTimeout(timer);
  }, [next, offline, status, mutate]);
}
