import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { SEED_ALBUMS } from '../../dev/seed/albums.js';
import { SEED_POSTS } from '../../dev/seed/posts.js';
import { captureWithText } from '../support/captureWithText.js';
import { captureScreen, expect, getControl, signIn, test } from '../support/playwright.js';
import { stallQuery } from './stallQuery.js';

const ALBUM_PATH = `/albums/${SEED_ALBUMS.weekend.id}`;
const PHOTO_PATH = `/photos/${SEED_POSTS.brushes.id}`;

const USER_LISTS = [
  { name: 'likes', path: PHOTO_PATH, controlName: /^Liked by/, query: /"collectionId":"likes"/ },
  { name: 'album-members', path: ALBUM_PATH, controlName: '4 members', query: /"members"\}/ },
  { name: 'album-invite', path: ALBUM_PATH, controlName: 'Invite', query: /"members"\}/ },
];

for (const { name, path, controlName, query } of USER_LISTS) {
  test(`${name} before the list has loaded`, async ({ page, context }) => {
    await signIn(page, TEST_ACCOUNTS.maya);
    await stallQuery(page, query);
    await page.goto(path);
    await getControl(page, controlName).tap();
    await expect(getControl(page, 'Loading people', 'progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    await context.setOffline(true);
    await captureWithText(page, 'No connection', `${name}-error`);
  });
}
