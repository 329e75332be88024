import { bboxHolds, pointAway } from '@machiakari/core/geo';
import { DAY_MS } from '@machiakari/core/time';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { bboxSeen, clearPart } from '@/utils/viewpoint';
import { createPhone } from '../support/phone';

const SHINJUKU = { lat: 35.690921, lng: 139.70025 };
const AT_SHINJUKU = '/?lat=35.69092&lng=139.70025&zoom=15';
const BANNER = 'Public information may be days old';

const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const expectPins = (phone, labels) =>
  waitFor(() =>
    expect(
      phone.map
        .shown()
        .marks.map(({ label }) => label.split(',')[0])
        .sort(),
    ).toEqual(labels),
  );

test('acceptance 1: a new guest sees the nation under the banner, and Watches asks them to sign in', async () => {
  const phone = await createPhone();
  await phone.launch();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  const { viewpoint, frame } = phone.map.shown();
  const corners = [
    { lat: 45.41, lng: 141.67 },
    { lat: 43.33, lng: 145.58 },
    { lat: 26.21, lng: 127.68 },
  ];
  expect(corners.filter((town) => bboxHolds(bboxSeen(viewpoint, clearPart(frame)), town))).toEqual(corners);

  await press('Watches', 'tab');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the introduction stays dismissed, and the map opens where it was left', async () => {
  const phone = await createPhone();
  await phone.launch();
  await press('Dismiss the introduction');
  await phone.launch();
  expect(screen.queryByText('Welcome to Machiakari')).toBeNull();

  await phone.map.moveTo({ lat: 43.06, lng: 141.35, zoom: 13 });
  await phone.launch();
  expect(phone.map.shown().viewpoint).toEqual({ lat: 43.06, lng: 141.35, zoom: 13 });
});

