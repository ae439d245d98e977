import { getDocument } from '../framework/documents.js';
import { decryptValue } from './encryption.js';
import { loadAdapter } from './loadAdapter.js';
import { isTemporaryError } from './networkErrors.js';
import { getLinkReference, getTokenReference } from './references.js';

/** Revokes in a task, which is retried while the network is down. The payload stays encrypted. */
export function enqueueRevocation(
  context,
  { userId, network, tokenRef },
  { encryptedCredentials },
) {
  const payload = { userId, network, tokenRef, encryptedCredentials };
  return context.taskQueue.enqueue('networks.revoke', payload);
}

async function findLinkedCredentials(context, userId, network) {
  const link = await getDocument(getLinkReference(context, userId, network));
  const token = link && (await getDocument(getTokenReference(context, link.tokenRef)));
  return token && decryptValue(context.config.tokenSecret, token.id, token.encryptedCredentials);
}

export async function revokeCredentials(
  context,
  { userId, network, tokenRef, encryptedCredentials },
) {
  const credentials = decryptValue(context.config.tokenSecret, tokenRef, encryptedCredentials);
  if (!credentials) return;
  // Mastodon issues the same token when the same account is linked again.
  const linkedCredentials = await findLinkedCredentials(context, userId, network);
  if (linkedCredentials?.accessToken === credentials.accessToken) return;

  const adapter = await loadAdapter(context, network);
  try {
    await adapter.revokeCredentials(credentials);
  } catch (error) {
    // A permanent error means that the network no longer accepts the credentials.
    if (isTemporaryError(error)) throw error;
  }
}
