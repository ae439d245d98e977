import { Timestamp } from 'firebase-admin/firestore';
import { hideUser, unhideUser } from '../access/accessGrants.js';
import { getDocument } from '../framework/documents.js';
import { commitWithFollowUp } from '../framework/followUps.js';
import { getFriendshipReference, writeFriendshipDeletion } from './friendshipDocuments.js';
import { getOtherUser } from './otherUser.js';

function getBlockReference({ firestore }, blockerId, blockedUserId) {
  return firestore.doc(`users/${blockerId}/blocks/${blockedUserId}`);
}

export async function blockUser(context, blockerId, blockedUserId) {
  await getOtherUser(context, blockerId, blockedUserId);
  const payload = { blockerId, blockedUserId };
  await commitWithFollowUp(context, 'friendships.completeBlock', payload, async (transaction) => {
    await getOtherUser(context, blockerId, blockedUserId, transaction);
    const friendship = await getDocument(
      getFriendshipReference(context, blockerId, blockedUserId),
      transaction,
    );
    if (friendship) writeFriendshipDeletion(context, transaction, friendship);
    transaction.set(getBlockReference(context, blockerId, blockedUserId), {
      blockedUserId,
      createdAt: Timestamp.now(),
    });
    hideUser(context, transaction, blockerId, blockedUserId);
    hideUser(context, transaction, blockedUserId, blockerId);
  });
}

/** The users stay hidden from each other if the other user has a block of their own. */
export async function unblockUser(context, blockerId, blockedUserId) {
  const reference = getBlockReference(context, blockerId, blockedUserId);
  const reverseReference = getBlockReference(context, blockedUserId, blockerId);
  await context.firestore.runTransaction(async (transaction) => {
    const [block, reverseBlock] = await transaction.getAll(reference, reverseReference);
    if (!block.exists) return;
    transaction.delete(reference);
    if (reverseBlock.exists) return;
    unhideUser(context, transaction, blockerId, blockedUserId);
    unhideUser(context, transaction, blockedUserId, blockerId);
  });
}

export async function hasBlocked(context, blockerId, blockedUserId) {
  return (await getBlockReference(context, blockerId, blockedUserId).get()).exists;
}
