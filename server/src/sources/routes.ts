import { coverageQuerySchema, coverageSchema } from '@machiakari/core/api/sources';
import type { Routes } from '../http/api';
import { coverageOf } from './coverage/coverage';

export const sourceRoutes: Routes = (api, services) => {
  api.get(
    '/sources',
    {
      schema: {
        summary: 'The sources that cover a point, or the country, and the categories that have none',
        querystring: coverageQuerySchema,
        response: { 200: coverageSchema },
      },
    },
    async ({ query: { lat, lng } }) => {
      const gazetteer = await services.gazetteer();
      const near = lat === undefined || lng === undefined ? null : gazetteer.nearest({ lat, lng });
      return coverageOf(services.db, services.clock(), gazetteer.municipality(near?.municipalityCode ?? ''));
    },
  );
};
