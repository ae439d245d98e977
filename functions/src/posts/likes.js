import { Timestamp } from 'firebase-admin/firestore';
import { getLikeId } from '../../shared/ids.js';
import { assertNotBlocked, getReadablePost } from '../access/readAccess.js';
import { deleteLikeNotification, writeLikeNotification } from '../activity/notifications.js';
import { createCountedDocument, deleteCountedDocument } from './postCounters.js';

const getLikeReference = ({ firestore }, postId, userId) =>
  firestore.doc(`likes/${getLikeId(postId, userId)}`);

export function deleteLike(context, postId, userId) {
  const reference = getLikeReference(context, postId, userId);
  return deleteCountedDocument(context, { reference, postId, counterName: 'likeCount' });
}

async function createLike(context, post, userId) {
  await assertNotBlocked(context, userId, post.ownerId);
  const batch = context.firestore.batch();
  writeLikeNotification(context, batch, { post, actorId: userId });
  await createCountedDocument(context, batch, {
    reference: getLikeReference(context, post.id, userId),
    fields: { photoId: post.id, userId, createdAt: Timestamp.now() },
    counterName: 'likeCount',
  });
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
