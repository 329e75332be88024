import { matchImport, unmatchedImports } from '@machiakari/server/alerts/match-import';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { publish } from '../../support/publish';
import { startTestServer } from '../../support/server';
import { startPolling } from '../../support/watches';

export const allMatched = ({ db }) => expect.poll(() => unmatchedImports(db)).toEqual([]);

/** One server for the file. Each test finds no incidents, and a new `member` whose device is ready to `poll`. */
export function alertingScene(parts = {}) {
  const scene = {
    /** Imports the records, and waits for the worker to have matched them. */
    async deliver(...records) {
      const ids = await publish(scene.server, records);
      await allMatched(scene.server);
      return ids;
    },
  };
  beforeAll(async () => void (scene.server = await startTestServer(parts)));
  afterAll(() => scene.server.stop());
  beforeEach(async () => {
    for (const table of ['users', 'incidents', 'news']) await scene.server.db.deleteFrom(table).execute();
    scene.member = await scene.server.signIn();
    scene.poll = await startPolling(scene.member);
  });
  return scene;
}

/** Does a worker's matching for a server that runs none, all at once and newest first. */
export async function matchWaiting({ db, services }) {
  await Promise.all((await unmatchedImports(db)).reverse().map((id) => matchImport(services, id)));
}

/** Keeps the locks that a statement takes, until the returned function is called. */
export async function holding({ services }, statement) {
  const client = await services.pool.connect();
  await client.query(`begin; ${statement}`);
  return (ending = 'rollback') => client.query(ending).finally(() => client.release());
}

export function someoneIsBlocked({ services }) {
  const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return expect
    .poll(async () => (await services.pool.query(blocked)).rowCount, { timeout: 60_000 })
    .toBeGreaterThan(0);
}
