import { screen, waitFor } from 'expo-router/testing-library';
import { createPhone } from '../support/phone';
import { enterCode, pass, press, requestCode, type } from './steps';

const email = 'parent@example.jp';

async function openSignIn(query = '') {
  const phone = await createPhone();
  await phone.launch(`/sign-in${query}`);
  return phone;
}

/** Time that passes while the app is in the background, where no timer runs. */
function skip(ms) {
  jest.setSystemTime(Date.now() + ms);
  return pass(250);
}

test('acceptance 2: the right code within ten minutes signs in, and Watches shows its empty state', async () => {
  const phone = await createPhone();
  await phone.launch('/watches');
  await press('Sign in');
  await requestCode(email);
  await skip(9 * 60_000);
  await enterCode(phone.api.codeFor(email));
  expect(await screen.findByText('Save a search to watch an area')).toBeOnTheScreen();
  expect(screen).toHavePathname('/watches');
});

test('acceptance 3: five wrong codes lock the request, and Resend opens it again after 60 seconds', async () => {
  const phone = await openSignIn('?next=/clips');
  await requestCode(email);
  for (let guess = 1; guess < 5; guess++) {
    await enterCode(`00000${guess}`);
    await screen.findByText(/That code is wrong/);
  }
  await enterCode('000005');
  expect(await screen.findByText('Too many attempts, request a new code')).toBeOnTheScreen();

  await skip(55_000);
  expect(screen.getByRole('button', { name: 'Resend' })).toBeDisabled();
  await skip(5000);
  await press('Resend');
  await screen.findByText(/We sent a new code/);
  expect(screen.queryByText(/Too many attempts/)).toBeNull();
  await enterCode(phone.api.codeFor(email));
  expect(await screen.findByText('Clip incidents to keep them here.')).toBeOnTheScreen();
});

test('a bad address, a mail service that is down, a short code and an expired one each say so', async () => {
  const phone = await openSignIn();
  await type('E-mail address', 'parent.example.jp');
  await press('Send code');
  expect(screen.getByText('This does not look like an e-mail address.')).toBeOnTheScreen();

  phone.api.mail.refusing = true;
  await type('E-mail address', email);
  await press('Send code');
  expect(await screen.findByText(/The mail service is unavailable/)).toBeOnTheScreen();

  phone.api.mail.refusing = false;
  await press('Send code');
  await enterCode('12345');
  expect(screen.getByText('Enter the 6 digits of the code.')).toBeOnTheScreen();
  await skip(10 * 60_000);
  await enterCode(phone.api.codeFor(email));
  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
});

test('a code still works after a restart, typed in full width, and Me then hints at the address', async () => {
  const phone = await openSignIn();
  await requestCode(email);
  const code = phone.api.codeFor(email);
  await phone.launch('/sign-in?next=/me');
  await requestCode(' Ｐａｒｅｎｔ＠Example.jp ');
  await enterCode(code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]));
  expect(await screen.findByText('pa•••@example.jp')).toBeOnTheScreen();
});

test('the terms are a tap away, and a link cannot send a new member to another site', async () => {
  const phone = await openSignIn(`?next=${encodeURIComponent('//elsewhere.test/')}`);
  expect(screen.getByText(/By signing in you accept the terms/)).toBeOnTheScreen();
  await press('Terms of use', 'link');
  expect(phone.parts.openPage).toHaveBeenCalledWith(expect.stringContaining('/terms?lang=en'));

  await requestCode(email);
  await enterCode(phone.api.codeFor(email));
  await waitFor(() => expect(screen).toHavePathname('/'));
});
