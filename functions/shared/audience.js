import { ALBUM_VISIBILITIES } from './enums.js';

// A post or album has an `audience` and a user has `audienceKeys`. Both are lists of these keys.
export const PUBLIC_KEY = 'public';
const USER_KEY_PREFIX = 'user:';
const FRIENDS_KEY_PREFIX = 'friends:';
const ALBUM_KEY_PREFIX = 'album:';

export const getUserKey = (userId) => USER_KEY_PREFIX + userId;
export const getFriendsKey = (ownerId) => FRIENDS_KEY_PREFIX + ownerId;
export const getAlbumKey = (albumId) => ALBUM_KEY_PREFIX + albumId;

/** Returns the keys that need no friendship or membership. `userId` is null if signed out. */
export function getBaseAudienceKeys(userId) {
  return userId ? [PUBLIC_KEY, getUserKey(userId)] : [PUBLIC_KEY];
}

function getIdsByPrefix(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export const getUserIds = (keys) => getIdsByPrefix(keys, USER_KEY_PREFIX);
export const getFriendIds = (keys) => getIdsByPrefix(keys, FRIENDS_KEY_PREFIX);
export const getAlbumIds = (keys) => getIdsByPrefix(keys, ALBUM_KEY_PREFIX);

/** `item` is a post or an album. firestore.rules makes the same comparison. */
export function canRead(item, audienceKeys) {
  return item.audience.some((key) => audienceKeys.includes(key));
}

/** Returns the viewer's keys that a post in `album` can have. `viewerId` is null if signed out. */
export function getAlbumQueryKeys(album, viewerId, audienceKeys) {
  const grantedKeys = [getAlbumKey(album.id), getFriendsKey(album.ownerId)].filter((key) =>
    audienceKeys.includes(key),
  );
  return [...getBaseAudienceKeys(viewerId), ...grantedKeys];
}

/** Applies to a signed-in user who can read `album`. `role` is null for a non-member. */
export function canContribute(album, { userId, role }) {
  return (
    album.ownerId === userId ||
    album.contributorMode === 'anyone' ||
    (album.contributorMode === 'members' && role === 'contributor')
  );
}

/** Returns the narrower of the two. `maxVisibility` is null if there is no maximum. */
export function limitAlbumVisibility(visibility, maxVisibility) {
  return ALBUM_VISIBILITIES.findLast((value) => value === visibility || value === maxVisibility);
}

/** Whether a post can be hidden from a reader of its album. Only the album's owner can add one. */
export function isPersonalVisibility(visibility) {
  return visibility === 'friends' || visibility === 'private';
}

/** Returns the visibility of a post after it loses its album. */
export function getVisibilityWithoutAlbum(visibility) {
  return visibility === 'album' ? 'private' : visibility;
}
