import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { SEED_ALBUMS } from '../../dev/seed/albums.js';
import { SEED_POSTS } from '../../dev/seed/posts.js';
import { captureWithText } from '../support/captureWithText.js';
import { captureMenu, choosePhotoOption, tapMenuAction } from '../support/browserMenu.js';
import { createSamplePost } from '../support/createSamplePost.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import {
  createFriendship,
  createTestAlbum,
  createTestComment,
  createTestFriends,
  createTestPost,
  createTestUser,
} from '../support/factories.js';
import { captureScreen, expect, getControl, signIn, test } from '../support/playwright.js';
import { stallQuery } from './stallQuery.js';

const { brushes, longest, privateCoffee, redBowl } = SEED_POSTS;
const LONGEST_NAME = 'Bartholomew Featherstonehaugh-Villanueva';
const WITH_SMALL = { hasSmallVariant: true };
const FIRESTORE_URLS = `${getServerUrl('firestore')}/**`;

test('feed and photo, signed out', async ({ page }) => {
  await page.goto(`/photos/${privateCoffee.id}`);
  await captureWithText(page, 'You don’t have access', 'photo-denied-signed-out');
  await getControl(page, 'Back to feed').tap();
  await captureWithText(page, 'Edit a photo', 'feed-signed-out', WITH_SMALL);
  await page.goto(`/photos/${longest.id}`);
  await captureWithText(page, TEST_ACCOUNTS.maximiliana.displayName, 'photo-longest', WITH_SMALL);
  await page.getByText('No comments yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-signed-out');
});

test('photo while the server is unreachable', async ({ page, context }) => {
  await page.route(FIRESTORE_URLS, () => {});
  await page.goto(`/photos/${longest.id}`);
  await expect(page.getByLabel('Loading photo')).toBeVisible();
  await captureScreen(page, 'photo-loading');
  await context.setOffline(true);
  await captureWithText(page, 'No connection', 'photo-offline');
});

test('a photo before its comments have loaded', async ({ page, context }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await page.getByText(TEST_ACCOUNTS.theo.displayName).first().waitFor();
  await stallQuery(page, /"collectionId":"comments"/);
  await getControl(page, `Photo: ${redBowl.caption}`).tap();
  await getControl(page, 'Add a comment', 'textbox').waitFor();
  await captureScreen(page, 'photo-comments-loading');
  await context.setOffline(true);
  await captureWithText(page, 'The comments didn’t load', 'photo-comments-error');
});

test('a photo with more than one page of comments', async ({ page }) => {
  const [owner, friend] = await createTestFriends(backend, 'Noor Haddad', 'Sam Okafor');
  const postId = await createSamplePost(owner, 'sunset');
  const dialogue = [
    [friend, 'Where did you take this?'],
    [owner, 'From the ridge above the harbor.'],
    [friend, 'That light is wonderful.'],
    [owner, 'It lasted about five minutes.'],
    [friend, 'Which effect is on the sky?'],
    [owner, 'A little Bloom, painted in.'],
    [friend, 'I have to try that.'],
    [owner, 'Come along next time!'],
  ];
  for (const [author, body] of Array(4).fill(dialogue).flat()) {
    await createTestComment(author, postId, body);
  }
  await signIn(page, owner);
  await page.goto(`/photos/${postId}`);
  await getControl(page, 'Show earlier comments').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-comments-earlier');
});

test('likes after the last one is withdrawn', async ({ page }) => {
  const owner = await createTestUser(backend);
  const postId = await createTestPost(owner, { visibility: 'public' });
  await owner.call('posts.setLike', { postId, isLiked: true });
  await page.goto(`/photos/${postId}`);
  await page.getByText(/^Liked by/).tap();
  await owner.call('posts.setLike', { postId, isLiked: false });
  await captureWithText(page, 'No likes yet', 'likes-empty');
});

test('feed without posts', async ({ page, context }) => {
  await signIn(page, await createTestUser(backend, { displayName: 'Noor Haddad' }));
  await captureWithText(page, 'Your feed starts here', 'feed-empty');
  await context.setOffline(true);
  await captureWithText(page, 'You’re offline', 'feed-empty-offline', WITH_SMALL);
  await context.setOffline(false);

  await page.route(FIRESTORE_URLS, () => {});
  await page.reload();
  await expect(page.getByLabel('Loading photo').first()).toBeVisible();
  await captureScreen(page, 'feed-loading');
  await captureWithText(page, 'No connection', 'feed-error');
});

