import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import { bboxAround, type LatLng } from '@machiakari/core/geo';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { InsetMap } from '@/components/map/InsetMap';
import { MapStatus } from '@/components/map/MapStatus';
import type { Action } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { mapWords } from '@/constants/i18n/map';
import { NATIONAL_VIEW, ZOOM } from '@/constants/map';
import { useMapMarks } from '@/hooks/use-map-marks';
import { useMeasured } from '@/hooks/use-measured';
import { useRoaming } from '@/hooks/use-roaming';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { dotMarks, radiusRing } from '@/utils/map-overlays';
import { openMapAt } from '@/utils/show-on-map';
import { centreOf } from '@/utils/view-address';
import { viewpointAt, viewpointFitting } from '@/utils/viewpoint';

const MARGIN = 14;

interface Props {
  filter: IncidentFilter;
  /** Where to look when the filter names a prefecture. */
  near?: LatLng;
  /** Given when nothing matches: what to do about that. */
  whenEmpty?: Action;
}

/** A filter's incidents on a map, with its circle. It fills the room that it is given. */
export function ResultsMap({ filter, near, whenEmpty }: Props) {
  const words = useWords(mapWords);
  const theme = useTheme();
  const [size, measure] = useMeasured(useWindowDimensions());
  const frame = { ...size, top: 0, bottom: 0 };
  const { radiusKm, categories, days = 'all' } = filter;
  const centre = centreOf(filter);

  function home() {
    if (centre && radiusKm) return viewpointFitting(bboxAround(centre, radiusKm), frame, MARGIN);
    return near ? viewpointAt(near, ZOOM.prefecture) : viewpointFitting(NATIONAL_VIEW, frame, MARGIN);
  }
  const [viewpoint, onMove] = useRoaming(home());
  const view = { frame, viewpoint, onMove };
  const { marks, rings, error, loading } = useMapMarks({ ...view, filter, withPosts: false });

  return (
    <InsetMap
      {...view}
      label={words.label}
      marks={[...marks, ...dotMarks(centre, words.centre)]}
      rings={centre && radiusKm ? [radiusRing(centre, radiusKm, theme), ...rings] : rings}
      onLayout={measure}
      style={styles.map}
    >
      <MapStatus loading={loading} error={error} whenEmpty={whenEmpty} />
      <View style={styles.corner}>
        <RoundButton
          floating
          icon="open-in-full"
          label={words.fullMap}
          onPress={() => openMapAt({ ...viewpoint, categories, days })}
        />
      </View>
    </InsetMap>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 }, corner: { alignSelf: 'flex-end', marginTop: 2 } });
