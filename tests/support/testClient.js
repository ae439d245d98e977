import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { CodedError } from '../../functions/shared/errorCodes.js';

// The SDK logs every denied request, which these tests cause on purpose.
setLogLevel('silent');

function connectApp(projectId, idToken) {
  const app = initializeApp({ projectId }, randomUUID());
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(getFirestore(app), host, Number(port), { mockUserToken: idToken });
  return app;
}

/** Returns a client of `backend` that sends `idToken`, or is signed out without one. */
export function createTestClient(backend, idToken) {
  const authorization = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  let app;

  function sendRequest(path, { headers, ...options } = {}) {
    return fetch(backend.url + path, { ...options, headers: { ...authorization, ...headers } });
  }

  return {
    idToken,
    sendRequest,

    /** The client SDK, to which the security rules apply. */
    get firestore() {
      app ??= connectApp(backend.projectId, idToken);
      return getFirestore(app);
    },

    async call(action, input) {
      const response = await sendRequest('/api', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { action, input } }),
      });
      const { result, error } = await response.json();
      if (!error) return result;
      // `onCall` itself refuses an invalid token, with the status UNAUTHENTICATED and no details.
      const errorCode = error.details?.errorCode ?? error.status.toLowerCase();
      throw new CodedError(errorCode, `${action}: ${error.message}`);
    },

    upload(key, bytes) {
      const headers = { 'Content-Type': 'image/jpeg' };
      return sendRequest(`/media/${key}`, { method: 'PUT', headers, body: bytes });
    },

    async close() {
      if (app) await deleteApp(app);
    },
  };
}
