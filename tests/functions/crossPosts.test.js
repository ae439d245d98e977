import { expect } from 'expect';
import { describe, it } from 'mocha';
import sharp from 'sharp';
import { setUpBackendWithNetworks } from '../support/crossPostHarness.js';
import { createJpeg, createTestPost, createTestUser } from '../support/factories.js';

const { backend, fakeNetworks, createLinkedUser, linkNewAccount } = setUpBackendWithNetworks();

const getPendingTasks = () => backend.context.taskQueue.pendingTasks;
const readCrossPost = (postId, network) => backend.readDocument(`crossPosts/${postId}_${network}`);
const readImageMetadata = (post) => sharp(Buffer.from(post.imageBase64, 'base64')).metadata();

async function publishPost(user, network, options) {
  const postId = await createTestPost(user, { networks: [network], ...options });
  await backend.runTasks();
  return postId;
}

async function retryCrossPost(user, postId, network) {
  await user.call('crossPosts.retry', { postId, network });
  await backend.runTasks();
}

async function createFailedCrossPost(network, fault) {
  const { user, account } = await createLinkedUser(network);
  await account.setFault(fault);
  const postId = await publishPost(user, network);
  await account.clearFault();
  return { user, account, postId };
}

/** Runs the pending tasks, and leaves the tasks that they enqueue pending. */
async function runPendingTasksOnce() {
  const tasks = getPendingTasks().splice(0);
  await Promise.all(tasks.map(({ name, payload }) => backend.context.runTask(name, payload)));
}

function waitUntilSent(postId, network) {
  return new Promise((resolve) => {
    const unsubscribe = backend.firestore
      .doc(`crossPosts/${postId}_${network}`)
      .onSnapshot((snapshot) => {
        if (snapshot.get('status') !== 'sent') return;
        unsubscribe();
        resolve();
      });
  });
}

for (const network of ['mastodon', 'pixelfed', 'bluesky']) {
  describe(`a cross-post to ${network}`, () => {
    it('publishes the photo and its caption at externalUrl', async () => {
      const { user, account } = await createLinkedUser(network);
      const postId = await publishPost(user, network, { caption: 'Rain on Market Street' });

      const { externalUrl } = await readCrossPost(postId, network);
      expect(await (await fetch(externalUrl)).text()).toContain('Rain on Market Street');
      const [post] = await account.getPosts();
      expect(await readImageMetadata(post)).toMatchObject({ width: 96, height: 64 });
    });

    it('makes one post when its task runs three times at once', async () => {
      const { user, account } = await createLinkedUser(network);
      const postId = await createTestPost(user, { networks: [network] });
      const task = getPendingTasks().find(({ name }) => name === 'crossPosts.send');
      getPendingTasks().push(task, task);
      await backend.runTasks();

      expect(await account.getPosts()).toHaveLength(1);
      expect(await readCrossPost(postId, network)).toMatchObject({ status: 'sent' });
    });

    it('makes one post when the response is lost and the retry comes hours later', async () => {
      const { user, account } = await createLinkedUser(network);
      await account.setFault('lostResponse');
      const postId = await createTestPost(user, { networks: [network] });
      await runPendingTasksOnce();
      expect(await readCrossPost(postId, network)).toMatchObject({ status: 'pending' });
      await account.clearFault();
      await account.expireIdempotencyKeys();
      await backend.runTasks();

      expect(await account.getPosts()).toHaveLength(1);
      expect(await readCrossPost(postId, network)).toMatchObject({ status: 'sent', error: null });
    });

    it('schedules its retry for the end of a 30-minute rate limit', async () => {
      const { user, account } = await createLinkedUser(network);
      await account.setFault('rateLimit');
      await createTestPost(user, { networks: [network] });
      await runPendingTasksOnce();

      const retryTask = getPendingTasks()
        .splice(0)
        .find(({ name }) => name === 'crossPosts.send');
      expect(Math.round(retryTask.options.delaySeconds / 60)).toBe(30);
    });

    it('fails and marks the link when the token is revoked', async () => {
      const { user, account } = await createLinkedUser(network);
      await account.revokeTokens();
      const postId = await publishPost(user, network);

      expect(await readCrossPost(postId, network)).toMatchObject({
        status: 'failed',
        error: 'networkTokenRevoked',
      });
      expect(await backend.readDocument(`linkedNetworks/${user.id}_${network}`)).toMatchObject({
        isRevoked: true,
      });
    });
  });
}

