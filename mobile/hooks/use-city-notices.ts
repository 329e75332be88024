import type { Incident } from '@machiakari/core/api/incidents';
import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import { LIMITS } from '@machiakari/core/limits';
import { skipToken, useQuery } from '@tanstack/react-query';
import { NOTICE_DAYS } from '@/constants/map';
import { useSession } from '@/context/SessionContext';
import { fetchIncidentPage } from '@/services/incidents';
import { INCIDENTS, useSteadyAndFresh } from './use-incidents';
import { useNearestPlace } from './use-place-name';

const WARD_OF_A_CITY = /市.+区$/;

/** A ward also takes its city's notices, and a place does not tell that city's code. */
const areaAround = ({ municipality, municipalityCode, prefectureCode }: Place) =>
  municipalityCode && !WARD_OF_A_CITY.test(municipality ?? '') ? municipalityCode : prefectureCode;

const isWeather = ({ category }: Incident) => Number(category === 'weather_disaster');

/** The recent notices that still stand for the whole municipality at a point: weather first, then the newest. */
export function useCityNotices(point: LatLng, categories: string[] | undefined): Incident[] {
  const { http } = useSession();
  const place = useNearestPlace(point, { keepPrevious: true });
  const query = place && {
    area: areaAround(place),
    categories,
    days: NOTICE_DAYS,
    limit: LIMITS.pageSize.most,
  };
  const { data } = useQuery({
    ...useSteadyAndFresh(),
    queryKey: [INCIDENTS, 'of an area', query],
    queryFn: query ? ({ signal }) => fetchIncidentPage(http, query, signal) : skipToken,
  });
  return (data?.items ?? [])
    .filter(
      ({ locationPrecision, status }) =>
        locationPrecision === 'city' && status !== 'lifted' && status !== 'resolved',
    )
    .filter(({ municipality }) => place?.municipality?.startsWith(municipality))
    .sort((a, b) => isWeather(b) - isWeather(a));
}
