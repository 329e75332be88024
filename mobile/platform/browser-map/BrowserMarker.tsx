import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Pin, pinPlacement } from '@/components/map/pins/Pin';
import { Touchable } from '@/components/ui/Touchable';
import type { MapMark } from '@/types/map';

export function BrowserMarker({ map, mark }: { map: LibreMap; mark: MapMark }) {
  const { lat, lng, label, look, onPress, onDrop } = mark;
  const { onTip, layer } = pinPlacement(look);
  const [marker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      anchor: onTip ? 'bottom' : 'center',
      draggable: !!onDrop,
    }).setLngLat({ lat, lng }),
  );
  const drop = useLatestCallback(() => onDrop?.(marker.getLngLat()));

  useLayoutEffect(() => {
    const holder = marker.addTo(map).getElement();
    // MapLibre makes each holder a button called "Map marker"; what is inside has its own role and name.
    holder.removeAttribute('role');
    holder.removeAttribute('aria-label');
    const dropping = marker.on('dragend', () => drop());
    return () => {
      dropping.unsubscribe();
      marker.remove();
    };
  }, [map, marker, drop]);

  useEffect(() => {
    marker.setLngLat({ lat, lng }).getElement().style.setProperty('z-index', String(layer));
  }, [marker, lat, lng, layer]);

  const pin = <Pin look={look} />;
  return createPortal(
    onPress ? (
      <Touchable aria-label={label} onPress={onPress}>
        {pin}
      </Touchable>
    ) : (
      <View role="img" aria-label={label}>
        {pin}
      </View>
    ),
    marker.getElement(),
  );
}
