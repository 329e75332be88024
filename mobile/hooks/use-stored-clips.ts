import { clipRefusals, type Clip } from '@machiakari/core/api/clips';
import { LIMITS } from '@machiakari/core/limits';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { noteChange, readClippedIds } from '@/storage/clips';
import { databaseOf } from '@/storage/database';
import type { SqlDatabase } from '@/types/app-parts';
import { useMemberKey } from './use-member-key';
import { useFailureText, useLanguage } from './use-words';

const STORED_CLIPS = 'stored-clips';

/** Something read from the signed-in member's clips on this phone. A guest gets no data. */
export function useStoredClips<Result>(
  name: string,
  read: (db: SqlDatabase, memberId: string) => Promise<Result>,
  structuralSharing: UseQueryOptions['structuralSharing'] = true,
) {
  const parts = useParts().member;
  const memberId = useSession().member?.id;
  return useQuery({
    queryKey: useMemberKey(STORED_CLIPS, name),
    structuralSharing,
    queryFn: parts && memberId ? () => databaseOf(parts)((db) => read(db, memberId)) : skipToken,
  });
}

/** To be called after each write. A first read that is still under way began before the write, so it is dropped. */
export async function rereadClips(queries: QueryClient): Promise<void> {
  const stored = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => queryKey.includes(STORED_CLIPS),
  };
  await queries.cancelQueries(stored);
  await queries.invalidateQueries(stored);
}

/** Clips or unclips on the phone. The server hears of it from `useClipSync`. */
export function useChangeClip() {
  const parts = useParts().member;
  const queries = useQueryClient();
  const showToast = useShowToast();
  const language = useLanguage();
  const failureText = useFailureText();

  return useMutation({
    async mutationFn({ clip, clipped }: { clip: Clip; clipped: boolean }) {
      if (!parts) return;
      await databaseOf(parts)(async (db) => {
        const others = (await readClippedIds(db, clip.userId)).filter((id) => id !== clip.incidentId);
        if (clipped && others.length >= LIMITS.clips)
          showToast({ text: clipRefusals.limit().text[language] });
        else await noteChange(db, clip, clipped);
      });
      await rereadClips(queries);
    },
    onError: (error) => showToast({ text: failureText(error) }),
  });
}
