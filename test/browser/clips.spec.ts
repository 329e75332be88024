import { storeClips } from '../support/clips';
import { storeIncidents } from '../support/incidents';
import { expect, expectAccessible, test } from './support/fixtures';

const clipsOf = (member) => async () =>
  (await member.get('/clips')).body.items.map((clip) => clip.incidentId);

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 8: a clip is listed and opens from the cache after a restart offline', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn();
  const [id] = await storeIncidents(server, [{ summary: '自転車の男がかばんを奪いました。' }]);
  await app.open(`/incident/${id}`, { member });
  await page.getByRole('button', { name: 'Clip', exact: true }).click();
  await expect.poll(clipsOf(member)).toEqual([id]);

  await app.goOffline();
  await app.open('/clips');
  await expect(page.getByText('showing saved data')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Snatch theft/ }).click();
  await expect(page.getByText('自転車の男がかばんを奪いました。')).toBeVisible();

  await page.getByRole('button', { name: 'Unclip' }).click();
  await expect(page.getByRole('button', { name: 'Clip', exact: true })).toBeVisible();
  await app.open('/clips');
  await expect(page.getByText('Clip incidents to keep them here.')).toBeVisible();
  await app.goOnline();
  await expect.poll(clipsOf(member)).toEqual([]);
});

test('a swipe or the keyboard removes a clip, Undo brings it back, and a withdrawn one says so', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn();
  const [gone, theft, fire] = await storeIncidents(server, [
    { status: 'withdrawn' },
    { category: 'theft' },
    { category: 'fire' },
  ]);
  await storeClips(server, member, [gone, theft, fire]);
  await app.open('/clips', { member });
  await expect(page.getByText('no longer available')).toBeVisible();
  await expectAccessible(page);

  await swipeLeft(page, page.getByRole('button', { name: /^Theft/ }));
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('3 clips')).toBeVisible();
  await expect(page).toHaveURL(/\/clips$/);

  await page.getByRole('button', { name: 'Remove clip: Fire' }).press('Enter');
  await expect.poll(clipsOf(member)).toEqual([theft, gone]);
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('1 clip,')).toBeVisible();
  await swipeLeft(page, page.getByRole('button', { name: /^Theft/ }));
  await expect.poll(clipsOf(member)).toEqual([]);
});
