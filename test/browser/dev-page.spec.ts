import { serveDevPage } from '../../dev/server/dev-page/serve';
import { saveWatch, unseenCounts } from '../support/watches';
import { expect, test } from './support/fixtures';

test('the dev page shows a code as its mail arrives, and inserts incidents at a distance from a watch', async ({
  page,
  server,
}) => {
  const member = await server.signIn();
  await saveWatch(member);
  const site = await serveDevPage({ ...server, appUrl: process.env.APP_URL }, 0);
  await page.goto(site.url);
  await expect(page.getByText('moderator@machiakari.test')).toBeVisible();

  await server.guest.post('/auth/code', { email: 'member@machiakari.test' });
  await expect(page.getByText(server.mail.codeFor('member@machiakari.test'), { exact: true })).toBeVisible();

  for (const km of ['2.5', '1.5']) {
    await page.getByLabel('Distance from its centre').fill(km);
    await page.getByRole('button', { name: 'Insert' }).click();
    await expect(page.getByRole('status')).toContainText(`Added 1 of 1: Snatch theft, ${km} km`);
  }
  await expect.poll(() => unseenCounts(member)).toEqual([1]);
  await site.close();
});
