import { startWorker } from '@machiakari/server/worker';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startServerProcess } from '../../support/processes';
import { publish } from '../../support/publish';
import { startTestServer } from '../../support/server';
import { saveWatch, unseenCounts } from '../../support/watches';
import { bearsOn, startPublisher } from '../../support/publisher-site';

const BEARS = bearsOn('2025-05-03');
const hang = (response) => response.write('目撃日');

let server, site;
const workers = [];
const addWorker = async () => void workers.push(await startWorker(server.services));
const stopWorkers = () => Promise.all(workers.splice(0).map((worker) => worker.stop()));
const sightings = async () =>
  (await server.guest.get('/incidents', { categories: 'animal_sighting' })).body.items;

beforeEach(async () => {
  [server, site] = await Promise.all([startTestServer({ duties: ['api'] }), startPublisher()]);
});
afterEach(async () => {
  await stopWorkers();
  site.close();
  await server.stop();
});

test('more hanging sources than job slots hold up no other source, no alert and no shutdown', async () => {
  for (const id of ['a', 'b', 'c', 'd', 'e', 'f']) await site.addTable(server, id, hang);
  await site.addTable(server, 'working', BEARS);
  const member = await server.signIn();
  await saveWatch(member);
  await addWorker();
  await expect.poll(() => site.requests).toHaveLength(7);
  await expect.poll(sightings).toHaveLength(1);
  await publish(server, [{}]);
  await expect.poll(() => unseenCounts(member)).toEqual([1]);

  await stopWorkers();
  const left = await server.db
    .selectFrom('source_schedules')
    .select(['lease', 'failure'])
    .distinct()
    .execute();
  expect(left).toEqual([{ lease: null, failure: null }]);
});

test("a killed worker's source is taken up within a minute, by one of two others", async () => {
  await site.addTable(server, 'bears', hang);
  const doomed = await startServerProcess(server.env, 'worker');
  try {
    await expect.poll(() => site.requests).toHaveLength(1);
  } finally {
    await doomed.end('SIGKILL');
  }

  site.pages['/bears.csv'] = BEARS;
  server.advance(60_000);
  await Promise.all([addWorker(), addWorker()]);
  await expect.poll(sightings).toHaveLength(1);
  await stopWorkers();
  expect(site.requests).toHaveLength(2);
});
