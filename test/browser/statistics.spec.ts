import { SHINJUKU, storeIncidents } from '../support/incidents';
import { addTestTowns } from '../support/towns';
import { variedIncidents } from '../support/varied-incidents';
import { countsBySql } from './support/counts-by-sql';
import { expect, expectAccessible } from './support/fixtures';
import { MARKUP, test } from './support/site';

const CIRCLE = `lat=${SHINJUKU.lat}&lng=${SHINJUKU.lng}&radiusKm=1`;
const IN_CIRCLE = `haversine_km(lat, lng, ${SHINJUKU.lat}, ${SHINJUKU.lng}) <= 1`;
const inYear = (year) => `date_part('year', in_japan) = ${year}`;

const card = (page, name) => page.getByRole('region', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name, exact: true });
const title = (page) => page.getByRole('heading', { level: 1 });

/** The rows of the table behind a chart, each as its cells in lower case. */
const rowsOf = (page, name) =>
  card(page, name)
    .locator('tr')
    .evaluateAll((rows) => rows.map((row) => [...row.cells].map((cell) => cell.textContent.toLowerCase())));

async function columnOf(page, name, column = 1) {
  const rows = (await rowsOf(page, name)).slice(1);
  return Object.fromEntries(rows.map((cells) => [cells[0], Number(cells[column].replace(',', ''))]));
}

test.beforeEach(async ({ server }) => {
  await addTestTowns(server);
  await storeIncidents(server, variedIncidents(1500));
});

test('every figure equals what SQL counts, for the nation, a prefecture, a city and a circle', async ({
  page,
  server,
}) => {
  const views = [
    ['', 'true', `case prefecture when '東京都' then 'Tokyo' else 'Kanagawa' end`],
    [
      'area=14100&to=2023-12-31&categories=fraud,child_approach',
      `municipality like '横浜市%' and ${inYear(2023)} and category in ('fraud', 'child_approach')`,
      `case municipality when '横浜市中区' then 'Naka Ward, Yokohama' when '横浜市西区' then 'Nishi Ward, Yokohama'
        else 'Yokohama: wide or unstated' end`,
    ],
    [CIRCLE, IN_CIRCLE, `case when town like '西新宿%' then 'Nishishinjuku' else 'Kabukicho' end`],
    [
      'area=13&from=2024-01-01&to=2024-12-31',
      `prefecture = '東京都' and ${inYear(2024)}`,
      `case municipality when '新宿区' then 'Shinjuku' else 'Shibuya' end`,
    ],
  ];
  for (const [query, condition, subArea] of views) {
    const counts = await countsBySql(server, condition);
    const total = counts.total.toLocaleString('en');
    await page.goto(`/statistics?${query}`);
    await expect(card(page, 'At a glance')).toContainText(
      `${total} public reports${counts.fraudCalls} are warnings`,
    );
    await expect(card(page, 'Sources')).toContainText(`警視庁 ${total} reports`);
    for (const [name, expected] of Object.entries({
      ...counts.tables,
      'By area': await counts.byArea(subArea),
    }))
      expect(await columnOf(page, name), `${name}, for ${query}`).toEqual(expected);

    const [[, ...weekdays], ...hours] = await rowsOf(page, 'By weekday and hour');
    const cells = hours.flatMap(([hour, ...row]) =>
      row.map((count, day) => [`${weekdays[day]} ${hour}`, Number(count)]),
    );
    expect(Object.fromEntries(cells.filter(([, count]) => count > 0))).toEqual(counts.hours);
    await expect(card(page, 'By weekday and hour')).toContainText(`Left out: ${counts.unknownHour} reports`);
  }

  const before = await countsBySql(server, `prefecture = '東京都' and ${inYear(2023)}`);
  const after = await countsBySql(server, `prefecture = '東京都' and ${inYear(2024)}`);
  expect(await columnOf(page, 'By type', 2)).toEqual(before.tables['By type']);
  const rise = (after.total - after.fraudCalls) / (before.total - before.fraudCalls) - 1;
  await expect(card(page, 'Is it changing?')).toContainText(`${Math.round(100 * rise)}% more reports`);
  await expect(card(page, 'To whom?')).toContainText(
    `Children: ${after.tables['Who was affected']['child victim']}`,
  );
});

