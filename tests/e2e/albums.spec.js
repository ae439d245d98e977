import { randomUUID } from 'node:crypto';
import { doc, getDoc, writeBatch } from 'firebase/firestore';
import { chooseSamplePhotos } from '../support/browserPhotoLibrary.js';
import { backend, getServerUrl } from '../support/emulatorBackend.js';
import {
  createFriendship,
  createTestAlbum,
  createTestPost,
  createTestUser,
} from '../support/factories.js';
import { expect, getControl, signIn, test } from '../support/playwright.js';

test('two friends share an album, from the invitation to an e-mailed link', async ({
  page,
  otherPage,
}) => {
  const owner = await createTestUser(backend, { displayName: 'Maya Lind' });
  const friend = await createTestUser(backend, { displayName: 'Ken Sato' });
  await createFriendship(owner, friend);
  await Promise.all([signIn(page, owner), signIn(otherPage, friend)]);

  await test.step('the owner creates an album and invites the friend', async () => {
    await getControl(page, 'Albums', 'tab').tap();
    await getControl(page, 'Create an album').tap();
    await getControl(page, 'Title', 'textbox').fill('Coast walk');
    await getControl(page, 'Create album').tap();
    await getControl(page, 'Invite').tap();
    await getControl(page, 'Ken Sato', 'checkbox').tap();
    await getControl(page, 'Invite 1 friend').tap();
    await expect(getControl(page, '2 members')).toBeVisible();
  });

  await test.step('the photos that the friend adds reach the owner’s open album', async () => {
    await getControl(otherPage, 'Activity, unread').tap();
    await getControl(otherPage, 'Maya Lind invited you to Coast walk').tap();
    await getControl(otherPage, 'Add photo').tap();
    await getControl(otherPage, 'Add up to 50 as they are').tap();
    await chooseSamplePhotos(otherPage, ['sunset', 'coffee']);
    await expect(getControl(page, 'Photo')).toBeVisible();
    await expect(page.getByText('Members · 2 photos').last()).toBeVisible();
  });

  await test.step('the owner e-mails the link to two people', async () => {
    const addresses = [`${randomUUID()}@example.com`, `${randomUUID()}@example.com`];
    await getControl(page, 'Send album').tap();
    await getControl(page, 'Send by e-mail').tap();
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
    await getControl(page, 'Make viewer').tap();
    await expect(getControl(otherPage, 'Add photo')).toBeHidden();
    await getControl(page, 'Manage Ken Sato').tap();
    await getControl(page, 'Remove from album').tap();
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

/** Returns a public album that holds `photoCount` copies of one post document. */
async function createLargeAlbum(owner, photoCount) {
  const albumId = await createTestAlbum(owner, { visibility: 'public' });
  const postId = await createTestPost(owner, { albumId });
  // The emulator applies no rules to this token.
  const adminClient = backend.createClient('owner');
  const { firestore } = adminClient;
  const post = (await getDoc(doc(firestore, 'posts', postId))).data();
  const batch = writeBatch(firestore);
  for (let index = 1; index < photoCount; index += 1) {
    batch.set(doc(firestore, 'posts', randomUUID()), post);
  }
  await batch.commit();
  await adminClient.close();
  return albumId;
}

/** Runs in the page, and collects what Firestore streams to it in `window.firestoreText`. */
function recordFirestoreResponses() {
  const sendRequest = window.fetch;
  window.firestoreText = '';
  window.fetch = async (...requestArguments) => {
    const response = await sendRequest(...requestArguments);
    if (response.url.includes('/Listen/channel')) {
      const sink = new WritableStream({ write: (text) => (window.firestoreText += text) });
      response
        .clone()
        .body.pipeThrough(new TextDecoderStream())
        .pipeTo(sink)
        .catch(() => {});
    }
    return response;
  };
}

async function countReadsToOpenAlbum(page, albumId) {
  await page.goto(`/albums/${albumId}`);
  await expect(getControl(page, 'Test User')).toBeVisible();
  await expect(getControl(page, 'Photo')).toBeAttached();
  return page.evaluate(() => window.firestoreText.match(/"documentChange"/g).length);
}

test('opening an album of 2,000 photos reads no more documents than one of 100', async ({
  page,
}) => {
  const owner = await createTestUser(backend);
  await page.addInitScript(recordFirestoreResponses);

  const smallReadCount = await countReadsToOpenAlbum(page, await createLargeAlbum(owner, 100));
  const largeReadCount = await countReadsToOpenAlbum(page, await createLargeAlbum(owner, 2000));

  expect(largeReadCount).toBeLessThanOrEqual(smallReadCount);
});
