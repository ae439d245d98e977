import { randomUUID } from 'node:crypto';
import { choosePhotoFile, chooseSamplePhotos } from '../support/browserPhotoLibrary.js';
import { tapMenuAction } from '../support/browserMenu.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import {
  addAlbumMember,
  createJpeg,
  createTestAlbum,
  createTestFriends,
  createTestPost,
  createTestUsers,
} from '../support/factories.js';
import { expect, getControl, signIn, test } from '../support/playwright.js';

test('two friends share an album, from the invitation to an e-mailed link', async ({
  page,
  otherPage,
}) => {
  const [owner, friend] = await createTestFriends(backend, 'Maya Lind', 'Ken Sato');
  await Promise.all([signIn(page, owner), signIn(otherPage, friend)]);

  await test.step('the owner creates an album and invites the friend', async () => {
    await getControl(page, 'Albums', 'tab').tap();
    await getControl(page, 'Create an album').tap();
    await getControl(page, 'Title', 'textbox').fill('Coast walk');
    await getControl(page, 'Create album').tap();
    await getControl(page, 'Invite').tap();
    await page.getByLabel('Search friends').fill('sato');
    await getControl(page, 'Ken Sato', 'checkbox').tap();
    await getControl(page, 'Invite 1 friend').tap();
    await expect(getControl(page, '2 members')).toBeVisible();
  });

  await test.step('the photos that the friend adds reach the owner’s open album', async () => {
    await getControl(otherPage, 'Activity, unread').tap();
    await getControl(otherPage, 'Maya Lind invited you to Coast walk').tap();
    await getControl(otherPage, 'Add photo').tap();
    await tapMenuAction(otherPage, 'Add up to 50 as they are');
    await chooseSamplePhotos(otherPage, ['sunset', 'coffee']);
    await expect(getControl(page, 'Photo')).toBeVisible();
    await expect(page.getByText('Members · 2 photos').last()).toBeVisible();
  });

  await test.step('the owner e-mails the link to two people', async () => {
    const addresses = [`${randomUUID()}@example.com`, `${randomUUID()}@example.com`];
    await getControl(page, 'Send album').tap();
    await tapMenuAction(page, 'Send by e-mail');
    await getControl(page, 'To', 'textbox').fill(addresses.join(';\n'));
    await getControl(page, 'Send').tap();
    await expect(page.getByText('Sent to 2 people')).toBeVisible();
    const response = await fetch(`${getServerUrl('inbox')}/messages?to=${addresses[1]}`);
    expect(await response.json()).toMatchObject([
      { subject: 'Maya Lind shared an album with you' },
    ]);
  });

  await test.step('Activity has one row for both photos, and reading it clears the badge', async () => {
    await getControl(page, 'Back').tap();
    await getControl(page, 'Activity, unread').tap();
    await expect(getControl(page, 'Ken Sato added 2 photos to Coast walk')).toBeVisible();
    await getControl(page, 'Back').tap();
    await expect(getControl(page, 'Activity')).toBeVisible();
  });

  await test.step('a new title, a new role and a removal reach the friend’s open album', async () => {
    await getControl(page, 'Coast walk, Members · 2 photos').tap();
    await getControl(page, 'Album settings').tap();
    await getControl(page, 'Title', 'textbox').fill('Cliff walk');
    await getControl(page, 'Save').tap();
    await expect(getControl(otherPage, 'Cliff walk', 'heading')).toBeVisible();
    await getControl(page, '2 members').tap();
    await getControl(page, 'Manage Ken Sato').tap();
    await tapMenuAction(page, 'Make viewer');
    await expect(getControl(otherPage, 'Add photo')).toBeHidden();
    await getControl(page, 'Manage Ken Sato').tap();
    await tapMenuAction(page, 'Remove from album');
    await getControl(page, 'Remove').tap();
    await expect(otherPage.getByText('You don’t have access')).toBeVisible();
  });

  await test.step('the owner deletes the album', async () => {
    await getControl(page, 'Back').tap();
    await getControl(page, 'Album settings').tap();
    await getControl(page, 'Delete album').tap();
    await getControl(page, 'Delete').tap();
    await expect(page.getByText('No albums yet')).toBeVisible();
  });
});

/** Resolves once the server has handled a `posts.create` whose response the page never receives. */
async function dropPostResponses(page, startUploads) {
  const isPostRequest = (request) => request.postData()?.includes('"posts.create"');
  await page.route('**/api', async (route) => {
    if (!isPostRequest(route.request())) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await Promise.all([page.waitForEvent('requestfailed', isPostRequest), startUploads()]);
  await page.unrouteAll({ behavior: 'wait' });
}

test('three members share an album while one has intermittent connectivity', async ({
  page,
  otherPage,
}) => {
  const [owner, contributor, viewer] = await createTestUsers(backend, 3);
  const albumId = await createTestAlbum(owner);
  await addAlbumMember(owner, albumId, contributor);
  await addAlbumMember(owner, albumId, viewer, 'viewer');
  const setOffline = (isOffline) => page.context().setOffline(isOffline);
  const getTiles = (memberPage, name) => memberPage.getByRole('button', { name, exact: true });

  async function openAlbum(memberPage, member) {
    await signIn(memberPage, member);
    await getControl(memberPage, 'Albums', 'tab').tap();
    await getControl(memberPage, 'Shared with me', 'radio').tap();
    await getControl(memberPage, 'Test album, Members').tap();
  }

  async function addPhotosOffline(photoCount) {
    await setOffline(true);
    await getControl(page, 'Add photo').tap();
    await tapMenuAction(page, 'Add up to 50 as they are');
    const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
    await choosePhotoFile(page, Array(photoCount).fill(file));
    await expect(getTiles(page, 'Your photo, Waiting for network')).toHaveCount(photoCount);
  }

  await Promise.all([openAlbum(page, contributor), openAlbum(otherPage, viewer)]);

  await test.step('the others go on while the contributor’s photos wait', async () => {
    await addPhotosOffline(2);
    await createTestPost(owner, { albumId });
    await expect(getTiles(otherPage, 'Photo')).toHaveCount(1);
  });

  await test.step('each photo arrives once after a lost response and a second outage', async () => {
    await dropPostResponses(page, () => setOffline(false));
    await setOffline(true);
    await expect(page.getByText('will upload later')).toBeVisible();
    await setOffline(false);
    await expect(getTiles(page, 'Photo')).toHaveCount(3);
    await expect(getTiles(otherPage, 'Photo')).toHaveCount(3);
  });

  await test.step('a waiting photo fails and stays on the device after a role change', async () => {
    await addPhotosOffline(1);
    await owner.call('albums.setRole', { albumId, userId: contributor.id, role: 'viewer' });
    await setOffline(false);
    await expect(getControl(page, 'Your photo, Couldn’t post')).toBeVisible();
    await expect(getControl(page, 'Add photo')).toBeHidden();
    await expect(getTiles(otherPage, 'Photo')).toHaveCount(3);
  });
});
