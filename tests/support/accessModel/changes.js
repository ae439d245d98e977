import { createFriendship, createTestAlbum } from '../factories.js';
import { areFriends, canAddPhoto, getPairKey, isBlocked } from './model.js';

function endFriendship(model, user, otherUser) {
  for (const key of [getPairKey(user, otherUser), getPairKey(otherUser, user)]) {
    model.friendships.delete(key);
    model.feedRules.delete(key);
  }
}

function removeFromAlbum(post) {
  post.album = null;
  if (post.visibility === 'album') post.visibility = 'private';
}

function removeFromAlbumsOf(model, owner, user) {
  model.albums
    .filter((album) => album.owner === owner)
    .forEach((album) => album.roles.delete(user));
  model.posts
    .filter((post) => post.owner === user && post.album?.owner === owner)
    .forEach(removeFromAlbum);
}

function shouldLeaveAlbum({ post, album, visibility }) {
  return post.owner !== album.owner && ['friends', 'private'].includes(visibility);
}

const sendToUser =
  (action) =>
  (clients, { user, otherUser, rule }) =>
    clients[user].call(action, { userId: clients[otherUser].id, rule });

const sendAsAlbumOwner = (action, getInput) => (clients, values) =>
  clients[values.album.owner].call(action, {
    albumId: values.album.id,
    ...getInput(values, clients),
  });

const isMember = (model, { album, member }) => album.roles.has(member);

/**
 * Each change has `sendRequest(clients, values)`, `applyToModel(model, values)` and optionally
 * `isAllowed(model, values)`, which predicts whether the server accepts it.
 */
export const CHANGES = {
  befriend: {
    isAllowed: (model, { user, otherUser }) => !isBlocked(model, user, otherUser),
    sendRequest: (clients, { user, otherUser }) =>
      createFriendship(clients[user], clients[otherUser]),
    applyToModel: (model, { user, otherUser }) =>
      model.friendships.add(getPairKey(user, otherUser)).add(getPairKey(otherUser, user)),
  },
  unfriend: {
    isAllowed: (model, { user, otherUser }) => areFriends(model, user, otherUser),
    sendRequest: sendToUser('friendships.unfriend'),
    applyToModel: (model, { user, otherUser }) => endFriendship(model, user, otherUser),
  },
  setFeedRule: {
    isAllowed: (model, { user, otherUser }) => areFriends(model, user, otherUser),
    sendRequest: sendToUser('friendships.setFeedRule'),
    applyToModel: (model, { user, otherUser, rule }) =>
      model.feedRules.set(getPairKey(user, otherUser), rule),
  },
  block: {
    sendRequest: sendToUser('friendships.block'),
    applyToModel(model, { user, otherUser }) {
      model.blocks.add(getPairKey(user, otherUser));
      endFriendship(model, user, otherUser);
      removeFromAlbumsOf(model, user, otherUser);
      removeFromAlbumsOf(model, otherUser, user);
    },
  },
  unblock: {
    isAllowed: (model, { user, otherUser }) => model.blocks.has(getPairKey(user, otherUser)),
    sendRequest: sendToUser('friendships.unblock'),
    applyToModel: (model, { user, otherUser }) => model.blocks.delete(getPairKey(user, otherUser)),
  },
  invite: {
    isAllowed: (model, { album, member }) =>
      album.visibility !== 'private' &&
      (album.roles.has(member) || areFriends(model, album.owner, member)),
    sendRequest: sendAsAlbumOwner('albums.invite', ({ member, role }, clients) => ({
      userIds: [clients[member].id],
      role,
    })),
    applyToModel: (model, { album, member, role }) =>
      album.roles.set(member, album.roles.get(member) ?? role),
  },
  setRole: {
    isAllowed: isMember,
    sendRequest: sendAsAlbumOwner('albums.setRole', ({ member, role }, clients) => ({
      userId: clients[member].id,
      role,
    })),
    applyToModel: (model, { album, member, role }) => album.roles.set(member, role),
  },
  removeMember: {
    isAllowed: isMember,
    sendRequest: sendAsAlbumOwner('albums.removeMember', ({ member }, clients) => ({
      userId: clients[member].id,
    })),
    applyToModel: (model, { album, member }) => album.roles.delete(member),
  },
  leave: {
    isAllowed: isMember,
    sendRequest: (clients, { album, member }) =>
      clients[member].call('albums.leave', { albumId: album.id }),
    applyToModel: (model, { album, member }) => album.roles.delete(member),
  },
  updateAlbum: {
    sendRequest: sendAsAlbumOwner('albums.update', ({ albumSettings }) => albumSettings),
    applyToModel: (model, { album, albumSettings }) => Object.assign(album, albumSettings),
  },
  // Deletes the album and creates an empty one, so that the number of albums stays the same.
  replaceAlbum: {
    async sendRequest(clients, { album, albumSettings }) {
      await clients[album.owner].call('albums.delete', { albumId: album.id });
      album.id = await createTestAlbum(clients[album.owner], albumSettings);
    },
    applyToModel(model, { album, albumSettings }) {
      model.posts.filter((post) => post.album === album).forEach(removeFromAlbum);
      Object.assign(album, albumSettings, { roles: new Map() });
    },
  },
  removePost: {
    sendRequest: sendAsAlbumOwner('albums.removePost', ({ post }) => ({ postId: post.id })),
    applyToModel(model, { album, post }) {
      if (post.album === album) removeFromAlbum(post);
    },
  },
  shareWithoutAlbum: {
    isAllowed: (model, { visibility }) => visibility !== 'album',
    sendRequest: (clients, { post, visibility }) =>
      clients[post.owner].call('posts.updateSharing', {
        postId: post.id,
        visibility,
        albumId: null,
      }),
    applyToModel: (model, { post, visibility }) => Object.assign(post, { visibility, album: null }),
  },
  shareToAlbum: {
    isAllowed: (model, values) =>
      shouldLeaveAlbum(values) ||
      values.post.album === values.album ||
      canAddPhoto(model, values.post.owner, values.album),
    sendRequest: (clients, { post, album, visibility }) =>
      clients[post.owner].call('posts.updateSharing', {
        postId: post.id,
        visibility,
        albumId: album.id,
      }),
    applyToModel(model, values) {
      const { post, album, visibility } = values;
      if (post.album !== album) post.albumVisibilityWhenAdded = album.visibility;
      Object.assign(post, { visibility, album: shouldLeaveAlbum(values) ? null : album });
    },
  },
};
