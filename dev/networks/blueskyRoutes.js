import { createHash } from 'node:crypto';

import express from 'express';

import { applyFault, sendPostResponse } from './faults.js';
import { FAKE_APP_PASSWORD, FAKE_HOSTS } from './hosts.js';
import { findAccessToken, findRefreshToken, getBearerToken, issueToken } from './state.js';

const HANDLE_PATTERN = /^([a-z0-9-]+)\.bsky\.social$/;
const TID_PATTERN = /^[2-7a-j][2-7a-z]{12}$/;
const BASE_32_DIGITS = 'abcdefghijklmnopqrstuvwxyz234567';
const MAX_IMAGE_BYTES = 1_000_000;

const getDid = (username) => `did:plc:${username}`;

/** A CIDv1 of raw bytes: a 4-byte header and the SHA-256 digest, in base 32. */
function computeContentId(bytes) {
  const cid = [0x01, 0x55, 0x12, 0x20, ...createHash('sha256').update(bytes).digest()];
  const bits = cid.map((byte) => byte.toString(2).padStart(8, '0')).join('');
  return `b${`${bits}00`.replace(/.{5}/g, (group) => BASE_32_DIGITS[parseInt(group, 2)])}`;
}

function sendError(response, status, error, message) {
  response.status(status).json({ error, message });
}

/** A handle resolver, a PLC directory and a personal data server in one. */
export function createBlueskyRoutes(state) {
  function requireToken(findToken) {
    return (request, response, next) => {
      request.token = findToken(state, getBearerToken(request));
      if (!request.token) return sendError(response, 400, 'ExpiredToken', 'Token has expired');
      return applyFault(state, request.token.username, response, next);
    };
  }

  function sendNewSession(response, username) {
    const { accessToken, refreshToken } = issueToken(state, { username });
    const handle = `${username}.bsky.social`;
    response.json({
      did: getDid(username),
      handle,
      accessJwt: accessToken,
      refreshJwt: refreshToken,
    });
  }

  function resolveHandle({ query }, response) {
    const username = HANDLE_PATTERN.exec(query.handle)?.[1];
    if (username) response.json({ did: getDid(username) });
    else sendError(response, 400, 'InvalidRequest', 'Unable to resolve handle');
  }

  function sendDidDocument({ params }, response, next) {
    if (!params.did.startsWith('did:plc:')) return next();
    const serviceEndpoint = `https://${FAKE_HOSTS.bluesky[0]}`;
    const service = [{ id: '#atproto_pds', type: 'AtprotoPersonalDataServer', serviceEndpoint }];
    return response.json({ id: params.did, service });
  }

  function createSession({ body }, response) {
    const username = HANDLE_PATTERN.exec(body.identifier)?.[1];
    if (!username || body.password !== FAKE_APP_PASSWORD) {
      return sendError(response, 401, 'AuthenticationRequired', 'Invalid identifier or password');
    }
    return applyFault(state, username, response, () => sendNewSession(response, username));
  }

  function refreshSession({ token }, response) {
    token.isRefreshValid = false;
    sendNewSession(response, token.username);
  }

  // As on a real server, the access token stays valid until it expires.
  function deleteSession({ token }, response) {
    token.isRefreshValid = false;
    response.end();
  }

  function uploadBlob({ body, headers }, response) {
    const id = computeContentId(body);
    state.media.push({ id, imageBase64: body.toString('base64') });
    const mimeType = headers['content-type'];
    response.json({ blob: { $type: 'blob', ref: { $link: id }, mimeType, size: body.length } });
  }

  async function findRecordError({ collection, rkey, record }) {
    const { jsonToLex, lexicons } = await import('@atproto/api');
    if (!TID_PATTERN.test(rkey)) return 'Record key must be a TID';
    if (record.embed.images[0].image.size > MAX_IMAGE_BYTES) return 'This file is too large';
    return lexicons.validate(collection, jsonToLex(record)).error?.message;
  }

  async function putRecord({ body, token: { username } }, response) {
    const { repo, collection, rkey: id, record } = body;
    if (repo !== getDid(username)) return sendError(response, 401, 'AuthenticationRequired');
    const blobId = record.embed.images[0].image.ref.$link;
    const media = state.media.find((candidate) => candidate.id === blobId);
    const errorMessage = media ? await findRecordError(body) : 'Could not find blob';
    if (errorMessage) return sendError(response, 400, 'InvalidRequest', errorMessage);

    const post = {
      id,
      username,
      text: record.text,
      imageBase64: media.imageBase64,
      requestBody: body,
    };
    state.posts = [...state.posts.filter((other) => other.id !== id), post];
    const uri = `at://${repo}/${collection}/${id}`;
    return sendPostResponse(state, username, response, { uri, cid: blobId });
  }

  return express
    .Router()
    .get('/xrpc/com.atproto.identity.resolveHandle', resolveHandle)
    .post('/xrpc/com.atproto.server.createSession', createSession)
    .post('/xrpc/com.atproto.server.refreshSession', requireToken(findRefreshToken), refreshSession)
    .post('/xrpc/com.atproto.server.deleteSession', requireToken(findRefreshToken), deleteSession)
    .post('/xrpc/com.atproto.repo.uploadBlob', requireToken(findAccessToken), uploadBlob)
    .post('/xrpc/com.atproto.repo.putRecord', requireToken(findAccessToken), putRecord)
    .get('/:did', sendDidDocument);
}
