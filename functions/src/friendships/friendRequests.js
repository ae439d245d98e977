import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_FRIEND_COUNT, MAX_FRIEND_REQUESTS_PER_HOUR } from '../../shared/limits.js';
import { readFriendIds } from '../access/accessGrants.js';
import { hasReachedLimit } from '../access/grantLimits.js';
import { assertNotBlocked } from '../access/readAccess.js';
import {
  deleteFriendNotifications,
  writeRequestNotification,
} from '../activity/friendNotifications.js';
import { getDocument } from '../framework/documents.js';
import { commitWithFollowUp, scheduleRepair } from '../framework/followUps.js';
import { consumeRateLimit, HOUR_MS } from '../framework/rateLimiter.js';
import {
  getFriendshipReference,
  writeFriendshipAcceptance,
  writePendingFriendship,
} from './friendshipDocuments.js';
import { getOtherUser } from './otherUser.js';

export const FRIEND_REQUEST_RATE_LIMIT = {
  name: 'friendRequests',
  maxCount: MAX_FRIEND_REQUESTS_PER_HOUR,
  windowMs: HOUR_MS,
  errorCode: ErrorCode.FRIEND_REQUEST_RATE_LIMIT,
};

async function assertBelowFriendLimit(context, transaction, { requesterId, addresseeId }) {
  for (const userId of [requesterId, addresseeId]) {
    const readCount = async () => (await readFriendIds(context, userId)).length;
    const limit = { userId, maxCount: MAX_FRIEND_COUNT, readCount };
    if (await hasReachedLimit(context, transaction, limit)) {
      throw new CodedError(
        ErrorCode.FRIEND_LIMIT,
        `user ${userId} has the maximum of ${MAX_FRIEND_COUNT} friends`,
      );
    }
  }
}

function isPendingFrom(friendship, requesterId) {
  return friendship?.status === 'pending' && friendship.requesterId === requesterId;
}

function assertPendingRequest(friendship, { requesterId, addresseeId }) {
  if (!isPendingFrom(friendship, requesterId)) {
    throw new CodedError(
      ErrorCode.NOT_FOUND,
      `no pending request from ${requesterId} to ${addresseeId}`,
    );
  }
}

/** Returns the status of the resulting friendship. */
function storeRequest(context, request) {
  const { requesterId, addresseeId } = request;
  return context.firestore.runTransaction(async (transaction) => {
    const addressee = await getOtherUser(context, requesterId, addresseeId, transaction);
    await assertNotBlocked(context, requesterId, addresseeId, transaction);
    const friendship = await getDocument(
      getFriendshipReference(context, requesterId, addresseeId),
      transaction,
    );
    if (friendship?.status === 'accepted') return 'accepted';
    await assertBelowFriendLimit(context, transaction, request);

    if (isPendingFrom(friendship, addresseeId)) {
      writeFriendshipAcceptance(context, transaction, friendship);
      return 'accepted';
    }
    writePendingFriendship(context, transaction, request);
    if (addressee.autoAcceptFriends) {
      writeFriendshipAcceptance(context, transaction, { ...request, isAutoAccepted: true });
      return 'accepted';
    }
    writeRequestNotification(context, transaction, request);
    return 'pending';
  });
}

export async function sendRequest(context, requesterId, addresseeId) {
  // `storeRequest` repeats these checks; here they keep a refused request out of the rate limit.
  const addressee = await getOtherUser(context, requesterId, addresseeId);
  await assertNotBlocked(context, requesterId, addresseeId);
  const friendship = await getDocument(getFriendshipReference(context, requesterId, addresseeId));
  if (friendship?.status === 'accepted' || isPendingFrom(friendship, requesterId)) {
    return { status: friendship.status };
  }
  await consumeRateLimit(context, FRIEND_REQUEST_RATE_LIMIT, requesterId);

  const payload = { userId: requesterId, otherUserId: addresseeId };
  if (addressee.autoAcceptFriends || isPendingFrom(friendship, addresseeId)) {
    await scheduleRepair(context, 'feed.syncFriendship', payload);
  }
  const status = await storeRequest(context, { requesterId, addresseeId });
  if (status === 'accepted') await context.runTask('feed.syncFriendship', payload);
  return { status };
}

export async function acceptRequest(context, addresseeId, requesterId) {
  const request = { requesterId, addresseeId };
  const reference = getFriendshipReference(context, requesterId, addresseeId);
  const friendship = await getDocument(reference);
  if (friendship?.status === 'accepted') return;
  assertPendingRequest(friendship, request);

  const payload = { userId: requesterId, otherUserId: addresseeId };
  await commitWithFollowUp(context, 'feed.syncFriendship', payload, async (transaction) => {
    assertPendingRequest(await getDocument(reference, transaction), request);
    await assertBelowFriendLimit(context, transaction, request);
    writeFriendshipAcceptance(context, transaction, request);
  });
}

/** Calls `writeResult(transaction, reference)` if `request` is pending, and throws otherwise. */
function closeRequest(context, request, writeResult) {
  const reference = getFriendshipReference(context, request.requesterId, request.addresseeId);
  return context.firestore.runTransaction(async (transaction) => {
    assertPendingRequest(await getDocument(reference, transaction), request);
    writeResult(transaction, reference);
    deleteFriendNotifications(context, transaction, request);
  });
}

export function declineRequest(context, addresseeId, requesterId) {
  return closeRequest(context, { requesterId, addresseeId }, (transaction, reference) =>
    transaction.update(reference, { status: 'declined' }),
  );
}

export function cancelRequest(context, requesterId, addresseeId) {
  return closeRequest(context, { requesterId, addresseeId }, (transaction, reference) =>
    transaction.delete(reference),
  );
}
