import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { getDocument, subscribeToDocument, subscribeToQuery } from './snapshots.js';

export function createPostsApi({ firestore, callAction }) {
  function queryNewestPosts(maxCount, ...filters) {
    const posts = collection(firestore, 'posts');
    return query(posts, ...filters, orderBy('createdAt', 'desc'), limit(maxCount));
  }

  return {
    getPost: (postId) => getDocument(doc(firestore, 'posts', postId)),

    subscribeToPost: (postId, onChange, onError) =>
      subscribeToDocument(doc(firestore, 'posts', postId), onChange, onError),

    /** Only the owner can read this document, which holds the location even when it is hidden. */
    subscribeToLocation: (postId, onChange, onError) =>
      subscribeToDocument(doc(firestore, 'postLocations', postId), onChange, onError),

    subscribeToOwnPosts: ({ userId, maxCount }, onChange, onError) =>
      subscribeToQuery(
        queryNewestPosts(maxCount, where('ownerId', '==', userId)),
        onChange,
        onError,
      ),

    subscribeToAlbumPosts({ albumId, audienceKeys, maxCount }, onChange, onError) {
      const filters = [
        where('albumId', '==', albumId),
        where('audience', 'array-contains-any', audienceKeys),
      ];
      return subscribeToQuery(queryNewestPosts(maxCount, ...filters), onChange, onError);
    },

    createPost: (postId, shareOptions) => callAction('posts.create', { postId, ...shareOptions }),

    cancelUpload: (postId, newAlbumId) => callAction('posts.cancelUpload', { postId, newAlbumId }),

    updateCaption: (postId, caption) => callAction('posts.updateCaption', { postId, caption }),

    updateSharing: (postId, sharing) => callAction('posts.updateSharing', { postId, ...sharing }),

    updateLocation: (postId, { location, hideLocation }) =>
      callAction('posts.updateLocation', { postId, location, hideLocation }),

    deletePost: (postId) => callAction('posts.delete', { postId }),
  };
}
