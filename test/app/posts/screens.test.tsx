import { screen } from 'expo-router/testing-library';
import {
  control,
  expectBareMap,
  expectText,
  fillComposer,
  MAP_AT_SPOT,
  NOTE,
  noteField,
  notesOf,
  phoneWithMember,
  PIN,
  postedBy,
  SPOT,
  tap,
  writeNote,
} from './steps';

test('acceptance 9: graffiti needs a photo, and then appears on the map with the post pin', async () => {
  const { phone, member } = await phoneWithMember();
  await phone.launch('/', { member });
  await tap('Post');
  for (const caution of [/places, not people.*110.*119/, /pinned spot becomes public/])
    await expectText(caution);
  await fillComposer(phone, { photo: false });
  await expectText('Still needed: photo');
  expect(await control('Submit')).toBeDisabled();

  await tap('Choose a photo');
  await control('Remove the photo');
  await tap('Submit');
  expect(await control(PIN)).toBeOnTheScreen();
  expect(phone.map.shown().marks).toMatchObject([{ ...SPOT, look: { kind: 'post', type: 'graffiti' } }]);
  await tap('Post');
  expect(await noteField()).toHaveDisplayValue('');
});

test('acceptance 10: three flags move a post from the map to the Moderation Queue, and Hide keeps it off', async () => {
  const { phone, api, member } = await phoneWithMember();
  const author = await api.signIn();
  const post = await postedBy(author);
  for (const other of [await api.signIn(), await api.signIn()])
    await other.post(`/posts/${post.id}/flags`, { reason: 'false' });
  await phone.launch(MAP_AT_SPOT, { member });
  await tap(PIN);
  await tap('Report inappropriate');
  await tap('Private property', 'radio');
  await tap('Send report');
  await expectBareMap(phone);

  await phone.launch('/moderation', { member: await api.signInModerator() });
  await expectText('3 flags');
  await tap('Hide');
  await expectText('Hide this post?');
  await tap('Hide');
  await expectText('No post is flagged');
  expect((await api.guest.get('/posts')).body.items).toEqual([]);

  await phone.launch('/my-posts', { member: author });
  await expectText('A moderator has hidden this post.');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  expect(screen.UNSAFE_getAllByProps({ cachePolicy: 'none' })[0].props.source).toEqual({
    uri: `${post.photoUrl}?size=thumbnail`,
    headers: { Authorization: `Bearer ${author.token}` },
  });

  await phone.launch(`/post/${post.id}`, { member });
  await expectText('This post is no longer available');
});

test('acceptance 11: a deleted post is gone from the map and My Posts, and its photo is not found', async () => {
  const { phone, member } = await phoneWithMember();
  const { photoUrl } = await postedBy(member);
  await phone.launch(MAP_AT_SPOT, { member });
  await tap(PIN);
  await tap('Delete');
  await expectText('Delete this post?');
  await tap('Delete');
  await expectBareMap(phone);
  await phone.launch('/my-posts');
  await expectText('You have no posts');
  expect((await member.get(photoUrl)).status).toBe(404);
});

test('an unsafe place needs no photo, and a note is counted as people see it and never cut', async () => {
  const { phone, member } = await phoneWithMember();
  await phone.launch('/compose', { member });
  await fillComposer(phone, { photo: false });
  await tap('Unsafe place', 'radio');
  for (const [length, disabled] of [
    [9, true],
    [10, false],
    [300, false],
    [301, true],
  ]) {
    await writeNote('👨‍👩‍👧'.repeat(length));
    await expectText(`${length} / 300`);
    expect(screen.getByRole('button', { name: 'Submit', disabled })).toBeOnTheScreen();
  }
});

test('a draft outlives a killed app and a refused token, is shown to nobody else, and can be discarded', async () => {
  const { phone, api, member } = await phoneWithMember();
  await phone.launch('/compose', { member });
  await fillComposer(phone);
  await member.post('/auth/sign-out');
  await phone.launch('/compose');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();

  await phone.launch('/compose', { member: await api.signIn() });
  expect(await noteField()).toHaveDisplayValue('');
  await phone.launch('/compose', { member: await api.signIn(member.email) });
  expect(await noteField()).toHaveDisplayValue(NOTE);
  expect(await control('Submit')).toBeEnabled();

  await tap('Discard');
  await expectText('Discard this draft?');
  await tap('Discard');
  await phone.launch('/compose');
  await expectText('Still needed: type, location, note, confirmation');
});

test('a denied camera links to Settings, and a photo taken while the system closed the app is kept', async () => {
  const { phone, member } = await phoneWithMember();
  const { photos } = phone.parts.member;
  photos.pick.mockResolvedValueOnce('denied');
  await phone.launch('/compose', { member });
  await tap('Take a photo');
  await tap('Open Settings');
  expect(phone.parts.openSystemSettings).toHaveBeenCalled();

  photos.recover.mockResolvedValueOnce(btoa('recovered'));
  await phone.launch('/compose');
  expect(await control('Remove the photo')).toBeOnTheScreen();
});

test('an edit that fails is kept with the reason, and leaving it asks before it is thrown away', async () => {
  const { phone, member } = await phoneWithMember();
  await postedBy(member);
  await phone.launch('/my-posts', { member });
  await tap('Edit');
  await writeNote('It has been painted over');
  await phone.setOnline(false);
  await tap('Save');
  await expectText(/cannot be reached/);
  expect(await noteField()).toHaveDisplayValue('It has been painted over');

  await phone.setOnline(true);
  await tap('Back');
  await tap('Discard');
  await tap('Edit');
  expect(await noteField()).toHaveDisplayValue(NOTE);
  await writeNote('There is more of it now');
  await tap('Save');
  await expectText('There is more of it now');
  expect(await notesOf(member)).toEqual(['There is more of it now']);
});

test('a guest who wants to report a post is led to Sign-in, or in the web version to the operator', async () => {
  const { phone, member } = await phoneWithMember();
  const address = `/post/${(await postedBy(member)).id}`;
  await phone.launch(address);
  await tap('Report inappropriate');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();

  delete phone.parts.member;
  await phone.launch(address);
  await tap('Report inappropriate');
  await expectText(/write to the operator/);
});
