import 'maplibre-gl/dist/maplibre-gl.css';
import './credits.css';
import { AttributionControl, Map as LibreMap } from 'maplibre-gl';
import { ZOOM } from '@/constants/map';
import type { MapSurfaceProps, Viewpoint } from '@/types/map';
import { viewpointAt } from '@/utils/viewpoint';

/** MapLibre's world is 512 points wide at zoom 0, where the app's is 256. */
const ZOOM_OFFSET = 1;

const FLIGHT_MS = 600;
const WIDTH_FOR_CREDITS = 640;

export const cameraOf = ({ lat, lng, zoom }: Viewpoint) => ({
  center: { lat, lng },
  zoom: zoom - ZOOM_OFFSET,
});

export const viewpointOf = (map: LibreMap) =>
  viewpointAt(map.getCenter().wrap(), map.getZoom() + ZOOM_OFFSET);

/** A map that was hidden until now has not yet taken its size, and a flight begun then would land beside its goal. */
export function flyTo(map: LibreMap, viewpoint: Viewpoint): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const canvas = map.getCanvas();
  const sized = clientWidth > 0 && canvas.clientWidth === clientWidth && canvas.clientHeight === clientHeight;
  if (sized) map.flyTo({ ...cameraOf(viewpoint), duration: FLIGHT_MS });
  else map.jumpTo(cameraOf(viewpoint));
}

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
      localIdeographFontFamily: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // Pins work without a base map, and the app itself says when the server is out of reach.
    map.on('error', () => {});
    map.addControl(new AttributionControl(), 'bottom-left');
    // The credits start unfolded, with no option to say otherwise, and would hide a fifth of a small map.
    if (container.clientWidth < WIDTH_FOR_CREDITS) container.querySelector('summary')?.click();
    return map;
  } catch {
    container.replaceChildren();
    return null;
  }
}
