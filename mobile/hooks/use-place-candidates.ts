import type { Place } from '@machiakari/core/api/places';
import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { ZOOM } from '@/constants/map';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { fetchCandidates } from '@/services/places';
import { lastViewpoint } from '@/storage/map-memory';
import { placeNames } from '@/utils/place-names';

const PAUSE_MS = 150;

/** Places for what is being typed. Of two with one name, that nearer to the last viewed area comes first. */
export function usePlaceCandidates(typed: string) {
  const { http } = useSession();
  const { keyValues } = useParts();
  const queries = useQueryClient();
  const [viewed] = useState(() => lastViewpoint.read(keyValues));
  const near = viewed && viewed.zoom >= ZOOM.prefecture ? { lat: viewed.lat, lng: viewed.lng } : {};
  const text = typed.trim();
  const [settled] = useDebounce(text, PAUSE_MS);

  const search = (q: string) =>
    queryOptions({ queryKey: ['places', q, near], queryFn: () => fetchCandidates(http, { q, ...near }) });
  const { data, error } = useQuery({
    ...search(settled),
    enabled: settled !== '',
    placeholderData: keepPreviousData,
  });

  /** The best place for the text as it stands, unless another has the same name. */
  async function clearBest(): Promise<Place | undefined> {
    if (!text) return undefined;
    // The query above puts a failure into words.
    const [best, next] = await queries.fetchQuery(search(text)).catch(() => []);
    return best && next && placeNames(best, 'en').own === placeNames(next, 'en').own ? undefined : best;
  }

  return { candidates: text && settled ? data : undefined, error: text ? error : null, clearBest };
}
