/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import formBody from '@fastify/formbody';
import { sendFailure } from '@machiakari/server/http/errors';
import { sendPage } from '@machiakari/server/pages/send-page';
import type { Services } from '@machiakari/server/services';
import Fastify from 'fastify';
import { renderToString } from 'preact-render-to-string';
import { cataloguePage } from '../catalogue-page';
import type { MailCatcher } from '../mail-catcher';
import { TEST_LOGINS } from '../test-logins';
import { IncidentForm, insertNearWatch, latestWatches } from './incident-form';
import { CaughtMails, MAIL_STYLES, MailSection } from './mail-section';

interface DevParts {
  services: Services;
  mail: MailCatcher;
  appUrl: string;
}

/** It shows everybody's sign-in codes, so it listens on loopback only. */
export async function serveDevPage({ services, mail, appUrl }: DevParts, port: number) {
  const site = Fastify({ forceCloseConnections: true });
  await site.register(formBody);
  site.setErrorHandler(sendFailure);

  site.get<{ Querystring: { done?: string } }>('/', async (request, reply) =>
    sendPage(reply, {
      title: 'Dev page',
      styles: MAIL_STYLES,
      body: (
        <div lang="en">
          {request.query.done && (
            <p class="notice" role="status">
              {request.query.done}
            </p>
          )}
          <p>
            <a href={appUrl}>Open the app</a> · <a href="/avatars">Avatar catalogue</a> ·{' '}
            <a href="/openapi.json">OpenAPI</a>
          </p>
          <h2>Test logins</h2>
          <p>
            Sign in as <b>{TEST_LOGINS.member}</b>, <b>{TEST_LOGINS.moderator}</b> or any other address. The
            code appears under Caught mail.
          </p>
          <MailSection mail={mail} />
          <IncidentForm watches={await latestWatches(services.db)} />
        </div>
      ),
    }),
  );
  site.get('/mail', (_request, reply) =>
    reply.type('text/html').send(renderToString(<CaughtMails mail={mail} />)),
  );
  site.get('/avatars', async (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(await cataloguePage(services.db)),
  );
  site.post('/mail/outage', (_request, reply) => {
    mail.refusing = !mail.refusing;
    return reply.redirect('/', 303);
  });
  site.post('/incidents', async (request, reply) =>
    reply.redirect(`/?done=${encodeURIComponent(await insertNearWatch(services, request.body))}`, 303),
  );
  site.get('/app', (_request, reply) => reply.redirect(appUrl));
  site.setNotFoundHandler((request, reply) => reply.redirect(services.settings.PUBLIC_URL + request.url));

  return { url: await site.listen({ host: '127.0.0.1', port }), close: () => site.close() };
}
