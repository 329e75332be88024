import { execFileSync } from 'node:child_process';
import { serveBuiltDevApp } from '../../../dev/server/expo';
import { ROOT } from '../../support/processes';

/** Builds the web version and the dev entry once. With APP_URL set, tests use the bundler that runs there instead. */
export default async function serveApp() {
  if (process.env.APP_URL) return undefined;
  execFileSync('npm', ['run', '-s', 'build'], { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
  const { url, close } = await serveBuiltDevApp();
  process.env.APP_URL = url;
  return close;
}
