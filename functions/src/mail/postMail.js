import { ErrorCode } from '../../shared/errorCodes.js';
import { deleteDocuments } from '../framework/documents.js';
import { createMail, recordMailResult } from './outbox.js';

/** Mails a new post as an attachment, from a task, so that a mail failure cannot fail the post. */
export async function requestPostMail(context, post, recipients) {
  const mailKey = { ownerId: post.ownerId, mailId: post.id };
  const mail = { ...mailKey, kind: 'photo', itemId: post.id, note: '', recipients };
  if ((await createMail(context, mail)) !== 'pending') return;
  await context.taskQueue
    .enqueue('mail.deliver', mailKey)
    .catch(() => recordMailResult(context, mailKey, ErrorCode.MAIL_FAILED));
}

export async function deletePostMail(context, postId) {
  await deleteDocuments(context.firestore.collection('mails').where('itemId', '==', postId));
}

export async function deleteUserMail(context, userId) {
  await deleteDocuments(context.firestore.collection('mails').where('ownerId', '==', userId));
}