test.describe('without JavaScript, on a small phone', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 320, height: 568 } });

  test('a parent goes down from the nation, finds a station, narrows the reports and saves them', async ({
    page,
    server,
  }) => {
    await page.goto('/statistics?theme=dark');
    for (const area of [/^Kanagawa/, /^Yokohama/, /^Naka Ward/]) await link(page, area).click();
    await expect(title(page)).toHaveText('Statistics: Naka Ward, Yokohama');
    await expect(card(page, 'By area')).toContainText('cannot rank areas');

    const find = async (text) => {
      await page.getByRole('searchbox', { name: 'Find a place' }).fill(text);
      await page.getByRole('button', { name: 'Find' }).click();
    };
    await find('qqqq');
    await expect(page.getByText('No place was found for “qqqq”')).toBeVisible();
    await find('しんじゅく');
    await link(page, /^Shinjuku Station/).click();
    await expect(title(page)).toHaveText('Statistics: Around Shinjuku');

    await link(page, '30 days').click();
    await expect(page.getByText('That does not mean that nothing happened.')).toBeVisible();
    await link(page, 'Show all dates').click();
    await link(page, '5 km').click();
    await link(page, 'Only reports about children').click();

    const moreFilters = page.getByText('Choose dates and categories');
    await moreFilters.click();
    await page.getByLabel('First day').fill('2024-01-01');
    await page.getByRole('button', { name: 'Show these dates' }).click();
    await expect(link(page, 'Remove: Since 1 Jan 2024')).toBeVisible();
    await moreFilters.click();
    for (const name of ['Approach to a child', 'Snatch theft'])
      await page.getByRole('checkbox', { name }).check();
    await page.getByRole('button', { name: 'Show these categories' }).click();
    await expect(link(page, 'Remove: Approach to a child, Snatch theft')).toBeVisible();
    await link(page, 'Remove: Child victim').click();

    const { total } = await countsBySql(
      server,
      `prefecture = '東京都' and ${inYear(2024)} and category in ('child_approach', 'snatch_theft')`,
    );
    await expect(page.getByText(`${total} public reports`)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('data-theme', 'dark');
    const [download] = await Promise.all([page.waitForEvent('download'), link(page, 'Download CSV').click()]);
    expect((await server.guest.get(download.url())).body).toContain(`All reports,,${total},`);
  });
});

test('at 320 wide and on a desktop, in each language and theme, nothing overflows, shrinks or fails axe', async ({
  page,
}) => {
  for (const [width, query] of [
    [320, `${CIRCLE}&lang=ja&theme=dark&place=新宿`],
    [320, 'area=13&from=2024-01-01&to=2024-12-31&lang=en&theme=light'],
    [320, 'area=47&days=7'],
    [320, 'days=x'],
    [1280, 'lang=ja&theme=light'],
  ]) {
    await page.setViewportSize({ width, height: 700 });
    await page.goto(`/statistics?${query}`);
    await page.locator('details').evaluateAll((all) => all.forEach((details) => (details.open = true)));
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    const sizes = await page
      .locator('body *')
      .evaluateAll((all) => all.map((one) => parseFloat(getComputedStyle(one).fontSize)));
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(12);
    await expectAccessible(page);
  }
});

test("the share link and the title name the municipality, and neither a watch's centre nor its name", async ({
  page,
  server,
}) => {
  await page.goto(`/statistics?${CIRCLE}&categories=snatch_theft&name=Grandma`);
  const shared = `${server.url}/statistics?categories=snatch_theft&area=13104`;
  await expect(link(page, /^Link to share/)).toHaveAttribute('href', shared);
  await expect(page.locator('link[rel=canonical]')).toHaveAttribute('href', shared);
  await expect(page).toHaveTitle('Statistics: Around Shinjuku | Machiakari');
});

test("markup in a parameter, a town or a source's name stays text", async ({ page, server }) => {
  await storeIncidents(server, [{ town: MARKUP }], MARKUP);
  await page.goto('/statistics?area=13104');
  for (const name of ['By area', 'Sources']) await expect(card(page, name)).toContainText(MARKUP);

  for (const parameter of ['q', 'place', 'categories', 'attributes']) {
    await page.goto(`/statistics?${parameter}=${encodeURIComponent(MARKUP)}`);
    await expect(page.getByRole('main')).toContainText(MARKUP);
  }
  for (const parameter of ['area', 'from', 'lang', 'theme', MARKUP]) {
    await page.goto(`/statistics?${new URLSearchParams({ [parameter]: MARKUP })}`);
    await expect(page.locator('img')).toHaveCount(1);
  }
});
