import { useState } from 'react';
import type { Viewpoint } from '@/types/map';
import { sameViewpoint } from '@/utils/viewpoint';

const SAME_SCALE = 0.05;

/**
 * The viewpoint of a map that is about one thing, seen from `home`. People may roam from there, and a new `home`
 * brings them back: as close as they had come, if its scale is the same.
 */
export function useRoaming(home: Viewpoint): [Viewpoint, (viewpoint: Viewpoint) => void] {
  const [roamed, setRoamed] = useState({ from: home, to: home });
  if (!sameViewpoint(roamed.from, home)) {
    const sameScale = Math.abs(roamed.from.zoom - home.zoom) < SAME_SCALE;
    setRoamed({ from: home, to: sameScale ? { ...home, zoom: Math.max(home.zoom, roamed.to.zoom) } : home });
  }
  return [roamed.to, (to) => setRoamed(({ from }) => ({ from, to }))];
}
