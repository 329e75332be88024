import { LIMITS } from '@machiakari/core/limits';
import { expect, onTestFinished, test } from 'vitest';
import { storeClips } from '../../support/clips';
import { storeIncidents } from '../../support/incidents';
import { startTestServer } from '../../support/server';

test('parallel requests fill the last places and never pass 1,000 clips', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const member = await server.signIn();
  const ids = await storeIncidents(server, Array(LIMITS.clips + 27).fill({}));
  const racing = ids.splice(LIMITS.clips - 3);
  await storeClips(server, member, ids);

  const replies = await Promise.all(racing.map((id) => member.put(`/clips/${id}`)));
  const refused = racing.filter((_id, position) => replies[position].status === 409);
  expect(replies.filter(({ status }) => status === 204)).toHaveLength(3);
  expect(refused).toHaveLength(27);

  const first = (await member.get('/clips', { limit: 500 })).body;
  const second = (await member.get('/clips', { limit: 500, cursor: first.nextCursor })).body;
  expect(new Set([...first.items, ...second.items].map((clip) => clip.incidentId)).size).toBe(LIMITS.clips);
  expect(second.nextCursor).toBeNull();

  expect((await member.put(`/clips/${ids[0]}`)).status).toBe(204);
  expect((await member.put(`/clips/${refused[0]}`)).body.message).toContain('up to 1,000 clips');
  await member.delete(`/clips/${ids[0]}`);
  expect((await member.put(`/clips/${refused[0]}`)).status).toBe(204);
});
