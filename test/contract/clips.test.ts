import { clipSchema } from '@machiakari/core/api/clips';
import { DAY_MS, SECOND_MS } from '@machiakari/core/time';
import { expect, test } from 'vitest';
import { onBothBackends } from './backends';

const idsOf = ({ body }) => body.items.map((clip) => clip.incidentId);

onBothBackends((api) => {
  test('clips are listed newest first with their incidents, page by page, and only to their owner', async () => {
    const [member, other] = [await api.signIn(), await api.signIn()];
    const [a, b, c] = await api.publish([{}, {}, { title: '最後のクリップ' }]);
    for (const id of [b, a, c]) {
      expect((await member.put(`/clips/${id}`)).status).toBe(204);
      api.advance(SECOND_MS);
    }

    const first = await member.get('/clips', { limit: 2 });
    const rest = await member.get('/clips', { limit: 2, cursor: first.body.nextCursor });
    expect([idsOf(first), idsOf(rest), rest.body.nextCursor]).toEqual([[c, a], [b], null]);
    expect(clipSchema.parse(first.body.items[0])).toMatchObject({
      userId: member.id,
      incident: { id: c, title: '最後のクリップ' },
    });

    await other.delete(`/clips/${a}`);
    expect(idsOf(await other.get('/clips'))).toEqual([]);
    expect(idsOf(await member.get('/clips'))).toContain(a);
    expect((await api.guest.get('/clips')).status).toBe(401);
  });

  test('clipping or removing twice is the same as once', async () => {
    const member = await api.signIn();
    const [id] = await api.publish([{}]);
    await member.put(`/clips/${id}`);
    const once = await member.get('/clips');
    api.advance(SECOND_MS);
    await member.put(`/clips/${id}`);
    expect((await member.get('/clips')).body).toEqual(once.body);

    for (const removed of [id, id, 'no-such-id'])
      expect((await member.delete(`/clips/${removed}`)).status).toBe(204);
    expect(idsOf(await member.get('/clips'))).toEqual([]);
  });

  test('a clip keeps the time at which it was made, unless that is in the future', async () => {
    const member = await api.signIn();
    const [fast, plain, earlier] = await api.publish([{}, {}, {}]);
    await member.put(`/clips/${fast}`, { createdAt: new Date(Date.now() + DAY_MS).toISOString() });
    api.advance(SECOND_MS);
    await member.put(`/clips/${plain}`);
    await member.put(`/clips/${earlier}`, { createdAt: '2024-06-06T09:00:00.000Z' });
    expect(idsOf(await member.get('/clips'))).toEqual([plain, fast, earlier]);
    expect((await member.put(`/clips/${plain}`, { createdAt: 'yesterday' })).status).toBe(400);
  });

  test('the clip of a withdrawn incident stays without it and can be removed, but not made again', async () => {
    const member = await api.signIn();
    const [id] = await api.publish([{ id: 'mistake' }]);
    await member.put(`/clips/${id}`);
    await api.publish([{ id: 'mistake', withdrawn: true }]);
    expect((await member.get('/clips')).body.items).toMatchObject([{ incidentId: id, incident: null }]);

    await member.delete(`/clips/${id}`);
    for (const missing of [id, '999999', 'no-such-id'])
      expect(await member.put(`/clips/${missing}`)).toMatchObject({
        status: 404,
        body: { code: 'not_found' },
      });
    expect(idsOf(await member.get('/clips'))).toEqual([]);
  });
});
