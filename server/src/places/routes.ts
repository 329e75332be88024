import { pageSchema } from '@machiakari/core/api/common';
import { geocodeQuerySchema, placeSchema, reverseGeocodeQuerySchema } from '@machiakari/core/api/places';
import { refusals } from '@machiakari/core/refusal';
import type { Routes } from '../http/api';
import { mapRoutes } from './map/routes';

export const placeRoutes: Routes = (api, services) => {
  // Indexing every town takes seconds, which the first person to search should not have to wait.
  const prepare = () =>
    void services
      .gazetteer()
      .then((gazetteer) => gazetteer.prepareSearch())
      .catch((error: unknown) =>
        services.log.warn({ err: error }, 'the gazetteer could not be loaded ahead of use'),
      );
  api.addHook('onListen', async () => prepare());
  services.signals.on('gazetteer', prepare);

  api.get(
    '/geocode',
    {
      schema: {
        summary: 'Places for what someone is typing, best first',
        querystring: geocodeQuerySchema,
        response: { 200: pageSchema(placeSchema) },
      },
    },
    async ({ query: { q, lat, lng, limit } }) => {
      const gazetteer = await services.gazetteer();
      await gazetteer.prepareSearch();
      const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { items: gazetteer.search(q, { limit, near }), nextCursor: null };
    },
  );

  api.get(
    '/geocode/reverse',
    {
      schema: {
        summary: 'The town nearest to a point',
        querystring: reverseGeocodeQuerySchema,
        response: { 200: placeSchema },
      },
    },
    async ({ query }) => {
      const place = (await services.gazetteer()).nearest(query);
      if (!place) throw refusals.notFound();
      return place;
    },
  );

  return mapRoutes(api, services);
};
