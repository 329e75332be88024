import type { LatLng } from '@machiakari/core/geo';
import { incidentPlace } from '@machiakari/core/incident-in-words';
import { queryString } from '@machiakari/core/query-string';
import { mapWords } from '@/constants/i18n/map';
import { NOTICE_DAYS } from '@/constants/map';
import { useCityNotices } from '@/hooks/use-city-notices';
import { useLanguage, useWords } from '@/hooks/use-words';
import { extentOf, incidentSpeck } from '@/utils/map-specks';
import { Headline } from './Headline';

/** A city-wide notice is pinned at the town hall, but concerns every street of that city. */
export function CityNotices({ near, categories }: { near: LatLng; categories: string[] }) {
  const words = useWords(mapWords);
  const language = useLanguage();
  const notices = useCityNotices(near, categories);
  const [first, ...others] = notices;
  if (!first) return null;

  const all = {
    bbox: extentOf(notices.map(incidentSpeck)),
    categories: [...new Set(notices.map(({ category }) => category))],
    days: NOTICE_DAYS,
  };
  return (
    <Headline
      incident={first}
      caption={words.throughout(incidentPlace(first, language), others.length)}
      href={others.length > 0 ? `/spot?${queryString(all)}` : undefined}
    />
  );
}
