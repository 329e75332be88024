import type { Incident } from '@machiakari/core/api/incidents';
import type { LatLng } from '@machiakari/core/geo';
import { queryString } from '@machiakari/core/query-string';
import { DAY_MS } from '@machiakari/core/time';
import { router } from 'expo-router';
import { RECENT_DAYS, USUAL_DAYS, ZOOM } from '@/constants/map';
import type { Viewpoint } from '@/types/map';
import type { ViewAddress } from './view-address';
import { viewpointAt } from './viewpoint';

const ZOOM_FOR = { point: ZOOM.street, town: ZOOM.neighbourhood, city: ZOOM.municipality };

interface Options {
  zoom?: number;
  /** The date of what is to be seen there, so that the map's period reaches back to it. Null if it has none. */
  date?: string | null;
}

type Pinned = LatLng & { id: string };

function addressOf(pinned: Pinned, { zoom = ZOOM.street, date }: Options = {}): ViewAddress & Viewpoint {
  const age = date === undefined ? 0 : (Date.now() - new Date(date ?? 0).getTime()) / DAY_MS;
  const days = RECENT_DAYS.find((span) => span >= Math.max(age, USUAL_DAYS)) ?? 'all';
  return { ...viewpointAt(pinned, zoom), days, pin: pinned.id };
}

/** The Map as close to an incident as its place is known. */
export function addressOfIncident(incident: Incident): ViewAddress & Viewpoint {
  const date = incident.timePrecision === 'year' ? null : incident.datedAt;
  return addressOf(incident, { zoom: ZOOM_FOR[incident.locationPrecision], date });
}

/** Closes whatever lies over the Map, and gives it this address. */
export function openMapAt(address: ViewAddress): void {
  const href = `/?${queryString(address)}` as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export const showOnMap = (pinned: Pinned, options?: Options) => openMapAt(addressOf(pinned, options));
