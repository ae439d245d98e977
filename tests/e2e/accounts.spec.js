import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { choosePhotoFile } from '../support/browserPhotoLibrary.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import { createJpeg, createTestUser, signInWithPassword } from '../support/factories.js';
import { findMailedLinkPath } from '../support/mailedLinks.js';
import { expect, getControl, signIn, test } from '../support/playwright.js';

test('an account goes from registration to deletion', async ({ page }) => {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'a long password' };
  const surname = randomUUID().slice(0, 8);
  const friend = await createTestUser(backend, { displayName: `Zoë ${surname}` });

  await test.step('register', async () => {
    await page.goto('/');
    await getControl(page, 'Sign in').tap();
    await getControl(page, 'Create an account').tap();
    await getControl(page, 'Your name', 'textbox').fill(`Noor ${surname}`);
    await getControl(page, 'E-mail', 'textbox').fill(`${credentials.email.toUpperCase()} `);
    await getControl(page, 'Password', 'textbox').fill(credentials.password);
    await page.getByRole('checkbox').tap();
    await getControl(page, 'Create account').tap();
    await expect(getControl(page, 'Your profile')).toBeVisible();
  });

  await test.step('verify the address', async () => {
    await expect.poll(() => findMailedLinkPath(credentials.email)).toBeDefined();
    await page.goto(`/${await findMailedLinkPath(credentials.email)}`);
    await expect(page.getByText(`${credentials.email} is confirmed.`)).toBeVisible();
    await getControl(page, 'Continue').tap();
  });

  await test.step('add a friend', async () => {
    await getControl(page, 'Friends', 'tab').tap();
    await page.getByLabel('Find people by name').fill(`zoe ${surname}`);
    await getControl(page, 'Add friend').tap();
    await expect(getControl(page, 'Cancel request')).toBeVisible();
    const [requester] = await friend.call('accounts.search', { text: surname });
    await friend.call('friendships.acceptRequest', { userId: requester.id });
    await getControl(page, 'Clear search').tap();
    await expect(getControl(page, '1 friend', 'heading')).toBeVisible();
  });

  await test.step('choose an avatar, which the friend gets as a square', async () => {
    for (const label of ['Your profile', 'Edit profile', 'Add a photo']) {
      await getControl(page, label).tap();
    }
    const buffer = await createJpeg({ width: 300, height: 200 });
    await choosePhotoFile(page, { name: 'avatar.jpg', mimeType: 'image/jpeg', buffer });
    await expect(getControl(page, 'Change photo')).toBeVisible();
    await getControl(page, 'Back').tap();

    const [{ avatarUrl }] = await friend.call('accounts.listFriends', { userId: friend.id });
    const response = await friend.sendRequest(`/media/${avatarUrl}`);
    const { width, height } = await sharp(await response.arrayBuffer()).metadata();
    expect(width).toBe(height);
  });

  await test.step('delete the account', async () => {
    for (const label of ['Settings', 'Delete account', 'Delete my account', 'Delete forever']) {
      await getControl(page, label).tap();
    }
    await expect(page.getByText('Your account is deleted.')).toBeVisible();
    expect(await signInWithPassword(credentials)).toBeNull();
  });
});

test('starts signed in while every request to the backend stalls', async ({ page }) => {
  await signIn(page, await createTestUser(backend));
  for (const serverName of ['auth', 'firestore', 'functions']) {
    await page.route(`${getServerUrl(serverName)}/**`, () => {});
  }
  // Keeps Firebase's own request timeout from ending the stall.
  await page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...rest) =>
      delayMs >= 30_000 ? 0 : setTimeout(callback, delayMs, ...rest);
  });

  await page.goto('/');

  await expect(getControl(page, 'Your profile')).toBeVisible();
});
