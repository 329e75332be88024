import { MINUTE_MS, SECOND_MS } from '@machiakari/core/time';
import { AxiosError } from 'axios';
import { screen, waitFor } from 'expo-router/testing-library';
import {
  control,
  expectText,
  letPass,
  NOTE,
  notesOf,
  phoneWithMember,
  PIN,
  postedBy,
  submitFrom,
  tap,
  writeNote,
} from './steps';

const lineDrops = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
const queuedRows = (phone) => phone.sqlite.getAllAsync('select attempts, jpeg from queued_posts', []);
const expectEmptyQueue = (phone) => waitFor(async () => expect(await queuedRows(phone)).toEqual([]));

/** Lets `meddle` decide what becomes of each upload, until `stop`. It gets the function that passes it on. */
function meddleWithUploads(api, meddle) {
  const { send } = api;
  const uploads = jest.fn((request) => meddle(() => send(request)));
  api.send = (request) =>
    (`${request.method} ${request.address}` === 'POST /posts' ? uploads : send)(request);
  return { uploads, stop: () => void (api.send = send) };
}

/** The server has the post, but the phone never heard so, and is now offline in My Posts. */
async function afterLostReply() {
  const { phone, api, member } = await phoneWithMember();
  const { stop } = meddleWithUploads(api, (pass) => pass().then(lineDrops));
  await submitFrom(phone, member);
  await waitFor(async () => expect(await notesOf(member)).toEqual([NOTE]));
  await phone.setOnline(false);
  stop();
  await phone.launch('/my-posts');
  await expectText('waiting to send');
  return { phone, member };
}

test('a post made offline waits through a restart, and is then sent with its own copy of the photo', async () => {
  const { phone, member } = await phoneWithMember();
  await phone.setOnline(false);
  await submitFrom(phone, member);
  await phone.launch('/my-posts');
  await letPass(10 * MINUTE_MS);
  await expectText('waiting to send');
  expect(await queuedRows(phone)).toEqual([{ attempts: 0, jpeg: btoa('from the camera') }]);

  await phone.setOnline(true);
  await expectText('visible');
  expect(phone.parts.member.photos.asFormFile.mock.calls).toEqual([
    [btoa('from the camera'), expect.any(Function)],
  ]);
  await expectEmptyQueue(phone);
});

test('a network that reaches nothing uses no attempts either', async () => {
  const { phone, api, member } = await phoneWithMember();
  const { send } = api;
  api.send = () => new Promise(() => {});
  await submitFrom(phone, member);
  for (let round = 0; round < 12; round++) await letPass(6 * MINUTE_MS);
  expect(await queuedRows(phone)).toMatchObject([{ attempts: 0 }]);
  api.send = send;
  await letPass(6 * MINUTE_MS);
  await expectEmptyQueue(phone);
  expect(await notesOf(member)).toEqual([NOTE]);
});

test('a post is tried five times with growing pauses, then stays in My Posts as failed until Retry', async () => {
  const { phone, api, member } = await phoneWithMember();
  const { uploads, stop } = meddleWithUploads(api, async () => ({
    status: 503,
    body: { code: 'unavailable', message: 'Back soon' },
  }));
  await submitFrom(phone, member);
  for (const [earlier, seconds] of [5, 15, 45, 135, 1000].entries()) {
    await waitFor(async () => expect(await queuedRows(phone)).toMatchObject([{ attempts: earlier + 1 }]));
    await letPass((seconds - 2) * SECOND_MS);
    expect(uploads).toHaveBeenCalledTimes(earlier + 1);
  }

  stop();
  await phone.launch('/my-posts');
  for (const text of ['failed', 'Back soon', 'Edit', 'Delete']) await expectText(text);
  await tap('Retry');
  await expectText('visible');
});

test("a refused post fails at once with the server's message, and can be deleted", async () => {
  const { phone, member } = await phoneWithMember();
  for (let made = 0; made < 10; made++) await member.delete(`/posts/${(await postedBy(member)).id}`);
  await submitFrom(phone, member);
  await expectText(/not sent\. You can make 10 posts in 24 hours/);
  await tap('My Posts');
  await expectText(/^You can make 10 posts in 24 hours/);
  expect(await queuedRows(phone)).toMatchObject([{ attempts: 1 }]);
  await tap('Delete');
  await tap('Delete');
  await expectText('You have no posts');
  await expectEmptyQueue(phone);
});

test('an upload may take far longer than the 15 s of other requests', async () => {
  const { phone, api, member } = await phoneWithMember();
  const { uploads } = meddleWithUploads(api, (pass) =>
    new Promise((go) => setTimeout(go, 2 * MINUTE_MS)).then(pass),
  );
  await submitFrom(phone, member);
  await waitFor(() => expect(uploads).toHaveBeenCalled());
  await letPass(2 * MINUTE_MS);
  expect(await control(PIN)).toBeOnTheScreen();
  await expectEmptyQueue(phone);
  expect(uploads).toHaveBeenCalledTimes(1);
});

test('a queued post outlasts a refused token, and is never shown or sent as the next member’s', async () => {
  const { phone, api, member } = await phoneWithMember();
  const { stop } = meddleWithUploads(api, (pass) => member.post('/auth/sign-out').then(pass));
  await phone.setOnline(false);
  await submitFrom(phone, member);
  await phone.setOnline(true);
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  stop();

  await phone.launch('/my-posts', { member: await api.signIn() });
  await expectText('You have no posts');
  await letPass(MINUTE_MS);
  expect(await queuedRows(phone)).toMatchObject([{ attempts: 0 }]);

  const returned = await api.signIn(member.email);
  await phone.launch('/my-posts', { member: returned });
  await expectText('visible');
  expect(await notesOf(returned)).toEqual([NOTE]);
});

test('an edit made after a lost reply changes the post that arrived, and makes no second one', async () => {
  const { phone, member } = await afterLostReply();
  await tap('Edit');
  await writeNote('Graffiti on both walls');
  await tap('Submit');
  await expectText('Graffiti on both walls');
  await phone.setOnline(true);
  await expectEmptyQueue(phone);
  expect(await notesOf(member)).toEqual(['Graffiti on both walls']);
});

test('a deletion made after a lost reply also removes the post that arrived', async () => {
  const { phone, member } = await afterLostReply();
  await tap('Delete');
  await tap('Delete');
  await expectText('The post is deleted');
  await phone.setOnline(true);
  await expectEmptyQueue(phone);
  expect(await notesOf(member)).toEqual([]);
});

test('a post that was deleted elsewhere after a lost reply does not come back', async () => {
  const { phone, member } = await afterLostReply();
  await member.delete(`/posts/${(await member.get('/me/posts')).body.items[0].id}`);
  await phone.setOnline(true);
  await expectText('You have no posts');
  expect(await notesOf(member)).toEqual([]);
});
