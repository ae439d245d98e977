import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { FieldValue } from 'firebase-admin/firestore';
import { before, describe, it } from 'mocha';
import {
  createTestAlbum,
  createTestFriends,
  createTestPost,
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
    [owner, friend] = await createTestFriends(backend);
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

  describe('posts.create for an existing post', () => {
    it('replaces the options when optionsRevision is higher', async () => {
      const options = { visibility: 'public', location: LOCATION, hideLocation: false };
      const postId = await createTestPost(owner, options);
      const changes = { visibility: 'private', caption: 'New', hideLocation: true };
      await owner.call('posts.create', { postId, ...options, ...changes, optionsRevision: 1 });
      expect(await readPost(postId)).toMatchObject({
        ...changes,
        ...NO_LOCATION,
        audience: [`user:${owner.id}`],
      });
    });

    it('moves the post to the new album of a higher optionsRevision', async () => {
      const albumIds = [await createTestAlbum(owner), randomUUID()];
      const postId = await createTestPost(owner, { albumId: albumIds[0] });
      const newAlbum = { title: 'Coast' };
      await createTestPost(owner, { postId, albumId: albumIds[1], newAlbum, optionsRevision: 1 });
      const albums = await Promise.all(albumIds.map((id) => backend.readDocument(`albums/${id}`)));
      expect(albums).toMatchObject([{ photoCount: 0 }, { photoCount: 1 }]);
    });

    it('treats a stored post without optionsRevision as revision 0', async () => {
      const postId = await createTestPost(owner);
      await backend.firestore
        .doc(`posts/${postId}`)
        .update({ optionsRevision: FieldValue.delete() });
      await owner.call('posts.create', { postId, caption: 'New', optionsRevision: 1 });
      expect(await readPost(postId)).toMatchObject({ caption: 'New' });
    });

    it('keeps a later caption when an applied optionsRevision is repeated', async () => {
      const postId = await createTestPost(owner);
      const input = { postId, caption: 'First', optionsRevision: 1 };
      await owner.call('posts.create', input);
      await owner.call('posts.updateCaption', { postId, caption: 'Second' });
      await owner.call('posts.create', input);
      expect(await readPost(postId)).toMatchObject({ caption: 'Second' });
    });

    it('keeps sharing that was changed after optionsRevision', async () => {
      const optionsRevision = Date.now();
      const postId = await createTestPost(owner, { visibility: 'public' });
      await owner.call('posts.updateSharing', { postId, visibility: 'private' });
      await owner.call('posts.create', { postId, visibility: 'public', optionsRevision });
      expect(await readPost(postId)).toMatchObject({ visibility: 'private' });
    });

    it('replaces all but a location that was edited after optionsRevision', async () => {
      const options = { location: LOCATION, hideLocation: false };
      const changes = { visibility: 'private', optionsRevision: Date.now() };
      const postId = await createTestPost(owner, options);
      await owner.call('posts.updateLocation', { postId, location: null });
      await owner.call('posts.create', { postId, ...options, ...changes });
      expect(await readPost(postId)).toMatchObject({ visibility: 'private', ...NO_LOCATION });
    });

    it('changes and sends nothing when optionsRevision is lower', async () => {
      const postId = await createTestPost(owner, { visibility: 'private', optionsRevision: 1 });
      const documents = await backend.readAllDocuments();
      await owner.call('posts.create', {
        postId,
        visibility: 'public',
        networks: ['mastodon'],
        emailRecipients: ['ken@example.com'],
        optionsRevision: 0,
      });
      expect(await backend.readAllDocuments()).toEqual(documents);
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
    it('keeps markup and line breaks inside the trimmed caption', async () => {
      const postId = await createTestPost(owner);
      await owner.call('posts.updateCaption', { postId, caption: ' <b>One</b>\nTwo ' });
      expect(await readPost(postId)).toMatchObject({ caption: '<b>One</b>\nTwo' });
    });
  });
});
