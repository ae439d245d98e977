import { NotificationType } from '../../../functions/shared/activity.js';
import { truncateGraphemes } from '../../../functions/shared/text.js';
import { formatCount } from '../../utilities/formatCount.js';

const MAX_EXCERPT_LENGTH = 70;

function getExcerpt(text) {
  const line = text.replace(/\s+/g, ' ');
  const excerpt = truncateGraphemes(line, MAX_EXCERPT_LENGTH);
  return excerpt === line ? line : `${excerpt.replace(/[ .,]+$/, '')}…`;
}

const PREDICATE_GETTERS = {
  [NotificationType.FRIEND_REQUEST]: () => 'wants to be your friend',
  [NotificationType.FRIEND_ACCEPTED]: () => 'is now your friend',
  [NotificationType.LIKE]: ({ otherActorCount }) =>
    otherActorCount > 0
      ? `and ${formatCount(otherActorCount, 'other')} liked your photo`
      : 'liked your photo',
  [NotificationType.COMMENT]: ({ comment }) => `commented: ${getExcerpt(comment.body)}`,
  [NotificationType.ALBUM_CREATED]: () => 'started the album',
  [NotificationType.ALBUM_INVITATION]: () => 'invited you to',
  [NotificationType.PHOTOS_ADDED]: ({ photoCount }) =>
    `added ${formatCount(photoCount, 'photo')} to`,
};

/** Returns the words between the actor's name and, if there is one, the album's title. */
export function getActivityPredicate(item) {
  return PREDICATE_GETTERS[item.type](item);
}

export function getActivityRoute({ albumId, postId, actorId }) {
  if (albumId) return { name: 'AlbumDetail', params: { albumId } };
  if (postId) return { name: 'PhotoDetail', params: { postId } };
  return { name: 'Profile', params: { userId: actorId } };
}
