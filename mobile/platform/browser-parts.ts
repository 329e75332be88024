import { FONT_SHEETS } from '@machiakari/core/typeface';
import type { AppParts, KeyValues } from '@/types/app-parts';
import { BrowserMap } from './BrowserMap';
import { deviceLocator } from './locator';

function watchNetwork(listener: (connected: boolean) => void) {
  const listening = new AbortController();
  // Only changes count: a machine with no network says it is offline, yet may reach a server of its own.
  window.addEventListener('online', () => listener(true), { signal: listening.signal });
  window.addEventListener('offline', () => listener(false), { signal: listening.signal });
  return () => listening.abort();
}

/** A browser that is set to block site data throws at the mention of localStorage. Settings then last for the visit. */
function siteStorage(): KeyValues {
  try {
    return localStorage;
  } catch {
    const values = new Map<string, string>();
    return { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => values.set(key, value) };
  }
}

/** A style sheet that a script adds does not hold up the first paint. */
function loadTypeface(apiUrl: string) {
  for (const path of FONT_SHEETS)
    document.head.append(
      Object.assign(document.createElement('link'), { rel: 'stylesheet', href: apiUrl + path }),
    );
}

/** A guest's outside parts in a browser. */
export function browserParts(apiUrl: string): AppParts {
  loadTypeface(apiUrl);
  return {
    apiUrl,
    MapSurface: BrowserMap,
    locator: deviceLocator,
    keyValues: siteStorage(),
    watchNetwork,
    openPage: async (url) => location.assign(url),
  };
}
