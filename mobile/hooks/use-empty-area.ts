import type { LatLng } from '@machiakari/core/geo';
import { queryString } from '@machiakari/core/query-string';
import { router } from 'expo-router';
import { mapWords } from '@/constants/i18n/map';
import { isAllDates, type Period } from '@/utils/view-address';
import { useWords } from './use-words';

export const openSources = (near: LatLng | undefined) => router.push(`/sources?${queryString({ ...near })}`);

/** What an area without reports says, and offers: its older records, or else the sources that cover it. */
export function useEmptyArea(period: Period, near: LatLng | undefined, showAllDates: () => void) {
  const words = useWords(mapWords);
  const action = isAllDates(period)
    ? { label: words.checkSources, onPress: () => openSources(near) }
    : { label: words.showOlder, onPress: showAllDates };
  return {
    icon: 'travel-explore',
    title: words.nothingHere,
    body: words.silenceIsNotSafety,
    action,
  } as const;
}
