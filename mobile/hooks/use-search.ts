import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import { USUAL_RADIUS_KM } from '@/constants/map';
import { placeNames } from '@/utils/place-names';
import { centreOf } from '@/utils/view-address';
import { useNearestPlace } from './use-place-name';
import { useViewAddress } from './use-view-address';
import { useLanguage } from './use-words';

export type Search = ReturnType<typeof useSearch>;

/** The conditions of Search. A prefecture is searched whole; any other place is the centre of a circle. */
export function useSearch() {
  const language = useLanguage();
  const [address, change] = useViewAddress();
  const { area, radiusKm = USUAL_RADIUS_KM, categories = [], attributes = [], days, from, to, q } = address;
  const centre = centreOf(address);
  const nearest = useNearestPlace(address.name ? undefined : centre);

  const circle = area || !centre ? undefined : { ...centre, radiusKm };
  const period = typeof days === 'number' ? { days } : { from, to };
  const filter: IncidentFilter = { ...circle, area, categories, attributes, ...period, q };

  const centreOn = (point?: LatLng, name?: string, wholeArea?: string) =>
    change({ lat: point?.lat, lng: point?.lng, name, area: wholeArea });
  return {
    filter,
    centre,
    circle,
    placeName: address.name ?? (nearest && placeNames(nearest, language).own),
    onMap: address.view === 'map',
    change,
    centreOn,
    pick: (place: Place) =>
      centreOn(
        place,
        placeNames(place, language).own,
        place.kind === 'prefecture' ? place.prefectureCode : undefined,
      ),
  };
}
