import { clipRequestSchema, clipSchema, clipTime } from '@machiakari/core/api/clips';
import { pageQuerySchema, pageSchema } from '@machiakari/core/api/common';
import { z } from 'zod';
import { memberOf } from '../auth/guard';
import type { Routes } from '../http/api';
import { addClip, listClips, removeClip } from './queries';

const config = { access: 'member' } as const;
const ONE_CLIP = { params: z.object({ incidentId: z.string() }), response: { 204: z.undefined() } };

export const clipRoutes: Routes = (api, { db, clock }) => {
  api.get(
    '/clips',
    {
      config,
      schema: {
        summary: 'My clips, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(clipSchema) },
      },
    },
    (request) => listClips(db, memberOf(request).id, request.query),
  );

  api.put(
    '/clips/:incidentId',
    { config, schema: { summary: 'Clip an incident', body: clipRequestSchema, ...ONE_CLIP } },
    async (request, reply) => {
      await addClip(db, memberOf(request).id, request.params.incidentId, clipTime(request.body, clock()));
      return reply.status(204).send();
    },
  );

  api.delete(
    '/clips/:incidentId',
    { config, schema: { summary: 'Remove a clip, if there is one', ...ONE_CLIP } },
    async (request, reply) => {
      await removeClip(db, memberOf(request).id, request.params.incidentId);
      return reply.status(204).send();
    },
  );
};
