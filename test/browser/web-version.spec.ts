import { pointAway } from '@machiakari/core/geo';
import { SHINJUKU } from '../support/incidents';
import { addPost } from '../support/posts';
import { publish } from '../support/publish';
import { expect, expectAccessible } from './support/fixtures';
import { MARKUP, test } from './support/site';

const NEIGHBOURHOOD = '/app?lat=35.69092&lng=139.70025&zoom=15';
const PHONE_APP = /are in the Machiakari app for iPhone and Android/;

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const markers = (page) => page.locator('.maplibregl-marker');

test('a visit on a phone: every view survives reload and Back, and stays far inside the rate limit', async ({
  page,
  server,
}) => {
  // It starts the app six times.
  test.slow();
  await publish(server, [{ summary: MARKUP }, { category: 'fire', lat: 43.0686, lng: 141.3508 }]);
  await addPost(await server.signIn(), { note: MARKUP, ...pointAway(SHINJUKU, 0.4, 270) });
  const allowance = server.services.settings.RATE_LIMIT_PER_MINUTE;
  let counted = 0;
  page.on('response', (response) => (counted += Number('x-ratelimit-limit' in response.headers())));

  /** Checks the view that has just opened, again after a reload, and then leaves it by Back. */
  async function reloadAndLeave(landmark) {
    await expect(landmark).toBeVisible();
    await page.reload();
    await expect(landmark).toBeVisible();
    await expectAccessible(page);
    await page.goBack();
    await expect(landmark).toBeHidden();
    await expect(page).toHaveURL(/\/app\/?\?.*lat=35.69092.*zoom=15/);
  }

  // A tile is fetched by the map's worker, which the content policy must let run.
  await Promise.all([
    page.waitForResponse((response) => response.url().includes('/map/tiles/') && response.ok()),
    page.goto('/'),
  ]);
  await expect(button(markers(page), /^Fire/)).toBeVisible();
  await expectAccessible(page);

  await page.goto(NEIGHBOURHOOD);
  await button(markers(page), /^Snatch theft/).click();
  await reloadAndLeave(page.getByRole('dialog', { name: 'Snatch theft' }).getByText(MARKUP));
  await button(markers(page), /Graffiti/).click();
  await reloadAndLeave(page.getByRole('dialog').getByText(MARKUP));
  await button(page, 'Statistics').click();
  await reloadAndLeave(page.getByText('1 public report'));
  await button(page, 'Search').click();
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page).toHaveURL(/view=map/);
  await reloadAndLeave(page.getByRole('radio', { name: 'Map', checked: true }));

  expect(counted).toBeGreaterThan(0);
  expect(counted).toBeLessThan(allowance / 5);
});

test('where watches, alerts, clips and posting would be, it points to the phone app', async ({
  page,
  server,
}) => {
  const [id] = await publish(server, [{}]);
  for (const [path, control] of [
    ['/app', 'Post'],
    ['/app/search', 'Save as watch'],
    [`/app/incident/${id}`, 'Clip'],
    ['/app/compose'],
    ['/app/sign-in'],
    ['/app/watches'],
  ]) {
    await page.goto(path);
    if (control) await button(page, control).click();
    await expect(page.getByText(PHONE_APP), path).toBeVisible();
  }
  for (const name of ['Inbox', 'Clips', 'Me']) {
    await page.getByRole('tab', { name }).click();
    await expect(page).toHaveTitle(`${name} | Machiakari`);
    await expect(button(page, 'Sign in')).toHaveCount(0);
  }
  await expectAccessible(page);

  // The incident's link left the map in Shinjuku.
  await button(page, /^Statistics/).click();
  await expect(page).toHaveTitle(/^Statistics: Around Shinjuku/);
});

