import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { pinPlacement } from '@/components/map/pins/Pin';
import { Text } from '@/components/ui/Text';
import { mapWords } from '@/constants/i18n/map';
import { useConnection } from '@/context/ConnectionContext';
import { useDisplay } from '@/context/DisplayContext';
import { useParts } from '@/context/PartsContext';
import { useSteering } from '@/hooks/use-steering';
import { useWords } from '@/hooks/use-words';
import type { MapSurfaceProps } from '@/types/map';
import { BrowserMarker } from './browser-map/BrowserMarker';
import { cameraOf, createMap, flyTo, viewpointOf } from './browser-map/create-map';
import { drawRings, styleWithRings } from './browser-map/style';

const FILL = { position: 'absolute', inset: 0, zIndex: 0 } as const;

/** The map in a browser: MapLibre, on the base map that our own server draws. It heeds "reduce motion" by itself. */
export function BrowserMap(props: MapSurfaceProps) {
  const { label, frame, marks, rings, onPress } = props;
  const { apiUrl } = useParts();
  const { theme, language } = useDisplay();
  const { offline } = useConnection();
  const words = useWords(mapWords);
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>();

  const report = useSteering(props, (viewpoint) => map && flyTo(map, viewpoint));
  const start = useLatestCallback((element: HTMLElement) => createMap(element, props));
  const rest = useLatestCallback((moved: LibreMap) => report(viewpointOf(moved)));
  const ringsNow = useLatestCallback(() => rings);

  useEffect(() => {
    const created = container.current && start(container.current);
    created?.setStyle(styleWithRings(ringsNow()));
    created?.on('style.load', () => drawRings(created, ringsNow()));
    created?.on('moveend', () => rest(created));
    setMap(created);
    return () => created?.remove();
  }, [start, rest, ringsNow]);

  useEffect(() => {
    if (offline) return;
    map?.setStyle(`${apiUrl}/map/style.json?theme=${theme.name}&language=${language}`, {
      transformStyle: (_before, base) => styleWithRings(ringsNow(), base),
    });
  }, [map, apiUrl, theme.name, language, offline, ringsNow]);

  const { top, bottom } = frame;
  const wanted = useLatestCallback(() => cameraOf(props.viewpoint));
  useEffect(() => {
    map?.jumpTo({ ...wanted(), padding: { top, bottom, left: 0, right: 0 } });
    const credits = container.current?.querySelector<HTMLElement>('.maplibregl-ctrl-bottom-left');
    credits?.style.setProperty('bottom', `${bottom}px`);
  }, [map, top, bottom, wanted]);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);

  useEffect(() => {
    if (map) drawRings(map, rings);
  }, [map, rings]);

  useEffect(() => {
    const onCanvas = map?.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === map.getCanvas()) onPress?.(lngLat.wrap());
    });
    return onCanvas?.unsubscribe;
  }, [map, onPress]);

  /** The arrow keys pan, so Enter does at the map's middle what a tap does anywhere. */
  function pressMiddle({ key, target }: KeyboardEvent) {
    if (key === 'Enter' && target === map?.getCanvas()) onPress?.(viewpointOf(map));
  }

  return (
    <>
      <div ref={container} style={FILL} onKeyDown={pressMiddle} />
      {map &&
        marks.map((mark) => (
          // A marker's anchor is fixed when it is made.
          <BrowserMarker key={`${mark.key} ${pinPlacement(mark.look).onTip}`} map={map} mark={mark} />
        ))}
      {map === null && (
        <View style={[styles.apology, { top, bottom }]}>
          <Text centred tone="secondaryText">
            {words.unavailable}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  apology: { position: 'absolute', left: 64, right: 64, justifyContent: 'center' },
});
