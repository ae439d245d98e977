import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import { getFriendshipId } from '../../functions/shared/friendships.js';
import { subscribeToDocument, subscribeToQuery } from './snapshots.js';

export function createFriendshipsApi({ firestore, callAction }) {
  const friendships = collection(firestore, 'friendships');

  return {
    subscribeToFriendships: (userId, onChange, onError) =>
      subscribeToQuery(
        query(friendships, where('userIds', 'array-contains', userId)),
        onChange,
        onError,
      ),

    subscribeToFriendship: (userId, otherUserId, onChange, onError) =>
      subscribeToDocument(
        doc(friendships, getFriendshipId(userId, otherUserId)),
        onChange,
        onError,
      ),

    subscribeToBlocks: (userId, onChange, onError) =>
      subscribeToQuery(
        query(collection(firestore, 'users', userId, 'blocks'), orderBy('createdAt', 'desc')),
        onChange,
        onError,
      ),

    sendRequest: (userId) => callAction('friendships.sendRequest', { userId }),
    cancelRequest: (userId) => callAction('friendships.cancelRequest', { userId }),
    acceptRequest: (userId) => callAction('friendships.acceptRequest', { userId }),
    declineRequest: (userId) => callAction('friendships.declineRequest', { userId }),
    unfriendUser: (userId) => callAction('friendships.unfriend', { userId }),
    blockUser: (userId) => callAction('friendships.block', { userId }),
    unblockUser: (userId) => callAction('friendships.unblock', { userId }),
    setFeedRule: (userId, rule) => callAction('friendships.setFeedRule', { userId, rule }),
  };
}
