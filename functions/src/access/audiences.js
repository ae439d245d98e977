import {
  getAlbumKey,
  getFriendsKey,
  getUserKey,
  limitAlbumVisibility,
  PUBLIC_KEY,
} from '../../shared/audience.js';

export function getAlbumAudience({ id, ownerId, visibility }) {
  const keysByVisibility = {
    public: [PUBLIC_KEY],
    friends: [getFriendsKey(ownerId), getAlbumKey(id)],
    members: [getAlbumKey(id)],
    private: [],
  };
  return [getUserKey(ownerId), ...keysByVisibility[visibility]];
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
