import { randomUUID } from 'node:crypto';
import { readPhoto } from '../../dev/seed/photos.js';
import { getAvatarKey } from '../../functions/shared/mediaKeys.js';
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
