import { expect } from 'expect';
import { beforeEach, describe, it } from 'mocha';
import {
  addAlbumMember,
  createFriendship,
  createTestAlbum,
  createTestComment,
  createTestPost,
  createTestUser,
  createTestUsers,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';

const backend = setUpBackend();

async function readNotifications(user, type) {
  await backend.runTasks();
  const notifications = backend.firestore.collection(`users/${user.id}/notifications`);
  const { docs } = await notifications.where('type', '==', type).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

async function markAsRead(user, type) {
  const [{ id }] = await readNotifications(user, type);
  await backend.firestore.doc(`users/${user.id}/notifications/${id}`).update({ isRead: true });
}

describe('activity', () => {
  let owner;
  let friend;

  async function createSharedAlbum() {
    const albumId = await createTestAlbum(owner, { visibility: 'members' });
    await addAlbumMember(owner, albumId, friend);
    return albumId;
  }

  beforeEach(async () => {
    [owner, friend] = await createTestUsers(backend, 2);
    await createFriendship(friend, owner);
  });

  it('notifies the addressee of a friend request', async () => {
    const requester = await createTestUser(backend);

    await requester.call('friendships.sendRequest', { userId: owner.id });

    expect(await readNotifications(owner, 'friendRequest')).toMatchObject([
      { actorId: requester.id, isRead: false },
    ]);
  });

  it('removes the notification of a cancelled friend request', async () => {
    const requester = await createTestUser(backend);
    await requester.call('friendships.sendRequest', { userId: owner.id });

    await requester.call('friendships.cancelRequest', { userId: owner.id });

    expect(await readNotifications(owner, 'friendRequest')).toEqual([]);
  });

  it('replaces an accepted request with a notification of the friendship', async () => {
    expect(await readNotifications(owner, 'friendRequest')).toEqual([]);
    expect(await readNotifications(friend, 'friendAccepted')).toMatchObject([
      { actorId: owner.id },
    ]);
  });

  it('marks the friendship as read for the user who accepted it', async () => {
    expect(await readNotifications(owner, 'friendAccepted')).toMatchObject([{ isRead: true }]);
  });

  it('leaves the friendship unread for a user who accepted it automatically', async () => {
    const addressee = await createTestUser(backend, { autoAcceptFriends: true });

    await owner.call('friendships.sendRequest', { userId: addressee.id });

    expect(await readNotifications(addressee, 'friendAccepted')).toMatchObject([{ isRead: false }]);
  });

  it('keeps a read notification read when the like is repeated', async () => {
    const postId = await createTestPost(owner);
    await friend.call('posts.setLike', { postId, isLiked: true });
    await markAsRead(owner, 'like');

    await friend.call('posts.setLike', { postId, isLiked: true });

    expect(await readNotifications(owner, 'like')).toMatchObject([{ postId, isRead: true }]);
  });

  it('removes the notification of a withdrawn like', async () => {
    const postId = await createTestPost(owner);
    await friend.call('posts.setLike', { postId, isLiked: true });

    await friend.call('posts.setLike', { postId, isLiked: false });

    expect(await readNotifications(owner, 'like')).toEqual([]);
  });

  it('notifies an owner of comments by others only', async () => {
    const postId = await createTestPost(owner);

    const commentId = await createTestComment(friend, postId);
    await createTestComment(owner, postId);

    expect(await readNotifications(owner, 'comment')).toMatchObject([{ commentId, postId }]);
  });

  it('notifies an invited user', async () => {
    const albumId = await createSharedAlbum();

    expect(await readNotifications(friend, 'albumInvitation')).toMatchObject([{ albumId }]);
  });

  it('notifies a friend only of the new albums that the friend can open', async () => {
    const albumId = await createTestAlbum(owner, { visibility: 'friends' });
    await createTestAlbum(owner, { visibility: 'members' });
    await createTestAlbum(owner, { visibility: 'private' });

    expect(await readNotifications(friend, 'albumCreated')).toMatchObject([{ albumId }]);
  });

  it('stores no title in a notification', async () => {
    await createTestAlbum(owner, { visibility: 'friends', title: 'Surprise party' });

    const [notification] = await readNotifications(friend, 'albumCreated');

    expect(JSON.stringify(notification)).not.toContain('Surprise party');
  });

  it('does not announce an album to a friend whom its owner set to receive only', async () => {
    await owner.call('friendships.setFeedRule', { userId: friend.id, rule: 'receiveOnly' });

    await createTestAlbum(owner, { visibility: 'public' });

    expect(await readNotifications(friend, 'albumCreated')).toEqual([]);
  });

  it('groups the photos that a member adds into one notification', async () => {
    const albumId = await createSharedAlbum();

    const postIds = [
      await createTestPost(friend, { albumId }),
      await createTestPost(friend, { albumId }),
    ];

    const notifications = await readNotifications(owner, 'photosAdded');
    expect(notifications.map((group) => group.postIds.sort())).toEqual([postIds.sort()]);
  });

  it('keeps a read group read when the task for its photo runs again', async () => {
    const albumId = await createSharedAlbum();
    const postId = await createTestPost(friend, { albumId });
    await markAsRead(owner, 'photosAdded');

    await backend.context.taskQueue.enqueue('activity.fanOutPhoto', { albumId, postId });

    expect(await readNotifications(owner, 'photosAdded')).toMatchObject([{ isRead: true }]);
  });

  it('takes a deleted photo out of its group', async () => {
    const albumId = await createSharedAlbum();
    const remainingPostId = await createTestPost(friend, { albumId });
    const postId = await createTestPost(friend, { albumId });
    await backend.runTasks();

    await friend.call('posts.delete', { postId });

    expect(await readNotifications(owner, 'photosAdded')).toMatchObject([
      { postIds: [remainingPostId] },
    ]);
  });

  it('does not announce a private photo to the members of its album', async () => {
    await createTestPost(owner, { albumId: await createSharedAlbum(), visibility: 'private' });

    expect(await readNotifications(friend, 'photosAdded')).toEqual([]);
  });

  it('does not announce photos to a member who set their owner to send only', async () => {
    const albumId = await createSharedAlbum();
    await friend.call('friendships.setFeedRule', { userId: owner.id, rule: 'sendOnly' });

    await createTestPost(owner, { albumId });

    expect(await readNotifications(friend, 'photosAdded')).toEqual([]);
  });

  it('announces photos to a member who is not a friend of their owner', async () => {
    const albumId = await createSharedAlbum();
    const otherMember = await createTestUser(backend);
    await addAlbumMember(owner, albumId, otherMember);

    await createTestPost(friend, { albumId });

    expect(await readNotifications(otherMember, 'photosAdded')).toHaveLength(1);
  });

  it('does not announce photos to a member who blocked their owner', async () => {
    const albumId = await createSharedAlbum();
    const blockingMember = await createTestUser(backend);
    await addAlbumMember(owner, albumId, blockingMember);
    await blockingMember.call('friendships.block', { userId: friend.id });

    await createTestPost(friend, { albumId });

    expect(await readNotifications(blockingMember, 'photosAdded')).toEqual([]);
  });
});
