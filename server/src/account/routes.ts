import { accountChangeSchema, accountSchema, operatorSchema } from '@machiakari/core/api/account';
import { z } from 'zod';
import { memberOf } from '../auth/guard';
import type { Api, Routes } from '../http/api';
import { copyOfAccount } from './export';
import { deletionRoutes } from './pages/deletion-routes';
import { sendLegalPage } from './pages/legal-page';
import { PRIVACY } from './pages/privacy';
import { TERMS } from './pages/terms';
import { eraseAccount, readAccount, storeLanguage } from './queries';

const config = { access: 'member' } as const;
const response = { 200: accountSchema };

export const accountRoutes: Routes = async (api, services) => {
  const { db, settings } = services;
  const operator = { name: settings.OPERATOR_NAME, contact: settings.OPERATOR_CONTACT };

  api.get('/me', { config, schema: { summary: 'My account', response } }, (request) =>
    readAccount(db, memberOf(request).id),
  );

  api.patch(
    '/me',
    { config, schema: { summary: 'Change my language', body: accountChangeSchema, response } },
    async (request) => {
      const { id } = memberOf(request);
      await storeLanguage(db, id, request.body.language);
      return readAccount(db, id);
    },
  );

  api.delete(
    '/me',
    {
      config,
      schema: { summary: 'Delete my account and all of its data', response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await eraseAccount(db, { id: memberOf(request).id });
      return reply.status(204).send();
    },
  );

  api.get(
    '/me/export',
    {
      config,
      schema: {
        summary: 'A copy of all my data',
        response: { 200: z.looseObject({ account: accountSchema }) },
      },
    },
    (request) => copyOfAccount(services, memberOf(request).id),
  );

  api.get(
    '/operator',
    { schema: { summary: 'Who runs this service', response: { 200: operatorSchema } } },
    async () => operator,
  );

  for (const [path, text] of Object.entries({ '/terms': TERMS, '/privacy': PRIVACY }))
    api.get(path, { schema: { hide: true } }, (_request, reply) => sendLegalPage(reply, text, operator));

  // In a scope of its own, so that only that page takes form posts.
  await api.register(async (scope: Api) => deletionRoutes(scope, services));
};
