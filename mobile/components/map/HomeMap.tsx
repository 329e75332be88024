import { bboxHolds, type LatLng } from '@machiakari/core/geo';
import { LIMITS } from '@machiakari/core/limits';
import { queryString } from '@machiakari/core/query-string';
import { useState } from 'react';
import { View } from 'react-native';
import { LocatingDialog } from '@/components/places/LocatingDialog';
import { commonWords } from '@/constants/i18n/common';
import { mapWords } from '@/constants/i18n/map';
import { MAP_EDGE, ZOOM } from '@/constants/map';
import { useParts } from '@/context/PartsContext';
import { useEmptyArea } from '@/hooks/use-empty-area';
import { useHomeMap } from '@/hooks/use-home-map';
import { useIncidentTotal } from '@/hooks/use-incidents';
import { useIntroduction } from '@/hooks/use-introduction';
import { useLocating } from '@/hooks/use-locating';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useMapMarks } from '@/hooks/use-map-marks';
import { useOpenPage } from '@/hooks/use-open-page';
import { usePageTitle } from '@/hooks/use-page-title';
import { useSideBySide } from '@/hooks/use-side-by-side';
import { themed, useStyles } from '@/hooks/use-theme';
import { useLanguage, useWords } from '@/hooks/use-words';
import { tallyInWords } from '@/utils/filter-in-words';
import { dotMarks } from '@/utils/map-overlays';
import { bboxSeen, clearPart, roundedPoint, viewpointAt } from '@/utils/viewpoint';
import { CityNotices } from './CityNotices';
import { Introduction } from './Introduction';
import { LatestReports } from './LatestReports';
import { MapButtons } from './MapButtons';
import { MapHead } from './MapHead';
import { MapStatus } from './MapStatus';
import { SideList } from './SideList';
import { ZoomButtons } from './ZoomButtons';

const MOST_POSTS = LIMITS.pageSize.most;

/** On a lower map, a notice at its head would reach the buttons at its foot. */
const ROOM_FOR_BOTH = 380;

export function HomeMap() {
  const styles = useStyles(sheets);
  const words = useWords(mapWords);
  const language = useLanguage();
  const { MapSurface } = useParts();
  const openPage = useOpenPage();
  const wide = useSideBySide();
  const introduction = useIntroduction();
  usePageTitle(useWords(commonWords).tabs.index);

  const { frame, top, bottom, measureMap, measureHead, measureFoot } = useMapFrame();
  const { viewpoint, national, onMove, singledOut, choices, choose } = useHomeMap(frame);
  const view = { frame, viewpoint, onMove };
  const { withPosts, ...filter } = choices;
  const { marks, rings, posts, error, loading } = useMapMarks({ ...view, filter, withPosts, singledOut });

  const inView = { ...filter, bbox: bboxSeen(viewpoint, frame) };
  const postsInView = posts.filter((post) => bboxHolds(inView.bbox, post));
  const reports = useIncidentTotal(inView);
  const count = reports === undefined ? undefined : reports + postsInView.length;
  // From farther out the map's middle is no place that anybody meant.
  const near = viewpoint.zoom >= ZOOM.prefecture ? roundedPoint(viewpoint) : undefined;
  const empty = useEmptyArea(filter, near, () => choose({ days: undefined }));

  const [here, setHere] = useState<LatLng>();
  const locating = useLocating((point) => {
    setHere(point);
    onMove(viewpointAt(point, ZOOM.neighbourhood));
  });

  const low = clearPart(frame).height < ROOM_FOR_BOTH;
  const tally = reports === undefined ? undefined : tallyInWords(reports, postsInView.length, language);
  const listHref = `/spot?${queryString({ ...inView, posts: withPosts ? 'on' : undefined })}` as const;
  return (
    <View style={styles.screen}>
      <View onLayout={measureMap} style={styles.map}>
        <View style={[styles.head, { top }]}>
          <View onLayout={measureHead} style={styles.passThrough}>
            <MapHead choices={choices} choose={choose} near={near} />
          </View>
          <View style={[styles.status, low && styles.besideButtons]}>
            {viewpoint.zoom >= ZOOM.withinCity && (
              <CityNotices near={viewpoint} categories={filter.categories} />
            )}
            <MapStatus
              loading={loading}
              error={error}
              remark={posts.length < MOST_POSTS ? undefined : words.newestPostsOnly(MOST_POSTS)}
              whenEmpty={reports === 0 && !wide ? empty.action : undefined}
            />
            {national && !wide && !low && <LatestReports filter={filter} />}
          </View>
        </View>
        <View style={[styles.foot, { bottom }]}>
          <MapButtons
            locating={locating}
            onStatistics={() => openPage('/statistics', inView)}
            list={wide ? undefined : { href: listHref, count }}
          >
            {wide && <ZoomButtons viewpoint={viewpoint} onMove={onMove} />}
          </MapButtons>
          <View onLayout={measureFoot} style={styles.passThrough}>
            {introduction.shown && <Introduction onDismiss={introduction.dismiss} />}
          </View>
        </View>
        <MapSurface
          {...view}
          label={words.label}
          marks={[...marks, ...dotMarks(here, words.youAreHere)]}
          rings={rings}
        />
      </View>
      {wide && <SideList filter={inView} posts={postsInView} summary={tally} empty={empty} />}
      <LocatingDialog locating={locating} />
    </View>
  );
}

const sheets = themed((theme) => ({
  // The list grows without end, so it comes last for the keyboard though it stands at the left.
  screen: { flex: 1, flexDirection: 'row-reverse' },
  map: { flex: 1, overflow: 'hidden', backgroundColor: theme.inset },
  head: { position: 'absolute', zIndex: 1, left: 0, right: 0, pointerEvents: 'box-none' },
  status: { maxWidth: 540, paddingHorizontal: MAP_EDGE, pointerEvents: 'box-none' },
  besideButtons: { marginRight: 54 },
  foot: { position: 'absolute', zIndex: 1, left: MAP_EDGE, right: MAP_EDGE, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
}));
