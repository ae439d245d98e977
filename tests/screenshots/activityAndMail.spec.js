import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { SEED_ALBUMS } from '../../dev/seed/albums.js';
import { readPhoto } from '../../dev/seed/photos.js';
import { SEED_POSTS } from '../../dev/seed/posts.js';
import { getAvatarKey } from '../../functions/shared/mediaKeys.js';
import { tapMenuAction } from '../support/browserMenu.js';
import { openPhoto } from '../support/browserPhotoLibrary.js';
import { captureMail } from '../support/captureMail.js';
import { createSamplePost } from '../support/createSamplePost.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import {
  addAlbumMember,
  createFriendship,
  createTestAlbum,
  createTestComment,
  createTestUser,
} from '../support/factories.js';
import { captureScreen, expect, getControl, signIn, test } from '../support/playwright.js';
import { updateAsAdmin } from '../support/updateAsAdmin.js';

function createNamedUsers(...displayNames) {
  return Promise.all(displayNames.map((displayName) => createTestUser(backend, { displayName })));
}

async function setAvatar(user, photoName) {
  const avatarKey = getAvatarKey(user.id, randomUUID());
  await user.upload(avatarKey, await readPhoto(photoName));
  await user.call('accounts.updateProfile', { avatarKey });
}

test('activity with the longest texts', async ({ page }) => {
  const [user, friend] = await createNamedUsers(
    'Noor Haddad',
    'Bartholomew Featherstonehaugh-Villanueva',
  );
  const albumId = await createTestAlbum(friend, {
    title: 'Every harbor, lighthouse and fishing village between Porto and Finisterre, 2026',
  });
  await addAlbumMember(friend, albumId, user);
  const postId = await createSamplePost(user, 'sunset');
  await createTestComment(friend, postId, 'The light on that ridge is unreal. '.repeat(28));
  await signIn(page, user);
  await getControl(page, 'Activity, unread').tap();
  await expect(page.getByText('commented:')).toBeVisible();
  await captureScreen(page, 'activity-longest', { hasSmallVariant: true });
});

test('activity', async ({ page }) => {
  const [user, albumOwner, commenter, requester] = await createNamedUsers(
    'Noor Haddad',
    'Ravi Menon',
    'June Park',
    'Otto Brandt',
  );
  await signIn(page, user);
  await getControl(page, 'Activity').tap();
  await expect(page.getByText('No activity yet')).toBeVisible();
  await captureScreen(page, 'activity-empty');

  await setAvatar(albumOwner, 'summit');
  await setAvatar(commenter, 'dandelions');
  await createFriendship(commenter, user);
  const albumId = await createTestAlbum(albumOwner, { title: 'Autumn hikes' });
  await addAlbumMember(albumOwner, albumId, user);
  await createTestAlbum(commenter, { title: 'Market mornings', visibility: 'friends' });
  await expect(page.getByText('Market mornings')).toBeVisible();
  await getControl(page, 'Back').tap();
  for (const photoName of ['autumn-ridge', 'forest-stream', 'mountain-trail']) {
    await createSamplePost(albumOwner, photoName, { albumId });
  }
  const postId = await createSamplePost(user, 'red-bowl');
  await commenter.call('posts.setLike', { postId, isLiked: true });
  await albumOwner.call('posts.setLike', { postId, isLiked: true });
  await createTestComment(commenter, postId, 'How did you keep just the red?');
  await requester.call('friendships.sendRequest', { userId: user.id });

  await getControl(page, 'Activity, unread').tap();
  await expect(page.getByText('added 3 photos')).toBeVisible();
  await captureScreen(page, 'activity-list', { hasSmallVariant: true });
  await page.context().setOffline(true);
  await captureScreen(page, 'activity-offline');

  await page.context().setOffline(false);
  await page.route(`${getServerUrl('firestore')}/**`, () => {});
  await page.goto('/');
  await getControl(page, 'Activity').tap();
  await captureScreen(page, 'activity-loading');
  await page.context().setOffline(true);
  await expect(page.getByText('No connection').last()).toBeVisible();
  await captureScreen(page, 'activity-error');
});

