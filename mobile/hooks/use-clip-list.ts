import type { Clip } from '@machiakari/core/api/clips';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { clipWords } from '@/constants/i18n/clips';
import { useConnection } from '@/context/ConnectionContext';
import { useShowToast } from '@/context/ToastContext';
import { readClips } from '@/storage/clips';
import { useClipDownload } from './use-clip-sync';
import type { Rows } from './use-pages';
import { useChangeClip, useStoredClips } from './use-stored-clips';
import { useWords } from './use-words';

export function useClipList(): { rows: Rows<Clip>; remove: (clip: Clip) => void } {
  const words = useWords(clipWords);
  const { offline } = useConnection();
  const showToast = useShowToast();
  const change = useChangeClip();
  const stored = useStoredClips('all', readClips);
  const { data: downloaded, error, refetch } = useClipDownload();

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  // On a new phone, having none stored does not yet mean having none.
  const awaited = stored.data?.length === 0 && !downloaded && !offline;
  return {
    rows: {
      items: awaited ? undefined : stored.data,
      error: stored.error ?? (stored.data && error),
      refresh: () => refetch(),
    },
    remove(clip) {
      change({ clip, clipped: false });
      showToast({
        text: words.removed,
        action: { label: words.undo, onPress: () => change({ clip, clipped: true }) },
      });
    },
  };
}
