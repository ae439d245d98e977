import {
  getVisibilityWithoutAlbum,
  isPersonalVisibility,
} from '../../functions/shared/audience.js';
import { MAX_CAPTION_LENGTH } from '../../functions/shared/limits.js';
import { countGraphemes } from '../../functions/shared/text.js';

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
  return !album || album.ownerId === userId || !isPersonalVisibility(visibility);
}

/** Whether some readers of `album` may not see the post, which its count and cover then omit. */
export function isNarrowerThanAlbum(visibility, album) {
  return isPersonalVisibility(visibility) && album.visibility !== 'private';
}

/** Returns the visibility of a post after it moves to `album`, or out of its album if null. */
export function getVisibilityForAlbum(visibility, album, userId) {
  if (!album) return getVisibilityWithoutAlbum(visibility);
  return canStayInAlbum(visibility, album, userId) ? visibility : 'album';
}
