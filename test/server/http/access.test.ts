import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SHINJUKU, storeIncidents } from '../../support/incidents';
import { addPost, formOf, gatherFlags } from '../../support/posts';
import { startTestServer } from '../../support/server';
import { HOME, saveWatch } from '../../support/watches';

const HERE = `lat=${SHINJUKU.lat}&lng=${SHINJUKU.lng}`;
const address = () => ({ email: `${randomUUID()}@example.jp` });
const wrongCode = () => ({ ...address(), code: '000000' });
const postForm = () =>
  formOf({
    id: randomUUID(),
    type: 'unsafe_place',
    note: 'No street lights here',
    ...SHINJUKU,
    confirmed: true,
  });

/** The status that a guest, another member and a moderator get. What stands in braces belongs to somebody else. */
const ROUTES = [
  ['GET /health', 200, 200, 200],
  ['GET /operator', 200, 200, 200],
  ['POST /auth/code', 200, 200, 200, address],
  ['POST /auth/verify', 400, 400, 400, wrongCode],
  ['POST /auth/sign-out', 401, 204, 204],
  ['GET /me', 401, 200, 200],
  ['PATCH /me', 401, 200, 200, () => ({ language: 'ja' })],
  ['DELETE /me', 401, 204, 204],
  ['GET /me/export', 401, 200, 200],
  ['GET /incidents', 200, 200, 200],
  ['GET /incidents/cells?zoom=5', 200, 200, 200],
  ['GET /incidents/{incident}', 200, 200, 200],
  ['GET /categories', 200, 200, 200],
  ['GET /statistics.json', 200, 200, 200],
  ['GET /statistics.csv', 200, 200, 200],
  [`GET /sources?${HERE}`, 200, 200, 200],
  ['GET /geocode?q=新宿', 200, 200, 200],
  [`GET /geocode/reverse?${HERE}`, 200, 200, 200],
  ['GET /map/style.json', 200, 200, 200],
  ['GET /map/tiles/{5}/{28}/{12}', 200, 200, 200],
  ['GET /watches', 401, 200, 200],
  ['POST /watches', 401, 201, 201, () => HOME],
  ['GET /watches/{watch}', 401, 404, 404],
  ['PUT /watches/{watch}', 401, 404, 404, () => HOME],
  ['DELETE /watches/{watch}', 401, 404, 404],
  ['GET /watches/{watch}/incidents', 401, 404, 404],
  ['POST /watches/{watch}/seen', 401, 404, 404],
  ['GET /notifications', 401, 200, 200],
  ['POST /notifications/read', 401, 204, 204, () => ({ incidentId: '1' })],
  ['POST /devices', 401, 204, 204, () => ({ deviceId: randomUUID() })],
  ['GET /alert-settings', 401, 200, 200],
  ['PATCH /alert-settings', 401, 200, 200, () => ({ timeZone: 'Asia/Tokyo' })],
  ['POST /alert-address/code', 401, 200, 200, address],
  ['POST /alert-address/verify', 401, 400, 400, wrongCode],
  ['GET /clips', 401, 200, 200],
  ['PUT /clips/{incident}', 401, 204, 204],
  ['DELETE /clips/{incident}', 401, 204, 204],
  ['GET /posts?bbox=139,35,140,36', 200, 200, 200],
  ['POST /posts', 401, 201, 201, postForm],
  ['GET /posts/{post}', 200, 200, 200],
  ['GET /posts/{pendingPost}', 404, 404, 200],
  ['PUT /posts/{post}', 401, 404, 404, postForm],
  ['DELETE /posts/{post}', 401, 404, 404],
  ['GET /photos/{photo}', 200, 200, 200],
  ['GET /photos/{pendingPhoto}', 404, 404, 200],
  ['GET /me/posts', 401, 200, 200],
  ['GET /me/standing', 401, 200, 200],
  ['POST /posts/{post}/flags', 401, 204, 204, () => ({ reason: 'false' })],
  ['POST /posts/{post}/block', 401, 200, 200],
  ['GET /me/blocks', 401, 200, 200],
  ['DELETE /me/blocks/{block}', 401, 404, 404],
  ['GET /moderation/queue', 401, 403, 200],
  ['GET /moderation/queue/size', 401, 403, 200],
  ['GET /moderation/log', 401, 403, 200],
  ['GET /moderation/suspensions', 401, 403, 200],
  ['POST /moderation/{pendingPost}/hide', 401, 403, 204],
  ['POST /moderation/{pendingPost}/restore', 401, 403, 204],
  ['POST /moderation/{pendingPost}/suspend', 401, 403, 204],
  ['POST /moderation/{suspension}/lift', 401, 403, 204],
];

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function pendingPost(owner) {
  const post = await addPost(owner);
  await gatherFlags(server, post);
  return post;
}
const photoName = ({ photoPath }) => photoPath.split('/').at(-1);

const BELONGINGS = {
  incident: async () => (await storeIncidents(server, [{}]))[0],
  watch: async (owner) => (await saveWatch(owner)).id,
  post: async (owner) => (await addPost(owner)).id,
  photo: async (owner) => photoName(await addPost(owner)),
  pendingPost: async (owner) => (await pendingPost(owner)).id,
  pendingPhoto: async (owner) => photoName(await pendingPost(owner)),
  block: async (owner) =>
    (await owner.post(`/posts/${(await addPost(await server.signIn())).id}/block`)).body.id,
  async suspension(owner, moderator) {
    await moderator.post(`/moderation/${(await pendingPost(owner)).id}/suspend`);
    return (await moderator.get('/moderation/suspensions')).body.items[0].id;
  },
};

test.each(ROUTES)('%s: guest %i, another member %i, moderator %i', async (route, ...rest) => {
  const [owner, member, moderator] = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.signInModerator(),
  ]);
  await saveWatch(owner, { name: 'My secret address' });
  const [method, pattern] = route.split(' ');
  const belonging = await BELONGINGS[/{(\w+)}/.exec(pattern)?.[1]]?.(owner, moderator);
  const path = pattern.replace(/{(\w+)}/g, (_whole, literal) => belonging ?? literal);

  const replies = [];
  for (const caller of [server.guest, member, moderator])
    replies.push(await caller[method.toLowerCase()](path, rest[3]?.()));
  expect(replies.map(({ status }) => status)).toEqual(rest.slice(0, 3));
  for (const secret of [owner.id, owner.email, 'My secret address'])
    expect(JSON.stringify(replies)).not.toContain(secret);
});

test('no cache may keep the reply to a request with a token, even on an open route', async () => {
  const { headers } = await (await server.signIn()).get(`/incidents?${HERE}&radiusKm=1`);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the table holds every route of the API', async () => {
  const shape = (route) => route.replace(/\?.*/, '').replace(/{\w+}/g, '{}');
  const { paths } = (await server.guest.get('/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => shape(`${method.toUpperCase()} ${path}`)),
  );
  expect(new Set(ROUTES.map(([route]) => shape(route)))).toEqual(new Set(served));
});

test.each(['/terms', '/privacy', '/statistics', '/account/delete'])(
  'the page %s is open to a guest',
  async (path) => {
    expect(await server.guest.get(path)).toMatchObject({
      status: 200,
      body: expect.stringContaining('<h1>'),
    });
  },
);
