import {
  canContribute,
  isPersonalVisibility,
  limitAlbumVisibility,
} from '../../shared/audience.js';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getPostAudience } from '../access/audiences.js';
import { assertNotBlocked, canViewItem, createNotFoundError } from '../access/readAccess.js';
import { getMemberReference } from '../albums/albumDocuments.js';
import { getDocument } from '../framework/documents.js';
import { getAlbumReference } from '../framework/references.js';

const NO_ALBUM = Object.freeze({ album: null, maxAlbumVisibility: null });

async function assertCanContribute(context, transaction, album, userId) {
  if (!(await canViewItem(context, userId, album, transaction))) {
    throw createNotFoundError(`albums/${album.id}`);
  }
  await assertNotBlocked(context, userId, album.ownerId, transaction);
  const member = await getDocument(getMemberReference(context, album.id, userId), transaction);
  if (!canContribute(album, { userId, role: member?.role ?? null })) {
    throw new CodedError(
      ErrorCode.CANNOT_CONTRIBUTE,
      `album ${album.id} with contributorMode ${album.contributorMode} is closed to user ${userId}`,
    );
  }
}

/** Returns `{ album, maxAlbumVisibility }` for the album that the post ends up in. */
async function resolveAlbum(context, transaction, post, sharing) {
  const { albumId, visibility } = sharing;
  if (!albumId) return NO_ALBUM;
  const album = await getDocument(getAlbumReference(context, albumId), transaction);
  if (!album || album.isDeleting) throw createNotFoundError(`albums/${albumId}`);

  if (album.ownerId === post.ownerId) return { album, maxAlbumVisibility: null };
  if (isPersonalVisibility(visibility)) return NO_ALBUM;
  // A photo stays in the album after its owner has lost the right to add more.
  if (post.albumId === albumId) return { album, maxAlbumVisibility: post.maxAlbumVisibility };
  await assertCanContribute(context, transaction, album, post.ownerId);
  // The album may have been widened while the upload waited in the app's queue.
  const maxAlbumVisibility = limitAlbumVisibility(album.visibility, sharing.maxAlbumVisibility);
  return { album, maxAlbumVisibility };
}

/**
 * Returns the fields that give `post` the requested `{ albumId, visibility, maxAlbumVisibility }`.
 * The album is read in `transaction`, so a concurrent change of visibility cannot miss the post.
 */
export async function resolveSharingFields(context, transaction, post, sharing) {
  const { albumId, visibility } = sharing;
  if (visibility === 'album' && !albumId) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, 'visibility album requires albumId');
  }
  const { album, maxAlbumVisibility } = await resolveAlbum(context, transaction, post, sharing);
  const fields = { albumId: album?.id ?? null, visibility, maxAlbumVisibility };
  return { ...fields, audience: getPostAudience({ ...post, ...fields }, album) };
}
