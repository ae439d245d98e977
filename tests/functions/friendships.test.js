import { expect } from 'expect';
import { doc, onSnapshot } from 'firebase/firestore';
import { before, describe, it } from 'mocha';
import { insertCopies } from '../support/bulkData.js';
import {
  addAlbumMember,
  createFriendship,
  createTestAlbum,
  createTestComment,
  createTestFriends,
  createTestPost,
  createTestUser,
  createTestUsers,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import {
  canReadDocument,
  expectErrorCode,
  getImageStatus,
  readFeedPostIds,
} from '../support/observations.js';

const backend = setUpBackend();

const callFriendships = (user, verb, otherUser, input) =>
  user.call(`friendships.${verb}`, { userId: otherUser.id, ...input });
const readFriendship = (...users) =>
  backend.readDocument(
    `friendships/${users
      .map(({ id }) => id)
      .sort()
      .join('_')}`,
  );
const readHiddenUserIds = async (user) =>
  (await backend.readDocument(`accessGrants/${user.id}`)).hiddenUserIds;

async function createPendingRequest() {
  const [requester, addressee] = await createTestUsers(backend, 2);
  await callFriendships(requester, 'sendRequest', addressee);
  return [requester, addressee];
}

describe('friend requests', () => {
  it('grants no access until it is accepted', async () => {
    const [requester, addressee] = await createPendingRequest();
    const postId = await createTestPost(addressee);
    expect(await getImageStatus(requester, addressee, postId)).toBe(404);
    await callFriendships(addressee, 'acceptRequest', requester);
    expect(await getImageStatus(requester, addressee, postId)).toBe(200);
  });

  it('is accepted at once with autoAcceptFriends', async () => {
    const requester = await createTestUser(backend);
    const addressee = await createTestUser(backend, { autoAcceptFriends: true });
    await callFriendships(requester, 'sendRequest', addressee);
    expect(await readFriendship(requester, addressee)).toMatchObject({ status: 'accepted' });
  });

  it('accepts crossed requests', async () => {
    const [requester, addressee] = await createPendingRequest();
    expect(await callFriendships(addressee, 'sendRequest', requester)).toEqual({
      status: 'accepted',
    });
  });

  it('stays pending when the requester repeats it', async () => {
    const [requester, addressee] = await createPendingRequest();
    expect(await callFriendships(requester, 'sendRequest', addressee)).toEqual({
      status: 'pending',
    });
  });

  it('cannot be accepted after it is cancelled', async () => {
    const [requester, addressee] = await createPendingRequest();
    await callFriendships(requester, 'cancelRequest', addressee);
    await expectErrorCode(callFriendships(addressee, 'acceptRequest', requester), 'notFound');
  });

  it('needs a new approval after it is declined', async () => {
    const [requester, addressee] = await createPendingRequest();
    await callFriendships(addressee, 'declineRequest', requester);
    expect(await callFriendships(addressee, 'sendRequest', requester)).toEqual({
      status: 'pending',
    });
  });

  it("refuses the caller's own id", async () => {
    const user = await createTestUser(backend);
    await expectErrorCode(callFriendships(user, 'sendRequest', user), 'invalidArgument');
  });
});

describe('feed', () => {
  it('backfills the latest 50 readable posts of a new friend', async () => {
    const [reader, sender] = await createTestUsers(backend, 2);
    const postId = await createTestPost(sender);
    const earlierIds = await insertCopies(backend, `posts/${postId}`, 55);
    await insertCopies(
      backend,
      `posts/${await createTestPost(sender, { visibility: 'private' })}`,
      10,
    );
    await createFriendship(reader, sender);
    expect(await readFeedPostIds(backend, reader)).toEqual([postId, ...earlierIds.slice(0, 49)]);
  });

  it("backfills a mutual friend's photo from the album of a new friend with many posts", async () => {
    const [reader, albumOwner, contributor] = await createTestUsers(backend, 3);
    await createFriendship(reader, contributor);
    const albumId = await createTestAlbum(albumOwner, { visibility: 'friends' });
    await addAlbumMember(albumOwner, albumId, contributor);
    const postId = await createTestPost(contributor, { albumId });
    await backend.firestore.doc(`posts/${postId}`).update({ createdAt: new Date(0) });
    await insertCopies(backend, `posts/${await createTestPost(albumOwner)}`, 50);
    await createFriendship(reader, albumOwner);
    expect(await readFeedPostIds(backend, reader)).toContain(postId);
  });

  it('delivers new posts in one direction with sendOnly', async () => {
    const [user, friend] = await createTestFriends(backend);
    await callFriendships(user, 'setFeedRule', friend, { rule: 'sendOnly' });
    const [userPostId, friendPostId] = [await createTestPost(user), await createTestPost(friend)];
    expect(await readFeedPostIds(backend, user)).toEqual([userPostId]);
    expect(await readFeedPostIds(backend, friend)).toEqual([friendPostId, userPostId]);
  });

  it('removes earlier posts from the feed, but not from access, with receiveOnly', async () => {
    const [user, friend] = await createTestFriends(backend);
    const postId = await createTestPost(user);
    await callFriendships(user, 'setFeedRule', friend, { rule: 'receiveOnly' });
    expect(await readFeedPostIds(backend, friend)).toEqual([]);
    expect(await getImageStatus(friend, user, postId)).toBe(200);
  });

  it('restores earlier posts when the rule returns to both', async () => {
    const [user, friend] = await createTestFriends(backend);
    await callFriendships(user, 'setFeedRule', friend, { rule: 'sendOnly' });
    const postId = await createTestPost(friend);
    await callFriendships(user, 'setFeedRule', friend, { rule: 'both' });
    expect(await readFeedPostIds(backend, user)).toEqual([postId]);
  });

  it('resets the rule when the friendship ends', async () => {
    const [user, friend] = await createTestFriends(backend);
    await callFriendships(user, 'setFeedRule', friend, { rule: 'sendOnly' });
    await callFriendships(user, 'unfriend', friend);
    await createFriendship(user, friend);
    const postId = await createTestPost(friend);
    expect(await readFeedPostIds(backend, user)).toEqual([postId]);
  });

  const REVOCATIONS = {
    'the post becomes private': (owner, friend, postId) =>
      owner.call('posts.updateSharing', { postId, visibility: 'private' }),
    'the owner unfriends': (owner, friend) => callFriendships(owner, 'unfriend', friend),
  };
  for (const [description, revokeAccess] of Object.entries(REVOCATIONS)) {
    it(`removes the entry, the post and the image for a friend when ${description}`, async () => {
      const [owner, friend] = await createTestFriends(backend);
      const postId = await createTestPost(owner);
      await revokeAccess(owner, friend, postId);
      expect(await readFeedPostIds(backend, friend)).toEqual([]);
      expect(await canReadDocument(backend, friend, `posts/${postId}`)).toBe(false);
      expect(await getImageStatus(friend, owner, postId)).toBe(404);
    });
  }

  it("ends a friend's open listener when the post becomes private", async () => {
    const [owner, friend] = await createTestFriends(backend);
    const postId = await createTestPost(owner);
    const listenerError = await new Promise((resolve) => {
      const makePrivate = () =>
        owner.call('posts.updateSharing', { postId, visibility: 'private' });
      let update;
      onSnapshot(
        doc(friend.firestore, 'posts', postId),
        () => (update ??= makePrivate()),
        (error) => resolve(update.then(() => error)),
      );
    });
    expect(listenerError.code).toBe('permission-denied');
  });
});

describe('a block', () => {
  // `sides[0]` is the blocker. Each side has an album with a contribution from the other.
  const sides = [];
  before(async () => {
    const users = await createTestUsers(backend, 2);
    for (const [user, otherUser] of [users, users.toReversed()]) {
      const albumId = await createTestAlbum(user, { visibility: 'public' });
      await addAlbumMember(user, albumId, otherUser);
      const contributionId = await createTestPost(otherUser, { albumId });
      const postId = await createTestPost(user, { visibility: 'public' });
      sides.push({ user, otherUser, albumId, contributionId, postId });
    }
    await callFriendships(users[0], 'block', users[1]);
  });

  it('ends the friendship', async () => {
    expect(await readFriendship(sides[0].user, sides[1].user)).toBeNull();
  });

  for (const [index, sideName] of ['the blocker', 'the blocked user'].entries()) {
    it(`takes the other user and their photos out of the album of ${sideName}`, async () => {
      const { albumId, contributionId } = sides[index];
      expect(await backend.readDocument(`albums/${albumId}`)).toMatchObject({
        memberCount: 1,
        photoCount: 0,
        cover: null,
      });
      expect(await backend.readDocument(`posts/${contributionId}`)).toMatchObject({
        albumId: null,
        visibility: 'private',
      });
    });

    it(`hides the other user from ${sideName}`, async () => {
      expect(await readHiddenUserIds(sides[index].user)).toEqual([sides[index].otherUser.id]);
    });

    it(`refuses requests, likes, comments and contributions to ${sideName}`, async () => {
      const { user, otherUser, albumId, postId } = sides[index];
      await expectErrorCode(callFriendships(otherUser, 'sendRequest', user), 'blocked');
      await expectErrorCode(otherUser.call('posts.setLike', { postId, isLiked: true }), 'blocked');
      await expectErrorCode(createTestComment(otherUser, postId), 'blocked');
      await expectErrorCode(createTestPost(otherUser, { albumId }), 'blocked');
    });
  }

  it('keeps two users hidden until both have unblocked', async () => {
    const [user, otherUser] = await createTestUsers(backend, 2);
    await callFriendships(user, 'block', otherUser);
    await callFriendships(otherUser, 'block', user);
    await callFriendships(user, 'unblock', otherUser);
    expect(await readHiddenUserIds(user)).toEqual([otherUser.id]);
    await callFriendships(otherUser, 'unblock', user);
    expect(await readHiddenUserIds(user)).toEqual([]);
  });
});
