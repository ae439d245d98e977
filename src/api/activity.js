import { collection, doc, limit, orderBy, query, updateDoc } from 'firebase/firestore';
import { findDocument } from './findDocument.js';
import { subscribeToQuery } from './snapshots.js';

const PREVIEW_PHOTO_COUNT = 4;

/**
 * A notification holds only ids. This adds the documents that they refer to, read with the user's
 * own access, and `isAvailable`, which is false when the user cannot open one of them.
 */
async function resolveNotification(notification, findItem) {
  const { albumId, postId, commentId, postIds = [] } = notification;
  const [album, post, comment, ...newestPosts] = await Promise.all([
    albumId && findItem(`albums/${albumId}`),
    postId && findItem(`posts/${postId}`),
    commentId && findItem(`comments/${commentId}`),
    ...postIds.slice(-PREVIEW_PHOTO_COUNT).map((id) => findItem(`posts/${id}`)),
  ]);
  const previewPosts = newestPosts.filter((item) => item?.albumId === albumId).reverse();
  const photoCount = postIds.length - (newestPosts.length - previewPosts.length);
  const isEmptyGroup = postIds.length > 0 && previewPosts.length === 0;
  const isAvailable = ![album, post, comment].includes(null) && !isEmptyGroup;
  return { ...notification, album, post, comment, previewPosts, photoCount, isAvailable };
}

export function createActivityApi({ firestore }) {
  const getNotifications = (userId) => collection(firestore, 'users', userId, 'notifications');

  /** Returns `findItem(path)`, which requests each readable document once. */
  function createItemCache() {
    const requests = new Map();
    return async function findItem(path) {
      if (!requests.has(path)) requests.set(path, findDocument(doc(firestore, path)));
      let item = null;
      try {
        item = await requests.get(path);
        return item;
      } finally {
        if (!item) requests.delete(path);
      }
    };
  }

  return {
    /** Reports the newest `maxCount` notifications, or only the unread ones among them. */
    subscribeToActivity({ userId, maxCount, isUnreadOnly = false }, onChange, onError) {
      const findItem = createItemCache();
      let latestRequest = null;

      function resolveSnapshot(notifications) {
        const request = Promise.all(
          notifications
            .filter(({ isRead }) => !(isUnreadOnly && isRead))
            .map((notification) => resolveNotification(notification, findItem)),
        );
        latestRequest = request;
        request.then(
          (items) => request === latestRequest && onChange(items),
          (error) => request === latestRequest && onError(error),
        );
      }

      const newest = query(getNotifications(userId), orderBy('createdAt', 'desc'), limit(maxCount));
      const unsubscribe = subscribeToQuery(newest, resolveSnapshot, onError);
      return () => {
        latestRequest = null;
        unsubscribe();
      };
    },

    /** Never rejects: a write fails only when the server has deleted that notification. */
    markAsRead: (userId, notificationIds) =>
      Promise.allSettled(
        notificationIds.map((id) => updateDoc(doc(getNotifications(userId), id), { isRead: true })),
      ),
  };
}
