import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { deleteDocuments, getDocument } from '../framework/documents.js';
import { getPostReference } from '../framework/references.js';
import { getCrossPostReference } from './references.js';

/** Applies `changes` unless the cross-post is deleted or sent. Both states are final. */
export function updateCrossPost(context, reference, changes) {
  return context.firestore.runTransaction(async (transaction) => {
    const crossPost = await getDocument(reference, transaction);
    if (crossPost && crossPost.status !== 'sent') transaction.update(reference, changes);
  });
}

/** Each cross-post has its own task, so a slow network delays nothing else. */
async function enqueueFirstAttempt(context, postId, network) {
  try {
    await context.taskQueue.enqueue('crossPosts.send', { postId, network, attemptIndex: 0 });
  } catch (error) {
    logger.error(`Cross-post of ${postId} to ${network} was not enqueued`, error);
    const reference = getCrossPostReference(context, postId, network);
    await updateCrossPost(context, reference, { status: 'failed', error: ErrorCode.INTERNAL });
  }
}

async function requestCrossPost(context, post, network) {
  const reference = getCrossPostReference(context, post.id, network);
  const isPending = await context.firestore.runTransaction(async (transaction) => {
    const postReference = getPostReference(context, post.id);
    const [postSnapshot, snapshot] = await transaction.getAll(postReference, reference);
    if (!postSnapshot.exists) return false;
    // An earlier request can have ended between the write and the enqueue.
    if (snapshot.exists) return snapshot.get('status') === 'pending';
    transaction.create(reference, {
      photoId: post.id,
      ownerId: post.ownerId,
      network,
      status: 'pending',
      externalUrl: null,
      error: null,
      checkpoint: null,
      createdAt: FieldValue.serverTimestamp(),
    });
    return true;
  });
  if (isPending) await enqueueFirstAttempt(context, post.id, network);
}

/** Sends `post` to those `networks` that do not have it yet. */
export async function requestCrossPosts(context, post, networks) {
  await Promise.all(
    [...new Set(networks)].map((network) => requestCrossPost(context, post, network)),
  );
}

export async function retryCrossPost(context, userId, { postId, network }) {
  const reference = getCrossPostReference(context, postId, network);
  const isRestarted = await context.firestore.runTransaction(async (transaction) => {
    const crossPost = await getDocument(reference, transaction);
    if (crossPost?.ownerId !== userId) {
      throw new CodedError(ErrorCode.NOT_FOUND, `cross-post ${reference.id} was not found`);
    }
    if (crossPost.status !== 'failed') return false;
    transaction.update(reference, { status: 'pending', error: null });
    return true;
  });
  if (isRestarted) await enqueueFirstAttempt(context, postId, network);
}

export function deleteCrossPosts(context, postId) {
  return deleteDocuments(context.firestore.collection('crossPosts').where('photoId', '==', postId));
}
