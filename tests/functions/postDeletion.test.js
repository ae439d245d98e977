import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import {
  createJpeg,
  createTestAlbum,
  createTestComment,
  createTestFriends,
  createTestPost,
  uploadTestPhoto,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import { expectErrorCode, findStoredReferences } from '../support/observations.js';

const backend = setUpBackend();

describe('post deletion', () => {
  let owner, friend;
  before(async () => {
    [owner, friend] = await createTestFriends(backend);
  });

  describe('posts.delete', () => {
    it('leaves only a tombstone of a post that used every feature', async () => {
      const postId = await createTestPost(owner, {
        visibility: 'public',
        albumId: await createTestAlbum(owner),
        location: { lat: 57.64911, lng: 10.40744, placeName: 'Råbjerg Mile' },
        networks: ['mastodon'],
        emailRecipients: ['ken@example.com'],
      });
      await friend.call('posts.setLike', { postId, isLiked: true });
      await createTestComment(friend, postId);
      await backend.runTasks();

      await owner.call('posts.delete', { postId });
      expect(await findStoredReferences(backend, postId)).toEqual([`uploads/${postId}`]);
    });

    it('is completed by the task queue after the blob store has failed', async () => {
      const postId = await createTestPost(owner);
      mock.method(backend.blobStore, 'remove', () => Promise.reject(new Error('timeout')), {
        times: 1,
      });
      await expectErrorCode(owner.call('posts.delete', { postId }), 'internal');
      await backend.runTasks();
      expect(await findStoredReferences(backend, postId)).toEqual([`uploads/${postId}`]);
    });

    it('keeps a late retry of the upload from restoring the post', async () => {
      const postId = await createTestPost(owner);
      await owner.call('posts.delete', { postId });
      expect((await owner.upload(`posts/${owner.id}/${postId}`, await createJpeg())).status).toBe(
        410,
      );
      await expectErrorCode(owner.call('posts.create', { postId }), 'postDeleted');
    });
  });

  describe('posts.cancelUpload', () => {
    const STAGES = {
      'before the upload': async () => randomUUID(),
      'after the upload': () => uploadTestPhoto(owner),
      'after the post was created': () => createTestPost(owner),
    };
    for (const [stage, reachStage] of Object.entries(STAGES)) {
      it(`leaves no post and no file ${stage}`, async () => {
        const postId = await reachStage();
        await owner.call('posts.cancelUpload', { postId });
        await expectErrorCode(owner.call('posts.create', { postId }), 'postDeleted');
        expect(await findStoredReferences(backend, postId)).toEqual([`uploads/${postId}`]);
      });
    }

    it('leaves no file when the files are written after the cancellation', async () => {
      const postId = randomUUID();
      const { put } = backend.blobStore;
      let cancellation;
      mock.method(backend.blobStore, 'put', async (key, bytes) => {
        await (cancellation ??= owner.call('posts.cancelUpload', { postId }));
        await put(key, bytes);
      });
      expect((await owner.upload(`posts/${owner.id}/${postId}`, await createJpeg())).status).toBe(
        410,
      );
      expect(await findStoredReferences(backend, postId)).toEqual([`uploads/${postId}`]);
    });
  });

  describe('posts.cancelUpload with newAlbumId', () => {
    const newAlbum = { title: 'Coast' };
    const readAlbum = ({ newAlbumId }) => backend.readDocument(`albums/${newAlbumId}`);

    async function createPostWithAlbum() {
      const newAlbumId = randomUUID();
      return { newAlbumId, postId: await createTestPost(owner, { albumId: newAlbumId, newAlbum }) };
    }

    it('deletes the album that the post created', async () => {
      const input = await createPostWithAlbum();
      await owner.call('posts.cancelUpload', input);
      expect(await findStoredReferences(backend, input.newAlbumId)).toEqual([
        `uploads/${input.postId}`,
      ]);
    });

    it('leaves no album when posts.create is already running', async () => {
      const input = { postId: await uploadTestPhoto(owner), newAlbumId: randomUUID() };
      const { firestore } = backend;
      const cancelBeforeTransaction = async (writeChange) => {
        await owner.call('posts.cancelUpload', input);
        return firestore.runTransaction(writeChange);
      };
      mock.method(firestore, 'runTransaction', cancelBeforeTransaction, { times: 1 });
      const options = { postId: input.postId, albumId: input.newAlbumId, newAlbum };
      await expectErrorCode(owner.call('posts.create', options), 'postDeleted');
      expect(await readAlbum(input)).toBeNull();
    });

    const ADDITIONS = {
      'another post': (albumId) => createTestPost(owner, { albumId, visibility: 'private' }),
      'a member': (albumId) =>
        owner.call('albums.invite', { albumId, userIds: [friend.id], role: 'viewer' }),
      'a description': (albumId) => owner.call('albums.update', { albumId, description: 'June' }),
      'a new visibility': (albumId) =>
        owner.call('albums.update', { albumId, visibility: 'public' }),
    };
    for (const [addition, changeAlbum] of Object.entries(ADDITIONS)) {
      it(`keeps an album that has ${addition}`, async () => {
        const input = await createPostWithAlbum();
        await changeAlbum(input.newAlbumId);
        await owner.call('posts.cancelUpload', input);
        expect(await readAlbum(input)).toMatchObject(newAlbum);
      });
    }

    it('keeps an album that has no isEdited field', async () => {
      const input = await createPostWithAlbum();
      const { isEdited, ...album } = await readAlbum(input);
      await backend.firestore.doc(`albums/${input.newAlbumId}`).set(album);
      await owner.call('posts.cancelUpload', input);
      expect(await readAlbum(input)).toMatchObject(newAlbum);
    });

    it('keeps the album of another user', async () => {
      const input = { postId: randomUUID(), newAlbumId: await createTestAlbum(friend, newAlbum) };
      await owner.call('posts.cancelUpload', input);
      expect(await readAlbum(input)).toMatchObject(newAlbum);
    });
  });
});
