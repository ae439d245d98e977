import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';
import { expect } from 'expect';
import {
  createFriendship,
  createJpeg,
  createTestAlbum,
  createTestComment,
  createTestPost,
  createTestUsers,
  uploadTestPhoto,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import { expectErrorCode, findStoredReferences } from '../support/observations.js';

const LOCATION = { lat: 57.64911, lng: 10.40744, placeName: 'Råbjerg Mile' };
const NO_LOCATION = { lat: null, lng: null, geohash: null, placeName: null };

const backend = setUpBackend();
const readPost = (postId) => backend.readDocument(`posts/${postId}`);

describe('posts', () => {
  let owner, friend;
  before(async () => {
    [owner, friend] = await createTestUsers(backend, 2);
    await createFriendship(owner, friend);
  });

  describe('posts.create', () => {
    it('defaults to friends with the location hidden', async () => {
      const postId = await uploadTestPhoto(owner);
      await owner.call('posts.create', { postId, location: LOCATION });
      expect(await readPost(postId)).toMatchObject({
        visibility: 'friends',
        hideLocation: true,
        caption: '',
        ...NO_LOCATION,
      });
    });

    it('changes nothing when it is repeated after a lost response', async () => {
      const options = {
        postId: randomUUID(),
        networks: ['mastodon'],
        emailRecipients: ['ken@example.com'],
      };
      await createTestPost(owner, options);
      const documents = await backend.readAllDocuments();
      await createTestPost(owner, options);
      expect(await backend.readAllDocuments()).toEqual(documents);
    });

    it('ignores fields that only the server writes', async () => {
      const postId = await createTestPost(owner, {
        visibility: 'private',
        ownerId: friend.id,
        audience: ['public'],
        likeCount: 99,
      });
      expect(await readPost(postId)).toMatchObject({
        ownerId: owner.id,
        audience: [`user:${owner.id}`],
        likeCount: 0,
      });
    });

    it('counts the caption in grapheme clusters', async () => {
      const caption = '👩🏽‍👩🏽‍👧🏽'.repeat(500);
      expect(await readPost(await createTestPost(owner, { caption }))).toMatchObject({ caption });
      await expectErrorCode(createTestPost(owner, { caption: 'a'.repeat(501) }), 'invalidArgument');
    });

    it('refuses visibility album without an album', async () => {
      await expectErrorCode(createTestPost(owner, { visibility: 'album' }), 'invalidArgument');
    });

    it('creates one new album for several concurrent posts', async () => {
      const options = { albumId: randomUUID(), newAlbum: { title: 'Coast' } };
      await Promise.all([1, 2, 3].map(() => createTestPost(owner, options)));
      expect(await backend.readDocument(`albums/${options.albumId}`)).toMatchObject({
        title: 'Coast',
        photoCount: 3,
        memberCount: 1,
      });
    });
  });

  describe('location', () => {
    it('keeps a hidden location only in the document that the owner alone can read', async () => {
      const location = { lat: 12.34567, lng: 76.54321, placeName: 'Hidden Valley' };
      const postId = await createTestPost(owner, {
        location,
        hideLocation: true,
        albumId: await createTestAlbum(owner),
      });
      await backend.runTasks();
      for (const value of Object.values(location)) {
        expect(await findStoredReferences(backend, String(value))).toEqual([
          `postLocations/${postId}`,
        ]);
      }
    });

    it('shows a hidden location again', async () => {
      const postId = await createTestPost(owner, { location: LOCATION, hideLocation: true });
      await owner.call('posts.updateSharing', {
        postId,
        visibility: 'friends',
        hideLocation: false,
      });
      expect(await readPost(postId)).toMatchObject({ ...LOCATION, geohash: 'u4pruydqqv' });
    });

    it('clears a visible location from the post when it is hidden', async () => {
      const postId = await createTestPost(owner, { location: LOCATION, hideLocation: false });
      await owner.call('posts.updateSharing', {
        postId,
        visibility: 'friends',
        hideLocation: true,
      });
      expect(await readPost(postId)).toMatchObject(NO_LOCATION);
    });

    it('keeps an edited location hidden', async () => {
      const postId = await createTestPost(owner, { hideLocation: true });
      await owner.call('posts.updateLocation', { postId, location: LOCATION });
      expect(await readPost(postId)).toMatchObject(NO_LOCATION);
      expect(await backend.readDocument(`postLocations/${postId}`)).toMatchObject(LOCATION);
    });

    it('removes a location from both documents', async () => {
      const postId = await createTestPost(owner, { location: LOCATION, hideLocation: false });
      await owner.call('posts.updateLocation', { postId, location: null });
      expect(await readPost(postId)).toMatchObject(NO_LOCATION);
      expect(await backend.readDocument(`postLocations/${postId}`)).toBeNull();
    });
  });

  describe('posts.updateCaption', () => {
    it('stores markup and line breaks as typed', async () => {
      const postId = await createTestPost(owner);
      await owner.call('posts.updateCaption', { postId, caption: ' <b>One</b>\nTwo ' });
      expect(await readPost(postId)).toMatchObject({ caption: '<b>One</b>\nTwo' });
    });
  });

  describe('posts.delete', () => {
    it('leaves only a tombstone of a post that used every feature', async () => {
      const postId = await createTestPost(owner, {
        visibility: 'public',
        albumId: await createTestAlbum(owner),
        location: LOCATION,
        networks: ['mastodon'],
        emailRecipients: ['ken@example.com'],
      });
      await friend.call('posts.setLike', { postId, isLiked: true });
      await createTestComment(friend, postId);
      await backend.runTasks();

      await owner.call('posts.delete', { postId });
      expect(await findStoredReferences(backend, postId)).toEqual([`uploads/${postId}`]);
    });

    it('is completed by the task queue after the blob store has failed', async (test) => {
      const postId = await createTestPost(owner);
      test.mock.method(backend.blobStore, 'remove', () => Promise.reject(new Error('timeout')), {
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

    it('leaves no file when the files are written after the cancellation', async (test) => {
      const postId = randomUUID();
      const { put } = backend.blobStore;
      let cancellation;
      test.mock.method(backend.blobStore, 'put', async (key, bytes) => {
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

    it('leaves no album when posts.create is already running', async (test) => {
      const input = { postId: await uploadTestPhoto(owner), newAlbumId: randomUUID() };
      const { firestore } = backend;
      const cancelBeforeTransaction = async (writeChange) => {
        await owner.call('posts.cancelUpload', input);
        return firestore.runTransaction(writeChange);
      };
      test.mock.method(firestore, 'runTransaction', cancelBeforeTransaction, { times: 1 });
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

  describe('posts.setLike', () => {
    it('counts a repeated like once', async () => {
      const postId = await createTestPost(owner);
      await Promise.all(
        [1, 2, 3].map(() => friend.call('posts.setLike', { postId, isLiked: true })),
      );
      expect(await readPost(postId)).toMatchObject({ likeCount: 1 });
    });

    it('subtracts a repeated unlike once', async () => {
      const postId = await createTestPost(owner);
      await Promise.all(
        [owner, friend].map((user) => user.call('posts.setLike', { postId, isLiked: true })),
      );
      await Promise.all(
        [1, 2, 3].map(() => friend.call('posts.setLike', { postId, isLiked: false })),
      );
      expect(await readPost(postId)).toMatchObject({ likeCount: 1 });
    });
  });

  describe('comments', () => {
    it('stores a repeated comment once', async () => {
      const input = { commentId: randomUUID(), postId: await createTestPost(owner), body: 'Nice' };
      await Promise.all([1, 2, 3].map(() => friend.call('comments.create', input)));
      expect(await readPost(input.postId)).toMatchObject({ commentCount: 1 });
    });

    it('masks offensive words', async () => {
      const commentId = await createTestComment(friend, await createTestPost(owner), 'Holy shit!');
      expect(await backend.readDocument(`comments/${commentId}`)).toMatchObject({
        body: 'Holy ****!',
      });
    });

    it('accepts 1000 characters and refuses 1001', async () => {
      const postId = await createTestPost(owner);
      await createTestComment(friend, postId, '👍🏽'.repeat(1000));
      await expectErrorCode(createTestComment(friend, postId, 'a'.repeat(1001)), 'invalidArgument');
    });

    it('refuses a body of only white space', async () => {
      await expectErrorCode(
        createTestComment(friend, await createTestPost(owner), ' \n '),
        'invalidArgument',
      );
    });

    const DELETERS = { 'its author': () => friend, "the post's owner": () => owner };
    for (const [description, getDeleter] of Object.entries(DELETERS)) {
      it(`can be deleted by ${description}`, async () => {
        const postId = await createTestPost(owner);
        const commentId = await createTestComment(friend, postId);
        await getDeleter().call('comments.delete', { commentId });
        expect(await findStoredReferences(backend, commentId)).toEqual([]);
        expect(await readPost(postId)).toMatchObject({ commentCount: 0 });
      });
    }
  });
});
