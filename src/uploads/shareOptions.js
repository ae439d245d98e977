import { MAX_CAPTION_LENGTH } from '../../functions/shared/limits.js';
import { countGraphemes } from '../../functions/shared/text.js';

const PERSONAL_VISIBILITIES = ['friends', 'private'];

/** Completes `options` with the defaults, which share the least. */
export function createShareOptions(options = {}) {
  return {
    caption: '',
    visibility: options.albumId ? 'album' : 'friends',
    albumId: null,
    newAlbum: null,
    maxAlbumVisibility: null,
    location: null,
    hideLocation: true,
    networks: [],
    emailRecipients: [],
    ...options,
  };
}

export function isAlbumMissing({ visibility, albumId }) {
  return visibility === 'album' && !albumId;
}

/** `options` may be partial. */
export function areOptionsValid({ caption = '', ...options }) {
  return countGraphemes(caption) <= MAX_CAPTION_LENGTH && !isAlbumMissing(options);
}

/** A post in another user's album is visible to that album or to the public. */
export function canStayInAlbum(visibility, album, userId) {
  return !album || album.ownerId === userId || !PERSONAL_VISIBILITIES.includes(visibility);
}

/** Returns the visibility of a post after it moves to `album`, or out of its album if null. */
export function getVisibilityForAlbum(visibility, album, userId) {
  if (!album) return visibility === 'album' ? 'private' : visibility;
  return canStayInAlbum(visibility, album, userId) ? visibility : 'album';
}
