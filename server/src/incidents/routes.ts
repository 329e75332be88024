import { pageSchema } from '@machiakari/core/api/common';
import { cellsQuerySchema, incidentListQuerySchema } from '@machiakari/core/api/incident-filter';
import { categorySchema, cellSchema, incidentSchema } from '@machiakari/core/api/incidents';
import { refusals } from '@machiakari/core/refusal';
import { z } from 'zod';
import type { Routes } from '../http/api';
import { listCategories } from './categories';
import { countCells } from './cells';
import { findIncident, listIncidents } from './queries';

export const incidentRoutes: Routes = (api, services) => {
  // So that a search seldom has to wait for it. After a failure the next search tries again, and reports its own.
  const readAhead = () => void services.incidents().catch(() => {});
  services.signals.on('incidents', readAhead);
  readAhead();

  api.get(
    '/incidents',
    {
      schema: {
        summary: 'Search incidents, newest first',
        querystring: incidentListQuerySchema,
        response: { 200: pageSchema(incidentSchema) },
      },
    },
    (request) => listIncidents(services, request.query),
  );

  api.get(
    '/incidents/cells',
    {
      schema: {
        summary: 'Count incidents on a grid',
        querystring: cellsQuerySchema,
        response: { 200: pageSchema(cellSchema) },
      },
    },
    async ({ query }) => ({ items: await countCells(services, query, query.zoom), nextCursor: null }),
  );

  api.get(
    '/incidents/:id',
    {
      schema: {
        summary: 'One incident',
        params: z.object({ id: z.string() }),
        response: { 200: incidentSchema },
      },
    },
    async (request) => {
      const incident = await findIncident(services.db, request.params.id);
      if (!incident) throw refusals.notFound();
      return incident;
    },
  );

  api.get(
    '/categories',
    { schema: { summary: 'All categories', response: { 200: pageSchema(categorySchema) } } },
    async () => ({
      items: await listCategories(services.db),
      nextCursor: null,
    }),
  );
};
