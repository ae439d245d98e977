import { createHash } from 'node:crypto';

import express from 'express';

import { applyFault } from './faults.js';
import { renderPage } from './renderPage.js';
import {
  createSecret,
  findAccessToken,
  findRefreshToken,
  issueToken,
  revokeToken,
} from './state.js';

/** App registration and the OAuth authorization code flow of Mastodon and Pixelfed. */
export function createOAuthRoutes(network, state) {
  const isMastodon = network === 'mastodon';
  const findApp = (clientId) => state.apps.find((app) => app.client_id === clientId);

  function registerApp({ body }, response) {
    if (!body?.client_name || !body.redirect_uris) {
      return response.status(422).json({ error: 'Validation failed' });
    }
    state.apps.push({
      ...body,
      client_id: String(state.apps.length + 1),
      client_secret: createSecret(),
    });
    return response.json(state.apps.at(-1));
  }

  function validateAuthorizationRequest({ query }, response, next) {
    const app = findApp(query.client_id);
    const isValid =
      app?.redirect_uris === query.redirect_uri &&
      app?.scopes === query.scope &&
      (isMastodon || !query.scope?.includes(':')) &&
      query.response_type === 'code' &&
      query.code_challenge_method === 'S256';
    if (isValid) next();
    else response.status(400).json({ error: 'invalid_request' });
  }

  function completeAuthorization({ query, body }, response) {
    const parameters = new URLSearchParams({ state: query.state });
    if (body.decision === 'approve') {
      parameters.set('code', createSecret());
      state.codes.push({ ...query, code: parameters.get('code'), username: body.username });
    } else {
      parameters.set('error', 'access_denied');
    }
    const redirectUrl = `${query.redirect_uri}?${parameters}`;
    response.location(redirectUrl).send(renderPage(network, { redirectUrl }));
  }

  function authenticateApp({ body }, response, next) {
    if (body?.client_secret && findApp(body.client_id)?.client_secret === body.client_secret)
      next();
    else response.status(401).json({ error: 'invalid_client' });
  }

  function redeemCode({ code, code_verifier: codeVerifier = '', client_id: clientId, ...body }) {
    const grant = state.codes.find((candidate) => candidate.code === code);
    state.codes = state.codes.filter((candidate) => candidate !== grant);
    const isValid =
      grant?.client_id === clientId &&
      grant.redirect_uri === body.redirect_uri &&
      grant.code_challenge === createHash('sha256').update(codeVerifier).digest('base64url');
    if (!isValid) return null;

    const { username, scope } = grant;
    const existingToken = state.tokens.find(
      (token) => token.isAccessValid && token.username === username && token.clientId === clientId,
    );
    return (isMastodon && existingToken) || issueToken(state, { username, scope, clientId });
  }

  function redeemRefreshToken(body) {
    const token = !isMastodon && findRefreshToken(state, body.refresh_token);
    if (!token) return null;
    revokeToken(token);
    return issueToken(state, token);
  }

  function sendToken({ body }, response) {
    const redeemGrant = { authorization_code: redeemCode, refresh_token: redeemRefreshToken };
    const token = redeemGrant[body.grant_type]?.(body);
    if (!token) return response.status(400).json({ error: 'invalid_grant' });
    return response.json({
      token_type: 'Bearer',
      access_token: token.accessToken,
      refresh_token: isMastodon ? undefined : token.refreshToken,
    });
  }

  function revokeAccessToken({ body }, response) {
    if (!isMastodon) return response.status(404).json({ error: 'Not found' });
    const token = findAccessToken(state, body.token);
    if (!token) return response.json({});
    return applyFault(state, token.username, response, () => {
      revokeToken(token);
      response.json({});
    });
  }

  return express
    .Router()
    .post('/api/v1/apps', registerApp)
    .get('/oauth/authorize', validateAuthorizationRequest, ({ query }, response) => {
      response.send(renderPage(network, { scope: query.scope }));
    })
    .post('/oauth/authorize', validateAuthorizationRequest, completeAuthorization)
    .post('/oauth/token', authenticateApp, sendToken)
    .post('/oauth/revoke', authenticateApp, revokeAccessToken)
    .get('/redirect.js', (request, response) => {
      response.sendFile('redirect.js', { root: import.meta.dirname });
    });
}
