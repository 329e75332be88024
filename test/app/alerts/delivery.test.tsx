import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { kmFromHome, saveWatch } from '../../support/watches';
import { createPhone } from '../support/phone';

let phone, member, alerts;
beforeEach(async () => {
  phone = await createPhone();
  member = await phone.api.signIn();
  alerts = Object.assign(phone.alerts, { permission: 'granted' });
});

async function launchWatching(change = {}) {
  const watch = await saveWatch(member, change);
  await phone.launch('/watches', { member });
  await screen.findByText('0 new');
  return watch;
}

const badgeBecomes = (count) => waitFor(() => expect(alerts.badges.at(-1)).toBe(count));
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const openWatch = () => fireEvent.press(screen.getByRole('button', { name: /Home/ }));

test('acceptance 5: a snatch theft 1.5 km away raises an alert and reaches the Inbox', async () => {
  await launchWatching();
  const [id] = phone.api.publish([kmFromHome(1.5)]);
  await waitFor(() => expect(alerts.raised).toMatchObject([{ title: 'Snatch theft' }]));
  expect([...phone.api.devices.values()]).toEqual([member.id]);

  fireEvent.press(await screen.findByRole('tab', { name: 'Inbox, 1 new' }));
  fireEvent.press(await screen.findByRole('button', { name: /Snatch theft/ }));
  await waitFor(async () => expect((await member.get('/notifications')).body.unread).toBe(0));
  expect(screen).toHavePathname(`/incident/${id}`);
});

test('acceptance 6: another category, or a match too far away, changes nothing', async () => {
  await launchWatching();
  phone.api.publish([{ ...kmFromHome(1.5), category: 'theft' }, kmFromHome(2.5)]);
  await pass(120);
  expect(alerts.raised).toEqual([]);
  expect(alerts.badges).toEqual([0]);
  expect(screen.getByText('0 new')).toBeOnTheScreen();
});

test('acceptance 7: badge mode raises the badge and the count without an alert, until the watch is opened', async () => {
  await launchWatching({ notifyMode: 'badge' });
  phone.api.publish([{}]);
  await badgeBecomes(1);
  expect(await screen.findByLabelText('1 new')).toBeOnTheScreen();
  expect(alerts.raised).toEqual([]);

  openWatch();
  await badgeBecomes(0);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('0 new')).toBeOnTheScreen();
});

test.each([
  ['permission denied', () => (alerts.permission = 'denied'), /Notifications are turned off/],
  ['no channel', () => delete phone.parts.member.push, /cannot receive push alerts/],
])(
  'with %s push behaves like badge, and the editor says so and offers e-mail',
  async (_, arrange, warning) => {
    arrange();
    await launchWatching();
    fireEvent.press(screen.getByRole('tab', { name: 'Inbox' }));
    await screen.findByText('No notifications yet');
    phone.api.publish([{}]);
    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    await badgeBecomes(1);
    expect(alerts.raised).toEqual([]);

    fireEvent.press(screen.getByRole('tab', { name: /Watches/ }));
    openWatch();
    fireEvent.press(await screen.findByRole('button', { name: 'Edit watch' }));
    expect(await screen.findByText(warning)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Use e-mail instead' }));
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  },
);

test('a bundle replaces itself and opens its watch, and the Inbox is marked read at once', async () => {
  const watch = await launchWatching();
  phone.api.publish([{}, {}, {}, {}, {}]);
  await badgeBecomes(5);
  phone.api.publish([{}]);
  await badgeBecomes(6);
  expect([...alerts.tray.values()]).toMatchObject([{ title: '6 new in Home area' }]);

  fireEvent.press(screen.getByRole('tab', { name: 'Inbox, 6 new' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));
  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));

  await act(async () => alerts.tap(alerts.raised.at(-1)));
  await badgeBecomes(0);
  expect(screen).toHavePathname(`/watch/${watch.id}`);
});

test('an app that was closed gets what it missed once, and a tap while it is closed opens the incident', async () => {
  await launchWatching();
  screen.unmount();
  const [id] = phone.api.publish([{}]);
  await phone.launch();
  await waitFor(() => expect(alerts.raised).toHaveLength(1));

  screen.unmount();
  alerts.tap(alerts.raised[0]);
  await phone.launch();
  await pass(10);
  expect(screen).toHavePathname(`/incident/${id}`);
  expect(alerts.raised).toHaveLength(1);
});

test('a first start replays no alert, and sets no badge before the counts are known', async () => {
  await saveWatch(member);
  phone.api.publish([{}, {}]);
  await phone.setOnline(false);
  await phone.launch('/watches', { member });
  await pass(30);
  expect(alerts.badges).toEqual([]);
  await phone.setOnline(true);
  await pass(30);
  await badgeBecomes(2);
  expect(alerts).toMatchObject({ badges: [2], raised: [] });
});

test('when the session ends, its alerts and badge go with it', async () => {
  await launchWatching();
  phone.api.publish([{}]);
  await badgeBecomes(1);
  await member.post('/auth/sign-out');
  await badgeBecomes(0);
  expect(alerts.tray.size).toBe(0);
});
