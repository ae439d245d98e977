import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { selectHiddenItemIds, selectHiddenUserIds } from '../store/sessionSlice.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';

/**
 * Returns the live `post`, with `isLoading`, `error` and `retry`. `isUnavailable` is true for a
 * post that is deleted, forbidden, reported, or owned by a blocked user.
 */
export function usePost(postId) {
  const api = useApi();
  const hiddenUserIds = useSelector(selectHiddenUserIds);
  const hiddenItemIds = useSelector(selectHiddenItemIds);
  const { data, ...subscription } = useSubscription(
    useCallback((...listeners) => api.posts.subscribeToPost(postId, ...listeners), [api, postId]),
  );

  const isUnavailable =
    data === null ||
    subscription.error?.errorCode === ErrorCode.NOT_FOUND ||
    hiddenItemIds.includes(postId) ||
    hiddenUserIds.includes(data?.ownerId);
  return { ...subscription, isUnavailable, post: isUnavailable ? undefined : data };
}
