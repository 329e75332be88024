import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@machiakari/core/time';
import { smtpMailer } from '@machiakari/server/mail/mailer';
import { setRole } from '@machiakari/server/moderation/roles';
import { OperatorError, runProgram } from '@machiakari/server/operator-error';
import { folderPhotoStore } from '@machiakari/server/posts/photo-store';
import { readSettings } from '@machiakari/server/settings';
import { startServer } from '@machiakari/server/start';
import { serveDevPage } from './dev-page/serve';
import { prepareDevEnvironment } from './environment';
import { spawnExpo } from './expo';
import { startMailCatcher } from './mail-catcher';
import { freePort, lanAddress } from './ports';
import { loadPublicData } from './public-data';
import { feedSamples } from './sample-feed';
import { addSamplePosts } from './sample-posts';
import { TEST_LOGINS } from './test-logins';

const TOP_UP_MS = 15 * MINUTE_MS;

/** Resolves once the bundler answers. It ends when this process does, and the other way round. */
async function startBundler(port: number, apiUrl: string, lan: boolean): Promise<void> {
  const bundler = spawnExpo('dev', ['start', '--port', String(port), lan ? '--lan' : '--localhost'], {
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  });
  process.on('exit', () => bundler.kill());
  runProgram(async () => {
    await once(bundler, 'exit');
    throw new OperatorError('The bundler has stopped.');
  });
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))?.ok) await pause(200);
}

runProgram(async () => {
  // All but the bundler runs in this process, and all that it stores is in transactions, so ending it is enough.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const environment = await prepareDevEnvironment();
  const host = lan ? lanAddress() : 'localhost';
  const apiPort = await freePort('PORT', 3000);
  const appPort = await freePort('APP_PORT', 8081);
  const pagePort = await freePort('DEV_PAGE_PORT', 8025);
  const appUrl = `http://localhost:${appPort}`;

  const mail = await startMailCatcher();
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...environment,
    HOST: lan ? '0.0.0.0' : '127.0.0.1',
    PORT: String(apiPort),
    PUBLIC_URL: `http://${host}:${apiPort}`,
    SMTP_URL: mail.url,
  });
  const { services } = await startServer({
    settings,
    clock: () => new Date(),
    mailer: smtpMailer(settings),
    photos: folderPhotoStore(settings.PHOTO_DIR),
    corsOrigins: ['localhost', '127.0.0.1', host].map((name) => `http://${name}:${appPort}`),
  });
  const bundling = startBundler(appPort, settings.PUBLIC_URL, lan);

  await setRole(services.db, services.keys, TEST_LOGINS.moderator, 'moderator');
  if (environment.PUBLIC_DATA_DIR) await loadPublicData(services, environment.PUBLIC_DATA_DIR);
  console.log('Filling the map with samples…');
  await feedSamples(services);
  await addSamplePosts(services);
  setInterval(() => feedSamples(services).catch(console.error), TOP_UP_MS);
  await serveDevPage({ services, mail, appUrl }, pagePort);
  await bundling;

  console.log(`
Machiakari is running. Ctrl-C stops all of it.

  App        ${appUrl}
  Dev page   http://localhost:${pagePort}   caught mail with sign-in codes, test logins, test incidents
  API        ${settings.PUBLIC_URL}   with its worker; described at /openapi.json
  Phone      ${lan ? `${host}:${appPort}   the bundler's address for a development build` : 'start with `npm run dev -- --lan`'}
`);
});
