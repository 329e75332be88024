import type { Page } from '@machiakari/core/api/common';
import type { NewWatch, Watch, WatchResults } from '@machiakari/core/api/watches';
import { unlessGone, type Http } from './http';

export async function fetchWatches(http: Http, signal: AbortSignal): Promise<Watch[]> {
  return (await http.get<Page<Watch>>('/watches', { signal })).data.items;
}

/** Makes a watch, or given an id changes that one. */
export async function storeWatch(http: Http, watch: NewWatch, id?: string): Promise<Watch> {
  return (await (id ? http.put<Watch>(`/watches/${id}`, watch) : http.post<Watch>('/watches', watch))).data;
}

export async function discardWatch(http: Http, id: string): Promise<void> {
  await http.delete(`/watches/${id}`).catch(unlessGone);
}

export async function fetchWatchResults(
  http: Http,
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  return (await http.get<WatchResults>(`/watches/${id}/incidents`, { params: { cursor }, signal })).data;
}

export async function sendSeen(http: Http, id: string, asOf: number): Promise<void> {
  await http.post(`/watches/${id}/seen`, {}, { params: { asOf } });
}
