import { createHash, randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { createOAuthState } from '../../shared/networks.js';
import { getDocument } from '../framework/documents.js';
import { consumeRateLimit, HOUR_MS } from '../framework/rateLimiter.js';
import { decryptValue, encryptValue } from './encryption.js';
import { linkNetwork } from './linkedNetworks.js';
import { loadAdapter } from './loadAdapter.js';
import { replacePermanentError } from './networkErrors.js';
import { getAppReference, getLinkRequestReference } from './references.js';

const LINK_REQUEST_LIFETIME_MS = HOUR_MS / 4;
// Mastodon allows 5 registrations per 10 minutes, so a registration is reused. It expires because
// a server can delete it without notice.
const APP_LIFETIME_MS = 24 * HOUR_MS;
const LINK_RATE_LIMIT = {
  name: 'networkLinks',
  maxCount: 30,
  windowMs: HOUR_MS,
  errorCode: ErrorCode.TOO_MANY_ATTEMPTS,
};

function writeExpiringValue(context, reference, value, lifetimeMs) {
  return reference.set({
    encryptedValue: encryptValue(context.config.tokenSecret, reference.id, value),
    expiresAt: Timestamp.fromMillis(Date.now() + lifetimeMs),
  });
}

async function readExpiringValue(context, reference, transaction) {
  const document = await getDocument(reference, transaction);
  if (!document || document.expiresAt.toMillis() <= Date.now()) return null;
  return decryptValue(context.config.tokenSecret, reference.id, document.encryptedValue);
}

async function getRegisteredApp(context, adapter, network, host) {
  const reference = getAppReference(context, network, host);
  const storedApp = await readExpiringValue(context, reference);
  if (storedApp) return storedApp;

  const app = await adapter.registerApp({ host, website: context.config.webUrl }).catch((error) => {
    if (error.errorCode === ErrorCode.NETWORK_RATE_LIMIT) throw error;
    throw new CodedError(ErrorCode.NETWORK_SERVER_INVALID, `server ${host}: ${error.message}`);
  });
  await writeExpiringValue(context, reference, app, APP_LIFETIME_MS);
  return app;
}

/** Starts OAuth with PKCE. A user has one request per network; a new one replaces it. */
export async function startOAuthLink(context, userId, { network, server }) {
  await consumeRateLimit(context, LINK_RATE_LIMIT, userId);
  const adapter = await loadAdapter(context, network);
  const app = await getRegisteredApp(context, adapter, network, server);

  const state = createOAuthState(network, randomBytes(32).toString('base64url'));
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const reference = getLinkRequestReference(context, userId, network);
  const request = { app, state, codeVerifier };
  await writeExpiringValue(context, reference, request, LINK_REQUEST_LIFETIME_MS);

  const url = await adapter.getAuthorizationUrl(app, { state, codeChallenge });
  return { authorizationUrl: context.networkAccess.getBrowserUrl(url) };
}

/** The request is read by the caller's id, so another user's `state` never matches. */
export async function finishOAuthLink(context, userId, { network, state, code }) {
  const reference = getLinkRequestReference(context, userId, network);
  const { app, codeVerifier } = await context.firestore.runTransaction(async (transaction) => {
    const request = await readExpiringValue(context, reference, transaction);
    if (request?.state !== state) {
      throw new CodedError(ErrorCode.NETWORK_LINK_EXPIRED, 'state is unknown, used or expired');
    }
    transaction.delete(reference);
    return request;
  });

  const adapter = await loadAdapter(context, network);
  const account = await adapter
    .exchangeCode(app, { code, codeVerifier })
    .catch(replacePermanentError(ErrorCode.NETWORK_LINK_EXPIRED));
  return linkNetwork(context, userId, network, account);
}

export async function linkWithAppPassword(context, userId, { network, handle, appPassword }) {
  await consumeRateLimit(context, LINK_RATE_LIMIT, userId);
  const adapter = await loadAdapter(context, network);
  const account = await adapter
    .exchangeAppPassword({ handle, appPassword })
    .catch(replacePermanentError(ErrorCode.NETWORK_CREDENTIALS_INVALID));
  return linkNetwork(context, userId, network, account);
}
