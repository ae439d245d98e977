import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_FRIEND_COUNT, MAX_FRIEND_REQUESTS_PER_HOUR } from '../../shared/limits.js';
import { readFriendIds } from '../access/accessGrants.js';
import { hasReachedLimit } from '../access/grantLimits.js';
import { assertNotBlocked } from '../access/readAccess.js';
import {
  deleteFriendNotifications,
  notifyFriendAccepted,
  notifyFriendRequest,
} from '../activity/notifications.js';
import { getDocument } from '../framework/documents.js';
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

function assertPendingRequest(friendship, { requesterId, addresseeId }) {
  if (friendship?.status !== 'pending' || friendship.requesterId !== requesterId) {
    throw new CodedError(
      ErrorCode.NOT_FOUND,
      `no pending request from ${requesterId} to ${addresseeId}`,
    );
  }
}

async function completeAcceptance(context, { requesterId, addresseeId }) {
  await context.runTask('feed.syncFriendship', { userId: requesterId, otherUserId: addresseeId });
  await notifyFriendAccepted(context, { requesterId, addresseeId });
}

/** Returns `{ requesterId, addresseeId, status }` of the resulting friendship. */
function storeRequest(context, request) {
  const { requesterId, addresseeId } = request;
  return context.firestore.runTransaction(async (transaction) => {
    const addressee = await getOtherUser(context, requesterId, addresseeId, transaction);
    await assertNotBlocked(context, requesterId, addresseeId, transaction);
    const friendship = await getDocument(
      getFriendshipReference(context, requesterId, addresseeId),
      transaction,
    );
    if (friendship?.status === 'accepted') return friendship;
    await assertBelowFriendLimit(context, transaction, request);

    const isCrossed = friendship?.status === 'pending' && friendship.requesterId === addresseeId;
    if (isCrossed) {
      writeFriendshipAcceptance(context, transaction, friendship);
      return { ...friendship, status: 'accepted' };
    }
    writePendingFriendship(context, transaction, request);
    if (!addressee.autoAcceptFriends) return { ...request, status: 'pending' };
    writeFriendshipAcceptance(context, transaction, request);
    return { ...request, status: 'accepted' };
  });
}

export async function sendRequest(context, requesterId, addresseeId) {
  const request = { requesterId, addresseeId };
  // `storeRequest` repeats these checks; here they keep a refused request out of the rate limit.
  await getOtherUser(context, requesterId, addresseeId);
  await assertNotBlocked(context, requesterId, addresseeId);
  const previous = await getDocument(getFriendshipReference(context, requesterId, addresseeId));
  const isRepeat = previous?.status === 'pending' && previous.requesterId === requesterId;
  if (isRepeat || previous?.status === 'accepted') return { status: previous.status };
  await consumeRateLimit(context, FRIEND_REQUEST_RATE_LIMIT, requesterId);

  const friendship = await storeRequest(context, request);
  if (friendship.status === 'accepted') await completeAcceptance(context, friendship);
  else await notifyFriendRequest(context, request);
  return { status: friendship.status };
}

/** Awaits `write(transaction, reference)` if `request` is still pending, and throws otherwise. */
function resolveRequest(context, request, write) {
  const reference = getFriendshipReference(context, request.requesterId, request.addresseeId);
  return context.firestore.runTransaction(async (transaction) => {
    assertPendingRequest(await getDocument(reference, transaction), request);
    await write(transaction, reference);
  });
}

export async function acceptRequest(context, addresseeId, requesterId) {
  const request = { requesterId, addresseeId };
  const friendship = await getDocument(getFriendshipReference(context, requesterId, addresseeId));
  if (friendship?.status === 'accepted') return;
  await resolveRequest(context, request, async (transaction) => {
    await assertBelowFriendLimit(context, transaction, request);
    writeFriendshipAcceptance(context, transaction, request);
  });
  await completeAcceptance(context, request);
}

export async function declineRequest(context, addresseeId, requesterId) {
  const request = { requesterId, addresseeId };
  await resolveRequest(context, request, (transaction, reference) =>
    transaction.update(reference, { status: 'declined' }),
  );
  await deleteFriendNotifications(context, request);
}

export async function cancelRequest(context, requesterId, addresseeId) {
  const request = { requesterId, addresseeId };
  await resolveRequest(context, request, (transaction, reference) => transaction.delete(reference));
  await deleteFriendNotifications(context, request);
}
