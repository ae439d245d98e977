import { initializeApp } from 'firebase/app';
import { beforeAuthStateChanged, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { getIdToken } from './auth.js';
import { disableCachedResults } from './snapshots.js';

const REFUSED_LOGIN_ERROR_CODES = [ErrorCode.ACCOUNT_UNAVAILABLE, ErrorCode.UNAUTHENTICATED];

export function createFirebaseClient({ firebaseOptions, persistence, appName }) {
  const app = initializeApp(firebaseOptions, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  // Firestore's memory cache outlives a sign-out, and would show its documents to the next user.
  beforeAuthStateChanged(auth, (nextUser) => {
    if (auth.currentUser && auth.currentUser.uid !== nextUser?.uid) disableCachedResults(firestore);
  });
  return { app, auth, firestore, functions: getFunctions(app) };
}

function getCallErrorCode(error) {
  if (error.code === 'functions/unauthenticated' && !error.details)
    return ErrorCode.UNAUTHENTICATED;
  // The api function puts a code on every error, so one without a code never reached it.
  return error.details?.errorCode ?? ErrorCode.NETWORK;
}

/** Returns `callAction(action, input)`, which runs a server action and throws a CodedError. */
export function createActionCaller({ auth, functions }, functionsUrl) {
  const callApi = httpsCallableFromURL(functions, `${functionsUrl}/api`);

  return async function callAction(action, input = {}) {
    try {
      // The SDK sends undefined as null; JSON drops it, which keeps optional fields absent.
      const response = await callApi({ action, input: JSON.parse(JSON.stringify(input)) });
      return response.data;
    } catch (error) {
      const errorCode = getCallErrorCode(error);
      if (REFUSED_LOGIN_ERROR_CODES.includes(errorCode)) {
        // Firebase signs a revoked, disabled or deleted login out when its refresh fails.
        await getIdToken(auth, { isFresh: true }).catch(() => {});
      }
      throw new CodedError(errorCode, `${action} failed: ${error.message}`, {
        cause: error,
      });
    }
  };
}

/** Any 4xx fails an upload, so each attempt takes a fresh ID token. */
export function getMediaStoreOptions({ auth }, { functionsUrl }) {
  return {
    mediaUrl: `${functionsUrl}/media`,
    getIdToken: () => getIdToken(auth, { isFresh: true }),
  };
}
