import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsScreenActive } from '../../hooks/useIsScreenActive.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { useVisibleItems } from '../../hooks/useVisibleItems.js';
import { selectIsOnline } from '../../store/sessionSlice.js';

/** Filters out the `posts` that are deleted, denied or moved. It listens only while `isActive`. */
function useCurrentPosts(posts, isActive) {
  const api = useApi();
  const subscribe = useCallback(
    (onChange) => api.map.subscribeToStalePostIds(posts, onChange),
    [api, posts],
  );
  const { data: staleIds } = useSubscription(posts && isActive ? subscribe : null, subscribe);
  return useMemo(() => posts?.filter((post) => !staleIds?.includes(post.id)), [posts, staleIds]);
}

/**
 * The search repeats when the map is shown again and when the network returns, and its result is
 * discarded as soon as the user changes one of their own posts.
 */
export function useNearbyPosts(origin, radiusKm) {
  const api = useApi();
  const isOnline = useSelector(selectIsOnline);
  const isScreenActive = useIsScreenActive();
  const [changeCount, setChangeCount] = useState(0);

  useEffect(() => api.map.subscribeToOwnChanges(() => setChangeCount((count) => count + 1)), [api]);

  const query = useMemo(() => ({ origin, radiusKm, changeCount }), [origin, radiusKm, changeCount]);
  const { data, error, retry } = useRequest(
    useCallback(() => api.map.searchNearby(query.origin, query.radiusKm), [api, query]),
    { isPaused: !isScreenActive || !isOnline },
  );
  const posts = useVisibleItems(useCurrentPosts(data?.posts, isScreenActive), 'ownerId');

  return {
    posts,
    isTruncated: data?.isTruncated,
    hasResult: Boolean(data),
    isOnline,
    error,
    retry,
  };
}
