import { isDeepStrictEqual } from 'node:util';
import { Timestamp } from 'firebase-admin/firestore';
import { getAlbumKey, getFriendsKey, PUBLIC_KEY } from '../../shared/audience.js';
import { getDocuments, GrpcStatus, hasStatus, toDocument } from '../framework/documents.js';
import { getAlbumReference } from '../framework/references.js';

/** Safe for every audience; stored until the real summary is computed. */
export const EMPTY_SUMMARY = Object.freeze({ photoCount: 0, cover: null });

/** Returns a query for the album's posts that every reader of the album can see. */
function queryCommonPosts({ firestore }, album) {
  const posts = firestore
    .collection('posts')
    .where('albumId', '==', album.id)
    .orderBy('createdAt', 'desc');
  if (album.visibility === 'private') return posts;
  const keysByVisibility = {
    public: [PUBLIC_KEY],
    friends: [PUBLIC_KEY, getFriendsKey(album.ownerId)],
    members: [PUBLIC_KEY, getAlbumKey(album.id)],
  };
  // The owner's `friends` posts have the friends key too, but a member may not be a friend.
  return posts
    .where('visibility', 'in', ['public', 'album'])
    .where('audience', 'array-contains-any', keysByVisibility[album.visibility]);
}

function toCover({ id, storageKey, thumbhash, width, height }) {
  return { postId: id, storageKey, thumbhash, width, height };
}

async function computeSummary(context, album) {
  const posts = queryCommonPosts(context, album);
  const [countSnapshot, [latestPost]] = await Promise.all([
    posts.count().get(),
    getDocuments(posts.limit(1)),
  ]);
  return {
    photoCount: countSnapshot.data().count,
    cover: latestPost ? toCover(latestPost) : null,
  };
}

/**
 * Recomputes the album's count and cover. It repeats until the stored values
 * match, so that the last of several concurrent calls leaves the current ones.
 */
export async function refreshAlbumSummary(context, albumId) {
  const reference = getAlbumReference(context, albumId);
  while (true) {
    const snapshot = await reference.get();
    const album = toDocument(snapshot);
    if (!album || album.isDeleting) return;
    const summary = await computeSummary(context, album);
    if (isDeepStrictEqual({ ...album, ...summary }, album)) return;
    try {
      await reference.update(
        { ...summary, updatedAt: Timestamp.now() },
        { lastUpdateTime: snapshot.updateTime },
      );
    } catch (error) {
      const hasAlbumChanged =
        hasStatus(error, GrpcStatus.FAILED_PRECONDITION) || hasStatus(error, GrpcStatus.NOT_FOUND);
      if (!hasAlbumChanged) throw error;
    }
  }
}
