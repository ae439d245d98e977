import { Timestamp } from 'firebase-admin/firestore';
import { IDEMPOTENCY_WINDOW_DAYS } from '../../shared/limits.js';
import { getStorageKey } from '../../shared/mediaKeys.js';
import { createNotFoundError, getOwnedItem } from '../access/readAccess.js';
import { deleteNotifications } from '../activity/notifications.js';
import { refreshAlbumSummary } from '../albums/albumSummary.js';
import { deleteUnusedAlbum } from '../albums/deleteAlbum.js';
import { deleteCrossPosts } from '../crossPosts/crossPosts.js';
import { syncPostFeeds } from '../feed/syncPostFeeds.js';
import { deleteDocuments, getDocument } from '../framework/documents.js';
import { commitWithFollowUp } from '../framework/followUps.js';
import { DAY_MS } from '../framework/rateLimiter.js';
import { getPostReference } from '../framework/references.js';
import { deletePostMail } from '../mail/postMail.js';
import { deletePostImages } from '../media/postImages.js';
import { getUploadReference, readPostAndUpload, UploadState } from '../media/uploadRecords.js';
import { getLocationReference } from './postLocations.js';

const TOMBSTONE_LIFETIME_MS = IDEMPOTENCY_WINDOW_DAYS * DAY_MS;

/** Ends all access to the post. The tombstone keeps the fields that `purgePost` needs. */
function writeTombstone(context, transaction, { id, ownerId, albumId = null, createdAt = null }) {
  transaction.delete(getPostReference(context, id));
  transaction.delete(getLocationReference(context, id));
  transaction.set(getUploadReference(context, id), {
    ownerId,
    albumId,
    createdAt,
    state: UploadState.DELETED,
    expiresAt: Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFETIME_MS),
  });
}

/** Deletes a post of any owner. A repeat completes an interrupted deletion. */
export async function deletePost(context, postId) {
  await commitWithFollowUp(context, 'posts.purge', { postId }, async (transaction) => {
    const post = await getDocument(getPostReference(context, postId), transaction);
    if (post) writeTombstone(context, transaction, post);
  });
}

export async function deleteOwnPost(context, callerId, { postId }) {
  const upload = await getDocument(getUploadReference(context, postId));
  const isRepeat = upload?.state === UploadState.DELETED && upload.ownerId === callerId;
  if (!isRepeat) await getOwnedItem(context, callerId, getPostReference(context, postId));
  await deletePost(context, postId);
}

/**
 * Leaves no post and no file, whether the upload has not begun, is in flight or is complete.
 * `newAlbumId` is an album that exists only for this post, if at all, or null.
 */
export async function cancelUpload(context, callerId, { postId, newAlbumId }) {
  await context.firestore.runTransaction(async (transaction) => {
    const { post, upload } = await readPostAndUpload(context, postId, transaction);
    const record = post ?? upload ?? { id: postId, ownerId: callerId };
    if (record.ownerId !== callerId) throw createNotFoundError(`uploads/${postId}`);
    writeTombstone(context, transaction, record);
  });
  await context.runTask('posts.purge', { postId });
  if (newAlbumId) await deleteUnusedAlbum(context, callerId, newAlbumId);
}

/** Removes everything that belonged to a post that has a tombstone. */
export async function purgePost(context, { postId }) {
  const tombstone = await getDocument(getUploadReference(context, postId));
  if (tombstone?.state !== UploadState.DELETED) return;
  const wasPosted = tombstone.createdAt !== null;
  if (wasPosted) {
    if (tombstone.albumId) await refreshAlbumSummary(context, tombstone.albumId);
    await syncPostFeeds(context, tombstone);
    await deleteCrossPosts(context, postId);
    await deletePostMail(context, postId);
    await deleteNotifications(context, { postId });
    for (const collectionId of ['comments', 'likes']) {
      await deleteDocuments(
        context.firestore.collection(collectionId).where('photoId', '==', postId).select(),
      );
    }
  }
  await deletePostImages(context, getStorageKey(tombstone.ownerId, postId));
}
