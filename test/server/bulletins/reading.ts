import { readText } from '@machiakari/server/ingest/bulletins/read-text';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '../../support/server';
import { addTestTowns } from '../../support/towns';

export const jst = (time) => new Date(`${time}+09:00`);

/** Gives the test file a reader of texts, which are published on the evening of 7 June 2024 unless it says otherwise. */
export function textReader({ towns = true } = {}) {
  let server, gazetteer;
  beforeAll(async () => {
    server = await startTestServer({ duties: ['api'] });
    if (towns) await addTestTowns(server);
    gazetteer = await server.services.gazetteer();
  });
  afterAll(() => server.stop());
  return (body, more = {}) =>
    readText({ title: '', body, publishedAt: jst('2024-06-07T20:00'), ...more }, gazetteer);
}
