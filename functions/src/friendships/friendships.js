import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getFeedRuleFields } from '../../shared/friendships.js';
import { deleteFriendNotifications } from '../activity/notifications.js';
import { getDocument } from '../framework/documents.js';
import { scheduleRepair } from '../framework/scheduleRepair.js';
import {
  getFriendshipReference,
  writeFeedRules,
  writeFriendshipDeletion,
} from './friendshipDocuments.js';

export function createNotFriendsError(userId, otherUserId) {
  return new CodedError(ErrorCode.NOT_FRIENDS, `${userId} and ${otherUserId} are not friends`);
}

/** Deletes the two users' friendship in any status, and what followed from it. */
export async function deleteFriendship(context, userId, otherUserId) {
  const reference = getFriendshipReference(context, userId, otherUserId);
  await deleteFriendNotifications(context, { requesterId: userId, addresseeId: otherUserId });
  await scheduleRepair(context, 'feed.syncFriendship', { userId, otherUserId });
  await context.firestore.runTransaction(async (transaction) => {
    const friendship = await getDocument(reference, transaction);
    if (friendship) writeFriendshipDeletion(context, transaction, friendship);
  });
  await context.runTask('feed.syncFriendship', { userId, otherUserId });
}

export async function unfriendUser(context, callerId, friendId) {
  const friendship = await getDocument(getFriendshipReference(context, callerId, friendId));
  if (friendship?.status !== 'accepted') throw createNotFriendsError(callerId, friendId);
  await deleteFriendship(context, callerId, friendId);
}

export async function setFeedRule(context, callerId, { userId, rule }) {
  const reference = getFriendshipReference(context, callerId, userId);
  await context.firestore.runTransaction(async (transaction) => {
    const friendship = await getDocument(reference, transaction);
    if (friendship?.status !== 'accepted') throw createNotFriendsError(callerId, userId);
    writeFeedRules(context, transaction, friendship, getFeedRuleFields(friendship, callerId, rule));
  });
  await context.runTask('feed.syncFriendship', { userId: callerId, otherUserId: userId });
}
