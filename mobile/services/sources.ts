import type { Coverage } from '@machiakari/core/api/sources';
import type { LatLng } from '@machiakari/core/geo';
import type { Http } from './http';

export async function fetchCoverage(http: Http, params: LatLng | undefined, signal: AbortSignal) {
  return (await http.get<Coverage>('/sources', { params, signal })).data;
}
