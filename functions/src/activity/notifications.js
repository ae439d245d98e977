import { FieldValue } from 'firebase-admin/firestore';
import { NotificationType } from '../../shared/activity.js';
import { deleteDocuments, forEachPage } from '../framework/documents.js';
import {
  createNotifications,
  getNotificationReference,
  writeNotification,
} from './notificationDocuments.js';

const { LIKE, COMMENT, ALBUM_INVITATION } = NotificationType;

export function writeLikeNotification(context, batch, { post, actorId }) {
  const target = { userId: post.ownerId, keyParts: [LIKE, post.id, actorId] };
  writeNotification(context, batch, { ...target, type: LIKE, actorId, postId: post.id });
}

export async function deleteLikeNotification(context, { post, actorId }) {
  await getNotificationReference(context, post.ownerId, [LIKE, post.id, actorId]).delete();
}

export function writeCommentNotification(context, batch, { post, actorId, commentId }) {
  const target = { userId: post.ownerId, keyParts: [COMMENT, commentId] };
  const fields = { type: COMMENT, actorId, postId: post.id, commentId };
  writeNotification(context, batch, { ...target, ...fields });
}

export async function notifyAlbumInvitation(context, { album, actorId, userId }) {
  const fields = { type: ALBUM_INVITATION, actorId, albumId: album.id };
  await createNotifications(context, [userId], [ALBUM_INVITATION, album.id], fields);
}

/** Lets a later invitation to the same album notify the user again. */
export async function deleteInvitationNotification(context, { albumId, userId }) {
  await getNotificationReference(context, userId, [ALBUM_INVITATION, albumId]).delete();
}

export async function notifyAlbumCreated(context, album) {
  await context.taskQueue.enqueue('activity.fanOutAlbum', { albumId: album.id });
}

export async function notifyPhotoAdded(context, { album, post }) {
  await context.taskQueue.enqueue('activity.fanOutPhoto', { albumId: album.id, postId: post.id });
}

async function removeFromPhotoGroups(context, postId) {
  const groups = context.firestore
    .collectionGroup('notifications')
    .where('postIds', 'array-contains', postId);
  await forEachPage(groups, (snapshots) => {
    const batch = context.firestore.batch();
    for (const snapshot of snapshots) {
      if (snapshot.get('postIds').length === 1) batch.delete(snapshot.ref);
      else batch.update(snapshot.ref, { postIds: FieldValue.arrayRemove(postId) });
    }
    return batch.commit();
  });
}

/** `subject` has exactly one of `postId`, `albumId`, `commentId` and `actorId`. */
export async function deleteNotifications(context, subject) {
  const [[fieldName, id]] = Object.entries(subject);
  await deleteDocuments(
    context.firestore.collectionGroup('notifications').where(fieldName, '==', id),
  );
  if (subject.postId) await removeFromPhotoGroups(context, subject.postId);
}
