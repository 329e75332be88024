import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { smtpMailer } from '@machiakari/server/mail/mailer';
import { folderPhotoStore } from '@machiakari/server/posts/photo-store';
import { readSettings } from '@machiakari/server/settings';
import { startServer } from '@machiakari/server/start';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/server/databases';
import { LOCAL_ENVIRONMENT } from '../../dev/server/local-settings';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import { httpClient, signInAt } from './http';

/** An empty database, a mail catcher and a photo folder, with the environment that points a server at them. */
export async function createSurroundings(overrides = {}) {
  const DATABASE_URL = databaseUrl(`machiakari_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(DATABASE_URL);
  const mail = await startMailCatcher();
  const PHOTO_DIR = await mkdtemp(join(tmpdir(), 'machiakari-photos-'));
  const env = {
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL,
    PHOTO_DIR,
    DATABASE_POOL_SIZE: '8',
    SMTP_URL: mail.url,
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    RATE_LIMIT_PER_MINUTE: '1000000',
    SIGN_IN_LIMIT_PER_HOUR: '10000',
    ...overrides,
  };
  const remove = () =>
    Promise.all([dropDatabase(DATABASE_URL), mail.close(), rm(PHOTO_DIR, { recursive: true, force: true })]);
  return { env, mail, remove };
}

/** The real server, with its worker, on a database of its own. Its clock runs, and `advance` moves it on. */
export async function startTestServer({ env: overrides = {}, duties = undefined, ...parts } = {}) {
  const { env, mail, remove } = await createSurroundings(overrides);
  const settings = readSettings(env);
  let skew = 0;
  const { services, url, stop } = await startServer(
    {
      settings,
      clock: () => new Date(Date.now() + skew),
      mailer: smtpMailer(settings),
      photos: folderPhotoStore(settings.PHOTO_DIR),
      ...parts,
    },
    duties,
  ).catch(async (error) => {
    await remove();
    throw error;
  });
  // The port is only known now.
  if (url && !overrides.PUBLIC_URL) settings.PUBLIC_URL = url;
  const signIn = (email, headers) => signInAt({ url, codeFor: mail.codeFor }, email, headers);

  return {
    url,
    env,
    mail,
    services,
    db: services.db,
    guest: httpClient(url),
    signIn,
    async signInModerator(email) {
      const member = await signIn(email);
      await services.db.updateTable('users').set({ role: 'moderator' }).where('id', '=', member.id).execute();
      return { ...member, role: 'moderator' };
    },
    advance: (ms) => void (skew += ms),
    stop: () => stop().finally(remove),
  };
}
