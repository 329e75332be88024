import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { EXTENT, project } from '@machiakari/server/places/map/tile';
import Pbf from 'pbf';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../support/server';
import { addTestTowns } from '../../support/towns';

const SHINJUKU = { lat: 35.69, lng: 139.695 };

let server;

beforeAll(async () => void (server = await startTestServer({ duties: ['api'] })));
afterAll(() => server.stop());

const tilesUrl = async () => (await server.guest.get('/map/style.json')).body.sources.base.tiles[0];

/** One layer of the tile that holds a point, and where in that tile the point is. */
async function layerAt(name, z, point) {
  const pixel = project({ z, x: 0, y: 0 }, point);
  const [x, y] = pixel.map((units) => Math.floor(units / EXTENT));
  const { body } = await server.guest.get((await tilesUrl()).replace('{z}/{x}/{y}', `${z}/${x}/${y}`));
  const layer = new VectorTile(new Pbf(body)).layers[name];
  const features = Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
  return { features, x: pixel[0] % EXTENT, y: pixel[1] % EXTENT };
}

async function isAtSea(point) {
  const { features, x, y } = await layerAt('sea', 13, point);
  const sides = features
    .flatMap((sea) => sea.loadGeometry())
    .flatMap((ring) => ring.slice(1).map((to, index) => [ring[index], to]));
  const crossed = sides.filter(
    ([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y),
  );
  return crossed.length % 2 === 1;
}

const labelsAt = async (z, language = 'ja') =>
  (await layerAt('labels', z, SHINJUKU)).features.map(({ properties }) => properties[language]);

it.each([
  ['light', 'ja'],
  ['dark', 'en'],
])('serves a valid %s style in %s that loads nothing from another host', async (theme, language) => {
  const { body: style } = await server.guest.get('/map/style.json', { theme, language });

  expect(validateStyleMin(style)).toEqual([]);
  expect([style.glyphs, style.sprite]).toEqual([undefined, undefined]);
  expect(Object.values(style.sources).map(({ tiles }) => new URL(tiles[0]).origin)).toEqual([server.url]);
  expect(style.layers.at(-1).layout['text-field']).toEqual(['get', language]);
});

it('names finer places as the map zooms in, and towns once they are imported', async () => {
  expect(await labelsAt(4)).toContain('東京都');
  expect(await labelsAt(4)).not.toContain('新宿区');
  expect(await labelsAt(10, 'en')).toEqual(expect.arrayContaining(['Shinjuku', 'Shinjuku Sta.']));

  const before = await tilesUrl();
  await addTestTowns(server);
  expect(await tilesUrl()).not.toBe(before);
  expect(await labelsAt(13)).toContain('西新宿2丁目');
});

it('draws the bay as sea and its waterfront as land', async () => {
  expect(await isAtSea({ lat: 35.55, lng: 139.9 })).toBe(true);
  expect(await isAtSea({ lat: 35.6228, lng: 139.7508 })).toBe(false);
  expect(await isAtSea(SHINJUKU)).toBe(false);
});

it('refuses tiles that are off the map or too deep', async () => {
  expect((await server.guest.get('/map/tiles/2/4/0')).status).toBe(404);
  expect((await server.guest.get('/map/tiles/14/0/0')).status).toBe(400);
});

it("packs tiles, lets browsers keep them, and counts them apart from the API's requests", async () => {
  const strict = await startTestServer({ duties: ['api'], env: { RATE_LIMIT_PER_MINUTE: '2' } });
  onTestFinished(strict.stop);
  for (let count = 0; count < 4; count++) {
    const { headers } = await strict.guest.get('/map/tiles/4/14/6');
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'public, max-age=86400',
      'content-encoding': 'gzip',
    });
  }

  expect((await strict.guest.get('/map/tiles/4/14/6')).status).toBe(429);
  expect((await strict.guest.get('/categories')).status).toBe(200);
});

it("leads to the operator's own style where one is set", async () => {
  const MAP_STYLE_URL = 'https://maps.example/style.json';
  const own = await startTestServer({ duties: ['api'], env: { MAP_STYLE_URL } });
  onTestFinished(own.stop);

  const { status, headers } = await own.guest.get('/map/style.json');
  expect([status, headers.get('location')]).toEqual([302, MAP_STYLE_URL]);
});