test('feed with the longest texts, and a new post', async ({ page }) => {
  const reader = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const friend = await createTestUser(backend, { displayName: LONGEST_NAME });
  await createFriendship(friend, reader);
  const albumId = await createTestAlbum(friend, {
    title: SEED_ALBUMS.longest.title,
    visibility: 'friends',
  });
  await createSamplePost(friend, 'mountain-trail', { caption: 'Day one.' });
  await createSamplePost(friend, 'autumn-ridge', { albumId, caption: longest.caption });
  await signIn(page, reader);
  await captureWithText(page, SEED_ALBUMS.longest.title, 'feed-longest', WITH_SMALL);

  await page.getByText('You’re all caught up').scrollIntoViewIfNeeded();
  await createSamplePost(friend, 'sunset');
  await captureWithText(page, 'New photos', 'feed-new-photos');
  await page.goto(`/photos/${privateCoffee.id}`);
  await captureWithText(page, 'Ask its owner', 'photo-denied');
});

test('feed and photo', async ({ page, context }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await captureWithText(page, redBowl.caption, 'feed-default', WITH_SMALL);
  await captureMenu(page, 'feed-menu', () => page.getByLabel('Photo options').first().tap());
  await tapMenuAction(page, 'Cancel');
  await captureMenu(page, 'feed-report', async () => {
    await page.getByLabel('Photo options').first().tap();
    await tapMenuAction(page, 'Report photo');
  });
  await tapMenuAction(page, 'Cancel');

  await getControl(page, `Photo: ${brushes.caption}`).tap();
  await captureWithText(page, 'Sent to Mastodon', 'photo-owner', WITH_SMALL);
  await getControl(page, `Photo: ${brushes.caption}`).tap();
  await expect(page.getByTestId('zoomable photo')).toBeVisible();
  await captureScreen(page, 'photo-zoom');
  await getControl(page, 'Close').tap();
  await page.getByText(/^Liked by/).tap();
  await captureWithText(page, TEST_ACCOUNTS.walt.displayName, 'likes-default');
  await getControl(page, 'Back').tap();

  await captureMenu(page, 'photo-menu', () => getControl(page, 'Photo options').tap());
  await tapMenuAction(page, 'Delete photo');
  await captureWithText(page, 'Delete this photo?', 'photo-delete');
  await getControl(page, 'Cancel').tap();
  for (const label of ['Edit caption', 'Edit location', 'Change sharing']) {
    await choosePhotoOption(page, label);
    await expect(getControl(page, 'Save')).toBeVisible();
    await captureScreen(page, `${label.toLowerCase().replace(' ', '-')}-default`, WITH_SMALL);
    await getControl(page, 'Back').tap();
  }

  await getControl(page, 'Comment, 3 comments').tap();
  await captureScreen(page, 'photo-comments', WITH_SMALL);
  await captureMenu(page, 'photo-comment-menu', () => page.getByText('Trying this tonight.').tap());
  await tapMenuAction(page, 'Delete comment');
  await captureWithText(page, 'Delete this comment?', 'photo-comment-delete');
  await getControl(page, 'Cancel').tap();
  await captureMenu(page, 'photo-send-menu', () => getControl(page, 'Send photo').tap());
  await tapMenuAction(page, 'Cancel');
  await getControl(page, 'Add a comment', 'textbox').fill(
    'That blue is something else. '.repeat(35),
  );
  await captureWithText(page, 'too long', 'photo-comment-too-long');
  await context.setOffline(true);
  await getControl(page, 'Add a comment', 'textbox').fill('Bring yours next time!');
  await getControl(page, 'Send comment').tap();
  await captureWithText(page, 'Not sent', 'photo-comment-error');
  await choosePhotoOption(page, 'Edit caption');
  await captureWithText(page, 'Connect to save changes', 'edit-caption-offline');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Back').tap();
  await captureWithText(page, 'Discard your comment?', 'photo-comment-discard');
  await getControl(page, 'Discard').tap();
  await getControl(page, 'Feed', 'tab').tap();
  await captureScreen(page, 'feed-offline');

  await page.route(FIRESTORE_URLS, (route) => route.abort());
  await context.setOffline(false);
  await page.goto('/');
  await captureWithText(page, 'Showing saved photos', 'feed-server-unreachable');
});
