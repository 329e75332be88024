import { DAY_MS, HOUR_MS } from '@machiakari/core/time';
import { publish } from '../support/publish';
import { saveWatch } from '../support/watches';
import { expect, expectAccessible, test } from './support/fixtures';

test('five at once make one alert that opens the watch, and quiet hours end in one summary', async ({
  app,
  page,
  server,
}) => {
  const button = (name) => page.getByRole('button', { name });
  // To 09:00 UTC, which is deep in the night on the phone, in Los Angeles, and early evening in Japan.
  server.advance(DAY_MS - (Date.now() % DAY_MS) + 9 * HOUR_MS);
  const member = await server.signIn();
  const watch = await saveWatch(member, { categories: [] });
  await app.open('/watches', { member });
  await page.waitForResponse(/notifications\?since=/);
  await publish(server, [{}, {}, {}, {}, {}]);
  await button('5 new in Home area').click();
  await expect(page).toHaveURL(new RegExp(watch.id));
  await expect(button('New Snatch theft')).toHaveCount(5);

  await button('Edit watch').click();
  await button('Quiet hours').click();
  await button('End 30 minutes later').click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(button('Quiet hours')).toContainText('22:00 – 07:30');

  await publish(server, [{ category: 'fire' }, {}, { category: 'weather_disaster' }]);
  await expect(page.getByRole('log')).toContainText('6 new in Home area');
  server.advance(7 * HOUR_MS);
  await button('2 new during quiet hours').click();
  await expect(page.getByText('8 unread')).toBeVisible();
});

test('with notifications denied the editor offers e-mail, which comes at once or in the morning until it is stopped', async ({
  app,
  page,
  server,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const address = 'parent@example.jp';
  const alertMails = () =>
    server.mail.mails.filter(({ to, headers }) => to === address && headers['list-unsubscribe']);
  const member = await server.signIn();
  const watch = await saveWatch(member);
  await app.open(`/watch/${watch.id}?notifications=denied`, { member });
  await button('Edit watch').click();
  await expect(page.getByText('push behaves like badge only')).toBeVisible();
  await button('Use e-mail instead').click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(' Parent@example.jp');
  await button('Send code').click();
  const code = page.getByRole('textbox', { name: '6-digit code' });
  await expect(code).toBeVisible();
  await expectAccessible(page);
  await code.fill(server.mail.codeFor(address));
  await button('Confirm').click();
  await expect(page.getByRole('radio', { name: 'At once' })).toBeChecked();
  await button('Save').click();
  await button('Edit watch').click();

  await publish(server, [{}]);
  await expect.poll(alertMails).toMatchObject([{ subject: 'Machiakari: Snatch theft · Home area' }]);
  await expect(page.getByRole('img', { name: 'App badge: 1' })).toBeVisible();
  expect(await page.getByRole('log').textContent()).toBe('');

  await expect(page.getByText(address)).toBeVisible();
  await page.getByRole('radio', { name: 'Morning digest' }).click();
  await button('Save').click();
  await expect(button('Edit watch')).toBeVisible();
  await publish(server, [{}, {}]);
  await expect.poll(async () => (await member.get('/notifications')).body.unread).toBe(3);
  server.advance(DAY_MS + HOUR_MS);
  await expect.poll(() => alertMails()[1]?.subject).toBe('Machiakari: 2 new in Home area');

  await page.goto(alertMails()[1].text.trim().split('\n').at(-1));
  await expectAccessible(page);
  await button('Unsubscribe').click();
  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  expect((await member.get('/alert-settings')).body).toMatchObject({
    address: null,
    timeZone: 'America/Los_Angeles',
  });
});
