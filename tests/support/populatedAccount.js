import { createHash, randomUUID } from 'node:crypto';
import {
  addAlbumMember,
  createTestAlbum,
  createTestComment,
  createTestPost,
  createTestUser,
  createTestUsers,
  setTestAvatar,
  uploadTestPhoto,
} from './factories.js';

async function addAccountData(user, networkAccount) {
  await setTestAvatar(user);
  await user.call('accounts.requestSignInLink', { email: user.email });
  await networkAccount.linkToUser(user);
  await networkAccount.authorizeUser(user);
}

async function addRelationships(backend, user) {
  const [requester, addressee, reportedUser, reporter] = await createTestUsers(backend, 4);
  const report = { targetType: 'user', reason: 'spam' };
  await requester.call('friendships.sendRequest', { userId: user.id });
  await user.call('friendships.sendRequest', { userId: addressee.id });
  await user.call('reports.create', { ...report, targetId: reportedUser.id });
  await reporter.call('reports.create', { ...report, targetId: user.id });
  return { reportedUser };
}

async function addReactions(users, postId) {
  for (const user of users) {
    await user.call('posts.setLike', { postId, isLiked: true });
    await createTestComment(user, postId);
  }
}

/**
 * Creates a user who has used every feature that stores data. `identifiers` are the strings by
 * which stored data can refer to that user or to their items.
 */
export async function createPopulatedAccount({ backend, createAccount }) {
  const user = await createTestUser(backend, { displayName: randomUUID() });
  const friend = await createTestUser(backend);
  await addAccountData(user, createAccount('mastodon'));
  const { reportedUser } = await addRelationships(backend, user);

  const albumId = await createTestAlbum(user, { visibility: 'friends' });
  const friendAlbumId = await createTestAlbum(friend);
  await addAlbumMember(user, albumId, friend);
  await addAlbumMember(friend, friendAlbumId, user);
  const friendPostId = await createTestPost(friend, { albumId });
  const contributedPostId = await createTestPost(user, { albumId: friendAlbumId });
  const postId = await createTestPost(user, {
    location: { lat: 37.76, lng: -122.44, placeName: 'San Francisco' },
    networks: ['mastodon'],
    emailRecipients: ['recipient@example.com'],
  });
  const unpostedId = await uploadTestPhoto(user);
  const deletedPostId = await createTestPost(user);
  await user.call('posts.delete', { postId: deletedPostId });
  await addReactions([user, friend], postId);
  await addReactions([user, friend], friendPostId);
  await backend.runTasks();

  const { tokenRef } = await backend.readDocument(`linkedNetworks/${user.id}_mastodon`);
  const emailHash = createHash('sha256').update(user.email).digest('hex');
  const itemIds = [albumId, postId, contributedPostId, unpostedId, deletedPostId, tokenRef];
  const identifiers = [user.id, user.email, emailHash, user.displayName, ...itemIds];
  return { user, friend, reportedUser, friendAlbumId, friendPostId, identifiers };
}
