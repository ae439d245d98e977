import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { SEED_ALBUMS } from '../../dev/seed/albums.js';
import {
  choosePhotoFile,
  chooseSamplePhotos,
  setPermission,
} from '../support/browserPhotoLibrary.js';
import { captureWithText } from '../support/captureWithText.js';
import { captureMenu, choosePhotoOption, tapMenuAction } from '../support/browserMenu.js';
import { createSamplePost } from '../support/createSamplePost.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import { addAlbumMember, createTestAlbum, createTestUser } from '../support/factories.js';
import { captureScreen, expect, getControl, signIn, test } from '../support/playwright.js';
import { stallQuery } from './stallQuery.js';

const WITH_SMALL_VARIANT = { hasSmallVariant: true };

function getAlbumCard(page, album) {
  return page.getByRole('button', { name: `${album.title},` });
}

async function openAlbum(page, album) {
  await getAlbumCard(page, album).tap();
  await expect(page.getByTestId('photo grid').locator('img').last()).toBeVisible();
  await expect(page.getByTestId('photo grid').getByTestId('skeleton')).toHaveCount(0);
}

/** Runs in the page, whose file store waits for an IndexedDB transaction's `complete` event. */
function stallSecondImport() {
  const { put } = IDBObjectStore.prototype;
  let importCount = 0;
  IDBObjectStore.prototype.put = function putFile(bytes, path) {
    if (path?.startsWith('imports/') && ++importCount === 2) {
      this.transaction.addEventListener('complete', (event) => event.stopImmediatePropagation());
    }
    return put.call(this, bytes, path);
  };
}

test('album lists', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await getControl(page, 'Albums', 'tab').tap();
  await expect(getAlbumCard(page, SEED_ALBUMS.weekend)).toBeVisible();
  await captureScreen(page, 'albums-mine', WITH_SMALL_VARIANT);
  await getControl(page, 'Public', 'radio').tap();
  await captureWithText(page, 'Newest', 'albums-public');
  await getControl(page, 'Shared with me', 'radio').tap();
  await captureWithText(page, '2 albums', 'albums-shared', WITH_SMALL_VARIANT);

  await openAlbum(page, SEED_ALBUMS.longest);
  await captureScreen(page, 'album-longest-texts', WITH_SMALL_VARIANT);
  await captureMenu(page, 'album-options-menu', () => getControl(page, 'Album options').tap());
  await tapMenuAction(page, 'See members');
  await captureWithText(page, 'Viewer', 'album-members-viewer');
  await getControl(page, 'Leave album').tap();
  await captureScreen(page, 'album-members-leave');
});

test('an album and its settings', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await getControl(page, 'Albums', 'tab').tap();
  await openAlbum(page, SEED_ALBUMS.weekend);
  await captureScreen(page, 'album-owner', WITH_SMALL_VARIANT);
  await captureMenu(page, 'album-add-menu', () => getControl(page, 'Add photo').tap());
  await tapMenuAction(page, 'Cancel');
  await captureMenu(page, 'album-send-menu', () => getControl(page, 'Send album').tap());
  await tapMenuAction(page, 'Cancel');

  await getControl(page, '4 members').tap();
  await captureWithText(page, 'Viewer', 'album-members-owner', WITH_SMALL_VARIANT);
  await captureMenu(page, 'album-members-menu', () => getControl(page, 'Manage Ken Sato').tap());
  await tapMenuAction(page, 'Remove from album');
  await captureWithText(page, 'Remove Ken Sato?', 'album-members-remove');
  await getControl(page, 'Cancel').tap();
  await getControl(page, 'Back').tap();
  await getControl(page, 'Album settings').tap();
  await captureScreen(page, 'album-settings-default', WITH_SMALL_VARIANT);
  await getControl(page, 'Delete album').tap();
  await captureScreen(page, 'album-settings-delete');
  await getControl(page, 'Cancel').tap();
  await getControl(page, 'Public', 'radio').tap();
  await getControl(page, 'Save').tap();
  await captureScreen(page, 'album-settings-widen');
  await getControl(page, 'Cancel').tap();
  await getControl(page, 'Only me', 'radio').tap();
  await getControl(page, 'Save').tap();
  await captureWithText(page, 'Hide this album from its members?', 'album-settings-hide');
  await getControl(page, 'Cancel').tap();
  await page.context().setOffline(true);
  await captureWithText(page, 'Connect to save changes', 'album-settings-offline');
  await page.context().setOffline(false);

  await page.goto(`/albums/${SEED_ALBUMS.recipes.id}`);
  await getControl(page, 'Invite').tap();
  await getControl(page, 'Search friends', 'textbox').fill('Ravi');
  await captureWithText(page, 'has that name', 'album-invite-no-match');
  await getControl(page, 'Clear search').tap();
  await getControl(page, 'Ken Sato', 'checkbox').tap();
  await captureScreen(page, 'album-invite-selected', WITH_SMALL_VARIANT);
  await getControl(page, 'Invite 1 friend').tap();
  await captureScreen(page, 'album-invite-private');
});

