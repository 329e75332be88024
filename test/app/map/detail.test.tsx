import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { createPhone } from '../support/phone';

const EVENING = '2024-06-06T09:05:00.000Z';
const DISCLAIMER = 'Public information may be several days old when it is published.';

async function openDetail(record) {
  const phone = await createPhone();
  const [id] = phone.api.publish([{ id: 'a', occurredAt: EVENING, publishedAt: EVENING, ...record }]);
  await phone.launch(`/incident/${id}`);
  await screen.findByText(DISCLAIMER);
  return { phone, id };
}

test("in English it tells what our fields know, with the source's words, name and link", async () => {
  const { phone } = await openDetail({
    category: 'child_approach',
    title: '小学生への声かけ',
    summary: '下校中の児童が男に声をかけられました。',
    attributes: ['talking', 'primary pupil'],
    publishedAt: '2024-06-14T01:30:00.000Z',
    locationPrecision: 'town',
    placeEn: 'Nishishinjuku, Shinjuku, Tokyo',
    sourceUrl: 'https://police.example/1',
  });
  const texts = [
    'Approach to a child: spoken to',
    /^Approach to a child, reported in Nishishinjuku.* Who was affected: primary school pupil\. Time of day: evening\.$/,
    '下校中の児童が男に声をかけられました。',
    'Thu 6 Jun 2024 18:05 JST',
    'Fri 14 Jun 2024 10:30 JST',
    'reported late',
    "Open the source's page",
    'Somewhere in Nishishinjuku, Shinjuku, Tokyo',
  ];
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('警視庁'));
  expect(phone.parts.openPage).toHaveBeenCalledWith('https://police.example/1');
});

test.each([
  ['hour', '2024-06-06T09:00:00.000Z', 'Thu 6 Jun 2024 18:00–18:59 JST'],
  ['day', '2024-06-05T15:00:00.000Z', 'Thu 6 Jun 2024 time unknown'],
  ['year', null, '2024 date unknown'],
  ['unknown', null, 'Not stated'],
])('a time whose precision is "%s" is told no more exactly', async (timePrecision, occurredAt, text) => {
  const added = { publishedKnown: false, publishedAt: '2025-03-03T03:00:00.000Z' };
  await openDetail({
    timePrecision,
    occurredAt,
    datedAt: occurredAt ?? '2023-12-31T15:00:00.000Z',
    ...added,
  });
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByText('Added on')).toBeOnTheScreen();
  expect(screen.queryByText('reported late')).toBeNull();
});

test('a closure is shown with its words, an unknown category as "Other", and only a web link can be opened', async () => {
  await openDetail({
    category: 'drone_sighting',
    status: 'resolved',
    statusNote: '解決しました。',
    sourceUrl: 'tel:110',
  });
  for (const text of ['Other', 'resolved', /解決しました。/])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText("Open the source's page")).toBeNull();
});

test('Share sends text only, ending in the link to the web version', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { id } = await openDetail({ placeEn: 'Shinjuku, Tokyo' });
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  const lines = [
    'Snatch theft',
    'Shinjuku, Tokyo',
    'Thu 6 Jun 2024, 18:05 JST',
    'Source: 警視庁',
    DISCLAIMER,
  ];
  expect(share).toHaveBeenCalledWith({
    message: `${lines.join('\n')}\nhttps://machiakari.test/app/incident/${id}`,
  });
});

test('"Show on map" reaches back to an old incident and singles it out', async () => {
  const { phone } = await openDetail({});
  fireEvent.press(screen.getByRole('button', { name: 'Show on map' }));
  expect(await screen.findByRole('checkbox', { name: 'All dates' })).toBeChecked();
  expect(screen).toHavePathname('/');
  await waitFor(() => expect(phone.map.shown().marks).toMatchObject([{ look: { selected: true } }]));
});

test('an incident that was read opens offline, but not once it is known to be withdrawn', async () => {
  const { phone, id } = await openDetail({});
  await phone.setOnline(false);
  await phone.launch(`/incident/${id}`);
  expect(await screen.findByText('歩行者がかばんを奪われました。')).toBeOnTheScreen();

  phone.api.publish([{ id: 'a', withdrawn: true }]);
  await phone.setOnline(true);
  expect(await screen.findByText('This report is no longer available')).toBeOnTheScreen();

  await phone.setOnline(false);
  await phone.launch(`/incident/${id}`);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('歩行者がかばんを奪われました。')).toBeNull();
});
