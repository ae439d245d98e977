import { limitAlbumVisibility } from '../../../functions/shared/audience.js';
import { isNarrowerThanAlbum } from '../../uploads/shareOptions.js';
import { formatCount } from '../../utilities/formatCount.js';

function describeAlbumAudience(album, post, userId) {
  const friends = album.ownerId === userId ? 'your friends' : 'its owner’s friends';
  const maxVisibility = post && post.albumId === album.id ? post.maxAlbumVisibility : null;
  switch (limitAlbumVisibility(album.visibility, maxVisibility)) {
    case 'public':
      return 'Anyone can see this photo, because the album is public.';
    case 'friends':
      return `The album’s members and ${friends} can see this photo.`;
    case 'members':
      return 'Only the album’s members can see this photo.';
    case 'private':
      return 'Only you can see this photo while the album is private.';
    default:
      return 'Whoever can see the album can see this photo.';
  }
}

function describeReaders({ visibility, album, post, userId, friendCount }) {
  switch (visibility) {
    case 'public':
      return 'Anyone can see this photo, even without an account.';
    case 'friends':
      return `Your ${friendCount > 1 ? formatCount(friendCount, 'friend') : 'friends'} can see this photo.`;
    case 'album':
      return describeAlbumAudience(album, post, userId);
    default:
      return 'Only you can see this photo.';
  }
}

/** Returns the text that tells the user who will see a post. */
export function describeAudience(sharing) {
  const { visibility, album } = sharing;
  return album && isNarrowerThanAlbum(visibility, album)
    ? `${describeReaders(sharing)} Choose Album to show it to everyone who sees the album.`
    : describeReaders(sharing);
}
