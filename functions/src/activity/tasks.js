import { FieldValue } from 'firebase-admin/firestore';
import { NotificationType } from '../../shared/activity.js';
import { canRead, getAlbumKey, getBaseAudienceKeys, getFriendsKey } from '../../shared/audience.js';
import { getAccessGrants } from '../access/accessGrants.js';
import { getFeedRecipientIds } from '../feed/feedRecipients.js';
import { getDocument, getDocuments } from '../framework/documents.js';
import { getAlbumReference, getPostReference } from '../framework/references.js';
import { createNotifications, mergeNotifications } from './notificationDocuments.js';

const { ALBUM_CREATED, PHOTOS_ADDED } = NotificationType;

async function fanOutAlbum(context, { albumId }) {
  const album = await getDocument(getAlbumReference(context, albumId));
  // Every reader of a `members` album receives an invitation instead.
  if (!album || album.visibility === 'members') return;
  const fields = { type: ALBUM_CREATED, actorId: album.ownerId, albumId };
  const userIds = await getFeedRecipientIds(context, album);
  await createNotifications(context, userIds, [ALBUM_CREATED, albumId], fields);
}

/** Blocks and friendships are symmetric, so only the grants of the post's owner are read. */
async function getPhotoRecipientIds(context, post) {
  const [members, feedRecipientIds, { audienceKeys, hiddenUserIds }] = await Promise.all([
    getDocuments(context.firestore.collection(`albums/${post.albumId}/members`).select()),
    getFeedRecipientIds(context, post),
    getAccessGrants(context, post.ownerId),
  ]);

  function shouldNotifyMember(userId) {
    if (userId === post.ownerId || hiddenUserIds.includes(userId)) return false;
    const isFriend = audienceKeys.includes(getFriendsKey(userId));
    if (isFriend) return feedRecipientIds.includes(userId);
    return canRead(post, [...getBaseAudienceKeys(userId), getAlbumKey(post.albumId)]);
  }

  return members.map((member) => member.id).filter(shouldNotifyMember);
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
  const post = await getDocument(getPostReference(context, postId));
  if (post?.albumId !== albumId) return;
  const [recipientIds, notifiedUserIds] = await Promise.all([
    getPhotoRecipientIds(context, post),
    getNotifiedUserIds(context, { albumId, postId }),
  ]);

  const userIds = recipientIds.filter((userId) => !notifiedUserIds.includes(userId));
  const day = post.updatedAt.toDate().toISOString().slice(0, 'YYYY-MM-DD'.length);
  await mergeNotifications(context, userIds, [PHOTOS_ADDED, albumId, post.ownerId, day], {
    type: PHOTOS_ADDED,
    actorId: post.ownerId,
    albumId,
    postIds: FieldValue.arrayUnion(postId),
  });
}

export const tasks = {
  'activity.fanOutAlbum': fanOutAlbum,
  'activity.fanOutPhoto': fanOutPhoto,
};
