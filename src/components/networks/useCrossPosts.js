import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { selectUserId } from '../../store/sessionSlice.js';

/** The live cross-posts of the signed-in user's post; none without `postId`. */
export function useCrossPosts(postId) {
  const api = useApi();
  const ownerId = useSelector(selectUserId);
  const subscribe = useCallback(
    (onChange, onError) =>
      api.networks.subscribeToCrossPosts({ ownerId, postId }, onChange, onError),
    [api, ownerId, postId],
  );
  return useSubscription(ownerId && postId ? subscribe : null).data ?? [];
}
