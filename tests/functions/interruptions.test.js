import { mock } from 'node:test';
import { expect } from 'expect';
import { beforeEach, describe, it } from 'mocha';
import {
  addAlbumMember,
  createTestAlbum,
  createTestPost,
  createTestUsers,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import {
  expectErrorCode,
  findStoredReferences,
  getImageStatus,
  readFeedPostIds,
} from '../support/observations.js';

const backend = setUpBackend();

let owner, member, albumId, postId;

async function createSharedPost() {
  [owner, member] = await createTestUsers(backend, 2);
  albumId = await createTestAlbum(owner);
  await addAlbumMember(owner, albumId, member);
  postId = await createTestPost(owner, { albumId });
  await backend.runTasks();
}

describe('a request that is killed after its first transaction', () => {
  beforeEach(createSharedPost);

  /** Afterwards runs the tasks that the request had enqueued before it was killed. */
  async function runKilledRequest(action, input) {
    const { firestore, taskQueue } = backend.context;
    const runTransaction = firestore.runTransaction.bind(firestore);
    const rejectCall = () => Promise.reject(new Error('process was killed'));
    mock.method(firestore, 'runTransaction', async (writeChange) => {
      await runTransaction(writeChange);
      mock.method(taskQueue, 'enqueue', rejectCall);
      return rejectCall();
    });
    await expectErrorCode(owner.call(action, input), 'internal');
    mock.restoreAll();
    await backend.runTasks();
  }

  it("still hides an album's photos when it narrows the album", async () => {
    await runKilledRequest('albums.update', { albumId, visibility: 'private' });
    expect(await getImageStatus(member, owner, postId)).toBe(404);
  });

  it("still hides an album's photos when it deletes the album", async () => {
    await runKilledRequest('albums.delete', { albumId });
    expect(await getImageStatus(member, owner, postId)).toBe(404);
  });

  it("still hides an album's photos from a member whom it blocks", async () => {
    await runKilledRequest('friendships.block', { userId: member.id });
    expect(await getImageStatus(member, owner, postId)).toBe(404);
  });

  it('still removes the files of a post that it deletes', async () => {
    await runKilledRequest('posts.delete', { postId });
    expect(await backend.blobStore.list(`posts/${owner.id}/`)).toEqual([]);
  });

  it('still backfills the feed of a friend whom it accepts', async () => {
    const [requester] = await createTestUsers(backend, 1);
    const friendsPostId = await createTestPost(owner);
    await requester.call('friendships.sendRequest', { userId: owner.id });
    await backend.runTasks();
    await runKilledRequest('friendships.acceptRequest', { userId: requester.id });
    expect(await readFeedPostIds(backend, requester)).toEqual([friendsPostId]);
  });

  it('still applies a feed rule to earlier posts', async () => {
    const input = { userId: member.id, rule: 'receiveOnly' };
    await runKilledRequest('friendships.setFeedRule', input);
    expect(await readFeedPostIds(backend, member)).toEqual([]);
  });
});

describe('an account deletion', () => {
  beforeEach(createSharedPost);

  it('removes a membership that a friend adds while it runs', async () => {
    const otherAlbumId = await createTestAlbum(owner);
    const invitation = { albumId: otherAlbumId, userIds: [member.id], role: 'viewer' };
    // This task is enqueued just before the friendship ends.
    mock.method(backend.context.taskQueue, 'enqueue', async (name) => {
      if (name === 'feed.syncFriendship') await owner.call('albums.invite', invitation);
    });
    await member.call('accounts.delete', {});
    expect(await findStoredReferences(backend, member.id)).toEqual([]);
  });
});
