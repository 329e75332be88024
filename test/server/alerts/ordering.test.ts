import { matchImport, unmatchedImports } from '@machiakari/server/alerts/match-import';
import { expect, test } from 'vitest';
import { storeIncidents } from '../../support/incidents';
import { publish } from '../../support/publish';
import { kmFromHome, saveWatch } from '../../support/watches';
import { alertingScene, holding, matchWaiting, someoneIsBlocked } from './support';

const scene = alertingScene({ duties: ['api'] });

test('an import that began first and commits after a poll and an opening is delivered and unseen', async () => {
  const { server, member, poll } = scene;
  const { id } = await saveWatch(member);
  const release = await holding(server, `insert into sources (name) values ('slow')`);
  const slow = storeIncidents(server, [{}], 'slow');
  await someoneIsBlocked(server);

  const quick = await storeIncidents(server, [{}]);
  await matchWaiting(server);
  expect((await poll()).ids).toEqual(quick);
  await member.post(`/watches/${id}/seen`);

  await release();
  const ids = await slow;
  await matchWaiting(server);
  expect(await poll()).toMatchObject({ ids, alerts: [{ incidentId: ids[0] }], badge: 1 });
});

test('matching that is held up delays no other import’s, and is delivered after the poll that missed it', async () => {
  const { server, member, poll } = scene;
  const other = await server.signIn();
  await saveWatch(member, { categories: [] });
  await saveWatch(other, { categories: ['fire'] });
  const release = await holding(server, `select from users where id = '${other.id}' for update`);
  const slow = await publish(server, [{ category: 'fire' }]);
  const matching = matchWaiting(server);
  await someoneIsBlocked(server);

  const quick = await publish(server, [{}]);
  await matchWaiting(server);
  expect((await poll()).ids).toEqual(quick);
  await release();
  await matching;
  expect(await poll()).toMatchObject({ ids: slow, alerts: [{ incidentId: slow[0] }] });
});

test.each(['oldest', 'newest'])(
  'incidents that change again before they are matched, %s import first, are told as they now are',
  async (first) => {
    const { server, member, poll } = scene;
    await saveWatch(member);
    const ids = await publish(server, [
      { id: 'reworded' },
      { id: 'arrives', ...kmFromHome(5) },
      { id: 'leaves' },
      { id: 'withdrawn' },
    ]);
    await publish(server, [
      { id: 'reworded', title: '続報' },
      { id: 'arrives' },
      { id: 'leaves', ...kmFromHome(5) },
      { id: 'withdrawn', withdrawn: true },
    ]);
    const imports = await unmatchedImports(server.db);
    for (const id of first === 'oldest' ? imports : imports.reverse()) await matchImport(server.services, id);
    const page = await poll();
    expect(page.ids.sort()).toEqual(ids.slice(0, 2).sort());
    expect(page).toMatchObject({ titles: ['Snatch theft', 'Snatch theft'], badge: 2 });
  },
);

test('a watch that is saved between an import and its matching hears nothing of it', async () => {
  await publish(scene.server, [{}]);
  await saveWatch(scene.member);
  await matchWaiting(scene.server);
  expect(await scene.poll()).toMatchObject({ ids: [], badge: 0 });
});
