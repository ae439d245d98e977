import { canRead, getBaseAudienceKeys } from '../../shared/audience.js';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { isValidId } from '../../shared/ids.js';
import { getDocument } from '../framework/documents.js';
import { getAccessGrants } from './accessGrants.js';

// `viewerId` is null for a signed-out reader. A missing item and a forbidden item give the same
// result, so that a response does not reveal which ids exist.

export async function canViewItem(context, viewerId, item, transaction) {
  if (!item) return false;
  // The base keys need no lookup.
  if (canRead(item, getBaseAudienceKeys(viewerId))) return true;
  return canRead(item, (await getAccessGrants(context, viewerId, transaction)).audienceKeys);
}

export function createNotFoundError(path) {
  return new CodedError(ErrorCode.NOT_FOUND, `${path} does not exist or is not readable`);
}

async function findReadableItem(context, viewerId, collectionId, itemId) {
  if (!isValidId(itemId)) return null;
  const item = await getDocument(context.firestore.doc(`${collectionId}/${itemId}`));
  return (await canViewItem(context, viewerId, item)) ? item : null;
}

async function getReadableItem(context, viewerId, collectionId, itemId) {
  const item = await findReadableItem(context, viewerId, collectionId, itemId);
  if (!item) throw createNotFoundError(`${collectionId}/${itemId}`);
  return item;
}

export function findReadablePost(context, viewerId, postId) {
  return findReadableItem(context, viewerId, 'posts', postId);
}

export function findReadableAlbum(context, viewerId, albumId) {
  return findReadableItem(context, viewerId, 'albums', albumId);
}

export function getReadablePost(context, viewerId, postId) {
  return getReadableItem(context, viewerId, 'posts', postId);
}

export function getReadableAlbum(context, viewerId, albumId) {
  return getReadableItem(context, viewerId, 'albums', albumId);
}

/** Returns the post or album at `reference` if `callerId` owns it. `transaction` is optional. */
export async function getOwnedItem(context, callerId, reference, transaction) {
  const item = await getDocument(reference, transaction);
  if (item?.ownerId === callerId) return item;
  if (!(await canViewItem(context, callerId, item, transaction))) {
    throw createNotFoundError(reference.path);
  }
  throw new CodedError(ErrorCode.NOT_OWNER, `${reference.path} is not owned by ${callerId}`);
}

/** Throws if either user has blocked the other. `transaction` is optional. */
export async function assertNotBlocked(context, userId, otherUserId, transaction) {
  if (userId === otherUserId) return;
  const { hiddenUserIds } = await getAccessGrants(context, userId, transaction);
  if (hiddenUserIds.includes(otherUserId)) {
    throw new CodedError(ErrorCode.BLOCKED, `a block exists between ${userId} and ${otherUserId}`);
  }
}
