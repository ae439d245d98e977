import { getAlbumKey } from '../../shared/audience.js';
import { getAccessGrants } from '../access/accessGrants.js';
import { forEachDocument } from '../framework/documents.js';
import { deleteMembership } from './albumMembers.js';
import { detachAlbumPosts } from './albumPosts.js';

/** Takes `userId` and that user's photos out of every album of `ownerId`. */
export async function removeUserFromAlbums(context, { ownerId, userId }) {
  const { audienceKeys } = await getAccessGrants(context, userId);
  const albums = context.firestore.collection('albums').where('ownerId', '==', ownerId).select();
  await forEachDocument(albums, async ({ id: albumId }) => {
    if (audienceKeys.includes(getAlbumKey(albumId))) {
      await deleteMembership(context, { albumId, userId });
    }
    await detachAlbumPosts(context, albumId, { ownerId: userId });
  });
}
