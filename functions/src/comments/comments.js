import { Timestamp } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_COMMENTS_PER_HOUR } from '../../shared/limits.js';
import { assertNotBlocked, getOwnedItem, getReadablePost } from '../access/readAccess.js';
import { deleteNotifications, writeCommentNotification } from '../activity/notifications.js';
import { getDocument } from '../framework/documents.js';
import { consumeRateLimit, HOUR_MS } from '../framework/rateLimiter.js';
import { getCommentReference, getPostReference } from '../framework/references.js';
import { createCountedDocument, deleteCountedDocument } from '../posts/postCounters.js';
import { maskOffensiveWords } from './maskOffensiveWords.js';

export const COMMENT_RATE_LIMIT = {
  name: 'comments',
  maxCount: MAX_COMMENTS_PER_HOUR,
  windowMs: HOUR_MS,
  errorCode: ErrorCode.COMMENT_RATE_LIMIT,
};

/** A repeat with the same `commentId` changes nothing. */
export async function createComment(context, authorId, { commentId, postId, body }) {
  const post = await getReadablePost(context, authorId, postId);
  await assertNotBlocked(context, authorId, post.ownerId);
  const reference = getCommentReference(context, commentId);
  const existingComment = await getDocument(reference);
  if (existingComment?.authorId === authorId) return;
  if (existingComment) {
    throw new CodedError(ErrorCode.NOT_OWNER, `commentId ${commentId} is in use by another user`);
  }

  await consumeRateLimit(context, COMMENT_RATE_LIMIT, authorId);
  const batch = context.firestore.batch();
  writeCommentNotification(context, batch, { post, actorId: authorId, commentId });
  await createCountedDocument(context, batch, {
    reference,
    fields: {
      photoId: postId,
      authorId,
      body: maskOffensiveWords(body),
      createdAt: Timestamp.now(),
    },
    counterName: 'commentCount',
  });
}

/** Deletes a comment of any author. */
export async function deleteComment(context, commentId) {
  const reference = getCommentReference(context, commentId);
  const comment = await getDocument(reference);
  if (!comment) return;
  await deleteNotifications(context, { commentId });
  await deleteCountedDocument(context, {
    reference,
    postId: comment.photoId,
    counterName: 'commentCount',
  });
}

/** Allowed for the comment's author and for the post's owner. */
export async function deleteCommentAsUser(context, callerId, { commentId }) {
  const comment = await getDocument(getCommentReference(context, commentId));
  if (!comment) return;
  if (comment.authorId !== callerId) {
    await getOwnedItem(context, callerId, getPostReference(context, comment.photoId));
  }
  await deleteComment(context, commentId);
}
