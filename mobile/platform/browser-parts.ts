import type { AppParts } from '@/types/app-parts';
import { BrowserMap } from './BrowserMap';
import { deviceLocator } from './locator';

function watchNetwork(listener: (connected: boolean) => void) {
  const listening = new AbortController();
  // Only changes count: a machine with no network says it is offline, yet may reach a server of its own.
  window.addEventListener('online', () => listener(true), { signal: listening.signal });
  window.addEventListener('offline', () => listener(false), { signal: listening.signal });
  return () => listening.abort();
}

/** A guest's outside parts in a browser. */
export function browserParts(apiUrl: string): AppParts {
  return {
    apiUrl,
    MapSurface: BrowserMap,
    locator: deviceLocator,
    keyValues: localStorage,
    watchNetwork,
    openPage: async (url) => location.assign(url),
  };
}
