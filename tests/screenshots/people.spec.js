import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { captureMenu, tapMenuAction } from '../support/browserMenu.js';
import { chooseSamplePhoto, setPermission } from '../support/browserPhotoLibrary.js';
import { captureMail } from '../support/captureMail.js';
import { captureWithText } from '../support/captureWithText.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestUser } from '../support/factories.js';
import { captureScreen, expect, getControl, signIn, test } from '../support/playwright.js';
import { interceptNextAction } from './interceptNextAction.js';

const { maya, ken, maximiliana } = TEST_ACCOUNTS;
const API_URL = `${backend.url}/api`;
const WITH_SMALL = { hasSmallVariant: true };

const searchPeople = (page, text) => page.getByLabel('Find people by name').fill(text);
const tapRow = (page, text) => page.getByRole('button', { name: text }).last().tap();
const openFriendList = (page) => tapRow(page, /^\d+ friends?$/);

function failNextAction(page, errorCode) {
  const json = { error: { status: 'FAILED_PRECONDITION', details: { errorCode } } };
  return page.route(API_URL, (route) => route.fulfill({ status: 400, json }), { times: 1 });
}

test('friends and profiles', async ({ page, context }) => {
  await signIn(page, maya);
  await getControl(page, 'Friends', 'tab').tap();
  await captureWithText(page, 'Walt gets your photos', 'friends-default', WITH_SMALL);

  await tapRow(page, maximiliana.displayName);
  await captureWithText(page, '1 public album', 'profile-longest', WITH_SMALL);
  await captureMenu(page, 'profile-menu', () => getControl(page, 'More options').tap());
  await tapMenuAction(page, 'Block');
  await captureWithText(page, 'We won’t notify them', 'profile-block-longest', WITH_SMALL);
  await getControl(page, 'Cancel').tap();
  await getControl(page, 'Back').tap();
  await failNextAction(page, ErrorCode.INTERNAL);
  await tapRow(page, ken.displayName);
  await captureWithText(page, 'Retry', 'profile-error');
  const profileRoute = interceptNextAction(page);
  await getControl(page, 'Retry').tap();
  await captureWithText(page, 'Public albums', 'profile-loading');
  await (await profileRoute).continue();
  await captureWithText(page, '2 public albums', 'profile-friend');
  await tapRow(page, 'Unfriend');
  await captureWithText(page, 'Unfriend Ken Sato?', 'profile-unfriend');
  await getControl(page, 'Cancel').tap();
  await failNextAction(page, ErrorCode.NOT_FOUND);
  await openFriendList(page);
  await captureWithText(page, 'This list is private', 'friend-list-private');
  await getControl(page, 'Back').tap();
  const friendListRoute = interceptNextAction(page);
  await openFriendList(page);
  await captureWithText(page, 'Ken’s friends', 'friend-list-loading');
  await (await friendListRoute).abort();
  await captureWithText(page, 'No connection', 'friend-list-error');
  await getControl(page, 'Retry').tap();
  await captureWithText(page, maya.displayName, 'friend-list-default');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Back').tap();

  await getControl(page, 'Your profile').tap();
  await captureWithText(page, '1 public album', 'profile-own', WITH_SMALL);
  await getControl(page, 'Public albums', 'radio').tap();
  await captureScreen(page, 'profile-own-albums');
  await getControl(page, 'Settings').tap();
  await captureWithText(page, 'Everyone', 'settings-default', WITH_SMALL);
  await getControl(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Back').tap();

  await searchPeople(page, 'xyz');
  await captureWithText(page, 'No one by that name', 'friends-search-empty');
  await page.route(API_URL, () => {}, { times: 1 });
  await searchPeople(page, 'ken');
  await expect(page.getByLabel('Loading people')).toBeVisible();
  await captureScreen(page, 'friends-loading');
  await context.setOffline(true);
  await searchPeople(page, 'walt');
  await captureWithText(page, 'No connection', 'friends-offline');
  await getControl(page, 'Clear search').tap();
  await tapRow(page, ken.displayName);
  await captureWithText(page, 'Their albums didn’t load', 'profile-offline');

  for (const label of ['Back', 'Your profile', 'Settings']) await getControl(page, label).tap();
  await captureWithText(page, 'Reconnect to change your account', 'settings-offline');
  await getControl(page, 'Edit profile').tap();
  await captureWithText(page, 'Reconnect to change your profile', 'edit-profile-offline');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Sign out').tap();
  await captureWithText(page, 'Sign out?', 'settings-sign-out');
  await getControl(page, 'Sign out').tap();
  await expect(getControl(page, 'Edit a photo')).toBeVisible();
});

test('a new account', async ({ page, otherPage }) => {
  const user = await createTestUser(backend, {
    displayName: 'Noor Haddad',
    email: 'noor@example.com',
    emailVerified: false,
  });
  const otherUser = await createTestUser(backend, { displayName: 'Marta Costa' });
  await signIn(page, user);
  await getControl(page, 'Friends', 'tab').tap();
  await captureWithText(page, 'No friends yet', 'friends-empty');

  await user.call('friendships.sendRequest', { userId: otherUser.id });
  await captureWithText(page, otherUser.displayName, 'friends-sent-request');
  await tapRow(page, otherUser.displayName);
  await captureWithText(page, 'No public albums yet', 'profile-requested');
  await getControl(page, 'Back').tap();
  await searchPeople(page, 'ma');
  await captureWithText(page, 'Add friend', 'friends-search', WITH_SMALL);
  await searchPeople(page, 'sato');
  await tapRow(page, ken.displayName);
  await captureWithText(page, '2 public albums', 'profile-default');
  await getControl(page, 'Back').tap();

  await getControl(page, 'Your profile').tap();
  await captureWithText(page, 'Everything you post', 'profile-own-empty');
  await getControl(page, 'Public albums', 'radio').tap();
  await captureWithText(page, 'No public albums', 'profile-own-albums-empty');
  await openFriendList(page);
  await captureWithText(page, 'New friends will be listed', 'friend-list-empty');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Edit profile').tap();
  await setPermission(page, 'library', false);
  await getControl(page, 'Add a photo').tap();
  await captureWithText(page, 'Open settings', 'edit-profile-refused');
  await getControl(page, 'Cancel').tap();
  await setPermission(page, 'library', true);
  await getControl(page, 'Add a photo').tap();
  await chooseSamplePhoto(page, 'dandelions');
  await captureWithText(page, 'Change photo', 'edit-profile-default', WITH_SMALL);
  await getControl(page, 'Remove').tap();
  await captureWithText(page, 'Remove your profile photo?', 'edit-profile-remove-photo');
  await getControl(page, 'Cancel').tap();
  await getControl(page, 'Your name', 'textbox').fill(`${maximiliana.displayName}, Esq.`);
  await getControl(page, 'Save name').tap();
  await captureScreen(page, 'edit-profile-error');
  await getControl(page, 'Back').tap();
  await captureWithText(page, 'Discard changes?', 'edit-profile-discard');
  await getControl(page, 'Discard').tap();
  await getControl(page, 'Settings').tap();
  await tapRow(page, 'Who sees my profile');
  await captureWithText(page, 'Only me', 'settings-visibility', WITH_SMALL);
  await page.getByText('Only me').tap();
  await getControl(page, 'Blocked people').tap();
  await captureWithText(page, 'No one is blocked', 'blocked-people-empty');
  await getControl(page, 'Back').tap();
  await getControl(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-unverified', WITH_SMALL);
  await getControl(page, 'Delete account').tap();
  await captureWithText(page, 'What stays', 'delete-account-default', WITH_SMALL);
  await getControl(page, 'Delete my account').tap();
  await captureWithText(page, 'Delete your account?', 'delete-account-confirm');
  await failNextAction(page, ErrorCode.RECENT_SIGN_IN_REQUIRED);
  await getControl(page, 'Delete forever').tap();
  await captureWithText(page, 'Confirm it’s you', 'sign-in-confirm');

  await signIn(otherPage, otherUser);
  await getControl(otherPage, 'Friends', 'tab').tap();
  await tapRow(otherPage, user.displayName);
  await captureWithText(otherPage, 'This profile is private', 'profile-private');
  await getControl(otherPage, 'More options').tap();
  await tapMenuAction(otherPage, 'Block');
  await captureWithText(otherPage, 'Block Noor Haddad?', 'profile-block');
  await getControl(otherPage, 'Cancel').tap();
  await captureMenu(otherPage, 'profile-report', async () => {
    await getControl(otherPage, 'More options').tap();
    await tapMenuAction(otherPage, 'Report');
  });
  await tapMenuAction(otherPage, 'Spam or a scam');
  await captureWithText(otherPage, 'Profile unavailable', 'profile-blocked');
  await getControl(otherPage, 'Blocked people').tap();
  await expect(otherPage.getByText('We’ll review your report')).not.toBeInViewport();
  await captureWithText(otherPage, 'Unblocking doesn’t', 'blocked-people-default');
  await getControl(otherPage, 'Unblock').tap();
  await captureWithText(otherPage, 'Unblock Noor Haddad?', 'blocked-people-unblock');
  await captureMail(otherPage, 'operator@example.com', 'mail-received-report');

  await Promise.all([user, otherUser].map((client) => client.call('accounts.delete')));
});
