import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import serveFiles from '@fastify/static';
import { Refusal, refusals } from '@machiakari/core/refusal';
import { FONTS_PATH } from '@machiakari/core/typeface';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Routes } from '../http/api';
import { OPENING_STYLES } from '../pages/styles';
import { WEB_BUILD } from './build-folder';

/** The build's own files. Their names hold a hash of their content, all but the favicon's. */
const BUILT_FILE = /^(_expo\/|assets\/|favicon\.ico$)/;

/** The typeface in slices, of which a browser fetches only those that hold the characters on its screen. */
const FONT_FOLDER = dirname(createRequire(import.meta.url).resolve('@fontsource/biz-udpgothic/package.json'));
const FONT_FILE = /\.(css|woff2?)$/;

const pathOf = (request: FastifyRequest) => (request.params as { '*'?: string })['*'] ?? '';

function sendFont(request: FastifyRequest, reply: FastifyReply) {
  if (!FONT_FILE.test(pathOf(request))) throw refusals.notFound();
  return reply.sendFile(pathOf(request), FONT_FOLDER, { maxAge: '30d' });
}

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
  // These routes only hand out files. A first visit takes dozens, and a whole school may share one address.
  const asFile = { schema: { hide: true }, config: { rateLimit: false as const } };

  function sendApp(request: FastifyRequest, reply: FastifyReply) {
    const path = pathOf(request);
    if (BUILT_FILE.test(path))
      return reply.sendFile(path, { maxAge: path.includes('/') ? '1y' : '1d', immutable: true });
    if (!existsSync(join(WEB_BUILD, 'index.html'))) throw notBuilt();
    return reply.header('content-security-policy', policy).sendFile('index.html');
  }

  api.get('/', asFile, (_request, reply) => reply.redirect('/app'));
  api.get('/app/opening.css', asFile, (_request, reply) =>
    reply.type('text/css').header('cache-control', 'public, max-age=86400').send(OPENING_STYLES),
  );
  api.get('/app', asFile, sendApp);
  api.get('/app/*', asFile, sendApp);
  api.get(`${FONTS_PATH}*`, asFile, sendFont);
};
