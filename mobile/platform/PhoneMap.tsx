import type { LatLng } from '@machiakari/core/geo';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  type LatLng as Coordinate,
  type MapMarker,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pin, pinPlacement } from '@/components/map/pins/Pin';
import { useDisplay } from '@/context/DisplayContext';
import { useMeasured } from '@/hooks/use-measured';
import { useSteering } from '@/hooks/use-steering';
import type { MapFrame, MapMark, MapSurfaceProps, Viewpoint } from '@/types/map';
import { bboxSeen, clearPart, viewpointAt, viewpointFitting } from '@/utils/viewpoint';

const APPLE = Platform.OS === 'ios';
const GLIDE_MS = 400;

const coordinateOf = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });
const pointOf = ({ latitude, longitude }: Coordinate): LatLng => ({ lat: latitude, lng: longitude });

// A region's latitude is that of the view's middle on Apple's map, but the mean of its edges on Google's.
function regionOf(viewpoint: Viewpoint, frame: MapFrame): Region {
  const [west, south, east, north] = bboxSeen(viewpoint, clearPart(frame));
  return {
    latitude: APPLE ? viewpoint.lat : (south + north) / 2,
    longitude: viewpoint.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function viewpointOf(region: Region, frame: MapFrame): Viewpoint {
  const { lat, lng } = pointOf(region);
  const [up, across] = [region.latitudeDelta / 2, Math.abs(region.longitudeDelta) / 2];
  const { zoom } = viewpointFitting([lng - across, lat, lng + across, lat], frame);
  return viewpointAt(APPLE ? { lat, lng } : viewpointFitting([lng, lat - up, lng, lat + up], frame), zoom);
}

function PhoneMarker({ mark }: { mark: MapMark }) {
  const { label, look, onPress, onDrop } = mark;
  const { onTip, layer } = pinPlacement(look);
  const marker = useRef<MapMarker>(null);
  const [{ width, height }, measure] = useMeasured({ width: 0, height: 0 });

  // Android shows a picture of the view. It is taken when the pin has changed, and not on every frame.
  const drawn = JSON.stringify(look);
  useEffect(() => {
    if (!APPLE && width > 0) marker.current?.redraw();
  }, [drawn, width, height]);

  return (
    <Marker
      ref={marker}
      coordinate={coordinateOf(mark)}
      anchor={{ x: 0.5, y: onTip ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: onTip ? -height / 2 : 0 }}
      zIndex={layer}
      tracksViewChanges={false}
      stopPropagation
      accessible
      accessibilityLabel={label}
      accessibilityRole={onPress ? 'button' : 'image'}
      draggable={!!onDrop}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDrop?.(pointOf(nativeEvent.coordinate))}
    >
      <View collapsable={false} onLayout={measure}>
        <Pin look={look} />
      </View>
    </Marker>
  );
}

function NativeMap(props: MapSurfaceProps) {
  const { label, frame, viewpoint, marks, rings, onPress } = props;
  const { theme } = useDisplay();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [initialRegion] = useState(() => regionOf(viewpoint, frame));

  const report = useSteering(props, (wanted) => {
    if (ready) map.current?.animateToRegion(regionOf(wanted, frame), still ? 0 : GLIDE_MS);
  });

  // Android takes its first region before its padding, and drops any move asked for until now.
  function begin() {
    setReady(true);
    map.current?.animateToRegion(regionOf(viewpoint, frame), 0);
  }

  // On iOS the padding becomes layout margins, to which the system adds the safe area.
  const padding = (edge: 'top' | 'bottom') => Math.max(0, frame[edge] - (APPLE ? insets[edge] : 0));
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={initialRegion}
      mapPadding={{ top: padding('top'), bottom: padding('bottom'), left: 0, right: 0 }}
      userInterfaceStyle={theme.name}
      mapType={APPLE ? 'mutedStandard' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={begin}
      onRegionChangeComplete={(region) =>
        ready && region.latitudeDelta > 0 && report(viewpointOf(region, frame))
      }
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPress?.(pointOf(nativeEvent.coordinate))
      }
    >
      {rings.map((ring) => (
        <Circle
          key={ring.key}
          center={coordinateOf(ring)}
          radius={ring.radiusMetres}
          fillColor={ring.fill}
          strokeColor={ring.stroke}
          strokeWidth={1.5}
        />
      ))}
      {marks.map((mark) => (
        <PhoneMarker key={mark.key} mark={mark} />
      ))}
    </MapView>
  );
}

/** The map on a phone: Apple's on iOS, Google's on Android, which reads its theme only when it is made. */
export function PhoneMap(props: MapSurfaceProps) {
  return <NativeMap key={useDisplay().theme.name} {...props} />;
}
