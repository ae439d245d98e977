import express from 'express';

import { countGraphemes } from '../../functions/shared/text.js';
import {
  applyFault,
  RATE_LIMIT_WINDOW_MS,
  sendPostResponse,
  sendRateLimitError,
} from './faults.js';
import { FAKE_HOSTS } from './hosts.js';
import { findAccessToken, getBearerToken } from './state.js';

const MAX_CHARACTER_COUNT = 500;
const LIMITS = {
  mastodon: {
    maxImageBytes: 16 * 1024 * 1024,
    maxImagePixels: 33_177_600,
    maxUploadsPerWindow: 30,
    countCharacters: (text) => countGraphemes(text.replace(/https?:\/\/\S+/g, 'x'.repeat(23))),
  },
  pixelfed: {
    maxImageBytes: 15_000 * 1024,
    maxImagePixels: 2_073_600,
    maxUploadsPerWindow: 1250,
    countCharacters: (text) => [...text].length,
  },
};

function sendError(response, status, error) {
  response.status(status).json({ error });
}

/** The part of the Mastodon REST API that the Mastodon and Pixelfed adapters call. */
export function createMastodonRoutes(network, state) {
  const [domain] = FAKE_HOSTS[network];
  const limits = LIMITS[network];

  function requireScope(scope) {
    return (request, response, next) => {
      const token = findAccessToken(state, getBearerToken(request));
      if (!token) return sendError(response, 401, 'The access token was revoked');
      if (!token.scope.split(' ').some((grantedScope) => scope.startsWith(grantedScope))) {
        return sendError(response, 403, 'This action is outside the authorized scopes');
      }
      request.username = token.username;
      return applyFault(state, token.username, response, next);
    };
  }

  function findUnattachedMedia(username, id) {
    const isAttached = state.posts.some(({ mediaId }) => mediaId === id);
    return (
      !isAttached && state.media.find((media) => media.id === id && media.username === username)
    );
  }

  function serializeStatus({ id, username, mediaId }) {
    return {
      id,
      url: `https://${domain}/@${username}/${id}`,
      media_attachments: [{ id: mediaId }],
    };
  }

  async function uploadMedia({ body, headers, username }, response) {
    const windowStartMs = Date.now() - RATE_LIMIT_WINDOW_MS;
    const isRecent = (media) => media.username === username && media.createdAtMs > windowStartMs;
    if (state.media.filter(isRecent).length >= limits.maxUploadsPerWindow) {
      return sendRateLimitError(response);
    }
    const file = (await new Response(body, { headers }).formData()).get('file');
    if (file?.type !== 'image/jpeg' || file.size > limits.maxImageBytes) {
      return sendError(response, 422, 'Validation failed: File is invalid');
    }
    const imageBase64 = Buffer.from(await file.arrayBuffer()).toString('base64');
    const id = String(state.media.length + 1);
    state.media.push({ id, username, imageBase64, isProcessed: false, createdAtMs: Date.now() });
    return response.status(202).json({ id, url: null });
  }

  // Processing ends after the first poll.
  function sendMedia({ params, username }, response) {
    const media = findUnattachedMedia(username, params.id);
    if (!media) return sendError(response, 404, 'Record not found');
    const url = media.isProcessed ? `https://${domain}/media/${media.id}` : null;
    media.isProcessed = true;
    return response.status(url ? 200 : 206).json({ id: media.id, url });
  }

  function createStatus({ body, headers, username }, response) {
    const idempotencyKey = headers['idempotency-key'] ?? null;
    let post = state.posts.find(
      (other) =>
        idempotencyKey && other.username === username && other.idempotencyKey === idempotencyKey,
    );
    if (!post) {
      const text = body.status ?? '';
      const media = findUnattachedMedia(username, body.media_ids?.[0]);
      if (!media?.isProcessed) return sendError(response, 422, 'Media is missing or processing');
      if (limits.countCharacters(text) > MAX_CHARACTER_COUNT) {
        return sendError(response, 422, 'Validation failed: Text character limit of 500 exceeded');
      }
      const { id: mediaId, imageBase64 } = media;
      const id = String(state.posts.length + 1);
      post = { id, username, text, mediaId, imageBase64, idempotencyKey, requestBody: body };
      state.posts.push(post);
    }
    return sendPostResponse(state, username, response, serializeStatus(post));
  }

  return express
    .Router()
    .get('/.well-known/webfinger', ({ hostname, path }, response) => {
      if (hostname === domain) response.sendStatus(400);
      else response.redirect(301, `https://${domain}${path}`);
    })
    .get('/api/v2/instance', ({ hostname }, response) => {
      if (hostname !== domain) return response.sendStatus(404);
      const configuration = {
        statuses: { max_characters: MAX_CHARACTER_COUNT },
        media_attachments: {
          image_size_limit: limits.maxImageBytes,
          image_matrix_limit: limits.maxImagePixels,
        },
      };
      return response.json({ domain, configuration });
    })
    .get(
      '/api/v1/accounts/verify_credentials',
      requireScope('read:accounts'),
      ({ username }, response) => {
        response.json({ id: username, username });
      },
    )
    .get('/api/v1/accounts/:id/statuses', requireScope('read:statuses'), ({ params }, response) => {
      const posts = state.posts.filter(({ username }) => username === params.id);
      response.json(posts.toReversed().map(serializeStatus));
    })
    .post('/api/v2/media', requireScope('write:media'), uploadMedia)
    .get('/api/v1/media/:id', requireScope('write:media'), sendMedia)
    .post('/api/v1/statuses', requireScope('write:statuses'), createStatus);
}
