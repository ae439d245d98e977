import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { captureMail } from '../support/captureMail.js';
import { captureWithText } from '../support/captureWithText.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import { createTestUser } from '../support/factories.js';
import { findMailedLinkPath } from '../support/mailedLinks.js';
import { captureScreen, getControl, test } from '../support/playwright.js';
import { interceptNextAction } from './interceptNextAction.js';

const createAddress = (name) => `${name}${Date.now() % 10_000}@example.com`;

test('sign-in and registration forms', async ({ page, context }) => {
  await page.goto('/');
  await getControl(page, 'Sign in').tap();
  await captureWithText(page, 'Welcome back', 'sign-in-empty', { hasSmallVariant: true });

  await getControl(page, 'E-mail', 'textbox').fill(TEST_ACCOUNTS.maya.email);
  await getControl(page, 'Password', 'textbox').fill('wrong password');
  await getControl(page, 'Sign in').tap();
  await captureWithText(page, 'Wrong e-mail or password.', 'sign-in-error');

  await context.setOffline(true);
  await getControl(page, 'Sign in').tap();
  await captureWithText(page, 'Can’t reach the server', 'sign-in-offline');
  await context.setOffline(false);

  await getControl(page, 'Forgot it?').tap();
  await captureWithText(page, 'Reset your password', 'reset-password-default');
  await getControl(page, 'Back').tap();

  await getControl(page, 'Create an account').tap();
  await captureWithText(page, 'Create your account', 'register-default', { hasSmallVariant: true });
  await getControl(page, 'Create account').tap();
  await captureWithText(page, 'Accept the terms to continue.', 'register-error');
});

test('sign-in link for a new address', async ({ page }) => {
  const email = createAddress('noor');
  await page.goto('/');
  await getControl(page, 'Sign in').tap();
  await getControl(page, 'E-mail', 'textbox').fill(email);
  await getControl(page, 'E-mail me a sign-in link').tap();
  await captureWithText(page, 'Check your inbox', 'check-inbox-default');

  const linkPath = await findMailedLinkPath(email);
  await captureMail(page, email, 'mail-received-sign-in');
  await page.goto(getServerUrl('inbox'));
  await captureScreen(page, 'development-inbox-default');
  await page.goto(`${backend.url}/web/${linkPath}`);
  await captureWithText(page, 'Finish signing in', 'sign-in-page-default');

  const redemptionRoute = interceptNextAction(page);
  await page.goto(`/${linkPath}`);
  await captureWithText(page, 'Signing you in', 'sign-in-link-loading');
  await (await redemptionRoute).abort();
  await captureWithText(page, 'No connection', 'sign-in-link-offline');
  await getControl(page, 'Retry').tap();
  await captureWithText(page, 'Finish your profile', 'finish-profile-default');

  await page.goto(`/${linkPath}`);
  await captureWithText(page, 'Use this sign-in link?', 'sign-in-link-signed-in');
  await getControl(page, 'Continue').tap();
  await captureWithText(page, 'That link didn’t work', 'sign-in-link-error');
});

test('password reset', async ({ page }) => {
  const user = await createTestUser(backend, { email: createAddress('otto') });
  await user.call('accounts.requestSignInLink', { email: user.email, isPasswordReset: true });
  await captureMail(page, user.email, 'mail-received-reset');
  await page.goto(`/${await findMailedLinkPath(user.email)}`);
  await captureWithText(page, 'Saving it signs you out', 'new-password-reset');
});

test('new password and verification', async ({ page }) => {
  const user = await createTestUser(backend, { email: createAddress('pia'), emailVerified: false });
  await user.call('accounts.requestVerification');
  await captureMail(page, user.email, 'mail-received-verification');
  await page.goto(`${backend.url}/web/${await findMailedLinkPath(user.email)}`);
  await captureScreen(page, 'verify-email-page-default');

  await page.goto('/verify-email?code=unknown');
  await captureWithText(page, 'Sign in first', 'verify-email-signed-out');
  await getControl(page, 'Sign in').tap();
  await getControl(page, 'E-mail', 'textbox').fill(user.email);
  await getControl(page, 'Password', 'textbox').fill(user.password);
  const verificationRoute = interceptNextAction(page);
  await getControl(page, 'Sign in').tap();
  await captureWithText(page, 'Confirming your address', 'verify-email-loading');
  await (await verificationRoute).continue();
  await captureWithText(page, 'That link didn’t work', 'verify-email-error');

  await user.call('accounts.requestSignInLink', { email: user.email });
  await page.goto(`/${await findMailedLinkPath(user.email)}`);
  await getControl(page, 'Continue').tap();
  await captureWithText(page, 'Choose a new password', 'new-password-default');

  await page.goto('/verify-email?code=unknown');
  await captureWithText(page, 'You’re all set', 'verify-email-done');
});
