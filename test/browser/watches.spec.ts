import { publish } from '../support/publish';
import { kmFromHome, saveWatch } from '../support/watches';
import { expect, expectAccessible, test } from './support/fixtures';

const banners = (page) => page.getByRole('log', { name: 'Alerts' });

test('acceptance 4, 5 and 6: a saved search alerts for its matches and for nothing else', async ({
  app,
  page,
  server,
}) => {
  const press = (name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
  await app.open('/watches', { member: await server.signIn() });
  await expect(page.getByText('Save a search to watch an area')).toBeVisible();
  await press('Search');
  await page.getByRole('textbox', { name: 'Place' }).fill('新宿駅');
  await page
    .getByRole('button', { name: /^Shinjuku Station/ })
    .first()
    .click();
  await press('2 km', 'radio');
  await press('Categories: All categories');
  await press('Snatch theft', 'checkbox');
  await press('Done');
  await press('Save as watch');
  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await expect(page.getByRole('radio', { name: 'Immediate push' })).toBeChecked();
  await expectAccessible(page);
  await press('Save');
  const watch = page.getByRole('button', { name: /^Home/ });
  await expect(watch).toHaveAccessibleName(/0 new.*2\skm.*Immediate push.*Snatch theft/);

  // The two that miss go first, so that the match's alert shows that they have been dealt with.
  await publish(server, [{ ...kmFromHome(1.5), category: 'theft' }, kmFromHome(2.5)]);
  const [id] = await publish(server, [kmFromHome(1.5)]);
  await expect(banners(page).getByRole('button', { name: /Home area/ })).toHaveText([/^Snatch theft/]);
  await press('Dismiss');
  await expect(watch).toHaveAccessibleName(/^Home 1 new/);
  await expectAccessible(page);

  await app.tab('Inbox, 1 new').click();
  const row = page.getByRole('button', { name: /Snatch theft/ });
  await expect(row).toHaveAccessibleName(/Unread/);
  await expectAccessible(page);
  await row.click();
  await expect(page).toHaveURL(new RegExp(`/incident/${id}$`));
  await press('Close');
  await expect(page.getByText('Nothing unread')).toBeVisible();
});

test('acceptance 7: badge mode counts without an alert, and opening the watch resets it', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn();
  await saveWatch(member, { notifyMode: 'badge' });
  await app.open('/watches', { member });
  await expect(page.getByText('0 new')).toBeVisible();
  await publish(server, [{}]);
  await expect(page.getByRole('img', { name: 'App badge: 1' })).toBeVisible();
  expect(await banners(page).textContent()).toBe('');

  await page.getByRole('button', { name: /^Home 1 new/ }).click();
  await expect(page.getByRole('button', { name: /New Snatch theft/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'App badge' })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('0 new')).toBeVisible();
});

test('the editor’s presets keep fraud quiet and let city-wide notices in, and a relative’s watch hears fraud', async ({
  app,
  page,
  server,
}) => {
  const kofuHills = { lat: 35.72, lng: 138.58 };
  const member = await server.signIn();
  await app.open(`/watch/new?${new URLSearchParams({ ...kofuHills, radiusKm: 1, name: 'Cabin' })}`, {
    member,
  });
  await expect(page.getByRole('button', { name: 'Quiet categories: Fraud' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'City-wide notices' })).toBeChecked();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForResponse(/notifications\?since=/);

  await publish(server, [
    { ...kofuHills, category: 'fraud' },
    { address: '山梨県甲府市', category: 'weather_disaster' },
  ]);
  await expect(banners(page).getByRole('button', { name: /Cabin area/ })).toHaveText([/^Weather/]);
  await expect(app.tab('Inbox, 2 new')).toBeVisible();

  await app.open(`/watch/new?${new URLSearchParams(kofuHills)}`);
  await page.getByRole('radio', { name: 'A relative far away' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('2 of 20 used')).toBeVisible();
  await publish(server, [{ ...kofuHills, category: 'fraud' }]);
  await expect(banners(page)).toContainText(/Fraud.*Family area/);
});

test('the editor says which categories no source reports at the centre', async ({ app, page, server }) => {
  const akita = { lat: 39.72, lng: 140.1 };
  await publish(server, [{ ...akita, category: 'animal_sighting' }]);
  await app.open(`/watch/new?${new URLSearchParams(akita)}`, { member: await server.signIn() });
  await page.getByRole('radio', { name: 'My child' }).click();
  await expect(page.getByText('9 of 10 categories have no source here')).toBeInViewport();
  await expect(page.getByText('expect no alerts for: Approach to a child')).toContainText(
    'Covered: Animal sighting.',
  );
  await expectAccessible(page);

  await app.open(`/watch/new?${new URLSearchParams({ ...akita, categories: 'animal_sighting' })}`);
  await expect(page.getByText('Each of these categories has a current source here.')).toBeVisible();
  await expect(page.getByText('no source here')).toBeHidden();
});
