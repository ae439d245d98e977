import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { hasStatus } from '../framework/documents.js';

/** `keyParts` identify the event, so a repeated event addresses the same document. */
export function getNotificationReference(context, userId, keyParts) {
  return context.firestore.doc(`users/${userId}/notifications/${keyParts.join('_')}`);
}

/** A notification holds only ids. The app reads what they refer to with the reader's own access. */
export function getNotificationFields(fields) {
  return { isRead: false, ...fields, createdAt: FieldValue.serverTimestamp() };
}

/** Notifies each user but the actor. A notification that already exists keeps its read state. */
export async function createNotifications(context, userIds, keyParts, fields) {
  const writer = context.firestore.bulkWriter();
  const writes = userIds
    .filter((userId) => userId !== fields.actorId)
    .map((userId) =>
      writer
        .create(getNotificationReference(context, userId, keyParts), getNotificationFields(fields))
        .catch((error) => {
          if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
        }),
    );
  await Promise.all([...writes, writer.close()]);
}
