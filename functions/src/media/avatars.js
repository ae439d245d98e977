import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getAvatarKey } from '../../shared/mediaKeys.js';
import { getDocument } from '../framework/documents.js';
import { consumeRateLimit } from '../framework/rateLimiter.js';
import { idSchema } from '../framework/schemas.js';
import { getUploadExpiry, UPLOAD_RATE_LIMIT } from './uploadLimits.js';

/** The record lets cleanup find an avatar that was uploaded but never set on the profile. */
export function getAvatarUploadReference({ firestore }, avatarKey) {
  return firestore.doc(`avatarUploads/${avatarKey.replaceAll('/', '_')}`);
}

/** An existing key is left unchanged, because clients cache an avatar by its key. */
export async function storeAvatar(context, { ownerId, avatarKey }, bytes) {
  if (await context.blobStore.get(avatarKey)) return;
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, ownerId);
  const { encodeAvatar } = await import('./encodeImages.js');
  const avatar = await encodeAvatar(bytes);
  await getAvatarUploadReference(context, avatarKey).set({
    ownerId,
    avatarKey,
    expiresAt: getUploadExpiry(),
  });
  await context.blobStore.put(avatarKey, avatar);
}

export async function assertAvatarUploaded({ blobStore }, ownerId, avatarKey) {
  const avatarId = avatarKey.split('/').at(-1);
  if (!idSchema.safeParse(avatarId).success || avatarKey !== getAvatarKey(ownerId, avatarId)) {
    throw new CodedError(ErrorCode.NOT_OWNER, `avatarKey is not an avatar key of user ${ownerId}`);
  }
  if (!(await blobStore.get(avatarKey))) {
    throw new CodedError(ErrorCode.UPLOAD_MISSING, `nothing was uploaded to ${avatarKey}`);
  }
}

export async function isAvatarInUse({ firestore }, { ownerId, avatarKey }) {
  return (await getDocument(firestore.doc(`users/${ownerId}`)))?.avatarUrl === avatarKey;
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
