import { pointAway } from '@machiakari/core/geo';
import { SHINJUKU } from '../support/incidents';
import { publish } from '../support/publish';
import { expect, expectAccessible, test } from './support/fixtures';

const on = (day) => ({ occurredAt: `${day}T03:00:00.000Z`, publishedAt: `${day}T09:00:00.000Z` });

test('a guest searches a year around a station, sees it listed and mapped, and is asked to sign in to watch it', async ({
  app,
  page,
  server,
}) => {
  await publish(server, [
    { ...on('2019-03-01'), ...pointAway(SHINJUKU, 1.2, 90) },
    { ...on('2019-08-01'), ...pointAway(SHINJUKU, 1.2, 270), attributes: ['elderly victim'] },
    { ...on('2019-05-01'), ...pointAway(SHINJUKU, 2.8, 0) },
    { ...on('2019-05-01'), category: 'theft' },
    {},
  ]);
  const button = (name) => page.getByRole('button', { name });
  await app.open();
  await button(/^Search$/).click();
  await page.getByRole('textbox', { name: 'Place' }).fill('しんじゅくえき');
  await expect(button(/^Shinjuku Station/)).toBeVisible();
  await expectAccessible(page);
  await button(/^Shinjuku Station/).click();

  await button('Categories: All categories').click();
  await page.getByRole('checkbox', { name: 'Snatch theft' }).click();
  await expectAccessible(page);
  await button('Done').click();

  await button('Dates: All dates').click();
  await page.getByRole('textbox', { name: 'From' }).fill('２０１９／１／１');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('令和元年12月31日');
  await page.keyboard.press('Enter');
  await expect(button('Dates: 2019')).toBeVisible();
  await expect(button(/^Snatch theft/)).toHaveText([/1 Aug 2019/, /1 Mar 2019/]);

  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page).toHaveURL(/view=map/);
  await page.reload();
  await expect(page.getByText('2 reports · Shinjuku Station · 2 km')).toBeVisible();
  await expect(button(/^Snatch theft, /)).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'List' }).click();
  await button('Victim and time of day').click();
  await page.getByRole('checkbox', { name: 'Elderly victim' }).click();
  await expect(button(/^Snatch theft/)).toHaveText([/1 Aug 2019/]);

  await button('Save as watch').click();
  await expect(page).toHaveURL(/\/sign-in\?next=.*watch.*snatch_theft/);
  await page.goBack();
  await expect(page.getByText('1 report · Shinjuku Station · 2 km')).toBeVisible();

  await page.getByRole('radio', { name: 'Map' }).click();
  await button('Open the full map here').click();
  await expect(button('Locate me')).toBeVisible();
  await expect(page).toHaveURL(/\/\?lat=35\.6.*categories=snatch_theft&days=all/);
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' }, viewport: { width: 1100, height: 700 } });

  test('in Japanese a prefecture is searched whole, and a result can be shown on the map', async ({
    app,
    page,
    server,
  }) => {
    const bear = { category: 'animal_sighting', title: 'クマの目撃' };
    await publish(server, [{ ...bear, lat: 40.2714, lng: 140.5646 }, { lat: 39.3138, lng: 140.5666 }, bear]);
    await app.open('/search', { display: { language: 'ja', theme: 'dark' } });
    await page.getByRole('textbox', { name: '場所' }).fill('秋田県');
    await page.keyboard.press('Enter');
    await expect(page.getByText('2件 · 秋田県')).toBeVisible();
    await page.getByRole('textbox', { name: 'キーワード' }).fill('ｸﾏ');
    await expect(page.getByText('1件 · 秋田県')).toBeVisible();

    const pin = page.getByRole('button', { name: 'クマの目撃, 大館市' });
    await pin.click();
    await page.getByRole('button', { name: '地図で見る' }).click();
    await expect(app.tab('地図')).toBeVisible();
    await expect(pin).toBeInViewport();
    await expect(page).toHaveURL(/lat=40.2714&lng=140.5646&zoom=16/);
  });
});
