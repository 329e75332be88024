import { incidentSchema } from '@machiakari/core/api/incidents';
import { placeSchema } from '@machiakari/core/api/places';
import { CATEGORY_CODES } from '@machiakari/core/categories';
import { bboxAround, haversineKm, pointAway } from '@machiakari/core/geo';
import { DAY_MS } from '@machiakari/core/time';
import { expect, test } from 'vitest';
import { SHINJUKU } from '../support/incidents';
import { onBothBackends } from './backends';

const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();

onBothBackends((api) => {
  const found = async (query) => (await api.guest.get('/incidents', query)).body.items.map(({ id }) => id);

  test('incidents are filtered by place, category, days and keyword, newest first', async () => {
    const [near, far, theft, old] = await api.publish([
      { ...pointAway(SHINJUKU, 1.99, 45), occurredAt: daysAgo(1) },
      { ...pointAway(SHINJUKU, 2.01, 45), occurredAt: daysAgo(2) },
      {
        category: 'theft',
        title: '置き引き',
        summary: 'ＡＴＭの前で財布が盗まれました。',
        occurredAt: daysAgo(3),
      },
      { occurredAt: daysAgo(8) },
    ]);
    expect(await found({})).toEqual([near, far, theft, old]);
    expect(await found({ ...SHINJUKU, radiusKm: 2 })).toEqual([near, theft, old]);
    expect(await found({ bbox: bboxAround(SHINJUKU, 1) })).toEqual([theft, old]);
    expect(await found({ categories: 'theft,fire' })).toEqual([theft]);
    expect(await found({ days: 7 })).toEqual([near, far, theft]);
    expect(await found({ q: 'atm\u3000財布' })).toEqual([theft]);
    expect(await found({ q: '%' })).toEqual([]);
    expect(await found({ bbox: '', categories: '', days: '', q: '' })).toHaveLength(4);
  });

  test('from and to are whole days in Japan', async () => {
    const times = [
      '2019-12-31T15:00:00.000Z',
      '2019-12-31T14:59:00.000Z',
      '2018-12-31T15:00:00.000Z',
      '2018-12-31T14:59:00.000Z',
    ];
    const ids = await api.publish(times.map((occurredAt) => ({ occurredAt })));
    expect(await found({ from: '2019-01-01', to: '2019-12-31' })).toEqual(ids.slice(1, 3));
  });

  test('pages hold each incident once, also when they share a time', async () => {
    const ids = await api.publish(Array(5).fill({ occurredAt: daysAgo(1) }));
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await api.guest.get('/incidents', { limit: 2, cursor });
      seen.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
    }
    expect(seen.sort()).toEqual(ids.sort());
  });

  test('a wide view gets cells whose counts add up', async () => {
    await api.publish([{}, {}, { lat: 34.5683, lng: 133.2364 }]);
    const { body } = await api.guest.get('/incidents/cells', { zoom: 5, days: 7 });
    expect(body.items.map(({ count }) => count).sort()).toEqual([1, 2]);
  });

  test('an incident is served whole until it is withdrawn', async () => {
    const [id] = await api.publish([{ id: 'a' }]);
    const { body } = await api.guest.get(`/incidents/${id}`);
    expect(incidentSchema.strict().parse(body)).toMatchObject({
      id,
      sourceName: '警視庁',
      prefecture: '東京都',
    });
    await api.publish([{ id: 'a', withdrawn: true }]);
    expect((await api.guest.get(`/incidents/${id}`)).status).toBe(404);
    expect(await found({})).toEqual([]);
  });

  test('a filter that makes no sense is refused', async () => {
    const filters = [
      { bbox: '1,2,3' },
      { lat: 35 },
      { ...SHINJUKU, radiusKm: 11 },
      { from: '2019-02-30' },
      { limit: 501 },
      { q: '\0' },
    ];
    for (const filter of filters) {
      expect(await api.guest.get('/incidents', filter)).toMatchObject({
        status: 400,
        body: { code: 'invalid_request' },
      });
    }
  });

  test('the 27 categories come in order', async () => {
    const codes = (await api.guest.get('/categories')).body.items.map(({ code }) => code);
    expect(codes).toEqual(CATEGORY_CODES);
    expect(codes).toHaveLength(27);
  });

  test('place search finds a station, and offers both cities of one name', async () => {
    const search = async (q) =>
      (await api.guest.get('/geocode', { q })).body.items.map((place) => placeSchema.parse(place));
    expect(haversineKm((await search('新宿駅'))[0], SHINJUKU)).toBeLessThan(0.4);
    expect((await search('府中市')).slice(0, 2).map(({ prefecture }) => prefecture)).toEqual([
      '東京都',
      '広島県',
    ]);
  });
});
