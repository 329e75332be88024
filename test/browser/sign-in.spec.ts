import { MINUTE_MS } from '@machiakari/core/time';
import { expect, expectAccessible, test } from './support/fixtures';

const email = 'parent@example.jp';

async function submit(page, label, text) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.keyboard.press('Enter');
}

test('acceptance 2: the right code within ten minutes signs in, and Watches shows its empty state', async ({
  app,
  page,
  server,
}) => {
  await app.open('/watches');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('By signing in you accept the terms of use')).toBeVisible();
  await expectAccessible(page);

  server.mail.refusing = true;
  await submit(page, 'E-mail address', email);
  await expect(page.getByText('The mail service is unavailable')).toBeVisible();
  server.mail.refusing = false;
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('button', { name: 'Resend' })).toBeDisabled();

  server.advance(9 * MINUTE_MS);
  await submit(page, '6-digit code', server.mail.codeFor(email));
  await expect(page.getByText('Save a search to watch an area')).toBeVisible();
});

test('acceptance 3: five wrong codes say "Too many attempts, request a new code", and a new one works', async ({
  app,
  page,
  server,
}) => {
  await app.open('/sign-in?next=/clips');
  await submit(page, 'E-mail address', email);
  await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();

  const wrongCodes = [1, 2, 3, 4, 5].map((step) =>
    String(1_000_000 + Number(server.mail.codeFor(email)) + step).slice(1),
  );
  for (const code of wrongCodes) {
    await submit(page, '6-digit code', code);
    await expect(page.getByRole('alert')).toContainText(
      code === wrongCodes.at(-1) ? 'Too many attempts, request a new code' : 'That code is wrong',
    );
  }
  await expectAccessible(page);

  server.advance(MINUTE_MS);
  await page.clock.setSystemTime(Date.now() + MINUTE_MS);
  await page.getByRole('button', { name: 'Resend' }).click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await submit(page, '6-digit code', server.mail.codeFor(email));
  await expect(page.getByText('Clip incidents to keep them here.')).toBeVisible();
});
