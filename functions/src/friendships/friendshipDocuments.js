import { Timestamp } from 'firebase-admin/firestore';
import { getFriendsKey } from '../../shared/audience.js';
import { getFriendshipId, getOtherUserId, isFeedDelivered } from '../../shared/friendships.js';
import { grantAudienceKey, revokeAudienceKey, setFeedExclusion } from '../access/accessGrants.js';
import {
  deleteFriendNotifications,
  writeAcceptanceNotifications,
} from '../activity/friendNotifications.js';

// A friendship and the two users' access grants always change in one transaction.

export function getFriendshipReference({ firestore }, userId, otherUserId) {
  return firestore.doc(`friendships/${getFriendshipId(userId, otherUserId)}`);
}

export function writePendingFriendship(context, transaction, { requesterId, addresseeId }) {
  transaction.set(getFriendshipReference(context, requesterId, addresseeId), {
    userIds: [requesterId, addresseeId].sort(),
    requesterId,
    addresseeId,
    status: 'pending',
    requesterSends: true,
    requesterReceives: true,
    addresseeSends: true,
    addresseeReceives: true,
    createdAt: Timestamp.now(),
    acceptedAt: null,
  });
}

/** `request` is `{ requesterId, addresseeId, isAutoAccepted? }`. */
export function writeFriendshipAcceptance(context, transaction, request) {
  const { requesterId, addresseeId } = request;
  transaction.update(getFriendshipReference(context, requesterId, addresseeId), {
    status: 'accepted',
    acceptedAt: Timestamp.now(),
  });
  grantAudienceKey(context, transaction, requesterId, getFriendsKey(addresseeId));
  grantAudienceKey(context, transaction, addresseeId, getFriendsKey(requesterId));
  writeAcceptanceNotifications(context, transaction, request);
}

export function writeFeedRules(context, transaction, friendship, ruleFields) {
  transaction.update(getFriendshipReference(context, ...friendship.userIds), ruleFields);
  for (const senderId of friendship.userIds) {
    setFeedExclusion(context, transaction, {
      senderId,
      readerId: getOtherUserId(friendship, senderId),
      isExcluded: !isFeedDelivered({ ...friendship, ...ruleFields }, senderId),
    });
  }
}

export function writeFriendshipDeletion(context, transaction, friendship) {
  transaction.delete(getFriendshipReference(context, ...friendship.userIds));
  deleteFriendNotifications(context, transaction, friendship);
  for (const senderId of friendship.userIds) {
    const readerId = getOtherUserId(friendship, senderId);
    revokeAudienceKey(context, transaction, readerId, getFriendsKey(senderId));
    setFeedExclusion(context, transaction, { senderId, readerId, isExcluded: false });
  }
}
