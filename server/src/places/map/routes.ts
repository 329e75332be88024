import { mapStyleQuerySchema } from '@machiakari/core/api/places';
import { refusals } from '@machiakari/core/refusal';
import { z } from 'zod';
import type { Routes } from '../../http/api';
import { mapStyle } from './style';
import { DEEPEST_ZOOM } from './tile';

/** A pan asks for a dozen tiles at once, so they have an allowance of their own, this many times the API's. */
const TILE_ALLOWANCE = 2;
const index = z.coerce.number().int().min(0);

export const mapRoutes: Routes = (api, { settings, gazetteer }) => {
  api.get(
    '/map/style.json',
    { schema: { summary: "The browser's base map, as a MapLibre style", querystring: mapStyleQuerySchema } },
    async ({ query: { theme, language } }, reply) => {
      if (settings.MAP_STYLE_URL) return reply.redirect(settings.MAP_STYLE_URL);
      const { edition } = await gazetteer();
      const tilesUrl = `${settings.PUBLIC_URL}/map/tiles/{z}/{x}/{y}?edition=${edition()}`;
      return reply.header('cache-control', 'no-cache').send(mapStyle(tilesUrl, theme, language));
    },
  );

  api.get(
    '/map/tiles/:z/:x/:y',
    {
      schema: {
        summary: 'A vector tile of the base map',
        params: z.object({ z: index.max(DEEPEST_ZOOM), x: index, y: index }),
      },
      config: { rateLimit: { max: TILE_ALLOWANCE * settings.RATE_LIMIT_PER_MINUTE } },
      compress: { customTypes: /vector-tile$/ },
    },
    async ({ params: tile }, reply) => {
      if (Math.max(tile.x, tile.y) >= 2 ** tile.z) throw refusals.notFound();
      const bytes = await (await gazetteer()).mapTile(tile);
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .header('cache-control', 'public, max-age=86400')
        .send(bytes);
    },
  );
};
