import type { PostContent } from '@machiakari/core/api/posts';
import { useState } from 'react';
import { composerWords } from '@/constants/i18n/composer';
import { useConnection } from '@/context/ConnectionContext';
import { useMemberParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { sendPostEdit } from '@/services/posts';
import { storedDraft } from '@/storage/post-drafts';
import type { AnyPhoto, OwnPost } from '@/types/posts';
import { isQueued } from '@/utils/post-draft';
import { usePostChange } from './use-post-change';
import { usePostQueue } from './use-post-queue';
import { useWords } from './use-words';

/**
 * Submits the composer. A new post always goes through the queue, online or not, so that nobody waits for an upload
 * and nothing depends on the app staying open. The edit of a published one goes straight to the server.
 */
export function usePostSubmission(original: OwnPost | undefined, onDone: (id: string) => void) {
  const parts = useMemberParts();
  const { member } = useSession();
  const { offline } = useConnection();
  const { changeQueue } = usePostQueue();
  const words = useWords(composerWords);
  const [id] = useState(() => original?.id ?? parts.newId());
  const queues = !original || isQueued(original);
  const delayed = queues && offline;

  const submission = usePostChange({
    async send(http, { photo, ...content }: PostContent & { photo: AnyPhoto | null }) {
      if (queues) {
        const jpeg = photo && 'jpeg' in photo ? photo.jpeg : null;
        return changeQueue((queue) => queue.submit({ ...content, id, jpeg }, !!original));
      }
      await sendPostEdit({ http, photos: parts.photos }, { ...content, id, photo });
      await storedDraft(parts, member?.id ?? '', id).remove();
    },
    done: delayed ? words.queued : queues ? words.sending : words.edited,
    onDone: () => onDone(id),
  });
  return { ...submission, queues, delayed };
}
