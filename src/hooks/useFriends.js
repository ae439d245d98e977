import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUserId } from '../store/sessionSlice.js';
import { groupFriendships, sortFriends } from '../utilities/relationships.js';
import { useFriendSummaries } from './useFriendSummaries.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';

/**
 * Returns the signed-in user's live `friends`, `incomingRequests` and `outgoingRequests`. Friends
 * have a `displayName` and are sorted by it, unless the request for the names fails.
 */
export function useFriends() {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const subscribe = useCallback(
    (onChange, onError) => api.friendships.subscribeToFriendships(userId, onChange, onError),
    [api, userId],
  );
  const { data: friendships, isLoading, ...status } = useSubscription(userId ? subscribe : null);
  const { data: summaries, isLoading: areNamesLoading } = useFriendSummaries(userId);

  const groups = useMemo(() => {
    const { friends, ...requests } = groupFriendships(friendships ?? [], userId);
    return { friends: sortFriends(friends, summaries ?? []), ...requests };
  }, [friendships, summaries, userId]);
  return { ...groups, ...status, isLoading: isLoading || areNamesLoading };
}
