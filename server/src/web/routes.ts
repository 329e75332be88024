import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveFiles from '@fastify/static';
import { Refusal } from '@machiakari/core/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Routes } from '../http/api';
import { WEB_BUILD } from './build-folder';

/** The build's own files. Their names hold a hash of their content, all but the favicon's. */
const BUILT_FILE = /^(_expo\/|assets\/|favicon\.ico$)/;

const notBuilt = () =>
  new Refusal(503, 'web_not_built', {
    ja: 'ウェブ版がまだビルドされていません。npm run build を実行してください。',
    en: 'The web version has not been built: run `npm run build`.',
  });

function contentPolicy(mapStyleUrl: string | undefined): string {
  const mapHost = mapStyleUrl ? new URL(mapStyleUrl).origin : '';
  return [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self' ${mapHost}`,
    `img-src 'self' data: blob: ${mapHost}`,
    "worker-src 'self' blob:",
    "frame-ancestors 'self'",
    "base-uri 'self'",
    "object-src 'none'",
  ].join('; ');
}

/** Serves the web version. Every address of the app gets the one page, so that each survives a reload. */
export const webRoutes: Routes = async (api, { settings }) => {
  await api.register(serveFiles, {
    root: WEB_BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const policy = contentPolicy(settings.MAP_STYLE_URL);
  const hidden = { schema: { hide: true } };

  function sendApp(request: FastifyRequest, reply: FastifyReply) {
    const { '*': path = '' } = request.params as { '*'?: string };
    if (BUILT_FILE.test(path))
      return reply.sendFile(path, { maxAge: path.includes('/') ? '1y' : '1d', immutable: true });
    if (!existsSync(join(WEB_BUILD, 'index.html'))) throw notBuilt();
    return reply.header('content-security-policy', policy).sendFile('index.html');
  }

  api.get('/', hidden, (_request, reply) => reply.redirect('/app'));
  api.get('/app', hidden, sendApp);
  api.get('/app/*', hidden, sendApp);
};
