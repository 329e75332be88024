import { fireEvent, screen } from 'expo-router/testing-library';
import { anonymise } from '@/utils/anonymise';
import { createPhone } from '../support/phone';

test('a member stays signed in after a restart', async () => {
  const phone = await createPhone();
  await phone.launch('/watches', { member: await phone.api.signIn() });
  await phone.launch('/watches');
  expect(screen.getByRole('tab', { name: 'Watches' })).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test('a token that an earlier install left in the keychain is discarded', async () => {
  const phone = await createPhone();
  await phone.launch('/watches', { member: await phone.api.signIn() });
  phone.keyValues.clear();
  await phone.launch('/watches');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await phone.parts.member.vault.read()).toBeNull();
});

test('an unknown link offers the way back to the map', async () => {
  const phone = await createPhone();
  await phone.launch('/no/such/page');
  fireEvent.press(screen.getByRole('button', { name: 'Go to the map' }));
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a crash report keeps the place in the code and none of the message', () => {
  const report = anonymise(new TypeError('parent@example.jp\n    at 35.6909,139.7002 西新宿二丁目'));
  expect(report.stack).toContain('shell.test.tsx');
  expect(`${report.name} ${report.message} ${report.stack}`).not.toMatch(/example\.jp|35\.69|西新宿/);
});
