import { setTimeout } from 'node:timers/promises';

import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getDocument } from '../framework/documents.js';
import { decryptValue, encryptValue } from './encryption.js';
import { loadAdapter } from './loadAdapter.js';
import { replacePermanentError } from './networkErrors.js';
import { getTokenReference } from './references.js';
import { enqueueRevocation } from './revocation.js';

// Longer than a request can take, so only the lock of a crashed process expires.
const REFRESH_LOCK_MS = 60_000;
const LOCK_POLL_INTERVAL_MS = 250;

export function createTokenDocument(context, tokenRef, credentials) {
  const encryptedCredentials = encryptValue(context.config.tokenSecret, tokenRef, credentials);
  return { encryptedCredentials, lockedUntilMs: 0 };
}

async function readTokenDocument(context, tokenRef, transaction) {
  const document = await getDocument(getTokenReference(context, tokenRef), transaction);
  if (!document) throw new CodedError(ErrorCode.NETWORK_NOT_LINKED, `token ${tokenRef} is deleted`);
  const { encryptedCredentials, lockedUntilMs } = document;
  const credentials = decryptValue(context.config.tokenSecret, tokenRef, encryptedCredentials);
  if (!credentials) {
    const message = `token ${tokenRef} does not decrypt with config.tokenSecret`;
    throw new CodedError(ErrorCode.NETWORK_TOKEN_REVOKED, message);
  }
  return { credentials, isLocked: lockedUntilMs > Date.now() };
}

async function refreshAndUnlock(context, link, adapter, expiredCredentials) {
  const reference = getTokenReference(context, link.tokenRef);
  let credentials;
  try {
    credentials = await adapter
      .refreshCredentials(expiredCredentials)
      .catch(replacePermanentError(ErrorCode.NETWORK_TOKEN_REVOKED));
  } catch (error) {
    await reference.update({ lockedUntilMs: 0 });
    throw error;
  }

  const document = createTokenDocument(context, link.tokenRef, credentials);
  try {
    await reference.update(document);
  } catch (error) {
    const isUnlinked = !(await getDocument(reference));
    if (isUnlinked) await enqueueRevocation(context, link, document);
    throw error;
  }
  return credentials;
}

/** A refresh token works once, so one caller refreshes while the others wait for its result. */
async function getRefreshedCredentials(context, link, adapter, expiredCredentials) {
  while (true) {
    const { hasLock, newCredentials } = await context.firestore.runTransaction(
      async (transaction) => {
        const { tokenRef } = link;
        const { credentials, isLocked } = await readTokenDocument(context, tokenRef, transaction);
        if (credentials.accessToken !== expiredCredentials.accessToken) {
          return { newCredentials: credentials };
        }
        if (isLocked) return { hasLock: false };
        const lockedUntilMs = Date.now() + REFRESH_LOCK_MS;
        transaction.update(getTokenReference(context, tokenRef), { lockedUntilMs });
        return { hasLock: true };
      },
    );
    if (newCredentials) return newCredentials;
    if (hasLock) return refreshAndUnlock(context, link, adapter, expiredCredentials);
    await setTimeout(LOCK_POLL_INTERVAL_MS);
  }
}

/** Calls `run(adapter, credentials)`, and once more after a refresh if the token has expired. */
export async function runWithCredentials(context, link, run) {
  const adapter = await loadAdapter(context, link.network);
  const { credentials } = await readTokenDocument(context, link.tokenRef);
  try {
    return await run(adapter, credentials);
  } catch (error) {
    const isTokenError = error.errorCode === ErrorCode.NETWORK_TOKEN_REVOKED;
    if (!isTokenError || !adapter.refreshCredentials) throw error;
    return run(adapter, await getRefreshedCredentials(context, link, adapter, credentials));
  }
}
