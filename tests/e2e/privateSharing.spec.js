import { choosePhotoOption } from '../support/browserMenu.js';
import { backend } from '../support/emulatorBackend.js';
import { createFriendship, createTestPost, createTestUsers } from '../support/factories.js';
import { expect, getControl, signIn, test } from '../support/playwright.js';

const CAPTION = 'Family dinner';
const PHOTO_LABEL = `Photo: ${CAPTION}`;

async function changeVisibility(page, label) {
  await choosePhotoOption(page, 'Change sharing');
  await getControl(page, label, 'radio').tap();
  await getControl(page, 'Save').tap();
  await expect(page.getByText(`· ${label}`)).toBeVisible();
}

async function signOut(page) {
  for (const label of ['Your profile', 'Settings', 'Sign out']) await getControl(page, label).tap();
  await getControl(page.getByTestId('confirm dialog'), 'Sign out').tap();
  await expect(getControl(page, 'Edit a photo')).toBeVisible();
}

test('a friend and a non-friend see a photo only while its visibility includes them', async ({
  page,
  otherPage,
}) => {
  const [owner, friend, nonFriend] = await createTestUsers(backend, 3);
  await createFriendship(owner, friend);
  const postId = await createTestPost(owner, { caption: CAPTION, visibility: 'private' });
  await Promise.all([signIn(page, owner), signIn(otherPage, friend)]);
  await getControl(page, PHOTO_LABEL).tap();
  const deniedMessage = otherPage.getByText('You don’t have access');

  await test.step('Only me keeps it out of the feed of the friend', async () => {
    await expect(otherPage.getByText('Your feed starts here')).toBeVisible();
  });

  await test.step('Friends adds it to that feed', async () => {
    await changeVisibility(page, 'Friends');
    await expect(getControl(otherPage, PHOTO_LABEL)).toBeVisible();
  });

  await test.step('its link is denied to a non-friend on the same phone', async () => {
    await signOut(otherPage);
    await signIn(otherPage, nonFriend);
    await otherPage.goto(`/photos/${postId}`);
    await expect(deniedMessage).toBeVisible();
  });

  await test.step('Public opens the link for the non-friend', async () => {
    await changeVisibility(page, 'Public');
    await otherPage.goto(`/photos/${postId}`);
    await expect(getControl(otherPage, PHOTO_LABEL)).toBeVisible();
  });

  await test.step('Only me closes the open photo', async () => {
    await changeVisibility(page, 'Only me');
    await expect(deniedMessage).toBeVisible();
  });
});