test('a first album, online and offline', async ({ page }) => {
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
  await signIn(page, user);
  await getControl(page, 'Albums', 'tab').tap();
  await getControl(page, 'Shared with me', 'radio').tap();
  await captureWithText(page, 'Nothing shared yet', 'albums-shared-empty');
  await getControl(page, 'Mine', 'radio').tap();
  await captureWithText(page, 'No albums yet', 'albums-empty');
  await getControl(page, 'Create an album').tap();
  await captureScreen(page, 'new-album-empty');
  await getControl(page, 'Create album').tap();
  await captureScreen(page, 'new-album-invalid');
  await getControl(page, 'Title', 'textbox').fill('Coast walk');
  await page.context().setOffline(true);
  await captureWithText(
    page,
    'You can still start an album',
    'new-album-offline',
    WITH_SMALL_VARIANT,
  );
  await page.context().setOffline(false);

  await page.goto(`/albums/${await createTestAlbum(user, { title: 'Coast walk' })}`);
  await captureWithText(page, 'Tap Add photo', 'album-empty');
  await getControl(page, 'Invite').tap();
  await captureWithText(page, 'No friends to invite yet', 'album-invite-empty');
  await getControl(page, 'Back').tap();

  async function openPhotoPicker() {
    await getControl(page, 'Add photo').tap();
    await tapMenuAction(page, 'Add up to 50 as they are');
  }
  await setPermission(page, 'library', false);
  await openPhotoPicker();
  await captureWithText(page, 'Open settings', 'album-permission-refused');
  await getControl(page, 'Cancel').tap();
  await setPermission(page, 'library', true);
  await page.route('**/media/posts/**', () => {});
  await openPhotoPicker();
  await chooseSamplePhotos(page, ['sunset', 'dandelions', 'forest-stream']);
  await expect(page.getByTestId('photo grid').locator('img')).toHaveCount(3);
  await openPhotoPicker();
  await choosePhotoFile(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') });
  await captureWithText(page, '1 photo couldn’t be added', 'album-uploading');
  await getControl(page, 'Dismiss').tap();

  await page.context().setOffline(true);
  await captureWithText(page, 'will upload later', 'album-offline', WITH_SMALL_VARIANT);
  await getControl(page, 'Back').tap();
  await getControl(page, 'Albums', 'tab').tap();
  await captureScreen(page, 'albums-offline');
  await getControl(page, 'Public', 'radio').tap();
  await captureWithText(page, 'No connection', 'albums-error');
});

test('an album while its photos are imported', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await getControl(page, 'Albums', 'tab').tap();
  await openAlbum(page, SEED_ALBUMS.weekend);
  await getControl(page, 'Add photo').tap();
  await tapMenuAction(page, 'Add up to 50 as they are');
  await page.route('**/media/posts/**', () => {});
  await page.evaluate(stallSecondImport);
  await chooseSamplePhotos(page, ['sunset', 'dandelions']);
  await captureWithText(page, 'Preparing photo 2 of 2', 'album-importing');
  // Closing the page releases its stalled uploads, which would change the seeded album.
  await page.context().setOffline(true);
});

