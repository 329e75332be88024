import { refusals } from '@machiakari/core/refusal';
import { screen, waitFor } from 'expo-router/testing-library';
import { createPhone } from '../support/phone';
import { enterCode, intercept, pass, press, requestCode } from './steps';

const EMPTY = 'Clip incidents to keep them here.';

async function setUp() {
  const phone = await createPhone();
  const member = await phone.api.signIn();
  const [fire, theft, robbery] = phone.api.publish(
    ['fire', 'theft', 'robbery'].map((category) => ({
      id: category,
      category,
      summary: `${category}の本文`,
    })),
  );
  return { phone, member, fire, theft, robbery };
}

const onServer = async (member) => (await member.get('/clips')).body.items.map((clip) => clip.incidentId);
const expectOnServer = (member, ids) => waitFor(async () => expect(await onServer(member)).toEqual(ids));
const listed = () =>
  screen
    .queryAllByLabelText(/^Remove clip/)
    .map(({ props }) => props.accessibilityLabel.replace('Remove clip: ', ''));
const expectListed = (titles) => waitFor(() => expect(listed()).toEqual(titles));
const refusing = (refusal) => async () => ({ status: refusal.status, body: refusal.bodyIn('en') });

async function clipOffline(phone, member, id) {
  await phone.launch(`/incident/${id}`, { member });
  await screen.findByRole('button', { name: 'Clip' });
  await phone.setOnline(false);
  await press('Clip');
  await screen.findByRole('button', { name: 'Unclip' });
}

test('acceptance 8: a clip is listed and opens from the cache after a restart offline', async () => {
  const { phone, member, fire } = await setUp();
  await phone.launch(`/incident/${fire}`, { member });
  await press('Clip');
  await screen.findByRole('button', { name: 'Unclip' });
  await expectOnServer(member, [fire]);

  await phone.setOnline(false);
  await phone.launch('/clips');
  expect(await screen.findByText(/showing saved data/)).toBeOnTheScreen();
  await press(/^Fire/);
  expect(await screen.findByText('fireの本文')).toBeOnTheScreen();
});

test('a guest who taps Clip is led to Sign-in', async () => {
  const { phone, fire } = await setUp();
  await phone.launch(`/incident/${fire}`);
  await press('Clip');
  expect(screen).toHavePathname('/sign-in');
});

test('changes made offline outlive a restart, then reach the server and meet those of another phone', async () => {
  const { phone, member, fire, theft, robbery } = await setUp();
  await member.put(`/clips/${theft}`);
  await clipOffline(phone, member, fire);

  await phone.launch('/clips');
  await press('Remove clip: Theft');
  await expectListed(['Fire']);
  expect(await onServer(member)).toEqual([theft]);

  await member.put(`/clips/${robbery}`, { createdAt: '2024-01-01T00:00:00Z' });
  await phone.setOnline(true);
  await expectOnServer(member, [fire, robbery]);
  await expectListed(['Fire', expect.stringMatching(/^Robbery/)]);
});

test('Undo puts a removed clip back in its place, and a busy server only delays a change', async () => {
  const { phone, member, fire, theft } = await setUp();
  await member.put(`/clips/${fire}`, { createdAt: '2024-01-01T00:00:00Z' });
  await member.put(`/clips/${theft}`);
  await phone.launch('/clips', { member });
  await press('Remove clip: Fire');
  await expectOnServer(member, [theft]);

  const recover = intercept(phone, 'PUT /clips', refusing(refusals.tooManyRequests(5)));
  await press('Undo');
  await expectListed(['Theft', 'Fire']);
  await pass(1000);
  expect(await onServer(member)).toEqual([theft]);
  recover();
  await pass(20_000);
  await expectOnServer(member, [theft, fire]);
});

