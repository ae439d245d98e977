import {
  createUserWithEmailAndPassword,
  reload,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { normalizeEmail } from '../../functions/shared/accounts.js';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { subscribeToSession } from './authSession.js';

const AUTH_ERROR_CODES = {
  'auth/email-already-in-use': ErrorCode.EMAIL_IN_USE,
  'auth/invalid-credential': ErrorCode.INVALID_CREDENTIALS,
  'auth/invalid-email': ErrorCode.INVALID_EMAIL,
  'auth/network-request-failed': ErrorCode.NETWORK,
  'auth/password-does-not-meet-requirements': ErrorCode.WEAK_PASSWORD,
  'auth/requires-recent-login': ErrorCode.RECENT_SIGN_IN_REQUIRED,
  'auth/too-many-requests': ErrorCode.TOO_MANY_ATTEMPTS,
  'auth/user-disabled': ErrorCode.ACCOUNT_DISABLED,
  'auth/user-not-found': ErrorCode.INVALID_CREDENTIALS,
  'auth/user-token-expired': ErrorCode.UNAUTHENTICATED,
  'auth/weak-password': ErrorCode.WEAK_PASSWORD,
  'auth/wrong-password': ErrorCode.INVALID_CREDENTIALS,
};

function throwCodedError(cause) {
  throw new CodedError(AUTH_ERROR_CODES[cause.code] ?? ErrorCode.INTERNAL, cause.message, {
    cause,
  });
}

async function getCurrentUser(auth) {
  await auth.authStateReady();
  return auth.currentUser;
}

/** Resolves to null when signed out. `isFresh` replaces a token that has not expired yet. */
export async function getIdToken(auth, { isFresh = false } = {}) {
  const user = await getCurrentUser(auth);
  return user && user.getIdToken(isFresh).catch(throwCodedError);
}

export function createAuthApi({ auth, authStorage, callAction }) {
  /** Resolves to the user's id. */
  async function signIn({ email, password }) {
    const { user } = await signInWithEmailAndPassword(auth, normalizeEmail(email), password).catch(
      throwCodedError,
    );
    return user.uid;
  }

  return {
    signIn,
    signOut: () => signOut(auth),
    subscribeToSession: (listener) => subscribeToSession({ auth, authStorage }, listener),
    getIdToken: (options) => getIdToken(auth, options),

    async register({ email, password }) {
      await createUserWithEmailAndPassword(auth, normalizeEmail(email), password).catch(
        throwCodedError,
      );
    },

    requestSignInLink: ({ email, isPasswordReset = false }) =>
      callAction('accounts.requestSignInLink', { email, isPasswordReset }),

    /** Resolves to `{ userId, email, isPasswordReset, isPasswordRevoked }`. */
    async redeemSignInLink(code) {
      const { customToken, ...result } = await callAction('accounts.redeemSignInLink', { code });
      const { user } = await signInWithCustomToken(auth, customToken).catch(throwCodedError);
      return { userId: user.uid, email: user.email, ...result };
    },

    async setPassword(password) {
      const user = await getCurrentUser(auth);
      await updatePassword(user, password).catch(throwCodedError);
      // A new password revokes every login that began before it, including this one.
      await signIn({ email: user.email, password });
    },

    requestVerification: () => callAction('accounts.requestVerification', {}),

    async verifyEmail(code) {
      await callAction('accounts.verifyEmail', { code });
      const user = await getCurrentUser(auth);
      await reload(user).catch(throwCodedError);
      await user.getIdToken(true).catch(throwCodedError);
    },

    deleteAccount: () => callAction('accounts.delete', {}),
  };
}
