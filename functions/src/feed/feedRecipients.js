import {
  canRead,
  getAlbumIds,
  getFriendIds,
  getFriendsKey,
  getUserIds,
  PUBLIC_KEY,
} from '../../shared/audience.js';
import { getAccessGrants, readFriendIds } from '../access/accessGrants.js';
import { getDocuments } from '../framework/documents.js';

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
  const { audienceKeys, feedExcludedIds } = await getAccessGrants(context, item.ownerId);
  const excludedIds = new Set(feedExcludedIds);
  const recipientIds = getFriendIds(audienceKeys).filter((friendId) => !excludedIds.has(friendId));
  if (canRead(item, [PUBLIC_KEY, getFriendsKey(item.ownerId)])) return recipientIds;
  const readerIds = await readAudienceUserIds(context, item.audience);
  return recipientIds.filter((friendId) => readerIds.has(friendId));
}
