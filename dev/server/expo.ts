import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import Fastify from 'fastify';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const WITHOUT_NETWORK = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

type Workspace = 'dev' | 'mobile';

const folderOf = (workspace: Workspace) => fileURLToPath(new URL(`../../${workspace}`, import.meta.url));

export function spawnExpo(workspace: Workspace, args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: folderOf(workspace),
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
    env: { ...process.env, ...WITHOUT_NETWORK, ...options.env },
  });
}

export async function runExpo(
  workspace: Workspace,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  const [code] = await once(spawnExpo(workspace, args, { env }), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed in ${workspace}/`);
}

/** Builds the dev entry for browsers, as for a release, and serves it on loopback. */
export async function serveBuiltDevApp(): Promise<{ url: string; close: () => Promise<void> }> {
  await runExpo('dev', ['export', '--platform', 'web']);
  const site = Fastify({ forceCloseConnections: true });
  await site.register(serveFiles, { root: `${folderOf('dev')}/dist` });
  site.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await site.listen({ host: '127.0.0.1', port: 0 }), close: () => site.close() };
}
