import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { captureWithText } from '../support/captureWithText.js';
import { getServerUrl } from '../support/emulatorBackend.js';
import { captureScreen, getControl, signIn, test } from '../support/playwright.js';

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
