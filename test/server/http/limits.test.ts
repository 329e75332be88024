import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/server';

async function serverWith(env = {}) {
  const server = await startTestServer({ duties: ['api'], env });
  onTestFinished(server.stop);
  return server;
}

test('a body that is too large, compressed or not JSON is refused in the usual form', async () => {
  const { url } = await serverWith();
  const send = async (body, headers) => {
    const reply = await fetch(`${url}/auth/code`, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', ...headers },
    });
    return [reply.status, (await reply.json()).code];
  };
  const huge = JSON.stringify({ email: 'a'.repeat(100_000) });
  expect(await send(huge)).toEqual([413, 'too_large']);
  expect(await send(gzipSync(huge), { 'content-encoding': 'gzip' })).toEqual([400, 'invalid_request']);
  expect(await send('{"email":')).toEqual([400, 'invalid_request']);
  expect(await send('<a/>', { 'content-type': 'text/xml' })).toEqual([415, 'invalid_request']);
});

test('a client that labels every request as JSON can still send one without a body', async () => {
  const member = await (await serverWith()).signIn();
  expect(
    (await member.post('/auth/sign-out', undefined, { 'content-type': 'application/json' })).status,
  ).toBe(204);
});

test('a wrong parameter is named, in the language of the request', async () => {
  const { guest } = await serverWith();
  expect((await guest.get('/incidents', { limit: 9000 })).body.message).toMatch(/^limit: .*500/);
  const reversed = await guest.get(
    '/incidents',
    { from: '2020-01-02', to: '2020-01-01' },
    { 'accept-language': 'ja' },
  );
  expect(reversed.body.message).toBe('開始日が終了日より後になっています。');
  expect((await guest.get('/incidents', { cursor: 'made-up' })).body.message).toContain('nextCursor');
  expect((await guest.get('/incidents/%E0%A4%A')).body.code).toBe('invalid_request');
});

test.each([
  ['is ignored by default', {}, 429],
  ['counts once the operator trusts the proxy', { TRUSTED_PROXIES: '127.0.0.1' }, 200],
])("a proxy's word on the client's address %s", async (_case, env, third) => {
  const { guest } = await serverWith({ RATE_LIMIT_PER_MINUTE: '2', ...env });
  const statuses = [];
  for (const client of [1, 1, 2, 1]) {
    statuses.push(
      (await guest.get('/categories', undefined, { 'x-forwarded-for': `192.0.2.${client}` })).status,
    );
  }
  expect(statuses).toEqual([200, 200, third, 429]);
});
