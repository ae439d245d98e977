import fc from 'fast-check';
import { subscribeToSession } from './authSession.js';

/** Resolves to the first session that is reported when Firebase has no user. */
function getFirstSession(storedJson) {
  const authStorage = { getItem: async () => storedJson, setItem: async () => {} };
  const auth = { currentUser: null, onIdTokenChanged: (listener) => listener(null) };
  return new Promise((resolve) => subscribeToSession({ auth, authStorage }, resolve));
}

it('reports the stored session before Firebase reports', async () => {
  const session = { userId: 'maya', email: 'maya@example.com', idToken: 'token' };

  expect(await getFirstSession(JSON.stringify({ version: 1, session }))).toEqual(session);
});

it('ignores any corrupt stored session', async () => {
  const invalidUserId = fc.constantFrom(null, 5, '', 'maya/feed', {});
  const corruptSession = fc.oneof(fc.jsonValue(), fc.record({ userId: invalidUserId }));
  const corruptJson = fc.oneof(
    fc.string(),
    corruptSession.map((session) => JSON.stringify({ version: 1, session })),
  );
  const property = fc.asyncProperty(corruptJson, async (json) => {
    expect(await getFirstSession(json)).toBeNull();
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
