import { useCallback, useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRequest } from '../../hooks/useRequest.js';
import { useApi, useServices } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { createNetworkLinkCache } from '../../store/networkLinkCache.js';
import { selectUserId } from '../../store/sessionSlice.js';

/** Stores which networks are linked, without account names, and returns the stored links. */
function useCachedLinks(userId, liveLinks) {
  const { keyValueStore } = useServices();
  const cache = useMemo(() => createNetworkLinkCache(keyValueStore), [keyValueStore]);
  const { data: records } = useRequest(cache.loadAll);

  useEffect(() => {
    if (!liveLinks) return;
    const links = liveLinks.map(({ network, isRevoked }) => ({ network, isRevoked }));
    // A failed write loses nothing: the server has the links.
    cache.save('latest', { userId, links }).catch(() => {});
  }, [cache, userId, liveLinks]);

  return records?.find((record) => record.userId === userId)?.links;
}

/**
 * Returns `{ links, error, retry }`; `links` is undefined until it is known. The cached links let a
 * post that is queued offline go to outside networks too.
 */
export function useLinkedNetworks() {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const subscribe = useCallback(
    (onChange, onError) => api.networks.subscribeToLinks(userId, onChange, onError),
    [api, userId],
  );
  const { data: liveLinks, error, retry } = useSubscription(userId ? subscribe : null);
  const cachedLinks = useCachedLinks(userId, liveLinks);
  return { links: liveLinks ?? cachedLinks, error, retry };
}
