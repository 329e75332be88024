import { afterEach, beforeEach, describe } from 'vitest';
import { createFakeApi } from '../fake/api';
import { publish } from '../support/publish';
import { startTestServer } from '../support/server';

const BACKENDS = {
  async 'the real server'() {
    const server = await startTestServer();
    return { ...server, codeFor: server.mail.codeFor, publish: (records) => publish(server, records) };
  },
  'the fake': createFakeApi,
};

/**
 * Declares the same tests for the real server and for the fake. Before each, `api` is filled with an empty one's
 * `guest`, `signIn`, `signInModerator`, `codeFor`, `mail`, `publish` and `advance`.
 */
export function onBothBackends(declare) {
  describe.each(Object.keys(BACKENDS))('%s', (name) => {
    const api = {};
    beforeEach(async () => void Object.assign(api, await BACKENDS[name]()));
    afterEach(() => api.stop?.());
    declare(api);
  });
}