test.describe('on a desktop, in Japanese', () => {
  test.use({ locale: 'ja-JP', viewport: { width: 1280, height: 800 } });

  test('the list stands beside the map, the keyboard opens a report, and its link opens in a second tab', async ({
    page,
    context,
    server,
  }) => {
    await publish(server, [{ title: MARKUP }]);
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto(NEIGHBOURHOOD);
    const row = page.getByRole('button').filter({ hasText: MARKUP });
    const { x, width } = await row.boundingBox();
    expect((await page.locator('canvas').boundingBox()).x).toBeGreaterThanOrEqual(x + width);
    await expectAccessible(page);

    async function pressByKeyboard(control) {
      for (
        let presses = 0;
        presses < 60 && !(await control.evaluate((one) => one === document.activeElement));
        presses++
      )
        await page.keyboard.press('Tab');
      await expect(control).toBeFocused();
      await page.keyboard.press('Enter');
    }
    await pressByKeyboard(row);
    await expect(page).toHaveTitle(`${MARKUP} | まちあかり`);
    await pressByKeyboard(button(page, '共有'));
    const sharedLink = async () =>
      (await page.evaluate(() => navigator.clipboard.readText())).split('\n').at(-1);
    await expect.poll(sharedLink).toContain(`${server.url}/app/incident/`);

    const address = await sharedLink();
    const second = await context.newPage();
    await second.goto(address);
    await expect(second.getByRole('dialog', { name: MARKUP })).toBeVisible();
    await button(second.getByRole('dialog'), '閉じる').click();
    await expect(markers(second).getByRole('button')).toBeInViewport();

    await page.bringToFront();
    await page.keyboard.press('Escape');
    await expect(row).toBeFocused();
    await expect(page).toHaveURL(/zoom=15/);
  });
});

test('a browser that blocks site data still gets the map', async ({ page, server }) => {
  await publish(server, [{}]);
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await page.goto(NEIGHBOURHOOD);
  await expect(button(markers(page), /^Snatch theft/)).toBeVisible();
});

test('Statistics leads to a Search with the same total', async ({ page, server }) => {
  await publish(server, [{}, {}, { category: 'fire' }, { lat: 35.4437, lng: 139.638 }]);
  await page.goto('/statistics?area=13&categories=snatch_theft&days=365');
  await expect(page.getByText('2 public reports')).toBeVisible();
  await page.getByRole('link', { name: 'List the reports' }).click();
  await expect(page.getByText('2 reports · Tokyo')).toBeVisible();
});

test('a first visit is painted before any font has arrived, and downloads under 2 MB', async ({ page }) => {
  let letFontsCome;
  const held = new Promise((resolve) => (letFontsCome = resolve));
  await page.route(/\/fonts\/|\.ttf/, (route) => held.then(() => route.continue()));
  for (const [path, text] of [
    ['/statistics', 'No reports match'],
    ['/app', 'Public information may be days old'],
  ]) {
    await page.goto(path, { waitUntil: 'commit' });
    await expect(page.getByText(text)).toBeVisible();
    await page.waitForFunction(() => performance.getEntriesByName('first-contentful-paint').length > 0);
  }

  letFontsCome();
  const loadedFonts = () =>
    page.evaluate(() =>
      [...document.fonts]
        .filter(({ status }) => status === 'loaded')
        .map(({ family }) => family)
        .sort()
        .join(),
    );
  await expect.poll(loadedFonts).toMatch(/BIZ UDPGothic.*material/);
  const sizes = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.encodedBodySize),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_000_000);
});

test("the build's files are kept for good, its page never, and a missing file is not answered with the page", async ({
  server,
}) => {
  const { body, headers } = await server.guest.get('/app/search');
  expect(headers.get('cache-control')).toContain('max-age=0');
  const script = await server.guest.get(/<script src="(.+?)"/.exec(body)[1], undefined, {
    'accept-encoding': 'br',
  });
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  for (const path of ['/app/_expo/static/js/web/gone.js', '/fonts/gone.css', '/fonts/package.json'])
    expect((await server.guest.get(path)).status).toBe(404);
  for (const path of [
    '/app/assets/..%2f..%2fpackage.json',
    '/fonts/..%2f..%2fmaplibre-gl/dist/maplibre-gl.css',
  ])
    expect((await server.guest.get(path)).status).toBeGreaterThanOrEqual(400);
});
