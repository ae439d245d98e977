import { Timestamp } from 'firebase-admin/firestore';
import { getFriendsKey } from '../../shared/audience.js';
import { getFriendshipId } from '../../shared/friendships.js';
import { grantAudienceKey, revokeAudienceKey } from '../access/accessGrants.js';

// A friendship's status and the two users' audience keys always change in one transaction.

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

export function writeFriendshipAcceptance(context, transaction, { requesterId, addresseeId }) {
  transaction.update(getFriendshipReference(context, requesterId, addresseeId), {
    status: 'accepted',
    acceptedAt: Timestamp.now(),
  });
  grantAudienceKey(context, transaction, requesterId, getFriendsKey(addresseeId));
  grantAudienceKey(context, transaction, addresseeId, getFriendsKey(requesterId));
}

export function writeFriendshipDeletion(context, transaction, { requesterId, addresseeId }) {
  transaction.delete(getFriendshipReference(context, requesterId, addresseeId));
  revokeAudienceKey(context, transaction, requesterId, getFriendsKey(addresseeId));
  revokeAudienceKey(context, transaction, addresseeId, getFriendsKey(requesterId));
}
