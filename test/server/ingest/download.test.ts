import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { download } from '@machiakari/server/ingest/files/download';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ANSWERS = {
  '/echo': async (request, response) =>
    response
      .writeHead(200, { etag: '"1"', 'set-cookie': 'a=b' })
      .end(`${request.method} ${request.headers.cookie} ${await text(request)}`),
  '/busy': (_, response) => response.writeHead(429, { 'retry-after': '120' }).end('later'),
  '/cut': (_, response) =>
    response.writeHead(200, { 'content-length': 100 }).write('half', () => response.destroy()),
  '/stalled': (_, response) => response.write('half'),
  '/dropped': (_, response) => response.destroy(),
  '/large': (_, response) => response.writeHead(200, { 'content-length': 1e6 }).write('a'),
  '/swelling': (_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(1e5))),
};

const publisher = createServer((request, response) => ANSWERS[request.url](request, response));
const fetchFrom = (path, options) => download(`http://127.0.0.1:${publisher.address().port}${path}`, options);
beforeAll(async () => void (await once(publisher.listen(0, '127.0.0.1'), 'listening')));
afterAll(() => publisher.close().closeAllConnections());

test("the caller's request goes out, and the reply's headers come back", async () => {
  const { headers, body } = await fetchFrom('/echo', {
    method: 'POST',
    headers: { cookie: 'c=d' },
    body: 'format=json',
  });
  expect([headers.get('etag'), headers.getSetCookie(), await text(body)]).toEqual([
    '"1"',
    ['a=b'],
    'POST c=d format=json',
  ]);
});

test('a refusal shows its status and headers, and its body is never taken for data', async () => {
  const { status, headers, body } = await fetchFrom('/busy');
  expect([status, headers.get('retry-after')]).toEqual([429, '120']);
  await expect(text(body)).rejects.toThrow(/busy answered with HTTP status 429/);
});

test.each([
  ['/cut', {}, /cut off/],
  ['/stalled', { timeoutMs: 100 }, /time limit of 0.1 s/],
  ['/dropped', {}, /cannot be reached/],
  ['/large', { maxBytes: 1000 }, /limit of 1000 bytes/],
  ['/swelling', { maxBytes: 1000 }, /limit of 1000 bytes/],
])('a download that is %s names the cause', async (path, options, cause) => {
  await expect(fetchFrom(path, options).then(({ body }) => text(body))).rejects.toThrow(cause);
});

test('the caller can stop a download', async () => {
  const stop = new AbortController();
  const reading = text((await fetchFrom('/stalled', { signal: stop.signal })).body);
  stop.abort(new Error('shutting down'));
  await expect(reading).rejects.toThrow('shutting down');
});
