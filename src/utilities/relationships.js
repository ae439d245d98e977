import { getFeedRule, getOtherUserId } from '../../functions/shared/friendships.js';

/** Returns 'friends', 'incoming', 'outgoing' or 'none', from the side of `userId`. */
export function getRelationship(friendship, userId) {
  if (friendship?.status === 'accepted') return 'friends';
  if (friendship?.status !== 'pending') return 'none';
  return friendship.requesterId === userId ? 'outgoing' : 'incoming';
}

/** Gives `friends` the names and the order of `summaries`. A friend who is not in it comes first. */
export function sortFriends(friends, summaries) {
  const indexesById = new Map(summaries.map(({ id }, index) => [id, index]));
  const getIndex = (friend) => indexesById.get(friend.userId) ?? -1;
  return friends
    .map((friend) => ({ ...friend, displayName: summaries[getIndex(friend)]?.displayName }))
    .sort((first, second) => getIndex(first) - getIndex(second));
}

/** Sorts friendship documents into lists of `{ userId, rule, createdAt }`, newest first. */
export function groupFriendships(friendships, userId) {
  const listByRelationship = (relationship) =>
    friendships
      .filter((friendship) => getRelationship(friendship, userId) === relationship)
      .map((friendship) => ({
        userId: getOtherUserId(friendship, userId),
        rule: getFeedRule(friendship, userId),
        createdAt: friendship.createdAt,
      }))
      .sort((first, second) => second.createdAt - first.createdAt);

  return {
    friends: listByRelationship('friends'),
    incomingRequests: listByRelationship('incoming'),
    outgoingRequests: listByRelationship('outgoing'),
  };
}
