import { act } from '@testing-library/react-native';
import { useEffect, useId } from 'react';
import { Pressable, View } from 'react-native';
import { Pin } from '@/components/map/pins/Pin';

/** A map that draws the app's own pins in a plain view. The controls act on the map that was mounted last. */
export function mapStandIn() {
  const mounted = new Map();
  const shown = () => [...mounted.values()].at(-1);

  function MapSurface(props) {
    const id = useId();
    useEffect(() => void mounted.set(id, props));
    useEffect(() => () => void mounted.delete(id), [id]);
    return (
      <View aria-label={props.label}>
        {props.marks.map(({ key, label, look, onPress }) => (
          <Pressable key={key} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
            <Pin look={look} />
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    MapSurface,
    /** Its `viewpoint`, `frame`, `marks` and `rings`. */
    shown,
    moveTo: (viewpoint) => act(async () => shown().onMove({ ...shown().viewpoint, ...viewpoint })),
    tap: (point) => act(async () => shown().onPress(point)),
  };
}
