import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { findLogin } from '../accounts/logins.js';
import { getUserReference } from './references.js';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the decoded ID token of the `Authorization` header, or null if absent or invalid. */
export async function readIdToken({ auth }, request) {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!idToken) return null;
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    if (INVALID_TOKEN_CODES.includes(error.code)) return null;
    throw error;
  }
}

/**
 * Returns the account of a decoded `token`, or null if it is revoked, disabled, deleted or being
 * deleted. A token's signature stays valid for up to an hour after any of these. An account
 * without a profile has not accepted the terms, and is not active either.
 */
export async function findActiveAccount(context, token, options = {}) {
  if (!token) return null;
  const [user, profile] = await Promise.all([
    findLogin(context, { uid: token.uid }),
    getUserReference(context, token.uid).get(),
  ]);
  if (!user || user.disabled) return null;
  const authTimeMs = token.auth_time * 1000;
  if (authTimeMs < Date.parse(user.tokensValidAfterTime)) return null;
  if (user.customClaims?.isDeleting && !options.allowsDeletingAccount) return null;
  if (!profile.exists && !options.allowsMissingProfile) return null;
  return { user, authTimeMs };
}

export async function getActiveAccount(context, token, options) {
  if (!token) throw new CodedError(ErrorCode.UNAUTHENTICATED, 'request has no valid ID token');
  const account = await findActiveAccount(context, token, options);
  if (!account) {
    throw new CodedError(
      ErrorCode.ACCOUNT_UNAVAILABLE,
      `account ${token.uid} is revoked, disabled, deleted or without a profile`,
    );
  }
  return account;
}
