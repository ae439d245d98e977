import { openPhoto } from '../support/browserPhotoLibrary.js';
import { captureWithText } from '../support/captureWithText.js';
import { backend } from '../support/emulatorBackend.js';
import { addAlbumMember, createTestAlbum, createTestUser } from '../support/factories.js';
import { expect, getControl, test } from '../support/playwright.js';

const WITH_SMALL = { hasSmallVariant: true };
const MEDIA_URLS = '**/media/posts/**';

async function limitUploadSpeed(page, bytesPerSecond) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

function switchToMobileData(page) {
  return page.evaluate(() => {
    Object.defineProperty(navigator.connection, 'type', { value: 'cellular' });
    navigator.connection.dispatchEvent(new Event('change'));
  });
}

async function openShare(page, photoName, caption) {
  await openPhoto(page, photoName);
  await getControl(page, 'Share').tap();
  await getControl(page, 'Caption', 'textbox').fill(caption);
}

test('share sheet and upload queue', async ({ page, context }) => {
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const albumOwner = await createTestUser(backend);
  const albumId = await createTestAlbum(albumOwner, { title: 'Sunday walks' });
  await addAlbumMember(albumOwner, albumId, user);

  await page.goto('/');
  await openShare(page, 'red-bowl', 'The last fig of the season');
  await captureWithText(page, 'Sign in to share', 'share-signed-out');
  await getControl(page, 'Sign in to post').tap();
  await getControl(page, 'E-mail', 'textbox').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await getControl(page, 'Sign in').tap();
  await captureWithText(page, 'Who can see it', 'share-default', WITH_SMALL);
  await getControl(page, 'Back').tap();
  await captureWithText(page, 'Discard this post?', 'share-discard');
  await getControl(page, 'Keep editing').tap();

  await context.setOffline(true);
  await captureWithText(page, 'It will post when you’re back', 'share-offline');
  await getControl(page, 'Post').tap();
  await captureWithText(page, '1 photo waiting to post', 'feed-upload-waiting', WITH_SMALL);
  await page.getByText('1 photo waiting to post').tap();
  await page.route(MEDIA_URLS, (route) => route.abort());
  await context.setOffline(false);
  await captureWithText(page, '2 of 8 tries', 'uploads-retrying');
  await page.unroute(MEDIA_URLS);
  await getControl(page, 'Retry now').tap();
  await getControl(page, 'Back').tap();
  await expect(getControl(page, 'Photo: The last fig of the season')).toBeVisible();

  await openShare(page, 'forest-stream', 'We followed the water all the way down. '.repeat(13));
  await getControl(page, 'Album', 'radio').tap();
  await captureWithText(page, '520 / 500', 'share-invalid', WITH_SMALL);
  await getControl(page, 'Caption', 'textbox').fill('Down by the stream');
  await getControl(page, 'Album, None').tap();
  await getControl(page, 'Sunday walks', 'radio').tap();
  await getControl(page, 'Friends', 'radio').tap();
  await captureWithText(page, 'Take it out of the album?', 'share-leave-album');
  await getControl(page, 'Cancel').tap();
  await albumOwner.call('albums.setRole', { albumId, userId: user.id, role: 'viewer' });
  await getControl(page, 'Post').tap();
  await captureWithText(page, 'Couldn’t post 1 photo', 'feed-upload-failed');

  await openShare(page, 'two-dogs', 'Made two friends');
  await limitUploadSpeed(page, 4_000);
  await getControl(page, 'Post').tap();
  await captureWithText(page, 'Posting 1 photo', 'feed-uploading');
  await page.getByText('Posting 1 photo').tap();
  await captureWithText(page, 'Change album', 'uploads-default');
  await getControl(page, 'Change album').tap();
  await captureWithText(page, 'Edit post', 'edit-upload-default', WITH_SMALL);
  await getControl(page, 'Back').tap();
  await context.setOffline(true);
  await captureWithText(page, 'Uploads continue', 'uploads-offline', WITH_SMALL);

  for (const label of ['Back', 'Your profile', 'Settings']) await getControl(page, label).tap();
  await getControl(page, 'Upload on Wi-Fi only', 'switch').tap();
  await getControl(page, 'Upload queue, 2 waiting').tap();
  await switchToMobileData(page);
  await context.setOffline(false);
  await captureWithText(page, 'Waiting for Wi-Fi', 'uploads-wifi');
  await getControl(page, 'Retry now').tap();
  await captureWithText(page, 'Use mobile data?', 'uploads-mobile-data');
  await getControl(page, 'Wait for Wi-Fi').tap();

  await getControl(page, 'Cancel').tap();
  await captureWithText(page, 'Cancel this upload?', 'uploads-cancel');
  await getControl(page, 'Don’t post it').tap();
  await getControl(page, 'Cancel').tap();
  await getControl(page, 'Don’t post it').tap();
  await getControl(page, 'Clear').tap();
  await captureWithText(page, 'Nothing to upload', 'uploads-empty');
});