test('an album with photos that its members cannot see', async ({ page }) => {
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const album = { title: 'Slow mornings' };
  const albumId = await createTestAlbum(user, album);
  await createSamplePost(user, 'coffee', { albumId, visibility: 'private' });
  await createSamplePost(user, 'living-room', { albumId, visibility: 'friends' });
  await signIn(page, user);
  await getControl(page, 'Albums', 'tab').tap();
  await expect(getAlbumCard(page, album).locator('img').last()).toBeVisible();
  await openAlbum(page, album);
  await captureWithText(page, 'Only me', 'album-narrower-photos');

  await getControl(page, 'Photo').tap();
  await choosePhotoOption(page, 'Remove from album');
  await captureWithText(page, 'Remove this photo from the album?', 'photo-remove-from-album');
});

test('an album whose members are all of the user’s friends', async ({ page }) => {
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const albumId = await createTestAlbum(user);
  await addAlbumMember(user, albumId, await createTestUser(backend));
  await signIn(page, user);
  await page.goto(`/albums/${albumId}`);
  await getControl(page, 'Invite').tap();
  await captureWithText(page, 'Everyone’s here', 'album-invite-all-members');
});

test('public albums whose owners are all blocked', async ({ page }) => {
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const ownerIds = new Set(Object.values(SEED_ALBUMS).map((album) => album.ownerId));
  for (const userId of ownerIds) await user.call('friendships.block', { userId });
  await signIn(page, user);
  await getControl(page, 'Albums', 'tab').tap();
  await getControl(page, 'Public', 'radio').tap();
  await captureWithText(page, 'No public albums yet', 'albums-public-empty');
});

test('albums while signed out or without access', async ({ page }) => {
  await page.goto(`/albums/${SEED_ALBUMS.weekend.id}`);
  await captureWithText(page, 'You don’t have access', 'album-denied-signed-out');
  await getControl(page, 'Back to feed').tap();
  await getControl(page, 'Albums', 'tab').tap();
  await openAlbum(page, SEED_ALBUMS.goldenHour);
  await captureScreen(page, 'album-signed-out');
  await getControl(page, 'Back').tap();
  await getControl(page, 'New album').tap();
  await captureWithText(page, 'Start an album', 'new-album-signed-out');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Mine', 'radio').tap();
  await captureScreen(page, 'albums-signed-out');

  await signIn(page, TEST_ACCOUNTS.ines);
  await page.goto(`/albums/${SEED_ALBUMS.weekend.id}`);
  await captureWithText(page, 'You don’t have access', 'album-denied');
});

test('albums while loading', async ({ page }) => {
  await page.route(`${getServerUrl('firestore')}/**`, () => {});
  await page.goto(`/albums/${SEED_ALBUMS.goldenHour.id}`);
  await expect(getControl(page, 'Loading the album', 'progressbar')).toBeVisible();
  await captureScreen(page, 'album-loading');
  await captureWithText(page, 'No connection', 'album-error');
  await page.goto('/');
  await getControl(page, 'Albums', 'tab').tap();
  await captureScreen(page, 'albums-loading');
});

test('an album before its photos have loaded', async ({ page, context }) => {
  await stallQuery(page, /"collectionId":"posts"/);
  await page.goto(`/albums/${SEED_ALBUMS.goldenHour.id}`);
  await expect(getControl(page, 'Loading photos', 'progressbar')).toBeVisible();
  await captureScreen(page, 'album-photos-loading');
  await context.setOffline(true);
  await captureWithText(page, 'No connection', 'album-photos-error');
});
