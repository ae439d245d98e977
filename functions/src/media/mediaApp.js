import express from 'express';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { ID_PATTERN } from '../../shared/ids.js';
import { getAvatarKey } from '../../shared/mediaKeys.js';
import { createNotFoundError, findReadablePost } from '../access/readAccess.js';
import { getActiveAccount, readIdToken } from '../framework/authentication.js';
import { sendError } from '../framework/errors.js';
import { removeUnusedAvatar, storeAvatar } from './avatars.js';
import { readPostImage, RENDITIONS } from './postImages.js';
import { removeUnusedUpload, storePostUpload } from './postUploads.js';

const POST_PATH = new RegExp(`^/posts/(?<ownerId>${ID_PATTERN})/(?<postId>${ID_PATTERN})$`);
const AVATAR_PATH = new RegExp(`^/avatars/(?<ownerId>${ID_PATTERN})/(?<avatarId>${ID_PATTERN})$`);

const getBody = (request) => request.rawBody ?? Buffer.alloc(0);

function getAvatarTarget({ params: { ownerId, avatarId } }) {
  return { ownerId, avatarKey: getAvatarKey(ownerId, avatarId) };
}

async function getRequestedPost(context, request) {
  const token = await readIdToken(context, request);
  const post = await findReadablePost(context, token?.uid ?? null, request.params.postId);
  if (post?.ownerId === request.params.ownerId) return post;
  if (!token && request.get('Authorization')) {
    throw new CodedError(ErrorCode.UNAUTHENTICATED, 'ID token is invalid or expired');
  }
  throw createNotFoundError('key');
}

async function sendPostImage(context, request, response) {
  const { rendition = 'original' } = request.query;
  if (!RENDITIONS.includes(rendition)) {
    throw new CodedError(
      ErrorCode.INVALID_ARGUMENT,
      `rendition must be one of ${RENDITIONS.join(', ')}`,
    );
  }
  const post = await getRequestedPost(context, request);

  // `no-cache` makes an HTTP cache repeat the access check; the ETag saves the transfer.
  response.set({
    'Cache-Control': 'private, no-cache',
    ETag: `"${post.createdAt.toMillis()}-${rendition}"`,
  });
  if (request.fresh) {
    response.sendStatus(304);
    return;
  }
  const bytes = await readPostImage(context, post, rendition);
  if (!bytes) throw createNotFoundError('key');
  response.type(rendition === 'original' ? 'image/jpeg' : 'image/webp').send(bytes);
}

async function sendAvatar({ blobStore }, request, response) {
  const bytes = await blobStore.get(getAvatarTarget(request).avatarKey);
  if (!bytes) throw createNotFoundError('key');
  response.set('Cache-Control', 'private, max-age=86400, immutable').type('image/jpeg').send(bytes);
}

/** Returns the express app of the `media` function. */
export function createMediaApp(context) {
  /** Returns a handler that awaits `write(request)` if the key in the path is the caller's. */
  const createWriteHandler = (write) => async (request, response) => {
    const { user } = await getActiveAccount(context, await readIdToken(context, request));
    if (request.params.ownerId !== user.uid) {
      throw new CodedError(ErrorCode.NOT_OWNER, `key does not belong to user ${user.uid}`);
    }
    await write(request);
    response.json({});
  };

  const app = express().disable('x-powered-by').disable('etag');
  app
    .route(POST_PATH)
    .get((request, response) => sendPostImage(context, request, response))
    .put(
      createWriteHandler((request) => storePostUpload(context, request.params, getBody(request))),
    )
    .delete(createWriteHandler((request) => removeUnusedUpload(context, request.params)));
  app
    .route(AVATAR_PATH)
    .get((request, response) => sendAvatar(context, request, response))
    .put(
      createWriteHandler((request) =>
        storeAvatar(context, getAvatarTarget(request), getBody(request)),
      ),
    )
    .delete(createWriteHandler((request) => removeUnusedAvatar(context, getAvatarTarget(request))));
  app.use((request, response) => sendError(response, createNotFoundError('key')));
  app.use((error, request, response, next) =>
    response.headersSent ? next(error) : sendError(response, error),
  );
  return app;
}
