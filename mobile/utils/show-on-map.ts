import type { LatLng } from '@machiakari/core/geo';
import { DAY_MS } from '@machiakari/core/time';
import { router } from 'expo-router';
import { RECENT_DAYS, USUAL_DAYS, ZOOM } from '@/constants/map';
import { viewpointAt } from './viewpoint';

interface Options {
  zoom?: number;
  /** The date of what is to be seen there, so that the map's period reaches back to it. Null if it has none. */
  date?: string | null;
}

/** Closes whatever lies over the map and moves it to a point. */
export function showOnMap(point: LatLng, { zoom = ZOOM.street, date }: Options = {}): void {
  const age = date === undefined ? 0 : (Date.now() - new Date(date ?? 0).getTime()) / DAY_MS;
  const days = RECENT_DAYS.find((span) => span >= Math.max(age, USUAL_DAYS)) ?? 'all';
  const href = { pathname: '/', params: { ...viewpointAt(point, zoom), days } } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
