import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { HOME, kmFromHome, saveWatch } from '../../support/watches';
import { createPhone } from '../support/phone';

let phone, member;
beforeEach(async () => {
  phone = await createPhone();
  member = await phone.api.signIn();
});

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const stored = async () => (await member.get('/watches')).body.items;
const NEW_HERE = `/watch/new?lat=${HOME.centerLat}&lng=${HOME.centerLng}`;

test('acceptance 4: a search saved as a watch appears with an unseen count of 0', async () => {
  await phone.launch('/watches', { member });
  expect(await screen.findByText('Save a search to watch an area')).toBeOnTheScreen();
  await press('Search');
  fireEvent.changeText(await screen.findByLabelText('Place'), 'Shinjuku');
  await press(/^Shinjuku Station/);
  await press('2 km', 'radio');
  await press(/^Categories/);
  await press('Snatch theft', 'checkbox');
  await press('Done');
  await press('Save as watch');
  await press('Immediate push', 'radio');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Home');
  await press('Save');

  const row = within(await screen.findByRole('button', { name: /0 new/ }));
  expect(row.getByText('Home')).toBeOnTheScreen();
  expect(row.getByText('Immediate push')).toBeOnTheScreen();
  expect(await stored()).toMatchObject([
    { radiusKm: 2, categories: ['snatch_theft'], quietCategories: [], cityWide: true },
  ]);
  expect(phone.alerts.permission).toBe('granted');
});

test('fraud is quiet in an all-categories watch, and alerts for a relative far away', async () => {
  await phone.launch(NEW_HERE, { member });
  expect(screen.getByRole('button', { name: 'Quiet categories: Fraud' })).toBeOnTheScreen();
  await press('My child', 'radio');
  await press('A relative far away', 'radio');
  await press('Save');
  await screen.findByText('Watch saved');
  expect(await stored()).toMatchObject([
    { name: 'Family', categories: expect.arrayContaining(['fraud']), quietCategories: [] },
  ]);
});

test('the editor names what is missing, and loses nothing to a failed save or a stray Back', async () => {
  await phone.launch('/watch/new?lat=north&radiusKm=99', { member });
  await press('Save');
  expect(screen.getAllByText('Give the watch a name.')).not.toHaveLength(0);
  expect(screen.getByText('Search for a place, or tap the map.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Home');
  await phone.map.tap(kmFromHome(0));

  await phone.setOnline(false);
  await press('Save');
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  await phone.setOnline(true);
  await press('Save');
  await screen.findByText('Watch saved');
  expect(await stored()).toMatchObject([{ name: 'Home', radiusKm: 2 }]);
});

test('a watch is edited, opens its statistics, and is deleted after a question', async () => {
  const { id } = await saveWatch(member);
  await phone.launch(`/watch/${id}`, { member });
  await press('Edit watch');
  await press('5 km', 'radio');
  await press('Save');
  await screen.findByText(/^5\skm$/);
  await press('Statistics');
  expect(phone.parts.openPage).toHaveBeenCalledWith(expect.stringMatching(/statistics\?lat=35.*radiusKm=5/));

  await press('Edit watch');
  await press('Delete');
  expect(await stored()).toHaveLength(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(await screen.findByText('Save a search to watch an area')).toBeOnTheScreen();
  await phone.launch(`/watch/${id}`);
  expect(await screen.findByText('This watch no longer exists')).toBeOnTheScreen();
});

test('with 20 watches, the limit is said before a form is filled in', async () => {
  for (let count = 0; count < 20; count++) await saveWatch(member);
  await phone.launch(NEW_HERE, { member });
  expect(await screen.findByText(/at most 20 watches/)).toBeOnTheScreen();
});

test('a match that arrives while the watch is open stays unseen until it is shown', async () => {
  const { id } = await saveWatch(member);
  await phone.launch(`/watch/${id}`, { member });
  await screen.findByText(/Nothing has been reported/);
  await act(async () => phone.api.publish([{}]));
  expect(await screen.findByText('1 more has arrived.')).toBeOnTheScreen();
  await press('Show');
  expect(await screen.findByRole('button', { name: /Snatch theft/ })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/arrived/)).toBeNull());
  expect(await stored()).toMatchObject([{ unseenCount: 0 }]);
});
