import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { SEED_ALBUMS } from '../../dev/seed/albums.js';
import { tapMenuAction } from '../support/browserMenu.js';
import { openPhoto } from '../support/browserPhotoLibrary.js';
import { captureMail } from '../support/captureMail.js';
import { createSamplePost } from '../support/createSamplePost.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestUser } from '../support/factories.js';
import { captureScreen, expect, getControl, signIn, test } from '../support/playwright.js';
import { updateAsAdmin } from '../support/updateAsAdmin.js';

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
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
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
  await getControl(page, 'Link only', 'radio').tap();
  await captureScreen(page, 'mail-photo-link');
  await getControl(page, 'Attach photo', 'radio').tap();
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
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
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
  await getControl(page, 'To', 'textbox').fill('walt@example');
  await getControl(page, 'Close').tap();
  await expect(page.getByText('Discard these addresses?')).toBeVisible();
  await captureScreen(page, 'share-recipients-discard');
  await getControl(page, 'Keep editing').tap();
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
