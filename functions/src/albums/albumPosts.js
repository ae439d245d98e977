import { isDeepStrictEqual } from 'node:util';
import { Timestamp } from 'firebase-admin/firestore';
import { getVisibilityWithoutAlbum } from '../../shared/audience.js';
import { getPostAudience } from '../access/audiences.js';
import { forEachPage, getDocument, getExistingDocuments } from '../framework/documents.js';
import { commitWithFollowUp } from '../framework/followUps.js';
import { getAlbumReference, getPostReference } from '../framework/references.js';
import { getEditableAlbum } from './albumDocuments.js';
import { refreshAlbumSummary } from './albumSummary.js';

export function queryAlbumPosts({ firestore }, albumId) {
  return firestore.collection('posts').where('albumId', '==', albumId);
}

/** Reads the album in the transaction, so that a newer visibility is never overwritten. */
function writePostAudiences(context, albumId, postReferences) {
  return context.firestore.runTransaction(async (transaction) => {
    const album = await getDocument(getAlbumReference(context, albumId), transaction);
    for (const snapshot of await transaction.getAll(...postReferences)) {
      if (snapshot.get('albumId') !== albumId) continue;
      transaction.update(snapshot.ref, { audience: getPostAudience(snapshot.data(), album) });
    }
  });
}

/** Gives the album's posts the audience of its current visibility, then updates its summary. */
export async function syncAlbumPosts(context, albumId) {
  const album = await getDocument(getAlbumReference(context, albumId));
  if (!album) return;
  const isStale = (post) => !isDeepStrictEqual(post.audience, getPostAudience(post, album));
  await forEachPage(queryAlbumPosts(context, albumId), async (snapshots) => {
    const references = snapshots
      .filter((snapshot) => isStale(snapshot.data()))
      .map((snapshot) => snapshot.ref);
    if (references.length > 0) await writePostAudiences(context, albumId, references);
  });
  await refreshAlbumSummary(context, albumId);
}

function getDetachedFields(post) {
  const visibility = getVisibilityWithoutAlbum(post.visibility);
  return {
    albumId: null,
    maxAlbumVisibility: null,
    visibility,
    audience: getPostAudience({ ...post, visibility }, null),
    updatedAt: Timestamp.now(),
  };
}

/** Takes the posts out of the album. They stay with their owners. */
async function detachPosts(context, albumId, postIds) {
  const getReference = (postId) => getPostReference(context, postId);
  const payload = { albumId, postIds };
  await commitWithFollowUp(context, 'albums.completePostRemoval', payload, async (transaction) => {
    for (const post of await getExistingDocuments(transaction, postIds.map(getReference))) {
      if (post.albumId !== albumId) continue;
      transaction.update(getReference(post.id), getDetachedFields(post));
    }
  });
}

/** Takes every post out of the album, or only those of `ownerId`. */
export function detachAlbumPosts(context, albumId, { ownerId } = {}) {
  const posts = queryAlbumPosts(context, albumId).select();
  return forEachPage(ownerId ? posts.where('ownerId', '==', ownerId) : posts, (snapshots) =>
    detachPosts(
      context,
      albumId,
      snapshots.map((snapshot) => snapshot.id),
    ),
  );
}

/** Allowed for the album's owner and for the post's owner. */
export async function removePostFromAlbum(context, callerId, { albumId, postId }) {
  const post = await getDocument(getPostReference(context, postId));
  if (post?.ownerId !== callerId) await getEditableAlbum(context, callerId, albumId);
  if (post?.albumId === albumId) await detachPosts(context, albumId, [postId]);
}
