import { createHash } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getAlbumKey } from '../../shared/audience.js';
import { grantAudienceKey, revokeAudienceKey } from '../access/accessGrants.js';
import { createNotFoundError, getOwnedItem } from '../access/readAccess.js';
import { getAlbumReference } from '../framework/references.js';

export function getMemberReference({ firestore }, albumId, userId) {
  return firestore.doc(`albums/${albumId}/members/${userId}`);
}

/** A tombstone keeps links to a deleted album from opening a new one that reuses its id. */
export function getTombstoneReference({ firestore }, albumId) {
  return firestore.doc(`albumTombstones/${createHash('sha256').update(albumId).digest('hex')}`);
}

/** Returns the album if `callerId` owns it and is not deleting it. `transaction` is optional. */
export async function getEditableAlbum(context, callerId, albumId, transaction) {
  const reference = getAlbumReference(context, albumId);
  const album = await getOwnedItem(context, callerId, reference, transaction);
  if (album.isDeleting) throw createNotFoundError(reference.path);
  return album;
}

// A member document and the member's album key always change in one batch or transaction.

export function writeMembership(context, writer, { albumId, userId, role }) {
  writer.set(getMemberReference(context, albumId, userId), {
    albumId,
    userId,
    role,
    createdAt: Timestamp.now(),
  });
  grantAudienceKey(context, writer, userId, getAlbumKey(albumId));
}

export function writeMembershipDeletion(context, writer, { albumId, userId }) {
  writer.delete(getMemberReference(context, albumId, userId));
  revokeAudienceKey(context, writer, userId, getAlbumKey(albumId));
}
