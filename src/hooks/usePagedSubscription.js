import { useCallback, useState } from 'react';
import { useSubscription } from './useSubscription.js';

/**
 * Like useSubscription, for a list: `subscribe(limit, onChange, onError)`. One listener covers every
 * loaded item. `loadMore` doubles its limit, which keeps the total reads linear in the list's length.
 */
export function usePagedSubscription(subscribe, pageSize = 30) {
  const [page, setPage] = useState({ subscribe, limit: pageSize });
  const limit = page.subscribe === subscribe ? page.limit : pageSize;

  const subscribeWithLimit = useCallback(
    (onChange, onError) => subscribe(limit, onChange, onError),
    [subscribe, limit],
  );
  const subscription = useSubscription(subscribe ? subscribeWithLimit : null, subscribe);

  const hasMore = subscription.data?.length >= limit;
  const loadMore = useCallback(() => {
    if (hasMore) setPage({ subscribe, limit: limit * 2 });
  }, [hasMore, subscribe, limit]);

  return { ...subscription, hasMore, loadMore };
}
