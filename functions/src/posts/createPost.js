import { Timestamp } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getStorageKey } from '../../shared/mediaKeys.js';
import { createAlbum } from '../albums/albums.js';
import { getPostReference } from '../framework/references.js';
import { getUploadReference, readOwnPostAndUpload, UploadState } from '../media/uploadRecords.js';
import { getLocationFields, writePostLocation } from './postLocations.js';
import { resolveSharingFields } from './postSharing.js';

/** Returns the stored upload, or null if it has already become a post. */
async function findUnpostedUpload(context, target, transaction) {
  const { post, upload } = await readOwnPostAndUpload(context, target, transaction);
  if (post) return null;
  if (upload?.state !== UploadState.STORED) {
    throw new CodedError(ErrorCode.UPLOAD_MISSING, `postId ${target.postId} has no stored upload`);
  }
  return upload;
}

function insertPost(context, ownerId, input) {
  const { postId, caption, location, hideLocation } = input;
  return context.firestore.runTransaction(async (transaction) => {
    const upload = await findUnpostedUpload(context, { ownerId, postId }, transaction);
    if (!upload) return;
    const sharingFields = await resolveSharingFields(context, transaction, { ownerId }, input);
    const createdAt = Timestamp.now();
    transaction.create(getPostReference(context, postId), {
      ownerId,
      storageKey: getStorageKey(ownerId, postId),
      ...upload.image,
      caption,
      ...sharingFields,
      ...getLocationFields(location, hideLocation),
      likeCount: 0,
      commentCount: 0,
      createdAt,
      updatedAt: createdAt,
    });
    if (location) writePostLocation(context, transaction, { id: postId, ownerId }, location);
    transaction.delete(getUploadReference(context, postId));
  });
}

/** A repeat leaves the post unchanged and only completes its distribution. */
export async function createPost(context, ownerId, input) {
  const { postId, albumId, newAlbum, networks, emailRecipients } = input;
  const findUpload = (transaction) => findUnpostedUpload(context, { ownerId, postId }, transaction);
  if (newAlbum && (await findUpload())) {
    // The second read makes a concurrent cancellation either prevent the album or find it.
    await createAlbum(
      context,
      ownerId,
      { albumId, ...newAlbum },
      { assertPrecondition: findUpload },
    );
  }
  await insertPost(context, ownerId, input);
  await context.runTask('posts.distribute', {
    postId,
    previousAlbumId: null,
    networks,
    emailRecipients,
  });
}
