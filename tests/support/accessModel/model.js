// The sharing rules as the product states them, without audience keys or any server code. Users
// are indexes, and `null` is a signed-out reader.

export function createModel() {
  return { friendships: new Set(), blocks: new Set(), feedRules: new Map(), albums: [], posts: [] };
}

export const getPairKey = (user, otherUser) => `${user}>${otherUser}`;

export function areFriends(model, user, otherUser) {
  return model.friendships.has(getPairKey(user, otherUser));
}

export function isBlocked(model, user, otherUser) {
  return (
    model.blocks.has(getPairKey(user, otherUser)) || model.blocks.has(getPairKey(otherUser, user))
  );
}

export function canViewAlbum(model, viewer, album, visibility = album.visibility) {
  if (viewer === album.owner || visibility === 'public') return true;
  if (visibility === 'private') return false;
  return (
    album.roles.has(viewer) || (visibility === 'friends' && areFriends(model, viewer, album.owner))
  );
}

export function canViewPost(model, viewer, post) {
  if (viewer === post.owner || post.visibility === 'public') return true;
  if (post.visibility === 'friends') return areFriends(model, viewer, post.owner);
  if (post.visibility === 'private') return false;
  const isContribution = post.owner !== post.album.owner;
  return (
    canViewAlbum(model, viewer, post.album) &&
    (!isContribution || canViewAlbum(model, viewer, post.album, post.albumVisibilityWhenAdded))
  );
}

export function canAddPhoto(model, user, album) {
  if (user === album.owner) return true;
  if (!canViewAlbum(model, user, album) || isBlocked(model, user, album.owner)) return false;
  if (album.contributorMode === 'members') return album.roles.get(user) === 'contributor';
  return album.contributorMode === 'anyone';
}

export function isInFeed(model, reader, post) {
  if (reader === post.owner) return true;
  return (
    areFriends(model, reader, post.owner) &&
    model.feedRules.get(getPairKey(post.owner, reader)) !== 'receiveOnly' &&
    model.feedRules.get(getPairKey(reader, post.owner)) !== 'sendOnly' &&
    canViewPost(model, reader, post)
  );
}
