import { addPost, gatherFlags, listedIds, submitPost } from '../support/posts';
import { expect, expectAccessible, test } from './support/fixtures';
import { answer, button, expectPhotoDrawn, openMapAtPosts, postPin } from './support/post-steps';

const showList = (page, name) => page.getByRole('radio', { name }).click();

test('acceptance 10: three flags move a post from the map to the Moderation Queue, and Hide keeps it off', async ({
  app,
  page,
  server,
}) => {
  const [author, moderator] = [await server.signIn(), await server.signInModerator()];
  const post = await addPost(author);
  await gatherFlags(server, post, 2);
  await openMapAtPosts(app, page, await server.signIn());
  await postPin(page).click();
  await button(page, 'Report inappropriate').click();
  await page.getByRole('radio', { name: 'A person is visible' }).click();
  await expectAccessible(page);
  await answer(page, 'Report inappropriate', 'Send report');
  await expect(button(page, 'Locate me')).toBeVisible();
  await expect(postPin(page)).toHaveCount(0);

  await app.open('/me', { member: moderator });
  await page.getByRole('button', { name: /Moderation Queue 1 / }).click();
  for (const text of [post.note, '3 flags', 'A person is visible × 1', 'Offensive × 2'])
    await expect(page.getByText(text)).toBeVisible();
  await expectPhotoDrawn(page);
  await expectAccessible(page);
  await button(page, 'Hide').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('A face can be seen');
  await answer(page, 'Hide this post?', 'Hide');
  await expect(page.getByText('No post is flagged')).toBeVisible();
  expect(await openMapAtPosts(app, page, author)).toEqual([]);

  await app.tab('Me').click();
  await button(page, 'My Posts').click();
  await expect(page.getByText('From the moderator: A face can be seen')).toBeVisible();
  await page.getByText(post.note).click();
  await expectPhotoDrawn(page);
  await expect(button(page, 'Edit')).toHaveCount(0);
});

test('a moderator suspends an author with all their posts, undoes both, and finds it in the log', async ({
  app,
  page,
  server,
}) => {
  const author = await server.signIn();
  const post = await addPost(author);
  await gatherFlags(server, post, 1);
  await app.open('/moderation', { member: await server.signInModerator() });
  await button(page, 'Suspend author').click();
  await page.getByRole('checkbox', { name: 'Also hide all of their posts' }).click();
  await expectAccessible(page);
  await answer(page, 'Suspend this author?', 'Suspend author');
  expect((await submitPost(author)).body.code).toBe('suspended');

  await showList(page, 'Hidden');
  await expect(page.getByText('author suspended', { exact: true })).toBeVisible();
  await button(page, 'Restore').click();
  await answer(page, 'Restore this post?', 'Restore');
  expect(await listedIds(server.guest, '/posts')).toEqual([post.id]);

  await showList(page, 'Suspended');
  await button(page, 'Lift suspension').click();
  await answer(page, 'Lift this suspension?', 'Lift suspension');
  await expect(page.getByText('No author is suspended')).toBeVisible();
  expect((await submitPost(author)).status).toBe(201);

  await showList(page, 'Log');
  await expect(page.getByText('You · Graffiti')).toHaveCount(4);
  await expectAccessible(page);
});
