import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { feedRecord } from '../../support/feed-record';
import { admin, spawnProgram } from '../../support/processes';
import { publish } from '../../support/publish';
import { saveWatch } from '../../support/watches';
import { alertingScene, allMatched, holding, someoneIsBlocked } from './support';

vi.setConfig({ testTimeout: 180_000 });

const scene = alertingScene({ duties: ['api'] });
const running = new Set();
const turn = (name) => `select pg_advisory_xact_lock(hashtextextended('${name}', 0))`;

function launch(path, ...args) {
  const child = spawnProgram(path, args, { ...scene.server.env, LOG_LEVEL: 'info' });
  running.add(child);
  child.on('exit', () => running.delete(child));
  return child;
}

async function startWorker() {
  const worker = launch('server/src/main.ts', 'worker');
  await once(worker.stdout, 'data');
  return worker;
}

function kill(child) {
  child.kill('SIGKILL');
  return once(child, 'exit');
}
afterEach(() => Promise.all([...running].map(kill)));

test('an importer and then two workers, each killed in mid-work, lose and double nothing', async () => {
  const { server, member, poll } = scene;
  await saveWatch(member);
  const file = join(server.env.PHOTO_DIR, 'five.jsonl');
  await writeFile(
    file,
    Array.from({ length: 5 }, () => JSON.stringify(feedRecord({}, new Date()))).join('\n'),
  );

  async function killAt(statement, ...program) {
    const release = await holding(server, statement);
    const child = launch(...program);
    await someoneIsBlocked(server);
    await kill(child);
    await release();
    expect(await poll()).toMatchObject({ items: [], alerts: [], badge: 0 });
  }

  await killAt(turn('import-order'), 'server/src/admin.ts', 'import', file);
  expect((await admin(server, ['import', file])).code).toBe(0);
  await killAt('select from users for update', 'server/src/main.ts', 'worker');
  await killAt(turn('round-order'), 'server/src/main.ts', 'worker');

  await startWorker();
  await allMatched(server);
  expect(await poll()).toMatchObject({ titles: ['5 new in Home area'], badge: 5, unread: 5 });
});

test('two workers tell and mail each incident once, and one carries on when the other is killed', async () => {
  const { server, member, poll } = scene;
  const email = 'alerts@example.jp';
  await member.post('/alert-address/code', { email });
  const { addressProof } = (
    await member.post('/alert-address/verify', { email, code: server.mail.codeFor(email) })
  ).body;
  await saveWatch(member, { emailMode: 'instant', addressProof });

  const doomed = await startWorker();
  const release = await holding(server, turn('round-order'));
  const published = await publish(server, [{}]);
  await someoneIsBlocked(server);
  await Promise.all([startWorker(), startWorker()]);
  await kill(doomed);
  await release();

  const told = [];
  for (let round = 0; round < 30; round++) {
    published.push(...(await publish(server, [{}, {}])));
    told.push(...(await poll()).ids);
  }
  await allMatched(server);
  told.push(...(await poll()).ids);
  expect(told.sort()).toEqual(published.sort());
  const mailed = () =>
    server.mail.mails.flatMap(({ text }) => text.match(/(?<=\/incident\/)\d+/g) ?? []).sort();
  await expect.poll(mailed).toEqual(published);
});
