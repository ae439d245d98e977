import { Timestamp } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_ALBUM_COUNT } from '../../shared/limits.js';
import { getAlbumAudience } from '../access/audiences.js';
import { hasReachedLimit } from '../access/grantLimits.js';
import { createNotFoundError } from '../access/readAccess.js';
import { notifyAlbumCreated } from '../activity/notifications.js';
import { GrpcStatus, hasStatus } from '../framework/documents.js';
import { scheduleRepair } from '../framework/followUps.js';
import { getAlbumReference } from '../framework/references.js';
import { NO_LOCATION } from '../framework/schemas.js';
import { getEditableAlbum, getTombstoneReference, writeMembership } from './albumDocuments.js';
import { syncAlbumPosts } from './albumPosts.js';
import { EMPTY_SUMMARY } from './albumSummary.js';

async function assertBelowAlbumLimit(context, transaction, ownerId) {
  const albums = context.firestore.collection('albums').where('ownerId', '==', ownerId);
  const readCount = async () => (await albums.count().get()).data().count;
  const limit = { userId: ownerId, maxCount: MAX_ALBUM_COUNT, readCount };
  if (await hasReachedLimit(context, transaction, limit)) {
    throw new CodedError(
      ErrorCode.ALBUM_LIMIT,
      `user ${ownerId} has the maximum of ${MAX_ALBUM_COUNT} albums`,
    );
  }
}

async function notifyFriendsOfAlbum(context, album) {
  if (['public', 'friends'].includes(album.visibility)) await notifyAlbumCreated(context, album);
}

function writeAlbum(context, transaction, ownerId, input) {
  const { albumId, title, description, visibility, contributorMode, location } = input;
  const createdAt = Timestamp.now();
  transaction.create(getAlbumReference(context, albumId), {
    ownerId,
    title,
    description,
    visibility,
    contributorMode: contributorMode ?? (visibility === 'public' ? 'anyone' : 'members'),
    audience: getAlbumAudience({ id: albumId, ownerId, visibility }),
    ...(location ?? NO_LOCATION),
    memberCount: 1,
    isEdited: false,
    ...EMPTY_SUMMARY,
    createdAt,
    updatedAt: createdAt,
  });
  writeMembership(context, transaction, { albumId, userId: ownerId, role: 'owner' });
}

async function insertAlbum(context, ownerId, input, assertPrecondition) {
  const tombstone = await getTombstoneReference(context, input.albumId).get();
  if (tombstone.exists) throw createNotFoundError(`albums/${input.albumId}`);
  try {
    await context.firestore.runTransaction(async (transaction) => {
      await assertPrecondition?.(transaction);
      await assertBelowAlbumLimit(context, transaction, ownerId);
      writeAlbum(context, transaction, ownerId, input);
    });
  } catch (error) {
    // Concurrent uploads can name the same new album.
    if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}

/**
 * Leaves an existing album of `ownerId` unchanged, so that a retry is safe. The optional
 * `assertPrecondition(transaction)` throws to prevent the creation.
 */
export async function createAlbum(context, ownerId, input, { assertPrecondition } = {}) {
  const snapshot = await getAlbumReference(context, input.albumId).get();
  if (!snapshot.exists) await insertAlbum(context, ownerId, input, assertPrecondition);
  await notifyFriendsOfAlbum(context, await getEditableAlbum(context, ownerId, input.albumId));
}

function getVisibilityFields(album, visibility = album.visibility) {
  if (visibility === album.visibility) return {};
  return {
    visibility,
    audience: getAlbumAudience({ ...album, visibility }),
    ...EMPTY_SUMMARY,
  };
}

export async function updateAlbum(context, callerId, { albumId, visibility, location, ...fields }) {
  if (visibility) {
    await getEditableAlbum(context, callerId, albumId);
    // The task updates the feeds, and also the audiences if this process is killed.
    await scheduleRepair(context, 'albums.completeVisibilityChange', { albumId });
  }
  const updatedAlbum = await context.firestore.runTransaction(async (transaction) => {
    const album = await getEditableAlbum(context, callerId, albumId, transaction);
    const changes = {
      ...fields,
      ...(location === null ? NO_LOCATION : location),
      ...getVisibilityFields(album, visibility),
      isEdited: true,
      updatedAt: Timestamp.now(),
    };
    transaction.update(getAlbumReference(context, albumId), changes);
    return { ...album, ...changes };
  });
  if (!visibility) return;
  await syncAlbumPosts(context, albumId);
  await notifyFriendsOfAlbum(context, updatedAlbum);
}
