import type { Page } from '@machiakari/core/api/common';
import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import type { Http } from './http';

export async function fetchCandidates(http: Http, params: { q: string } & Partial<LatLng>) {
  return (await http.get<Page<Place>>('/geocode', { params })).data.items;
}

export async function fetchNearestPlace(http: Http, params: LatLng, signal: AbortSignal) {
  return (await http.get<Place>('/geocode/reverse', { params, signal })).data;
}
