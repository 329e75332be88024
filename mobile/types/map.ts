import type { LocationPrecision } from '@machiakari/core/api/incidents';
import type { Post } from '@machiakari/core/api/posts';
import type { AvatarSpec } from '@machiakari/core/avatars/spec';
import type { LatLng } from '@machiakari/core/geo';

/** The middle of the part of a map that no control covers. The world is 256 × 2^zoom points wide. */
export interface Viewpoint extends LatLng {
  zoom: number;
}

/** A map's size in points, and how much of its head and foot lies under floating controls. */
export interface MapFrame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export interface IncidentLook {
  kind: 'incident';
  precision: LocationPrecision;
  /** Null for incidents of several categories on one spot. */
  category: string | null;
  attributes: string[];
  avatar: AvatarSpec | null;
  count: number;
}

/** All that decides how a pin is drawn, as plain data, so that two looks can be compared. */
export type PinLook = (
  | IncidentLook
  | { kind: 'post'; type: Post['type'] }
  | { kind: 'count'; count: number; postsOnly: boolean }
  | { kind: 'chosen' }
  | { kind: 'dot' }
) & {
  selected?: boolean;
  /** How many more lie too close to this pin to have their own. */
  others?: number;
};

export interface MapMark extends LatLng {
  key: string;
  label: string;
  look: PinLook;
  onPress?: () => void;
  /** Given, the pin can be dragged. */
  onDrop?: (point: LatLng) => void;
}

export interface MapRing extends LatLng {
  key: string;
  radiusMetres: number;
  fill: string;
  stroke: string;
}

/** A surface only draws, and reports what the person did. */
export interface MapSurfaceProps {
  label: string;
  frame: MapFrame;
  /** The map goes there whenever this changes. */
  viewpoint: Viewpoint;
  /** The map has come to rest somewhere else. */
  onMove: (viewpoint: Viewpoint) => void;
  marks: MapMark[];
  rings: MapRing[];
  onPress?: (point: LatLng) => void;
  /** In a page that scrolls, the mouse wheel is left to the page. */
  inPage?: boolean;
}
