import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUserId } from '../store/sessionSlice.js';
import { groupFriendships } from '../utilities/relationships.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';

/** Returns the signed-in user's live `friends`, `incomingRequests` and `outgoingRequests`. */
export function useFriends() {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const subscribe = useCallback(
    (onChange, onError) => api.friendships.subscribeToFriendships(userId, onChange, onError),
    [api, userId],
  );
  const { data: friendships, ...status } = useSubscription(userId ? subscribe : null);
  const groups = useMemo(() => groupFriendships(friendships ?? [], userId), [friendships, userId]);
  return { ...groups, ...status };
}
