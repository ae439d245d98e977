import * as logger from 'firebase-functions/logger';

import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getDocument } from '../framework/documents.js';
import { getPostReference } from '../framework/references.js';
import { readPostImage } from '../media/postImages.js';
import { createCheckpoint } from './checkpoint.js';
import { runWithCredentials } from './credentials.js';
import { updateCrossPost } from './crossPosts.js';
import { markLinkRevoked } from './linkedNetworks.js';
import { isTemporaryError } from './networkErrors.js';
import { getCrossPostReference, getLinkReference } from './references.js';

const RETRY_DELAYS_SECONDS = [15, 60, 300, 1800];
const MAX_RETRY_DELAY_SECONDS = 3 * 3600;

function getRetryDelaySeconds(attemptIndex, { retryAtMs = 0 }) {
  const rateLimitSeconds = Math.ceil((retryAtMs - Date.now()) / 1000);
  const delaySeconds = Math.max(RETRY_DELAYS_SECONDS[attemptIndex], rateLimitSeconds);
  return Math.min(delaySeconds, MAX_RETRY_DELAY_SECONDS);
}

/** An adapter receives only the caption and the metadata-free image, never the location. */
async function publishPhoto(context, crossPost, link) {
  const { photoId, network } = crossPost;
  if (!link) throw new CodedError(ErrorCode.NETWORK_NOT_LINKED, `${network} is not linked`);
  const post = await getDocument(getPostReference(context, photoId));
  const jpegBytes = post && (await readPostImage(context, post));
  if (!jpegBytes) throw new CodedError(ErrorCode.POST_DELETED, `post ${photoId} was deleted`);

  return runWithCredentials(context, link, (adapter, credentials) =>
    adapter.publishPhoto(credentials, {
      caption: post.caption,
      jpegBytes,
      idempotencyKey: crossPost.id,
      checkpoint: createCheckpoint(context, crossPost, credentials),
    }),
  );
}

/** Makes one attempt. It can run more than once, and concurrently with another attempt. */
export async function sendCrossPost(context, { postId, network, attemptIndex }) {
  const reference = getCrossPostReference(context, postId, network);
  const crossPost = await getDocument(reference);
  if (crossPost?.status !== 'pending') return;
  const link = await getDocument(getLinkReference(context, crossPost.ownerId, network));

  try {
    const url = await publishPhoto(context, crossPost, link);
    const externalUrl = context.networkAccess.getBrowserUrl(url);
    await updateCrossPost(context, reference, { status: 'sent', externalUrl, error: null });
  } catch (error) {
    const errorCode = error.errorCode ?? ErrorCode.INTERNAL;
    if (errorCode === ErrorCode.INTERNAL) logger.error(`Cross-post ${reference.id} failed`, error);
    if (errorCode === ErrorCode.NETWORK_TOKEN_REVOKED) await markLinkRevoked(context, link);

    const shouldRetry = isTemporaryError(error) && attemptIndex < RETRY_DELAYS_SECONDS.length;
    const status = shouldRetry ? 'pending' : 'failed';
    await updateCrossPost(context, reference, { status, error: errorCode });
    if (!shouldRetry) return;
    await context.taskQueue.enqueue(
      'crossPosts.send',
      { postId, network, attemptIndex: attemptIndex + 1 },
      { delaySeconds: getRetryDelaySeconds(attemptIndex, error) },
    );
  }
}
