import { FieldValue } from 'firebase-admin/firestore';
import { GrpcStatus, hasStatus } from '../framework/documents.js';

/** `keyParts` identify the event, so a repeated event addresses the same document. */
export function getNotificationReference(context, userId, keyParts) {
  return context.firestore.doc(`users/${userId}/notifications/${keyParts.join('_')}`);
}

/** A notification holds only ids. The app reads what they refer to with the reader's own access. */
function getNotificationFields(fields) {
  return { isRead: false, ...fields, createdAt: FieldValue.serverTimestamp() };
}

/** `writer` is the batch or transaction that stores the event. The actor is not notified. */
export function writeNotification(context, writer, { userId, keyParts, ...fields }) {
  if (userId === fields.actorId) return;
  writer.set(getNotificationReference(context, userId, keyParts), getNotificationFields(fields));
}

/** Awaits `writeDocument(writer, reference)` for the notification of each user. */
async function writeInBulk(context, userIds, keyParts, writeDocument) {
  const writer = context.firestore.bulkWriter();
  const writes = userIds.map((userId) =>
    writeDocument(writer, getNotificationReference(context, userId, keyParts)),
  );
  await Promise.all([...writes, writer.close()]);
}

/** Notifies each user but the actor. A notification that already exists keeps its read state. */
export function createNotifications(context, userIds, keyParts, fields) {
  const recipientIds = userIds.filter((userId) => userId !== fields.actorId);
  return writeInBulk(context, recipientIds, keyParts, (writer, reference) =>
    writer.create(reference, getNotificationFields(fields)).catch((error) => {
      if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    }),
  );
}

/** Merges `fields` into each user's notification, which becomes the newest and unread. */
export function mergeNotifications(context, userIds, keyParts, fields) {
  return writeInBulk(context, userIds, keyParts, (writer, reference) =>
    writer.set(reference, getNotificationFields(fields), { merge: true }),
  );
}