test('acceptance 12: with location denied, "Locate me" explains, links to Settings and leaves the map where it is', async () => {
  const phone = await createPhone();
  phone.location.permission = 'denied';
  await phone.launch('/?lat=34.7&lng=135.5&zoom=12');
  await press('Locate me');
  expect(await screen.findByText('Location is turned off')).toBeOnTheScreen();
  await press('Open Settings');
  expect(phone.parts.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(phone.map.shown().viewpoint).toEqual({ lat: 34.7, lng: 135.5, zoom: 12 });
});

test('"Locate me" says why before the system asks, and does not follow someone who is abroad', async () => {
  const phone = await createPhone();
  await phone.launch();
  await press('Locate me');
  expect(await screen.findByText('Use your location?')).toBeOnTheScreen();
  expect(phone.location.permission).toBe('undetermined');
  await press('Continue');
  await expectPins(phone, ['You are here']);
  expect(phone.map.shown().viewpoint).toEqual({ lat: 35.69092, lng: 139.70025, zoom: 15 });

  phone.location.position = { lat: 51.5, lng: -0.12 };
  await press('Locate me');
  expect(await screen.findByText('You seem to be outside Japan')).toBeOnTheScreen();
  expect(phone.map.shown().viewpoint.lat).toBe(35.69092);
});

test('the period and the category chips decide which pins are drawn', async () => {
  const phone = await createPhone();
  phone.api.publish([
    {},
    { category: 'fire', occurredAt: daysAgo(20), ...pointAway(SHINJUKU, 0.4, 0) },
    { category: 'theft', occurredAt: daysAgo(60), ...pointAway(SHINJUKU, 0.4, 180) },
  ]);
  await phone.launch(AT_SHINJUKU);
  await expectPins(phone, ['Fire', 'Snatch theft']);
  await press('7 days', 'radio');
  await expectPins(phone, ['Snatch theft']);
  await press('90 days', 'radio');
  await press('Property and fraud', 'checkbox');
  await expectPins(phone, ['Snatch theft', 'Theft']);

  await press('Statistics');
  expect(phone.parts.openPage).toHaveBeenCalledWith(
    expect.stringMatching(/\/statistics\?days=90&categories=snatch_theft.*&bbox=139\.6/),
  );
});

test('a town gets its 300 m circle, a city-wide notice says so, and an opened pin is selected', async () => {
  const phone = await createPhone();
  const [town] = phone.api.publish([
    { locationPrecision: 'town' },
    { category: 'fraud', locationPrecision: 'city', ...pointAway(SHINJUKU, 0.5, 0) },
  ]);
  await phone.launch(AT_SHINJUKU);
  expect(await screen.findByRole('button', { name: /^Fraud, .*city-wide$/ })).toBeOnTheScreen();
  expect(phone.map.shown().rings).toMatchObject([{ ...SHINJUKU, radiusMetres: 300 }]);

  await press(/^Snatch theft, /);
  await screen.findByRole('button', { name: 'Share' });
  expect(screen).toHavePathname(`/incident/${town}`);
  expect(phone.map.shown().marks.filter(({ look }) => look.selected)).toMatchObject([SHINJUKU]);
});

test('a few reports close together show the newest one and count the rest, and a crowd is only counted', async () => {
  const phone = await createPhone();
  phone.api.publish([
    { occurredAt: daysAgo(3) },
    { category: 'fire', ...pointAway(SHINJUKU, 0.05, 0) },
    ...Array.from({ length: 11 }, (_, step) => pointAway(SHINJUKU, 0.6 + step / 200, 180)),
  ]);
  await phone.launch(AT_SHINJUKU);
  await expectPins(phone, ['11 reports', '2 reports']);
  const lookOf = (name) => phone.map.shown().marks.find(({ label }) => label === name).look;
  expect(lookOf('2 reports')).toMatchObject({ kind: 'incident', category: 'fire', others: 1 });
  expect(lookOf('11 reports')).toMatchObject({ kind: 'count', count: 11 });
});

test('what the map is opened on keeps its own pin in a crowd', async () => {
  const phone = await createPhone();
  const [fire] = phone.api.publish([{ category: 'fire', occurredAt: daysAgo(3) }, ...Array(20).fill({})]);
  await phone.launch(`${AT_SHINJUKU}&pin=${fire}`);
  await expectPins(phone, ['21 reports']);
  expect(phone.map.shown().marks[0].look).toMatchObject({ category: 'fire', others: 20, selected: true });
});

test('a street far from the town hall shows the recent notices of its own city', async () => {
  const phone = await createPhone();
  const notice = { locationPrecision: 'city', category: 'fraud', ...pointAway(SHINJUKU, 4, 0) };
  const [warning] = phone.api.publish([
    { ...notice, category: 'weather_disaster' },
    { ...notice, occurredAt: daysAgo(5) },
    { ...notice, locationPrecision: 'town' },
    { ...notice, lat: 35.6689, lng: 139.4777 },
  ]);
  await phone.launch(AT_SHINJUKU);
  await press(/^All of .*Shinjuku, Tokyo: Weather/);
  await screen.findByRole('button', { name: 'Share' });
  expect(screen).toHavePathname(`/incident/${warning}`);
});

test('the national view offers its newest reports', async () => {
  const phone = await createPhone();
  const [, , fire] = phone.api.publish([
    { category: 'fraud', occurredAt: daysAgo(4) },
    { occurredAt: daysAgo(3) },
    { category: 'fire' },
  ]);
  await phone.launch();
  const newest = await screen.findByRole('button', { name: /Tokyo: Fire$/ });
  expect(screen.queryByRole('button', { name: /Tokyo: Fraud$/ })).toBeNull();
  fireEvent.press(newest);
  await screen.findByRole('button', { name: 'Share' });
  expect(screen).toHavePathname(`/incident/${fire}`);
});

test('more than a page on one town is counted exactly, keeps its circle and opens as a paged list', async () => {
  const phone = await createPhone();
  phone.api.publish(Array(620).fill({ category: 'theft', locationPrecision: 'town' }));
  await phone.launch();
  await press('620 reports');
  await waitFor(() => expect(phone.map.shown().viewpoint.zoom).toBeGreaterThan(7));

  await phone.map.moveTo({ ...SHINJUKU, zoom: 15 });
  await press(/^620 reports, Shinjuku/);
  expect(phone.map.shown().rings).toHaveLength(1);
  expect(await screen.findByText('620 reports · Last 30 days')).toBeOnTheScreen();
  expect(await screen.findAllByText('Theft')).toHaveLength(30);
  fireEvent.press(screen.getByText('Show more'));
  await waitFor(() => expect(screen.getAllByText('Theft')).toHaveLength(60));
});

test('an empty area says that silence is not safety, and offers its older records', async () => {
  const phone = await createPhone();
  phone.api.publish([{ occurredAt: daysAgo(800) }]);
  await phone.launch(AT_SHINJUKU);
  expect(await screen.findByText('No reports does not mean no incidents.')).toBeOnTheScreen();
  await press('Show older records');
  await expectPins(phone, ['Snatch theft']);
  await waitFor(() => expect(screen.queryByText('No reports does not mean no incidents.')).toBeNull());
});

test('offline after a restart, the map shows what it had shown, and catches up when the network is back', async () => {
  const phone = await createPhone();
  phone.api.publish([{}]);
  await phone.launch(AT_SHINJUKU);
  await expectPins(phone, ['Snatch theft']);
  await phone.setOnline(false);
  phone.api.publish([{ category: 'fire', ...pointAway(SHINJUKU, 0.4, 0) }]);

  await phone.launch();
  await expectPins(phone, ['Snatch theft']);
  expect(screen.getByText(/showing saved data/)).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  await phone.setOnline(true);
  await expectPins(phone, ['Fire', 'Snatch theft']);
});

test('a mangled link keeps the parts that make sense', async () => {
  const phone = await createPhone();
  await phone.launch('/?lat=35.5&lng=139.5&zoom=close&days=-3&posts=maybe');
  expect(phone.map.shown().viewpoint).toEqual({ lat: 35.5, lng: 139.5, zoom: 15 });
  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
});
