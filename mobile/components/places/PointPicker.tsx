import { bboxAround, type LatLng } from '@machiakari/core/geo';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { InsetMap } from '@/components/map/InsetMap';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { placeWords } from '@/constants/i18n/places';
import { NATIONAL_VIEW, ZOOM } from '@/constants/map';
import { useParts } from '@/context/PartsContext';
import { useLocating } from '@/hooks/use-locating';
import { useMeasured } from '@/hooks/use-measured';
import { useRoaming } from '@/hooks/use-roaming';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { lastViewpoint } from '@/storage/map-memory';
import type { MapMark } from '@/types/map';
import { radiusRing } from '@/utils/map-overlays';
import { roundedPoint, viewpointAt, viewpointFitting } from '@/utils/viewpoint';
import { LocatingDialog } from './LocatingDialog';

const SIDE = 240;
const MARGIN = 14;

interface Props {
  point: LatLng | null;
  onChange: (point: LatLng) => void;
  radiusKm?: number;
}

/** A small map in a form. The point is set by a tap, by dragging the pin, or from the device's location. */
export function PointPicker({ point, onChange, radiusKm }: Props) {
  const words = useWords(placeWords);
  const theme = useTheme();
  const { keyValues } = useParts();
  const [lastViewed] = useState(() => lastViewpoint.read(keyValues));
  const [size, measure] = useMeasured({ width: SIDE, height: SIDE });
  const frame = { ...size, top: 0, bottom: 0 };
  const locating = useLocating(onChange);

  function home() {
    if (!point) return lastViewed ?? viewpointFitting(NATIONAL_VIEW, frame);
    if (!radiusKm) return viewpointAt(point, ZOOM.street);
    return viewpointFitting(bboxAround(point, radiusKm), frame, MARGIN);
  }
  const [viewpoint, move] = useRoaming(home());

  const place = (spot: LatLng) => onChange(roundedPoint(spot));
  const pin: MapMark | null = point && {
    ...roundedPoint(point),
    key: 'chosen',
    label: words.chosenPoint,
    look: { kind: 'chosen' },
    onDrop: place,
  };
  return (
    <View>
      <InsetMap
        inPage
        label={words.pickerMap}
        frame={frame}
        viewpoint={viewpoint}
        onMove={move}
        marks={pin ? [pin] : []}
        rings={point && radiusKm ? [radiusRing(point, radiusKm, theme)] : []}
        onPress={place}
        onLayout={measure}
        style={styles.map}
      />
      <View style={styles.foot}>
        <Text kind="secondary" style={styles.hint}>
          {point ? words.dragToMove : words.tapToPlace}
        </Text>
        <Button
          kind="link"
          icon="my-location"
          label={words.useMyLocation}
          busy={locating.step === 'searching'}
          onPress={locating.start}
        />
      </View>
      <LocatingDialog locating={locating} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: SIDE },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingTop: 4 },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