test('sending an album link by e-mail', async ({ page }) => {
  async function openMailScreen() {
    await page.goto(`/albums/${SEED_ALBUMS.goldenHour.id}`);
    await getControl(page, 'Send album').tap();
    await tapMenuAction(page, 'Send by e-mail');
    await expect(getControl(page, 'Send by e-mail', 'heading')).toBeVisible();
  }
  await openMailScreen();
  await captureScreen(page, 'mail-signed-out');
  await signIn(page, TEST_ACCOUNTS.maya);
  await openMailScreen();
  await captureScreen(page, 'mail-album');

  await getControl(page, 'To', 'textbox').fill('june@example.com');
  await getControl(page, 'Send').tap();
  await expect(page.getByText('Sent to june@example.com')).toBeVisible();
  await captureMail(page, 'june@example.com', 'mail-received-album');
});

test('sending by e-mail', async ({ page }) => {
  const [user] = await createNamedUsers('Noor Haddad');
  const postId = await createSamplePost(user, 'two-dogs', {
    caption: 'Pepper and Clove, up to no good.',
  });
  const address = `walt.${randomUUID().slice(0, 4)}@example.com`;
  await signIn(page, user);
  await page.goto(`/photos/${postId}`);
  await getControl(page, 'Send photo').tap();
  await tapMenuAction(page, 'Send by e-mail');
  await getControl(page, 'To', 'textbox').fill(`${address}; ines@example`);
  await getControl(page, 'Send').tap();
  await captureScreen(page, 'mail-invalid-address');

  await getControl(page, 'To', 'textbox').fill(address);
  await getControl(page, 'Message', 'textbox').fill('Thought you’d like this one!');
  await captureScreen(page, 'mail-photo', { hasSmallVariant: true });
  await page.context().setOffline(true);
  await getControl(page, 'Send').tap();
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'mail-failed');
  await page.context().setOffline(false);
  await getControl(page, 'Retry').tap();
  await expect(page.getByText(`Sent to ${address}`)).toBeVisible();

  await captureMail(page, address, 'mail-received');
});

test('a post whose e-mail failed', async ({ page }) => {
  const [user] = await createNamedUsers('Noor Haddad');
  const postId = await createSamplePost(user, 'sunset', { emailRecipients: ['otto@example.com'] });
  await signIn(page, user);
  await page.goto(`/photos/${postId}`);
  await expect(page.getByText('E-mailed to 1 person')).toBeVisible();

  const failure = { status: 'failed', unsentRecipients: ['otto@example.com'] };
  await updateAsAdmin(`mails/${user.id}_${postId}`, failure);
  await expect(getControl(page, 'Retry e-mail')).toBeVisible();
  await captureScreen(page, 'photo-mail-failed');
  await getControl(page, 'Retry e-mail').tap();
  await expect(page.getByText('E-mailed to 1 person')).toBeVisible();
  await captureScreen(page, 'photo-mail-sent');
});

test('the album picker and recipients on the Share screen', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  // Loads the covers, which are shown offline at the end.
  await getControl(page, 'Albums', 'tab').tap();
  await openPhoto(page, 'red-bowl');
  await getControl(page, 'Share').tap();
  await getControl(page, 'Album, None').tap();
  await captureScreen(page, 'album-picker-list', { hasSmallVariant: true });
  await getControl(page, 'New album').tap();
  await getControl(page, 'Album title', 'textbox').fill('Kitchen colors');
  await captureScreen(page, 'album-picker-new');
  await getControl(page, 'Create album').tap();
  await getControl(page, 'E-mail, Add people').tap();
  await getControl(page, 'To', 'textbox').fill('walt@example.com, ines@example.com');
  await captureScreen(page, 'share-recipients');
  await getControl(page, 'Done').tap();

  // The post stays in this page's queue, so the seeded data does not change.
  await page.context().setOffline(true);
  await expect(page.getByText('It will post when you’re back')).toBeVisible();
  await getControl(page, 'Post').tap();
  await getControl(page, 'Albums', 'tab').tap();
  await captureScreen(page, 'albums-pending');
  await getControl(page, 'Kitchen colors, Members · Pending').tap();
  await captureScreen(page, 'album-pending');
});

test('link pages', async ({ page }) => {
  const paths = {
    photo: `photos/${SEED_POSTS.sunset.id}`,
    album: `albums/${SEED_ALBUMS.colorHunt.id}`,
    private: `albums/${SEED_ALBUMS.recipes.id}`,
    malformed: 'albums/%20',
  };
  for (const [state, path] of Object.entries(paths)) {
    await page.goto(`${backend.url}/web/${path}`);
    await captureScreen(page, `link-page-${state}`);
  }
});
