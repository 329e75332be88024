import { DAY_MS } from '@machiakari/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { feedSamples } from '../../dev/server/sample-feed';
import { startTestServer } from '../support/server';

test('the sample feed fills the country, and later adds only what is new', async () => {
  const server = await startTestServer({ duties: ['api'] });
  onTestFinished(server.stop);
  const distinct = async (column) =>
    (await server.db.selectFrom('incidents').select(column).distinct().execute()).length;

  const first = await feedSamples(server.services);
  expect(first).toMatchObject({ added: first.read, rejected: 0 });
  expect(await Promise.all(['category', 'location_precision', 'prefecture'].map(distinct))).toEqual([
    27, 3, 47,
  ]);
  expect((await server.guest.get('/incidents', { days: 2 })).body.items[0].sourceName).toContain('sample');

  server.advance(DAY_MS);
  const next = await feedSamples(server.services);
  expect(next.updated).toBe(0);
  expect(next.added).toBeGreaterThan(50);
  expect(next.added).toBeLessThan(150);
});
