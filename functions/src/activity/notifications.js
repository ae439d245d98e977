import { FieldValue } from 'firebase-admin/firestore';
import { NotificationType } from '../../shared/activity.js';
import { deleteDocuments, forEachPage } from '../framework/documents.js';
import { createNotifications, getNotificationReference } from './notificationDocuments.js';

const { FRIEND_REQUEST, FRIEND_ACCEPTED, LIKE, COMMENT, ALBUM_INVITATION } = NotificationType;

function notifyAboutFriendship(context, userId, fields) {
  return createNotifications(context, [userId], [fields.type, fields.actorId], fields);
}

function deleteInBothDirections(context, type, { requesterId, addresseeId }) {
  return Promise.all([
    getNotificationReference(context, requesterId, [type, addresseeId]).delete(),
    getNotificationReference(context, addresseeId, [type, requesterId]).delete(),
  ]);
}

export async function notifyFriendRequest(context, { requesterId, addresseeId }) {
  await notifyAboutFriendship(context, addresseeId, { type: FRIEND_REQUEST, actorId: requesterId });
}

/** Notifies both users. The addressee's notification is unread only after an automatic accept. */
export async function notifyFriendAccepted(context, { requesterId, addresseeId }) {
  const type = FRIEND_ACCEPTED;
  const requestKey = [FRIEND_REQUEST, requesterId];
  const { exists: isRead } = await getNotificationReference(context, addresseeId, requestKey).get();
  await Promise.all([
    notifyAboutFriendship(context, requesterId, { type, actorId: addresseeId }),
    notifyAboutFriendship(context, addresseeId, { type, actorId: requesterId, isRead }),
  ]);
  await deleteInBothDirections(context, FRIEND_REQUEST, { requesterId, addresseeId });
}

export async function deleteFriendNotifications(context, friendship) {
  await Promise.all([
    deleteInBothDirections(context, FRIEND_REQUEST, friendship),
    deleteInBothDirections(context, FRIEND_ACCEPTED, friendship),
  ]);
}

export async function notifyLike(context, { post, actorId }) {
  const fields = { type: LIKE, actorId, postId: post.id };
  await createNotifications(context, [post.ownerId], [LIKE, post.id, actorId], fields);
}

export async function deleteLikeNotification(context, { post, actorId }) {
  await getNotificationReference(context, post.ownerId, [LIKE, post.id, actorId]).delete();
}

export async function notifyComment(context, { post, actorId, commentId }) {
  const fields = { type: COMMENT, actorId, postId: post.id, commentId };
  await createNotifications(context, [post.ownerId], [COMMENT, commentId], fields);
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
