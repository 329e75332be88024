import { DAY_MS, jstDay } from '@machiakari/core/time';
import { importFile } from '@machiakari/server/ingest/import-file';
import { bearsOn, startPublisher } from '../support/publisher-site';
import { ROOT } from '../support/processes';
import { expect, expectAccessible, test } from './support/fixtures';

test('a guest sees who covers an area, how fresh that is, and what nobody reports', async ({
  app,
  page,
  server,
}) => {
  await importFile(server.services, `${ROOT}/test/fixtures/tables/theft.csv`, { withoutTowns: true });
  const site = await startPublisher();
  await site.addTable(server, 'fresh', bearsOn(jstDay(Date.now() - DAY_MS)));
  await site.addTable(server, 'quiet', bearsOn('2025-05-03'));
  await site.addTable(server, 'broken', '<html></html>');
  const states = async () => (await server.guest.get('/health')).body.sources.map(({ state }) => state);
  await expect.poll(states, { timeout: 30_000 }).toEqual(['failing', 'current', 'stale']);
  site.close();
  const card = (name) => page.getByRole('group', { name, exact: true });

  await app.open('/me');
  await page.getByRole('button', { name: /^Sources/ }).click();
  await expect(page.getByText('1 of 27 categories has a current source in some area')).toBeVisible();
  await expect(card('Tokyo police: theft data')).toContainText(
    /Tokyo · Published once a year.*Past records only.*2019/,
  );
  await expect(card('Only in some areas').getByRole('listitem')).toHaveText(['Animal sighting']);
  await expect(card('No current source').getByRole('listitem')).toHaveText(['Snatch theft']);
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Area to check' }).fill('北杜市');
  await page.getByRole('button', { name: 'Hokuto Yamanashi' }).click();
  await expect(page.getByText('1 of 27 categories has a current source here')).toBeVisible();
  await page.reload();
  await expect(card('fresh')).toContainText('Up to date');
  await expect(card('quiet')).toContainText(/Stale.*Recent incidents may be missing.*3 May 2025/);
  await expect(card('broken')).toContainText('Not reaching us');
  await expect(card('Tokyo police: theft data')).toBeHidden();
  await expect(card('No source at all').getByRole('listitem')).toHaveCount(26);

  await page.getByRole('button', { name: /^Clear/ }).click();
  await expect(card('Tokyo police: theft data')).toBeVisible();
});

test('an area without sources is not called safe, and the screen recovers from being offline', async ({
  app,
  page,
}) => {
  await app.goOffline();
  await app.open('/sources?lat=26.2124&lng=127.6792');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('Naha, Okinawa')).toBeVisible();
  await expect(page.getByText('An empty map does not mean that it is safe.')).toBeVisible();
  await expectAccessible(page);
});
