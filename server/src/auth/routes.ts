import {
  CODE_SENT,
  codeRequestSchema,
  codeSentSchema,
  signedInSchema,
  verifyRequestSchema,
} from '@machiakari/core/api/auth';
import { z } from 'zod';
import type { Routes } from '../http/api';
import { languageOf } from '../http/language';
import { mailCode, redeemCode } from './codes';
import { memberOf } from './guard';
import { closeSession, openSession } from './sessions';

export const authRoutes: Routes = (api, services) => {
  api.post(
    '/auth/code',
    {
      schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    async (request) => {
      await mailCode(services, {
        ...request.body,
        purpose: 'sign-in',
        client: request.ip,
        language: languageOf(request),
      });
      return CODE_SENT;
    },
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a token',
        body: verifyRequestSchema,
        response: { 200: signedInSchema },
      },
    },
    (request) =>
      redeemCode(services, { ...request.body, purpose: 'sign-in', client: request.ip }, (tx, emailHash) =>
        openSession(tx, emailHash, languageOf(request), services.clock()),
      ),
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'member' },
      schema: { summary: 'Revoke this token and its device', response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await closeSession(services.db, memberOf(request).sessionId);
      return reply.status(204).send();
    },
  );
};
