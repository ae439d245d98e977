import { doc, runTransaction } from 'firebase/firestore';
import { getDocument, rethrowFirestoreError, subscribeToDocument } from './snapshots.js';

export function createUsersApi({ firestore, callAction }) {
  const getSummaryReference = (userId) => doc(firestore, 'userSummaries', userId);
  const getUserReference = (userId) => doc(firestore, 'users', userId);

  return {
    getSummary: (userId) => getDocument(getSummaryReference(userId)),
    subscribeToSummary: (userId, onChange, onError) =>
      subscribeToDocument(getSummaryReference(userId), onChange, onError),

    getProfile: (userId) => callAction('accounts.getProfile', { userId }),
    listFriends: (userId) => callAction('accounts.listFriends', { userId }),
    createProfile: (displayName) => callAction('accounts.createProfile', { displayName }),
    updateProfile: (changes) => callAction('accounts.updateProfile', changes),
    searchProfiles: (text) => callAction('accounts.search', { text }),

    subscribeToSettings: (userId, onChange, onError) =>
      subscribeToDocument(getUserReference(userId), onChange, onError),

    // A transaction fails offline, where a plain write would wait and show an unsaved setting.
    updateSettings: (userId, settings) =>
      runTransaction(
        firestore,
        async (transaction) => {
          transaction.update(getUserReference(userId), settings);
        },
        { maxAttempts: 1 },
      ).catch(rethrowFirestoreError),
  };
}
