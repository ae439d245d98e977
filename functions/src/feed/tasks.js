import { getAlbumKey } from '../../shared/audience.js';
import { forEachConcurrently } from '../framework/chunks.js';
import { syncFeedsByPostIds } from './syncPostFeeds.js';
import { syncFeedWithAudienceKey, syncFeedWithFriend } from './syncReaderFeed.js';

export const tasks = {
  'feed.syncPosts': (context, { postIds }) => syncFeedsByPostIds(context, postIds),

  async 'feed.syncFriendship'(context, { userId, otherUserId }) {
    await syncFeedWithFriend(context, userId, otherUserId);
    await syncFeedWithFriend(context, otherUserId, userId);
  },

  'feed.syncMemberships': (context, { albumId, userIds }) =>
    forEachConcurrently(userIds, (userId) =>
      syncFeedWithAudienceKey(context, userId, getAlbumKey(albumId)),
    ),
};
