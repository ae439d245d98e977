import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { after, before } from 'mocha';

/** Each signed-in role is also its user id. `member` is in the owner's album but is no friend. */
export const ALL_ROLES = ['owner', 'friend', 'member', 'other', 'blocked', 'signedOut'];

function createGrants(userId, keys, hiddenUserIds = []) {
  return { audienceKeys: ['public', `user:${userId}`, ...keys], hiddenUserIds };
}

const ACCESS_GRANTS = {
  'accessGrants/owner': createGrants('owner', ['friends:friend', 'album:trip'], ['blocked']),
  'accessGrants/friend': createGrants('friend', ['friends:owner']),
  'accessGrants/member': createGrants('member', ['album:trip']),
  'accessGrants/blocked': createGrants('blocked', [], ['owner']),
  // `other` has no document, like a user whose registration has not finished.
};

// The SDK logs every denied request.
setLogLevel('silent');

async function isRequestAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Loads firestore.rules and `documents` (`{ path: fields }`) into a new project for this file. */
export function setUpRulesEnvironment(documents) {
  let environment;
  const clients = {};

  before(async () => {
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        rules: await readFile(new URL('../../../firestore.rules', import.meta.url), 'utf8'),
      },
    });
    await environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, fields] of Object.entries({ ...documents, ...ACCESS_GRANTS })) {
        batch.set(doc(firestore, path), fields);
      }
      return batch.commit();
    });
    for (const role of ALL_ROLES) {
      const context =
        role === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      clients[role] = context.firestore();
    }
  });
  after(() => environment.cleanup());

  /** Returns the roles for which the rules allow `sendRequest(firestore, role)`. */
  async function getAllowedRoles(sendRequest) {
    const results = await Promise.all(
      ALL_ROLES.map((role) => isRequestAllowed(sendRequest(clients[role], role))),
    );
    return ALL_ROLES.filter((role, index) => results[index]);
  }

  return { getAllowedRoles };
}
