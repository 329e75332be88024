import { publish } from '../support/publish';
import { expect, expectAccessible, test } from './support/fixtures';

const REPORT = [
  '小学生が赤い自転車で下校途中、男に声をかけられました。',
  '■不審者の特徴',
  '・３０歳代、身長１７０センチくらい、やせ型、青色パーカー、ジーパン、眼鏡なし',
  '■使用車両（自動車）',
  '・白色っぽいワゴン車',
].join('\n');

test('an imported description reaches Detail as a figure and as words, in both languages', async ({
  app,
  page,
  server,
}) => {
  const [id] = await publish(server, [{ category: 'child_approach', title: '声かけ', summary: REPORT }]);
  await app.open(`/incident/${id}`);
  const detail = page.getByRole('dialog');
  const figure = detail.getByRole('img', {
    name: 'Male, 30s, about 170 cm tall, slim build, blue hoodie, jeans, white van',
  });

  await expect(figure.last()).toBeVisible();
  await expect(detail.getByText('Blue hoodie', { exact: true })).toBeVisible();
  await expect(detail.getByText('This is an illustration of the report')).toBeVisible();
  await expectAccessible(page);

  await app.open(`/incident/${id}`, { display: { language: 'ja' } });
  await expect(detail.getByText('男性、30代、身長170cmくらい、やせ型', { exact: true })).toBeVisible();
  await expect(detail.getByText('青のパーカー', { exact: true })).toBeVisible();
});

test('the map opens its legend, which closes back to the map', async ({ app, page }) => {
  await app.open('/');
  await page.getByRole('button', { name: /legend/i }).click();
  const legend = page.getByRole('dialog', { name: 'Map legend' });

  await expect(legend.getByText('Somewhere in a town')).toBeVisible();
  await expect(legend.getByText('Boar')).toBeAttached();
  await expectAccessible(page);
  await legend.getByRole('button', { name: 'Close' }).click();
  await expect(legend).toBeHidden();
});
