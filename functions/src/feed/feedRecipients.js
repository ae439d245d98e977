import { Filter } from 'firebase-admin/firestore';
import {
  canRead,
  getAlbumIds,
  getFriendIds,
  getFriendsKey,
  getUserIds,
  PUBLIC_KEY,
} from '../../shared/audience.js';
import { getOtherUserId } from '../../shared/friendships.js';
import { getAccessGrants } from '../access/accessGrants.js';
import { getDocuments } from '../framework/documents.js';

async function readFriendIds(context, userId) {
  return getFriendIds((await getAccessGrants(context, userId)).audienceKeys);
}

/** Reads only the friendships whose feed rules stop `senderId`, which are few. */
async function readExcludedFriendIds({ firestore }, senderId) {
  const matchDisabledRule = (senderField, ruleField) =>
    Filter.and(Filter.where(senderField, '==', senderId), Filter.where(ruleField, '==', false));
  const filter = Filter.or(
    matchDisabledRule('requesterId', 'requesterSends'),
    matchDisabledRule('requesterId', 'addresseeReceives'),
    matchDisabledRule('addresseeId', 'addresseeSends'),
    matchDisabledRule('addresseeId', 'requesterReceives'),
  );
  const friendships = await getDocuments(firestore.collection('friendships').where(filter));
  return new Set(friendships.map((friendship) => getOtherUserId(friendship, senderId)));
}

async function readMemberIds({ firestore }, albumId) {
  const members = await getDocuments(firestore.collection(`albums/${albumId}/members`).select());
  return members.map((member) => member.id);
}

async function readAudienceUserIds(context, audience) {
  const idLists = await Promise.all([
    getUserIds(audience),
    ...getFriendIds(audience).map((userId) => readFriendIds(context, userId)),
    ...getAlbumIds(audience).map((albumId) => readMemberIds(context, albumId)),
  ]);
  return new Set(idLists.flat());
}

/** Returns the owner's friends whom the feed rules and the audience of a post or album allow. */
export async function getFeedRecipientIds(context, item) {
  if (item.visibility === 'private') return [];
  const [friendIds, excludedIds] = await Promise.all([
    readFriendIds(context, item.ownerId),
    readExcludedFriendIds(context, item.ownerId),
  ]);
  const recipientIds = friendIds.filter((friendId) => !excludedIds.has(friendId));
  if (canRead(item, [PUBLIC_KEY, getFriendsKey(item.ownerId)])) return recipientIds;
  const readerIds = await readAudienceUserIds(context, item.audience);
  return recipientIds.filter((friendId) => readerIds.has(friendId));
}
