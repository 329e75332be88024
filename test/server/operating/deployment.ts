import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { httpClient, signInAt } from '../../support/http';
import { startServerProcess } from '../../support/processes';
import { createSurroundings } from '../../support/server';

/** An empty database and a mail server, on which a test starts real server processes. All ends with the test. */
export async function deployment() {
  const { env, mail, remove } = await createSurroundings();
  onTestFinished(remove);

  async function start(changes = {}, ...duty) {
    const server = await startServerProcess({ ...env, ...changes }, ...duty);
    onTestFinished(() => server.end());
    return {
      ...server,
      guest: httpClient(server.url),
      as: ({ token }) => httpClient(server.url, { authorization: `Bearer ${token}` }),
      signIn: (email) => signInAt({ url: server.url, codeFor: mail.codeFor }, email),
    };
  }
  return { env, mail, start };
}

/** A line to one of the test's own servers, which can be `open`, `cut`, or left `hanging` without an answer. */
export async function faultyLine(target) {
  const sockets = new Set();
  let state = 'open';
  const track = (socket) => {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  };
  const line = createServer((caller) => {
    track(caller);
    if (state === 'cut') caller.resetAndDestroy();
    if (state === 'open') caller.pipe(track(connect(target))).pipe(caller);
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');

  function set(next) {
    state = next;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    line.close();
    set('cut');
  });
  return { port: line.address().port, set };
}
