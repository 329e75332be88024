import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapSurfaceProps, Viewpoint } from '@/types/map';
import { sameViewpoint } from '@/utils/viewpoint';

/**
 * Keeps a surface and its `viewpoint` in step. `goTo` is called when the app wants another view, but not when it
 * only hands back one that the surface reported, which would interrupt the next gesture. Returns the function by
 * which the surface reports where it has come to rest.
 */
export function useSteering(
  { viewpoint: { lat, lng, zoom }, onMove }: Pick<MapSurfaceProps, 'viewpoint' | 'onMove'>,
  goTo: (viewpoint: Viewpoint) => void,
): (viewpoint: Viewpoint) => void {
  const shown = useRef({ lat, lng, zoom });
  const steer = useEffectEvent(goTo);

  useEffect(() => {
    if (sameViewpoint(shown.current, { lat, lng, zoom })) return;
    shown.current = { lat, lng, zoom };
    steer(shown.current);
  }, [lat, lng, zoom]);

  return (reached) => {
    if (sameViewpoint(shown.current, reached)) return;
    shown.current = reached;
    onMove(reached);
  };
}
