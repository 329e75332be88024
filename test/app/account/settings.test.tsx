import { screen, waitFor } from 'expo-router/testing-library';
import { createPhone } from '../support/phone';
import { intercept, pass, press, type } from './steps';

async function launchAsMember(route) {
  const phone = await createPhone();
  const member = await phone.api.signIn();
  await phone.launch(route, { member });
  return { phone, member };
}

async function rowsOnPhone({ sqlite }) {
  const tables = await sqlite.getAllAsync(
    `select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
    [],
  );
  const counts = {};
  for (const { name } of tables) {
    const { length } = await sqlite.getAllAsync(`select 1 from ${name}`, []);
    if (length > 0) counts[name] = length;
  }
  return counts;
}

test('Me offers a guest sign-in, statistics and the contact, and Settings the legal pages and credits', async () => {
  const phone = await createPhone();
  await phone.launch('/me');
  expect(await screen.findByText(/help@machiakari\.test/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('My Posts')).toBeNull();
  for (const name of [/^Statistics/, 'Settings', 'Terms of use', 'Privacy policy']) await press(name);
  expect(phone.parts.openPage.mock.calls).toEqual(
    ['statistics', 'terms', 'privacy'].map((page) => [`https://machiakari.test/${page}?lang=en&theme=light`]),
  );
  expect(screen.queryByText('Sign out')).toBeNull();
  await press('Sources and credits');
  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});

test('the web version points to the phone app wherever a member would sign in or clip', async () => {
  const phone = await createPhone();
  const [id] = phone.api.publish([{}]);
  phone.parts.member = undefined;
  for (const route of ['/sign-in', `/incident/${id}`, '/me']) {
    await phone.launch(route);
    if (route.startsWith('/incident')) await press('Clip');
    expect(await screen.findByText(/are in the Machiakari app/)).toBeOnTheScreen();
  }
  await press('Settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
  expect(screen.queryByText('Notifications')).toBeNull();
});

test('a member whom the operator makes a moderator gets the queue without signing in again', async () => {
  const { phone, member } = await launchAsMember('/me');
  await screen.findByText(/^Joined/);
  expect(screen.queryByText('Moderation Queue')).toBeNull();
  phone.api.world.users.get(member.id).role = 'moderator';
  await phone.launch('/me');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('Settings shows the notification permission and links to the system settings', async () => {
  const phone = await createPhone();
  phone.alerts.permission = 'denied';
  await phone.launch('/settings');
  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  await press('Open system settings');
  expect(phone.parts.openSystemSettings).toHaveBeenCalled();
});

test('language, theme and text size outlive a restart, and a language chosen offline reaches the server', async () => {
  const { phone, member } = await launchAsMember('/settings');
  await phone.setOnline(false);
  for (const name of ['Dark', 'Largest', '日本語']) await press(name, 'radio');
  await phone.launch('/settings');
  expect(await screen.findByText('利用規約')).toHaveStyle({ color: '#F0EDE0', fontSize: 20 });
  expect((await member.get('/me')).body.language).toBe('en');

  await phone.setOnline(true);
  await waitFor(async () => expect((await member.get('/me')).body.language).toBe('ja'));
  await press('English', 'radio');
  await waitFor(async () => expect((await member.get('/me')).body.language).toBe('en'));
});

test('the export is offered as a file, and a failed one can be retried', async () => {
  const { phone, member } = await launchAsMember('/settings');
  await phone.setOnline(false);
  await press(/^Export my data/);
  await screen.findByText(/The server cannot be reached/);
  await phone.setOnline(true);
  await press('Retry');
  await waitFor(() =>
    expect(phone.parts.member.offerFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^machiakari-[\d-]+\.json$/),
      type: 'application/json',
      text: expect.stringContaining(member.id),
    }),
  );
});

test('signing out offline works at once, and the token is revoked later, across a restart and a fault', async () => {
  const phone = await createPhone();
  const member = await phone.api.signIn();
  await member.put(`/clips/${phone.api.publish([{}])[0]}`);
  await phone.launch('/settings', { member });
  await waitFor(async () => expect(await rowsOnPhone(phone)).toHaveProperty('server_clips'));

  await phone.setOnline(false);
  await press('Sign out');
  await press('Sign out');
  await screen.findByText(/Signed out on this phone/);
  expect(await phone.parts.member.vault.read()).toBeNull();
  expect([...phone.keyValues.values()].join()).not.toContain(member.token);
  await waitFor(async () => expect(await rowsOnPhone(phone)).not.toHaveProperty('server_clips'));

  const recover = intercept(phone, 'POST /auth/sign-out', async () => ({ status: 502, body: 'Bad gateway' }));
  await phone.launch('/me');
  await phone.setOnline(true);
  await pass(1000);
  expect((await member.get('/me')).status).toBe(200);
  recover();
  await pass(20_000);
  expect((await member.get('/me')).status).toBe(401);
  expect(await phone.parts.member.revocations.read()).toBeNull();
  expect(screen).toHavePathname('/me');
});

test('deletion needs a tick and a network, and then leaves nothing on the phone', async () => {
  const { phone, member } = await launchAsMember('/compose?lat=35.69&lng=139.7');
  await type('What you saw', 'A draft that was never sent');
  await waitFor(async () => expect(await rowsOnPhone(phone)).toHaveProperty('draft_fields'));
  await phone.launch(`/incident/${phone.api.publish([{}])[0]}`);
  await press('Clip');
  await screen.findByRole('button', { name: 'Unclip' });

  await phone.setOnline(false);
  await phone.launch('/me');
  await press('Settings');
  await press('Delete account');
  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  await press(/I understand/, 'checkbox');
  await press('Delete permanently');
  await screen.findByText(/The server cannot be reached/);
  expect(await rowsOnPhone(phone)).toHaveProperty('draft_fields');

  await phone.setOnline(true);
  await press('Delete permanently');
  await screen.findByText('Your account has been deleted');
  expect(phone.api.world.users.size).toBe(0);
  expect(await rowsOnPhone(phone)).toEqual({});
  expect([...phone.keyValues].join()).not.toContain(member.id);
  expect(await phone.parts.member.vault.read()).toBeNull();
});
