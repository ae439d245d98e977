import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { toDocument } from '../framework/documents.js';
import { getPostReference } from '../framework/references.js';

/**
 * `uploads/{postId}` tracks the files of a post id while no post has that id. Creating the post
 * deletes the record, and deleting the post writes it again.
 */
export const UploadState = Object.freeze({
  RECEIVING: 'receiving',
  STORED: 'stored',
  // The files are being removed; the id can be uploaded again afterwards.
  DISCARDING: 'discarding',
  // A tombstone: a request that was in flight cannot restore the post.
  DELETED: 'deleted',
});

export function getUploadReference({ firestore }, postId) {
  return firestore.doc(`uploads/${postId}`);
}

/** Returns `{ post, upload }`, of which at most one is not null. `transaction` is optional. */
export async function readPostAndUpload(context, postId, transaction) {
  const snapshots = await (transaction ?? context.firestore).getAll(
    getPostReference(context, postId),
    getUploadReference(context, postId),
  );
  const [post, upload] = snapshots.map(toDocument);
  return { post, upload };
}

/** Like `readPostAndUpload`, but throws if the id is another user's or has been deleted. */
export async function readOwnPostAndUpload(context, { ownerId, postId }, transaction) {
  const { post, upload } = await readPostAndUpload(context, postId, transaction);
  const record = post ?? upload;
  if (record && record.ownerId !== ownerId) {
    throw new CodedError(ErrorCode.NOT_OWNER, `postId ${postId} is in use by another user`);
  }
  if (upload?.state === UploadState.DELETED) {
    throw new CodedError(ErrorCode.POST_DELETED, `post ${postId} was deleted or cancelled`);
  }
  return { post, upload };
}
