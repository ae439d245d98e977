import { getAlbumAudience } from '../access/audiences.js';
import { deleteNotifications } from '../activity/notifications.js';
import { getDocument, getDocuments, getExistingDocuments } from '../framework/documents.js';
import { commitWithFollowUp } from '../framework/followUps.js';
import { getAlbumReference } from '../framework/references.js';
import {
  getMemberReference,
  getTombstoneReference,
  writeMembershipDeletion,
} from './albumDocuments.js';
import { detachAlbumPosts, queryAlbumPosts } from './albumPosts.js';

/** Closes the album to readers, photos and members first, so that nothing is added meanwhile. */
async function deleteAlbumIf(context, albumId, shouldDelete) {
  const reference = getAlbumReference(context, albumId);
  await commitWithFollowUp(context, 'albums.purge', { albumId }, async (transaction) => {
    const album = await getDocument(reference, transaction);
    if (!album || !(await shouldDelete(album, transaction))) return;
    const audience = getAlbumAudience({ ...album, visibility: 'private' });
    transaction.update(reference, { isDeleting: true, visibility: 'private', audience });
  });
}

export function deleteAlbum(context, albumId) {
  return deleteAlbumIf(context, albumId, () => true);
}

/** Deletes an album of `ownerId` that has no post or invited member and was never edited. */
export function deleteUnusedAlbum(context, ownerId, albumId) {
  return deleteAlbumIf(context, albumId, async (album, transaction) => {
    // An album without the field may have been edited.
    const { isEdited = true } = album;
    if (album.ownerId !== ownerId || album.memberCount > 1 || isEdited) return false;
    return (await transaction.get(queryAlbumPosts(context, albumId).limit(1))).empty;
  });
}

/** Deletes the album document last, so that an interrupted deletion can be repeated. */
export async function purgeAlbum(context, { albumId }) {
  const reference = getAlbumReference(context, albumId);
  const album = await getDocument(reference);
  if (!album?.isDeleting) return;
  await detachAlbumPosts(context, albumId);
  await deleteNotifications(context, { albumId });

  const members = await getDocuments(reference.collection('members').select());
  const memberReferences = members.map(({ id }) => getMemberReference(context, albumId, id));
  await context.firestore.runTransaction(async (transaction) => {
    for (const member of await getExistingDocuments(transaction, memberReferences)) {
      writeMembershipDeletion(context, transaction, member);
    }
    transaction.set(getTombstoneReference(context, albumId), {});
    transaction.delete(reference);
  });
}
