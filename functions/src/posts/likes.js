import { Timestamp } from 'firebase-admin/firestore';
import { assertNotBlocked, getReadablePost } from '../access/readAccess.js';
import { deleteLikeNotification, notifyLike } from '../activity/notifications.js';
import { createCountedDocument, deleteCountedDocument } from './postCounters.js';

const getLikeReference = ({ firestore }, postId, userId) =>
  firestore.doc(`likes/${postId}_${userId}`);

export function deleteLike(context, postId, userId) {
  const reference = getLikeReference(context, postId, userId);
  return deleteCountedDocument(context, { reference, postId, counterName: 'likeCount' });
}

async function createLike(context, post, userId) {
  await assertNotBlocked(context, userId, post.ownerId);
  const isNew = await createCountedDocument(context, {
    reference: getLikeReference(context, post.id, userId),
    fields: { photoId: post.id, userId, createdAt: Timestamp.now() },
    counterName: 'likeCount',
  });
  if (isNew) await notifyLike(context, { post, actorId: userId });
}

export async function setLike(context, callerId, { postId, isLiked }) {
  const post = await getReadablePost(context, callerId, postId);
  if (isLiked) {
    await createLike(context, post, callerId);
  } else {
    await deleteLike(context, postId, callerId);
    await deleteLikeNotification(context, { post, actorId: callerId });
  }
}
