import { PUBLIC_KEY } from '../../shared/audience.js';
import { findReadableAlbum, findReadablePost } from '../access/readAccess.js';
import { getDocument, getDocuments } from '../framework/documents.js';
import { getUserSummaryReference } from '../framework/references.js';
import { getPreviewImageUrl } from './previewImage.js';

const ALBUM_PREVIEW_PHOTO_COUNT = 4;
// A link can be forwarded to anyone, so a preview has only what a signed-out reader may see.
const SIGNED_OUT_VIEWER_ID = null;

export async function getDisplayName(context, userId) {
  const summary = await getDocument(getUserSummaryReference(context, userId));
  return summary?.displayName ?? 'Someone';
}

/** Returns `{ title, message, imageUrls }`, or null unless the post is public. */
export async function findPhotoPreview(context, postId) {
  const post = await findReadablePost(context, SIGNED_OUT_VIEWER_ID, postId);
  if (!post) return null;
  return {
    title: `Photo by ${await getDisplayName(context, post.ownerId)}`,
    message: post.caption,
    imageUrls: [getPreviewImageUrl(context, postId)],
  };
}

/** Returns `{ title, byline, message, imageUrls }`, or null unless the album is public. */
export async function findAlbumPreview(context, albumId) {
  const album = await findReadableAlbum(context, SIGNED_OUT_VIEWER_ID, albumId);
  if (!album) return null;
  const [ownerName, posts] = await Promise.all([
    getDisplayName(context, album.ownerId),
    getDocuments(
      context.firestore
        .collection('posts')
        .where('albumId', '==', albumId)
        .where('audience', 'array-contains', PUBLIC_KEY)
        .orderBy('createdAt', 'desc')
        .limit(ALBUM_PREVIEW_PHOTO_COUNT),
    ),
  ]);
  return {
    title: album.title,
    byline: `Album by ${ownerName}`,
    message: album.description,
    imageUrls: posts.map((post) => getPreviewImageUrl(context, post.id)),
  };
}
