import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import { CodedError, ErrorCode } from '../../../shared/errorCodes.js';
import { fitCaption } from '../fitCaption.js';
import { fitImage } from '../fitImage.js';
import { createClients } from './clients.js';

const MEDIA_POLL_DELAYS_MS = [0, 250, 500, 1000, 2000, 4000, 8000];
const RECENT_STATUS_COUNT = 40;

// A server that does not report a limit is assumed to have Mastodon's default.
const limitsSchema = z.object({
  maxCharacterCount: z.number().positive().catch(500),
  maxByteCount: z.number().positive().catch(16_777_216),
  maxPixelCount: z.number().positive().catch(33_177_600),
});

async function fetchLimits(rest) {
  const { configuration } = await rest.v2.instance.fetch();
  return limitsSchema.parse({
    maxCharacterCount: configuration?.statuses?.maxCharacters,
    maxByteCount: configuration?.mediaAttachments?.imageSizeLimit,
    maxPixelCount: configuration?.mediaAttachments?.imageMatrixLimit,
  });
}

/** Returns null once the media is attached to a status or the server has deleted it. */
async function fetchUnattachedMedia(rest, mediaId) {
  try {
    return await rest.v1.media.$select(mediaId).fetch();
  } catch (error) {
    if (error.statusCode === 404) return null;
    throw error;
  }
}

async function findStatusWithMedia(rest, accountId, mediaId) {
  const statuses = await rest.v1.accounts
    .$select(accountId)
    .statuses.list({ onlyMedia: true, limit: RECENT_STATUS_COUNT });
  return statuses.find((status) => status.mediaAttachments.some(({ id }) => id === mediaId));
}

async function uploadMedia(rest, jpegBytes, limits) {
  const { bytes } = await fitImage(jpegBytes, limits);
  const file = new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
  const media = await rest.v2.media.create({ file, skipPolling: true });
  return z.string().min(1).max(255).parse(media.id);
}

async function waitUntilProcessed(rest, mediaId) {
  for (const delayMs of MEDIA_POLL_DELAYS_MS) {
    await setTimeout(delayMs);
    const media = await fetchUnattachedMedia(rest, mediaId);
    if (!media || media.url) return;
  }
  throw new CodedError(ErrorCode.NETWORK_UNAVAILABLE, `media ${mediaId} is still processing`);
}

/**
 * Publishes a photo at most once and returns the status's URL. Servers keep an idempotency key for
 * only an hour, so the checkpoint also holds the media id, which attaches to only one status.
 */
export async function publishStatus(dispatcher, credentials, photo, countCharacters) {
  const { rest } = createClients(dispatcher, credentials);
  const limits = await fetchLimits(rest);

  let mediaId = photo.checkpoint.getValue();
  if (mediaId && !(await fetchUnattachedMedia(rest, mediaId))) {
    const existingStatus = await findStatusWithMedia(rest, credentials.accountId, mediaId);
    if (existingStatus) return existingStatus.url;
    mediaId = null;
  }
  mediaId ??= await photo.checkpoint.saveValue(await uploadMedia(rest, photo.jpegBytes, limits));
  await waitUntilProcessed(rest, mediaId);

  const isWithinLimit = (text) => countCharacters(text) <= limits.maxCharacterCount;
  const status = await rest.v1.statuses.create(
    { status: fitCaption(photo.caption, isWithinLimit), mediaIds: [mediaId] },
    { requestInit: { headers: { 'Idempotency-Key': photo.idempotencyKey } } },
  );
  return z.string().max(2000).parse(status.url);
}
