import { FieldValue } from 'firebase-admin/firestore';
import { getBaseAudienceKeys, getFriendIds } from '../../shared/audience.js';
import { getDocument } from '../framework/documents.js';

// `writer` is a batch or a transaction. Grants change by array transforms, which need no read, so
// concurrent changes to one user's grants do not abort each other.

// Keeps the document far below Firestore's size limit.
const MAX_HIDDEN_ITEM_COUNT = 1000;

const getGrantsReference = ({ firestore }, userId) => firestore.doc(`accessGrants/${userId}`);

/** `userId` is null for a signed-out reader. `transaction` is optional. */
export async function getAccessGrants(context, userId, transaction) {
  const grants = userId
    ? await getDocument(getGrantsReference(context, userId), transaction)
    : null;
  return {
    audienceKeys: grants?.audienceKeys ?? getBaseAudienceKeys(userId),
    hiddenUserIds: grants?.hiddenUserIds ?? [],
    hiddenItemIds: grants?.hiddenItemIds ?? [],
    feedExcludedIds: grants?.feedExcludedIds ?? [],
  };
}

export async function readFriendIds(context, userId) {
  return getFriendIds((await getAccessGrants(context, userId)).audienceKeys);
}

function mergeGrants(context, writer, userId, fields) {
  writer.set(getGrantsReference(context, userId), fields, { merge: true });
}

export function initializeAccessGrants(context, writer, userId) {
  mergeGrants(context, writer, userId, {
    audienceKeys: FieldValue.arrayUnion(...getBaseAudienceKeys(userId)),
    // Removing an absent value creates an empty array and leaves an existing one unchanged.
    hiddenUserIds: FieldValue.arrayRemove(userId),
    hiddenItemIds: FieldValue.arrayRemove(userId),
  });
}

export function grantAudienceKey(context, writer, userId, key) {
  mergeGrants(context, writer, userId, {
    audienceKeys: FieldValue.arrayUnion(...getBaseAudienceKeys(userId), key),
  });
}

export function revokeAudienceKey(context, writer, userId, key) {
  mergeGrants(context, writer, userId, { audienceKeys: FieldValue.arrayRemove(key) });
}

export function hideUser(context, writer, userId, hiddenUserId) {
  mergeGrants(context, writer, userId, { hiddenUserIds: FieldValue.arrayUnion(hiddenUserId) });
}

export function unhideUser(context, writer, userId, hiddenUserId) {
  mergeGrants(context, writer, userId, { hiddenUserIds: FieldValue.arrayRemove(hiddenUserId) });
}

export function hideItem(context, userId, itemId) {
  return context.firestore.runTransaction(async (transaction) => {
    const { hiddenItemIds } = await getAccessGrants(context, userId, transaction);
    // Unlike a merge, an update cannot recreate the grants of a deleted account.
    transaction.update(getGrantsReference(context, userId), {
      hiddenItemIds: [...new Set([...hiddenItemIds, itemId])].slice(-MAX_HIDDEN_ITEM_COUNT),
    });
  });
}

/** Copies the outcome of a friendship's feed rules, so that fan-out reads no friendship. */
export function setFeedExclusion(context, writer, { senderId, readerId, isExcluded }) {
  mergeGrants(context, writer, senderId, {
    feedExcludedIds: isExcluded
      ? FieldValue.arrayUnion(readerId)
      : FieldValue.arrayRemove(readerId),
  });
}

export async function deleteAccessGrants(context, userId) {
  await getGrantsReference(context, userId).delete();
}
