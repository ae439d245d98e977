import { mock } from 'node:test';
import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import {
  addAlbumMember,
  createFriendship,
  createTestAlbum,
  createTestPost,
  createTestUsers,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import { expectErrorCode, findStoredReferences, getImageStatus } from '../support/observations.js';

const backend = setUpBackend();
const readAlbum = (albumId) => backend.readDocument(`albums/${albumId}`);
const readPost = (postId) => backend.readDocument(`posts/${postId}`);

describe('albums', () => {
  let owner, member, nonMemberUser;
  before(async () => {
    [owner, member, nonMemberUser] = await createTestUsers(backend, 3);
    await createFriendship(owner, member);
  });

  async function createSharedAlbum({ role, ...fields } = {}) {
    const albumId = await createTestAlbum(owner, fields);
    await addAlbumMember(owner, albumId, member, role);
    return albumId;
  }

  async function createContribution(fields) {
    const albumId = await createSharedAlbum(fields);
    return { albumId, postId: await createTestPost(member, { albumId }) };
  }

  describe('settings', () => {
    it('defaults to members for both readers and contributors', async () => {
      expect(await readAlbum(await createTestAlbum(owner))).toMatchObject({
        visibility: 'members',
        contributorMode: 'members',
      });
    });

    it('changes only the fields that an update names', async () => {
      const location = { lat: 1, lng: 2, placeName: 'Coast' };
      const albumId = await createTestAlbum(owner, {
        visibility: 'private',
        description: 'Summer',
        location,
      });
      await owner.call('albums.update', { albumId, title: 'Renamed' });
      expect(await readAlbum(albumId)).toMatchObject({
        title: 'Renamed',
        visibility: 'private',
        description: 'Summer',
        ...location,
      });
    });

    it('removes the location', async () => {
      const albumId = await createTestAlbum(owner, {
        location: { lat: 1, lng: 2, placeName: 'Coast' },
      });
      await owner.call('albums.update', { albumId, location: null });
      expect(await readAlbum(albumId)).toMatchObject({ lat: null, lng: null, placeName: null });
    });
  });

  describe('members', () => {
    const inviteViewer = (albumId, user) =>
      owner.call('albums.invite', { albumId, userIds: [user.id, user.id], role: 'viewer' });

    it('counts a repeated invitation once', async () => {
      const albumId = await createTestAlbum(owner);
      await inviteViewer(albumId, member);
      await inviteViewer(albumId, member);
      expect(await readAlbum(albumId)).toMatchObject({ memberCount: 2 });
    });

    it('refuses to invite a user who is not a friend', async () => {
      await expectErrorCode(
        inviteViewer(await createTestAlbum(owner), nonMemberUser),
        'notFriends',
      );
    });

    it('queries no posts in the repair of a refused invitation', async () => {
      const albumId = await createTestAlbum(owner);
      await expectErrorCode(inviteViewer(albumId, nonMemberUser), 'notFriends');
      const { name, payload } = backend.context.taskQueue.pendingTasks.at(-1);
      const getCollection = mock.method(backend.firestore, 'collection');
      await backend.context.runTask(name, payload);
      expect(getCollection.mock.calls.flatMap((call) => call.arguments)).not.toContain('posts');
    });

    it('refuses an invitation to a private album', async () => {
      await expectErrorCode(
        inviteViewer(await createTestAlbum(owner, { visibility: 'private' }), member),
        'albumIsPrivate',
      );
    });

    it('does not let the owner leave', async () => {
      await expectErrorCode(
        owner.call('albums.leave', { albumId: await createTestAlbum(owner) }),
        'invalidArgument',
      );
    });
  });

  describe('adding photos', () => {
    it('lets a non-friend add to a new public album', async () => {
      const albumId = await createTestAlbum(owner, { visibility: 'public' });
      const postId = await createTestPost(nonMemberUser, { albumId });
      expect(await readAlbum(albumId)).toMatchObject({ photoCount: 1, cover: { postId } });
    });

    it('refuses a viewer', async () => {
      const albumId = await createSharedAlbum({ role: 'viewer' });
      await expectErrorCode(createTestPost(member, { albumId }), 'cannotContribute');
    });

    it('refuses a contributor when contributorMode is owner', async () => {
      const albumId = await createSharedAlbum({ contributorMode: 'owner' });
      await expectErrorCode(createTestPost(member, { albumId }), 'cannotContribute');
    });

    it('refuses a user who cannot see an `anyone` album', async () => {
      const albumId = await createTestAlbum(owner, { contributorMode: 'anyone' });
      await expectErrorCode(createTestPost(nonMemberUser, { albumId }), 'notFound');
    });
  });

  describe('a contribution', () => {
    it('stays hidden when the album becomes public', async () => {
      const { albumId, postId } = await createContribution();
      await owner.call('albums.update', { albumId, visibility: 'public' });
      expect(await getImageStatus(nonMemberUser, member, postId)).toBe(404);
      expect(await readAlbum(albumId)).toMatchObject({ photoCount: 0, cover: null });
    });

    it('stays hidden when the album became public while its upload was queued', async () => {
      const albumId = await createSharedAlbum({ visibility: 'public' });
      const postId = await createTestPost(member, { albumId, maxAlbumVisibility: 'members' });
      expect(await getImageStatus(nonMemberUser, member, postId)).toBe(404);
    });

    it('stays hidden when it is moved into an album that has just become public', async () => {
      const albumId = await createSharedAlbum({ visibility: 'public' });
      const postId = await createTestPost(member);
      const sharing = { albumId, visibility: 'album', maxAlbumVisibility: 'members' };
      await member.call('posts.updateSharing', { postId, ...sharing });
      expect(await getImageStatus(nonMemberUser, member, postId)).toBe(404);
    });

    it('stores the visibility of an album that was narrowed while its upload was queued', async () => {
      const albumId = await createSharedAlbum({ visibility: 'members' });
      const postId = await createTestPost(member, { albumId, maxAlbumVisibility: 'public' });
      expect(await readPost(postId)).toMatchObject({ maxAlbumVisibility: 'members' });
    });

    it('narrows with the album before the call returns', async () => {
      const { albumId, postId } = await createContribution({ visibility: 'public' });
      await owner.call('albums.update', { albumId, visibility: 'members' });
      expect(await getImageStatus(nonMemberUser, member, postId)).toBe(404);
    });

    it('leaves the album when its owner chooses friends', async () => {
      const { albumId, postId } = await createContribution();
      await member.call('posts.updateSharing', { postId, albumId, visibility: 'friends' });
      expect(await readPost(postId)).toMatchObject({ albumId: null, maxAlbumVisibility: null });
      expect(await readAlbum(albumId)).toMatchObject({ photoCount: 0 });
    });

    it('stays in the album when its owner leaves', async () => {
      const { albumId, postId } = await createContribution();
      await member.call('albums.leave', { albumId });
      expect(await getImageStatus(owner, member, postId)).toBe(200);
    });

    it('can be taken out by its owner after they were removed', async () => {
      const { albumId, postId } = await createContribution();
      await owner.call('albums.removeMember', { albumId, userId: member.id });
      await member.call('albums.removePost', { albumId, postId });
      expect(await getImageStatus(owner, member, postId)).toBe(404);
    });

    it("stays out, and with its owner, when the album's owner removes it and the upload is retried", async () => {
      const { albumId, postId } = await createContribution();
      await owner.call('albums.removePost', { albumId, postId });
      await createTestPost(member, { postId, albumId });
      await backend.runTasks();
      expect(await readPost(postId)).toMatchObject({ albumId: null, visibility: 'private' });
      expect(await getImageStatus(member, member, postId)).toBe(200);
    });
  });

  describe('cover and count', () => {
    it("omit the owner's friends and private posts while the album has other readers", async () => {
      const albumId = await createTestAlbum(owner, { visibility: 'friends' });
      const postId = await createTestPost(owner, { albumId });
      await createTestPost(owner, { albumId, visibility: 'friends' });
      await createTestPost(owner, { albumId, visibility: 'private' });
      expect(await readAlbum(albumId)).toMatchObject({ photoCount: 1, cover: { postId } });
    });

    it('include a private post in a private album', async () => {
      const albumId = await createTestAlbum(owner, { visibility: 'private' });
      const postId = await createTestPost(owner, { albumId, visibility: 'private' });
      expect(await readAlbum(albumId)).toMatchObject({ photoCount: 1, cover: { postId } });
    });

    it('fall back to the previous photo when the cover becomes private', async () => {
      const albumId = await createTestAlbum(owner);
      const [previousId, postId] = [
        await createTestPost(owner, { albumId }),
        await createTestPost(owner, { albumId }),
      ];
      await owner.call('posts.updateSharing', { postId, visibility: 'private' });
      expect(await readAlbum(albumId)).toMatchObject({
        photoCount: 1,
        cover: { postId: previousId },
      });
    });
  });

  describe('albums.delete', () => {
    it('leaves no reference to the album', async () => {
      const { albumId } = await createContribution({ visibility: 'friends' });
      await backend.runTasks();
      await owner.call('albums.delete', { albumId });
      expect(await findStoredReferences(backend, albumId)).toEqual([]);
    });

    it('refuses a new album with the same id', async () => {
      const albumId = await createTestAlbum(owner);
      await owner.call('albums.delete', { albumId });
      await expectErrorCode(createTestAlbum(nonMemberUser, { albumId }), 'notFound');
    });

    it('makes its `album` posts private', async () => {
      const { albumId, postId } = await createContribution();
      await owner.call('albums.delete', { albumId });
      expect(await readPost(postId)).toMatchObject({ visibility: 'private' });
    });

    it('keeps its public posts public', async () => {
      const { albumId } = await createContribution();
      const publicPostId = await createTestPost(member, { albumId, visibility: 'public' });
      await owner.call('albums.delete', { albumId });
      expect(await readPost(publicPostId)).toMatchObject({ visibility: 'public' });
    });
  });
});
