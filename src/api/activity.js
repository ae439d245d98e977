import { collection, doc, limit, orderBy, query, updateDoc } from 'firebase/firestore';
import { NotificationType } from '../../functions/shared/activity.js';
import { getFriendshipId } from '../../functions/shared/friendships.js';
import { subscribeToDocumentSet } from './documentSet.js';
import { subscribeToQuery } from './snapshots.js';

const { ALBUM_CREATED, PHOTOS_ADDED } = NotificationType;
const PREVIEW_PHOTO_COUNT = 4;

/** Returns the paths of the documents that a notification of `userId` depends on. */
function getReferencedPaths({ type, actorId, albumId, postId, commentId, postIds = [] }, userId) {
  const hasFeedRules = type === ALBUM_CREATED || type === PHOTOS_ADDED;
  return {
    album: albumId && `albums/${albumId}`,
    post: postId && `posts/${postId}`,
    comment: commentId && `comments/${commentId}`,
    friendship: hasFeedRules && `friendships/${getFriendshipId(actorId, userId)}`,
    newestPosts: postIds.slice(-PREVIEW_PHOTO_COUNT).map((id) => `posts/${id}`),
  };
}

/**
 * A notification holds only ids. This adds the `documents` that they refer to, read with the user's
 * own access, and `isAvailable`, which is false when the user cannot open one of them.
 */
function resolveNotification(notification, userId, documents) {
  const { type, albumId, postIds = [] } = notification;
  const paths = getReferencedPaths(notification, userId);
  const subjects = {
    album: documents[paths.album],
    post: documents[paths.post],
    comment: documents[paths.comment],
  };
  const previewPosts = paths.newestPosts
    .map((path) => documents[path])
    .filter((post) => post?.albumId === albumId)
    .reverse();
  const isEmptyGroup = type === PHOTOS_ADDED && previewPosts.length === 0;
  return {
    ...notification,
    ...subjects,
    friendship: documents[paths.friendship],
    previewPosts,
    photoCount: postIds.length - (paths.newestPosts.length - previewPosts.length),
    isAvailable: !Object.values(subjects).includes(null) && !isEmptyGroup,
  };
}

export function createActivityApi({ firestore }) {
  const getNotifications = (userId) => collection(firestore, 'users', userId, 'notifications');

  return {
    /** Reports the newest `maxCount` notifications, or only the unread ones among them. */
    subscribeToActivity({ userId, maxCount, isUnreadOnly = false }, onChange, onError) {
      let notifications = [];
      const reportItems = (documents) =>
        onChange(notifications.map((item) => resolveNotification(item, userId, documents)));
      const documentSet = subscribeToDocumentSet(firestore, reportItems, onError);

      function setNotifications(newestNotifications) {
        notifications = newestNotifications.filter(({ isRead }) => !(isUnreadOnly && isRead));
        const listPaths = (item) => Object.values(getReferencedPaths(item, userId)).flat();
        documentSet.setPaths(notifications.flatMap(listPaths).filter(Boolean));
      }

      const newest = query(getNotifications(userId), orderBy('createdAt', 'desc'), limit(maxCount));
      const unsubscribe = subscribeToQuery(newest, setNotifications, onError);
      return () => {
        unsubscribe();
        documentSet.unsubscribe();
      };
    },

    /** Never rejects: a write fails only when the server has deleted that notification. */
    markAsRead: (userId, notificationIds) =>
      Promise.allSettled(
        notificationIds.map((id) => updateDoc(doc(getNotifications(userId), id), { isRead: true })),
      ),
  };
}
