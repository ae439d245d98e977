import { FieldValue } from 'firebase-admin/firestore';
import { NotificationType } from '../../shared/activity.js';
import { canRead } from '../../shared/audience.js';
import { getFriendshipId, isFeedDelivered } from '../../shared/friendships.js';
import { getAccessGrants } from '../access/accessGrants.js';
import { getFeedRecipientIds } from '../feed/feedRecipients.js';
import { getDocument, getDocuments } from '../framework/documents.js';
import {
  createNotifications,
  getNotificationReference,
  getNotificationFields,
} from './notificationDocuments.js';

const { ALBUM_CREATED, PHOTOS_ADDED } = NotificationType;

async function fanOutAlbum(context, { albumId }) {
  const album = await getDocument(context.firestore.doc(`albums/${albumId}`));
  // Every reader of a `members` album receives an invitation instead.
  if (!album || album.visibility === 'members') return;
  const fields = { type: ALBUM_CREATED, actorId: album.ownerId, albumId };
  const userIds = await getFeedRecipientIds(context, album);
  await createNotifications(context, userIds, [ALBUM_CREATED, albumId], fields);
}

async function shouldNotifyMember(context, post, memberId) {
  if (memberId === post.ownerId) return false;
  const [accessGrants, friendship] = await Promise.all([
    getAccessGrants(context, memberId),
    getDocument(context.firestore.doc(`friendships/${getFriendshipId(post.ownerId, memberId)}`)),
  ]);
  const isStoppedByFeedRule =
    friendship?.status === 'accepted' && !isFeedDelivered(friendship, post.ownerId);
  return (
    canRead(post, accessGrants.audienceKeys) &&
    !accessGrants.hiddenUserIds.includes(post.ownerId) &&
    !isStoppedByFeedRule
  );
}

async function getNotifiedUserIds(context, { albumId, postId }) {
  const notifications = context.firestore.collectionGroup('notifications');
  const { docs } = await notifications.where('postIds', 'array-contains', postId).get();
  return docs
    .filter((snapshot) => snapshot.get('albumId') === albumId)
    .map((snapshot) => snapshot.ref.parent.parent.id);
}

/** Groups the photos that one user adds to one album on one UTC day into one notification. */
async function fanOutPhoto(context, { albumId, postId }) {
  const [post, members, notifiedUserIds] = await Promise.all([
    getDocument(context.firestore.doc(`posts/${postId}`)),
    getDocuments(context.firestore.collection(`albums/${albumId}/members`)),
    getNotifiedUserIds(context, { albumId, postId }),
  ]);
  if (post?.albumId !== albumId) return;

  const day = post.updatedAt.toDate().toISOString().slice(0, 'YYYY-MM-DD'.length);
  const keyParts = [PHOTOS_ADDED, albumId, post.ownerId, day];
  const fields = getNotificationFields({
    type: PHOTOS_ADDED,
    actorId: post.ownerId,
    albumId,
    postIds: FieldValue.arrayUnion(postId),
  });
  await Promise.all(
    members.map(async ({ userId }) => {
      if (!notifiedUserIds.includes(userId) && (await shouldNotifyMember(context, post, userId))) {
        await getNotificationReference(context, userId, keyParts).set(fields, { merge: true });
      }
    }),
  );
}

export const tasks = {
  'activity.fanOutAlbum': fanOutAlbum,
  'activity.fanOutPhoto': fanOutPhoto,
};
