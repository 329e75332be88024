import type { Watch } from '@machiakari/core/api/watches';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useSession } from '@/context/SessionContext';
import { fetchWatchResults, sendSeen } from '@/services/watches';
import { useMemberKey } from './use-member-key';
import { usePages } from './use-pages';
import { useCountsKey } from './use-watches';

/** A watch's matches, the unseen ones first. What the list has shown is marked as seen, and nothing later. */
export function useWatchResults({ id, updatedAt, unseenCount }: Watch) {
  const { http } = useSession();
  const queries = useQueryClient();
  const countsKey = useCountsKey();
  const queryKey = useMemberKey('watch-results', id, updatedAt);
  const { firstPage, ...rows } = usePages({
    queryKey,
    load: (cursor, signal) => fetchWatchResults(http, id, cursor, signal),
  });

  const { mutate: markSeen, isSuccess: marked } = useMutation({
    mutationFn: (upTo: number) => sendSeen(http, id, upTo),
    onSuccess: () => queries.invalidateQueries({ queryKey: countsKey }),
  });
  const asOf = firstPage?.asOf;
  useFocusEffect(
    useCallback(() => {
      if (asOf !== undefined) markSeen(asOf);
    }, [asOf, markSeen]),
  );

  // However soon the watch is opened again, that visit needs a list of its own.
  const expire = useEffectEvent(() => void queries.invalidateQueries({ queryKey, refetchType: 'none' }));
  useEffect(() => () => expire(), []);

  const unseen = firstPage?.unseen ?? [];
  const unseenIds = new Set(unseen.map((incident) => incident.id));
  return {
    rows: {
      ...rows,
      items: rows.items && [...unseen, ...rows.items.filter((incident) => !unseenIds.has(incident.id))],
    },
    unseenIds,
    /** Matches that have come in while the list was open. */
    arrivedCount: marked ? unseenCount : 0,
  };
}
