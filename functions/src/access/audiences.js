import { getAlbumKey, getFriendsKey, getUserKey, PUBLIC_KEY } from '../../shared/audience.js';
import { ALBUM_VISIBILITIES } from '../../shared/enums.js';

export function getAlbumAudience({ id, ownerId, visibility }) {
  const keysByVisibility = {
    public: [PUBLIC_KEY],
    friends: [getFriendsKey(ownerId), getAlbumKey(id)],
    members: [getAlbumKey(id)],
    private: [],
  };
  return [getUserKey(ownerId), ...keysByVisibility[visibility]];
}

/** `maxVisibility` is null if there is no maximum. */
export function limitAlbumVisibility(visibility, maxVisibility) {
  return ALBUM_VISIBILITIES.findLast((value) => value === visibility || value === maxVisibility);
}

/** Widening an album never exposes a contribution beyond `post.maxAlbumVisibility`. */
function getInheritedAudience(post, album) {
  const visibility = limitAlbumVisibility(album.visibility, post.maxAlbumVisibility);
  return getAlbumAudience({ ...album, visibility });
}

/** `album` is the post's album, or null. */
export function getPostAudience(post, album) {
  const keysByVisibility = {
    public: [PUBLIC_KEY],
    friends: [getFriendsKey(post.ownerId)],
    album: album ? getInheritedAudience(post, album) : [],
    private: [],
  };
  return [...new Set([getUserKey(post.ownerId), ...keysByVisibility[post.visibility]])];
}
