import { getFunctionsUrl, getPorts, PROJECT_ID } from '../addresses.js';

// The emulators accept this token as an administrator's.
const ADMIN_TOKEN = 'owner';

async function sendRequest(url, { method = 'POST', token, json, jpegBytes }) {
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': jpegBytes ? 'image/jpeg' : 'application/json',
      Connection: 'close',
    },
    body: jpegBytes ?? JSON.stringify(json),
  });
  if (response.ok) return response.json();
  const name = json?.data?.action ?? url;
  throw new Error(`Seeding failed: ${name} returned ${response.status}: ${await response.text()}`);
}

export function createSeedClient(portBase) {
  const ports = getPorts(portBase);
  const functionsUrl = getFunctionsUrl('127.0.0.1', portBase);
  const authUrl = `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1`;
  const documentsPath = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const firestoreUrl = `http://127.0.0.1:${ports.firestore}/v1/${documentsPath}`;

  return {
    /** Creates a login and returns a client that calls the functions with it. */
    async createLogin({ id, email, password }) {
      await sendRequest(`${authUrl}/projects/${PROJECT_ID}/accounts`, {
        token: ADMIN_TOKEN,
        json: { localId: id, email, password, emailVerified: true },
      });
      const { idToken: token } = await sendRequest(`${authUrl}/accounts:signInWithPassword`, {
        token: ADMIN_TOKEN,
        json: { email, password, returnSecureToken: true },
      });
      return {
        async call(action, input) {
          const json = { data: { action, input } };
          return (await sendRequest(`${functionsUrl}/api`, { token, json })).result;
        },
        upload: (key, jpegBytes) =>
          sendRequest(`${functionsUrl}/media/${key}`, { method: 'PUT', token, jpegBytes }),
      };
    },

    /** Sets `createdAt` on those of the documents at `documentPaths` that exist. */
    setCreationTime(documentPaths, timeMs) {
      const fields = { createdAt: { timestampValue: new Date(timeMs).toISOString() } };
      const writes = documentPaths.map((documentPath) => ({
        update: { name: `${documentsPath}/${documentPath}`, fields },
        updateMask: { fieldPaths: ['createdAt'] },
        currentDocument: { exists: true },
      }));
      return sendRequest(`${firestoreUrl}:batchWrite`, { token: ADMIN_TOKEN, json: { writes } });
    },
  };
}
