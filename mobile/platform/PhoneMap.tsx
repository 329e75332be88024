import type { LatLng } from '@machiakari/core/geo';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  type Camera,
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

/** Google's zoom is the app's own. Its camera also suits a map that its padding all but fills, where a region throws. */
const cameraOf = (viewpoint: Viewpoint): Camera => ({
  center: coordinateOf(viewpoint),
  zoom: viewpoint.zoom,
  heading: 0,
  pitch: 0,
});

/** Apple's map has no zoom, and is told what to show between its margins. */
function regionOf(viewpoint: Viewpoint, frame: MapFrame): Region {
  const [west, south, east, north] = bboxSeen(viewpoint, clearPart(frame));
  return { ...coordinateOf(viewpoint), latitudeDelta: north - south, longitudeDelta: east - west };
}

// A region's latitude is that of the view's middle on Apple's map, but the mean of its edges on Google's.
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
      draggable={!!onDrop}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDrop?.(pointOf(nativeEvent.coordinate))}
    >
      {/* Only the child reaches the screen, so it is the one that speaks. */}
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        collapsable={false}
        onAccessibilityTap={onPress}
        onLayout={measure}
      >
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
  const [start] = useState(() =>
    APPLE ? { initialRegion: regionOf(viewpoint, frame) } : { initialCamera: cameraOf(viewpoint) },
  );

  function goTo(wanted: Viewpoint, duration: number) {
    if (APPLE) map.current?.animateToRegion(regionOf(wanted, frame), duration);
    else if (duration > 0) map.current?.animateCamera(cameraOf(wanted), { duration });
    else map.current?.setCamera(cameraOf(wanted));
  }

  const report = useSteering(props, (wanted) => {
    if (ready) goTo(wanted, still ? 0 : GLIDE_MS);
  });

  // Android takes its first view before its padding, and drops any move asked for until now.
  function begin() {
    setReady(true);
    goTo(viewpoint, 0);
  }

  // On iOS the padding becomes layout margins, to which the system adds the safe area.
  const padding = (edge: 'top' | 'bottom') => Math.max(0, frame[edge] - (APPLE ? insets[edge] : 0));
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      {...start}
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
