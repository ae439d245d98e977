import { Timestamp } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getStorageKey } from '../../shared/mediaKeys.js';
import { createAlbum } from '../albums/albums.js';
import { getPostReference } from '../framework/references.js';
import { getUploadReference, readOwnPostAndUpload, UploadState } from '../media/uploadRecords.js';
import { getLocationFields, writePostLocation } from './postLocations.js';
import { resolveSharingFields } from './postSharing.js';
import { getOptionsRevision, replaceOptions } from './updatePost.js';

/** Returns `{ post, upload }`, of which exactly one is not null. */
async function readPostOrStoredUpload(context, target, transaction) {
  const { post, upload } = await readOwnPostAndUpload(context, target, transaction);
  if (!post && upload?.state !== UploadState.STORED) {
    throw new CodedError(ErrorCode.UPLOAD_MISSING, `postId ${target.postId} has no stored upload`);
  }
  return { post, upload };
}

/** Inserts the post unless it exists, and returns its stored `optionsRevision`. */
function insertPost(context, ownerId, input) {
  const { postId, caption, location, hideLocation, optionsRevision } = input;
  return context.firestore.runTransaction(async (transaction) => {
    const target = { ownerId, postId };
    const { post, upload } = await readPostOrStoredUpload(context, target, transaction);
    if (post) return getOptionsRevision(post);
    const sharingFields = await resolveSharingFields(context, transaction, { ownerId }, input);
    const createdAt = Timestamp.now();
    transaction.create(getPostReference(context, postId), {
      ownerId,
      storageKey: getStorageKey(ownerId, postId),
      ...upload.image,
      caption,
      ...sharingFields,
      ...getLocationFields(location, hideLocation),
      optionsRevision,
      likeCount: 0,
      commentCount: 0,
      createdAt,
      updatedAt: createdAt,
    });
    if (location) writePostLocation(context, transaction, { id: postId, ownerId }, location);
    transaction.delete(getUploadReference(context, postId));
    return optionsRevision;
  });
}

/**
 * A repeat with the same `optionsRevision` only completes the post's distribution. A higher revision
 * first replaces the post's options, and a lower one does nothing.
 */
export async function createPost(context, ownerId, input) {
  const { postId, albumId, newAlbum, networks, emailRecipients, optionsRevision } = input;
  const readUpload = (transaction) =>
    readPostOrStoredUpload(context, { ownerId, postId }, transaction);
  if (newAlbum && (await readUpload()).upload) {
    // The second read makes a concurrent cancellation either prevent the album or find it.
    await createAlbum(
      context,
      ownerId,
      { albumId, ...newAlbum },
      { assertPrecondition: readUpload },
    );
  }
  const storedRevision = await insertPost(context, ownerId, input);
  if (optionsRevision < storedRevision) return;
  if (optionsRevision > storedRevision) await replaceOptions(context, ownerId, input);
  await context.runTask('posts.distribute', {
    postId,
    previousAlbumId: null,
    networks,
    emailRecipients,
  });
}
