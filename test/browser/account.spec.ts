import { json } from 'node:stream/consumers';
import { addPost, gatherFlags } from '../support/posts';
import { expect, expectAccessible, test } from './support/fixtures';

const statusOf = (member) => async () => (await member.get('/me')).status;

test('a moderator sees the size of the queue, exports their data, changes language and signs out', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signInModerator();
  await gatherFlags(server, await addPost(await server.signIn()));
  await app.open('/me', { member });
  await expect(page.getByRole('button', { name: 'Moderation Queue' })).toContainText('1 post to review');
  await expect(page.getByText(server.env.OPERATOR_CONTACT)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sources and credits' }).click();
  await expect(page.getByText('OpenStreetMap contributors')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    account: { id: member.id },
    watches: [],
  });
  await expectAccessible(page);

  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(async () => (await member.get('/me')).body.language).toBe('ja');
  await page.getByRole('button', { name: 'サインアウト' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'サインアウト' }).click();
  await expect.poll(statusOf(member)).toBe(401);
  await page.getByRole('button', { name: '戻る' }).click();
  await expect(page.getByText('ゲストとして利用中')).toBeVisible();
});

test('deleting the account in the app takes its posts and photos along', async ({ app, page, server }) => {
  const member = await server.signIn();
  const post = await addPost(member);
  await app.open('/me', { member });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect((await server.guest.get(post.photoUrl)).status).toBe(404);
});

test('the terms, privacy and deletion pages are accessible', async ({ page, server }) => {
  for (const path of ['/terms?lang=ja', '/privacy?theme=dark', '/account/delete']) {
    expect((await page.goto(server.url + path)).ok()).toBe(true);
    await expectAccessible(page);
  }
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the web page deletes an account by e-mailed code', async ({ page, server }) => {
    const member = await server.signIn('a..b@docomo.example.jp');
    await page.goto(`${server.url}/privacy`);
    await page.getByRole('link', { name: 'Delete an account' }).click();
    await page.getByLabel('e-mail address').fill(member.email);
    await page.getByRole('button', { name: 'Send a code' }).click();
    await page.getByRole('button', { name: 'Resend' }).click();
    await expect(page.getByRole('alert')).toContainText('A code was just sent');

    await page.getByLabel('Code').fill(server.mail.codeFor(member.email));
    await page.keyboard.press('Enter');
    await expect(page.getByText('it has been deleted')).toBeVisible();
    await expect.poll(statusOf(member)).toBe(401);
  });
});
