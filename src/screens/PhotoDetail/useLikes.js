import { useCallback } from 'react';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import { useApi } from '../../hooks/useServices.js';
import { useVisibleItems } from '../../hooks/useVisibleItems.js';

/** Returns a post's live `likes`, newest first, with the results of `usePagedSubscription`. */
export function useLikes(postId, pageSize) {
  const api = useApi();
  const subscribe = useCallback(
    (maxCount, ...listeners) => api.likes.subscribeToLikes({ postId, maxCount }, ...listeners),
    [api, postId],
  );
  const { data, ...subscription } = usePagedSubscription(subscribe, pageSize);
  return { ...subscription, likes: useVisibleItems(data, 'userId') };
}
