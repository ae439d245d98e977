import { removeUserFromAlbums } from '../albums/removeUserFromAlbums.js';
import { hasBlocked } from './blocks.js';

export const tasks = {
  async 'friendships.completeBlock'(context, { blockerId, blockedUserId }) {
    // A late retry must not undo what the two users have shared since an unblock.
    if (await hasBlocked(context, blockerId, blockedUserId)) {
      await removeUserFromAlbums(context, { ownerId: blockerId, userId: blockedUserId });
      await removeUserFromAlbums(context, { ownerId: blockedUserId, userId: blockerId });
    }
    await context.runTask('feed.syncFriendship', { userId: blockerId, otherUserId: blockedUserId });
  },
};
