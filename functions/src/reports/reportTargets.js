import { createNotFoundError, findReadablePost } from '../access/readAccess.js';
import { getDocument } from '../framework/documents.js';
import { getCommentReference, getUserSummaryReference } from '../framework/references.js';

async function findUserTarget(context, reporterId, userId) {
  const summary = await getDocument(getUserSummaryReference(context, userId));
  return summary && { targetOwnerId: userId, excerpt: summary.displayName };
}

async function findPostTarget(context, reporterId, postId) {
  const post = await findReadablePost(context, reporterId, postId);
  return post && { targetOwnerId: post.ownerId, excerpt: post.caption };
}

async function findCommentTarget(context, reporterId, commentId) {
  const comment = await getDocument(getCommentReference(context, commentId));
  const post = comment && (await findReadablePost(context, reporterId, comment.photoId));
  return post && { targetOwnerId: comment.authorId, excerpt: comment.body };
}

const TARGET_FINDERS = { user: findUserTarget, post: findPostTarget, comment: findCommentTarget };

/** Returns the owner and the current text of an item that the reporter can read. */
export async function getReportTarget(context, reporterId, { targetType, targetId }) {
  const target = await TARGET_FINDERS[targetType](context, reporterId, targetId);
  if (!target) throw createNotFoundError(`${targetType} ${targetId}`);
  return target;
}
