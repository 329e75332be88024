import { pageQuerySchema, pageSchema } from '@machiakari/core/api/common';
import {
  newWatchSchema,
  seenQuerySchema,
  watchChangeSchema,
  watchResultsSchema,
  watchSchema,
} from '@machiakari/core/api/watches';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { memberOf } from '../auth/guard';
import { readCursor, toPage } from '../db/paging';
import type { Routes } from '../http/api';
import { createWatch, editWatch, markSeen, removeWatch } from './changes';
import { describeWatch, listWatches, ownWatch } from './queries';
import { watchResults } from './results';

const config = { access: 'member' } as const;
const params = z.object({ id: z.string() });

export const watchRoutes: Routes = (api, services) => {
  const watchOf = (request: FastifyRequest & { params: { id: string } }) =>
    ownWatch(services.db, memberOf(request).id, request.params.id);

  api.get(
    '/watches',
    {
      config,
      schema: {
        summary: 'My watches, oldest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(watchSchema) },
      },
    },
    async (request) => {
      const { limit, cursor } = request.query;
      const skipped = readCursor(cursor, z.number().int().min(0)) ?? 0;
      const watches = await listWatches(services, memberOf(request).id);
      return toPage(
        watches.slice(skipped),
        limit,
        () => skipped + limit,
        (watch) => watch,
      );
    },
  );

  api.post(
    '/watches',
    { config, schema: { summary: 'Save a watch', body: newWatchSchema, response: { 201: watchSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createWatch(services, memberOf(request).id, request.body)),
  );

  api.get(
    '/watches/:id',
    { config, schema: { summary: 'One watch', params, response: { 200: watchSchema } } },
    async (request) => describeWatch(services, await watchOf(request)),
  );

  api.put(
    '/watches/:id',
    {
      config,
      schema: {
        summary: 'Change a watch. What is left out stays',
        params,
        body: watchChangeSchema,
        response: { 200: watchSchema },
      },
    },
    (request) => editWatch(services, memberOf(request).id, request.params.id, request.body),
  );

  api.delete(
    '/watches/:id',
    { config, schema: { summary: 'Delete a watch', params, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await removeWatch(services, memberOf(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/watches/:id/incidents',
    {
      config,
      schema: {
        summary: 'What a watch matches, newest first',
        params,
        querystring: pageQuerySchema,
        response: { 200: watchResultsSchema },
      },
    },
    async (request) => watchResults(services, await watchOf(request), request.query),
  );

  api.post(
    '/watches/:id/seen',
    {
      config,
      schema: {
        summary: 'Reset the unseen count',
        params,
        querystring: seenQuerySchema,
        response: { 200: watchSchema },
      },
    },
    async (request) => {
      await markSeen(services, (await watchOf(request)).id, request.query.asOf);
      return describeWatch(services, await watchOf(request));
    },
  );
};
