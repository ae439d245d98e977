import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { isValidId } from '../../shared/ids.js';
import { getAvatarKey } from '../../shared/mediaKeys.js';
import { getDocument } from '../framework/documents.js';
import { consumeRateLimit } from '../framework/rateLimiter.js';
import { getUserReference } from '../framework/references.js';
import { getUploadExpiry, UPLOAD_RATE_LIMIT } from './uploadLimits.js';

export function getAvatarUploadReference({ firestore }, avatarKey) {
  return firestore.doc(`avatarUploads/${avatarKey.replaceAll('/', '_')}`);
}

/** The record lets cleanup find a file that no profile uses. `writer` is a batch or transaction. */
export function writeAvatarUpload(context, writer, { ownerId, avatarKey }) {
  const fields = { ownerId, avatarKey, expiresAt: getUploadExpiry() };
  writer.set(getAvatarUploadReference(context, avatarKey), fields);
}

/** An existing key is left unchanged, because clients cache an avatar by its key. */
export async function storeAvatar(context, { ownerId, avatarKey }, bytes) {
  if (await context.blobStore.get(avatarKey)) return;
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, ownerId);
  const { encodeAvatar } = await import('./encodeImages.js');
  const avatar = await encodeAvatar(bytes);
  const batch = context.firestore.batch();
  writeAvatarUpload(context, batch, { ownerId, avatarKey });
  await batch.commit();
  await context.blobStore.put(avatarKey, avatar);
}

export async function assertAvatarUploaded({ blobStore }, ownerId, avatarKey) {
  const avatarId = avatarKey.split('/').at(-1);
  if (!isValidId(avatarId) || avatarKey !== getAvatarKey(ownerId, avatarId)) {
    throw new CodedError(ErrorCode.NOT_OWNER, `avatarKey is not an avatar key of user ${ownerId}`);
  }
  if (!(await blobStore.get(avatarKey))) {
    throw new CodedError(ErrorCode.UPLOAD_MISSING, `nothing was uploaded to ${avatarKey}`);
  }
}

export async function isAvatarInUse(context, { ownerId, avatarKey }) {
  return (await getDocument(getUserReference(context, ownerId)))?.avatarUrl === avatarKey;
}

export async function deleteAvatar(context, avatarKey) {
  await context.blobStore.remove(avatarKey);
  await getAvatarUploadReference(context, avatarKey).delete();
}

export async function removeUnusedAvatar(context, { ownerId, avatarKey }) {
  if (await isAvatarInUse(context, { ownerId, avatarKey })) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, `key is in use by profile ${ownerId}`);
  }
  await deleteAvatar(context, avatarKey);
}
