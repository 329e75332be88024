import sharp from 'sharp';
import { addPost, listedIds, plainPicture, POST_SPOT, storedPhotoPaths } from '../support/posts';
import { expect, expectAccessible, test } from './support/fixtures';
import { answer, button, expectPhotoDrawn, openMapAtPosts, postPin } from './support/post-steps';

test.use({
  geolocation: { latitude: POST_SPOT.lat, longitude: POST_SPOT.lng },
  permissions: ['geolocation'],
});

const NOTE = 'Graffiti on the wall';
const noteField = (page) => page.getByRole('textbox', { name: 'What you saw' });
const confirmation = (page) =>
  page.getByRole('checkbox', { name: 'This concerns a public object/place; no people are identifiable' });
const ownPosts = async (member) => (await member.get('/me/posts')).body.items;

async function chooseFile(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await choosing).setFiles({ name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
}

async function fillAllButPhoto(page) {
  await page.getByRole('radio', { name: 'Graffiti' }).click();
  await button(page, 'Use my location').click();
  await noteField(page).fill(NOTE);
  await confirmation(page).click();
  await expect(page.getByText('Still needed: photo', { exact: true })).toBeVisible();
}

test('acceptance 9: graffiti needs a photo, and then appears on the map with the post pin', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn();
  await app.open('/', { member });
  await button(page, 'Post').click();
  await fillAllButPhoto(page);
  await expect(page.getByText('20 / 300')).toBeVisible();
  await chooseFile(page, Buffer.from('not a picture'));
  await expect(page.getByText('That photo could not be read.')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();

  const sideways = plainPicture(2400, 1800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 });
  await chooseFile(page, await sideways.jpeg().toBuffer());
  const prepared = await button(page, 'Enlarge the photo').locator('img').getAttribute('src');
  const { width, height, exif } = await sharp(Buffer.from(prepared.split(',')[1], 'base64')).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600 });
  await expectAccessible(page);

  await button(page, 'Submit').click();
  await postPin(page).click();
  await expect(page.getByRole('dialog', { name: 'Graffiti' })).toContainText(NOTE);
  await expectPhotoDrawn(page, 1200);
  await expect(button(page, 'Report inappropriate')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Enlarge the photo').click();
  await expect(page.getByRole('img', { name: 'Photo of the post' })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 11: a deleted post is gone from the map and My Posts, and its photo is not found', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn();
  await addPost(member);
  await openMapAtPosts(app, page, member);
  await postPin(page).click();

  await button(page, 'Edit').click();
  await noteField(page).fill('<b>Painted</b> over again');
  await button(page, 'Remove the photo').click();
  await chooseFile(page, await plainPicture(500, 400).jpeg().toBuffer());
  await expect(confirmation(page)).not.toBeChecked();
  await confirmation(page).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Graffiti' })).toContainText('<b>Painted</b> over again');
  await expectPhotoDrawn(page, 500);
  const [{ photoUrl }] = await ownPosts(member);
  await button(page.getByRole('dialog'), 'Close').click();

  await app.tab('Me').click();
  await button(page, 'My Posts').click();
  await expect(page.getByText('visible', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await answer(page, 'Delete this post?', 'Delete');
  await expect(page.getByText('You have no posts')).toBeVisible();
  await button(page, 'Back').click();
  await app.tab('Map').click();
  await expect(button(page, 'Locate me')).toBeVisible();
  await expect(postPin(page)).toHaveCount(0);
  expect((await member.get(photoUrl)).status).toBe(404);
  await expect.poll(() => storedPhotoPaths(server)).toEqual([]);
});

test('a post made offline outlives a restart with its photo, and a lost reply does not double it', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn();
  await app.goOffline();
  await app.open('/compose', { member });
  await fillAllButPhoto(page);
  await chooseFile(page, await plainPicture(640, 480).jpeg().toBuffer());
  await button(page, 'Submit').click();
  await expect(button(page, 'Locate me')).toBeVisible();

  await app.open('/my-posts');
  await expect(page.getByText('waiting to send')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  const replies = [];
  devTools.on('Fetch.requestPaused', ({ requestId, responseStatusCode }) => {
    replies.push(responseStatusCode);
    if (responseStatusCode !== 201) return devTools.send('Fetch.continueRequest', { requestId });
    return devTools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
  });
  await devTools.send('Fetch.enable', {
    patterns: [{ urlPattern: `${server.url}/posts`, requestStage: 'Response' }],
  });
  await app.goOnline();

  await expect.poll(() => replies, { timeout: 60_000 }).toEqual(expect.arrayContaining([201, 200]));
  await expect(page.getByRole('button', { name: NOTE })).toContainText('visible');
  const [post, ...doubles] = await ownPosts(member);
  expect(doubles).toEqual([]);
  expect((await sharp((await server.guest.get(post.photoUrl)).body).metadata()).width).toBe(640);
});

test('text that a Japanese keyboard is composing is not cut at the limit', async ({ app, page, server }) => {
  await app.open('/compose', { member: await server.signIn() });
  const written = '暗'.repeat(298);
  await noteField(page).fill(written);
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['が', 'がい', 'がいと', 'がいとう'])
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await expect(page.getByText('302 / 300')).toBeVisible();
  await keyboard.send('Input.insertText', { text: '街灯' });
  await expect(noteField(page)).toHaveValue(`${written}街灯`);
  await expect(page.getByText('300 / 300')).toBeVisible();
});

test("blocking an author takes their posts off one member's map until it is undone", async ({
  app,
  page,
  server,
}) => {
  const post = await addPost(await server.signIn());
  await openMapAtPosts(app, page, await server.signIn());
  await postPin(page).click();
  await button(page, 'Block author').click();
  await answer(page, 'Block this author?', 'Block');
  await expect(button(page, 'Locate me')).toBeVisible();
  await expect(postPin(page)).toHaveCount(0);
  expect(await listedIds(server.guest, '/posts')).toEqual([post.id]);

  await app.tab('Me').click();
  await button(page, 'Blocked authors').click();
  await expect(page.getByText('Author of “Graffiti”')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock').click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
  await button(page, 'Back').click();
  await app.tab('Map').click();
  await expect(postPin(page)).toBeVisible();
});
