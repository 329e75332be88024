import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { POST_LIMITS } from '@machiakari/core/api/posts';
import { refusals } from '@machiakari/core/refusal';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { guardRoutes } from '../auth/guard';
import type { Services } from '../services';
import type { Api } from './api';
import { checkInput, sendFailure } from './errors';
import { describeApi } from './openapi';
import { SUBJECT_ROUTES } from './subjects';

const BODY_LIMIT_BYTES = 64 * 1024;

export async function buildApi(services: Services): Promise<Api> {
  const { settings, corsOrigins } = services;
  const secure = settings.PUBLIC_URL.startsWith('https:');
  const api = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: POST_LIMITS.uploadSeconds * 1000,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendFailure,
    // A request that arrives on an open connection while the server stops is still served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  // Many clients label every request as JSON, also one without a body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
  api.setValidatorCompiler(checkInput);
  // Replies are built field by field and typed by their schemas, so they are not parsed again on the way out.
  api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  api.setErrorHandler(sendFailure);
  api.setNotFoundHandler((request, reply) => sendFailure(refusals.notFound(), request, reply));

  await api.register(helmet, {
    strictTransportSecurity: secure,
    crossOriginResourcePolicy: { policy: corsOrigins ? 'cross-origin' : 'same-origin' },
    contentSecurityPolicy: {
      directives: {
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
  });
  if (corsOrigins) {
    await api.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after', 'content-disposition'],
      maxAge: 3600,
    });
  }
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await api.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) => refusals.tooManyRequests(Math.ceil(ttl / 1000)),
  });
  guardRoutes(api, services);
  await describeApi(api, settings);

  for (const routes of SUBJECT_ROUTES) await api.register(async (scope: Api) => routes(scope, services));
  return api;
}
