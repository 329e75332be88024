import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useMemberParts, useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { fetchPost } from '@/services/posts';
import { storedDraft } from '@/storage/post-drafts';
import { postQueue } from '@/storage/post-queue';
import type { OwnPost, PostDraft } from '@/types/posts';
import { untouchedDraft } from '@/utils/post-draft';
import { useMemberKey } from './use-member-key';

/** What the composer opens with. */
export interface Opening {
  /** The post that is being edited. */
  original?: OwnPost;
  /** What was entered last time and never submitted. */
  entered: Partial<PostDraft>;
}

/** Loaded once for each opening of the composer, which from then on holds the truth. */
export function useOpening(editedId: string | undefined) {
  const parts = useMemberParts();
  const { http, member } = useSession();
  const memberId = member?.id ?? '';
  return useQuery({
    queryKey: useMemberKey('composer', editedId),
    staleTime: 'static',
    gcTime: 0,
    async queryFn({ signal }): Promise<Opening> {
      const entered = await storedDraft(parts, memberId, editedId).read();
      if (!editedId) return { entered };
      const queued = await postQueue(parts, memberId).all();
      const unsent = queued.find(({ id, state }) => id === editedId && state !== 'withdrawn');
      return { entered, original: unsent ?? (await fetchPost(http, editedId, signal)) };
    },
  });
}

/** The composer's fields. Every change is stored at once, since the app gets no warning before it is killed. */
export function usePostDraft(opening: Opening) {
  const { reportError } = useParts();
  const stored = storedDraft(useMemberParts(), useSession().member?.id ?? '', opening.original?.id);
  const [entered, setEntered] = useState(opening.entered);
  const [resumed, setResumed] = useState(Object.keys(entered).length > 0);
  const [unkept, setUnkept] = useState(false);

  function noteFailure(error: unknown) {
    setUnkept(true);
    reportError?.(error);
  }

  return {
    draft: { ...untouchedDraft(opening.original), ...entered },
    touched: Object.keys(entered).length > 0,
    resumed,
    /** Some change could not be stored. */
    unkept,
    enter(fields: Partial<PostDraft>) {
      setEntered((earlier) => ({ ...earlier, ...fields }));
      stored.write(fields).catch(noteFailure);
    },
    discard() {
      setEntered({});
      setResumed(false);
      stored.remove().catch(noteFailure);
    },
  };
}
