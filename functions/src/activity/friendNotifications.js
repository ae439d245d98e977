import { NotificationType } from '../../shared/activity.js';
import { getNotificationReference, writeNotification } from './notificationDocuments.js';

// These are written in the transaction that changes the friendship.

const { FRIEND_REQUEST, FRIEND_ACCEPTED } = NotificationType;

function writeFriendNotification(context, transaction, fields) {
  writeNotification(context, transaction, { ...fields, keyParts: [fields.type, fields.actorId] });
}

function deleteInBothDirections(context, transaction, type, { requesterId, addresseeId }) {
  transaction.delete(getNotificationReference(context, requesterId, [type, addresseeId]));
  transaction.delete(getNotificationReference(context, addresseeId, [type, requesterId]));
}

export function writeRequestNotification(context, transaction, { requesterId, addresseeId }) {
  const fields = { type: FRIEND_REQUEST, userId: addresseeId, actorId: requesterId };
  writeFriendNotification(context, transaction, fields);
}

/** Notifies both users. The addressee's notification is unread only if `isAutoAccepted`. */
export function writeAcceptanceNotifications(context, transaction, request) {
  const { requesterId, addresseeId, isAutoAccepted } = request;
  deleteInBothDirections(context, transaction, FRIEND_REQUEST, request);
  for (const fields of [
    { userId: requesterId, actorId: addresseeId },
    { userId: addresseeId, actorId: requesterId, isRead: !isAutoAccepted },
  ]) {
    writeFriendNotification(context, transaction, { type: FRIEND_ACCEPTED, ...fields });
  }
}

export function deleteFriendNotifications(context, transaction, friendship) {
  deleteInBothDirections(context, transaction, FRIEND_REQUEST, friendship);
  deleteInBothDirections(context, transaction, FRIEND_ACCEPTED, friendship);
}
