import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { MINUTE_MS } from '@machiakari/core/time';
import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { MapFrame, Viewpoint } from '@/types/map';
import { surveyOf } from '@/utils/map-survey';
import { useIncidentSource } from './use-incident-source';
import { usePages } from './use-pages';
import { useSavedIncidents } from './use-saved-incidents';

export const INCIDENTS = 'incidents';

/** The last answer stays while the next one loads, and a screen that is left open stays current. */
export function useSteadyAndFresh() {
  return { placeholderData: keepPreviousData, refetchInterval: useIsFocused() && MINUTE_MS };
}

/** Newest first. */
export function useIncidentPages(filter: IncidentFilter, { keepPrevious = false } = {}) {
  const source = useIncidentSource();
  const rows = usePages({
    queryKey: [INCIDENTS, 'list', filter],
    load: (cursor, signal) => source.page(filter, cursor, signal),
    keepPrevious,
  });
  return { ...rows, refresh: useIncidentRefresh() };
}

/** The exact number of matches, however many pages they fill. */
export function useIncidentTotal(filter: IncidentFilter): number | undefined {
  const source = useIncidentSource();
  return useQuery({
    ...useSteadyAndFresh(),
    queryKey: [INCIDENTS, 'total', filter],
    queryFn: ({ signal }) => source.total(filter, signal),
  }).data;
}

export function useIncidentSpecks(filter: IncidentFilter, viewpoint: Viewpoint, frame: MapFrame) {
  const source = useIncidentSource();
  const { bbox, ...detail } = surveyOf(viewpoint, frame);
  const { data, error, isPending, isPlaceholderData } = useQuery({
    ...useSteadyAndFresh(),
    queryKey: [INCIDENTS, 'specks', { ...filter, bbox }, detail],
    queryFn: ({ signal }) => source.specks({ ...filter, bbox }, detail, signal),
  });
  return { specks: data, bbox, error, loading: isPending || isPlaceholderData };
}

/** Asks again for every list, count and map on screen, so that they keep agreeing. */
export function useIncidentRefresh(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: [INCIDENTS] });
}

/** Undefined until it is known, and null if it is gone. A saved copy stands in until the server answers. */
export function useOneIncident(id: string | undefined) {
  const source = useIncidentSource();
  const saved = useSavedIncidents();
  const { data, error, refetch } = useQuery({
    queryKey: [INCIDENTS, 'one', id],
    queryFn: id ? ({ signal }) => source.one(id, signal) : skipToken,
  });
  const { data: copy } = useQuery({
    queryKey: [INCIDENTS, 'saved', id],
    queryFn: id ? () => saved.find(id) : skipToken,
    staleTime: 0,
  });
  return { incident: data === undefined ? (copy ?? undefined) : data, error, retry: () => void refetch() };
}
