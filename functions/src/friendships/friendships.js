import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getFeedRuleFields } from '../../shared/friendships.js';
import { getDocument } from '../framework/documents.js';
import { commitWithFollowUp } from '../framework/followUps.js';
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
  const payload = { userId, otherUserId };
  await commitWithFollowUp(context, 'feed.syncFriendship', payload, async (transaction) => {
    const friendship = await getDocument(reference, transaction);
    if (friendship) writeFriendshipDeletion(context, transaction, friendship);
  });
}

/** `transaction` is optional. */
async function getAcceptedFriendship(context, userId, friendId, transaction) {
  const reference = getFriendshipReference(context, userId, friendId);
  const friendship = await getDocument(reference, transaction);
  if (friendship?.status !== 'accepted') throw createNotFriendsError(userId, friendId);
  return friendship;
}

export async function unfriendUser(context, callerId, friendId) {
  await getAcceptedFriendship(context, callerId, friendId);
  await deleteFriendship(context, callerId, friendId);
}

export async function setFeedRule(context, callerId, { userId, rule }) {
  await getAcceptedFriendship(context, callerId, userId);
  const payload = { userId: callerId, otherUserId: userId };
  await commitWithFollowUp(context, 'feed.syncFriendship', payload, async (transaction) => {
    const friendship = await getAcceptedFriendship(context, callerId, userId, transaction);
    writeFeedRules(context, transaction, friendship, getFeedRuleFields(friendship, callerId, rule));
  });
}
