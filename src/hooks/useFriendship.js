import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { getFeedRule } from '../../functions/shared/friendships.js';
import { selectUserId } from '../store/sessionSlice.js';
import { getRelationship } from '../utilities/relationships.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';

/** Returns the viewer's live `relationship` with another user, and the feed `rule` for a friend. */
export function useFriendship(otherUserId) {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const subscribe = useCallback(
    (onChange, onError) =>
      api.friendships.subscribeToFriendship(userId, otherUserId, onChange, onError),
    [api, userId, otherUserId],
  );
  const { data: friendship, isLoading, error } = useSubscription(userId ? subscribe : null);
  const relationship = getRelationship(friendship, userId);
  const rule = relationship === 'friends' ? getFeedRule(friendship, userId) : null;
  return { relationship, rule, isLoading, error };
}
