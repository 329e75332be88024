import { pointAway } from '@machiakari/core/geo';
import { createPost } from '@machiakari/server/posts/authoring';
import { SHINJUKU, storeIncidents } from '../support/incidents';
import { publish } from '../support/publish';
import { expect, expectAccessible, test } from './support/fixtures';

const AT_SHINJUKU = '/?lat=35.69092&lng=139.70025&zoom=15';
const SAPPORO = { lat: 43.0686, lng: 141.3508 };
const NAHA = { lat: 26.2124, lng: 127.6792 };

const pin = (page, name) => page.locator('.maplibregl-marker').getByRole('button', { name });
const param = (page, name) => Number(new URL(page.url()).searchParams.get(name));

test('acceptance 1: a new guest sees the nation under the banner, and Watches asks them to sign in', async ({
  app,
  page,
  server,
}) => {
  await publish(server, [{ ...SAPPORO, category: 'fire' }, {}, { ...NAHA, category: 'fraud' }]);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await expect(page.getByText('Public information may be days old')).toBeInViewport();
  await expect(page.getByText('Welcome to Machiakari')).toBeInViewport();
  // A trial click fails on a pin that is off the screen or under a control.
  for (const name of [/^Fire/, /^Snatch theft/, /^Fraud/]) await pin(page, name).click({ trial: true });
  await expectAccessible(page);

  await app.tab('Watches').click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('acceptance 12: with location denied, "Locate me" explains, links to Settings and leaves the map where it is', async ({
  app,
  page,
  context,
}) => {
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await app.open('/?lat=34.7&lng=135.5&zoom=12');
  await page.getByRole('button', { name: 'Locate me' }).click();
  await expect(page.getByRole('dialog', { name: 'Location is turned off' })).toBeVisible();
  await expectAccessible(page);
  const told = [];
  page.on('dialog', (dialog) => told.push(dialog.message()) && dialog.dismiss());
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect.poll(() => told.join()).toContain('Settings');
  await expect(page).toHaveURL(/lat=34.7&lng=135.5&zoom=12/);

  await context.setGeolocation({ latitude: SHINJUKU.lat, longitude: SHINJUKU.lng });
  await context.grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Locate me' }).click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
});

test('counts lead from the nation down to the hundreds of records of one town, and on to one of them', async ({
  app,
  page,
  server,
  context,
}) => {
  const theft = { category: 'theft', title: '<b>自転車盗</b>', location_precision: 'town' };
  await storeIncidents(server, Array(640).fill(theft));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await expect(page.getByRole('button', { name: 'List 640' })).toBeVisible();

  const list = page.getByRole('dialog', { name: 'In this area' });
  await expect(async () => {
    if (!page.url().includes('/spot')) await pin(page, /^640 reports/).click();
    expect(page.url()).toContain('/spot');
  }).toPass();
  await expect(list.getByText('640 reports · Last 30 days')).toBeVisible();
  await list.getByRole('button', { name: 'Show more' }).click();
  await expect(list.getByRole('button', { name: /^Theft/ })).toHaveCount(60);
  await expectAccessible(page);

  await list
    .getByRole('button', { name: /^Theft/ })
    .first()
    .click();
  const detail = page.getByRole('dialog', { name: 'Theft' });
  await expect(detail.getByText('Somewhere in Shinjuku, Tokyo')).toBeVisible();
  await expect(detail.getByText('<b>自転車盗</b>')).toBeVisible();
  await expectAccessible(page);
  await detail.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('The report and its link are copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${server.url}/app/incident/640`,
  );
});

test('on a wide window the list follows the map, the keyboard drives both, and the address keeps the view', async ({
  app,
  page,
  server,
}) => {
  await publish(server, [
    {},
    { category: 'fire', ...pointAway(SHINJUKU, 0.5, 0) },
    { category: 'theft', ...pointAway(SHINJUKU, 2.5, 270) },
  ]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open(AT_SHINJUKU);
  await expect(page.getByText('2 reports')).toBeVisible();
  await expectAccessible(page);

  const map = page.getByRole('region', { name: 'Map of reports' });
  await map.press('-');
  await expect(page.getByText('3 reports')).toBeVisible();
  await map.press('ArrowLeft');
  await expect.poll(() => param(page, 'lng')).toBeLessThan(139.7);
  await page.getByRole('checkbox', { name: 'Property and fraud' }).press('Space');
  await expect(pin(page, /^Fire/)).toHaveCount(0);
  const address = page.url();

  await pin(page, /^Theft/).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Theft' })).toBeFocused();
  await page.goBack();
  await expect(page).toHaveURL(address);
  await page.reload();
  await expect(pin(page, /theft/i)).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: 'Property and fraud' })).toBeChecked();
  expect(param(page, 'zoom')).toBe(14);
});

