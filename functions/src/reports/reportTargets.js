import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { findReadablePost } from '../access/readAccess.js';
import { getDocument } from '../framework/documents.js';

const TARGET_FINDERS = {
  async user(context, reporterId, userId) {
    const summary = await getDocument(context.firestore.doc(`userSummaries/${userId}`));
    return summary && { targetOwnerId: userId, excerpt: summary.displayName };
  },

  async post(context, reporterId, postId) {
    const post = await findReadablePost(context, reporterId, postId);
    return post && { targetOwnerId: post.ownerId, excerpt: post.caption };
  },

  async comment(context, reporterId, commentId) {
    const comment = await getDocument(context.firestore.doc(`comments/${commentId}`));
    const post = comment && (await findReadablePost(context, reporterId, comment.photoId));
    return post && { targetOwnerId: comment.authorId, excerpt: comment.body };
  },
};

/** Returns the owner and the current text of an item that the reporter can read. */
export async function getReportTarget(context, reporterId, { targetType, targetId }) {
  const target = await TARGET_FINDERS[targetType](context, reporterId, targetId);
  if (!target) {
    throw new CodedError(
      ErrorCode.NOT_FOUND,
      `${targetType} ${targetId} is missing or not readable`,
    );
  }
  return target;
}
