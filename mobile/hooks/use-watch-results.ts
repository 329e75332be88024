import type { Watch } from '@machiakari/core/api/watches';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { fetchWatchResults, sendSeen } from '@/services/watches';
import { useMemberKey } from './use-member-key';
import { usePages } from './use-pages';
import { useCountsRefresh } from './use-watches';

/** A watch's matches, the unseen ones first. What the list has shown is marked as seen, and nothing later. */
export function useWatchResults({ id, updatedAt, unseenCount }: Watch) {
  const { http } = useSession();
  const queries = useQueryClient();
  const refreshCounts = useCountsRefresh();
  const [resultsKey] = useState(useMemberKey('watch-results'));
  const { firstPage, ...rows } = usePages({
    queryKey: [...resultsKey, id, updatedAt],
    load: (cursor, signal) => fetchWatchResults(http, id, cursor, signal),
  });

  const { mutate: markSeen, isSuccess: marked } = useMutation({
    mutationFn: (upTo: number) => sendSeen(http, id, upTo),
    onSuccess: () => refreshCounts(),
  });
  const asOf = firstPage?.asOf;
  useFocusEffect(
    useCallback(() => {
      if (asOf !== undefined) markSeen(asOf);
    }, [asOf, markSeen]),
  );

  // However soon the watch is opened again, that visit needs a list of its own.
  useEffect(
    () => () => void queries.invalidateQueries({ queryKey: resultsKey, refetchType: 'none' }),
    [queries, resultsKey],
  );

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
