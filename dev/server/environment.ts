import { loadEnvironment } from '@machiakari/server/settings';
import { databaseUrl, ensureDatabase } from './databases';
import { LOCAL_ENVIRONMENT } from './local-settings';

/** Fills in each setting that the environment and `.env` leave out, and creates the database if it is missing. */
export async function prepareDevEnvironment(): Promise<NodeJS.ProcessEnv> {
  const environment = loadEnvironment();
  for (const [name, value] of Object.entries(LOCAL_ENVIRONMENT)) environment[name] ||= value;
  await ensureDatabase((environment.DATABASE_URL ||= databaseUrl('machiakari_dev')));
  return environment;
}
