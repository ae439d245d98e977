import { FieldValue } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { initializeAccessGrants } from '../access/accessGrants.js';
import { getDocument } from '../framework/documents.js';
import { getUserReference, getUserSummaryReference } from '../framework/references.js';
import { assertAvatarUploaded, deleteAvatar, writeAvatarUpload } from '../media/avatars.js';
import { createSearchTerms } from './searchTerms.js';

const DEFAULT_PRIVACY_SETTINGS = {
  profileVisibility: 'everyone',
  friendListVisibility: 'friends',
  autoAcceptFriends: false,
};

function getProfileReferences(context, userId) {
  return {
    userReference: getUserReference(context, userId),
    summaryReference: getUserSummaryReference(context, userId),
  };
}

/** Leaves an existing profile unchanged. The app calls it once the user has accepted the terms. */
export async function createProfile(context, userId, { displayName }) {
  const { userReference, summaryReference } = getProfileReferences(context, userId);
  const summary = { displayName, avatarUrl: null };

  await context.firestore.runTransaction(async (transaction) => {
    if (await getDocument(userReference, transaction)) return;
    transaction.set(userReference, {
      ...summary,
      ...DEFAULT_PRIVACY_SETTINGS,
      searchTerms: createSearchTerms(displayName),
      termsAcceptedAt: FieldValue.serverTimestamp(),
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.set(summaryReference, summary);
    initializeAccessGrants(context, transaction, userId);
  });
}

/** An absent field stays unchanged. An `avatarKey` of null removes the avatar. */
export async function updateProfile(context, userId, { displayName, avatarKey }) {
  const { userReference, summaryReference } = getProfileReferences(context, userId);
  if (avatarKey) await assertAvatarUploaded(context, userId, avatarKey);

  const replacedAvatarKey = await context.firestore.runTransaction(async (transaction) => {
    const user = await getDocument(userReference, transaction);
    if (!user) throw new CodedError(ErrorCode.NOT_FOUND, `user ${userId} has no profile`);

    const summary = {
      displayName: displayName ?? user.displayName,
      avatarUrl: avatarKey === undefined ? user.avatarUrl : avatarKey,
    };
    transaction.update(userReference, {
      ...summary,
      searchTerms: createSearchTerms(summary.displayName),
    });
    transaction.set(summaryReference, summary);
    if (!user.avatarUrl || user.avatarUrl === summary.avatarUrl) return null;
    // Cleanup deletes the replaced file if the deletion below fails.
    writeAvatarUpload(context, transaction, { ownerId: userId, avatarKey: user.avatarUrl });
    return user.avatarUrl;
  });
  if (replacedAvatarKey) await deleteAvatar(context, replacedAvatarKey);
}

export async function deleteProfile(context, userId) {
  const { userReference, summaryReference } = getProfileReferences(context, userId);
  await context.firestore.batch().delete(userReference).delete(summaryReference).commit();
}
