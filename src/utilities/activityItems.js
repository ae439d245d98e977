import { NotificationType } from '../../functions/shared/activity.js';
import { isFeedDelivered } from '../../functions/shared/friendships.js';

// A newer server can write types that this release has no sentence for.
const KNOWN_TYPES = Object.values(NotificationType);

/** Feed rules apply to earlier activity too. Only a type that follows them has a `friendship`. */
function isAllowedByFeedRules({ friendship, actorId }) {
  return friendship?.status !== 'accepted' || isFeedDelivered(friendship, actorId);
}

/** Drops what the user cannot open or has reported, and what a block or a feed rule excludes. */
export function filterVisibleActivity(items, { hiddenUserIds, hiddenItemIds }) {
  const isBlocked = (userId) => hiddenUserIds.includes(userId);
  const isReported = (itemId) => hiddenItemIds.includes(itemId);
  return items
    .filter(({ type }) => KNOWN_TYPES.includes(type))
    .filter(({ isAvailable, commentId }) => isAvailable && !isReported(commentId))
    .filter(({ actorId, album }) => !isBlocked(actorId) && !isBlocked(album?.ownerId))
    .filter(isAllowedByFeedRules)
    .map((item) => ({
      ...item,
      previewPosts: item.previewPosts.filter(({ id }) => !isReported(id)),
    }));
}

/** Merges the likes of each photo into the newest one, which gets an `otherActorCount`. */
function groupLikes(items) {
  const groups = new Map();
  for (const item of items) {
    const key = item.type === NotificationType.LIKE ? item.postId : item.id;
    if (groups.has(key)) groups.get(key).otherActorCount += 1;
    else groups.set(key, { ...item, otherActorCount: 0 });
  }
  return [...groups.values()];
}

function getSectionRows(heading, items) {
  return items.length === 0 ? [] : [{ id: heading, heading }, ...groupLikes(items)];
}

/** Returns the rows of the Activity list: items, and a `{ heading }` before each section. */
export function getActivityRows(items, newItemIds) {
  const newItems = items.filter(({ id }) => newItemIds.has(id));
  const earlierItems = items.filter(({ id }) => !newItemIds.has(id));
  return [...getSectionRows('New', newItems), ...getSectionRows('Earlier', earlierItems)];
}
