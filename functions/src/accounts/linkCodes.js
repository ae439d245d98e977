import { createHash, randomBytes } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_SIGN_IN_LINKS_PER_HOUR } from '../../shared/limits.js';
import { deleteDocuments, getDocument, GrpcStatus, hasStatus } from '../framework/documents.js';
import { consumeRateLimit, deleteRateLimits, HOUR_MS } from '../framework/rateLimiter.js';

const CODE_BYTE_COUNT = 32;

function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

function getCodeReference({ firestore }, code) {
  return firestore.doc(`magicLinkCodes/${hashText(code)}`);
}

function createInvalidCodeError() {
  return new CodedError(ErrorCode.SIGN_IN_LINK_INVALID, 'code is unknown or already redeemed');
}

/**
 * Returns a random code, and stores `link` under the code's hash. `link` has an `email` and a
 * `purpose`; each purpose has its own rate limit.
 */
export async function createLinkCode(context, link, lifetimeMs) {
  const rateLimit = {
    name: `${link.purpose}Links`,
    maxCount: MAX_SIGN_IN_LINKS_PER_HOUR,
    windowMs: HOUR_MS,
    errorCode: ErrorCode.SIGN_IN_LINK_RATE_LIMIT,
  };
  await consumeRateLimit(context, rateLimit, hashText(link.email));

  const code = randomBytes(CODE_BYTE_COUNT).toString('hex');
  const expiresAt = Timestamp.fromMillis(Date.now() + lifetimeMs);
  await getCodeReference(context, code).create({ ...link, expiresAt });
  return code;
}

/** Returns the link that `code` was created with, without redeeming it. */
export async function getLink(context, code, purpose) {
  const link = await getDocument(getCodeReference(context, code));
  if (link?.purpose !== purpose) throw createInvalidCodeError();
  if (link.expiresAt.toMillis() <= Date.now()) {
    const expiryTime = link.expiresAt.toDate().toISOString();
    throw new CodedError(ErrorCode.SIGN_IN_LINK_EXPIRED, `code expired at ${expiryTime}`);
  }
  return link;
}

/** Of any number of concurrent calls with one `code`, exactly one succeeds. */
export async function consumeLinkCode(context, code) {
  try {
    await getCodeReference(context, code).delete({ exists: true });
  } catch (error) {
    throw hasStatus(error, GrpcStatus.NOT_FOUND) ? createInvalidCodeError() : error;
  }
}

export async function deleteLinkCodes(context, email) {
  await deleteDocuments(context.firestore.collection('magicLinkCodes').where('email', '==', email));
  await deleteRateLimits(context, hashText(email));
}
