import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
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
  const steer = useLatestCallback(goTo);

  useEffect(() => {
    if (sameViewpoint(shown.current, { lat, lng, zoom })) return;
    shown.current = { lat, lng, zoom };
    steer(shown.current);
  }, [lat, lng, zoom, steer]);

  return (reached) => {
    if (sameViewpoint(shown.current, reached)) return;
    shown.current = reached;
    onMove(reached);
  };
}