test('a pan keeps the same pins, and without the server or its base map the saved ones still open', async ({
  app,
  page,
  server,
}) => {
  await publish(server, [{}]);
  await app.open(AT_SHINJUKU);
  const before = await pin(page, /^Snatch theft/).elementHandle();
  await publish(server, [{ category: 'fire', ...pointAway(SHINJUKU, 0.6, 180) }]);
  await page.mouse.move(100, 500);
  await page.mouse.down();
  await page.mouse.move(100, 350, { steps: 5 });
  await page.mouse.up();
  await pin(page, /^Fire/).click();
  await expect(page.getByRole('dialog', { name: 'Fire' })).toBeVisible();
  expect(await before.evaluate((element) => element.isConnected)).toBe(true);

  await app.goOffline();
  await app.open();
  await expect(page.getByText('showing saved data')).toBeVisible();
  await pin(page, /^Snatch theft/).click();
  await expect(page.getByText('歩行者がかばんを奪われました。')).toBeVisible();
});

test('a link to an incident opens it over its own surroundings', async ({ app, page, server }) => {
  const [id] = await publish(server, [{ ...SAPPORO, occurredAt: '2019-06-06T09:05:00.000Z' }]);
  await app.open(`/incident/${id}`);
  await expect(page.getByText('Thu 6 Jun 2019 18:05 JST')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(pin(page, /^Snatch theft, .*Sapporo/)).toBeInViewport();
  await expect(page).toHaveURL(/zoom=16/);
});

test('a browser without WebGL says so, and still has everything as a list', async ({ app, page, server }) => {
  await publish(server, [{}]);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await app.open();
  await expect(page.getByText('This browser cannot draw the map.')).toBeVisible();
  await page.getByRole('button', { name: 'List 1' }).click();
  await expect(page.getByRole('button', { name: /^Snatch theft/ })).toBeVisible();
});

test('a post and a report on one spot are counted apart and listed together, and posts can be switched off', async ({
  app,
  page,
  server,
}) => {
  await publish(server, [{}]);
  const author = { id: (await server.signIn()).id, suspendedAt: null };
  await createPost(server.services, author, {
    type: 'unsafe_place',
    note: 'The street lamp is out.',
    ...SHINJUKU,
  });
  await app.open('/?lat=35.69092&lng=139.70025&zoom=17');
  await pin(page, '1 report, 1 post').click();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /street lamp|Snatch theft/ }),
  ).toHaveCount(2);
  await page.keyboard.press('Escape');

  await page.getByRole('checkbox', { name: 'Posts' }).click();
  await expect(pin(page, /^Snatch theft/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'List 1' })).toBeVisible();
});

test("a form's map opens on the last viewed area, and its pin is set by Enter, a tap or a drag", async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn();
  await app.open(AT_SHINJUKU, { member });
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('button', { name: 'Save as watch' }).click();

  const map = page.getByRole('region', { name: 'Map for choosing a point' });
  const chosen = page.getByRole('img', { name: 'Chosen point' });
  await map.press('Enter');
  await expect(chosen).toBeVisible();
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 - 80, y: height / 2 } });
  await chosen.dragTo(map, { targetPosition: { x: width / 2, y: 30 }, steps: 4, force: true });

  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(async () => (await member.get('/watches')).body.items).toHaveLength(1);
  const [{ centerLat, centerLng }] = (await member.get('/watches')).body.items;
  expect(centerLng).toBeLessThan(SHINJUKU.lng - 0.002);
  expect(centerLat).toBeGreaterThan(SHINJUKU.lat + 0.002);
  expect(centerLat).toBeLessThan(SHINJUKU.lat + 0.1);
});
