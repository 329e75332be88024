import { pageQuerySchema, pageSchema } from '@machiakari/core/api/common';
import {
  decisionSchema,
  flaggedPostSchema,
  groundsSchema,
  queueQuerySchema,
  queueSizeSchema,
  restoreGroundsSchema,
  standingSchema,
  suspendGroundsSchema,
} from '@machiakari/core/api/moderation';
import { memberOf } from '../auth/guard';
import type { Routes } from '../http/api';
import { idOf, idParams, NO_CONTENT } from '../posts/route-parts';
import { pageOfDecisions, selectDecisions, selectSuspensions } from './log';
import { listQueue, sizeOfQueue } from './queue';
import { liftSuspension, standingOf, suspendAuthorOf } from './suspensions';
import { hidePost, restorePost } from './verdicts';

const DECISIONS = {
  hide: { summary: 'Hide a post', grounds: groundsSchema, carryOut: hidePost },
  restore: {
    summary: 'Make a post visible and clear its flags',
    grounds: restoreGroundsSchema,
    carryOut: restorePost,
  },
  suspend: { summary: "Suspend a post's author", grounds: suspendGroundsSchema, carryOut: suspendAuthorOf },
  lift: { summary: 'Lift a suspension, by its own id', grounds: groundsSchema, carryOut: liftSuspension },
};

const RECORDS = {
  log: { summary: 'Every decision, newest first', select: selectDecisions },
  suspensions: { summary: 'The suspensions in force, newest first', select: selectSuspensions },
};

export const moderationRoutes: Routes = (api, services) => {
  const { db, clock } = services;
  const config = { access: 'moderator' } as const;

  api.get(
    '/moderation/queue',
    {
      config,
      schema: {
        summary: 'Pending posts, then other flagged ones, then hidden ones',
        querystring: queueQuerySchema,
        response: { 200: pageSchema(flaggedPostSchema) },
      },
    },
    (request) => listQueue(services, memberOf(request), request.query),
  );

  api.get(
    '/moderation/queue/size',
    { config, schema: { summary: 'How many posts wait for a decision', response: { 200: queueSizeSchema } } },
    () => sizeOfQueue(db),
  );

  for (const [action, { summary, grounds, carryOut }] of Object.entries(DECISIONS)) {
    api.post(
      `/moderation/:id/${action}`,
      { config, schema: { summary, params: idParams, body: grounds.nullish(), response: NO_CONTENT } },
      async (request, reply) => {
        const { body } = request;
        const ruling = { ...body, moderator: memberOf(request), at: clock(), reason: body?.reason || null };
        await db.transaction().execute((tx) => carryOut(tx, idOf(request), ruling));
        return reply.status(204).send();
      },
    );
  }

  for (const [name, { summary, select }] of Object.entries(RECORDS)) {
    api.get(
      `/moderation/${name}`,
      {
        config,
        schema: { summary, querystring: pageQuerySchema, response: { 200: pageSchema(decisionSchema) } },
      },
      ({ query }) => pageOfDecisions(select(db), query),
    );
  }

  api.get(
    '/me/standing',
    {
      config: { access: 'member' },
      schema: { summary: 'Whether you are suspended, and why', response: { 200: standingSchema } },
    },
    (request) => standingOf(db, memberOf(request)),
  );
};
