import { POST_SPOT } from '../../support/posts';
import { expect } from './fixtures';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const postPin = (page) => button(page, "Member's post: Graffiti");

/** Presses a button of the dialog with this title, and waits for it to close. */
export async function answer(page, title, label) {
  const dialog = page.getByRole('dialog', { name: title });
  await button(dialog, label).click();
  await expect(dialog).toBeHidden();
}

/** Resolves to the posts that the map was given. */
export async function openMapAtPosts(app, page, member) {
  const [reply] = await Promise.all([
    page.waitForResponse(/\/posts\?bbox/),
    app.open(`/?lat=${POST_SPOT.lat}&lng=${POST_SPOT.lng}&zoom=16`, { member }),
  ]);
  return (await reply.json()).items;
}

export function expectPhotoDrawn(page, width = 320) {
  return expect(button(page, 'Enlarge the photo').locator('img')).toHaveJSProperty('naturalWidth', width);
}
