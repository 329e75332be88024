import { LRUCache } from 'lru-cache';
import type { Holdings } from '../holdings';
import type { Landmarks } from '../landmarks';
import type { Tile } from './tile';

const CACHE = { tiles: 5000, bytes: 48 * 1024 * 1024 };

export function cacheTiles(holdings: Holdings, landmarks: Landmarks): (tile: Tile) => Promise<Buffer> {
  const tiles = new LRUCache<string, Buffer, Tile>({
    max: CACHE.tiles,
    maxSize: CACHE.bytes,
    sizeCalculation: ({ length }) => length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: tile }) {
      // Imports and workers load the gazetteer too, and have no use for the drawing libraries.
      const { drawTile } = await import('./draw-tile');
      return drawTile(holdings, landmarks, tile);
    },
  });
  return (tile) => tiles.forceFetch(`${tile.z}/${tile.x}/${tile.y}`, { context: tile });
}
