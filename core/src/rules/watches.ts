import type { Watch, WatchSettings } from '../api/watches';

/** The number on the app's icon. */
export function badgeOf(watches: Pick<Watch, 'notifyMode' | 'unseenCount'>[]): number {
  return watches.reduce((sum, watch) => sum + (watch.notifyMode === 'off' ? 0 : watch.unseenCount), 0);
}

/** The search that a watch saves, as a filter of `GET /incidents`. */
export function searchOf(watch: Pick<WatchSettings, 'centerLat' | 'centerLng' | 'radiusKm' | 'categories'>) {
  return {
    lat: watch.centerLat,
    lng: watch.centerLng,
    radiusKm: watch.radiusKm,
    categories: watch.categories,
  };
}
