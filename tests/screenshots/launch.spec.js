import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { captureWithText } from '../support/captureWithText.js';
import { backend } from '../support/emulatorBackend.js';
import { expect, getControl, signIn, test } from '../support/playwright.js';

function makeStorageUnreadable() {
  Object.defineProperty(Storage.prototype, 'length', {
    configurable: true,
    get() {
      throw new Error('the storage is unreadable');
    },
  });
}

test('unreadable storage at launch', async ({ page }) => {
  await page.addInitScript(makeStorageUnreadable);
  await page.goto('/');
  await captureWithText(page, 'Dapple couldn’t start', 'launch-error', { hasSmallVariant: true });
});

test('a response that a screen cannot render', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await getControl(page, 'Friends', 'tab').tap();
  await expect(page.getByText('Walt gets your photos')).toBeVisible();
  const json = { result: [{ id: 'ken', displayName: {} }] };
  await page.route(`${backend.url}/api`, (route) => route.fulfill({ json }), { times: 1 });
  await page.getByLabel('Find people by name').fill('ken');
  await captureWithText(page, 'Something went wrong', 'crash-default');

  await getControl(page, 'Start again').tap();
  await expect(getControl(page, 'Your profile')).toBeVisible();
});
