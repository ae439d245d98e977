import { openPhoto } from '../support/browserPhotoLibrary.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestUser } from '../support/factories.js';
import { createNetworkAccount } from '../support/networkAccounts.js';
import { expect, getControl, signIn, test } from '../support/playwright.js';

const CAPTION = 'Second breakfast';

async function openBrowserPage(page, controlName) {
  const pagePromise = page.context().waitForEvent('page');
  await getControl(page, controlName).tap();
  return pagePromise;
}

test('Mastodon, linked from the Share sheet, receives the photo after a Retry', async ({
  page,
}) => {
  const account = createNetworkAccount('mastodon');
  await signIn(page, await createTestUser(backend));
  await openPhoto(page, 'coffee');
  await getControl(page, 'Share').tap();
  await getControl(page, 'Caption', 'textbox').fill(CAPTION);

  await test.step('approving in the browser enables the toggle', async () => {
    await getControl(page, 'Link account, Mastodon').tap();
    await getControl(page, 'Your server', 'textbox').fill(`@${account.username}@mastodon.example`);
    const approvalPage = await openBrowserPage(page, 'Continue to Mastodon');
    await approvalPage.getByLabel('Username').fill(account.username);
    await approvalPage.getByRole('button', { name: 'Authorize' }).click({ noWaitAfter: true });

    await expect(getControl(page, 'Mastodon', 'switch')).not.toBeChecked();
  });

  await test.step('a rejected cross-post shows as failed', async () => {
    await account.setFault('rejection');
    await getControl(page, 'Mastodon', 'switch').tap();
    await getControl(page, 'Post').tap();
    await getControl(page, `Photo: ${CAPTION}`).tap();

    await expect(page.getByText('Mastodon didn’t accept this photo')).toBeVisible();
  });

  await test.step('Retry sends it, and View opens it on the network', async () => {
    await account.clearFault();
    await getControl(page, 'Retry Mastodon').tap();
    const postPage = await openBrowserPage(page, 'View on Mastodon');

    await expect(postPage.getByText(CAPTION)).toBeVisible();
    await expect(postPage.getByAltText('Posted photo')).toHaveJSProperty('naturalWidth', 600);
  });
});
