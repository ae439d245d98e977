import { syncFeedsByPostIds } from '../feed/syncPostFeeds.js';
import { forEachPage } from '../framework/documents.js';
import { completeInvitation } from './albumMembers.js';
import { queryAlbumPosts, syncAlbumPosts } from './albumPosts.js';
import { refreshAlbumSummary } from './albumSummary.js';
import { purgeAlbum } from './deleteAlbum.js';

export const tasks = {
  async 'albums.completeVisibilityChange'(context, { albumId }) {
    await syncAlbumPosts(context, albumId);
    const posts = queryAlbumPosts(context, albumId).where('visibility', '==', 'album').select();
    await forEachPage(posts, (snapshots) =>
      context.taskQueue.enqueue('feed.syncPosts', { postIds: snapshots.map(({ id }) => id) }),
    );
  },

  async 'albums.completePostRemoval'(context, { albumId, postIds }) {
    await refreshAlbumSummary(context, albumId);
    await syncFeedsByPostIds(context, postIds);
  },

  'albums.completeInvitation': completeInvitation,

  'albums.purge': purgeAlbum,
};
