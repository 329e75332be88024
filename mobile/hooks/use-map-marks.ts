import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { describeAvatar } from '@machiakari/core/avatars/words';
import { incidentPlace, incidentTitle } from '@machiakari/core/incident-in-words';
import type { Language } from '@machiakari/core/language';
import { queryString } from '@machiakari/core/query-string';
import { router, usePathname } from 'expo-router';
import { mapWords } from '@/constants/i18n/map';
import { postWords } from '@/constants/i18n/posts';
import { ZOOM } from '@/constants/map';
import type { Theme } from '@/constants/theme';
import { useDisplay } from '@/context/DisplayContext';
import type { MapMark, MapRing, MapSurfaceProps, PinLook } from '@/types/map';
import { tallyInWords } from '@/utils/filter-in-words';
import { groupSpecks, lookOfGroup, type SpeckGroup } from '@/utils/map-groups';
import { fuzzRing } from '@/utils/map-overlays';
import { postSpeck } from '@/utils/map-specks';
import { clamp, viewpointAt, viewpointFitting } from '@/utils/viewpoint';
import { useIncidentSpecks } from './use-incidents';
import { usePostsInView } from './use-posts-in-view';

const MARGIN = 44;
const CROWD_OF_TOWNS = 12;

function labelOf(
  { count, posts, incidents: [first] }: SpeckGroup,
  look: PinLook,
  language: Language,
): string {
  const tally = tallyInWords(count - posts.length, posts.length, language);
  if (look.others) return tally;
  if (look.kind === 'post')
    return `${postWords[language].memberPost}: ${postWords[language].types[look.type]}`;
  if (look.kind !== 'incident' || !first) return tally;
  const parts = [
    count > 1 ? tally : incidentTitle(first, language),
    incidentPlace(first, language),
    look.precision === 'city' && mapWords[language].cityWide,
    look.avatar && describeAvatar(look.avatar, language),
  ];
  return parts.filter(Boolean).join(', ');
}

function townRings(marks: MapMark[], theme: Theme): MapRing[] {
  const towns = marks.flatMap(({ lat, lng, look }) =>
    look.kind === 'incident' && look.precision === 'town' ? { lat, lng, category: look.category } : [],
  );
  return towns.map(({ category, ...town }) =>
    fuzzRing(town, category ? theme.hueOf(category) : theme.brandText, towns.length > CROWD_OF_TOWNS),
  );
}

interface View extends Pick<MapSurfaceProps, 'frame' | 'viewpoint' | 'onMove'> {
  filter: IncidentFilter;
  withPosts: boolean;
  /** The id of an incident or post to single out while no sheet is open. */
  singledOut?: string;
}

/** What a map draws of a filter's incidents and of posts, and what a press on each does. */
export function useMapMarks({ filter, withPosts, singledOut, frame, viewpoint, onMove }: View) {
  const { theme, language } = useDisplay();
  const selectedId = /^\/(?:incident|post)\/(.+)$/.exec(usePathname())?.[1] ?? singledOut;
  const { zoom } = viewpoint;
  const { specks = [], bbox, error, loading } = useIncidentSpecks(filter, viewpoint, frame);
  const posts = usePostsInView({ bbox, days: filter.days, enabled: withPosts });
  const groups = groupSpecks([...specks, ...posts.map(postSpeck)], zoom, singledOut);

  function open(group: SpeckGroup) {
    const { count, extent, oneSpot } = group;
    const [incident] = group.incidents;
    const [post] = group.posts;
    if (count === 1 && incident) return router.push(`/incident/${incident.id}`);
    if (count === 1 && post) return router.push(`/post/${post.id}`);
    if (oneSpot || count === 1 || Math.round(zoom) >= ZOOM.street)
      return router.push(`/spot?${queryString({ ...filter, bbox: extent, posts: post && 'on' })}`);
    const fitted = viewpointFitting(extent, frame, MARGIN);
    onMove(viewpointAt(fitted, clamp(fitted.zoom, zoom + 1, ZOOM.street)));
  }

  const marks = groups.map((group): MapMark => {
    const { key, lat, lng } = group;
    const selected = [...group.incidents, ...group.posts].some(({ id }) => id === selectedId);
    const look = { ...lookOfGroup(group, singledOut), selected };
    return { key, lat, lng, look, label: labelOf(group, look, language), onPress: () => open(group) };
  });
  return { marks, rings: townRings(marks, theme), posts, error, loading };
}
