import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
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

/** Runs `npm start` as a process of its own. `log` holds the lines that it has written so far. */
export async function startServerProcess(env, ...duty) {
  const child = spawnProgram('server/src/main.ts', duty, { ...env, LOG_LEVEL: 'info' });
  const exited = once(child, 'close');
  const log = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.push(line);
        if (line.includes('"msg":"started"')) resolve(JSON.parse(line).url);
      });
    }
    exited.then(() => reject(new Error(log.join('\n'))));
  });
  /** Resolves to the exit code. */
  const end = async (signal = 'SIGKILL') => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, log, end };
}
