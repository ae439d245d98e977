import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { captureWithText } from '../support/captureWithText.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import { captureScreen, getControl, signIn, test } from '../support/playwright.js';
import { stallQuery } from './stallQuery.js';

test('settings while the server is unreachable', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await page.route(`${getServerUrl('firestore')}/**`, () => {});
  await page.reload();
  for (const label of ['Your profile', 'Settings']) await getControl(page, label).tap();
  await captureWithText(page, 'Blocked people', 'settings-loading');
  await captureWithText(page, 'Your settings didn’t load', 'settings-error');
  await getControl(page, 'Blocked people').tap();
  await captureWithText(page, 'No connection', 'blocked-people-error');
});

test('blocked people before the list has loaded', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await stallQuery(page, /"collectionId":"blocks"/);
  for (const label of ['Your profile', 'Settings']) await getControl(page, label).tap();
  await getControl(page, 'Blocked people').tap();
  await getControl(page, 'Loading people', 'progressbar').waitFor();
  await captureScreen(page, 'blocked-people-loading');
});

/** Runs in the page. It keeps Firebase's keys, so the user stays signed in. */
function clearAppRecords() {
  const keys = Object.keys(localStorage).filter((key) => !key.startsWith('firebase:'));
  for (const key of keys) localStorage.removeItem(key);
}

test('the user’s own data before it has loaded', async ({ page, context }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await page.route(`${getServerUrl('firestore')}/**`, () => {});
  await page.route(`${backend.url}/api`, () => {});
  await page.addInitScript(clearAppRecords);
  await page.reload();
  await getControl(page, 'Friends', 'tab').tap();
  await getControl(page, 'Loading people', 'progressbar').waitFor();
  await captureScreen(page, 'friends-list-loading');
  // Restarts Firestore's 10-second connection timeout, after which a list shows its error.
  await page.reload();
  await getControl(page, 'Your profile').tap();
  await getControl(page, 'Loading photos', 'progressbar').waitFor();
  await captureScreen(page, 'profile-own-loading');
  await getControl(page, 'Edit profile').tap();
  await getControl(page, 'Loading your profile', 'progressbar').waitFor();
  await captureScreen(page, 'edit-profile-loading');

  await context.setOffline(true);
  await getControl(page, 'Back').tap();
  await captureWithText(page, 'No connection', 'profile-own-error');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Friends', 'tab').tap();
  await captureWithText(page, 'No connection', 'friends-list-error');
});

test('signed out', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'Friends', 'tab').tap();
  await captureWithText(page, 'Better with friends', 'friends-signed-out');
  await getControl(page, 'Settings').tap();
  await captureWithText(page, 'About Dapple', 'settings-signed-out');
  await getControl(page, 'About Dapple').tap();
  await captureWithText(page, 'Credits', 'about-default');

  for (const [label, name] of [
    ['Terms of use', 'terms'],
    ['Privacy policy', 'privacy-policy'],
    ['Credits', 'credits'],
  ]) {
    await getControl(page, label).tap();
    await captureScreen(page, `${name}-default`);
    await getControl(page, 'Back').tap();
  }
});
