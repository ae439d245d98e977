import { onIdTokenChanged } from 'firebase/auth';
import { isValidId } from '../../functions/shared/ids.js';

const STORAGE_KEY = 'session';
const STORAGE_VERSION = 1;

/** Resolves to undefined when there is no usable copy, and to null after a sign-out. */
async function loadSession(authStorage) {
  try {
    const { version, session } = JSON.parse(await authStorage.getItem(STORAGE_KEY));
    const isValid = session === null || isValidId(session.userId);
    return version === STORAGE_VERSION && isValid ? session : undefined;
  } catch {
    return undefined;
  }
}

async function saveSession(authStorage, session) {
  try {
    await authStorage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, session }));
  } catch {
    // Firebase stores the login itself; without this copy the next launch only reports it later.
  }
}

/**
 * Reports `{ userId, email, isEmailVerified, idToken }` or null. At launch Firebase reports nothing
 * until its request for the user ends, which takes a minute on a stalled connection, so the first
 * report is a stored copy of the last session.
 */
export function subscribeToSession({ auth, authStorage }, listener) {
  let isSubscribed = true;
  let lastIdToken = null;

  function reportSession(session) {
    lastIdToken = session?.idToken ?? null;
    if (isSubscribed) listener(session);
  }

  const firstReport = loadSession(authStorage).then((session) => {
    if (session !== undefined) reportSession(session);
  });
  const unsubscribe = onIdTokenChanged(auth, async (user) => {
    await firstReport;
    // An expired token cannot be refreshed offline.
    const idToken = await user?.getIdToken().catch(() => lastIdToken);
    if (user !== auth.currentUser) return;

    const session = user && {
      userId: user.uid,
      email: user.email,
      isEmailVerified: user.emailVerified,
      idToken,
    };
    reportSession(session);
    await saveSession(authStorage, session);
  });

  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
