import type { Bbox, LatLng } from '@machiakari/core/geo';
import { ZOOM } from '@/constants/map';
import type { MapFrame, Viewpoint } from '@/types/map';

const RADIANS = Math.PI / 180;

/** Mercator's north-south axis, in units as long on screen as a degree of longitude. */
const northing = (lat: number) => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const latitudeAt = (y: number) => Math.atan(Math.sinh(y * RADIANS)) / RADIANS;

export const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

/** To about a metre, which is as much as an address or a form needs. */
export function roundedPoint({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

export function viewpointAt(point: LatLng, zoom: number): Viewpoint {
  return { ...roundedPoint(point), zoom: Number(clamp(zoom, ZOOM.widest, ZOOM.closest).toFixed(2)) };
}

export function sameViewpoint(a: Viewpoint, b: Viewpoint): boolean {
  return a.lat === b.lat && a.lng === b.lng && a.zoom === b.zoom;
}

/** The part of a map that lies between its controls. */
export function clearPart({ width, height, top, bottom }: MapFrame): MapFrame {
  return { width, height: Math.max(1, height - top - bottom), top: 0, bottom: 0 };
}

const degreesPerPoint = (zoom: number) => 360 / (256 * 2 ** zoom);

/** The view in which what was in the middle stands this many points higher. */
export function raisedBy({ lat, lng, zoom }: Viewpoint, points: number): Viewpoint {
  return viewpointAt({ lat: latitudeAt(northing(lat) - points * degreesPerPoint(zoom)), lng }, zoom);
}

/** All that a map shows, under its controls too. */
export function bboxSeen({ lat, lng, zoom }: Viewpoint, frame: MapFrame): Bbox {
  const perPoint = degreesPerPoint(zoom);
  const { width, height } = clearPart(frame);
  const corner = (right: number, up: number) =>
    roundedPoint({
      lat: latitudeAt(northing(lat) + up * perPoint),
      lng: clamp(lng + right * perPoint, -180, 180),
    });
  const southWest = corner(-width / 2, -height / 2 - frame.bottom);
  const northEast = corner(width / 2, height / 2 + frame.top);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** The closest view that has the whole box between the controls, `margin` points from every edge. */
export function viewpointFitting([west, south, east, north]: Bbox, frame: MapFrame, margin = 0): Viewpoint {
  const { width, height } = clearPart(frame);
  const pointsPerDegree = Math.min(
    Math.max(1, width - 2 * margin) / (east - west),
    Math.max(1, height - 2 * margin) / (northing(north) - northing(south)),
  );
  const middle = { lat: latitudeAt((northing(north) + northing(south)) / 2), lng: (west + east) / 2 };
  return viewpointAt(middle, Math.log2((pointsPerDegree * 360) / 256));
}