test('a list that was slow to arrive does not bring back a clip removed meanwhile', async () => {
  const { phone, member, fire } = await setUp();
  await member.put(`/clips/${fire}`);
  await phone.launch('/clips', { member });
  await expectListed(['Fire']);

  intercept(phone, 'GET /clips', async (send) => {
    const reply = await send();
    return new Promise((resolve) => setTimeout(resolve, 10_000, reply));
  });
  await phone.launch('/clips');
  await press('Remove clip: Fire');
  await expectOnServer(member, []);
  await pass(11_000);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('a withdrawn incident reads "no longer available", and a clip of it made offline is undone', async () => {
  const { phone, member, fire, theft } = await setUp();
  await member.put(`/clips/${theft}`);
  await clipOffline(phone, member, fire);
  await phone.launch('/clips');
  await expectListed(['Fire', 'Theft']);

  phone.api.publish(['fire', 'theft'].map((id) => ({ id, withdrawn: true })));
  await phone.setOnline(true);
  expect(await screen.findByText(/so it cannot be clipped/)).toBeOnTheScreen();
  await expectListed(['This incident is no longer available']);
  await press('Remove');
  await expectOnServer(member, []);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('the clip after the thousandth is refused at once, offline too, and only some rows are drawn', async () => {
  const { phone, member, fire } = await setUp();
  for (const id of phone.api.publish(Array(1000).fill({}))) await member.put(`/clips/${id}`);
  await phone.launch('/clips', { member });
  await screen.findByText(/^1,000 clips/);
  expect(listed().length).toBeLessThan(50);

  await phone.launch(`/incident/${fire}`);
  await screen.findByRole('button', { name: 'Clip' });
  await phone.setOnline(false);
  await press('Clip');
  expect(await screen.findByText(/up to 1,000 clips/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unclip' })).toBeNull();
});

test("a slow call shows a skeleton, then times out after 15 s with Retry; a 4xx shows the server's message", async () => {
  const { phone, member } = await setUp();
  let recover = intercept(phone, 'GET /clips', () => new Promise(() => {}));
  await phone.launch('/clips', { member });
  await pass(14_000);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await pass(1100);
  expect(screen.getByText('The server took too long to answer.')).toBeOnTheScreen();

  recover();
  recover = intercept(phone, 'GET /clips', refusing(refusals.invalid({ en: "The server's own words" })));
  await press('Retry');
  expect(await screen.findByText("The server's own words")).toBeOnTheScreen();
  recover();
  await press('Retry');
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

test("a 401 opens Sign-in, and the first member's clips are neither shown nor sent as the next one's", async () => {
  const { phone, member, fire, theft } = await setUp();
  const next = await phone.api.signIn();
  for (const [who, id] of [
    [member, fire],
    [member, theft],
    [next, theft],
  ])
    await who.put(`/clips/${id}`);
  await phone.launch('/clips', { member });
  await expectListed(['Theft', 'Fire']);

  async function signInAfter401({ email }) {
    await phone.setOnline(false);
    for (const token of phone.api.world.tokens.keys())
      if (token !== next.token) phone.api.world.tokens.delete(token);
    await phone.setOnline(true);
    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    expect(await phone.parts.member.vault.read()).toBeNull();
    await requestCode(email);
    await enterCode(phone.api.codeFor(email));
  }

  await phone.setOnline(false);
  await press('Remove clip: Theft');
  await expectListed(['Fire']);
  await signInAfter401(next);
  await expectListed(['Theft']);
  await pass(25_000);
  expect(await onServer(next)).toEqual([theft]);

  await signInAfter401(member);
  await expectListed(['Fire']);
  await expectOnServer(await phone.api.signIn(member.email), [fire]);
});

test('an incident that a guest has viewed opens after a restart offline', async () => {
  const { phone, fire } = await setUp();
  await phone.launch(`/incident/${fire}`);
  await screen.findByText('fireの本文');
  await phone.setOnline(false);
  await phone.launch(`/incident/${fire}`);
  expect(await screen.findByText('fireの本文')).toBeOnTheScreen();
  expect(screen.getByText(/showing saved data/)).toBeOnTheScreen();
});

test('with a database that will not open, Detail works online and a clip says that it failed', async () => {
  const { phone, member, fire } = await setUp();
  phone.parts.reportError.mockImplementation(() => {});
  phone.parts.member.openDatabase = () => Promise.reject(new Error('The disk is full'));
  await phone.launch(`/incident/${fire}`, { member });
  expect(await screen.findByText('fireの本文')).toBeOnTheScreen();
  await press('Clip');
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(phone.parts.reportError).toHaveBeenCalled();
});
