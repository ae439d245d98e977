import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { NETWORK_IDS } from '../../shared/networks.js';
import { getDocument } from '../framework/documents.js';
import { getUserReference } from '../framework/references.js';
import { createTokenDocument } from './credentials.js';
import { getLinkReference, getLinkRequestReference, getTokenReference } from './references.js';
import { enqueueRevocation } from './revocation.js';

/** Replaces the link with `newLink`, or deletes it if that is null, and revokes the previous token. */
async function replaceLink(context, userId, network, newLink) {
  const previous = await context.firestore.runTransaction(async (transaction) => {
    const reference = getLinkReference(context, userId, network);
    const link = await getDocument(reference, transaction);
    const token =
      link && (await getDocument(getTokenReference(context, link.tokenRef), transaction));

    if (link) transaction.delete(getTokenReference(context, link.tokenRef));
    if (newLink) {
      transaction.set(getTokenReference(context, newLink.link.tokenRef), newLink.token);
      transaction.set(reference, newLink.link);
    } else if (link) {
      transaction.delete(reference);
    }
    return { link, token };
  });
  if (previous.token) await enqueueRevocation(context, previous.link, previous.token);
}

export async function unlinkNetwork(context, userId, network) {
  await getLinkRequestReference(context, userId, network).delete();
  await replaceLink(context, userId, network, null);
}

export async function unlinkAllNetworks(context, userId) {
  await Promise.all(NETWORK_IDS.map((network) => unlinkNetwork(context, userId, network)));
}

export async function linkNetwork(context, userId, network, { accountName, credentials }) {
  const tokenRef = randomUUID();
  const linkedAt = FieldValue.serverTimestamp();
  await replaceLink(context, userId, network, {
    link: { userId, network, accountName, tokenRef, isRevoked: false, linkedAt },
    token: createTokenDocument(context, tokenRef, credentials),
  });

  // The account can have been deleted while the network was responding.
  if (!(await getDocument(getUserReference(context, userId)))) {
    await unlinkNetwork(context, userId, network);
    throw new CodedError(ErrorCode.ACCOUNT_UNAVAILABLE, `user ${userId} has no profile`);
  }
  return { accountName };
}

/** Makes the app offer "Link again", unless the user has replaced `link` in the meantime. */
export function markLinkRevoked(context, link) {
  const reference = getLinkReference(context, link.userId, link.network);
  return context.firestore.runTransaction(async (transaction) => {
    const currentLink = await getDocument(reference, transaction);
    if (currentLink?.tokenRef === link.tokenRef) transaction.update(reference, { isRevoked: true });
  });
}
