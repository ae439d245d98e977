import { doc, runTransaction } from 'firebase/firestore';
import { convertFirestoreError, getDocument, subscribeToDocument } from './snapshots.js';

export function createUsersApi({ firestore, callAction }) {
  const getSummaryRef = (userId) => doc(firestore, 'userSummaries', userId);
  const getUserRef = (userId) => doc(firestore, 'users', userId);

  return {
    getSummary: (userId) => getDocument(getSummaryRef(userId)),
    subscribeToSummary: (userId, onChange, onError) =>
      subscribeToDocument(getSummaryRef(userId), onChange, onError),

    getProfile: (userId) => callAction('accounts.getProfile', { userId }),
    listFriends: (userId) => callAction('accounts.listFriends', { userId }),
    createProfile: (displayName) => callAction('accounts.createProfile', { displayName }),
    updateProfile: (changes) => callAction('accounts.updateProfile', changes),
    searchProfiles: (text) => callAction('accounts.search', { text }),

    subscribeToSettings: (userId, onChange, onError) =>
      subscribeToDocument(getUserRef(userId), onChange, onError),

    // A transaction fails offline, where a plain write would wait and show an unsaved setting.
    updateSettings: (userId, settings) =>
      runTransaction(
        firestore,
        async (transaction) => {
          transaction.update(getUserRef(userId), settings);
        },
        { maxAttempts: 1 },
      ).catch((error) => {
        throw convertFirestoreError(error);
      }),
  };
}
