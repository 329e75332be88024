import type { Clip } from '@machiakari/core/api/clips';
import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { clipWords } from '@/constants/i18n/clips';
import { useConnection } from '@/context/ConnectionContext';
import { useShowToast } from '@/context/ToastContext';
import { readClips } from '@/storage/clips';
import { downloadIfStale, useClipDownload } from './use-clip-sync';
import type { Rows } from './use-pages';
import { useChangeClip, useStoredClips } from './use-stored-clips';
import { useWords } from './use-words';

/** Pairs clips by incident and not by position, so that removing one does not redraw every row below it. */
function keepUnchanged(before: unknown, after: unknown): Clip[] {
  const known = new Map((before as Clip[] | undefined)?.map((clip) => [clip.incidentId, clip]));
  return (after as Clip[]).map((clip) => replaceEqualDeep(known.get(clip.incidentId), clip));
}

export function useClipList(): { rows: Rows<Clip>; remove: (clip: Clip) => void } {
  const words = useWords(clipWords);
  const { offline } = useConnection();
  const showToast = useShowToast();
  const queries = useQueryClient();
  const { mutate: change, variables, isPending } = useChangeClip();
  const stored = useStoredClips('all', readClips, keepUnchanged);
  const { data: downloaded, error, refetch } = useClipDownload();

  useFocusEffect(useCallback(() => downloadIfStale(queries), [queries]));

  function remove(clip: Clip) {
    change({ clip, clipped: false });
    showToast({
      text: words.removed,
      action: { label: words.undo, onPress: () => change({ clip, clipped: true }) },
    });
  }

  // A swiped row goes at once, without waiting for the list to be written and read again.
  const leaving = isPending && !variables.clipped ? variables.clip.incidentId : null;
  // On a new phone, having none stored does not yet mean having none.
  const awaited = stored.data?.length === 0 && !downloaded && !offline;
  return {
    rows: {
      items: awaited ? undefined : stored.data?.filter((clip) => clip.incidentId !== leaving),
      error: stored.error ?? (stored.data && error),
      refresh: () => refetch(),
    },
    remove,
  };
}
