import { mock } from 'node:test';
import { expect } from 'expect';
import { Timestamp } from 'firebase-admin/firestore';
import { before, describe, it } from 'mocha';
import {
  createTestPost,
  createTestUser,
  uploadTestAvatar,
  uploadTestPhoto,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import { expectErrorCode, findStoredReferences, getImageStatus } from '../support/observations.js';

const backend = setUpBackend();

async function runCleanupAfterExpiry(collectionId) {
  const { docs } = await backend.firestore.collection(collectionId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ expiresAt: Timestamp.fromMillis(0) })));
  await backend.runCleanup();
}

describe('cleanup', () => {
  let owner;
  before(async () => {
    owner = await createTestUser(backend);
  });

  it('keeps a recent upload', async () => {
    const postId = await uploadTestPhoto(owner);
    await backend.runCleanup();
    await owner.call('posts.create', { postId });
    expect(await getImageStatus(owner, owner, postId)).toBe(200);
  });

  it('deletes an expired upload that never became a post', async () => {
    const postId = await uploadTestPhoto(owner);
    await runCleanupAfterExpiry('uploads');
    expect(await findStoredReferences(backend, postId)).toEqual([]);
    await expectErrorCode(owner.call('posts.create', { postId }), 'uploadMissing');
  });

  it('deletes the expired tombstone of a deleted post', async () => {
    const postId = await createTestPost(owner);
    await owner.call('posts.delete', { postId });
    await runCleanupAfterExpiry('uploads');
    expect(await findStoredReferences(backend, postId)).toEqual([]);
  });

  it('deletes a replaced avatar whose removal failed', async () => {
    const avatarKey = await uploadTestAvatar(owner);
    await owner.call('accounts.updateProfile', { avatarKey });
    await runCleanupAfterExpiry('avatarUploads');
    const rejectRemoval = () => Promise.reject(new Error('blob store is unavailable'));
    mock.method(backend.blobStore, 'remove', rejectRemoval, { times: 1 });
    await expectErrorCode(owner.call('accounts.updateProfile', { avatarKey: null }), 'internal');

    await runCleanupAfterExpiry('avatarUploads');

    expect(await backend.blobStore.get(avatarKey)).toBeNull();
  });

  it("deletes expired avatars other than the profile's", async () => {
    const [avatarKey] = [await uploadTestAvatar(owner), await uploadTestAvatar(owner)];
    await owner.call('accounts.updateProfile', { avatarKey });
    await runCleanupAfterExpiry('avatarUploads');
    expect(await backend.blobStore.list('avatars/')).toEqual([avatarKey]);
  });
});
