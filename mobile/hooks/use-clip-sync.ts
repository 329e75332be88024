import { MINUTE_MS } from '@machiakari/core/time';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMemberParts, useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { downloadClips, sendClipChanges } from '@/services/clips';
import { dropClipsOfOthers, readUnsentChanges } from '@/storage/clips';
import { databaseOf } from '@/storage/database';
import { useCatchUp } from './use-catch-up';
import { useMemberKey } from './use-member-key';
import { rereadClips, useStoredClips } from './use-stored-clips';

const CLIP_DOWNLOAD = 'clip-download';

/** Brings the server's list of clips onto the phone. Screens read it from there; this says how that is going. */
export function useClipDownload() {
  const transact = databaseOf(useMemberParts());
  const { http, member } = useSession();
  return useQuery({
    queryKey: useMemberKey(CLIP_DOWNLOAD),
    staleTime: MINUTE_MS,
    refetchOnMount: 'always',
    queryFn: member
      ? async ({ client, signal }) => {
          await downloadClips(http, transact, member.id, signal);
          await rereadClips(client);
          return true;
        }
      : skipToken,
  });
}

export function downloadIfStale(queries: QueryClient): void {
  void queries.refetchQueries(
    { stale: true, predicate: ({ queryKey }) => queryKey.includes(CLIP_DOWNLOAD) },
    { cancelRefetch: false },
  );
}

/** Keeps the clips on the phone and on the server alike. */
export function useClipSync(): void {
  const transact = databaseOf(useMemberParts());
  const { reportError } = useParts();
  const { http, member } = useSession();
  const memberId = member?.id ?? null;
  const queries = useQueryClient();
  const showToast = useShowToast();
  const unsent = useStoredClips('unsent', readUnsentChanges).data;

  useClipDownload();

  useCatchUp(unsent?.at(-1)?.turn, async () => {
    if (!memberId) return;
    await sendClipChanges(http, transact, memberId, ({ message }) => showToast({ text: message })).finally(
      () => rereadClips(queries),
    );
  });

  useEffect(() => {
    transact((db) => dropClipsOfOthers(db, memberId)).catch(reportError);
  }, [transact, memberId, reportError]);
}
