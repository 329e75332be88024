import { presentIncident, selectIncidents } from '@machiakari/server/incidents/rows';
import { runSource } from '@machiakari/server/sources/run';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from '../../support/server';
import { addTestTowns } from '../../support/towns';
import { minute } from '../jma/telegrams';
import { startPublisher } from '../../support/publisher-site';

const CLEARED = [
  'source_schedules',
  'incidents',
  'bulletin_ledger',
  'jma_warning_reports',
  'jma_quake_reports',
];

/** For a test file: a server whose clock stands at 10 September 2026, 12:00, and a fresh publisher for each test. */
export function setUpSources(duties = ['api']) {
  let now = minute(180);
  const scene = {
    server: undefined,
    site: undefined,
    advance: (ms) => void (now = new Date(now.getTime() + ms)),
    run: (id, options) => runSource(scene.server.services, id, options),
    incidents: async () =>
      (await selectIncidents(scene.server.db).orderBy('dated_at', 'desc').execute()).map(presentIncident),
    health: async () => (await scene.server.guest.get('/health')).body.sources,
    /** The paths asked for since this was last called. */
    asked: () => scene.site.requests.splice(0).map(({ path }) => path),
  };
  beforeAll(async () => {
    scene.server = await startTestServer({ duties, clock: () => now });
    await addTestTowns(scene.server);
  });
  beforeEach(async () => {
    now = minute(180);
    scene.site = await startPublisher();
  });
  afterEach(async () => {
    for (const table of CLEARED) await scene.server.db.deleteFrom(table).execute();
    scene.site.close();
  });
  afterAll(() => scene.server.stop());
  return scene;
}
