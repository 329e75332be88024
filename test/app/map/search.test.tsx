import { pointAway } from '@machiakari/core/geo';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createPhone } from '../support/phone';

const SHINJUKU = { lat: 35.690921, lng: 139.70025 };

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const expectSummary = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test('place, radius, category, keyword and attributes each narrow the results, in the list and on the map', async () => {
  const phone = await createPhone();
  phone.api.publish([
    {
      summary: '自転車の男にかばんを奪われました。',
      attributes: ['elderly victim'],
      ...pointAway(SHINJUKU, 1.5, 90),
    },
    { summary: '自転車の男に財布を奪われました。' },
    {},
    { category: 'theft' },
    pointAway(SHINJUKU, 2.5, 0),
  ]);
  await phone.launch('/search');
  await expectSummary('5 reports · nationwide');

  type('Place', '新宿');
  await press('Shinjuku Station');
  await expectSummary('4 reports · Shinjuku Station · 2 km');
  await press('3 km', 'radio');
  await expectSummary('5 reports · Shinjuku Station · 3 km');

  await press('Categories: All categories');
  await press('Snatch theft', 'checkbox');
  await press('Done');
  await expectSummary(/^4 reports/);
  type('Keyword', ' 自転車 ');
  await expectSummary(/^2 reports/);
  await press('Victim and time of day');
  await press('Elderly victim', 'checkbox');
  await expectSummary(/^1 report /);
  await expectSummary(/· 1\.5 km$/);

  await press('Map', 'radio');
  expect(await screen.findByRole('button', { name: /^Snatch theft, / })).toBeOnTheScreen();
  expect(phone.map.shown().rings).toMatchObject([{ ...SHINJUKU, radiusMetres: 3000 }]);
});

test('Enter takes a place whose name is clear, and leaves the choice between two of one name', async () => {
  const phone = await createPhone();
  await phone.launch('/search');
  type('Place', '府中市');
  fireEvent(screen.getByLabelText('Place'), 'submitEditing');
  expect(await screen.findByText('Hiroshima')).toBeOnTheScreen();
  expect(screen.getAllByText('Fuchu')).toHaveLength(2);

  type('Place', 'どこにもない町');
  expect(await screen.findByText(/^No such place was found/)).toBeOnTheScreen();

  type('Place', '新宿駅');
  fireEvent(screen.getByLabelText('Place'), 'submitEditing');
  await expectSummary('0 reports · Shinjuku Station · 2 km');
  await press('Clear the place');
  await expectSummary('0 reports · nationwide');
});

test('dates are chosen by year or typed, and a wrong one is named and kept', async () => {
  const phone = await createPhone();
  phone.api.publish(
    ['2019-03-01', '2019-08-01', '2020-02-01'].map((day) => ({ occurredAt: `${day}T03:00:00.000Z` })),
  );
  await phone.launch('/search');
  await press('Dates: All dates');
  await press('2019', 'checkbox');
  await expectSummary(/^2 reports/);

  await press('Dates: 2019');
  type('From', '令和元年５月１日');
  type('To', '2019/2/30');
  await press('Use these dates');
  expect(screen.getByText('There is no such date.')).toBeOnTheScreen();
  type('To', '20190430');
  expect(screen.getByText('The last day is before the first.')).toBeOnTheScreen();
  type('To', '2019/7');
  await press('Use these dates');
  expect(await screen.findByRole('button', { name: 'Dates: 2019/5/1 – 2019/7/31' })).toBeOnTheScreen();

  await press('Show older records');
  await expectSummary(/^3 reports/);
});

test('"Save as watch" hands the conditions to the editor, for a guest by way of Sign-in', async () => {
  const search = '/search?lat=35.69&lng=139.7&radiusKm=1&categories=fire&name=Home';
  const phone = await createPhone();
  await phone.launch(search);
  await press('Save as watch');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(screen).toHaveSearchParams({ next: search.replace('/search', '/watch/new') });

  await phone.launch(search, { member: await phone.api.signIn() });
  await press('Save as watch');
  await waitFor(() => expect(screen).toHavePathnameWithParams(search.replace('/search', '/watch/new')));
});

test('offline, Search looks through saved incidents, and does not call an area empty that it never saw', async () => {
  const phone = await createPhone();
  phone.api.publish([{}]);
  await phone.launch('/search');
  await screen.findByText('Snatch theft');
  await phone.setOnline(false);

  await phone.launch('/search?q=かばん');
  expect(await screen.findByText('Snatch theft')).toBeOnTheScreen();
  expect(screen.getByText(/showing saved data/)).toBeOnTheScreen();

  await phone.launch('/search?lat=43.06&lng=141.35');
  expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing was found')).toBeNull();
});
