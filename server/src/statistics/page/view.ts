import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import type { PageLook } from '../../pages/look';
import type { Dates } from '../conditions';
import type { Findings } from '../figures';
import { listingsOf } from '../listings';
import { FIGURE_WORDS } from '../words';
import { PAGE_WORDS } from './words';

export const STATISTICS_PATH = '/statistics';

export const ANY_DATE = { days: undefined, from: undefined, to: undefined };
export const ANYWHERE = {
  area: undefined,
  bbox: undefined,
  lat: undefined,
  lng: undefined,
  radiusKm: undefined,
};

/** About a quarter of an hour on foot. */
const WALKING_KM = 1;

export const walkFrom = ({ lat, lng }: LatLng) => ({ ...ANYWHERE, lat, lng, radiusKm: WALKING_KM });

/** A prefecture or municipality is taken whole; any other place is the centre of a circle. */
export function filterAt(place: Place): IncidentFilter {
  const isArea = place.kind === 'prefecture' || place.kind === 'municipality';
  return isArea ? { ...ANYWHERE, area: place.municipalityCode ?? place.prefectureCode } : walkFrom(place);
}

/** All that the parts of the page draw from. */
export function viewOf(findings: Findings, look: PageLook) {
  const { language } = look;
  /** This page, with some conditions changed. */
  const linkWith = (changes: IncidentFilter) =>
    look.link(STATISTICS_PATH, { ...findings.filter, ...changes });
  return {
    ...findings,
    ...look,
    words: { ...FIGURE_WORDS[language], ...PAGE_WORDS[language] },
    listings: listingsOf(findings.figures, language),
    linkWith,
    linkToArea: (area: string | undefined) => linkWith({ ...ANYWHERE, area }),
    linkToDates: (dates: Dates) => linkWith({ ...ANY_DATE, ...dates }),
  };
}

export interface ViewProps {
  view: ReturnType<typeof viewOf>;
}
