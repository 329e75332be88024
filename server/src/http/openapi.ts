import swagger from '@fastify/swagger';
import { refusalSchema } from '@machiakari/core/api/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import type { Api } from './api';

/** Serves `/openapi.json`, made from the schemas that check requests and type the app. */
export async function describeApi(api: Api, settings: Settings): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Machiakari', version: '1' },
      servers: [{ url: settings.PUBLIC_URL }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(described) {
      const { access } = described.route.config ?? {};
      const schema = {
        ...described.schema,
        ...(access && access !== 'optional' && { security: [{ token: [] }] }),
        response: { ...(described.schema?.response as object), '4xx': refusalSchema },
      };
      return jsonSchemaTransform({ ...described, schema });
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
