import { getAvatarKey, getStorageKey } from '../../shared/mediaKeys.js';
import { deleteAccessGrants, getAccessGrants } from '../access/accessGrants.js';
import { deleteMembership } from '../albums/albumMembers.js';
import { deleteAlbum } from '../albums/deleteAlbum.js';
import { deleteComment } from '../comments/comments.js';
import { deleteFriendship } from '../friendships/friendships.js';
import { forEachConcurrently } from '../framework/chunks.js';
import { deleteDocuments, forEachDocument } from '../framework/documents.js';
import { deleteRateLimits } from '../framework/rateLimiter.js';
import { unblockUser } from '../friendships/blocks.js';
import { deleteUpload } from '../media/deleteExpiredUploads.js';
import { getUploadReference } from '../media/uploadRecords.js';
import { deletePost } from '../posts/deletePost.js';
import { deleteLike } from '../posts/likes.js';

function queryByUser({ firestore }, collectionId, field, userId) {
  return firestore.collection(collectionId).where(field, '==', userId);
}

async function deletePosts(context, userId) {
  await forEachDocument(queryByUser(context, 'posts', 'ownerId', userId), async (post) => {
    await deletePost(context, post.id);
    await getUploadReference(context, post.id).delete();
  });
  await forEachDocument(queryByUser(context, 'uploads', 'ownerId', userId), (upload) =>
    deleteUpload(context, upload),
  );
}

async function deleteAlbums(context, userId) {
  await forEachDocument(queryByUser(context, 'albums', 'ownerId', userId), (album) =>
    deleteAlbum(context, album.id),
  );
}

async function deleteMemberships(context, userId) {
  await forEachDocument(
    context.firestore.collectionGroup('members').where('userId', '==', userId),
    (member) => deleteMembership(context, member),
  );
}

async function deleteCommentsAndLikes(context, userId) {
  await forEachDocument(queryByUser(context, 'comments', 'authorId', userId), (comment) =>
    deleteComment(context, comment.id),
  );
  await forEachDocument(queryByUser(context, 'likes', 'userId', userId), (like) =>
    deleteLike(context, like.photoId, userId),
  );
}

async function deleteFriendshipsAndBlocks(context, userId) {
  const friendships = context.firestore
    .collection('friendships')
    .where('userIds', 'array-contains', userId);
  await forEachDocument(friendships, ({ requesterId, addresseeId }) =>
    deleteFriendship(context, requesterId, addresseeId),
  );
  const { hiddenUserIds } = await getAccessGrants(context, userId);
  await forEachConcurrently(hiddenUserIds, async (otherUserId) => {
    await unblockUser(context, userId, otherUserId);
    await unblockUser(context, otherUserId, userId);
  });
}

async function deleteBlobs(context, userId) {
  const { blobStore } = context;
  for (const prefix of [getStorageKey(userId, ''), getAvatarKey(userId, '')]) {
    await forEachConcurrently(await blobStore.list(prefix), (key) => blobStore.remove(key));
  }
  await deleteDocuments(queryByUser(context, 'avatarUploads', 'ownerId', userId));
}

/**
 * Deletes what a user has shared and stored, and corrects the counters that included it. Other
 * people's photos in the user's albums stay with their owners. It can be repeated if interrupted.
 */
export async function deleteUserContent(context, userId) {
  await deletePosts(context, userId);
  await deleteAlbums(context, userId);
  await deleteCommentsAndLikes(context, userId);
  await deleteFriendshipsAndBlocks(context, userId);
  // Until the friendships end, a friend can still add memberships and feed entries.
  await deleteMemberships(context, userId);
  await deleteDocuments(context.firestore.collection(`users/${userId}/feed`));
  await deleteBlobs(context, userId);
  await deleteRateLimits(context, userId);
  await deleteAccessGrants(context, userId);
}
