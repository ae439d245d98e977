import { randomUUID } from 'node:crypto';

import { getAvatarKey, getStorageKey } from '../../functions/shared/mediaKeys.js';
import { getPorts } from '../addresses.js';
import { createFakeAccount } from '../networks/fakeAccount.js';
import { TEST_ACCOUNTS } from './accounts.js';
import { SEED_ALBUMS } from './albums.js';
import { readAvatar, readPhoto } from './photos.js';
import { SEED_POSTS } from './posts.js';
import { createSeedClient } from './seedClient.js';

const HOUR_MS = 3_600_000;
const COMMENT_INTERVAL_MS = 240_000;

// `rule` is the addressee's feed rule; without one, the request stays pending.
const FRIENDSHIPS = [
  { requesterId: 'maximiliana', addresseeId: 'maya', rule: 'both' },
  { requesterId: 'walt', addresseeId: 'maya', rule: 'sendOnly' },
  { requesterId: 'theo', addresseeId: 'maya', rule: 'receiveOnly' },
  { requesterId: 'ken', addresseeId: 'maya', rule: 'both' },
  { requesterId: 'ken', addresseeId: 'theo', rule: 'both' },
  { requesterId: 'ines', addresseeId: 'ken', rule: 'both' },
  { requesterId: 'ines', addresseeId: 'maya' },
];

/** Resolves to the avatar keys by user id. */
async function uploadImages(users) {
  const avatarKeys = {};
  for (const [userId, user] of Object.entries(users)) {
    avatarKeys[userId] = getAvatarKey(userId, randomUUID());
    await user.upload(avatarKeys[userId], await readAvatar(userId));
  }
  for (const { id, ownerId, photo } of Object.values(SEED_POSTS)) {
    await users[ownerId].upload(getStorageKey(ownerId, id), await readPhoto(photo));
  }
  return avatarKeys;
}

async function createFriendship(users, { requesterId, addresseeId, rule }) {
  await users[requesterId].call('friendships.sendRequest', { userId: addresseeId });
  if (!rule) return;
  await users[addresseeId].call('friendships.acceptRequest', { userId: requesterId });
  if (rule === 'both') return;
  await users[addresseeId].call('friendships.setFeedRule', { userId: requesterId, rule });
}

async function createAlbum(users, { id: albumId, ownerId, roles, ...fields }) {
  await users[ownerId].call('albums.create', { albumId, ...fields });
  for (const [userId, role] of Object.entries(roles)) {
    await users[ownerId].call('albums.invite', { albumId, userIds: [userId], role });
  }
}

async function createFriendshipsAndAlbums(users) {
  for (const friendship of FRIENDSHIPS) await createFriendship(users, friendship);
  for (const album of Object.values(SEED_ALBUMS)) await createAlbum(users, album);
}

async function createPost(client, users, post) {
  const { id: postId, ownerId, caption, visibility, location, networks } = post;
  const albumId = SEED_ALBUMS[post.album]?.id;
  const hideLocation = post.hideLocation ?? !location;
  const options = { caption, visibility, albumId, location, hideLocation, networks };
  await users[ownerId].call('posts.create', { postId, ...options });
  for (const likerId of post.likerIds) {
    await users[likerId].call('posts.setLike', { postId, isLiked: true });
  }

  // The functions accept no creation time, so this is the seed's only direct write.
  let timeMs = Date.now() - post.ageHours * HOUR_MS;
  const feedPaths = Object.keys(users).map((userId) => `users/${userId}/feed/${postId}`);
  await client.setCreationTime([`posts/${postId}`, ...feedPaths], timeMs);

  for (const [authorId, body] of post.comments) {
    const commentId = randomUUID();
    await users[authorId].call('comments.create', { commentId, postId, body });
    timeMs += COMMENT_INTERVAL_MS;
    await client.setCreationTime([`comments/${commentId}`], timeMs);
  }
}

/**
 * Creates the demo data through the real functions. Calls to one function are sequential, because
 * the emulator starts a process for each concurrent request.
 */
export async function seedBackend(portBase) {
  const client = createSeedClient(portBase);
  const users = {};
  for (const account of Object.values(TEST_ACCOUNTS)) {
    users[account.id] = await client.createLogin(account);
    await users[account.id].call('accounts.createProfile', { displayName: account.displayName });
  }

  const [avatarKeys] = await Promise.all([uploadImages(users), createFriendshipsAndAlbums(users)]);
  for (const [userId, avatarKey] of Object.entries(avatarKeys)) {
    await users[userId].call('accounts.updateProfile', { avatarKey });
  }

  const ports = getPorts(portBase);
  await createFakeAccount({ ports, network: 'mastodon', username: 'maya' }).linkToUser(users.maya);
  for (const post of Object.values(SEED_POSTS)) await createPost(client, users, post);
}
