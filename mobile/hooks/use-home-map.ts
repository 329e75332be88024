import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { NATIONAL_VIEW, USUAL_DAYS, ZOOM } from '@/constants/map';
import { useParts } from '@/context/PartsContext';
import { lastViewpoint } from '@/storage/map-memory';
import type { MapFrame, Viewpoint } from '@/types/map';
import { addressOfIncident } from '@/utils/show-on-map';
import { centreOf } from '@/utils/view-address';
import { clearPart, raisedBy, sameViewpoint, viewpointAt, viewpointFitting } from '@/utils/viewpoint';
import { useOneIncident } from './use-incidents';
import { useViewAddress } from './use-view-address';

const MARGIN = 6;

/** A phone's map reports a slightly different zoom after each pan. */
const ZOOM_DRIFT = 0.25;

/** This far below the controls, a pin is still clear of a resting sheet. */
const ABOVE_SHEET = 90;

export interface MapChoices {
  /** Undefined for all dates. */
  days: number | undefined;
  categories: string[];
  withPosts: boolean;
}

function useLastViewed(addressed: Viewpoint | undefined): Viewpoint | undefined {
  const { keyValues } = useParts();
  const [last, setLast] = useState(() => addressed ?? lastViewpoint.read(keyValues));
  if (addressed && !(last && sameViewpoint(addressed, last))) setLast(addressed);
  useEffect(() => {
    if (last) lastViewpoint.write(keyValues, last);
  }, [last, keyValues]);
  return last;
}

/** Where the Map looks and what it shows: what its address says, else the last viewed area, else the nation. */
export function useHomeMap(frame: MapFrame) {
  const [address, change] = useViewAddress();
  const { zoom = ZOOM.neighbourhood, days = USUAL_DAYS, categories = [], posts } = address;
  const centre = centreOf(address);
  const viewed = useLastViewed(centre && viewpointAt(centre, zoom));

  // A link or an alert that starts the app on an incident gets its surroundings beneath it.
  const [firstPath] = useState(usePathname());
  const { incident: linked } = useOneIncident(/^\/incident\/(.+)$/.exec(firstPath)?.[1]);
  const goToLinked = useLatestCallback(() => {
    if (!linked || centre) return;
    const there = addressOfIncident(linked);
    change({ ...there, ...raisedBy(there, clearPart(frame).height / 2 - ABOVE_SHEET) });
  });
  const linkedId = linked?.id;
  useEffect(() => goToLinked(), [linkedId, goToLinked]);

  const choices: MapChoices = {
    days: days === 'all' ? undefined : days,
    categories,
    withPosts: posts !== 'off',
  };
  const nation = viewpointFitting(NATIONAL_VIEW, frame, MARGIN);
  return {
    viewpoint: viewed ?? nation,
    national: !viewed || viewed.zoom < nation.zoom + ZOOM_DRIFT,
    onMove: (viewpoint: Viewpoint) => change(viewpoint),
    singledOut: address.pin,
    choices,
    choose(chosen: Partial<MapChoices>) {
      const next = { ...choices, ...chosen };
      change({
        days: next.days ?? 'all',
        categories: next.categories,
        posts: next.withPosts ? undefined : 'off',
      });
    },
  };
}
