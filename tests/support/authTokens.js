import { PROJECT_ID } from '../../dev/addresses.js';

async function callAuthEmulator(method, body) {
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const response = await fetch(`${origin}/identitytoolkit.googleapis.com/v1/${method}`, {
    method: 'POST',
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
      Connection: 'close',
    },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(`${method} failed: ${result.error.message}`);
  return result;
}

/** Returns a client that has signed in with `customToken`. */
export async function signInWithCustomToken(backend, customToken) {
  const { idToken } = await callAuthEmulator('accounts:signInWithCustomToken', {
    token: customToken,
  });
  return backend.createClient(idToken);
}

/** Returns a client of `user` that signed in `ageSeconds` ago. Emulator tokens are unsigned. */
export async function createEarlierLogin(backend, user, ageSeconds) {
  const [header, payload] = user.idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url'));
  claims.auth_time -= ageSeconds;

  // A login from before the account was created would count as revoked.
  await callAuthEmulator(`projects/${PROJECT_ID}/accounts:update`, {
    localId: user.id,
    validSince: String(claims.auth_time),
  });
  const earlierPayload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return backend.createClient(`${header}.${earlierPayload}.`);
}
