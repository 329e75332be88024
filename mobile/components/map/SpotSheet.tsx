import { Button } from '@/components/ui/Button';
import { GhostRows } from '@/components/ui/GhostRows';
import { FailureNotice, SavedDataNotice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Sheet } from '@/components/ui/Sheet';
import { mapWords } from '@/constants/i18n/map';
import { useConnection } from '@/context/ConnectionContext';
import { useAreaRows } from '@/hooks/use-area-rows';
import { useEmptyArea } from '@/hooks/use-empty-area';
import { useIncidentTotal } from '@/hooks/use-incidents';
import { usePostsInView } from '@/hooks/use-posts-in-view';
import { useViewAddress } from '@/hooks/use-view-address';
import { useLanguage, useWords } from '@/hooks/use-words';
import { periodInWords, tallyInWords } from '@/utils/filter-in-words';
import { ALL_DATES, centreOf } from '@/utils/view-address';
import { AreaCard } from './AreaCard';

/** What lies in a box, page by page: those that share a spot, or everything in view. */
export function SpotSheet() {
  const words = useWords(mapWords);
  const language = useLanguage();
  const { offline } = useConnection();
  const [{ zoom, name, view, pin, posts: withPosts, days, ...conditions }, change] = useViewAddress();
  const filter = { ...conditions, days: days === 'all' ? undefined : days };
  const { bbox } = filter;

  const posts = usePostsInView({ bbox, days: filter.days, enabled: withPosts === 'on' });
  const { items, error, refresh, loadMore } = useAreaRows(filter, posts);
  const total = useIncidentTotal(filter);
  const middle = bbox && { lat: (bbox[1] + bbox[3]) / 2, lng: (bbox[0] + bbox[2]) / 2 };
  const empty = useEmptyArea(filter, middle, () => change(ALL_DATES));

  const tally = total !== undefined && tallyInWords(total, posts.length, language);
  return (
    <Sheet
      title={words.inThisArea}
      summary={[tally, periodInWords(filter, language)].filter(Boolean).join(' · ')}
    >
      {offline && items && <SavedDataNotice />}
      {items?.map((row) => (
        <AreaCard key={row.key} row={row} from={centreOf(filter)} />
      ))}
      {items?.length === 0 && <Prompt {...empty} />}
      {!items && !error && <GhostRows count={3} />}
      <FailureNotice error={error} onRetry={loadMore ?? (() => void refresh())} />
      {loadMore && !error && <Button kind="secondary" label={words.showMore} onPress={loadMore} />}
    </Sheet>
  );
}
