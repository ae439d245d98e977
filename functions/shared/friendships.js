export function getFriendshipId(userId, otherUserId) {
  return [userId, otherUserId].sort().join('_');
}

export function getOtherUserId(friendship, userId) {
  return friendship.requesterId === userId ? friendship.addresseeId : friendship.requesterId;
}

function getRuleFieldNames(friendship, userId) {
  return friendship.requesterId === userId
    ? { sends: 'requesterSends', receives: 'requesterReceives' }
    : { sends: 'addresseeSends', receives: 'addresseeReceives' };
}

/** Returns the feed rule that `userId` has set for the other user. */
export function getFeedRule(friendship, userId) {
  const { sends, receives } = getRuleFieldNames(friendship, userId);
  if (!friendship[sends]) return 'receiveOnly';
  return friendship[receives] ? 'both' : 'sendOnly';
}

/** Returns the friendship fields that store `rule` for `userId`. */
export function getFeedRuleFields(friendship, userId, rule) {
  const { sends, receives } = getRuleFieldNames(friendship, userId);
  return { [sends]: rule !== 'receiveOnly', [receives]: rule !== 'sendOnly' };
}

/** Whether the feed rules of both users let the posts of `senderId` reach the other user. */
export function isFeedDelivered(friendship, senderId) {
  if (friendship?.status !== 'accepted') return false;
  const { sends } = getRuleFieldNames(friendship, senderId);
  const { receives } = getRuleFieldNames(friendship, getOtherUserId(friendship, senderId));
  return friendship[sends] && friendship[receives];
}