describe('the content of a cross-post', () => {
  it('has no location, even when the post shows one', async () => {
    const { user, account } = await createLinkedUser('mastodon');
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 30/1' };
    const bytes = await sharp(await createJpeg())
      .withExif({ IFD3: gpsTags })
      .toBuffer();
    const location = { lat: 37.775, lng: -122.419, placeName: 'San Francisco' };
    await publishPost(user, 'mastodon', { bytes, location, hideLocation: false, caption: 'Fog' });

    const [post] = await account.getPosts();
    expect(post.requestBody).toEqual({ status: 'Fog', media_ids: [expect.any(String)] });
    expect((await readImageMetadata(post)).exif).toBeUndefined();
  });

  it('fits the image to the pixel limit that the server reports', async () => {
    const { user, account } = await createLinkedUser('pixelfed');
    await publishPost(user, 'pixelfed', { bytes: await createJpeg({ width: 2560, height: 1440 }) });
    const [post] = await account.getPosts();
    expect(await readImageMetadata(post)).toMatchObject({ width: 1920, height: 1080 });
  });

  for (const [network, limit, caption, expectedText] of [
    ['bluesky', '300 graphemes', '👍🏽'.repeat(301), `${'👍🏽'.repeat(299)}…`],
    ['bluesky', '3000 bytes', '👨‍👩‍👧‍👦'.repeat(130), `${'👨‍👩‍👧‍👦'.repeat(119)}…`],
    ['pixelfed', '500 code points', '👍🏽'.repeat(251), `${'👍🏽'.repeat(249)}…`],
    [
      'mastodon',
      '500 characters, with 23 for a URL',
      `http://a.test ${'é'.repeat(486)}`,
      `http://a.test ${'é'.repeat(475)}…`,
    ],
  ]) {
    it(`shortens a caption to the ${network} limit of ${limit}`, async () => {
      const { user, account } = await createLinkedUser(network);
      await publishPost(user, network, { caption });
      expect(await account.getPosts()).toMatchObject([{ text: expectedText }]);
    });
  }

  it('links only the hashtag of a Bluesky caption that also has an unknown handle', async () => {
    const { user, account } = await createLinkedUser('bluesky');
    await publishPost(user, 'bluesky', { caption: '#rain with @unknown.test' });
    const [post] = await account.getPosts();
    expect(post.requestBody.record.facets).toMatchObject([{ features: [{ tag: 'rain' }] }]);
  });
});

describe('a failure', () => {
  for (const [fault, error] of [
    ['outage', 'networkUnavailable'],
    ['conflict', 'networkUnavailable'],
    ['rejection', 'networkRejected'],
  ]) {
    it(`ends as ${error} after a lasting ${fault}`, async () => {
      const { postId } = await createFailedCrossPost('pixelfed', fault);
      expect(await readCrossPost(postId, 'pixelfed')).toMatchObject({ status: 'failed', error });
    });
  }

  it('ends as networkNotLinked when the network is not linked', async () => {
    const postId = await publishPost(await createTestUser(backend), 'bluesky');
    expect(await readCrossPost(postId, 'bluesky')).toMatchObject({
      status: 'failed',
      error: 'networkNotLinked',
    });
  });

  it('of a network that hangs does not delay another network', async () => {
    const { user, account } = await createLinkedUser('mastodon');
    await linkNewAccount(user, 'pixelfed');
    await account.setFault('hang');
    const postId = await createTestPost(user, { networks: ['mastodon', 'pixelfed'] });
    const tasksPromise = backend.runTasks();
    await waitUntilSent(postId, 'pixelfed');
    const hangingCrossPost = await readCrossPost(postId, 'mastodon');
    await account.clearFault();
    fakeNetworks.closeConnections();
    await tasksPromise;

    expect(hangingCrossPost).toMatchObject({ status: 'pending', error: null });
  });
});

describe('Retry', () => {
  it('makes one post after a double tap', async () => {
    const { user, account, postId } = await createFailedCrossPost('bluesky', 'rejection');
    await Promise.all([
      retryCrossPost(user, postId, 'bluesky'),
      retryCrossPost(user, postId, 'bluesky'),
    ]);
    expect(await account.getPosts()).toHaveLength(1);
  });

  it('is refused to another user', async () => {
    const { postId } = await createFailedCrossPost('bluesky', 'rejection');
    const otherUser = await createTestUser(backend);
    await expect(retryCrossPost(otherUser, postId, 'bluesky')).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  });
});

for (const network of ['pixelfed', 'bluesky']) {
  it(`refreshes an expired ${network} token once for three concurrent posts`, async () => {
    const { user, account } = await createLinkedUser(network);
    await account.expireAccessTokens();
    for (const caption of ['1', '2', '3'])
      await createTestPost(user, { caption, networks: [network] });
    await backend.runTasks();

    expect(await account.getPosts()).toHaveLength(3);
    expect(await account.getTokens()).toHaveLength(2);
  });
}

it('sends to a network that Change sharing adds, and not again to the earlier one', async () => {
  const { user, account } = await createLinkedUser('bluesky');
  const addedAccount = await linkNewAccount(user, 'mastodon');
  const postId = await publishPost(user, 'bluesky');
  const networks = ['bluesky', 'mastodon'];
  await user.call('posts.updateSharing', { postId, visibility: 'friends', networks });
  await backend.runTasks();

  expect(await account.getPosts()).toHaveLength(1);
  expect(await addedAccount.getPosts()).toHaveLength(1);
});

describe('deleting the photo', () => {
  it('deletes the cross-post record and leaves the post on the network', async () => {
    const { user, account } = await createLinkedUser('bluesky');
    const postId = await publishPost(user, 'bluesky');
    await user.call('posts.delete', { postId });
    await backend.runTasks();

    expect(await readCrossPost(postId, 'bluesky')).toBeNull();
    expect(await account.getPosts()).toHaveLength(1);
  });

  it('cancels a pending cross-post', async () => {
    const { user, account } = await createLinkedUser('bluesky');
    const postId = await createTestPost(user, { networks: ['bluesky'] });
    await user.call('posts.delete', { postId });
    await backend.runTasks();
    expect(await account.getPosts()).toEqual([]);
  });
});
