import { FieldValue } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { initializeAccessGrants } from '../access/accessGrants.js';
import { getDocument } from '../framework/documents.js';
import { assertAvatarUploaded, deleteAvatar } from '../media/avatars.js';
import { createSearchTerms } from './searchTerms.js';

const DEFAULT_PRIVACY_SETTINGS = {
  profileVisibility: 'everyone',
  friendListVisibility: 'friends',
  autoAcceptFriends: false,
};

function getProfileRefs({ firestore }, userId) {
  return {
    userRef: firestore.doc(`users/${userId}`),
    summaryRef: firestore.doc(`userSummaries/${userId}`),
  };
}

/** Leaves an existing profile unchanged. The app calls it once the user has accepted the terms. */
export async function createProfile(context, userId, { displayName }) {
  const { userRef, summaryRef } = getProfileRefs(context, userId);
  const summary = { displayName, avatarUrl: null };

  await context.firestore.runTransaction(async (transaction) => {
    if (await getDocument(userRef, transaction)) return;
    transaction.set(userRef, {
      ...summary,
      ...DEFAULT_PRIVACY_SETTINGS,
      searchTerms: createSearchTerms(displayName),
      termsAcceptedAt: FieldValue.serverTimestamp(),
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.set(summaryRef, summary);
    initializeAccessGrants(context, transaction, userId);
  });
}

/** An absent field stays unchanged. An `avatarKey` of null removes the avatar. */
export async function updateProfile(context, userId, { displayName, avatarKey }) {
  const { userRef, summaryRef } = getProfileRefs(context, userId);
  if (avatarKey) await assertAvatarUploaded(context, userId, avatarKey);

  const replacedAvatarKey = await context.firestore.runTransaction(async (transaction) => {
    const user = await getDocument(userRef, transaction);
    if (!user) throw new CodedError(ErrorCode.NOT_FOUND, `user ${userId} has no profile`);

    const summary = {
      displayName: displayName ?? user.displayName,
      avatarUrl: avatarKey === undefined ? user.avatarUrl : avatarKey,
    };
    transaction.update(userRef, {
      ...summary,
      searchTerms: createSearchTerms(summary.displayName),
    });
    transaction.set(summaryRef, summary);
    return summary.avatarUrl === user.avatarUrl ? null : user.avatarUrl;
  });
  if (replacedAvatarKey) await deleteAvatar(context, replacedAvatarKey);
}

export async function deleteProfile(context, userId) {
  const { userRef, summaryRef } = getProfileRefs(context, userId);
  await context.firestore.batch().delete(userRef).delete(summaryRef).commit();
}
