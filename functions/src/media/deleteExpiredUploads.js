import { Timestamp } from 'firebase-admin/firestore';
import { forEachDocument } from '../framework/documents.js';
import { purgePost } from '../posts/deletePost.js';
import { deleteAvatar, getAvatarUploadReference, isAvatarInUse } from './avatars.js';
import { discardUpload } from './postUploads.js';
import { getUploadReference, UploadState } from './uploadRecords.js';

/** Deletes an upload record in any state, with whatever still depends on it. */
export async function deleteUpload(context, { id: postId, state }) {
  if (state === UploadState.DELETED) {
    await purgePost(context, { postId });
    await getUploadReference(context, postId).delete();
  } else {
    await discardUpload(context, { postId });
  }
}

async function deleteAvatarUpload(context, upload) {
  if (await isAvatarInUse(context, upload)) {
    await getAvatarUploadReference(context, upload.avatarKey).delete();
  } else {
    await deleteAvatar(context, upload.avatarKey);
  }
}

/** Deletes uploads that never became a post or an avatar, and the tombstones of deleted posts. */
export async function deleteExpiredUploads(context) {
  const queryExpired = (collectionId) =>
    context.firestore.collection(collectionId).where('expiresAt', '<=', Timestamp.now());
  await forEachDocument(queryExpired('uploads'), (upload) => deleteUpload(context, upload));
  await forEachDocument(queryExpired('avatarUploads'), (upload) =>
    deleteAvatarUpload(context, upload),
  );
}
