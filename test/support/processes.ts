import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Starts one of the project's programs, such as `server/src/main.ts`, as its npm script does. */
export function spawnProgram(path, args, env) {
  return spawn(process.execPath, ['--import', 'tsx', path, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });
}

/** Runs `npm run admin -- …` to its end. */
export async function admin({ env }, args, input = '') {
  const child = spawnProgram('server/src/admin.ts', args, env);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}
