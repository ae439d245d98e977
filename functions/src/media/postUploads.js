import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getStorageKey } from '../../shared/mediaKeys.js';
import { getDocument } from '../framework/documents.js';
import { consumeRateLimit } from '../framework/rateLimiter.js';
import { deletePostImages, writePostImages } from './postImages.js';
import { getUploadExpiry, UPLOAD_RATE_LIMIT } from './uploadLimits.js';
import {
  getUploadReference,
  readOwnPostAndUpload,
  readPostAndUpload,
  UploadState,
} from './uploadRecords.js';

/** A 5xx, so that the client uploads again. */
function createDiscardedError(postId) {
  return new CodedError(ErrorCode.INTERNAL, `upload ${postId} was discarded concurrently`);
}

/**
 * Records the upload before any file is written, so that cleanup finds an interrupted one.
 * Returns false if a post already uses the id.
 */
function beginUpload(context, { ownerId, postId }) {
  return context.firestore.runTransaction(async (transaction) => {
    const { post, upload } = await readOwnPostAndUpload(context, { ownerId, postId }, transaction);
    if (post) return false;
    if (upload?.state === UploadState.DISCARDING) throw createDiscardedError(postId);
    const state = upload?.state ?? UploadState.RECEIVING;
    transaction.set(
      getUploadReference(context, postId),
      { ownerId, state, expiresAt: getUploadExpiry() },
      { merge: true },
    );
    return true;
  });
}

function completeUpload(context, { ownerId, postId }, image) {
  return context.firestore.runTransaction(async (transaction) => {
    const { post, upload } = await readOwnPostAndUpload(context, { ownerId, postId }, transaction);
    if (post) return;
    if (!upload || upload.state === UploadState.DISCARDING) throw createDiscardedError(postId);
    transaction.update(getUploadReference(context, postId), { state: UploadState.STORED, image });
  });
}

/** `target` is `{ ownerId, postId }`. Writes nothing if a post already uses the id. */
export async function storePostUpload(context, target, bytes) {
  if ((await readOwnPostAndUpload(context, target)).post) return;
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, target.ownerId);
  const { encodePostImages } = await import('./encodeImages.js');
  const { images, ...image } = await encodePostImages(bytes);

  if (!(await beginUpload(context, target))) return;
  const storageKey = getStorageKey(target.ownerId, target.postId);
  await writePostImages(context, storageKey, images);
  try {
    await completeUpload(context, target, image);
  } catch (error) {
    // A coded error means that the upload was cancelled while its files were being written.
    if (error instanceof CodedError) await deletePostImages(context, storageKey);
    throw error;
  }
}

/** Deletes the files and the record of an upload that has not become a post. */
export async function discardUpload(context, { postId }) {
  const reference = getUploadReference(context, postId);
  const ownerId = await context.firestore.runTransaction(async (transaction) => {
    const upload = await getDocument(reference, transaction);
    if (!upload || upload.state === UploadState.DELETED) return null;
    transaction.update(reference, { state: UploadState.DISCARDING });
    return upload.ownerId;
  });
  if (!ownerId) return;
  await deletePostImages(context, getStorageKey(ownerId, postId));
  await reference.delete();
}

export async function removeUnusedUpload(context, { ownerId, postId }) {
  const { post, upload } = await readPostAndUpload(context, postId);
  if (post?.ownerId === ownerId) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, `key is in use by post ${postId}`);
  }
  if (upload?.ownerId === ownerId) await context.runTask('media.discardUpload', { postId });
}
