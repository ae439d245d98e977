import { randomInt } from 'node:crypto';
import { FAKE_APP_PASSWORD } from '../../dev/networks/hosts.js';
import { tapMenuAction } from '../support/browserMenu.js';
import { captureWithText } from '../support/captureWithText.js';
import { createSamplePost } from '../support/createSamplePost.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestUser } from '../support/factories.js';
import { createNetworkAccount } from '../support/networkAccounts.js';
import { captureScreen, expect, getControl, signIn, test } from '../support/playwright.js';
import { updateAsAdmin } from '../support/updateAsAdmin.js';

const WITH_SMALL = { hasSmallVariant: true };

function createUser() {
  const email = `noor${randomInt(10_000)}@example.com`;
  return createTestUser(backend, { displayName: 'Noor Haddad', email });
}

async function openSettings(page) {
  await getControl(page, 'Your profile').tap();
  await getControl(page, 'Settings').tap();
}

test('linking and unlinking', async ({ page, context }) => {
  await signIn(page, await createUser());
  await openSettings(page);

  await getControl(page, 'Link account, Mastodon').tap();
  await captureWithText(page, 'Your server', 'link-network-mastodon', WITH_SMALL);
  await getControl(page, 'Your server', 'textbox').fill('mastodno.example');
  await getControl(page, 'Continue to Mastodon').tap();
  await captureWithText(page, /find that server/, 'link-network-unknown-server');
  await getControl(page, 'Back').tap();

  await getControl(page, 'Link account, Bluesky').tap();
  await captureWithText(page, 'Create one on Bluesky', 'link-network-bluesky');
  await page.getByLabel('App password').fill('main password');
  await getControl(page, 'Link account').tap();
  await captureWithText(page, /not your main password/, 'link-network-invalid', WITH_SMALL);
  await getControl(page, 'Handle', 'textbox').fill('noor.bsky.social');
  await page.getByLabel('App password').fill('aaaa-bbbb-cccc-dddd');
  await getControl(page, 'Link account').tap();
  await captureWithText(page, /Wrong handle/, 'link-network-wrong-password');
  await page.getByLabel('App password').fill(FAKE_APP_PASSWORD);
  await getControl(page, 'Link account').tap();
  await getControl(page, 'Unlink Bluesky').waitFor();
  await captureScreen(page, 'settings-network-linked');
  await expect(page.getByText('Linked @')).not.toBeInViewport();
  await getControl(page, 'Unlink Bluesky').tap();
  await captureWithText(page, 'Unlink Bluesky?', 'settings-network-unlink');
  await getControl(page, 'Cancel').tap();

  await getControl(page, 'Link account, Pixelfed').tap();
  await context.setOffline(true);
  await captureWithText(page, /Connect to link/, 'link-network-offline');
});

test('cross-post statuses', async ({ page }) => {
  const user = await createUser();
  const accounts = ['mastodon', 'pixelfed', 'bluesky'].map((network) =>
    createNetworkAccount(network, { username: 'noor' }),
  );
  const [, pixelfedAccount, blueskyAccount] = accounts;
  for (const account of accounts) await account.linkToUser(user);
  await blueskyAccount.revokeTokens();
  await pixelfedAccount.setFault('outage');
  const postId = await createSamplePost(user, 'dandelions', {
    caption: 'A whole field of wishes.',
    networks: ['mastodon', 'bluesky'],
  });

  await signIn(page, user);
  await getControl(page, 'Photo: A whole field of wishes.').tap();
  await page.getByText('Sent to Mastodon').waitFor();
  await captureWithText(page, 'Link again', 'photo-network-revoked', WITH_SMALL);

  await getControl(page, 'Photo options').tap();
  await tapMenuAction(page, 'Change sharing');
  await getControl(page, 'Pixelfed', 'switch').tap();
  await captureWithText(page, /Anyone can see posts on/, 'change-sharing-networks');
  await getControl(page, 'Save').tap();
  await captureWithText(page, 'Couldn’t reach Pixelfed', 'photo-network-unreachable');
  await pixelfedAccount.setFault('hang');
  await getControl(page, 'Retry Pixelfed').tap();
  await captureWithText(page, 'Sending to Pixelfed…', 'photo-network-sending');
  await updateAsAdmin(`crossPosts/${postId}_pixelfed`, { error: 'networkUnavailable' });
  await captureWithText(page, /keep trying/, 'photo-network-retrying');
  await pixelfedAccount.clearFault();

  await getControl(page, 'Back').tap();
  await openSettings(page);
  await page
    .getByText('Linked networks')
    .evaluate((title) => title.scrollIntoView({ block: 'start' }));
  await captureWithText(page, 'Signed out', 'settings-network-revoked', WITH_SMALL);
});

test('links that cannot be loaded', async ({ page, context }) => {
  await signIn(page, await createUser());
  await getControl(page, 'Your profile').tap();
  await context.setOffline(true);
  await getControl(page, 'Settings').tap();
  await captureWithText(page, 'Your networks didn’t load', 'settings-network-offline');
});
