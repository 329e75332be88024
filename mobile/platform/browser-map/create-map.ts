import { AttributionControl, Map as LibreMap } from 'maplibre-gl';
import { ZOOM } from '@/constants/map';
import type { MapSurfaceProps, Viewpoint } from '@/types/map';
import { viewpointAt } from '@/utils/viewpoint';

/** MapLibre's world is 512 points wide at zoom 0, where the app's is 256. */
const ZOOM_OFFSET = 1;

export const cameraOf = ({ lat, lng, zoom }: Viewpoint) => ({
  center: { lat, lng },
  zoom: zoom - ZOOM_OFFSET,
});

export const viewpointOf = (map: LibreMap) =>
  viewpointAt(map.getCenter().wrap(), map.getZoom() + ZOOM_OFFSET);

/** A flat map with north up, or null in a browser without WebGL. */
export function createMap(container: HTMLElement, { viewpoint, inPage }: MapSurfaceProps): LibreMap | null {
  try {
    const map = new LibreMap({
      container,
      ...cameraOf(viewpoint),
      minZoom: ZOOM.widest - ZOOM_OFFSET,
      maxZoom: ZOOM.closest - ZOOM_OFFSET,
      maxPitch: 0,
      dragRotate: false,
      scrollZoom: !inPage,
      attributionControl: false,
      localIdeographFontFamily: 'sans-serif',
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // Pins work without a base map, and the app itself says when the server is out of reach.
    map.on('error', () => {});
    return map.addControl(new AttributionControl(), 'bottom-left');
  } catch {
    container.replaceChildren();
    return null;
  }
}
